"""Looks up the rows of started price sheets, one chunk at a time."""

import time
from collections.abc import Sequence

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import update

from aisleworth.catalog.lookups.figures import look_up_figures
from aisleworth.catalog.lookups.schemas import LookupOptions, ProductMatch
from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.restrictions.service import get_restrictions
from aisleworth.core.concurrency import create_task_group
from aisleworth.core.database.engine import Database
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.price_sheets.leases import (
    LeaseLostError,
    claim_sheet,
    renew_lease_periodically,
    update_leased_sheet,
)
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.reader.rows import RowParser
from aisleworth.price_sheets.reader.schemas import ParsedRow
from aisleworth.price_sheets.schemas import PriceSheetStatus, RowResult
from aisleworth.price_sheets.service import load_rows
from aisleworth.seller_links.access import AmazonAccess, load_amazon_access
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.throttling import Priority

MAX_SHEETS_PER_PROCESS = 20
BACKGROUND_CHUNK_SIZE = 60

logger = structlog.get_logger()


def schedule_jobs(scheduler: AsyncIOScheduler, client: AmazonClient) -> None:
    scheduler.add_job(
        process_next_sheet,
        "interval",
        seconds=1,
        args=[client],
        max_instances=MAX_SHEETS_PER_PROCESS,
    )


async def process_next_sheet(client: AmazonClient) -> None:
    """Claim one sheet and process it. After a failure it is claimed again when its lease ends."""
    sheet = await claim_sheet(client.context.database)
    if sheet is None:
        return
    try:
        async with create_task_group() as task_group:
            renewal = task_group.create_task(
                renew_lease_periodically(client.context.database, sheet)
            )
            await _process_sheet(client, sheet)
            renewal.cancel()
    except LeaseLostError:
        logger.info("price_sheet_lease_lost", sheet_id=str(sheet.id))
    except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
        logger.warning("price_sheet_lookup_failed", sheet_id=str(sheet.id), error_code=error.code)


async def _process_sheet(client: AmazonClient, sheet: PriceSheetRecord) -> None:
    database = client.context.database
    start_time = time.monotonic()
    timed_row_count = 0
    while sheet.status is PriceSheetStatus.RUNNING:
        results = await _look_up_next_chunk(client, sheet)
        if results is None:
            await _pause_until_linked(database, sheet)
            return
        timed_row_count += len(results)
        seconds_per_row = (time.monotonic() - start_time) / timed_row_count
        sheet = await _store_results(database, sheet, results, seconds_per_row)


async def _look_up_next_chunk(
    client: AmazonClient, sheet: PriceSheetRecord
) -> list[RowResult] | None:
    """Return None if the seller is no longer linked in the sheet's marketplace."""
    access = await load_amazon_access(client, user_id=sheet.user_id, priority=Priority.BACKGROUND)
    if not _is_linked(access, sheet):
        return None
    rows, _ = await _load_next_chunks(client.context.database, sheet)
    codes_by_row_number = _collect_codes(rows)
    codes = list(codes_by_row_number.values())
    details = await look_up_figures(client.context, access, codes=codes, options=LookupOptions())
    keys = {
        detail.asin: AsinCondition(detail.asin, detail.condition)
        for code in codes
        for detail in details[code]
    }
    restrictions = await get_restrictions(client.context, access, list(keys.values()))
    access = await load_amazon_access(client, user_id=sheet.user_id, priority=Priority.BACKGROUND)
    # A link that expired during the lookup left the chunk's restrictions unknown.
    if not _is_linked(access, sheet):
        return None
    matches_by_row_number = {
        row_number: [
            ProductMatch(product=detail, restriction=restrictions[keys[detail.asin]])
            for detail in details[code]
        ]
        for row_number, code in codes_by_row_number.items()
    }
    return [
        RowResult(**dict(row), matches=matches_by_row_number.get(row.row_number, []))
        for row in rows
    ]


def _is_linked(access: AmazonAccess, sheet: PriceSheetRecord) -> bool:
    is_same_marketplace = access.marketplace_id is sheet.marketplace_id
    return access.caller.link_status is SellerLinkStatus.LINKED and is_same_marketplace


async def _load_next_chunks(
    database: Database, sheet: PriceSheetRecord
) -> tuple[list[ParsedRow], list[ParsedRow]]:
    async with database() as session:
        stored_rows = await load_rows(
            session,
            sheet_id=sheet.id,
            after_row_number=sheet.last_processed_row_number,
            limit=2 * BACKGROUND_CHUNK_SIZE,
        )
    parser = RowParser(sheet.headers, sheet.column_mapping)
    rows = [parser.parse_row(row) for row in stored_rows]
    return rows[:BACKGROUND_CHUNK_SIZE], rows[BACKGROUND_CHUNK_SIZE:]


def _collect_codes(rows: Sequence[ParsedRow]) -> dict[int, str]:
    return {row.row_number: row.code for row in rows if row.code and not row.error}


async def _store_results(
    database: Database,
    sheet: PriceSheetRecord,
    results: Sequence[RowResult],
    seconds_per_row: float,
) -> PriceSheetRecord:
    """Store `results` and advance the sheet in one transaction, so no row is counted twice."""
    processed_row_count = sheet.processed_row_count + len(results)
    remaining_row_count = sheet.row_count - processed_row_count
    async with database.begin() as session:
        updated_sheet = await update_leased_sheet(
            session,
            sheet,
            status=PriceSheetStatus.RUNNING if remaining_row_count else PriceSheetStatus.COMPLETED,
            last_processed_row_number=results[-1].row_number,
            processed_row_count=processed_row_count,
            remaining_seconds=round(remaining_row_count * seconds_per_row),
            retry_count=0,
        )
        await session.execute(
            update(PriceSheetRowRecord),
            [
                {"sheet_id": sheet.id, "row_number": result.row_number, "result": result}
                for result in results
            ],
        )
        await publish_change(session, user_id=sheet.user_id, topic=Topic.PRICE_SHEETS)
    return updated_sheet


async def _pause_until_linked(database: Database, sheet: PriceSheetRecord) -> None:
    async with database.begin() as session:
        await update_leased_sheet(session, sheet, status=PriceSheetStatus.LINK_REQUIRED)
        await publish_change(session, user_id=sheet.user_id, topic=Topic.PRICE_SHEETS)
