import pytest
from httpx import Response

from aisleworth.integrations.ebay.listings import convert_to_keywords
from aisleworth.marketplaces import MarketplaceId
from tests.catalog.ebay.factories import build_listing, build_page

NEXT_URL = "https://ebay.test/next"


def respond_in_order(route, *bodies):
    route.side_effect = [Response(200, json=body) for body in bodies]


def get_sent_values(route, parameter):
    return [call.request.url.params.get(parameter) for call in route.calls]


@pytest.mark.parametrize(
    ("gtin", "expected_barcode"),
    [("00036000291452", "036000291452"), ("09780007269709", "9780007269709")],
)
async def test_searches_by_unpadded_barcode(get_summary, search_route, gtin, expected_barcode):
    response = await get_summary(gtins=[gtin])

    assert response.json()["matchType"] == "barcode"
    assert get_sent_values(search_route, "gtin") == [expected_barcode]


@pytest.mark.parametrize(
    "barcode_page",
    [{"total": 0}, build_page("1.00", warnings=[{"errorId": 12022}])],
    ids=["no listings", "invalid GTIN warning"],
)
async def test_falls_back_on_the_title(get_summary, search_route, barcode_page):
    respond_in_order(search_route, barcode_page, build_page("20.00"))

    response = await get_summary()

    assert response.json()["matchType"] == "title"
    assert get_sent_values(search_route, "q") == [None, "Magnetic Tiles"]
    assert get_sent_values(search_route, "gtin") == ["036000291452", None]


async def test_product_without_a_barcode_is_searched_by_title(get_summary, search_route):
    await get_summary(gtins=[])

    assert get_sent_values(search_route, "q") == ["Magnetic Tiles"]


async def test_multipack_is_searched_by_title(get_summary, search_route):
    await get_summary(title="Coffee (Pack of 3)")

    assert get_sent_values(search_route, "q") == ["Coffee Pack of 3"]


@pytest.mark.parametrize(
    ("title", "expected_keywords"),
    [
        ("M*A*S*H Season 1", "M A S H Season 1"),
        ('Pan, 12" (Red, Large)', "Pan 12 Red Large"),
        ("Tiles - 60-Piece -Blue", "Tiles 60-Piece Blue"),
        ("a" * 95 + " overflow", "a" * 95),
    ],
)
def test_keywords_are_the_whole_words_without_search_operators(title, expected_keywords):
    assert convert_to_keywords(title) == expected_keywords


@pytest.mark.parametrize(
    ("condition", "expected_filter"),
    [
        ("new", "buyingOptions:{FIXED_PRICE},conditions:{NEW}"),
        ("used_good", "buyingOptions:{FIXED_PRICE},conditions:{USED}"),
    ],
)
async def test_filter_follows_the_condition(get_summary, search_route, condition, expected_filter):
    await get_summary(condition=condition)

    assert get_sent_values(search_route, "filter") == [expected_filter]


async def test_canadian_seller_searches_ebay_canada(get_summary, search_route, link_seller, user):
    await link_seller(user, marketplace_id=MarketplaceId.CA)
    search_route.respond(json=build_page(build_listing("28.00", currency="CAD")))

    summary = (await get_summary(marketplace_id=MarketplaceId.CA)).json()

    assert search_route.calls.last.request.headers["X-EBAY-C-MARKETPLACE-ID"] == "EBAY_CA"
    assert (summary["currency"], summary["lowPrice"]) == ("CAD", "28.00")


async def test_sends_a_destination_for_calculated_shipping(get_summary, search_route):
    await get_summary()

    header = search_route.calls.last.request.headers["X-EBAY-C-ENDUSERCTX"]
    assert header == "contextualLocation=country%3DUS%2Czip%3D64106"


def respond_with_rising_prices(route, listing_count):
    """The first listing costs 1.00, the second 2.00, and so on."""

    def build_response(request):
        offset = int(request.url.params["offset"])
        prices = [f"{index + 1}.00" for index in range(listing_count)[offset : offset + 200]]
        return Response(200, json=build_page(*prices, total=listing_count, next=NEXT_URL))

    route.side_effect = build_response


@pytest.mark.parametrize(
    ("listing_count", "expected_prices"), [(1250, ("625.50", "1250.00")), (10_001, (None, None))]
)
async def test_median_and_high_cover_every_listing_or_are_unknown(
    get_summary, search_route, listing_count, expected_prices
):
    respond_with_rising_prices(search_route, listing_count)

    summary = (await get_summary()).json()

    assert (summary["medianPrice"], summary["highPrice"]) == expected_prices


@pytest.mark.parametrize("settings_overrides", [{"ebay_daily_call_limit": 60}])
async def test_further_pages_count_against_the_users_share(get_summary, search_route):
    respond_with_rising_prices(search_route, 1250)

    assert (await get_summary()).status_code == 429


async def test_listing_on_two_pages_counts_once(get_summary, search_route):
    respond_in_order(search_route, build_page("1.00", total=201, next=NEXT_URL), build_page("1.00"))

    assert (await get_summary()).json()["sampledListingCount"] == 1


async def test_ignored_filter_is_an_error(get_summary, search_route):
    search_route.respond(json=build_page("1.00", warnings=[{"errorId": 12002}]))

    assert (await get_summary()).status_code == 502


@pytest.mark.parametrize(
    ("condition", "expected_ids"),
    [("new", "1000"), ("used_good", "2750%7C3000%7C4000%7C5000%7C6000")],
)
async def test_sold_link_has_the_same_search_and_condition(get_summary, condition, expected_ids):
    response = await get_summary(condition=condition)

    assert response.json()["soldListingsUrl"] == (
        "https://www.ebay.com/sch/i.html?_nkw=036000291452&LH_Sold=1&LH_Complete=1"
        f"&LH_ItemCondition={expected_ids}"
    )
