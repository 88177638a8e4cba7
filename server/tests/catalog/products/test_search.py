import pytest

from tests.amazon.bodies import ASIN, build_asin
from tests.assertions import assert_field_error, shorten_test_id


async def test_search_pages_through_the_results(amazon, client):
    amazon.add_products(21)

    first_page = (await client.get("/products/search?q=tiles")).json()
    query = {"q": "tiles", "pageToken": first_page["nextPageToken"]}
    last_page = (await client.get("/products/search", params=query)).json()

    assert len(first_page["products"]) == 20
    assert [product["asin"] for product in last_page["products"]] == [build_asin(20)]
    assert last_page["nextPageToken"] is None


async def test_opening_a_search_hit_needs_no_catalog_call(amazon, client):
    amazon.add_product()
    await client.get("/products/search?q=tiles")
    amazon.calls.clear()

    await client.get(f"/products/{ASIN}")

    assert amazon.get_operations() == ["getItemOffers", "getMyFeesEstimateForASIN"]


async def test_query_is_sent_as_one_keyword(amazon, client):
    await client.get("/products/search", params={"q": "salt,pepper&pageSize=1"})

    [request] = amazon.get_requests("searchCatalogItems")
    assert request.url.params["keywords"] == "salt pepper&pageSize=1"


@pytest.mark.parametrize("query", ["xq", "  xq  ", "x" * 201, "tile\0"], ids=shorten_test_id)
async def test_invalid_query_is_rejected(client, query):
    assert_field_error(await client.get("/products/search", params={"q": query}), "q")


async def test_page_token_that_amazon_rejects_is_a_field_error(amazon, client):
    amazon.override_response("searchCatalogItems", 400)

    assert_field_error(await client.get("/products/search?q=tiles&pageToken=old"), "pageToken")
