"""Recovery after PostgreSQL drops every connection, as a restart or a failover does."""

from aisleworth.sync import service as sync_service
from tests.fixtures.buy_lists import get_items
from tests.fixtures.servers import receive_topic


async def test_first_request_after_the_drop_succeeds(update_item, drop_connections):
    drop_connections()

    assert (await update_item(quantity=9))["quantity"] == 9


async def test_drop_during_a_write_is_a_503_that_changes_nothing(
    client, item, drop_connections, monkeypatch
):
    async def drop_before_commit(session, **_):
        await session.flush()
        drop_connections()

    monkeypatch.setattr(sync_service, "publish_change", drop_before_commit)

    response = await client.patch(f"/items/{item['id']}", json={"quantity": 9})

    assert (response.status_code, await get_items(client)) == (503, [item])


async def test_open_websocket_is_told_to_pull_and_then_gets_changes_again(
    client, subscribe_client, create_list, drop_connections
):
    websocket = await subscribe_client(client)

    drop_connections()
    topic_after_drop = await receive_topic(websocket)
    await create_list()

    assert (topic_after_drop, await receive_topic(websocket)) == ("ready", "buy_lists")
