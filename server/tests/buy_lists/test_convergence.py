"""The server reaches one state whatever order two devices' writes arrive in, repeats included."""

from random import Random
from uuid import UUID

import pytest

from tests.fixtures.buy_lists import (
    PRICING,
    build_item_body,
    build_list_body,
    get_items,
    get_lists,
    request_json,
)

WRITES_PER_DEVICE = 15
LIST_IDS = [str(UUID(int=index)) for index in (1, 2)]
SHARED_ITEM_IDS = [str(UUID(int=index)) for index in (3, 4)]
INITIAL_WRITES = [
    *(("POST", "/lists", build_list_body(id=list_id)) for list_id in LIST_IDS),
    *(("POST", "/items", build_item_body(LIST_IDS[0], id=item_id)) for item_id in SHARED_ITEM_IDS),
]
SNAPSHOT = {
    "listId": str(UUID(int=1)),
    "quantity": 3,
    "buyCost": "10.00",
    "fulfillmentChannel": "amazon",
}


def generate_id(random):
    return str(UUID(int=random.getrandbits(128)))


def generate_outbox(random):
    """Generate one device's writes. Few distinct timestamps give ties and clocks that run back."""
    item_ids = list(SHARED_ITEM_IDS)
    outbox = []
    for _ in range(WRITES_PER_DEVICE):
        timestamp = f"2027-01-02T09:00:0{random.randrange(4)}.000Z"
        number = random.randint(1, 999)
        list_id = random.choice(LIST_IDS)
        category = random.choice(["Books", "Toys"])
        item_path = f"/items/{random.choice(item_ids)}"
        pricing = PRICING | {"buyCost": f"{number}.00", "profitPerUnit": f"{17 - number}.00"}
        method, path, body = random.choice(
            [
                ("POST", "/items", build_item_body(list_id, id=generate_id(random))),
                ("PATCH", item_path, {"quantity": number}),
                ("PATCH", item_path, {"quantity": number, "notes": f"Note {number}"}),
                ("PATCH", item_path, pricing),
                ("PATCH", item_path, {"buyCost": f"{number}.00", "profitPerUnit": "1.00"}),
                ("PATCH", item_path, {"listPrice": f"{number}.00"}),
                ("PATCH", item_path, {"listId": list_id}),
                ("PATCH", item_path, {}),
                ("DELETE", item_path, {}),
                (
                    "POST",
                    "/items/exported",
                    {
                        "itemIds": list(item_ids),
                        "exportedAt": timestamp,
                        "snapshots": dict.fromkeys(item_ids, SNAPSHOT),
                    },
                ),
                ("PATCH", f"/lists/{list_id}", {"name": f"List {number}"}),
                ("DELETE", f"/lists/{list_id}", {"itemIds": random.sample(item_ids, 2)}),
                ("PUT", "/parameters", {"maxRank": number}),
                ("PUT", "/parameters", {"maxRankByCategory": {category: number}}),
                ("PUT", "/parameters", {"categoryRankChanges": {category: number}}),
                ("PUT", "/parameters", {"categoryRankChanges": {category: None}}),
            ]
        )
        if path == "/items":
            item_ids.append(body["id"])
        version = {"updatedAt": timestamp, "writeId": generate_id(random)}
        outbox.append((method, path, body | version))
    return outbox


def interleave_with_repeats(random, outboxes):
    """Keep each outbox in order, and deliver some earlier writes again."""
    queues = [list(outbox) for outbox in outboxes]
    deliveries = []
    while any(queues):
        deliveries.append(random.choice([queue for queue in queues if queue]).pop(0))
        if random.random() < 0.3:
            deliveries.append(random.choice(deliveries))
    return deliveries


@pytest.fixture
def compute_final_state(create_user, create_client):
    async def compute(writes):
        client = await create_client(await create_user())
        for write in INITIAL_WRITES + writes:
            await request_json(client, *write)
        parameters = await request_json(client, "GET", "/parameters")
        records = [parameters, *await get_lists(client), *await get_items(client)]
        # A revision records the order of arrival, so it is the one field that may differ.
        return {record.get("id"): record | {"revision": None} for record in records}

    return compute


@pytest.mark.parametrize("seed", range(10))
async def test_final_state_is_independent_of_arrival_order(compute_final_state, seed):
    random = Random(seed)
    first_outbox, second_outbox = generate_outbox(random), generate_outbox(random)

    sequential_state = await compute_final_state(first_outbox + second_outbox)
    interleaved_state = await compute_final_state(
        interleave_with_repeats(random, [first_outbox, second_outbox])
    )

    assert interleaved_state == sequential_state
