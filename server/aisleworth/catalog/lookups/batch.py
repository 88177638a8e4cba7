"""A batch of scans: the catalog, then the figures in parallel with the restrictions."""

from aisleworth.catalog.lookups.figures import get_details, list_unique_products, match_raw_codes
from aisleworth.catalog.lookups.prefetch import start_prefetch
from aisleworth.catalog.lookups.schemas import BatchLookupRequest, CodeLookup, ProductMatch
from aisleworth.catalog.products.catalog_cache import read_code_matches
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import resolve_matches
from aisleworth.catalog.restrictions.eligibility import get_fba_eligibilities
from aisleworth.catalog.restrictions.service import get_restrictions
from aisleworth.core.concurrency import create_task_group, start_background_task
from aisleworth.core.context import AppContext
from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import FulfillmentChannel
from aisleworth.parameters.service import get_parameters
from aisleworth.seller_links.access import AmazonAccess


async def look_up_codes(
    context: AppContext, access: AmazonAccess, request: BatchLookupRequest
) -> list[CodeLookup]:
    """Return one result for each of `request.codes`, in the same order."""
    products_by_code = await _match_codes(context, access, request)
    products = list_unique_products(products_by_code)
    if len(products) == 1 and request.channel is FulfillmentChannel.AMAZON:
        start_background_task(_prefetch_eligibility(context, access, products[0]))
    keys = [request.build_key(product) for product in products]
    async with create_task_group() as task_group:
        restrictions_task = task_group.create_task(get_restrictions(context, access, keys))
        details = await get_details(context, access, products, request, track=request.track)
    matches = {
        key.asin: ProductMatch(product=details[key.asin], restriction=restriction)
        for key, restriction in restrictions_task.result().items()
    }
    return [
        CodeLookup(code=code, matches=[matches[product.asin] for product in products_by_code[code]])
        for code in request.codes
    ]


async def _match_codes(
    context: AppContext, access: AmazonAccess, request: BatchLookupRequest
) -> dict[str, list[Product]]:
    first_code, *other_codes = request.codes
    gtin = parse_gtin(first_code)
    # Only a lone barcode is prefetched. In a longer batch, that would split the 20-item calls.
    if other_codes or gtin is None:
        return await match_raw_codes(context, access, request.codes)
    stored_matches = await read_code_matches(context, access.marketplace_id, [gtin])
    if gtin in stored_matches:
        start_prefetch(context, access, stored_matches[gtin], request)
    matches = await resolve_matches(context, access, codes=[gtin], stored_matches=stored_matches)
    return {first_code: matches[gtin]}


async def _prefetch_eligibility(
    context: AppContext, access: AmazonAccess, product: Product
) -> None:
    """Cache the FBA eligibility, which the app requests next unless the rank makes it a Skip.

    Unlinked users get no prefetch, because they share the operator's rate limit.
    """
    caller = access.caller
    if caller.user_id is None or caller.credential is None:
        return
    parameters = await get_parameters(context, user_id=caller.user_id)
    if parameters.is_within_max_rank(product.current_rank, product.category):
        await get_fba_eligibilities(context, access, [product.asin])
