"""The daily snapshot of every tracked product.

The job polls for products whose `next_snapshot_at` has passed instead of firing once a day, so it
catches up after downtime, and any number of processes can share the work.
"""

from collections import deque
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.catalog.rank_history.recording import (
    UPSERT_SNAPSHOTS,
    build_snapshot_rows,
    get_next_utc_midnight,
)
from aisleworth.core.database.engine import Database
from aisleworth.core.database.statements import bind_rows
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.jobs.claims import claim_due_records
from aisleworth.core.jobs.scheduler import JobScheduler
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.buy_boxes import fetch_buy_boxes
from aisleworth.integrations.amazon.catalog import fetch_items
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.operations import MAX_BATCH_SIZE
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.callers import Caller
from aisleworth.seller_links.throttling import Priority

# If its process is killed, a claimed batch becomes due again after this.
CLAIM_DURATION = timedelta(minutes=5)
FAILED_PRODUCT_RETRY_DELAY = timedelta(hours=1)
# This many products failing in a row indicates an outage, not bad products.
MAX_CONSECUTIVE_FAILURE_COUNT = 3

logger = structlog.get_logger()


def schedule_jobs(scheduler: JobScheduler, amazon_client: AmazonClient) -> None:
    scheduler.add_job(take_due_snapshots, "interval", minutes=1, args=[amazon_client])
    scheduler.add_job(log_backlog, "cron", minute=55, args=[amazon_client.context.database])


async def take_due_snapshots(amazon_client: AmazonClient) -> None:
    """Snapshot every due product, taking one batch from each marketplace in turn.

    A marketplace leaves the rotation when it has no due product, or when Amazon fails for it.
    """
    database = amazon_client.context.database
    rotation = deque(MarketplaceId)
    while rotation:
        marketplace_id = rotation.popleft()
        asins = await _claim_due_batch(database, marketplace_id)
        if not asins:
            continue
        access = AmazonAccess(amazon_client, Caller(marketplace_id), Priority.BACKGROUND)
        try:
            await _process_batch(database, access, asins)
        except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
            logger.warning("snapshots_interrupted", marketplace_id=marketplace_id, exc_info=error)
        else:
            rotation.append(marketplace_id)


async def log_backlog(database: Database) -> None:
    """Log how many products are due in each marketplace, and how many of them missed a day."""
    now = datetime.now(UTC)
    due_at = TrackedProductRecord.next_snapshot_at
    statement = (
        select(
            TrackedProductRecord.marketplace_id,
            func.count().label("due_count"),
            func.count().filter(due_at <= now - timedelta(days=1)).label("overdue_count"),
        )
        .where(due_at <= now)
        .group_by(TrackedProductRecord.marketplace_id)
    )
    async with database() as session:
        for backlog in (await session.execute(statement)).mappings():
            log_event = logger.warning if backlog["overdue_count"] else logger.info
            log_event("snapshot_backlog", **backlog)


async def _claim_due_batch(database: Database, marketplace_id: MarketplaceId) -> list[str]:
    """Claim the due products that were looked up most recently, and return their ASINs."""
    async with database.begin() as session:
        products = await claim_due_records(
            session,
            select(TrackedProductRecord)
            .filter_by(marketplace_id=marketplace_id)
            .order_by(TrackedProductRecord.last_lookup_date.desc()),
            due_at_column=TrackedProductRecord.next_snapshot_at,
            claim_duration=CLAIM_DURATION,
            limit=MAX_BATCH_SIZE,
        )
    return [product.asin for product in products]


async def _process_batch(database: Database, access: AmazonAccess, asins: Sequence[str]) -> None:
    try:
        await _take_snapshots(database, access, asins)
    except UpstreamUnavailableError:
        await _take_snapshots_individually(database, access, asins)


async def _take_snapshots_individually(
    database: Database, access: AmazonAccess, asins: Sequence[str]
) -> None:
    """Snapshot `asins` one at a time, so that a failing product delays only itself."""
    consecutive_failure_count = 0
    for asin in asins:
        try:
            await _take_snapshots(database, access, [asin])
            consecutive_failure_count = 0
        except UpstreamUnavailableError:
            retry_at = datetime.now(UTC) + FAILED_PRODUCT_RETRY_DELAY
            async with database.begin() as session:
                await _reschedule_products(session, access.marketplace_id, [asin], retry_at)
            consecutive_failure_count += 1
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
                raise


async def _take_snapshots(database: Database, access: AmazonAccess, asins: Sequence[str]) -> None:
    items_by_asin = await fetch_items(access, asins)
    buy_boxes = await fetch_buy_boxes(access, asins)
    snapshot_rows = build_snapshot_rows(
        access.marketplace_id,
        ranks_by_asin={item.asin: item.rank for items in items_by_asin.values() for item in items},
        prices_by_asin={asin: boxes.prices.get(Condition.NEW) for asin, boxes in buy_boxes.items()},
    )
    async with database.begin() as session:
        await session.execute(UPSERT_SNAPSHOTS, bind_rows(RankSnapshotRecord, snapshot_rows))
        await _reschedule_products(session, access.marketplace_id, asins, get_next_utc_midnight())


async def _reschedule_products(
    session: AsyncSession, marketplace_id: MarketplaceId, asins: Sequence[str], due_at: datetime
) -> None:
    await session.execute(
        update(TrackedProductRecord)
        .where(
            TrackedProductRecord.marketplace_id == marketplace_id,
            TrackedProductRecord.asin.in_(asins),
        )
        .values(next_snapshot_at=due_at)
    )
