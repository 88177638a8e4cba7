"""The batch lookup as a background job uses it."""

from collections import Counter
from unittest.mock import AsyncMock

import httpx
import pytest

from aisleworth.catalog.lookups.batch import look_up_chunk
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.seller_links.access import load_amazon_access
from aisleworth.seller_links.throttling import Priority
from tests.amazon.bodies import (
    UPC,
    build_asin,
    build_offer,
    build_upc,
)


@pytest.fixture
async def background_access(amazon_client, user, link_seller):
    await link_seller(user)
    return await load_amazon_access(amazon_client, user_id=user.id, priority=Priority.BACKGROUND)


async def test_chunk_leaves_the_single_operations_to_live_scans(amazon, background_access):
    codes = amazon.add_products(41)
    for index in (0, 20, 40):
        amazon.products[build_asin(index)].offers = [build_offer(18)]

    await look_up_chunk(background_access, codes=codes, next_codes=[])

    assert Counter(amazon.get_operations()) == {
        "searchCatalogItems": 3,
        "getCompetitivePricing": 3,
        "getItemOffersBatch": 1,
        "getMyFeesEstimates": 3,
        "getListingsRestrictions": 41,
    }


async def test_chunk_retries_a_throttled_call(amazon, background_access):
    amazon.intercept_call = AsyncMock(side_effect=[httpx.Response(429), None])

    [result] = await look_up_chunk(background_access, codes=[UPC], next_codes=[])

    assert result.matches == []


async def test_chunk_prefetches_the_catalog_of_the_next(amazon, background_access):
    amazon.add_products(2)
    await look_up_chunk(background_access, codes=[build_upc(0)], next_codes=[build_upc(1)])
    amazon.calls.clear()

    await look_up_chunk(background_access, codes=[build_upc(1)], next_codes=[])

    assert "searchCatalogItems" not in amazon.get_operations()


@pytest.mark.parametrize("operation", ["getMyFeesEstimates", "getListingsRestrictions"])
async def test_partial_outage_fails_a_chunk(amazon, background_access, operation):
    amazon.override_response(operation, 500)

    with pytest.raises(UpstreamUnavailableError):
        await look_up_chunk(background_access, codes=amazon.add_products(1), next_codes=[])


async def test_one_failing_restriction_does_not_fail_a_chunk(amazon, background_access):
    async def fail_first_product(_operation, request):
        return httpx.Response(500) if request.url.params.get("asin") == build_asin(0) else None

    amazon.intercept_call = fail_first_product

    results = await look_up_chunk(background_access, codes=amazon.add_products(10), next_codes=[])

    statuses = [result.matches[0].restriction.status for result in results]
    assert statuses == ["unknown"] + ["allowed"] * 9
