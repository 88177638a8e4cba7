"""Reads the rates that the operator edits: fee price bands, size tiers and placement fees."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from aisleworth.catalog.products.rate_models import FeePriceBandRecord, SizeTierRecord
from aisleworth.core.context import AppContext
from aisleworth.marketplaces import MarketplaceId

# Every lookup needs the rates, so a process reuses its copy for this long.
RELOAD_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class Rates:
    price_bands: list[FeePriceBandRecord]
    # In order of `position`.
    size_tiers: list[SizeTierRecord]
    loaded_at: datetime


_loaded_rates: dict[tuple[AppContext, MarketplaceId], Rates] = {}


async def get_rates(context: AppContext, marketplace_id: MarketplaceId) -> Rates:
    """Return the rates of `marketplace_id`, at most `RELOAD_INTERVAL` old."""
    now = datetime.now(UTC)
    rates = _loaded_rates.get((context, marketplace_id))
    if rates and now - rates.loaded_at < RELOAD_INTERVAL:
        return rates
    bands = select(FeePriceBandRecord).filter_by(marketplace_id=marketplace_id)
    tiers = select(SizeTierRecord).filter_by(marketplace_id=marketplace_id)
    async with context.autocommit_database() as session:
        rates = Rates(
            price_bands=list(await session.scalars(bands)),
            size_tiers=list(await session.scalars(tiers.order_by(SizeTierRecord.position))),
            loaded_at=now,
        )
    _loaded_rates[context, marketplace_id] = rates
    return rates
