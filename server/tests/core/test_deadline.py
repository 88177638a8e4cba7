import asyncio

import httpx
import pytest

from aisleworth.core.http import deadline
from tests.amazon.bodies import ASIN, UPC

DEADLINE_ERROR = {
    "code": "upstream_unavailable",
    "message": "The upstream calls did not finish within 0.1 s",
}


@pytest.fixture(autouse=True)
async def hang_upstream_calls(upstream, context):
    recovery = asyncio.Event()

    async def hang_until_recovery(_request):
        await recovery.wait()
        return httpx.Response(503)

    upstream.post(context.settings.amazon_token_url).side_effect = hang_until_recovery
    yield
    # A shared call continues after its request times out, and must end before the app closes.
    recovery.set()
    await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()}, return_exceptions=True)


@pytest.mark.parametrize(
    "path",
    [
        f"/products/by-upc/{UPC}",
        "/products/search?q=tiles",
        f"/products/{ASIN}",
        f"/products/{ASIN}/fees?price=25",
        f"/products/{ASIN}/restriction",
        f"/products/{ASIN}/eligibility",
        f"/products/{ASIN}/ebay",
    ],
)
async def test_lookup_past_the_deadline_is_a_502(linked_client, monkeypatch, path):
    monkeypatch.setattr(deadline, "DEFAULT_DEADLINE_SECONDS", 0.1)

    response = await linked_client.get(path)

    assert (response.status_code, response.json()) == (502, DEADLINE_ERROR)


async def test_batch_has_its_own_deadline(client, monkeypatch):
    monkeypatch.setitem(deadline.DEADLINE_SECONDS_BY_PATH, "/products/batch", 0.1)

    response = await client.post("/products/batch", json={"codes": [UPC]})

    assert response.json() == DEADLINE_ERROR
