"""An import in a real server process, which is killed."""

import asyncio
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI, Request, Response

from tests.fixtures.servers import run_server, start_server_process
from tests.sales.bodies import build_sale

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def create_amazon_app(seller, *, delay_request):
    """Serve `seller` over HTTP, because respx cannot intercept the calls of another process."""
    app = FastAPI()

    @app.post("/token")
    async def grant_token():
        return {"access_token": "access", "refresh_token": "refresh", "expires_in": 3600}

    @app.get("/finances/2024-06-19/transactions")
    async def list_transactions(request: Request):
        await delay_request(request.query_params.get("nextToken"))
        response = seller.list_transactions(httpx.Request("GET", str(request.url)))
        return Response(response.content, response.status_code)

    return app


@asynccontextmanager
async def run_server_process(database_url, amazon_port):
    """Run `aisleworth serve`, and end it with SIGKILL."""
    process = await start_server_process(database_url, amazon_port)
    try:
        yield
    finally:
        process.kill()
        await process.wait()


async def test_each_sale_counts_once_after_the_server_is_killed_mid_import(
    database_url, seller, linked_client, get_import, get_summary
):
    seller.page_size = 10
    seller.transactions = [build_sale() for _ in range(40)]
    page_tokens = []
    third_page_requested, server_killed = asyncio.Event(), asyncio.Event()

    async def hold_third_page(page_token):
        page_tokens.append(page_token)
        if page_token == "20":
            third_page_requested.set()
            await server_killed.wait()

    await linked_client.post("/sales/import")
    amazon_app = create_amazon_app(seller, delay_request=hold_third_page)
    async with run_server(amazon_app) as amazon_port, asyncio.timeout(TIMEOUT_SECONDS):
        async with run_server_process(database_url, amazon_port):
            await third_page_requested.wait()
        server_killed.set()
        async with run_server_process(database_url, amazon_port):
            sales_import = await get_import()
            while sales_import["status"] != "completed":
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                sales_import = await get_import()

    assert (await get_summary())["unitCount"] == 40
    assert list(filter(None, page_tokens)) == ["10", "20", "20", "30"]
