"""Reads and writes cached catalog data. The operator's curves and rates apply on each read."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict
from datetime import UTC, datetime

from sqlalchemy import bindparam, select

from aisleworth.catalog.products.categories import IS_PRODUCT_CURVE, select_sales_estimate
from aisleworth.catalog.products.inventory_costs import Package, calculate_inventory_costs
from aisleworth.catalog.products.models import CodeMatchRecord, ProductRecord
from aisleworth.catalog.products.pack_size import detect_pack_size
from aisleworth.catalog.products.rate_models import CategoryCurveRecord, SizeTierRecord
from aisleworth.catalog.products.rates import get_rates
from aisleworth.catalog.products.schemas import Product, Variation
from aisleworth.catalog.rank_history.models import RankSnapshotRecord
from aisleworth.catalog.rank_history.recording import UPSERT_SNAPSHOTS, build_snapshot_rows
from aisleworth.core.context import AppContext
from aisleworth.core.database.statements import bind_rows, build_upsert, combine_inserts
from aisleworth.integrations.amazon.catalog_items import CatalogItem
from aisleworth.marketplaces import MARKETPLACES, MarketplaceId

# A curve of any marketplace names the category, so that the name is the same in all of them.
_CURVE_CATEGORY = (
    select(CategoryCurveRecord.category)
    .where(CategoryCurveRecord.website_display_group == ProductRecord.display_group)
    .order_by(CategoryCurveRecord.marketplace_id != ProductRecord.marketplace_id)
    .limit(1)
    .scalar_subquery()
)
_SELECT_PRODUCTS = select(
    ProductRecord, _CURVE_CATEGORY, select_sales_estimate(ProductRecord.rank, IS_PRODUCT_CURVE)
).where(
    ProductRecord.marketplace_id == bindparam("marketplace_id"),
    ProductRecord.asin.in_(bindparam("asins")),
)
_SELECT_CODE_MATCHES = select(CodeMatchRecord).where(
    CodeMatchRecord.marketplace_id == bindparam("marketplace_id"),
    CodeMatchRecord.code.in_(bindparam("codes")),
)
_WRITE_ITEMS = combine_inserts(
    build_upsert(ProductRecord), build_upsert(CodeMatchRecord), UPSERT_SNAPSHOTS
)


async def read_products(
    context: AppContext, marketplace_id: MarketplaceId, asins: Collection[str]
) -> dict[str, Product]:
    """Return the stored products by ASIN, including stale ones."""
    parameters = {"marketplace_id": marketplace_id, "asins": list(asins)}
    size_tiers = (await get_rates(context, marketplace_id)).size_tiers
    async with context.autocommit_database() as session:
        return {
            row.asin: _build_product(row, category, estimate, size_tiers)
            for row, category, estimate in await session.execute(_SELECT_PRODUCTS, parameters)
        }


async def read_code_matches(
    context: AppContext, marketplace_id: MarketplaceId, codes: Collection[str]
) -> dict[str, CodeMatchRecord]:
    """Return the stored matches by code, including stale ones."""
    parameters = {"marketplace_id": marketplace_id, "codes": list(codes)}
    async with context.autocommit_database() as session:
        return {row.code: row for row in await session.scalars(_SELECT_CODE_MATCHES, parameters)}


async def write_items(
    context: AppContext,
    marketplace_id: MarketplaceId,
    items_by_code: Mapping[str, Sequence[CatalogItem]],
) -> None:
    """Store the items, the match of each code and each item's ASIN, and today's rank snapshots."""
    items_by_asin = {item.asin: item for items in items_by_code.values() for item in items}
    asins_by_code = {asin: [asin] for asin in items_by_asin} | {
        code: [item.asin for item in items] for code, items in items_by_code.items()
    }
    common_values = {"marketplace_id": marketplace_id, "fetched_at": datetime.now(UTC)}
    product_rows = [asdict(item) | common_values for item in items_by_asin.values()]
    match_rows = [
        {**common_values, "code": code, "asins": asins} for code, asins in asins_by_code.items()
    ]
    ranks = {asin: item.rank for asin, item in items_by_asin.items()}
    snapshot_rows = build_snapshot_rows(marketplace_id, ranks_by_asin=ranks, prices_by_asin={})
    parameters = {
        **bind_rows(ProductRecord, product_rows),
        **bind_rows(CodeMatchRecord, match_rows),
        **bind_rows(RankSnapshotRecord, snapshot_rows),
    }
    async with context.autocommit_database() as session:
        await session.execute(_WRITE_ITEMS, parameters)


def _build_product(
    row: ProductRecord,
    curve_category: str | None,
    sales_estimate: int | None,
    size_tiers: Sequence[SizeTierRecord],
) -> Product:
    category = curve_category or row.display_group_title
    costs = None
    if row.package_sides_in and row.weight_lb:
        costs = calculate_inventory_costs(Package(row.package_sides_in, row.weight_lb), size_tiers)
    return Product(
        asin=row.asin,
        marketplace_id=row.marketplace_id,
        currency=row.marketplace_id.currency,
        upc=row.gtins,
        title=row.title,
        brand=row.brand,
        category=category,
        is_book=category == "Books",
        image_url=row.image_url,
        weight_lb=row.weight_lb,
        storage_rates=costs.storage_rates if costs else None,
        placement_fee=costs.placement_fee if costs else None,
        current_rank=row.rank,
        sales_estimate=sales_estimate,
        pack_size=detect_pack_size(title=row.title, package_quantity=row.package_quantity),
        is_rank_shared=row.parent_asin is not None,
        variation=Variation.model_validate(row) if row.parent_asin else None,
        listing_url=f"{MARKETPLACES[row.marketplace_id].store_url}/dp/{row.asin}",
        fetched_at=row.fetched_at,
    )
