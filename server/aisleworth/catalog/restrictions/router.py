from fastapi import APIRouter

from aisleworth.catalog.products.pricing import Listing
from aisleworth.catalog.restrictions import eligibility, service
from aisleworth.catalog.restrictions.schemas import FbaEligibility, Restriction
from aisleworth.core.schemas import Asin, Condition
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["restrictions"])


@router.get("/products/{asin}/restriction")
async def get_restriction(
    access: AmazonAccessDep, asin: Asin, condition: Condition = Condition.NEW, refresh: bool = False
) -> Restriction:
    """`refresh` bypasses the cache, because opening the approval page can grant the approval."""
    return await service.get_restriction(access, Listing(asin, condition), bypass_cache=refresh)


@router.get("/products/{asin}/eligibility")
async def get_fba_eligibility(access: AmazonAccessDep, asin: Asin) -> FbaEligibility:
    return await eligibility.get_fba_eligibility(access, asin=asin)
