"""Requests that arrive while another transaction rebuilds the ledger."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from aisleworth.core.database import timeouts
from aisleworth.sales.claims import claim_import
from aisleworth.sales.ledger import lock_ledger
from aisleworth.sales.reports import scope
from tests.fixtures.buy_lists import request_json
from tests.sales.bodies import build_sale, get_past_date

TIMEOUT_SECONDS = 1


@pytest.fixture
async def hold_ledger_lock(client, user, context, create_purchase, run_import, monkeypatch):
    """Locks a ledger with a profit of 7.00, which its next update changes to 8.00."""
    purchase = await create_purchase()
    await run_import(build_sale())
    await request_json(client, "PATCH", f"/items/{purchase['id']}", {"buyCost": "9.00"})
    monkeypatch.setattr(timeouts, "REQUEST_STATEMENT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr(scope, "TIMEOUT_DURING_IMPORT_SECONDS", TIMEOUT_SECONDS)

    @asynccontextmanager
    async def hold():
        async with context.database.begin() as session:
            await lock_ledger(session, user_id=user.id)
            yield

    return hold


@pytest.fixture
def start_import(client, context):
    async def start():
        await client.post("/sales/import")
        await claim_import(context.database)

    return start


async def test_import_request_does_not_wait(client, hold_ledger_lock):
    async with hold_ledger_lock():
        response = await client.post("/sales/import", json={"timeZone": "America/Chicago"})

    assert response.status_code == 202


async def test_summary_during_an_import_has_the_previous_figures(
    hold_ledger_lock, start_import, get_summary
):
    await start_import()

    async with hold_ledger_lock():
        summary = await get_summary()

    assert (summary["importStatus"], summary["profit"]) == ("running", "7.00")


async def test_summary_without_an_import_waits_beyond_the_statement_timeout(
    hold_ledger_lock, get_summary
):
    async with hold_ledger_lock():
        request = asyncio.create_task(get_summary())
        await asyncio.sleep(2 * TIMEOUT_SECONDS)

    assert (await request)["profit"] == "8.00"


async def test_export_during_an_import_waits_for_the_current_figures(
    client, hold_ledger_lock, start_import
):
    await start_import()
    period = {"from": get_past_date(2), "to": get_past_date(0)}

    async with hold_ledger_lock():
        request = asyncio.create_task(client.get("/sales/entries", params=period))
        await asyncio.sleep(2 * TIMEOUT_SECONDS)

    assert [entry["profit"] for entry in (await request).json()] == ["8.00"]
