"""The statements and rows that write rank snapshots and add products to the daily job."""

from collections.abc import Mapping
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

from sqlalchemy import func

from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.core.database.statements import Rows, build_insert
from aisleworth.marketplaces import MarketplaceId

_INSERT_SNAPSHOTS = build_insert(RankSnapshotRecord)
UPSERT_SNAPSHOTS = _INSERT_SNAPSHOTS.on_conflict_do_update(
    index_elements=["marketplace_id", "asin", "date"],
    set_={
        "rank": _INSERT_SNAPSHOTS.excluded.rank,
        "price": func.coalesce(_INSERT_SNAPSHOTS.excluded.price, RankSnapshotRecord.price),
    },
)
_INSERT_TRACKED = build_insert(TrackedProductRecord)
UPSERT_TRACKED_PRODUCTS = _INSERT_TRACKED.on_conflict_do_update(
    index_elements=["marketplace_id", "asin"],
    set_={
        "last_lookup_date": _INSERT_TRACKED.excluded.last_lookup_date,
        "last_price": func.coalesce(
            _INSERT_TRACKED.excluded.last_price, TrackedProductRecord.last_price
        ),
    },
)


def get_utc_today() -> date:
    return datetime.now(UTC).date()


def get_next_utc_midnight() -> datetime:
    return datetime.combine(get_utc_today() + timedelta(days=1), time(), UTC)


def build_snapshot_rows(
    marketplace_id: MarketplaceId,
    *,
    ranks_by_asin: Mapping[str, int | None],
    prices_by_asin: Mapping[str, Decimal | None],
) -> Rows:
    """Return today's snapshot of each ranked ASIN, for UPSERT_SNAPSHOTS.

    An ASIN without a price keeps the price of today's earlier snapshot.
    """
    common_values = {"marketplace_id": marketplace_id, "date": get_utc_today()}
    return [
        {**common_values, "asin": asin, "rank": rank, "price": prices_by_asin.get(asin)}
        for asin, rank in ranks_by_asin.items()
        if rank is not None
    ]


def build_tracked_product_rows(
    marketplace_id: MarketplaceId, prices_by_asin: Mapping[str, Decimal | None]
) -> Rows:
    """Return a row for each ASIN that was looked up today, for UPSERT_TRACKED_PRODUCTS.

    An ASIN without a price keeps its `last_price`.
    """
    common_values = {
        "marketplace_id": marketplace_id,
        "next_snapshot_at": get_next_utc_midnight(),
        "last_lookup_date": get_utc_today(),
    }
    return [
        {**common_values, "asin": asin, "last_price": price}
        for asin, price in prices_by_asin.items()
    ]
