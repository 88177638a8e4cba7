import pytest

from tests.fixtures.buy_lists import build_item_body, build_list_body, request_json
from tests.operations import OPERATIONS
from tests.sales.bodies import SKU, build_sale, build_stock, get_past_date

REPORT_PATHS = [
    operation.path
    for operation in OPERATIONS
    if operation.method == "GET" and operation.path.startswith("/sales")
]


@pytest.mark.parametrize("path", REPORT_PATHS)
async def test_import_changes_no_response_of_another_user(
    other_client, other_user, link_seller, seller, create_purchase, run_import, path
):
    url = f"{path}?from={get_past_date(30)}&to={get_past_date(0)}"
    await link_seller(other_user, seller_id="SELLER2")
    expected_body = await request_json(other_client, "GET", url)
    await create_purchase()
    seller.inventory = [build_stock(fulfillableQuantity=5)]

    await run_import(build_sale(quantity=4))

    assert await request_json(other_client, "GET", url) == expected_body


async def test_purchase_of_another_user_is_not_matched(other_client, run_import, get_summary):
    buy_list = await request_json(other_client, "POST", "/lists", build_list_body())
    item = build_item_body(buy_list["id"], sku=SKU, purchaseDate=get_past_date(20))
    await request_json(other_client, "POST", "/items", item)

    await run_import(build_sale())

    assert (await get_summary())["uncostedUnitCount"] == 1


async def test_cost_entered_by_another_user_is_not_used(other_client, run_import, get_summary):
    await other_client.put("/sales/sku-cost", json={"currency": "USD", "sku": SKU, "unitCost": "1"})

    await run_import(build_sale())

    [entry] = (await get_summary())["skus"]
    assert (entry["unitCost"], entry["profit"]) == (None, None)
