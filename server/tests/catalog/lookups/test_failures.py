"""A lookup in which one part fails."""

import asyncio

import pytest

from aisleworth.catalog.products import fetching
from tests.amazon.bodies import ASIN, UPC, build_asin, build_offer, build_reason
from tests.catalog.lookups.batches import get_first_matches

NOT_REQUESTED = {"fetchedAt": None, "failure": None}


@pytest.fixture
def hang_operation(amazon, monkeypatch):
    def hang(hanging_operation):
        async def intercept_call(operation, _request):
            if operation == hanging_operation:
                await asyncio.Event().wait()

        amazon.intercept_call = intercept_call
        monkeypatch.setattr(fetching, "BASE_TIMEOUT_SECONDS", 1)

    return hang


async def get_detail(client):
    return (await client.get(f"/products/{ASIN}")).json()


async def test_no_offers_is_an_answer(amazon, client):
    amazon.add_product(offers=[])

    detail = await get_detail(client)

    assert detail["priceStatus"]["fetchedAt"] is not None
    assert detail["feeStatus"] == NOT_REQUESTED


async def test_no_fee_estimate_is_an_answer(amazon, client):
    amazon.add_product(fees_results=[{"Status": "ClientError"}])

    detail = await get_detail(client)

    assert detail["feeEstimate"] is None
    assert detail["feeStatus"]["fetchedAt"] is not None


@pytest.mark.parametrize(
    ("amazon_status", "expected_failure"), [(429, "rate_limited"), (500, "upstream_unavailable")]
)
async def test_fee_failure_keeps_the_price(amazon, client, amazon_status, expected_failure):
    amazon.add_product()
    amazon.override_response("getMyFeesEstimateForASIN", amazon_status)

    detail = await get_detail(client)

    assert (detail["price"], detail["feeEstimate"]) == ("25.00", None)
    assert detail["feeStatus"] == {"fetchedAt": None, "failure": expected_failure}


async def test_offers_failure_keeps_the_buy_box_price_and_fees(amazon, client):
    amazon.add_product()
    amazon.override_response("getItemOffers", 500)

    detail = await get_detail(client)

    assert (detail["price"], detail["feeEstimate"]["total"]) == ("25.00", "6.00")
    assert detail["offersStatus"]["failure"] == "upstream_unavailable"


async def test_offers_failure_without_a_buy_box_fails_the_price(amazon, client):
    amazon.add_product(offers=[build_offer(18)])
    amazon.override_response("getItemOffers", 429)

    detail = await get_detail(client)

    assert detail["priceStatus"] == {"fetchedAt": None, "failure": "rate_limited"}


async def test_buy_box_failure_is_covered_by_the_offers(amazon, client):
    amazon.override_response("getCompetitivePricing", 500)

    matches = await get_first_matches(client, amazon.add_products(2))

    assert [match["product"]["price"] for match in matches] == ["25.00", "25.00"]


async def test_listing_that_is_too_new_is_not_cached_as_having_no_offers(amazon, client):
    amazon.add_product(offers=[build_offer(18)])
    body = {"payload": {"status": "ActiveButTooSoonForProcessing"}}
    amazon.override_response("getItemOffers", 200, body)
    await get_detail(client)
    amazon.intercept_call = None

    assert (await get_detail(client))["price"] == "18.00"


@pytest.mark.parametrize(
    ("status_code", "body", "expected_price"),
    [
        (429, {"errors": []}, "18.00"),
        (500, {"errors": []}, "18.00"),
        (200, {"payload": {"status": "ActiveButTooSoonForProcessing"}}, "18.00"),
        (400, {"errors": []}, None),
    ],
)
async def test_offers_entry_is_cached_only_if_it_is_an_answer(
    amazon, client, status_code, body, expected_price
):
    codes = amazon.add_products(2, offers=[build_offer(18)])
    request = {"Asin": build_asin(0), "ItemCondition": "New"}
    entry = {"request": request, "status": {"statusCode": status_code}, "body": body}
    amazon.override_response("getItemOffersBatch", 200, {"responses": [entry]})
    await get_first_matches(client, codes)
    amazon.intercept_call = None

    matches = await get_first_matches(client, codes)

    assert matches[0]["product"]["price"] == expected_price


async def test_hanging_fee_call_times_out_and_a_rescan_recovers(amazon, client, hang_operation):
    amazon.add_product()
    hang_operation("getMyFeesEstimateForASIN")
    [failed_match] = await get_first_matches(client, [UPC])
    amazon.intercept_call = None

    [recovered_match] = await get_first_matches(client, [UPC])

    assert failed_match["product"]["feeStatus"]["failure"] == "timeout"
    assert recovered_match["product"]["feeEstimate"]["total"] == "6.00"


async def test_hanging_restriction_times_out_and_a_rescan_recovers(
    amazon, linked_client, hang_operation
):
    amazon.add_product(reasons=[build_reason("NOT_ELIGIBLE")])
    hang_operation("getListingsRestrictions")
    [failed_match] = await get_first_matches(linked_client, [UPC])
    amazon.intercept_call = None

    [recovered_match] = await get_first_matches(linked_client, [UPC])

    assert failed_match["restriction"]["failure"] == "timeout"
    assert recovered_match["restriction"]["status"] == "restricted"


async def test_batch_stops_calling_after_a_restriction_times_out(
    amazon, linked_client, hang_operation
):
    hang_operation("getListingsRestrictions")

    matches = await get_first_matches(linked_client, amazon.add_products(10))

    assert [match["restriction"]["failure"] for match in matches] == ["timeout"] * 10
    assert len(amazon.get_requests("getListingsRestrictions")) == 2


async def test_failed_restriction_is_the_last_known_one_with_its_time(amazon, linked_client):
    amazon.add_product(reasons=[build_reason("APPROVAL_REQUIRED")])
    [known_match] = await get_first_matches(linked_client, [UPC])
    amazon.override_response("getListingsRestrictions", 429)

    [match] = await get_first_matches(linked_client, [UPC])

    assert match["restriction"] == known_match["restriction"] | {"failure": "rate_limited"}
