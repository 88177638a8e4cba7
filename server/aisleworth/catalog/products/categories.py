"""Categories, and the sales estimates that their curves give."""

from collections.abc import Sequence

from sqlalchemy import (
    ColumnElement,
    Integer,
    ScalarSelect,
    SQLColumnExpression,
    and_,
    cast,
    func,
    literal,
    select,
)

from aisleworth.catalog.products.models import ProductRecord
from aisleworth.catalog.products.rate_models import CategoryCurveRecord
from aisleworth.catalog.products.schemas import CategoryRank, SalesEstimate
from aisleworth.core.context import AppContext
from aisleworth.marketplaces import MarketplaceId

IS_PRODUCT_CURVE = and_(
    CategoryCurveRecord.marketplace_id == ProductRecord.marketplace_id,
    CategoryCurveRecord.website_display_group == ProductRecord.display_group,
)


def select_sales_estimate(
    rank: SQLColumnExpression[int | None], *curve_filters: ColumnElement[bool]
) -> ScalarSelect[int]:
    """Build a subquery for the monthly units sold at `rank`. It is NULL without a curve."""
    monthly_units = CategoryCurveRecord.a * func.power(rank, -CategoryCurveRecord.b)
    return (
        select(cast(monthly_units, Integer))
        .where(*curve_filters, CategoryCurveRecord.min_rank <= rank)
        .order_by(CategoryCurveRecord.min_rank.desc())
        .limit(1)
        .scalar_subquery()
    )


async def list_categories(context: AppContext) -> list[str]:
    statement = (
        select(CategoryCurveRecord.category).distinct().order_by(CategoryCurveRecord.category)
    )
    async with context.autocommit_database() as session:
        return list(await session.scalars(statement))


async def estimate_sales(
    context: AppContext, *, marketplace_id: MarketplaceId, ranks: Sequence[CategoryRank]
) -> list[SalesEstimate]:
    """Return the sales estimate of each of `ranks`, in the same order."""
    columns = [
        select_sales_estimate(
            literal(category_rank.rank),
            CategoryCurveRecord.marketplace_id == marketplace_id,
            CategoryCurveRecord.category == category_rank.category,
        )
        for category_rank in ranks
    ]
    async with context.autocommit_database() as session:
        estimates = (await session.execute(select(*columns))).one()
    return [
        SalesEstimate(**dict(category_rank), sales_estimate=estimate)
        for category_rank, estimate in zip(ranks, estimates, strict=True)
    ]
