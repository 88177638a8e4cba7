from dataclasses import replace

from fastapi import APIRouter, BackgroundTasks

from aisleworth.auth.dependencies import Claims
from aisleworth.catalog.lookups import batch, service
from aisleworth.catalog.lookups.schemas import BatchLookup, BatchLookupRequest, ProductDetail
from aisleworth.catalog.products.pricing import Listing
from aisleworth.catalog.products.schemas import Gtin, ProductMatches
from aisleworth.core.schemas import Asin, Condition
from aisleworth.seller_links.dependencies import AmazonAccessDep, AmazonClientDep
from aisleworth.seller_links.throttling import Priority

router = APIRouter(tags=["lookups"])


@router.get("/products/by-upc/{upc}")
async def look_up_barcode(
    access: AmazonAccessDep, background_tasks: BackgroundTasks, upc: Gtin, prefetch: bool = False
) -> ProductMatches:
    """`upc` is a GTIN of 8, 12, 13 or 14 digits. UPC-E must be expanded first.

    `prefetch` starts fetching a single match's offers and fees once the response is sent.
    """
    products = await service.look_up_barcode(access, gtin=upc)
    if prefetch:
        background_tasks.add_task(service.prefetch_detail, access, products)
    return ProductMatches(products=products)


@router.post("/products/batch")
async def look_up_codes(access: AmazonAccessDep, request: BatchLookupRequest) -> BatchLookup:
    results = await batch.look_up_codes(
        replace(access, priority=Priority.BATCH),
        codes=request.codes,
        book_condition=request.book_condition,
    )
    return BatchLookup(results=results)


@router.get("/products/{asin}")
async def get_product_detail(
    amazon_client: AmazonClientDep, claims: Claims, asin: Asin, condition: Condition = Condition.NEW
) -> ProductDetail:
    listing = Listing(asin, condition)
    return await service.look_up_listing(amazon_client, claims=claims, listing=listing)
