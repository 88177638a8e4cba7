"""Which Amazon calls a batch lookup makes."""

import asyncio
from collections import Counter

import httpx
import pytest

from tests.amazon.bodies import (
    UPC,
    build_asin,
    build_offer,
)
from tests.catalog.lookups.batches import get_first_products, post_batch


async def test_lone_product_prefetches_its_eligibility_before_its_fees_arrive(
    amazon, linked_client
):
    amazon.add_product()
    eligibility_requested = asyncio.Event()

    async def delay_fees(operation, _request):
        if operation == "getItemEligibilityPreview":
            eligibility_requested.set()
        elif operation == "getMyFeesEstimateForASIN":
            await eligibility_requested.wait()

    amazon.intercept_call = delay_fees

    [product] = await get_first_products(linked_client, [UPC])

    assert product["feeEstimate"]["total"] == "6.00"


async def test_product_over_the_rank_limit_gets_no_eligibility_call(amazon, linked_client):
    amazon.add_product()
    (await linked_client.put("/parameters", json={"maxRank": 1})).raise_for_status()

    await post_batch(linked_client, [UPC])

    assert amazon.get_requests("getItemEligibilityPreview") == []


async def test_unlinked_user_gets_no_eligibility_call(amazon, client):
    amazon.add_product()

    await post_batch(client, [UPC])

    assert amazon.get_requests("getItemEligibilityPreview") == []


async def test_20_codes_use_the_batch_operations(amazon, linked_client):
    await post_batch(linked_client, amazon.add_products(20))

    assert Counter(amazon.get_operations()) == {
        "searchCatalogItems": 1,
        "getCompetitivePricing": 1,
        "getMyFeesEstimates": 1,
        "getListingsRestrictions": 20,
    }


@pytest.mark.parametrize(
    ("no_buy_box_count", "expected_operation"), [(1, "getItemOffers"), (3, "getItemOffersBatch")]
)
async def test_products_without_a_buy_box_use_the_faster_offers_operation(
    amazon, client, no_buy_box_count, expected_operation
):
    codes = amazon.add_products(10)
    amazon.add_products(no_buy_box_count, offers=[build_offer(18)])

    products = await get_first_products(client, codes)

    assert (products[0]["price"], products[0]["priceSource"]) == ("18.00", "lowest")
    assert [name for name in amazon.get_operations() if "Offers" in name] == [expected_operation]


async def test_one_code_uses_the_single_operations(amazon, client):
    await post_batch(client, amazon.add_products(1))

    assert amazon.get_operations()[1:] == ["getItemOffers", "getMyFeesEstimateForASIN"]


async def test_results_that_amazon_cuts_short_are_requested_in_smaller_batches(amazon, client):
    codes = amazon.add_products(4)
    short_page = {"numberOfResults": 4, "items": [amazon.products[build_asin(0)].item]}

    async def cut_first_page_short(_operation, _request):
        return httpx.Response(200, json=short_page) if len(amazon.calls) == 1 else None

    amazon.intercept_call = cut_first_page_short

    results = await post_batch(client, codes)

    assert [len(result["matches"]) for result in results] == [1, 1, 1, 1]


async def test_repeated_batch_makes_no_call(amazon, linked_client):
    codes = amazon.add_products(5)
    await post_batch(linked_client, codes)
    amazon.calls.clear()

    await post_batch(linked_client, codes)

    assert amazon.calls == []


async def test_retry_of_a_busy_batch_repeats_only_the_failed_call(amazon, client):
    codes = amazon.add_products(5)
    amazon.override_response("getMyFeesEstimates", 429)
    await post_batch(client, codes)
    amazon.intercept_call = None
    amazon.calls.clear()

    await post_batch(client, codes)

    assert amazon.get_operations() == ["getMyFeesEstimates"]
