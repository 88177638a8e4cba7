from typing import Annotated

from fastapi import APIRouter, Depends, Request

from aisleworth.auth.dependencies import Claims
from aisleworth.catalog.ebay import service
from aisleworth.catalog.ebay.schemas import EbaySummary
from aisleworth.catalog.products.service import get_product
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin, Condition
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["ebay_listings"])


async def get_ebay_client(request: Request) -> EbayClient:
    client: EbayClient = request.app.state.ebay_client
    return client


@router.get("/products/{asin}/ebay")
async def get_ebay_summary(
    context: Context,
    client: Annotated[EbayClient, Depends(get_ebay_client)],
    claims: Claims,
    access: AmazonAccessDep,
    asin: Asin,
    condition: Condition = Condition.NEW,
) -> EbaySummary:
    """Summarize the product's active fixed-price eBay listings. Prices include shipping.

    They are matched by barcode, or else by title.
    """
    product = await get_product(context, access, asin=asin)
    return await service.get_summary(
        context, client, user_id=claims.user_id, product=product, condition=condition
    )
