import pytest

from tests.amazon.bodies import ASIN, build_asin, build_item
from tests.assertions import assert_field_error

PARENT_ASIN = "B0PARENT01"


def build_relationships(**fields):
    return [{"relationships": [{"type": "VARIATION", **fields}]}]


@pytest.fixture
def add_family(amazon):
    def add(child_count):
        asins = [build_asin(index) for index in range(child_count)]
        parent = build_item(PARENT_ASIN, relationships=build_relationships(childAsins=asins))
        amazon.add_product(parent)
        relationships = build_relationships(parentAsins=[PARENT_ASIN])
        for index, asin in enumerate(asins):
            summary = {"color": "Teal", "size": str(index)}
            amazon.add_product(build_item(asin, summary=summary, relationships=relationships))

    return add


async def get_page(client, asin, **query):
    return (await client.get(f"/products/{asin}/variations", params=query)).json()


async def test_requested_product_is_listed_before_its_siblings(add_family, client):
    add_family(2)

    page = await get_page(client, build_asin(1))

    assert [product["variation"] for product in page["products"]] == [
        {"color": "Teal", "size": "1", "style": None},
        {"color": "Teal", "size": "0", "style": None},
    ]


async def test_large_family_is_paged(add_family, client):
    add_family(25)

    first_page = await get_page(client, build_asin(0))
    last_page = await get_page(client, build_asin(0), pageToken=first_page["nextPageToken"])

    assert (len(first_page["products"]), first_page["totalCount"]) == (20, 25)
    assert (len(last_page["products"]), last_page["nextPageToken"]) == (5, None)


async def test_product_without_a_parent_has_no_variations(amazon, client):
    amazon.add_product()

    assert await get_page(client, ASIN) == {"products": [], "totalCount": 0, "nextPageToken": None}


@pytest.mark.parametrize("page_token", ["next", "-20", "9" * 30])
async def test_invalid_page_token_is_rejected(client, page_token):
    response = await client.get(f"/products/{ASIN}/variations", params={"pageToken": page_token})

    assert_field_error(response, "pageToken")
