import pytest

from tests.catalog.ebay.factories import build_amount, build_listing, build_page


def get_prices(response):
    return tuple(response.json()[name] for name in ("lowPrice", "medianPrice", "highPrice"))


def get_listing_values(response, field_name):
    return [listing[field_name] for listing in response.json()["cheapestListings"]]


async def test_prices_include_shipping(get_summary, search_route):
    search_route.respond(
        json=build_page("19.50", build_listing("14.99", shipping_cost="5.95"), "44.00")
    )

    assert get_prices(await get_summary()) == ("19.50", "20.94", "44.00")


async def test_median_of_even_count_rounds_half_up(get_summary, search_route):
    search_route.respond(json=build_page("10.00", "10.01"))

    assert (await get_summary()).json()["medianPrice"] == "10.01"


async def test_listing_has_the_fields_of_ebays_summary(get_summary, search_route, item_route):
    image = {"imageUrl": "https://i.ebayimg.com/tiles.jpg"}
    search_route.respond(json=build_page(build_listing("14.99", shipping_cost="5.95", image=image)))
    item_route.respond(json={"estimatedAvailabilities": [{"estimatedSoldQuantity": 41}]})

    response = await get_summary()

    assert response.json()["cheapestListings"] == [
        {
            "id": "v1|14.99|0",
            "title": "Magnetic tiles, sealed",
            "imageUrl": "https://i.ebayimg.com/tiles.jpg",
            "url": "https://www.ebay.com/itm/110000000001",
            "itemPrice": "14.99",
            "shippingCost": "5.95",
            "totalPrice": "20.94",
            "soldQuantity": 41,
        }
    ]


async def test_returns_the_five_cheapest_listings(get_summary, search_route):
    search_route.respond(json=build_page("6.00", "5.00", "4.00", "3.00", "2.00", "1.00"))

    response = await get_summary()

    assert get_listing_values(response, "totalPrice") == ["1.00", "2.00", "3.00", "4.00", "5.00"]


async def test_uses_the_cheapest_shipping_option(get_summary, search_route):
    options = [{"shippingCost": build_amount("12.00")}, {"shippingCost": build_amount("4.00")}]
    search_route.respond(json=build_page(build_listing("10.00", shippingOptions=options)))

    assert get_listing_values(await get_summary(), "totalPrice") == ["14.00"]


async def test_prices_exclude_listings_with_unknown_shipping(get_summary, search_route):
    search_route.respond(json=build_page(build_listing("5.00", shipping_cost=None), "20.00"))

    response = await get_summary()

    assert get_prices(response) == ("20.00", "20.00", "20.00")
    assert response.json()["sampledListingCount"] == 1


async def test_listing_with_unknown_shipping_sorts_last(get_summary, search_route):
    search_route.respond(json=build_page(build_listing("5.00", shipping_cost=None), "20.00"))

    assert get_listing_values(await get_summary(), "shippingCost") == ["0.00", None]


@pytest.mark.parametrize(
    "overrides",
    [
        {"itemWebUrl": "http://www.ebay.com/itm/1"},
        {"itemWebUrl": "javascript:alert(1)"},
        {"currency": "GBP"},
        {"price": None},
    ],
)
async def test_omits_an_unusable_listing(get_summary, search_route, overrides):
    search_route.respond(json=build_page(build_listing("5.00", **overrides), "20.00"))

    assert get_listing_values(await get_summary(), "totalPrice") == ["20.00"]


async def test_no_listings_give_null_prices(get_summary, search_route):
    search_route.respond(json={"total": 0})

    response = await get_summary()

    assert response.json()["listingCount"] == 0
    assert get_prices(response) == (None, None, None)


@pytest.mark.parametrize("status_code", [404, 429, 500])
async def test_failed_item_call_gives_null_sold_quantity(get_summary, item_route, status_code):
    item_route.respond(status_code)

    assert get_listing_values(await get_summary(), "soldQuantity") == [None]
