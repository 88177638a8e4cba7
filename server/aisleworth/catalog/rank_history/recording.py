"""Writes rank snapshots, and adds looked-up products to the daily job."""

from collections.abc import Mapping
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import Insert, insert

from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.core.database.statements import add_rows
from aisleworth.marketplaces import MarketplaceId

_INSERT_SNAPSHOTS = insert(RankSnapshotRecord)
_UPSERT_SNAPSHOTS = _INSERT_SNAPSHOTS.on_conflict_do_update(
    index_elements=["marketplace_id", "asin", "date"],
    set_={
        "rank": _INSERT_SNAPSHOTS.excluded.rank,
        "price": func.coalesce(_INSERT_SNAPSHOTS.excluded.price, RankSnapshotRecord.price),
    },
)
_INSERT_TRACKED = insert(TrackedProductRecord)
_UPSERT_TRACKED = _INSERT_TRACKED.on_conflict_do_update(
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


def build_snapshot_upsert(
    marketplace_id: MarketplaceId,
    *,
    ranks_by_asin: Mapping[str, int | None],
    prices_by_asin: Mapping[str, Decimal | None],
) -> Insert | None:
    """Build the write of today's snapshot of each ranked ASIN, or return None if there is none.

    An ASIN without a price keeps the price of today's earlier snapshot.
    """
    common_values = {"marketplace_id": marketplace_id, "date": get_utc_today()}
    rows = [
        {**common_values, "asin": asin, "rank": rank, "price": prices_by_asin.get(asin)}
        for asin, rank in ranks_by_asin.items()
        if rank is not None
    ]
    return add_rows(_UPSERT_SNAPSHOTS, rows)


def build_tracking_upsert(
    marketplace_id: MarketplaceId, prices_by_asin: Mapping[str, Decimal | None]
) -> Insert | None:
    """Build the write that has the daily job follow each ASIN, or return None if there is none.

    An ASIN without a price keeps its `last_price`.
    """
    common_values = {
        "marketplace_id": marketplace_id,
        "next_snapshot_at": get_next_utc_midnight(),
        "last_lookup_date": get_utc_today(),
    }
    rows = [
        {**common_values, "asin": asin, "last_price": price}
        for asin, price in prices_by_asin.items()
    ]
    return add_rows(_UPSERT_TRACKED, rows)
