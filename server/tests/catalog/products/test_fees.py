import json

import pytest

from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import ASIN, build_fee_detail, build_fees_result, build_money
from tests.assertions import assert_field_error

REFERRAL_FEE = build_fee_detail("ReferralFee", 3.75)
FBA_FEE = build_fee_detail("FBAFees", 2.25)


@pytest.fixture
def get_estimate(amazon, client):
    async def get(*fees_results, price="25.00"):
        amazon.add_product(fees_results=list(fees_results))
        response = await client.get(f"/products/{ASIN}/fees", params={"price": price})
        return response.json()["feeEstimate"]

    return get


async def test_request_is_for_fba_without_shipping(amazon, get_estimate):
    await get_estimate(price="19.99")

    [request] = amazon.get_requests("getMyFeesEstimateForASIN")
    body = json.loads(request.content)["FeesEstimateRequest"]
    assert body["IsAmazonFulfilled"] is True
    assert body["PriceToEstimateFees"] == {"ListingPrice": {"CurrencyCode": "USD", "Amount": 19.99}}


async def test_estimate_has_every_nonzero_fee(get_estimate):
    closing_fee = build_fee_detail("VariableClosingFee", 1.8)
    per_item_fee = build_fee_detail("PerItemFee", 0)

    estimate = await get_estimate(
        build_fees_result(REFERRAL_FEE, closing_fee, per_item_fee, FBA_FEE)
    )

    assert estimate["total"] == "7.80"
    assert estimate["lines"] == [
        {"type": "ReferralFee", "amount": "3.75"},
        {"type": "VariableClosingFee", "amount": "1.80"},
        {"type": "FBAFees", "amount": "2.25"},
    ]


async def test_included_fees_are_not_counted_twice(get_estimate):
    fba_fee = FBA_FEE | {"IncludedFeeDetailList": [build_fee_detail("FBAPickAndPack", 2.25)]}

    estimate = await get_estimate(build_fees_result(REFERRAL_FEE, fba_fee))

    assert estimate["total"] == "6.00"


@pytest.mark.parametrize(
    "result",
    [
        {"Status": "ClientError"},
        build_fees_result(REFERRAL_FEE),
        build_fees_result(build_fee_detail("FBAFees", 0)),
    ],
    ids=["client error", "no FBA fee", "zero total"],
)
async def test_unusable_result_gives_no_estimate_and_no_retry(amazon, get_estimate, result):
    assert await get_estimate(result) is None
    assert len(amazon.calls) == 1


async def test_missing_estimate_is_cached(amazon, get_estimate):
    await get_estimate({"Status": "ClientError"})

    assert (await get_estimate(), len(amazon.calls)) == (None, 1)


@pytest.mark.parametrize("status", ["ServerError", "ServiceError"])
async def test_server_error_is_retried(get_estimate, status):
    estimate = await get_estimate({"Status": status})

    assert estimate["total"] == "6.00"


async def test_second_server_error_is_an_outage(amazon, client):
    amazon.add_product(fees_results=[{"Status": "ServerError"}] * 2)

    response = await client.get(f"/products/{ASIN}/fees?price=25")

    assert response.json()["code"] == "upstream_unavailable"


@pytest.mark.parametrize(
    ("price", "expected_range"),
    [
        ("6.00", ("6.00", "6.00")),
        ("9.99", ("6.10", "9.99")),
        ("10.00", ("10.00", "10.00")),
        ("10.01", ("10.01", "15.00")),
        ("25.00", ("20.01", "50.00")),
        ("100.01", ("100.01", "100.01")),
    ],
)
async def test_estimate_holds_in_the_band_of_its_price(get_estimate, price, expected_range):
    estimate = await get_estimate(price=price)

    assert estimate["referralRate"] == "0.15"
    assert (estimate["minPrice"], estimate["maxPrice"]) == expected_range


async def test_rate_that_is_no_whole_percent_holds_for_its_own_price_only(get_estimate):
    estimate = await get_estimate(build_fees_result(build_fee_detail("ReferralFee", 3.1), FBA_FEE))

    assert estimate["referralRate"] == "0.124"
    assert (estimate["minPrice"], estimate["maxPrice"]) == ("25.00", "25.00")


async def test_promotion_holds_for_its_own_price_only(get_estimate):
    fba_fee = FBA_FEE | {"FeePromotion": build_money(0.5)}

    estimate = await get_estimate(build_fees_result(REFERRAL_FEE, fba_fee))

    assert (estimate["minPrice"], estimate["maxPrice"]) == ("25.00", "25.00")


async def test_canada_has_its_own_bands(get_estimate, user, link_seller):
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    estimate = await get_estimate()

    assert (estimate["minPrice"], estimate["maxPrice"]) == ("20.01", "100.00")


@pytest.mark.parametrize("path", [f"/products/{ASIN}", f"/products/{ASIN}/fees"])
async def test_self_shipped_estimate_is_separate_and_needs_no_fba_fee(amazon, client, path):
    amazon.add_product()
    await client.get(path, params={"price": "25.00"})

    response = await client.get(path, params={"price": "25.00", "channel": "merchant"})

    estimate = response.json()["feeEstimate"]
    assert (estimate["total"], estimate["fulfillmentChannel"]) == ("3.75", "merchant")


async def test_spellings_of_one_price_share_a_cache_entry(amazon, get_estimate):
    await get_estimate(price="25")
    await get_estimate(price="25.00")

    assert len(amazon.calls) == 1


async def test_zero_price_has_no_estimate(get_estimate):
    assert await get_estimate(price="0") is None


@pytest.mark.parametrize("price", ["", "-1", "1.234", "100000", "NaN", "1e400", "free"])
async def test_invalid_price_is_rejected(client, price):
    assert_field_error(await client.get(f"/products/{ASIN}/fees?price={price}"), "price")
