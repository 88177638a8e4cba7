from uuid import UUID

import pytest

from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from tests.assertions import assert_field_error, shorten_test_id
from tests.fixtures.buy_lists import build_item_body, build_list_body, get_items

INVALID_EDITABLE_FIELDS = [
    ("quantity", 0),
    ("quantity", 10_000),
    ("quantity", 1.5),
    ("quantity", None),
    ("buyCost", "-0.01"),
    ("buyCost", "100000.00"),
    ("buyCost", "1.005"),
    ("buyCost", None),
    ("listPrice", "100000.00"),
    ("profitPerUnit", "-1000000000.00"),
    ("sku", ""),
    ("sku", "x" * 41),
    ("supplier", "x" * 101),
    ("notes", "x" * 1001),
    ("condition", "refurbished"),
    ("purchaseDate", "1999-12-31"),
    ("purchaseDate", "2027-02-30"),
    ("purchaseDate", 1_799_366_400),
    ("updatedAt", 12_345),
    ("updatedAt", "20270102"),
    ("expirationDate", "2101-01-01"),
    ("updatedAt", "2027-01-02T10:00:00"),
    ("updatedAt", "9000-01-01T00:00:00.001Z"),
]
INVALID_FIXED_FIELDS = [
    ("asin", "B0SHORT"),
    ("title", ""),
    ("title", "x" * 501),
    ("imageUrl", "x" * 2001),
]


@pytest.mark.parametrize(
    ("field", "value"), INVALID_EDITABLE_FIELDS + INVALID_FIXED_FIELDS, ids=shorten_test_id
)
async def test_create_item_rejects_a_value_past_its_limit(client, buy_list, field, value):
    response = await client.post("/items", json=build_item_body(buy_list["id"], **{field: value}))

    assert_field_error(response, field)


@pytest.mark.parametrize(("field", "value"), INVALID_EDITABLE_FIELDS, ids=shorten_test_id)
async def test_update_item_rejects_a_value_past_its_limit(client, item, field, value):
    response = await client.patch(f"/items/{item['id']}", json={field: value})

    assert_field_error(response, field)


async def test_item_stores_every_value_at_its_limit(client, create_item):
    fields = {
        "quantity": 9999,
        "buyCost": "99999.99",
        "listPrice": "0.00",
        "profitPerUnit": "-999999999.99",
        "title": "📦" * 500,
        "sku": "📦" * 40,
        "supplier": "📦" * 100,
        "notes": "📦" * 1000,
        "purchaseDate": "2000-01-01",
        "expirationDate": "2100-12-31",
    }

    await create_item(**fields)

    [item] = await get_items(client)
    assert {name: item[name] for name in fields} == fields


@pytest.mark.parametrize("name", ["", "   ", "x" * 61], ids=shorten_test_id)
async def test_create_list_rejects_an_invalid_name(client, name):
    response = await client.post("/lists", json=build_list_body(name=name))

    assert_field_error(response, "name")


async def test_list_name_can_have_60_code_points(create_list):
    assert (await create_list(name="📦" * 60))["name"] == "📦" * 60


@pytest.mark.parametrize(("id_count", "expected_status"), [(20_000, 200), (20_001, 422)])
async def test_delete_list_takes_at_most_20000_ids(client, buy_list, id_count, expected_status):
    body = {"itemIds": [str(UUID(int=index)) for index in range(id_count)]}

    response = await client.request("DELETE", f"/lists/{buy_list['id']}", json=body)

    assert response.status_code == expected_status


class TestFullAccount:
    @pytest.fixture(autouse=True)
    def allow_one_record(self, monkeypatch):
        for model in (BuyListRecord, BuyItemRecord):
            monkeypatch.setattr(model, "max_count_per_user", 1)

    @pytest.mark.usefixtures("buy_list")
    async def test_new_list_is_refused(self, client):
        response = await client.post("/lists", json=build_list_body())

        assert (response.status_code, response.json()["code"]) == (409, "record_limit_reached")

    async def test_new_item_is_not_stored(self, client, item):
        response = await client.post("/items", json=build_item_body(item["listId"]))

        assert (response.status_code, await get_items(client)) == (409, [item])

    async def test_stored_item_can_be_edited(self, update_item):
        assert (await update_item(quantity=9))["quantity"] == 9

    async def test_repeated_create_is_accepted(self, item, create_item):
        assert await create_item(id=item["id"]) == item
