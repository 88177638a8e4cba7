"""Reads and writes cached catalog data. Curves apply on each read, so an edit shows at once."""

import math
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict
from datetime import UTC, datetime

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from aisleworth.catalog.products.models import (
    CategoryCurveRecord,
    CodeMatchRecord,
    ProductRecord,
    get_cache_cutoff,
)
from aisleworth.catalog.products.pack_size import detect_pack_size
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.upsert import upsert_rows
from aisleworth.integrations.amazon.catalog_items import CatalogItem
from aisleworth.marketplaces import MARKETPLACES, MarketplaceId

# Another marketplace's curve gives no estimate, but it still names the category.
_curve = aliased(
    CategoryCurveRecord,
    select(CategoryCurveRecord)
    .where(
        CategoryCurveRecord.website_display_group == ProductRecord.display_group,
        CategoryCurveRecord.min_rank <= func.coalesce(ProductRecord.rank, 1),
    )
    .order_by(
        CategoryCurveRecord.marketplace_id != ProductRecord.marketplace_id,
        CategoryCurveRecord.min_rank.desc(),
    )
    .limit(1)
    .lateral(),
)
# Each result row holds the arguments of `build_product`.
PRODUCTS_WITH_CURVES = (
    select(ProductRecord, _curve)
    .outerjoin_from(ProductRecord, _curve, true())
    .where(ProductRecord.marketplace_id == bindparam("marketplace_id"))
)


def build_product(row: ProductRecord, curve: CategoryCurveRecord | None) -> Product:
    return Product(
        asin=row.asin,
        marketplace_id=row.marketplace_id,
        currency=row.marketplace_id.currency,
        upc=row.gtins,
        title=row.title,
        brand=row.brand,
        category=curve.category if curve else row.display_group_title,
        image_url=row.image_url,
        weight_lb=row.weight_lb,
        current_rank=row.rank,
        sales_estimate=_estimate_monthly_sales(row, curve),
        pack_size=detect_pack_size(title=row.title, package_quantity=row.package_quantity),
        is_rank_shared=row.is_variation,
        listing_url=f"{MARKETPLACES[row.marketplace_id].store_url}/dp/{row.asin}",
        fetched_at=row.fetched_at,
    )


async def read_products(
    session: AsyncSession, marketplace_id: MarketplaceId, asins: Collection[str]
) -> dict[str, Product]:
    """Return the stored products by ASIN, including stale ones."""
    rows = await session.execute(
        PRODUCTS_WITH_CURVES.where(ProductRecord.asin.in_(asins)),
        {"marketplace_id": marketplace_id},
    )
    return {row.asin: build_product(row, curve) for row, curve in rows}


async def write_products(
    session: AsyncSession, marketplace_id: MarketplaceId, items: Sequence[CatalogItem]
) -> None:
    common_values = {"marketplace_id": marketplace_id, "fetched_at": datetime.now(UTC)}
    await upsert_rows(session, ProductRecord, [asdict(item) | common_values for item in items])


async def read_code_matches(
    session: AsyncSession, marketplace_id: MarketplaceId, codes: Collection[str]
) -> dict[str, list[str]]:
    """Return the ASINs of each code that has a fresh match."""
    rows = await session.scalars(
        select(CodeMatchRecord).where(
            CodeMatchRecord.marketplace_id == marketplace_id,
            CodeMatchRecord.code.in_(codes),
            CodeMatchRecord.fetched_at > get_cache_cutoff(),
        )
    )
    return {row.code: row.asins for row in rows}


async def write_code_matches(
    session: AsyncSession, marketplace_id: MarketplaceId, asins_by_code: Mapping[str, list[str]]
) -> None:
    now = datetime.now(UTC)
    rows = [
        {"marketplace_id": marketplace_id, "code": code, "asins": asins, "fetched_at": now}
        for code, asins in asins_by_code.items()
    ]
    await upsert_rows(session, CodeMatchRecord, rows)


def _estimate_monthly_sales(row: ProductRecord, curve: CategoryCurveRecord | None) -> int | None:
    if row.rank is None or curve is None or curve.marketplace_id != row.marketplace_id:
        return None
    return round(curve.a * math.pow(row.rank, -curve.b))
