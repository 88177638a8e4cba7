from uuid import uuid4

from tests.assertions import assert_field_error
from tests.fixtures.buy_lists import LATER, build_item_body, build_list_body, get_items


def build_update(item_id, **body):
    return {"type": "updateItem", "id": item_id, "body": {"updatedAt": LATER} | body}


async def send_writes(client, writes):
    return await client.post("/sync/writes", json={"writes": writes})


async def test_batch_applies_every_kind_of_write_in_order(client):
    buy_list = build_list_body()
    item = build_item_body(buy_list["id"])
    writes = [
        {"type": "createList", "body": buy_list},
        {"type": "createItem", "body": item},
        build_update(item["id"], quantity=9),
        {"type": "markItemsExported", "body": {"itemIds": [item["id"]], "exportedAt": LATER}},
        {"type": "deleteItem", "id": item["id"], "body": {}},
        {"type": "updateList", "id": buy_list["id"], "body": {"name": "February"}},
        {"type": "deleteList", "id": buy_list["id"], "body": {"itemIds": []}},
        {"type": "updateParameters", "body": {"maxRank": 100}},
    ]

    records = (await send_writes(client, writes)).json()

    [buy_list], [item] = records["lists"], records["items"]
    assert (buy_list["name"], buy_list["deleted"]) == ("February", True)
    assert (item["quantity"], item["exportedAt"], item["deleted"]) == (9, LATER, True)
    assert records["parameters"]["maxRank"] == 100


async def test_repeated_batch_returns_the_same_records(client, item):
    writes = [build_update(item["id"], quantity=9)]
    first_response = await send_writes(client, writes)

    assert (await send_writes(client, writes)).json() == first_response.json()


async def test_refused_write_undoes_its_batch(client, item):
    writes = [build_update(item["id"], quantity=9), build_update(str(uuid4()))]

    response = await send_writes(client, writes)

    assert (response.status_code, await get_items(client)) == (404, [item])


async def test_batch_cannot_write_another_users_item(other_client, item):
    response = await send_writes(other_client, [build_update(item["id"], quantity=9)])

    assert response.status_code == 404


async def test_writes_with_future_timestamps_keep_their_order(client, item):
    writes = [
        build_update(item["id"], quantity=second, updatedAt=f"2099-01-01T00:00:0{second}Z")
        for second in range(1, 10)
    ]

    response = await send_writes(client, writes)

    assert response.json()["items"][0]["quantity"] == 9


async def test_batch_takes_at_most_100_writes(client, item):
    response = await send_writes(client, [build_update(item["id"])] * 101)

    assert_field_error(response, "writes")
