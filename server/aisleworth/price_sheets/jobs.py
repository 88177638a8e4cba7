"""Looks up the rows of started price sheets: figures for all rows, then checks for the best."""

import time
from contextlib import aclosing
from datetime import UTC, datetime, timedelta

import structlog

from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.jobs.scheduler import JobScheduler
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.parameters.service import get_parameters
from aisleworth.price_sheets.lookup.checks import generate_check_chunks
from aisleworth.price_sheets.lookup.figures import generate_figure_chunks
from aisleworth.price_sheets.lookup.queue import (
    ClaimLostError,
    claim_price_sheet,
    is_any_price_sheet_overdue,
    lock_claimed_price_sheet,
)
from aisleworth.price_sheets.lookup.storage import store_chunk
from aisleworth.price_sheets.models import PriceSheetRecord
from aisleworth.price_sheets.schemas import PriceSheetStatus
from aisleworth.seller_links.access import AmazonAccess, load_amazon_access
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.throttling import Priority

MAX_JOBS_PER_PROCESS = 20
RETRY_DELAY = timedelta(seconds=15)

logger = structlog.get_logger()


def schedule_jobs(scheduler: JobScheduler, client: AmazonClient) -> None:
    scheduler.add_job(
        process_due_price_sheets,
        "interval",
        seconds=1,
        args=[client],
        max_instances=MAX_JOBS_PER_PROCESS,
    )


async def process_due_price_sheets(client: AmazonClient) -> None:
    """Claim and process one price sheet after another, until none is due."""
    while price_sheet := await claim_price_sheet(client.context.database):
        try:
            await _process_price_sheet(client, price_sheet)
        except ClaimLostError:
            logger.info("price_sheet_claim_lost", sheet_id=str(price_sheet.id))


async def _process_price_sheet(client: AmazonClient, price_sheet: PriceSheetRecord) -> None:
    """Store chunks until the pass ends, Amazon fails or another price sheet needs a turn."""
    context = client.context
    access = await _require_seller_access(client, price_sheet)
    parameters = await get_parameters(context, user_id=price_sheet.user_id)
    generate = generate_check_chunks if price_sheet.has_all_figures else generate_figure_chunks
    start_time = time.monotonic()
    row_count = 0
    delay = timedelta()
    try:
        async with aclosing(generate(context, access, price_sheet, parameters)) as chunks:
            async for chunk in chunks:
                # If the link expired during the lookup, the answers are not this seller's.
                await _require_seller_access(client, price_sheet)
                row_count += len(chunk)
                seconds_per_row = (time.monotonic() - start_time) / row_count
                price_sheet = await store_chunk(
                    context.database, price_sheet, chunk, seconds_per_row=seconds_per_row
                )
                if await is_any_price_sheet_overdue(context.database):
                    break
    except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
        logger.warning(
            "price_sheet_lookup_failed", sheet_id=str(price_sheet.id), error_code=error.code
        )
        delay = RETRY_DELAY
    if price_sheet.status is not PriceSheetStatus.COMPLETED:
        async with context.database.begin() as session:
            record = await lock_claimed_price_sheet(session, price_sheet)
            record.due_at = datetime.now(UTC) + delay


async def _require_seller_access(
    client: AmazonClient, price_sheet: PriceSheetRecord
) -> AmazonAccess:
    """Return the seller's access. Without a link to its marketplace, pause `price_sheet`."""
    access = await load_amazon_access(
        client, user_id=price_sheet.user_id, priority=Priority.BACKGROUND
    )
    is_linked = access.caller.link_status is SellerLinkStatus.LINKED
    if is_linked and access.marketplace_id is price_sheet.marketplace_id:
        return access
    async with client.context.database.begin() as session:
        record = await lock_claimed_price_sheet(session, price_sheet)
        record.stop_lookup(PriceSheetStatus.LINK_REQUIRED)
    raise ClaimLostError
