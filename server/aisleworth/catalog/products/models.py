from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ARRAY, ForeignKey, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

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
    package_sides_in: Mapped[list[Decimal] | None] = mapped_column(ARRAY(Numeric))
    parent_asin: Mapped[str | None]
    color: Mapped[str | None]
    size: Mapped[str | None]
    style: Mapped[str | None]
    fetched_at: Mapped[datetime]


class CodeMatchRecord(Base):
    """The cached listings of a GTIN-14 or an ASIN. An empty `asins` caches "no listing"."""

    __tablename__ = "code_matches"

    marketplace_id: Mapped[MarketplaceId] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    asins: Mapped[list[str]] = mapped_column(ARRAY(Text))
    fetched_at: Mapped[datetime]

    @property
    def is_fresh(self) -> bool:
        return self.fetched_at > get_cache_cutoff()


class CachedResponseRecord(Base):
    """An entry of a `ResponseCache`. Shared entries have no `seller_link_id`."""

    __tablename__ = "cached_responses"

    key: Mapped[str] = mapped_column(primary_key=True)
    seller_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("seller_links.id", ondelete="CASCADE"), index=True
    )
    value: Mapped[JsonValue] = mapped_column(JSONB, nullable=False)
    # The Unix epoch until the first fetch succeeds.
    fetched_at: Mapped[datetime]
    # While this is in the future, a request is fetching the value and others wait for it.
    claimed_until: Mapped[datetime]
    # How long after `fetched_at` the row is purged.
    retention: Mapped[timedelta]
