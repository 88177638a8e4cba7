"""Records snapshots and summarizes the last 90 days of them."""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from statistics import mean

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import find_cached_product
from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.catalog.rank_history.schemas import RankHistory, RankSnapshot
from aisleworth.core.money import round_to_cents
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.throttling import Priority

HISTORY_DAY_COUNT = 90


def get_utc_today() -> date:
    return datetime.now(UTC).date()


def get_next_utc_midnight() -> datetime:
    return datetime.combine(get_utc_today() + timedelta(days=1), time(), UTC)


async def write_snapshots(
    session: AsyncSession,
    marketplace_id: MarketplaceId,
    *,
    ranks_by_asin: Mapping[str, int | None],
    prices_by_asin: Mapping[str, Decimal | None],
) -> None:
    """Write today's snapshot of each ranked ASIN. An unknown price keeps today's earlier one."""
    common_values = {"marketplace_id": marketplace_id, "date": get_utc_today()}
    rows = [
        {**common_values, "asin": asin, "rank": rank, "price": prices_by_asin.get(asin)}
        for asin, rank in sorted(ranks_by_asin.items())
        if rank is not None
    ]
    if not rows:
        return
    statement = insert(RankSnapshotRecord).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["marketplace_id", "asin", "date"],
            set_={
                "rank": statement.excluded.rank,
                "price": func.coalesce(statement.excluded.price, RankSnapshotRecord.price),
            },
        )
    )


async def record_lookups(
    access: AmazonAccess,
    products: Sequence[Product],
    buy_box_prices_by_asin: Mapping[str, Decimal | None] | None = None,
) -> None:
    """Write today's snapshots of `products`, and have the daily job follow them from tomorrow."""
    if not products:
        return
    ranks_by_asin = {product.asin: product.current_rank for product in products}
    async with access.context.autocommit_database() as session:
        await write_snapshots(
            session,
            access.marketplace_id,
            ranks_by_asin=ranks_by_asin,
            prices_by_asin=buy_box_prices_by_asin or {},
        )
        # A price sheet's rows are tracked only once opened. Otherwise each upload could add
        # 20,000 products a day to the operator's Amazon calls, forever.
        if access.priority is not Priority.BACKGROUND:
            await _track_products(session, access.marketplace_id, sorted(ranks_by_asin))


async def get_rank_history(access: AmazonAccess, *, asin: str) -> RankHistory:
    # The app requests a product's history in parallel with its detail, which may not have
    # recorded today's snapshot yet.
    if product := await find_cached_product(access, asin=asin):
        await record_lookups(access, [product])

    end_date = get_utc_today()
    start_date = end_date - timedelta(days=HISTORY_DAY_COUNT - 1)
    async with access.context.autocommit_database() as session:
        rows = await session.scalars(
            select(RankSnapshotRecord)
            .filter_by(marketplace_id=access.marketplace_id, asin=asin)
            .where(RankSnapshotRecord.date.between(start_date, end_date))
            .order_by(RankSnapshotRecord.date)
        )
        snapshots = [RankSnapshot.model_validate(row) for row in rows]

    ranks = [snapshot.rank for snapshot in snapshots]
    prices = [snapshot.price for snapshot in snapshots if snapshot.price is not None]
    return RankHistory(
        asin=asin,
        currency=access.marketplace_id.currency,
        start_date=start_date,
        end_date=end_date,
        day_count=len(snapshots),
        span_days=(end_date - snapshots[0].date).days + 1 if snapshots else 0,
        average_rank=round(mean(ranks)) if ranks else None,
        min_rank=min(ranks, default=None),
        max_rank=max(ranks, default=None),
        price_day_count=len(prices),
        average_price=round_to_cents(mean(prices)) if prices else None,
        min_price=min(prices, default=None),
        max_price=max(prices, default=None),
        snapshots=snapshots,
    )


async def _track_products(
    session: AsyncSession, marketplace_id: MarketplaceId, asins: Sequence[str]
) -> None:
    lookup_values = {"last_lookup_date": get_utc_today()}
    common_values = {"marketplace_id": marketplace_id, "next_snapshot_at": get_next_utc_midnight()}
    rows = [{**common_values, **lookup_values, "asin": asin} for asin in asins]
    await session.execute(
        insert(TrackedProductRecord)
        .values(rows)
        .on_conflict_do_update(index_elements=["marketplace_id", "asin"], set_=lookup_values)
    )
