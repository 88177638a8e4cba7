"""A barcode that another user scanned a week ago."""

import asyncio

import pytest

from aisleworth.catalog.lookups import service
from aisleworth.catalog.products.jobs import purge_stale_caches
from tests.amazon.bodies import ASIN, UPC, build_item, build_offer
from tests.catalog.caches import age_caches


@pytest.fixture(autouse=True)
async def product(amazon, other_client, context):
    product = amazon.add_product()
    await scan_singly(other_client)
    await age_caches(context, days=7)
    await purge_stale_caches(context)
    amazon.calls.clear()
    return product


async def scan_singly(client):
    [product] = (await client.get(f"/products/by-upc/{UPC}?prefetch=true")).json()["products"]
    return (await client.get(f"/products/{product['asin']}")).json()


async def scan_in_a_batch(client):
    response = await client.post("/products/batch", json={"codes": [UPC]})
    return response.json()["results"][0]["matches"][0]["product"]


@pytest.mark.parametrize("scan_barcode", [scan_singly, scan_in_a_batch])
async def test_catalog_offers_fees_and_restriction_run_at_once(amazon, linked_client, scan_barcode):
    all_calls_started = asyncio.Barrier(4)

    async def wait_for_all_calls(_operation, _request):
        await all_calls_started.wait()

    amazon.intercept_call = wait_for_all_calls

    detail = await scan_barcode(linked_client)

    call_count = len(amazon.calls) - len(amazon.get_requests("getItemEligibilityPreview"))
    assert (detail["feeEstimate"]["total"], call_count) == ("6.00", 4)


async def test_barcode_lookup_includes_the_detail(linked_client, monkeypatch):
    monkeypatch.setattr(service, "KNOWN_DETAIL_WAIT_SECONDS", 10)

    response = await linked_client.get(f"/products/by-upc/{UPC}?prefetch=true")

    assert response.json()["detail"]["feeEstimate"]["total"] == "6.00"


async def test_changed_price_gets_its_own_fees(product, linked_client):
    product.offers = [build_offer(30, IsBuyBoxWinner=True)]

    detail = await scan_singly(linked_client)

    assert (detail["price"], detail["feeEstimate"]["total"]) == ("30.00", "6.75")


async def test_barcode_that_moved_to_another_listing_shows_that_one(amazon, linked_client):
    del amazon.products[ASIN]
    amazon.add_product(build_item("B0MOVED000"), offers=[build_offer(40, IsBuyBoxWinner=True)])

    detail = await scan_singly(linked_client)

    assert (detail["asin"], detail["price"]) == ("B0MOVED000", "40.00")
