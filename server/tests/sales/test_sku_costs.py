"""Sales that match no purchase, and the costs that the user enters for their SKUs."""

import pytest

from aisleworth.sales import ledger
from tests.fixtures.buy_lists import get_items
from tests.sales.bodies import (
    SKU,
    build_refund,
    build_sale,
    build_transaction,
)


@pytest.fixture
def enter_cost(client):
    async def enter(unit_cost):
        body = {"currency": "USD", "sku": SKU, "unitCost": unit_cost}
        (await client.put("/sales/sku-cost", json=body)).raise_for_status()

    return enter


async def test_totals_include_sales_without_a_cost(run_import, get_summary):
    await run_import(build_sale(quantity=3, age_days=2), build_refund())

    summary = await get_summary()

    assert (summary["unitCount"], summary["revenue"], summary["netProceeds"]) == (
        2,
        "50.00",
        "35.00",
    )


async def test_sale_without_a_purchase_is_listed_apart(run_import, get_summary):
    await run_import(build_sale(quantity=2))

    summary = await get_summary()

    assert summary["profit"] == "0.00"
    assert summary["skus"] == [
        {
            "sku": "TRAIN-1",
            "asin": "B0TEST0001",
            "title": "Wooden train set",
            "soldCount": 2,
            "refundedCount": 0,
            "netProceeds": "38.00",
            "unitCost": None,
            "profit": None,
        }
    ]


async def test_sale_that_names_no_product_is_reported_as_other(run_import, get_summary):
    await run_import(build_transaction("Shipment", total=19))

    summary = await get_summary()

    assert (summary["other"], summary["uncostedUnitCount"]) == ("19.00", 0)


async def test_entered_cost_gives_a_profit_and_no_purchase(
    client, run_import, enter_cost, get_summary
):
    await run_import(build_sale(quantity=2))

    await enter_cost("4.00")

    assert (await get_summary())["profit"] == "30.00"
    assert await get_items(client) == []


async def test_entered_cost_can_be_removed(run_import, enter_cost, get_summary):
    await enter_cost("4.00")
    await run_import(build_sale())

    await enter_cost(None)

    assert (await get_summary())["uncostedUnitCount"] == 1


async def test_entered_cost_survives_unlinking(
    client, user, link_seller, run_import, enter_cost, get_summary
):
    await run_import(build_sale())
    await enter_cost("4.00")

    await client.delete("/seller-link")
    await link_seller(user)
    await run_import()

    assert (await get_summary())["profit"] == "15.00"


@pytest.mark.parametrize(("sku", "expected_status"), [("KITE-1", 409), (SKU, 204)])
async def test_only_a_new_sku_is_refused_at_the_limit(
    client, enter_cost, monkeypatch, sku, expected_status
):
    monkeypatch.setattr(ledger, "MAX_SKU_COSTS_PER_USER", 1)
    await enter_cost("4.00")

    body = {"currency": "USD", "sku": sku, "unitCost": "5.00"}
    response = await client.put("/sales/sku-cost", json=body)

    assert response.status_code == expected_status
