import httpx
import pytest

from tests.fixtures.buy_lists import request_json
from tests.sales.bodies import build_sale, build_stock, get_past_date


@pytest.fixture
def get_products(client):
    async def get():
        return (await request_json(client, "GET", "/sales/products"))["products"]

    return get


@pytest.fixture
def get_stock_counts(get_products):
    async def get():
        return [(entry["inStockCount"], entry["inboundCount"]) for entry in await get_products()]

    return get


async def test_stock_excludes_sold_unsellable_and_planned_units(
    seller, run_import, get_stock_counts
):
    reserved = {
        "pendingCustomerOrderQuantity": 100,
        "pendingTransshipmentQuantity": 2,
        "fcProcessingQuantity": 4,
    }
    seller.inventory = [
        build_stock(
            fulfillableQuantity=1,
            reservedQuantity=reserved,
            unfulfillableQuantity={"totalUnfulfillableQuantity": 100},
            inboundWorkingQuantity=100,
            inboundShippedQuantity=10,
            inboundReceivingQuantity=20,
        )
    ]

    await run_import()

    assert await get_stock_counts() == [(7, 30)]


@pytest.mark.parametrize(
    ("second_fnsku", "expected_count"), [("X00TRAIN01", 5), ("X00TRAIN02", 10)]
)
async def test_units_are_counted_once_for_each_fnsku(
    seller, run_import, get_stock_counts, second_fnsku, expected_count
):
    seller.page_size = 1
    seller.inventory = [
        build_stock(sku="TRAIN-1", fnsku="X00TRAIN01", fulfillableQuantity=5),
        build_stock(sku="TRAIN-2", fnsku=second_fnsku, fulfillableQuantity=5),
    ]

    await run_import()

    assert await get_stock_counts() == [(expected_count, 0)]


async def test_expired_page_token_restarts_the_inventory(seller, run_import, get_stock_counts):
    seller.page_size = 1
    seller.inventory = [build_stock(sku=sku, fnsku=sku, fulfillableQuantity=5) for sku in "AB"]
    seller.inventory_responses = [None, httpx.Response(400)]

    await run_import()

    assert await get_stock_counts() == [(10, 0)]


async def test_sku_that_amazon_no_longer_lists_has_no_stock(seller, run_import, get_stock_counts):
    seller.inventory = [build_stock(fulfillableQuantity=5)]
    await run_import()
    seller.inventory = []

    await run_import()

    assert await get_stock_counts() == []


async def test_inventory_failure_keeps_the_stock_and_imports_sales(
    seller, run_import, get_products
):
    seller.inventory = [build_stock(fulfillableQuantity=5)]
    await run_import()
    seller.inventory_responses = [httpx.Response(503)]

    await run_import(build_sale())

    [product] = await get_products()
    assert (product["inStockCount"], product["soldCount"]) == (5, 1)


async def test_seller_without_fba_has_an_empty_inventory(seller, run_import, get_import):
    seller.inventory_responses = [httpx.Response(400)]

    await run_import()

    assert (await get_import())["inventoryImportedAt"] is not None


async def test_stock_is_valued_at_the_unsold_purchases(
    seller, create_purchase, run_import, get_products
):
    await create_purchase(age_days=20)
    await create_purchase(age_days=10, quantity=2, buyCost="12.00")
    seller.inventory = [build_stock(fulfillableQuantity=3, inboundShippedQuantity=1)]

    await run_import(build_sale(quantity=2))

    [product] = await get_products()
    assert (product["stockCost"], product["uncostedStockCount"]) == ("34.00", 1)


async def test_recent_sales_cover_30_days(create_purchase, run_import, get_products):
    await create_purchase(age_days=40)

    await run_import(build_sale(age_days=30), build_sale(age_days=29, quantity=2))

    assert await get_products() == [
        {
            "asin": "B0TEST0001",
            "title": "Wooden train set",
            "inStockCount": 0,
            "inboundCount": 0,
            "stockCost": "0.00",
            "uncostedStockCount": 0,
            "soldCount": 3,
            "lastSaleDate": get_past_date(29),
            "recentSoldCount": 2,
            "recentProfitPerUnit": "7.00",
            "recentBuyCostPerUnit": "10.00",
        }
    ]


async def test_profit_per_unit_is_null_without_a_cost(run_import, get_products):
    await run_import(build_sale())

    [product] = await get_products()

    assert product["recentProfitPerUnit"] is None


async def test_matched_units_are_counted_for_recent_purchases(client, create_purchase, run_import):
    await create_purchase(age_days=40)
    recent_purchase = await create_purchase(age_days=10)

    await run_import(build_sale(quantity=4))

    body = await request_json(client, "GET", "/sales/products")
    assert body["matchedCountsByItemId"] == {recent_purchase["id"]: 1}
