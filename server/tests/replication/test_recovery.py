"""`client` is an account before a restore, and `other_client` that account after it."""

import pytest

from aisleworth.migrations.runner import create_migration_engine
from aisleworth.replication.recovery import mark_database_restored
from tests.fixtures.buy_lists import EARLIER, LATER, get_items, get_lists, request_json


@pytest.fixture
def mark_restored(database_url):
    def mark():
        with create_migration_engine(database_url).begin() as connection:
            mark_database_restored(connection)

    return mark


@pytest.fixture
def upload_records(client, other_client):
    async def upload():
        body = {
            "lists": await get_lists(client),
            "items": await get_items(client),
            "parameters": await request_json(client, "GET", "/parameters"),
        }
        response = await other_client.post("/sync/records", json=body)
        assert response.status_code == 204, response.text

    return upload


def omit_revisions(records):
    return [record | {"revision": None} for record in records]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/lists"),
        ("GET", "/items"),
        ("GET", "/parameters"),
        ("POST", "/sync/writes"),
        ("POST", "/items/estimates"),
    ],
)
async def test_outdated_restore_id_is_refused(client, mark_restored, method, path):
    mark_restored()

    response = await client.request(method, path, params={"restoreId": 0})

    assert (response.status_code, response.json()["code"]) == (409, "database_restored")


async def test_phone_ahead_of_the_backup_pulls_every_record_again(client, item, mark_restored):
    mark_restored()
    state = await request_json(client, "GET", "/sync/state")

    page = await request_json(client, "GET", f"/items?after=5000&restoreId={state['restoreId']}")

    assert omit_revisions(page["items"]) == omit_revisions([item])


async def test_upload_recreates_a_missing_item(other_client, update_item, upload_records):
    item = await update_item(quantity=9, updatedAt=LATER)

    await upload_records()

    assert omit_revisions(await get_items(other_client)) == omit_revisions([item])


async def test_upload_keeps_the_newer_value_of_each_field(
    other_client, item, update_item, upload_records
):
    await upload_records()
    await update_item(quantity=9, notes="Older", updatedAt=EARLIER)
    await other_client.patch(f"/items/{item['id']}", json={"notes": "Newer", "updatedAt": LATER})

    await upload_records()

    [merged_item] = await get_items(other_client)
    assert (merged_item["quantity"], merged_item["notes"]) == (9, "Newer")


@pytest.mark.parametrize("path", ["/items/{id}", "/lists/{listId}"])
async def test_upload_repeats_a_deletion(client, other_client, item, upload_records, path):
    await upload_records()
    await client.delete(path.format(**item))

    await upload_records()

    assert [item["deleted"] for item in await get_items(other_client)] == [True]


async def test_upload_merges_category_limits(client, other_client, upload_records):
    await client.put("/parameters", json={"categoryRankChanges": {"Books": 1, "Music": 2}})
    await upload_records()
    await client.put("/parameters", json={"categoryRankChanges": {"Books": 3, "Music": None}})
    await other_client.put("/parameters", json={"categoryRankChanges": {"Toys": 4}})

    await upload_records()

    parameters = await request_json(other_client, "GET", "/parameters")
    assert parameters["maxRankByCategory"] == {"Books": 3, "Toys": 4}


async def test_upload_skips_an_item_whose_list_is_missing(other_client, item):
    response = await other_client.post("/sync/records", json={"items": [item]})

    assert (response.status_code, await get_items(other_client)) == (204, [])


@pytest.mark.parametrize("version", ["latest", f"2027-13-01T00:00:00.000Z {'0' * 36}"])
async def test_upload_refuses_an_invalid_version(client, item, version):
    body = {"items": [item | {"versions": {"quantity": version}}]}

    assert (await client.post("/sync/records", json=body)).status_code == 422
