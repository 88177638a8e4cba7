from tests.fixtures.buy_lists import request_json
from tests.sales.bodies import build_sale, get_past_date


async def test_sale_has_an_entry_for_each_cost(client, create_purchase, run_import):
    purchase = await create_purchase(quantity=1)
    await run_import(build_sale(quantity=3))

    path = f"/sales/entries?from={get_past_date(30)}&to={get_past_date(0)}"
    entries = await request_json(client, "GET", path)

    fields = ("itemId", "unitCount", "netProceeds", "buyCost", "profit")
    assert [tuple(entry[field] for field in fields) for entry in entries] == [
        (purchase["id"], 1, "19.00", "10.00", "7.00"),
        (None, 2, "38.00", None, None),
    ]


async def test_period_over_31_days_is_a_422(client):
    response = await client.get("/sales/entries?from=2027-01-01&to=2027-02-01")

    assert response.json()["message"] == "to: The period must not be longer than 31 days"
