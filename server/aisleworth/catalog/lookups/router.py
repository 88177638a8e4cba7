from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Query

from aisleworth.catalog.lookups import batch, service
from aisleworth.catalog.lookups.schemas import (
    BarcodeLookupOptions,
    BatchLookup,
    BatchLookupRequest,
    ProductDetail,
    ProductMatches,
)
from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.products.schemas import Gtin
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin, Condition, FulfillmentChannel
from aisleworth.seller_links.dependencies import AmazonAccessDep
from aisleworth.seller_links.throttling import Priority

router = APIRouter(tags=["lookups"])


@router.get("/products/by-upc/{upc}")
async def look_up_barcode(
    context: Context,
    access: AmazonAccessDep,
    upc: Gtin,
    options: Annotated[BarcodeLookupOptions, Query()],
) -> ProductMatches:
    """Find the listings of `upc`, a GTIN of 8, 12, 13 or 14 digits. Expand a UPC-E first.

    `prefetch` starts loading the detail of a single match, with the given condition and channel.
    A book's detail is prefetched only if a condition is given.
    """
    return await service.look_up_barcode(context, access, gtin=upc, options=options)


@router.post("/products/batch")
async def look_up_codes(
    context: Context, access: AmazonAccessDep, request: BatchLookupRequest
) -> BatchLookup:
    """Look up the listings, figures and restrictions of up to 20 barcodes or ASINs.

    Only a failure of the catalog fails the request. Any other part reports its own failure.
    """
    batch_access = replace(access, priority=Priority.BATCH)
    return BatchLookup(results=await batch.look_up_codes(context, batch_access, request))


@router.get("/products/{asin}")
async def get_product_detail(
    context: Context,
    access: AmazonAccessDep,
    asin: Asin,
    condition: Condition = Condition.NEW,
    channel: FulfillmentChannel = FulfillmentChannel.AMAZON,
) -> ProductDetail:
    """Get a product with its price, fees, offers and history summary.

    Only a failure of the catalog fails the request. Any other part reports its own failure.
    """
    key = AsinCondition(asin, condition)
    return await service.get_detail(context, access, key=key, channel=channel)
