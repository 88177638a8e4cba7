import asyncio
from uuid import uuid4

import pytest

from aisleworth.core.errors import UpstreamRateLimitError
from aisleworth.integrations.amazon.operations import GET_ITEM_OFFERS, GET_LISTINGS_RESTRICTIONS
from aisleworth.seller_links.throttling import MAX_WAIT_SECONDS, Priority, Throttle
from tests.amazon.bodies import build_upc

# With this factor no bucket refills during a test: getItemOffers gains a token every 20,000 s.
RATE_LIMIT_FACTOR = 0.0001


@pytest.fixture
def settings_overrides():
    return {"amazon_rate_limit_factor": RATE_LIMIT_FACTOR}


async def count_granted_tokens(throttle, operation):
    attempts = (throttle.acquire_token(operation) for _ in range(20))
    return (await asyncio.gather(*attempts, return_exceptions=True)).count(None)


async def get_scan_statuses(client, indexes):
    paths = [f"/products/by-upc/{build_upc(index)}" for index in indexes]
    return [(await client.get(path)).status_code for path in paths]


async def test_call_past_the_rate_limit_is_refused_without_reaching_amazon(amazon, linked_client):
    assert await get_scan_statuses(linked_client, range(3)) == [200, 200, 429]
    assert len(amazon.calls) == 2


@pytest.mark.usefixtures("amazon")
@pytest.mark.parametrize(("seller_id", "expected_status"), [("SELLER1", 429), ("SELLER2", 200)])
async def test_rate_limit_belongs_to_the_seller_account(
    linked_client, other_client, other_user, link_seller, seller_id, expected_status
):
    await link_seller(other_user, seller_id=seller_id)
    await get_scan_statuses(linked_client, range(2))

    assert await get_scan_statuses(other_client, [2]) == [expected_status]


async def test_background_work_leaves_half_of_the_burst(context):
    background = Throttle(context, "SELLER1", uuid4(), Priority.BACKGROUND)
    interactive = Throttle(context, "SELLER1", uuid4(), Priority.INTERACTIVE)

    assert await count_granted_tokens(background, GET_LISTINGS_RESTRICTIONS) == 5
    assert await count_granted_tokens(interactive, GET_LISTINGS_RESTRICTIONS) == 5


async def test_one_user_cannot_fill_the_queue_of_the_operator(context, monkeypatch):
    monkeypatch.setitem(MAX_WAIT_SECONDS, Priority.INTERACTIVE, 5 / RATE_LIMIT_FACTOR)

    async def abandon_wait(_seconds):
        raise UpstreamRateLimitError("The wait is abandoned, and its reservation stays")

    monkeypatch.setattr(asyncio, "sleep", abandon_wait)
    throttle = Throttle(context, None, uuid4(), Priority.INTERACTIVE)
    await count_granted_tokens(throttle, GET_ITEM_OFFERS)

    next_wait_seconds = await throttle.build_bucket(GET_ITEM_OFFERS).estimate_wait_seconds()

    assert next_wait_seconds < MAX_WAIT_SECONDS[Priority.INTERACTIVE]
