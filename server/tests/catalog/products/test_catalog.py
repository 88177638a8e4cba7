"""How a catalog item becomes a Product."""

import pytest
from sqlalchemy import update

from aisleworth.catalog.products.rate_models import CategoryCurveRecord
from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import ASIN, BOOKS_GROUP, build_item


@pytest.fixture
def read_item(amazon, client):
    async def read(item):
        amazon.add_product(item)
        return (await client.get(f"/products/{item['asin']}")).json()

    return read


async def scale_curves(context, factor):
    async with context.database.begin() as session:
        await session.execute(update(CategoryCurveRecord).values(a=CategoryCurveRecord.a * factor))


async def test_item_with_only_an_asin_has_null_fields(read_item):
    product = await read_item({"asin": ASIN})

    for field in ("brand", "category", "imageUrl", "weightLb", "currentRank", "salesEstimate"):
        assert product[field] is None


async def test_subcategory_rank_is_not_used(read_item):
    ranks = {"classificationRanks": [{"title": "Tiles", "rank": 12}], "displayGroupRanks": []}

    product = await read_item(build_item(salesRanks=[ranks]))

    assert (product["currentRank"], product["salesEstimate"]) == (None, None)


@pytest.mark.parametrize(
    ("rank", "expected"), [(1, 46431), (99, 11893), (100, 11858), (18_420, 411), (150_000, 49)]
)
async def test_sales_estimate_uses_the_curve_of_the_rank_range(read_item, rank, expected):
    product = await read_item(build_item(rank=rank))

    assert product["salesEstimate"] == expected


async def test_category_follows_the_display_group_of_the_rank(read_item):
    product = await read_item(build_item(summary={"websiteDisplayGroup": BOOKS_GROUP}))

    assert product["category"] == "Toys & Games"


async def test_display_group_without_a_curve_has_no_estimate(read_item):
    product = await read_item(build_item(group="handmade_display_on_website"))

    assert (product["category"], product["salesEstimate"]) == ("Rank title", None)


async def test_unranked_book_is_in_books(read_item):
    product = await read_item(build_item(rank=None, group=BOOKS_GROUP))

    assert (product["category"], product["isBook"]) == ("Books", True)


async def test_us_curve_gives_no_estimate_in_canada(read_item, user, link_seller):
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    product = await read_item(build_item())

    assert (product["category"], product["salesEstimate"]) == ("Toys & Games", None)


async def test_edited_curve_applies_to_a_cached_product(read_item, context):
    await read_item(build_item(rank=1))
    await scale_curves(context, 2)
    try:
        product = await read_item(build_item(rank=1))
    finally:
        await scale_curves(context, 0.5)

    assert product["salesEstimate"] == 92862


@pytest.mark.parametrize(
    ("value", "unit", "expected"),
    [
        (2.0, "pounds", "2"),
        (12, "ounces", "0.75"),
        (1, "kilograms", "2.2046"),
        (500, "grams", "1.1023"),
        (0, "pounds", None),
        (3, "stones", None),
    ],
)
async def test_weight_is_converted_to_pounds(read_item, value, unit, expected):
    dimensions = {"item": {"weight": {"value": value, "unit": unit}}}

    product = await read_item(build_item(dimensions=[dimensions]))

    assert product["weightLb"] == expected


async def test_package_weight_is_preferred_to_item_weight(read_item):
    dimensions = {
        "item": {"weight": {"value": 1, "unit": "pounds"}},
        "package": {"weight": {"value": 1.5, "unit": "pounds"}},
    }

    product = await read_item(build_item(dimensions=[dimensions]))

    assert product["weightLb"] == "1.5"


async def test_image_is_the_main_variant_nearest_500_pixels(read_item):
    images = [
        {"variant": variant, "width": width, "link": f"https://images.test/{variant}-{width}"}
        for variant, width in [("PT01", 500), ("MAIN", 2000), ("MAIN", 480), ("MAIN", 75)]
    ]

    product = await read_item(build_item(images=[{"images": images}]))

    assert product["imageUrl"] == "https://images.test/MAIN-480"


@pytest.mark.parametrize(
    ("relationship_type", "expected"), [("VARIATION", True), ("PACKAGE_HIERARCHY", False)]
)
async def test_only_a_variation_shares_its_rank(read_item, relationship_type, expected):
    relationship = {"type": relationship_type, "parentAsins": ["B0PARENT01"]}

    product = await read_item(build_item(relationships=[{"relationships": [relationship]}]))

    assert product["isRankShared"] is expected


async def test_variation_parent_is_not_found(read_item):
    error = await read_item(build_item(summary={"itemClassification": "VARIATION_PARENT"}))

    assert error["code"] == "not_found"


async def test_book_asin_gives_its_barcode(read_item):
    product = await read_item({"asin": "340101319X"})

    assert product["upc"] == ["09783401013190"]
