"""Writes go to one server instance, and the WebSocket is open on another."""

import json
from datetime import timedelta

import pytest

from aisleworth.auth import access_tokens
from aisleworth.live_updates.listener import Subscription
from tests.fixtures.buy_lists import build_list_body
from tests.fixtures.servers import get_access_token, receive_topic, wait_for_close_code


async def test_write_reaches_every_device_of_the_user(client, subscribe_client, create_list):
    websockets = [await subscribe_client(client), await subscribe_client(client)]

    await create_list()

    assert [await receive_topic(websocket) for websocket in websockets] == ["buy_lists"] * 2


async def test_write_of_another_user_is_not_published(client, other_client, subscribe_client):
    websocket = await subscribe_client(client)

    await other_client.post("/lists", json=build_list_body())
    await client.put("/parameters", json={"maxRank": 100})

    assert await receive_topic(websocket) == "parameters"


async def test_repeated_write_is_not_published(client, subscribe_client, buy_list, create_list):
    websocket = await subscribe_client(client)

    await create_list(id=buy_list["id"])
    await client.put("/parameters", json={"maxRank": 100})

    assert await receive_topic(websocket) == "parameters"


@pytest.mark.parametrize("first_message", ['{"accessToken": "invalid"}', "{}", "not JSON", b"\x00"])
async def test_invalid_first_message_closes_with_4401(open_websocket, first_message):
    websocket = await open_websocket(first_message)

    assert await wait_for_close_code(websocket) == 4401


async def test_token_expiry_closes_with_4401(open_websocket, create_client, user, monkeypatch):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=1.5))
    access_token = get_access_token(await create_client(user))

    websocket = await open_websocket(json.dumps({"accessToken": access_token}))

    assert await wait_for_close_code(websocket) == 4401


async def test_account_deletion_closes_with_4401(client, subscribe_client):
    websocket = await subscribe_client(client)

    await client.delete("/account")

    assert await wait_for_close_code(websocket) == 4401


async def test_subscription_coalesces_a_repeated_topic():
    subscription = Subscription()

    for topic in ("buy_lists", "buy_lists", "parameters"):
        subscription.add_topic(topic)

    assert [await subscription.take_topic() for _ in range(2)] == ["buy_lists", "parameters"]
