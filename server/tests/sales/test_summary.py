import pytest

from tests.fixtures.buy_lists import request_json
from tests.sales.bodies import (
    CANADA,
    SKU,
    build_line,
    build_refund,
    build_sale,
    build_stock,
    build_transaction,
    get_past_date,
)


@pytest.fixture
async def sold_purchases(create_purchase, run_import):
    """3 units at 10.00 and 2 at 12.00, of which 4 were sold for 19.00 net each."""
    purchases = [
        await create_purchase(age_days=20),
        await create_purchase(age_days=10, quantity=2, buyCost="12.00"),
    ]
    await run_import(build_sale(quantity=3, age_days=5, order_id="ORDER-0"), build_sale(age_days=2))
    return purchases


@pytest.mark.usefixtures("sold_purchases")
class TestSoldPurchases:
    async def test_profit_is_net_proceeds_less_purchase_costs(self, get_summary):
        assert (await get_summary())["costedSales"] == {
            "unitCount": 4,
            "revenue": "100.00",
            "fees": "24.00",
            "buyCost": "42.00",
            "ownCosts": "8.00",
            "profit": "26.00",
        }

    async def test_refund_returns_the_unit_costs(self, run_import, get_summary):
        await run_import(build_refund())

        assert (await get_summary())["profit"] == "18.00"

    async def test_profit_by_day(self, get_summary):
        assert (await get_summary())["days"] == [
            {"date": get_past_date(5), "profit": "21.00"},
            {"date": get_past_date(2), "profit": "5.00"},
        ]

    async def test_period_includes_both_dates(self, sold_purchases, get_summary):
        summary = await get_summary(**{"from": get_past_date(2), "to": get_past_date(2)})

        assert summary["purchases"] == [
            {"itemId": sold_purchases[1]["id"], "unitCount": 1, "profit": "5.00"}
        ]

    async def test_editing_a_purchase_corrects_profit(self, client, sold_purchases, get_summary):
        await request_json(
            client, "PATCH", f"/items/{sold_purchases[0]['id']}", {"buyCost": "9.00"}
        )

        assert (await get_summary())["profit"] == "29.00"

    async def test_deleted_purchase_is_not_matched(self, client, sold_purchases, get_summary):
        await request_json(client, "DELETE", f"/items/{sold_purchases[0]['id']}", {})

        assert (await get_summary())["uncostedUnitCount"] == 2

    async def test_profit_counts_account_charges(self, run_import, get_summary):
        await run_import(build_transaction("ServiceFee", total=-6))

        assert (await get_summary())["profit"] == "20.00"

    async def test_profit_counts_a_reimbursement_less_the_unit_costs(self, run_import, get_summary):
        item = build_line(FBAInventoryReimbursement=15)

        await run_import(build_transaction("FBAInventoryReimbursement", item))

        assert (await get_summary())["profit"] == "27.00"

    async def test_liquidation_is_matched_by_its_fnsku(self, seller, run_import, get_summary):
        seller.inventory = [build_stock(fnsku="X00TRAIN01")]
        item = build_line(sku="X00TRAIN01", asin=None, RecommerceLiquidation=1)

        await run_import(build_transaction("RemovalShipment", item))

        assert (await get_summary())["reimbursements"] == "-13.00"

    async def test_multi_channel_order_is_outside_profit(self, run_import, get_summary):
        item = build_line(AmazonFees=-8)

        await run_import(build_transaction("Shipment", item, identifiers={"ORDER_ID": "S01-1"}))

        summary = await get_summary()
        assert (summary["profit"], summary["multiChannel"]) == ("26.00", "-22.00")

    async def test_unknown_type_is_counted_as_other(self, run_import, get_summary):
        await run_import(build_transaction("NotYetInvented", total=3))

        summary = await get_summary()
        assert (summary["profit"], summary["other"]) == ("26.00", "3.00")

    async def test_charges_stand_apart_while_a_sale_has_no_cost(self, run_import, get_summary):
        uncosted_sale = build_sale(sku="KITE-1", asin="B0TEST0002")

        await run_import(uncosted_sale, build_transaction("ServiceFee", total=-6))

        summary = await get_summary()
        assert (summary["profit"], summary["accountCharges"]) == ("26.00", "-6.00")


@pytest.mark.parametrize(("channel", "expected_costs"), [("amazon", "1.11"), ("merchant", "5.11")])
async def test_own_costs_follow_the_channel_and_omit_estimated_storage(
    create_purchase, run_import, get_summary, channel, expected_costs
):
    costs = {"inboundShipping": "1.00", "prep": "0.10", "misc": "0.01", "postage": "5.00"}
    estimates = {"storage": "0.40", "placement": "0.50"}
    await create_purchase(fulfillmentChannel=channel, unitCosts=costs | estimates)

    await run_import(build_sale())

    assert (await get_summary())["costedSales"]["ownCosts"] == expected_costs


async def test_buy_cost_equals_the_receipt(create_purchase, run_import, get_summary):
    cost_basis = {"shelfPrice": "0.99", "salesTaxPercent": "8.25"}
    await create_purchase(quantity=100, buyCost="1.07", costBasis=cost_basis)

    await run_import(build_sale(quantity=33), build_sale(quantity=67))

    assert (await get_summary())["costedSales"]["buyCost"] == "107.17"


async def test_purchase_in_an_archived_list_is_matched(
    client, buy_list, create_purchase, run_import, get_summary
):
    await create_purchase()
    await request_json(client, "PATCH", f"/lists/{buy_list['id']}", {"archived": True})

    await run_import(build_sale())

    assert (await get_summary())["profit"] == "7.00"


async def test_purchase_matches_by_sku_under_another_asin(create_purchase, run_import, get_summary):
    await create_purchase(asin="B0TEST0002", sku=SKU, quantity=1)

    await run_import(build_sale(), build_sale(sku="KITE-1", asin="B0TEST0002"))

    assert [entry["sku"] for entry in (await get_summary())["skus"]] == ["KITE-1"]


async def test_used_stock_does_not_match_a_new_purchase(
    seller, create_purchase, run_import, get_summary
):
    await create_purchase()
    seller.inventory = [build_stock(condition="Used Very Good")]

    await run_import(build_sale())

    assert (await get_summary())["uncostedUnitCount"] == 1


async def test_summary_defaults_to_the_linked_store(run_import, get_summary):
    await run_import(build_sale(), build_sale(quantity=5, marketplace_id=CANADA))

    assert (await get_summary())["unitCount"] == 1


async def test_purchase_in_another_currency_is_not_matched(
    create_purchase, run_import, get_summary
):
    await create_purchase()

    await run_import(build_sale(marketplace_id=CANADA))

    assert (await get_summary(currency="CAD"))["uncostedUnitCount"] == 1


async def test_dates_are_in_the_time_zone_of_the_seller(create_purchase, run_import, get_summary):
    await create_purchase()
    await run_import(build_sale(postedDate=f"{get_past_date(2)}T03:00:00Z"))

    await run_import(timeZone="America/Los_Angeles")

    assert (await get_summary())["days"] == [{"date": get_past_date(3), "profit": "7.00"}]


async def test_reversed_period_is_a_422(client):
    response = await client.get("/sales/summary?from=2027-01-02&to=2027-01-01")

    assert response.status_code == 422
    assert "from must not be after to" in response.json()["message"]
