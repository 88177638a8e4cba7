from typing import Annotated

from fastapi import APIRouter, Depends, Request

from aisleworth.catalog.ebay import service
from aisleworth.catalog.ebay.schemas import EbaySummary
from aisleworth.core.schemas import Asin, Condition
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["ebay_listings"])


async def get_ebay_client(request: Request) -> EbayClient:
    client: EbayClient = request.app.state.ebay_client
    return client


@router.get("/products/{asin}/ebay")
async def get_ebay_summary(
    client: Annotated[EbayClient, Depends(get_ebay_client)],
    access: AmazonAccessDep,
    asin: Asin,
    condition: Condition = Condition.NEW,
) -> EbaySummary:
    """Active fixed-price listings, matched by barcode or else by title. Prices include shipping."""
    return await service.get_summary(client, access, asin=asin, condition=condition)
