"""No route reads or changes another user's list or item."""

import pytest

from tests.fixtures.buy_lists import (
    LATER,
    build_item_body,
    build_list_body,
    get_items,
    get_lists,
    request_json,
)


@pytest.fixture
async def other_list(other_client):
    return await request_json(other_client, "POST", "/lists", build_list_body())


@pytest.mark.usefixtures("item")
async def test_pull_returns_nothing_of_another_user(other_client):
    assert (await get_lists(other_client), await get_items(other_client)) == ([], [])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_write_to_another_users_list_is_404(client, other_client, buy_list, method):
    response = await other_client.request(method, f"/lists/{buy_list['id']}", json={"name": "X"})

    assert (response.status_code, await get_lists(client)) == (404, [buy_list])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_write_to_another_users_item_is_404(client, other_client, item, method):
    response = await other_client.request(method, f"/items/{item['id']}", json={"quantity": 9})

    assert (response.status_code, await get_items(client)) == (404, [item])


async def test_adding_an_item_to_another_users_list_is_404(other_client, buy_list):
    response = await other_client.post("/items", json=build_item_body(buy_list["id"]))

    assert response.status_code == 404


async def test_moving_an_item_to_another_users_list_is_404(other_client, other_list, buy_list):
    own_item = await request_json(other_client, "POST", "/items", build_item_body(other_list["id"]))

    response = await other_client.patch(f"/items/{own_item['id']}", json={"listId": buy_list["id"]})

    assert response.status_code == 404


async def test_reusing_a_list_id_creates_a_separate_list(client, other_client, buy_list):
    body = build_list_body(id=buy_list["id"], name="Separate", updatedAt=LATER)

    created_list = await request_json(other_client, "POST", "/lists", body)

    assert (created_list["name"], await get_lists(client)) == ("Separate", [buy_list])


@pytest.mark.parametrize("updated_at", ["2020-01-01T00:00:00.000Z", LATER])
async def test_reusing_an_item_id_creates_a_separate_item(
    client, other_client, other_list, item, updated_at
):
    body = build_item_body(other_list["id"], id=item["id"], title="Separate", updatedAt=updated_at)

    created_item = await request_json(other_client, "POST", "/items", body)

    assert (created_item["title"], await get_items(client)) == ("Separate", [item])


async def test_list_delete_skips_another_users_item(client, other_client, other_list, item):
    path = f"/lists/{other_list['id']}"

    result = await request_json(other_client, "DELETE", path, {"itemIds": [item["id"]]})

    assert (result["items"], await get_items(client)) == ([], [item])


async def test_export_skips_another_users_item(client, other_client, item):
    body = {"itemIds": [item["id"]], "exportedAt": LATER}

    result = await request_json(other_client, "POST", "/items/exported", body)

    assert (result["items"], await get_items(client)) == ([], [item])
