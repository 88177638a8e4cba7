from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ARRAY, CheckConstraint, Double, ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.core.database.engine import Base
from aisleworth.marketplaces import MarketplaceId

CACHE_LIFETIME = timedelta(hours=1)


def get_cache_cutoff() -> datetime:
    """Return the `fetched_at` at or before which a cached row is stale."""
    return datetime.now(UTC) - CACHE_LIFETIME


class ProductRecord(Base):
    """Cached catalog data, shared by all users."""

    __tablename__ = "products"

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    asin: Mapped[str] = mapped_column(primary_key=True)
    gtins: Mapped[list[str]] = mapped_column(ARRAY(Text))
    title: Mapped[str]
    brand: Mapped[str | None]
    display_group: Mapped[str | None]
    display_group_title: Mapped[str | None]
    image_url: Mapped[str | None]
    weight_lb: Mapped[Decimal | None]
    rank: Mapped[int | None]
    package_quantity: Mapped[int | None]
    is_variation: Mapped[bool]
    fetched_at: Mapped[datetime]


class CodeMatchRecord(Base):
    """The cached listings of a GTIN-14 or an ASIN. An empty `asins` caches "no listing"."""

    __tablename__ = "code_matches"

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    asins: Mapped[list[str]] = mapped_column(ARRAY(Text))
    fetched_at: Mapped[datetime]


class CachedResponseRecord(Base):
    """An entry of a `ResponseCache`. The operator's entries have no `seller_link_id`."""

    __tablename__ = "cached_responses"

    key: Mapped[str] = mapped_column(primary_key=True)
    seller_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("seller_links.id", ondelete="CASCADE"), index=True
    )
    value: Mapped[JsonValue] = mapped_column(JSONB, nullable=False)
    fetched_at: Mapped[datetime]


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
