"""The rates that the operator edits. docs/rates.md describes each table."""

from decimal import Decimal

from sqlalchemy import CheckConstraint, Double, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.core.database.engine import Base
from aisleworth.marketplaces import MarketplaceId


class CategoryCurveRecord(Base):
    """Monthly units = a * rank ** -b, from `min_rank` up to the category's next row."""

    __tablename__ = "category_curves"
    __table_args__ = (CheckConstraint("min_rank > 0 AND a > 0 AND b >= 0", name="parameters"),)

    website_display_group: Mapped[str] = mapped_column(primary_key=True)
    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    min_rank: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[str]
    a: Mapped[float] = mapped_column(Double)
    b: Mapped[float] = mapped_column(Double)
    # How many rank and sales pairs the category was fitted to. Informs the operator only.
    observation_count: Mapped[int | None]


class FeePriceBandRecord(Base):
    """An inclusive price range in which only the referral fee depends on the price."""

    __tablename__ = "fee_price_bands"
    __table_args__ = (CheckConstraint("min_price <= max_price", name="price_order"),)

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    min_price: Mapped[MoneyColumn] = mapped_column(primary_key=True)
    max_price: Mapped[MoneyColumn]


class PlacementFeeRecord(Base):
    """The range of the inbound placement fee for one unit of a size tier, up to `max_weight`."""

    __tablename__ = "placement_fees"
    __table_args__ = (
        ForeignKeyConstraint(
            ["marketplace_id", "size_tier"],
            ["size_tiers.marketplace_id", "size_tiers.name"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
    )

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    size_tier: Mapped[str] = mapped_column(primary_key=True)
    max_weight: Mapped[Decimal] = mapped_column(primary_key=True)
    min_fee: Mapped[MoneyColumn]
    max_fee: Mapped[MoneyColumn]


class SizeTierRecord(Base):
    """An FBA size tier. A package is in the first tier, by `position`, whose limits it meets.

    Units are inches, pounds and cubic feet or, with `is_metric`, centimeters, kilograms and cubic
    meters. A null limit is no limit.
    """

    __tablename__ = "size_tiers"
    __table_args__ = (CheckConstraint("dimensional_weight_divisor > 0", name="divisor"),)

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    is_metric: Mapped[bool]
    max_longest_side: Mapped[Decimal | None]
    max_median_side: Mapped[Decimal | None]
    max_shortest_side: Mapped[Decimal | None]
    max_length_plus_girth: Mapped[Decimal | None]
    max_weight: Mapped[Decimal | None]
    # A package weighs at least its volume divided by this. Null means that only its weight counts.
    dimensional_weight_divisor: Mapped[Decimal | None]
    # Shorter sides count as this long in the dimensional weight.
    min_billable_side: Mapped[Decimal]
    # Monthly, per unit of volume: from January to September, and from October to December.
    storage_rate: Mapped[Decimal]
    peak_storage_rate: Mapped[Decimal]
    placement_fees: Mapped[list[PlacementFeeRecord]] = relationship(
        lazy="selectin", order_by=PlacementFeeRecord.max_weight
    )
