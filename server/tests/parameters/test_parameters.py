from unittest.mock import ANY

import pytest

from tests.assertions import assert_field_error, shorten_test_id
from tests.fixtures.buy_lists import EARLIER, LATER


async def test_new_account_has_the_defaults(client):
    response = await client.get("/parameters")

    assert response.json() == {
        "inboundShippingPerLb": "0.50",
        "prepCostPerUnit": "0.00",
        "miscCostPerUnit": "0.00",
        "storageMonths": 0,
        "paysPlacementFee": False,
        "postageFirstLb": None,
        "postagePerAdditionalLb": None,
        "maxRank": 250_000,
        "minRoiPercent": "30",
        "minProfit": "3.00",
        "defaultSupplier": None,
        "salesTaxPercent": "0",
        "maxRankByCategory": {},
        "updatedAt": "1970-01-01T00:00:00.000Z",
        "revision": 0,
        "versions": {},
    }


async def test_every_field_is_read_back(client):
    body = {
        "inboundShippingPerLb": "0.75",
        "prepCostPerUnit": "1.00",
        "miscCostPerUnit": "99999.99",
        "storageMonths": 2,
        "paysPlacementFee": True,
        "postageFirstLb": "4.47",
        "postagePerAdditionalLb": "0.75",
        "maxRank": 99_999_999,
        "minRoiPercent": "1000",
        "minProfit": "5.00",
        "defaultSupplier": "Corner shop",
        "salesTaxPercent": "8.875",
        "maxRankByCategory": {"Books": 1_000_000},
        "updatedAt": LATER,
    }

    await client.put("/parameters", json=body)

    assert (await client.get("/parameters")).json() == body | {"revision": 1, "versions": ANY}


async def test_last_write_wins_per_field(client):
    await client.put("/parameters", json={"maxRank": 100, "updatedAt": LATER})

    response = await client.put(
        "/parameters", json={"maxRank": 200, "minProfit": "9.00", "updatedAt": EARLIER}
    )

    assert (response.json()["maxRank"], response.json()["minProfit"]) == (100, "9.00")


@pytest.mark.parametrize(
    ("earlier_body", "later_body", "expected_ranks"),
    [
        (
            {"categoryRankChanges": {"Books": 1}},
            {"categoryRankChanges": {"Toys": 2}},
            {"Books": 1, "Toys": 2},
        ),
        ({"categoryRankChanges": {"Books": 1}}, {"categoryRankChanges": {"Books": None}}, {}),
        ({"categoryRankChanges": {"Books": 1}}, {"maxRankByCategory": {"Toys": 2}}, {"Toys": 2}),
        (
            {"maxRankByCategory": {"Books": 1}},
            {"categoryRankChanges": {"Toys": 2}},
            {"Books": 1, "Toys": 2},
        ),
    ],
)
async def test_last_write_wins_per_category(client, earlier_body, later_body, expected_ranks):
    await client.put("/parameters", json=later_body | {"updatedAt": LATER})

    response = await client.put("/parameters", json=earlier_body | {"updatedAt": EARLIER})

    assert response.json()["maxRankByCategory"] == expected_ranks


async def test_101st_category_limit_is_refused(client):
    ranks = {f"Category {index}": 1 for index in range(100)}
    await client.put("/parameters", json={"categoryRankChanges": ranks})

    response = await client.put("/parameters", json={"categoryRankChanges": {"Books": 1}})

    assert_field_error(response, "categoryRankChanges")


async def test_update_does_not_affect_another_user(client, other_client):
    await client.put("/parameters", json={"maxRank": 100})

    assert (await other_client.get("/parameters")).json()["maxRank"] == 250_000


async def test_zero_with_an_extreme_exponent_is_stored_as_zero(client):
    response = await client.put("/parameters", json={"minRoiPercent": "0e-99999"})

    assert response.json()["minRoiPercent"] == "0"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("inboundShippingPerLb", "-0.01"),
        ("prepCostPerUnit", "100000.00"),
        ("miscCostPerUnit", "0.001"),
        ("minProfit", None),
        ("storageMonths", 13),
        ("postageFirstLb", "-0.01"),
        ("maxRank", 0),
        ("maxRank", 100_000_000),
        ("minRoiPercent", "9999.01"),
        ("minRoiPercent", "30.125"),
        ("salesTaxPercent", "30.001"),
        ("salesTaxPercent", "8.8755"),
        ("defaultSupplier", "x" * 101),
        ("maxRankByCategory", {"Books": 0}),
        ("maxRankByCategory", {"Bo\x00oks": 1}),
        ("maxRankByCategory", {f"Category {index}": 1 for index in range(101)}),
    ],
    ids=shorten_test_id,
)
async def test_update_rejects_a_value_past_its_limit(client, field, value):
    response = await client.put("/parameters", json={field: value})

    assert_field_error(response, field)
