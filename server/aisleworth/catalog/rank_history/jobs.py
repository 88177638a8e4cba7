"""The daily snapshot of every tracked product.

The job polls for products whose `next_snapshot_at` has passed instead of firing once a day, so it
catches up after downtime, and any number of processes can share the work.
"""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.catalog.rank_history.models import TrackedProductRecord
from aisleworth.catalog.rank_history.service import get_next_utc_midnight, write_snapshots
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.schemas import Condition, MarketplaceId
from aisleworth.integrations.amazon.buy_boxes import fetch_buy_box_prices
from aisleworth.integrations.amazon.catalog import fetch_items
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.operations import MAX_BATCH_SIZE
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.throttling import Priority

# If its process is killed, a claimed batch becomes due again after this.
CLAIM_DURATION = timedelta(minutes=5)
FAILED_PRODUCT_RETRY_DELAY = timedelta(hours=1)
# This many products failing in a row indicates an outage, not bad products.
MAX_CONSECUTIVE_FAILURE_COUNT = 3

logger = structlog.get_logger()


def schedule_jobs(scheduler: AsyncIOScheduler, amazon_client: AmazonClient) -> None:
    scheduler.add_job(take_due_snapshots, "interval", minutes=1, args=[amazon_client])


async def take_due_snapshots(amazon_client: AmazonClient) -> None:
    for marketplace_id in MarketplaceId:
        access = AmazonAccess(amazon_client, marketplace_id, Priority.BACKGROUND)
        try:
            while asins := await _claim_due_batch(access):
                await _process_batch(access, asins)
        except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
            logger.warning("snapshots_interrupted", marketplace_id=marketplace_id, exc_info=error)


async def _claim_due_batch(access: AmazonAccess) -> list[str]:
    now = datetime.now(UTC)
    statement = (
        select(TrackedProductRecord.asin)
        .where(
            TrackedProductRecord.marketplace_id == access.marketplace_id,
            TrackedProductRecord.next_snapshot_at <= now,
        )
        .order_by(TrackedProductRecord.next_snapshot_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with access.context.database.begin() as session:
        asins = list(await session.scalars(statement))
        await _reschedule_products(session, access.marketplace_id, asins, now + CLAIM_DURATION)
    return asins


async def _process_batch(access: AmazonAccess, asins: Sequence[str]) -> None:
    try:
        await _take_snapshots(access, asins)
    except UpstreamUnavailableError:
        await _take_snapshots_individually(access, asins)


async def _take_snapshots_individually(access: AmazonAccess, asins: Sequence[str]) -> None:
    """Isolate the products that made their batch fail."""
    consecutive_failure_count = 0
    for asin in asins:
        try:
            await _take_snapshots(access, [asin])
            consecutive_failure_count = 0
        except UpstreamUnavailableError:
            retry_at = datetime.now(UTC) + FAILED_PRODUCT_RETRY_DELAY
            async with access.context.database.begin() as session:
                await _reschedule_products(session, access.marketplace_id, [asin], retry_at)
            consecutive_failure_count += 1
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
                raise


async def _take_snapshots(access: AmazonAccess, asins: Sequence[str]) -> None:
    items = await fetch_items(access, asins)
    buy_boxes = await fetch_buy_box_prices(access, asins)
    async with access.context.database.begin() as session:
        await write_snapshots(
            session,
            access.marketplace_id,
            ranks_by_asin={item.asin: item.rank for item in items},
            prices_by_asin={asin: prices.get(Condition.NEW) for asin, prices in buy_boxes.items()},
        )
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
