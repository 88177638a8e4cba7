import datetime

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.core.database.engine import Base
from aisleworth.marketplaces import MarketplaceId


class RankSnapshotRecord(Base):
    """A product's rank and new buy box price on one UTC day, shared by all users."""

    __tablename__ = "rank_snapshots"

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    asin: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    rank: Mapped[int]
    price: Mapped[MoneyColumn | None]


class TrackedProductRecord(Base):
    """A product that some user has looked up. These rows are the daily job's work queue."""

    __tablename__ = "tracked_products"
    __table_args__ = (
        Index(None, "marketplace_id", "next_snapshot_at"),
        Index(
            "ix_tracked_products_priority", "marketplace_id", "last_lookup_date", "next_snapshot_at"
        ),
    )

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    asin: Mapped[str] = mapped_column(primary_key=True)
    next_snapshot_at: Mapped[datetime.datetime]
    last_lookup_date: Mapped[datetime.date] = mapped_column(server_default=func.current_date())
    # The price in New condition at the latest lookup. A rescan prefetches the fees at this price.
    last_price: Mapped[MoneyColumn | None]
