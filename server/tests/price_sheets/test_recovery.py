"""The job under cancellation, competing processes and faults."""

import asyncio
from contextlib import suppress
from datetime import timedelta

import httpx
import pytest
from sqlalchemy.exc import OperationalError

from aisleworth.price_sheets.lookup import figures, queue
from tests.amazon.bodies import build_asin
from tests.fixtures.servers import receive_topic
from tests.price_sheets.api import (
    build_csv,
    list_results,
    post_action,
    reload_price_sheet,
    start_price_sheet,
)

TIMEOUT_SECONDS = 30


class BlockedJob:
    """A job that has stored the first of two rows, and is waiting for the price of the second."""

    def __init__(self, price_sheet, amazon, run_job):
        self.price_sheet = price_sheet
        self.has_blocked = asyncio.Event()
        self._is_released = asyncio.Event()
        amazon.intercept_call = self._intercept_call
        self.task = asyncio.create_task(run_job())

    async def _intercept_call(self, _operation, request):
        if request.url.params.get("Asins") == build_asin(1) and not self.has_blocked.is_set():
            self.has_blocked.set()
            await self._is_released.wait()

    async def finish_task(self):
        self._is_released.set()
        await self.task

    async def kill_task(self):
        self.task.cancel()
        self._is_released.set()
        await asyncio.wait([self.task])


@pytest.fixture(autouse=True)
def process_one_row_at_a_time(monkeypatch):
    monkeypatch.setattr(figures, "CHUNK_SIZE", 1)
    monkeypatch.setattr(figures, "CONCURRENT_CHUNK_COUNT", 1)


@pytest.fixture
async def job(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(2)))
    job = BlockedJob(price_sheet, amazon, run_job)
    await asyncio.wait_for(job.has_blocked.wait(), TIMEOUT_SECONDS)
    yield job
    await job.kill_task()


async def get_progress(client, price_sheet):
    """Return the status, the processed row count and the number of results."""
    price_sheet = await reload_price_sheet(client, price_sheet)
    results = await list_results(client, price_sheet)
    return price_sheet["status"], price_sheet["processedRowCount"], len(results)


async def test_results_are_readable_while_the_job_runs(linked_client, job):
    assert await get_progress(linked_client, job.price_sheet) == ("running", 1, 1)


@pytest.mark.usefixtures("job")
async def test_no_check_starts_before_every_row_has_its_figures(amazon):
    assert "getListingsRestrictions" not in amazon.get_operations()


async def test_remaining_time_is_known_after_the_first_chunk(linked_client, job):
    assert (await reload_price_sheet(linked_client, job.price_sheet))["remainingSeconds"] > 0


async def test_stored_chunk_is_published(linked_client, job, subscribe_client):
    websocket = await subscribe_client(linked_client)

    await job.finish_task()

    assert await receive_topic(websocket) == "price_sheets"


async def test_cancel_keeps_stored_results_and_adds_none(linked_client, job):
    await post_action(linked_client, job.price_sheet, "cancel")
    await job.finish_task()

    assert await get_progress(linked_client, job.price_sheet) == ("cancelled", 1, 1)


async def test_resumes_after_a_kill(linked_client, job, run_job):
    await job.kill_task()

    await run_job()

    assert await get_progress(linked_client, job.price_sheet) == ("completed", 2, 2)


async def test_completes_after_every_connection_is_dropped(
    linked_client, job, run_job, drop_connections
):
    drop_connections()
    # The job fails only if it was using a connection at that moment.
    with suppress(OperationalError):
        await job.finish_task()

    await run_job()

    assert await get_progress(linked_client, job.price_sheet) == ("completed", 2, 2)


async def test_job_that_lost_its_claim_stores_nothing(linked_client, context, job):
    await post_action(linked_client, job.price_sheet, "cancel")
    await post_action(linked_client, job.price_sheet, "resume")
    await queue.claim_price_sheet(context.database)

    await job.finish_task()

    assert await get_progress(linked_client, job.price_sheet) == ("running", 1, 1)


async def test_a_sellers_price_sheets_get_their_figures_one_at_a_time(linked_client, context):
    await start_price_sheet(linked_client, build_csv(["012345678905"]))
    await start_price_sheet(linked_client, build_csv(["012345678905"]))
    await queue.claim_price_sheet(context.database)

    assert await queue.claim_price_sheet(context.database) is None


async def test_sellers_take_turns_by_chunk(
    linked_client, other_client, other_user, link_seller, amazon, run_job, monkeypatch
):
    monkeypatch.setattr(queue, "OVERDUE_DELAY", timedelta())
    await link_seller(other_user, seller_id="SELLER2")
    codes = amazon.add_products(4)
    await start_price_sheet(linked_client, build_csv(codes[:3]))
    await start_price_sheet(other_client, build_csv(codes[3:]))

    await run_job()

    requests = amazon.get_requests("getCompetitivePricing")
    priced_asins = [request.url.params["Asins"] for request in requests]
    assert priced_asins == [build_asin(0), build_asin(3), build_asin(1), build_asin(2)]


async def test_retries_after_an_amazon_outage(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response("getMyFeesEstimates", 503)
    await run_job()
    progress_during_outage = await get_progress(linked_client, price_sheet)
    amazon.intercept_call = None

    await run_job()

    assert progress_during_outage == ("running", 0, 0)
    assert await get_progress(linked_client, price_sheet) == ("completed", 1, 1)


async def test_chunk_that_always_fails_does_not_block_later_rows(linked_client, amazon, run_job):
    async def fail_first_product(operation, request):
        is_first_product = build_asin(0).encode() in request.content
        return (
            httpx.Response(503) if operation == "getMyFeesEstimates" and is_first_product else None
        )

    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(2)))
    amazon.intercept_call = fail_first_product

    for _ in range(3):
        await run_job()

    assert await get_progress(linked_client, price_sheet) == ("running", 2, 2)


async def test_fails_after_too_many_attempts(linked_client, amazon, run_job, monkeypatch):
    monkeypatch.setattr(queue, "MAX_ATTEMPT_COUNT", 2)
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response("searchCatalogItems", 503)

    for _ in range(3):
        await run_job()

    assert await get_progress(linked_client, price_sheet) == ("failed", 0, 0)
