from typing import Annotated

from fastapi import APIRouter, Depends, Query

from aisleworth.auth.dependencies import get_current_user
from aisleworth.catalog.products import fees, service
from aisleworth.catalog.products.schemas import (
    CategoryList,
    FeeEstimateResult,
    ProductSearch,
    ProductSearchPage,
)
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin, MoneyInput
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["products"])


@router.get("/products/search")
async def search_products(
    access: AmazonAccessDep, search: Annotated[ProductSearch, Query()]
) -> ProductSearchPage:
    return await service.search_products(access, search=search)


@router.get("/products/{asin}/fees")
async def get_fee_estimate(
    access: AmazonAccessDep, asin: Asin, price: MoneyInput
) -> FeeEstimateResult:
    """feeEstimate is null if Amazon has no estimate for the product at this price."""
    entry = await fees.get_fee_estimate(access, FeesQuery(asin, price))
    return FeeEstimateResult(fee_estimate=entry.value)


@router.get("/categories", dependencies=[Depends(get_current_user)])
async def list_categories(context: Context) -> CategoryList:
    return CategoryList(categories=await service.list_categories(context))
