from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.fixtures.buy_lists import (
    CREATED_AT,
    EARLIER,
    LATER,
    get_items,
    get_lists,
    request_json,
)


@pytest.fixture
def write_list(client, buy_list):
    async def write(method, **body):
        return await request_json(client, method, f"/lists/{buy_list['id']}", body)

    return write


async def test_archiving_merges_with_a_rename(write_list):
    await write_list("PATCH", name="February", updatedAt=LATER)

    buy_list = await write_list("PATCH", archived=True, updatedAt=EARLIER)

    assert (buy_list["name"], buy_list["archived"]) == ("February", True)


async def test_created_list_is_read_back(client, create_list):
    list_id = str(uuid4())

    await create_list(id=list_id, name="Toronto trip", currency="CAD")

    assert await get_lists(client) == [
        {
            "id": list_id,
            "name": "Toronto trip",
            "currency": "CAD",
            "archived": False,
            "createdAt": CREATED_AT,
            "updatedAt": CREATED_AT,
            "deleted": False,
            "revision": 1,
            "versions": ANY,
        }
    ]


async def test_repeated_create_changes_nothing(client, buy_list, create_list):
    await create_list(id=buy_list["id"])

    assert await get_lists(client) == [buy_list]


async def test_newest_rename_wins(write_list):
    await write_list("PATCH", name="Newer", updatedAt=LATER)

    assert (await write_list("PATCH", name="Older", updatedAt=EARLIER))["name"] == "Newer"


async def test_empty_update_undoes_a_delete(write_list):
    await write_list("DELETE", updatedAt=EARLIER)

    assert (await write_list("PATCH", updatedAt=LATER))["deleted"] is False


async def test_delete_returns_the_tombstones_of_the_list_and_its_items(item, write_list):
    result = await write_list("DELETE", itemIds=[item["id"]])

    assert (result["deleted"], [item["deleted"] for item in result["items"]]) == (True, [True])


async def test_delete_keeps_an_item_that_the_client_did_not_show(
    client, item, create_item, write_list
):
    unseen_item = await create_item()

    await write_list("DELETE", itemIds=[item["id"]])

    assert [item for item in await get_items(client) if not item["deleted"]] == [unseen_item]


@pytest.mark.parametrize("arrival_order", [("move", "delete"), ("delete", "move")])
async def test_item_moved_on_another_device_survives_the_deletion_of_its_old_list(
    client, item, create_list, arrival_order
):
    move = {"listId": (await create_list())["id"], "updatedAt": EARLIER}
    deletion = {"itemIds": [item["id"]], "updatedAt": LATER}
    writes = {
        "move": ("PATCH", f"/items/{item['id']}", move),
        "delete": ("DELETE", f"/lists/{item['listId']}", deletion),
    }

    for name in arrival_order:
        await request_json(client, *writes[name])

    assert [item["deleted"] for item in await get_items(client)] == [False]


async def test_older_move_does_not_undo_the_deletion_of_the_item_itself(
    create_list, delete_item, update_item
):
    await delete_item(updatedAt=LATER)

    item = await update_item(listId=(await create_list())["id"], updatedAt=EARLIER)

    assert item["deleted"] is True


async def test_delete_skips_an_unknown_item_id(item, write_list):
    result = await write_list("DELETE", itemIds=[str(uuid4()), item["id"]])

    assert [deleted_item["id"] for deleted_item in result["items"]] == [item["id"]]


async def test_delete_without_a_body_deletes_all_items_of_that_list_only(
    client, buy_list, create_list, create_item
):
    await create_item()
    item_in_other_list = await create_item(listId=(await create_list())["id"])

    await client.delete(f"/lists/{buy_list['id']}")

    assert [item for item in await get_items(client) if not item["deleted"]] == [item_in_other_list]


async def test_item_added_offline_to_a_deleted_list_is_kept(create_item, write_list):
    await write_list("DELETE", itemIds=[], updatedAt=LATER)

    assert (await create_item(updatedAt=EARLIER))["deleted"] is False
