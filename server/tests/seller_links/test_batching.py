import asyncio
from uuid import uuid4

import pytest

from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.integrations.amazon.operations import GET_ITEM_OFFERS, GET_ITEM_OFFERS_BATCH
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.batching import BatchCall, RequestBatcher, SingleCall
from aisleworth.seller_links.callers import Caller, SellerCredential
from aisleworth.seller_links.throttling import Priority


@pytest.fixture
def calls():
    """The query of each single call and the list of queries of each batch call."""
    return []


@pytest.fixture
def batcher(calls):
    async def fetch_value(_api, query):
        calls.append(query)
        return query.upper()

    async def fetch_values(_api, queries):
        calls.append(queries)
        return {query: query.upper() for query in queries if query != "failing"}

    return RequestBatcher(
        BatchCall(GET_ITEM_OFFERS_BATCH, fetch_values), SingleCall(GET_ITEM_OFFERS, fetch_value)
    )


@pytest.fixture
def build_access(amazon_client):
    def build(*, credential=None, priority=Priority.INTERACTIVE):
        caller = Caller(MarketplaceId.US, user_id=uuid4(), credential=credential)
        return AmazonAccess(amazon_client, caller, priority)

    return build


async def test_lone_query_uses_the_single_call(batcher, build_access, calls):
    assert await batcher.fetch_value(build_access(), "a") == "A"
    assert calls == ["a"]


@pytest.mark.parametrize("settings_overrides", [{"amazon_rate_limit_factor": 0.0001}])
async def test_lone_query_uses_the_batch_call_while_the_single_one_is_busy(
    batcher, build_access, calls
):
    await batcher.fetch_value(build_access(), "a")
    await batcher.fetch_value(build_access(), "b")

    assert calls == ["a", ["b"]]


async def test_unlinked_users_share_one_call(batcher, build_access, calls):
    values = await asyncio.gather(*(batcher.fetch_value(build_access(), query) for query in "aba"))

    assert (values, calls) == (["A", "B", "A"], [["a", "b"]])


async def test_linked_seller_shares_no_call(batcher, build_access, calls):
    seller_access = build_access(credential=SellerCredential(uuid4(), "SELLER1", "token"))

    await asyncio.gather(
        batcher.fetch_value(build_access(), "a"), batcher.fetch_value(seller_access, "b")
    )

    assert sorted(calls) == ["a", "b"]


async def test_users_take_turns(batcher, build_access, calls):
    busy_access = build_access()

    await asyncio.gather(
        *(batcher.fetch_value(busy_access, str(index)) for index in range(40)),
        batcher.fetch_value(build_access(), "other"),
    )

    assert calls[0][:3] == ["0", "other", "1"]


async def test_optional_query_is_sent_last(batcher, build_access, calls):
    await asyncio.gather(
        batcher.fetch_value(build_access(), "optional", is_optional=True),
        batcher.fetch_value(build_access(priority=Priority.BATCH), "batch"),
        batcher.fetch_value(build_access(), "scan"),
    )

    assert calls == [["scan", "batch", "optional"]]


async def test_failed_entry_fails_only_its_own_query(batcher, build_access):
    error, value = await asyncio.gather(
        batcher.fetch_value(build_access(), "failing"),
        batcher.fetch_value(build_access(), "a"),
        return_exceptions=True,
    )

    assert isinstance(error, UpstreamUnavailableError)
    assert value == "A"


async def test_cancelled_query_is_not_sent(batcher, build_access, calls):
    cancelled_fetch = asyncio.create_task(batcher.fetch_value(build_access(), "cancelled"))
    await asyncio.sleep(0)
    cancelled_fetch.cancel()

    await batcher.fetch_value(build_access(), "a")

    assert calls == [["a"]]


async def test_later_query_does_not_overtake_the_same_users_earlier_ones(
    batcher, build_access, calls
):
    access = build_access()
    tasks = [asyncio.create_task(batcher.fetch_value(access, str(index))) for index in range(100)]
    await tasks[20]

    await asyncio.gather(batcher.fetch_value(access, "later"), *tasks)

    assert calls[-1][-1] == "later"
