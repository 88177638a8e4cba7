import asyncio
from collections import Counter
from datetime import date
from decimal import Decimal
from unittest.mock import AsyncMock, patch

import httpx
import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from aisleworth.catalog.lookups.figures import look_up_figures
from aisleworth.catalog.lookups.schemas import LookupOptions
from aisleworth.catalog.rank_history.jobs import take_due_snapshots
from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.core.schemas import EPOCH
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import load_amazon_access
from aisleworth.seller_links.throttling import Priority
from tests.amazon.bodies import ASIN, UPC, build_asin, build_item


@pytest.fixture
def add_due_products(amazon, context):
    async def add(count):
        amazon.add_products(count)
        async with context.database.begin() as session:
            session.add_all(
                TrackedProductRecord(
                    marketplace_id=MarketplaceId.US, asin=asin, next_snapshot_at=EPOCH
                )
                for asin in amazon.products
            )

    return add


@pytest.fixture
def run_job(amazon_client, context):
    """Runs the job and returns every stored snapshot, oldest first."""

    async def run():
        await take_due_snapshots(amazon_client)
        async with context.database() as session:
            statement = select(RankSnapshotRecord).order_by(RankSnapshotRecord.date)
            return list(await session.scalars(statement))

    return run


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", f"/products/by-upc/{UPC}", None),
        ("GET", f"/products/{ASIN}", None),
        ("POST", "/products/batch", {"codes": [UPC]}),
    ],
)
async def test_looked_up_product_gets_a_snapshot_at_once_and_the_next_day(
    amazon, client, run_job, advance_time, method, path, body
):
    amazon.add_product(build_item(rank=100))
    await client.request(method, path, json=body)
    amazon.add_product(build_item(rank=200))
    advance_time(days=1)

    snapshots = await run_job()

    assert [(snapshot.date, snapshot.rank) for snapshot in snapshots] == [
        (date(2027, 3, 31), 100),
        (date(2027, 4, 1), 200),
    ]


async def test_search_hit_gets_one_snapshot_but_is_not_tracked(
    amazon, client, run_job, advance_time
):
    amazon.add_product()
    await client.get("/products/search?q=tiles")
    advance_time(days=1)

    assert len(await run_job()) == 1


async def test_price_sheet_row_gets_one_snapshot_but_is_not_tracked(
    amazon, amazon_client, user, run_job, advance_time
):
    access = await load_amazon_access(amazon_client, user_id=user.id, priority=Priority.BACKGROUND)
    await look_up_figures(
        amazon_client.context, access, codes=amazon.add_products(1), options=LookupOptions()
    )
    advance_time(days=1)

    assert [snapshot.date for snapshot in await run_job()] == [date(2027, 3, 31)]


async def test_job_uses_the_operator_token_in_the_marketplace_of_the_lookup(
    amazon, client, user, link_seller, run_job, advance_time
):
    amazon.add_product()
    await link_seller(user, marketplace_id=MarketplaceId.CA)
    await client.get(f"/products/{ASIN}")
    advance_time(days=1)

    await run_job()

    [request] = amazon.get_requests("getCompetitivePricing")
    assert request.headers["x-amz-access-token"] == "access-operator-refresh-token"
    assert request.url.params["MarketplaceId"] == "A2EUQ1WTGCTBG2"


async def test_job_records_the_buy_box_price(add_due_products, run_job):
    await add_due_products(1)

    [snapshot] = await run_job()

    assert snapshot.price == Decimal("25.00")


async def test_concurrent_jobs_share_batches_of_20(amazon, add_due_products, run_job):
    await add_due_products(60)

    await asyncio.gather(run_job(), run_job())

    assert Counter(amazon.get_operations()) == {"searchCatalogItems": 3, "getCompetitivePricing": 3}


async def test_later_run_on_the_same_day_makes_no_call(
    amazon, add_due_products, run_job, advance_time
):
    await add_due_products(3)
    del amazon.products[build_asin(0)]
    await run_job()
    amazon.calls.clear()
    advance_time(hours=11)

    await run_job()

    assert amazon.calls == []


@pytest.mark.parametrize("status_code", [400, 500])
async def test_product_that_fails_its_batch_does_not_affect_the_others(
    amazon, add_due_products, run_job, status_code
):
    async def fail_for_one_asin(_operation, request):
        return httpx.Response(status_code) if build_asin(1) in str(request.url) else None

    await add_due_products(25)
    amazon.intercept_call = fail_for_one_asin

    assert len(await run_job()) == 24


async def test_malformed_item_does_not_affect_the_others(amazon, add_due_products, run_job):
    await add_due_products(3)
    amazon.products[build_asin(0)].item["salesRanks"] = "malformed"

    assert len(await run_job()) == 2


@pytest.mark.parametrize(("status_code", "expected_call_count"), [(429, 3), (503, 4)])
async def test_outage_ends_the_run(
    amazon, add_due_products, run_job, status_code, expected_call_count
):
    await add_due_products(60)
    amazon.intercept_call = AsyncMock(return_value=httpx.Response(status_code))

    await run_job()

    assert len(amazon.calls) == expected_call_count


async def test_job_catches_up_after_an_outage(amazon, add_due_products, run_job, advance_time):
    await add_due_products(25)
    amazon.intercept_call = AsyncMock(return_value=httpx.Response(503))
    await run_job()
    amazon.intercept_call = None
    advance_time(hours=2)

    assert len(await run_job()) == 25


async def test_killed_job_resumes_without_repeating_finished_batches(
    amazon, add_due_products, run_job, advance_time
):
    async def kill_during_second_batch(_operation, _request):
        if len(amazon.get_requests("getCompetitivePricing")) == 2:
            raise asyncio.CancelledError

    await add_due_products(60)
    amazon.intercept_call = kill_during_second_batch
    with pytest.raises(asyncio.CancelledError):
        await run_job()
    amazon.intercept_call = None
    amazon.calls.clear()
    advance_time(minutes=6)

    snapshots = await run_job()

    assert len(snapshots) == 60
    assert len(amazon.get_requests("searchCatalogItems")) == 2


async def test_batch_lost_with_its_connection_is_taken_again(
    add_due_products, run_job, drop_connections, advance_time
):
    async def drop_before_commit(*_arguments):
        drop_connections()

    await add_due_products(25)
    with (
        patch("aisleworth.catalog.rank_history.jobs._reschedule_products", drop_before_commit),
        pytest.raises(OperationalError),
    ):
        await run_job()
    advance_time(minutes=6)

    assert len(await run_job()) == 25
