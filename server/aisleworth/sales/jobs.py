"""Imports each linked seller's transactions and FBA stock, every hour and on request."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select

from aisleworth.core.concurrency import create_task_group
from aisleworth.core.database.engine import Database
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.errors import (
    SellerLinkRequiredError,
    UpstreamRateLimitError,
    UpstreamUnavailableError,
)
from aisleworth.core.jobs.scheduler import JobScheduler
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.errors import MissingRoleError
from aisleworth.integrations.amazon.inventory import fetch_inventory
from aisleworth.integrations.amazon.operations import AmazonApi
from aisleworth.sales.claims import ClaimLostError, ImportClaim, claim_import
from aisleworth.sales.imports import request_import
from aisleworth.sales.ledger import update_ledger
from aisleworth.sales.models import SalesImportRecord
from aisleworth.sales.schemas import ImportStatus
from aisleworth.sales.storage import resolve_missing_asins, store_inventory
from aisleworth.sales.transaction_import import import_transactions
from aisleworth.seller_links.access import load_amazon_access
from aisleworth.seller_links.models import SellerLinkRecord
from aisleworth.seller_links.throttling import Priority

# Each import can hold a database connection, and requests need the rest of the pool.
MAX_IMPORTS_PER_PROCESS = 4
IMPORT_INTERVAL_SECONDS = 3600
FIRST_RETRY_DELAY_SECONDS = 5

logger = structlog.get_logger()


def schedule_jobs(scheduler: JobScheduler, client: AmazonClient) -> None:
    database = client.context.database
    scheduler.add_job(request_imports_of_new_links, "interval", seconds=10, args=[database])
    scheduler.add_job(
        run_due_imports, "interval", seconds=1, args=[client], max_instances=MAX_IMPORTS_PER_PROCESS
    )


async def request_imports_of_new_links(database: Database) -> None:
    """Request an import for each seller who linked or relinked since their last request."""
    has_request = select(SalesImportRecord).where(
        SalesImportRecord.user_id == SellerLinkRecord.user_id,
        SalesImportRecord.requested_at >= SellerLinkRecord.linked_at,
    )
    async with database() as session:
        user_ids = await session.scalars(
            select(SellerLinkRecord.user_id).where(~has_request.exists())
        )
    for user_id in user_ids:
        await request_import(database, user_id=user_id)


async def run_due_imports(client: AmazonClient) -> None:
    """Claim and run one import after another, until none is due."""
    while claim := await claim_import(client.context.database):
        try:
            async with create_task_group() as task_group:
                renewal = task_group.create_task(claim.renew_periodically())
                status = await _run_import(client, claim)
                renewal.cancel()
            await _release_claim(claim, status)
        except ClaimLostError:
            logger.info("sales_import_claim_lost")


async def _run_import(client: AmazonClient, claim: ImportClaim) -> ImportStatus:
    api = await load_amazon_access(client, user_id=claim.user_id, priority=Priority.BACKGROUND)
    try:
        await import_transactions(api, claim)
        await _import_inventory(api, claim)
    except (MissingRoleError, SellerLinkRequiredError):
        return ImportStatus.RELINK_REQUIRED
    except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
        logger.warning("sales_import_failed", reason=error.message)
        return ImportStatus.FAILED
    async with claim.begin_write() as (session, _):
        await resolve_missing_asins(session, user_id=claim.user_id)
    await update_ledger(claim.database, user_id=claim.user_id)
    return ImportStatus.COMPLETED


async def _import_inventory(api: AmazonApi, claim: ImportClaim) -> None:
    """Replace the stored stock. If Amazon fails it is kept, and the sales are still reported."""
    try:
        inventory = await fetch_inventory(api)
    except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
        logger.warning("inventory_import_failed", reason=error.message)
        return
    async with claim.begin_write() as (session, record):
        await store_inventory(
            session,
            user_id=claim.user_id,
            currency=api.marketplace_id.currency,
            inventory=inventory,
        )
        record.inventory_imported_at = datetime.now(UTC)


async def _release_claim(claim: ImportClaim, status: ImportStatus) -> None:
    """Record the run's `status`, schedule the next run and notify the user's phones."""
    now = datetime.now(UTC)
    async with claim.begin_write() as (session, record):
        record.claim_id = None
        delay_seconds = IMPORT_INTERVAL_SECONDS
        if status is ImportStatus.COMPLETED:
            record.imported_at = now
        if status is ImportStatus.FAILED:
            delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**record.failure_count, delay_seconds)
            record.failure_count += 1
        was_requested_again = record.requested_at > claim.claimed_at
        record.status = ImportStatus.RUNNING if was_requested_again else status
        record.due_at = now if was_requested_again else now + timedelta(seconds=delay_seconds)
        await publish_change(session, user_id=claim.user_id, topic=Topic.SALES)
