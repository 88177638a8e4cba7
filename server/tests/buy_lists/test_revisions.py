import asyncio

import pytest

from aisleworth.buy_lists import queries
from tests.fixtures.buy_lists import EARLIER, LATER, get_items, request_json


@pytest.mark.parametrize(
    ("after", "expected_revisions", "expected_has_more"),
    [(0, [1, 2], True), (1, [2, 3], False), (3, [], False)],
)
async def test_page_holds_the_next_revisions(
    client, create_list, monkeypatch, after, expected_revisions, expected_has_more
):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for _ in range(3):
        await create_list()

    page = await request_json(client, "GET", f"/lists?after={after}")

    revisions = [buy_list["revision"] for buy_list in page["lists"]]
    assert (revisions, page["hasMore"]) == (expected_revisions, expected_has_more)


async def test_edit_uploaded_after_a_pull_is_in_the_next_pull(client, create_item, update_item):
    cursor = (await create_item(updatedAt=LATER))["revision"]

    updated_item = await update_item(quantity=9, updatedAt=EARLIER)

    page = await request_json(client, "GET", f"/items?after={cursor}")
    assert page["items"] == [updated_item]


async def test_concurrent_writes_take_distinct_revisions(client, create_item):
    await asyncio.gather(*(create_item() for _ in range(5)))

    assert [item["revision"] for item in await get_items(client)] == [2, 3, 4, 5, 6]


async def test_concurrent_writes_to_one_item_all_apply(client, update_item):
    await asyncio.gather(update_item(quantity=9), update_item(sku="A"), update_item(notes="B"))

    [item] = await get_items(client)
    assert (item["quantity"], item["sku"], item["notes"]) == (9, "A", "B")


async def test_each_row_of_one_write_takes_its_own_revision(client, buy_list, create_item):
    await create_item()
    await create_item()

    await client.delete(f"/lists/{buy_list['id']}")

    assert [item["revision"] for item in await get_items(client)] == [5, 6]
