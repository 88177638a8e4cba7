from fastapi import APIRouter

from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.restrictions import eligibility, service
from aisleworth.catalog.restrictions.schemas import FbaEligibility, Restriction
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin, Condition
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["restrictions"])


@router.get("/products/{asin}/restriction")
async def get_restriction(
    context: Context,
    access: AmazonAccessDep,
    asin: Asin,
    condition: Condition = Condition.NEW,
    refresh: bool = False,
) -> Restriction:
    """Check whether the linked seller may sell the product. `refresh` bypasses the cache.

    With an expired link, the response is the last known restriction.
    """
    key = AsinCondition(asin, condition)
    return await service.get_restriction(context, access, key, bypass_cache=refresh)


@router.get("/products/{asin}/eligibility")
async def get_fba_eligibility(
    context: Context, access: AmazonAccessDep, asin: Asin
) -> FbaEligibility:
    """Check whether FBA accepts the product."""
    return (await eligibility.get_fba_eligibility(context, access, asin=asin)).value
