"""Reads and summarizes the last 90 days of snapshots."""

from collections.abc import Collection
from datetime import date, timedelta
from decimal import Decimal
from statistics import mean

from sqlalchemy import Double, bindparam, func, select

from aisleworth.catalog.products.categories import IS_PRODUCT_CURVE, select_sales_estimate
from aisleworth.catalog.products.models import ProductRecord
from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.catalog.rank_history.recording import get_utc_today
from aisleworth.catalog.rank_history.schemas import HistorySummary, RankHistory, RankSnapshot
from aisleworth.core.context import AppContext
from aisleworth.core.money import round_to_cents
from aisleworth.marketplaces import MarketplaceId

HISTORY_DAY_COUNT = 90
RECENT_DAY_COUNT = 30
MIN_DAY_COUNT_FOR_SALES_ESTIMATE = 14

# PostgreSQL rounds a double half to even, as Python does in `get_rank_history`.
_RANK = RankSnapshotRecord.rank.cast(Double)
_IS_RECENT = RankSnapshotRecord.date >= bindparam("recent_start_date")
_AVERAGES = (
    select(
        RankSnapshotRecord.asin,
        func.round(func.avg(RankSnapshotRecord.price), 2).label("average_price"),
        func.count(RankSnapshotRecord.price).label("price_day_count"),
        func.round(func.avg(_RANK)).label("average_rank"),
        func.count().label("rank_day_count"),
        func.round(func.avg(_RANK).filter(_IS_RECENT)).label("recent_average_rank"),
        func.count().filter(_IS_RECENT).label("recent_rank_day_count"),
    )
    .where(
        RankSnapshotRecord.marketplace_id == bindparam("marketplace_id"),
        RankSnapshotRecord.asin.in_(bindparam("asins")),
        RankSnapshotRecord.date >= bindparam("start_date"),
    )
    .group_by(RankSnapshotRecord.asin)
    .subquery()
)
_RECENT_SALES_ESTIMATE = select_sales_estimate(
    _AVERAGES.c.recent_average_rank,
    IS_PRODUCT_CURVE,
    _AVERAGES.c.recent_rank_day_count >= MIN_DAY_COUNT_FOR_SALES_ESTIMATE,
)
_SELECT_SUMMARIES = (
    select(_AVERAGES, _RECENT_SALES_ESTIMATE.label("recent_sales_estimate"))
    .join_from(_AVERAGES, ProductRecord, ProductRecord.asin == _AVERAGES.c.asin)
    .where(ProductRecord.marketplace_id == bindparam("marketplace_id"))
)


async def get_rank_history(
    context: AppContext, *, marketplace_id: MarketplaceId, asin: str
) -> RankHistory:
    """Return the last HISTORY_DAY_COUNT days of snapshots of `asin`, with their statistics."""
    start_date, end_date = _get_start_date(HISTORY_DAY_COUNT), get_utc_today()
    async with context.autocommit_database() as session:
        rows = await session.scalars(
            select(RankSnapshotRecord)
            .filter_by(marketplace_id=marketplace_id, asin=asin)
            .where(RankSnapshotRecord.date.between(start_date, end_date))
            .order_by(RankSnapshotRecord.date)
        )
        snapshots = [RankSnapshot.model_validate(row) for row in rows]

    ranks = [snapshot.rank for snapshot in snapshots]
    prices = [snapshot.price for snapshot in snapshots if snapshot.price is not None]
    return RankHistory(
        asin=asin,
        currency=marketplace_id.currency,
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


async def summarize_histories(
    context: AppContext, *, marketplace_id: MarketplaceId, asins: Collection[str]
) -> dict[str, HistorySummary]:
    """Return a summary for each of `asins`, whose products must be in the catalog cache."""
    parameters = {
        "marketplace_id": marketplace_id,
        "asins": list(asins),
        "start_date": _get_start_date(HISTORY_DAY_COUNT),
        "recent_start_date": _get_start_date(RECENT_DAY_COUNT),
    }
    async with context.autocommit_database() as session:
        rows = await session.execute(_SELECT_SUMMARIES, parameters)
    summaries = {row.asin: HistorySummary.model_validate(row) for row in rows}
    return {asin: summaries.get(asin, HistorySummary()) for asin in asins}


async def find_last_price(
    context: AppContext, *, marketplace_id: MarketplaceId, asin: str
) -> Decimal | None:
    """Return the price in New condition that the latest lookup of `asin`, by any user, found."""
    async with context.autocommit_database() as session:
        product = await session.get(TrackedProductRecord, (marketplace_id, asin))
    return product.last_price if product else None


def _get_start_date(day_count: int) -> date:
    """Return the first of the `day_count` days that end today."""
    return get_utc_today() - timedelta(days=day_count - 1)
