from typing import Annotated

from fastapi import APIRouter, Depends, Query

from aisleworth.auth.dependencies import get_current_user
from aisleworth.catalog.products import categories, fees, service, variations
from aisleworth.catalog.products.schemas import (
    CategoryList,
    FeeEstimateResult,
    ProductSearch,
    ProductSearchPage,
    SalesEstimateList,
    SalesEstimateRequest,
    VariationPage,
)
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin, FulfillmentChannel, MoneyInput
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.seller_links.dependencies import AmazonAccessDep, CallerDep

router = APIRouter(tags=["products"])


@router.get("/products/search")
async def search_products(
    context: Context, access: AmazonAccessDep, search: Annotated[ProductSearch, Query()]
) -> ProductSearchPage:
    """Search Amazon's catalog by keywords, 20 products a page."""
    return await service.search_products(context, access, search=search)


@router.get("/products/{asin}/fees")
async def get_fee_estimate(
    context: Context,
    access: AmazonAccessDep,
    asin: Asin,
    price: MoneyInput,
    channel: FulfillmentChannel = FulfillmentChannel.AMAZON,
) -> FeeEstimateResult:
    """Estimate Amazon's fees at `price`. feeEstimate is null if Amazon has no estimate."""
    estimate = await fees.get_fee_estimate(context, access, FeesQuery(asin, price, channel))
    return FeeEstimateResult(fee_estimate=estimate)


@router.get("/products/{asin}/variations")
async def list_variations(
    context: Context,
    access: AmazonAccessDep,
    asin: Asin,
    page_token: Annotated[str | None, Query(alias="pageToken", pattern=r"^[0-9]{1,6}$")] = None,
) -> VariationPage:
    """List the product and its sibling variations. The list is empty if it is no variation."""
    return await variations.list_variations(
        context, access, asin=asin, start_index=int(page_token or 0)
    )


@router.get("/categories", dependencies=[Depends(get_current_user)])
async def list_categories(context: Context) -> CategoryList:
    """List the categories that have a sales curve in any marketplace."""
    return CategoryList(categories=await categories.list_categories(context))


@router.post("/categories/sales-estimates")
async def estimate_sales(
    context: Context, caller: CallerDep, request: SalesEstimateRequest
) -> SalesEstimateList:
    """Estimate the monthly sales at each category and rank, in the user's marketplace."""
    estimates = await categories.estimate_sales(
        context, marketplace_id=caller.marketplace_id, ranks=request.ranks
    )
    return SalesEstimateList(estimates=estimates)
