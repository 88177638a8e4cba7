from unittest.mock import ANY
from uuid import UUID, uuid4

import pytest

from tests.fixtures.buy_lists import (
    COST_BASIS,
    CREATED_AT,
    EARLIER,
    LATER,
    PRICING,
    get_items,
    request_json,
)


async def test_created_item_is_read_back_with_every_field(client, buy_list, create_item):
    fields = {
        "id": str(uuid4()),
        "asin": "0007269706",
        "title": 'Café "Müsli", 2nd edition',
        "imageUrl": "https://images.test/1.png",
        "sku": "SKU-1",
        "quantity": 4,
        "costBasis": COST_BASIS,
        "fulfillmentChannel": "merchant",
        "weightLb": "1.25",
        "condition": "used_very_good",
        "supplier": "=SUM(1,2)",
        "purchaseDate": "2027-01-01",
        "expirationDate": "2027-03-01",
        "notes": "First line\nSecond line",
    }

    await create_item(**fields)

    assert await get_items(client) == [
        {
            **fields,
            **PRICING,
            "listId": buy_list["id"],
            "exportedAt": None,
            "exportSnapshot": None,
            "createdAt": CREATED_AT,
            "updatedAt": CREATED_AT,
            "pricingUpdatedAt": CREATED_AT,
            "deleted": False,
            "revision": 2,
            "versions": ANY,
        }
    ]


async def test_item_can_be_saved_without_a_profit(client, create_item):
    await create_item(listPrice=None, profitPerUnit=None, feeEstimate=None, unitCosts=None)

    [item] = await get_items(client)
    assert (item["profitPerUnit"], item["feeEstimate"]) == (None, None)


async def test_repeated_create_does_not_undo_a_later_edit(client, item, create_item, update_item):
    updated_item = await update_item(quantity=9, updatedAt=LATER)

    await create_item(id=item["id"])

    assert await get_items(client) == [updated_item]


async def test_repeated_update_keeps_the_revision(update_item):
    first_result = await update_item(quantity=9, updatedAt=LATER)

    assert await update_item(quantity=9, updatedAt=LATER) == first_result


async def test_update_ignores_an_older_write(update_item):
    await update_item(quantity=5, updatedAt=LATER)

    item = await update_item(quantity=9, updatedAt=EARLIER)

    assert item["quantity"] == 5


async def test_older_write_to_another_field_is_applied(update_item):
    await update_item(quantity=5, updatedAt=LATER)

    item = await update_item(notes="Dented box", updatedAt=EARLIER)

    assert (item["quantity"], item["notes"], item["updatedAt"]) == (5, "Dented box", LATER)


@pytest.mark.parametrize("quantities", [(9, 10), (10, 9)])
async def test_greater_write_id_breaks_a_tie(update_item, quantities):
    for quantity in quantities:
        write_id = str(UUID(int=quantity))
        item = await update_item(quantity=quantity, updatedAt=LATER, writeId=write_id)

    assert item["quantity"] == 10


async def test_timestamps_are_compared_in_utc(update_item):
    await update_item(quantity=5, updatedAt="2027-01-02T10:00:00Z")

    item = await update_item(quantity=9, updatedAt="2027-01-02T00:30:00-10:00")

    assert (item["quantity"], item["updatedAt"]) == (9, "2027-01-02T10:30:00.000Z")


async def test_update_without_a_timestamp_wins_over_the_latest_possible_write(update_item):
    await update_item(quantity=5, updatedAt="9000-01-01T00:00:00.000Z")

    item = await update_item(quantity=9)

    assert item["quantity"] == 9


async def test_null_clears_an_optional_field(update_item):
    await update_item(expirationDate="2027-03-01", updatedAt=EARLIER)

    item = await update_item(expirationDate=None, updatedAt=LATER)

    assert item["expirationDate"] is None


async def test_changing_the_cost_alone_clears_only_the_profit(update_item):
    item = await update_item(buyCost="12.00")

    pricing = {name: item[name] for name in PRICING}
    assert pricing == PRICING | {"buyCost": "12.00", "profitPerUnit": None}


async def test_pricing_updated_at_ignores_other_fields(update_item):
    await update_item(buyCost="12.00", updatedAt=EARLIER)

    item = await update_item(quantity=5, updatedAt=LATER)

    assert item["pricingUpdatedAt"] == EARLIER


async def test_buy_cost_without_a_cost_basis_clears_the_stored_one(update_item):
    await update_item(buyCost="10.00", costBasis=COST_BASIS, updatedAt=EARLIER)

    item = await update_item(buyCost="7.00", updatedAt=LATER)

    assert item["costBasis"] is None


async def test_cost_basis_is_refused_without_a_buy_cost(client, item):
    response = await client.patch(f"/items/{item['id']}", json={"costBasis": COST_BASIS})

    assert "costBasis requires buyCost" in response.json()["message"]


async def test_storage_placement_and_postage_are_optional(update_item):
    item = await update_item(unitCosts={"inboundShipping": "1.00", "prep": "1.00", "misc": "0.00"})

    assert item["unitCosts"] == PRICING["unitCosts"]


async def test_item_moves_to_another_list(create_list, update_item):
    target_list = await create_list()

    item = await update_item(listId=target_list["id"])

    assert item["listId"] == target_list["id"]


async def test_item_cannot_move_to_a_list_of_another_currency(client, item, create_list):
    target_list = await create_list(currency="CAD")

    response = await client.patch(f"/items/{item['id']}", json={"listId": target_list["id"]})

    assert response.json() == {
        "code": "validation_error",
        "message": "listId: An item in USD cannot move to a list in CAD",
    }


async def test_delete_without_a_body_leaves_a_tombstone(client, item):
    await client.delete(f"/items/{item['id']}")

    assert [item["deleted"] for item in await get_items(client)] == [True]


async def test_empty_update_undoes_a_delete(delete_item, update_item):
    await delete_item(updatedAt=EARLIER)

    assert (await update_item(updatedAt=LATER))["deleted"] is False


async def test_older_update_does_not_undo_a_delete(delete_item, update_item):
    await delete_item(updatedAt=LATER)

    assert (await update_item(quantity=5, updatedAt=EARLIER))["deleted"] is True


async def test_older_delete_loses_to_an_update(delete_item, update_item):
    await update_item(quantity=5, updatedAt=LATER)

    assert (await delete_item(updatedAt=EARLIER))["deleted"] is False


async def test_export_marks_only_the_given_items(client, item, create_item):
    other_item = await create_item()

    body = {"itemIds": [item["id"]], "exportedAt": LATER}
    await request_json(client, "POST", "/items/exported", body)

    exported_at_by_id = {item["id"]: item["exportedAt"] for item in await get_items(client)}
    assert exported_at_by_id == {item["id"]: LATER, other_item["id"]: None}


@pytest.mark.parametrize("quantity", [2, 0])
async def test_export_stores_the_values_that_the_client_exported(client, item, quantity):
    snapshot = {
        "listId": item["listId"],
        "quantity": quantity,
        "buyCost": "9.00",
        "fulfillmentChannel": "amazon",
    }

    body = {"itemIds": [item["id"]], "exportedAt": LATER, "snapshots": {item["id"]: snapshot}}
    result = await request_json(client, "POST", "/items/exported", body)

    assert result["items"][0]["exportSnapshot"] == snapshot


async def test_export_does_not_restore_a_deleted_item(client, item, delete_item):
    await delete_item(updatedAt=EARLIER)

    body = {"itemIds": [item["id"]], "exportedAt": LATER, "updatedAt": LATER}
    result = await request_json(client, "POST", "/items/exported", body)

    assert [item["deleted"] for item in result["items"]] == [True]
