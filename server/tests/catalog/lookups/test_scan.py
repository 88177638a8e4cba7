import asyncio

import httpx
import pytest

from tests.amazon.bodies import ASIN, BOOKS_GROUP, UPC, build_asin, build_item, build_offer
from tests.assertions import assert_field_error


async def get_matched_asins(client, barcode):
    response = await client.get(f"/products/by-upc/{barcode}")
    return [product["asin"] for product in response.json()["products"]]


async def wait_for_background_tasks():
    await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()})


async def test_scan_makes_three_amazon_calls(amazon, client):
    amazon.add_product()

    [asin] = await get_matched_asins(client, UPC)
    detail = (await client.get(f"/products/{asin}")).json()

    assert (detail["price"], detail["feeEstimate"]["total"]) == ("25.00", "6.00")
    assert amazon.get_operations() == [
        "searchCatalogItems",
        "getItemOffers",
        "getMyFeesEstimateForASIN",
    ]


@pytest.mark.parametrize(
    ("barcode", "expected"),
    [
        ("00036000291452", ("UPC", "036000291452")),
        ("00000096385074", ("EAN", "96385074")),
        ("5901234123457", ("EAN", "5901234123457")),
        ("9780007269709", ("ISBN", "9780007269709")),
        ("10012345678902", ("GTIN", "10012345678902")),
    ],
)
async def test_barcode_is_sent_as_its_identifier_type(amazon, client, barcode, expected):
    await get_matched_asins(client, barcode)

    [request] = amazon.get_requests("searchCatalogItems")
    assert (request.url.params["identifiersType"], request.url.params["identifiers"]) == expected


async def test_prefetch_leaves_no_call_for_the_detail(amazon, client):
    amazon.add_product()
    await client.get(f"/products/by-upc/{UPC}?prefetch=true")
    await wait_for_background_tasks()
    amazon.calls.clear()

    detail = (await client.get(f"/products/{ASIN}")).json()

    assert (detail["price"], amazon.calls) == ("25.00", [])


@pytest.mark.parametrize(
    ("prefetch", "items"),
    [
        (False, [build_item()]),
        (True, [build_item(group=BOOKS_GROUP)]),
        (True, [build_item(), build_item("B0PACK0000")]),
    ],
    ids=["not requested", "book", "several matches"],
)
async def test_prefetch_is_skipped(amazon, client, prefetch, items):
    for item in items:
        amazon.add_product(item)

    await client.get(f"/products/by-upc/{UPC}", params={"prefetch": prefetch})
    await wait_for_background_tasks()

    assert amazon.get_operations() == ["searchCatalogItems"]


async def test_prefetch_uses_the_given_condition_and_channel(amazon, client):
    amazon.add_product(build_item(group=BOOKS_GROUP), offers=[build_offer(20, subcondition="good")])
    await client.get(
        f"/products/by-upc/{UPC}?prefetch=true&bookCondition=used_good&channel=merchant"
    )
    await wait_for_background_tasks()
    amazon.calls.clear()

    detail = (await client.get(f"/products/{ASIN}?condition=used_good&channel=merchant")).json()

    assert (detail["feeEstimate"]["total"], amazon.calls) == ("3.00", [])


async def test_result_with_different_padding_matches(amazon, client):
    amazon.add_product(build_item(barcode="0036000291452"))

    assert await get_matched_asins(client, "036000291452") == [ASIN]


async def test_matches_are_sorted_by_rank_with_unranked_last(amazon, client):
    for asin, rank in [("B0UNRANKED", None), ("B0WORSE000", 9000), ("B0BEST0000", 40)]:
        amazon.add_product(build_item(asin, rank=rank))

    assert await get_matched_asins(client, UPC) == ["B0BEST0000", "B0WORSE000", "B0UNRANKED"]


async def test_matches_are_the_best_20_of_all_pages(amazon, client):
    for index in range(25):
        amazon.add_product(build_item(build_asin(index), rank=100 - index))

    asins = await get_matched_asins(client, UPC)

    assert (len(asins), asins[0]) == (20, build_asin(24))


@pytest.mark.parametrize("barcode", ["036000291453", "12345", "B0TEST0001", "%00", "9" * 15])
async def test_invalid_barcode_is_rejected(client, barcode):
    assert_field_error(await client.get(f"/products/by-upc/{barcode}"), "upc")


@pytest.mark.usefixtures("amazon")
async def test_unknown_asin_is_not_found(client):
    assert (await client.get("/products/B0MISSING0")).status_code == 404


async def test_malformed_response_is_an_upstream_failure(amazon, client):
    amazon.override_response("searchCatalogItems", 200, {"items": "none"})

    assert (await client.get(f"/products/by-upc/{UPC}")).status_code == 502


async def test_lists_answer_while_amazon_hangs_for_100_lookups(amazon, linked_client):
    barcodes = amazon.add_products(100)
    hanging_codes = []
    all_hanging = asyncio.Event()
    recovery = asyncio.Event()

    async def hang_until_recovery(_operation, request):
        hanging_codes.extend(request.url.params["identifiers"].split(","))
        if len(hanging_codes) == 100:
            all_hanging.set()
        await recovery.wait()
        return httpx.Response(503)

    amazon.intercept_call = hang_until_recovery
    async with asyncio.timeout(60), asyncio.TaskGroup() as task_group:
        for barcode in barcodes:
            task_group.create_task(linked_client.get(f"/products/by-upc/{barcode}"))
        await all_hanging.wait()

        response = await linked_client.get("/lists")

        recovery.set()
    assert response.status_code == 200
