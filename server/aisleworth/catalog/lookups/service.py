"""A single scan: the listings of a barcode, and then the detail of one of them."""

from collections.abc import Sequence

from aisleworth.catalog.lookups.figures import get_details, record_lookups
from aisleworth.catalog.lookups.prefetch import match_barcode_with_prefetch
from aisleworth.catalog.lookups.schemas import BarcodeLookupOptions, LookupOptions, ProductDetail
from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import get_product, match_codes
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import FulfillmentChannel
from aisleworth.core.single_flight import SingleFlight
from aisleworth.seller_links.access import AmazonAccess

# Lets the app's request for a detail join the prefetch that its barcode lookup started.
_detail_lookups = SingleFlight[ProductDetail]()


async def look_up_barcode(
    context: AppContext, access: AmazonAccess, *, gtin: str, options: BarcodeLookupOptions
) -> list[Product]:
    """Return the listings of `gtin`, and track them unless the prefetch of a detail will."""
    if options.prefetch:
        products = await match_barcode_with_prefetch(context, access, gtin=gtin, options=options)
    else:
        products = (await match_codes(context, access, codes=[gtin]))[gtin]
    if not should_prefetch_detail(products, options):
        await record_lookups(context, access.marketplace_id, products, quotes={}, track=True)
    return products


def should_prefetch_detail(products: Sequence[Product], options: BarcodeLookupOptions) -> bool:
    """Return whether the listing and condition of the app's next request are known."""
    if not options.prefetch or len(products) != 1:
        return False
    return not products[0].is_book or bool(options.condition or options.book_condition)


async def get_detail(
    context: AppContext,
    access: AmazonAccess,
    *,
    key: AsinCondition,
    channel: FulfillmentChannel,
    known_product: Product | None = None,
) -> ProductDetail:
    """Return a product's figures and offers, and track it. `known_product` saves reading it."""

    async def load_detail() -> ProductDetail:
        product = known_product or await get_product(context, access, asin=key.asin)
        options = LookupOptions(condition=key.condition, channel=channel)
        details = await get_details(
            context, access, [product], options, include_offers=True, track=True
        )
        return details[product.asin]

    return await _detail_lookups.run((access, key, channel), load_detail)
