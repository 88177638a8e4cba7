"""The figures and checks as a background job uses them."""

import asyncio
from collections import Counter
from unittest.mock import AsyncMock

import httpx
import pytest

from aisleworth.catalog.lookups.checks import check_products
from aisleworth.catalog.lookups.figures import look_up_figures
from aisleworth.catalog.lookups.schemas import LookupOptions
from aisleworth.seller_links.access import load_amazon_access
from aisleworth.seller_links.throttling import Priority
from tests.amazon.bodies import ASIN, UPC, build_asin, build_offer, build_reason


@pytest.fixture
async def access(amazon_client, user, link_seller):
    await link_seller(user)
    return await load_amazon_access(amazon_client, user_id=user.id, priority=Priority.BACKGROUND)


@pytest.fixture
def get_figures(context, access):
    async def get(codes, **options):
        details = await look_up_figures(
            context, access, codes=codes, options=LookupOptions(**options)
        )
        return [detail for code in codes for detail in details[code]]

    return get


@pytest.fixture
def get_checks(amazon, context, access, get_figures):
    async def get(codes, **options):
        products = await get_figures(codes, **options)
        amazon.calls.clear()
        return await check_products(context, access, products=products)

    return get


async def test_figures_use_only_the_batch_operations(amazon, get_figures):
    codes = amazon.add_products(41)
    for index in (0, 20, 40):
        amazon.products[build_asin(index)].offers = [build_offer(18)]

    await get_figures(codes)

    assert Counter(amazon.get_operations()) == {
        "searchCatalogItems": 3,
        "getCompetitivePricing": 3,
        "getItemOffersBatch": 1,
        "getMyFeesEstimates": 3,
    }


async def test_fees_of_a_buy_box_do_not_wait_for_another_products_offers(amazon, get_figures):
    codes = amazon.add_products(2)
    amazon.products[build_asin(0)].offers = [build_offer(18)]
    has_requested_fees = asyncio.Event()

    async def block_offers_until_fees(operation, _request):
        if operation == "getMyFeesEstimates":
            has_requested_fees.set()
        elif operation == "getItemOffersBatch":
            await has_requested_fees.wait()

    amazon.intercept_call = block_offers_until_fees

    assert [product.price for product in await get_figures(codes)] == [18, 25]


async def test_throttled_call_is_retried(amazon, get_figures):
    amazon.intercept_call = AsyncMock(side_effect=[httpx.Response(429), None])

    assert await get_figures([UPC]) == []


async def test_checks_have_the_restriction_offers_and_eligibility(amazon, get_checks):
    offer = build_offer(25, IsBuyBoxWinner=True, SellerId="ATVPDKIKX0DER")
    amazon.add_product(offers=[offer], ineligibility_codes=["FBA_INB_0015"])

    checks = (await get_checks([UPC]))[ASIN]

    assert checks.restriction.status == "allowed"
    assert checks.offer_summary.is_sold_by_amazon is True
    assert checks.eligibility.reasons == ["Dangerous goods (hazmat)"]


async def test_restricted_product_gets_no_other_check(amazon, get_checks):
    amazon.add_product(reasons=[build_reason("NOT_ELIGIBLE")])

    await get_checks([UPC])

    assert amazon.get_operations() == ["getListingsRestrictions"]


async def test_self_shipped_product_gets_no_eligibility_check(amazon, get_checks):
    amazon.add_product()

    await get_checks([UPC], channel="merchant")

    assert amazon.get_operations() == ["getListingsRestrictions", "getItemOffersBatch"]


@pytest.mark.parametrize(
    ("operation", "expected_failures"),
    [
        ("getListingsRestrictions", ["upstream_unavailable", None, None]),
        ("getItemOffersBatch", [None, "upstream_unavailable", None]),
        ("getItemEligibilityPreview", [None, None, "upstream_unavailable"]),
    ],
)
async def test_failed_check_leaves_the_others(amazon, get_checks, operation, expected_failures):
    amazon.add_product()
    amazon.override_response(operation, 500)

    checks = (await get_checks([UPC]))[ASIN]

    statuses = [checks.restriction, checks.offers_status, checks.eligibility_status]
    assert [status.failure for status in statuses] == expected_failures


async def test_one_failing_restriction_does_not_fail_the_others(amazon, get_checks):
    async def fail_first_product(_operation, request):
        return httpx.Response(500) if request.url.params.get("asin") == build_asin(0) else None

    amazon.intercept_call = fail_first_product

    checks = await get_checks(amazon.add_products(4))

    statuses = [product_checks.restriction.status for product_checks in checks.values()]
    assert statuses == ["unknown", "allowed", "allowed", "allowed"]
