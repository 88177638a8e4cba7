import pytest
from sqlalchemy import update

from aisleworth.catalog.products.rate_models import SizeTierRecord
from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import ASIN, build_item


@pytest.fixture
def get_product(amazon, client):
    async def get(sides, weight_lb, *, unit="inches"):
        package = {
            name: {"value": side, "unit": unit}
            for name, side in zip(("height", "length", "width"), sides, strict=True)
        }
        weight = {"value": weight_lb, "unit": "pounds"}
        amazon.add_product(build_item(dimensions=[{"package": package | {"weight": weight}}]))
        return (await client.get(f"/products/{ASIN}")).json()

    return get


async def raise_storage_rates(context, amount):
    async with context.database.begin() as session:
        await session.execute(
            update(SizeTierRecord).values(storage_rate=SizeTierRecord.storage_rate + amount)
        )


@pytest.mark.parametrize(
    ("sides", "expected"), [((12, 9, 4), ["0.195", "0.6"]), ((24, 12, 12), ["1.12", "2.8"])]
)
async def test_storage_is_the_volume_at_the_rates_of_its_tier(get_product, sides, expected):
    rates = (await get_product(sides, 2))["storageRates"]

    assert [rates["januaryToSeptember"], rates["octoberToDecember"]] == expected


@pytest.mark.parametrize(
    ("sides", "weight_lb", "expected"),
    [
        pytest.param((0.75, 15, 12), 0.5, "0.23", id="small standard ignores the volume"),
        pytest.param((6, 4, 0.5), 1.1, "0.37", id="too heavy for small standard"),
        pytest.param((12, 9, 4), 2, "0.57", id="dimensional weight of 3.1 lb"),
        pytest.param((12, 9, 4), 6, "0.69", id="unit weight above the dimensional weight"),
        pytest.param((30, 20, 1), 2, "2.08", id="a bulky side counts as 2 in"),
        pytest.param((40, 6, 6), 4, "2.50", id="large bulky"),
        pytest.param((58, 33, 3.5), 10, "0.00", id="length plus girth over 130 in"),
        pytest.param((10, 10, 10), 51, "0.00", id="extra-large by weight"),
    ],
)
async def test_placement_is_the_middle_of_its_range(get_product, sides, weight_lb, expected):
    assert (await get_product(sides, weight_lb))["placementFee"] == expected


async def test_sides_are_converted_to_inches(get_product):
    product = await get_product((30.48, 22.86, 10.16), 2, unit="centimeters")

    assert product["storageRates"]["januaryToSeptember"] == "0.195"


@pytest.mark.parametrize(("sides", "weight_lb"), [((12, 9, None), 2), ((12, 9, 4), None)])
async def test_costs_are_unknown_without_the_full_size(get_product, sides, weight_lb):
    product = await get_product(sides, weight_lb)

    assert (product["storageRates"], product["placementFee"]) == (None, None)


async def test_canada_charges_by_the_cubic_meter_and_no_placement(get_product, user, link_seller):
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    product = await get_product((10, 10, 5), 2)

    assert product["storageRates"]["januaryToSeptember"] == "0.327741"
    assert product["placementFee"] == "0.00"


async def test_package_at_canadas_limits_is_standard_size(get_product, user, link_seller):
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    product = await get_product((45, 35, 20), 2, unit="centimeters")

    assert product["storageRates"]["januaryToSeptember"] == "1.26"


async def test_edited_rate_applies_after_a_minute(get_product, context, advance_time):
    await get_product((12, 9, 4), 2)
    await raise_storage_rates(context, 1)
    advance_time(seconds=61)
    try:
        product = await get_product((12, 9, 4), 2)
    finally:
        await raise_storage_rates(context, -1)

    assert product["storageRates"]["januaryToSeptember"] == "0.445"
