"""The job under cancellation, competing processes and faults."""

import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import delete, func, update
from sqlalchemy.exc import OperationalError

from aisleworth.catalog.products.models import CachedResponseRecord
from aisleworth.price_sheets import leases
from aisleworth.price_sheets.jobs import process_next_sheet
from aisleworth.price_sheets.models import PriceSheetRecord
from tests.amazon.bodies import build_asin
from tests.fixtures.servers import receive_topic
from tests.price_sheets.api import build_csv, list_results, post_action, reload_sheet, start_sheet

# One chunk of 60 rows, and a second chunk of one.
ROW_COUNT = 61
TIMEOUT_SECONDS = 30


class BlockedJob:
    """A job that has stored its first chunk and is waiting for Amazon in its second."""

    def __init__(self, sheet, amazon, amazon_client):
        self.sheet = sheet
        self.has_blocked = asyncio.Event()
        self._is_released = asyncio.Event()
        amazon.intercept_call = self._intercept_call
        self.task = asyncio.create_task(process_next_sheet(amazon_client))

    async def _intercept_call(self, _operation, request):
        is_last_row = request.url.params.get("asin") == build_asin(ROW_COUNT - 1)
        if is_last_row and not self.has_blocked.is_set():
            self.has_blocked.set()
            await self._is_released.wait()

    async def finish_task(self):
        self._is_released.set()
        await self.task

    async def kill_task(self):
        self.task.cancel()
        await asyncio.wait([self.task])
        self._is_released.set()


@pytest.fixture
async def job(linked_client, amazon, amazon_client):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(ROW_COUNT)))
    job = BlockedJob(sheet, amazon, amazon_client)
    await asyncio.wait_for(job.has_blocked.wait(), TIMEOUT_SECONDS)
    yield job
    await job.kill_task()


@pytest.fixture
def retry_after_lease(context, amazon_client):
    async def retry():
        async with context.database.begin() as session:
            await session.execute(update(PriceSheetRecord).values(lease_expires_at=func.now()))
        await process_next_sheet(amazon_client)

    return retry


async def get_progress(client, sheet):
    sheet = await reload_sheet(client, sheet)
    return sheet["status"], sheet["processedRowCount"], len(await list_results(client, sheet))


async def test_results_are_readable_while_the_job_runs(linked_client, job):
    assert await get_progress(linked_client, job.sheet) == ("running", 60, 60)


async def test_remaining_time_is_known_after_the_first_chunk(linked_client, job):
    assert (await reload_sheet(linked_client, job.sheet))["remainingSeconds"] is not None


async def test_stored_chunk_is_published(linked_client, job, subscribe_client):
    websocket = await subscribe_client(linked_client)

    await job.finish_task()

    assert await receive_topic(websocket) == "price_sheets"


async def test_cancel_keeps_stored_results_and_adds_none(linked_client, job):
    await post_action(linked_client, job.sheet, "cancel")
    await job.finish_task()

    assert await get_progress(linked_client, job.sheet) == ("cancelled", 60, 60)


async def test_resumes_after_a_kill(linked_client, job, retry_after_lease):
    await job.kill_task()

    await retry_after_lease()

    assert await get_progress(linked_client, job.sheet) == ("completed", 61, 61)


async def test_resumed_job_does_not_look_up_stored_rows(amazon, context, job, retry_after_lease):
    await job.kill_task()
    # The cache would hide a repeated lookup.
    async with context.database.begin() as session:
        await session.execute(delete(CachedResponseRecord))

    await retry_after_lease()

    requests = amazon.get_requests("getListingsRestrictions")
    assert [request.url.params["asin"] for request in requests].count(build_asin(0)) == 1


async def test_completes_after_every_connection_is_dropped(
    linked_client, job, retry_after_lease, drop_connections
):
    drop_connections()
    # The job fails only if it was using a connection at that moment.
    with suppress(OperationalError):
        await job.finish_task()

    await retry_after_lease()

    assert await get_progress(linked_client, job.sheet) == ("completed", 61, 61)


async def test_former_lease_holder_stores_nothing(linked_client, context, job):
    await post_action(linked_client, job.sheet, "cancel")
    await post_action(linked_client, job.sheet, "resume")
    await leases.claim_sheet(context.database)

    await job.finish_task()

    assert await get_progress(linked_client, job.sheet) == ("running", 60, 60)


async def test_only_one_of_several_processes_claims_a_sheet(linked_client, context):
    await start_sheet(linked_client, build_csv(["012345678905"]))

    claims = await asyncio.gather(*(leases.claim_sheet(context.database) for _ in range(4)))

    assert claims.count(None) == 3


async def test_a_sellers_sheets_run_one_at_a_time(linked_client, context):
    await start_sheet(linked_client, build_csv(["012345678905"]))
    await start_sheet(linked_client, build_csv(["012345678905"]))
    await leases.claim_sheet(context.database)

    assert await leases.claim_sheet(context.database) is None


async def test_retries_after_an_amazon_outage(linked_client, amazon, retry_after_lease):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response("getMyFeesEstimates", 503)
    await retry_after_lease()
    amazon.intercept_call = None

    await retry_after_lease()

    [row] = await list_results(linked_client, sheet)
    assert row["matches"][0]["product"]["feeEstimate"]["total"] == "6.00"


async def test_fails_after_too_many_retries(linked_client, amazon, retry_after_lease, monkeypatch):
    monkeypatch.setattr(leases, "MAX_RETRY_COUNT", 1)
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response("searchCatalogItems", 503)

    for _ in range(3):
        await retry_after_lease()

    assert await get_progress(linked_client, sheet) == ("failed", 0, 0)
