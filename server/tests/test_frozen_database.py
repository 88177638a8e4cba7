"""Requests while PostgreSQL keeps its connections open but answers nothing."""

import asyncio
from unittest.mock import patch

import psycopg
import pytest
from sqlalchemy import make_url

from aisleworth.catalog.products.response_store import ResponseStore
from aisleworth.core.database import engine, timeouts
from tests.amazon.bodies import ASIN


class FreezableProxy:
    """Relays connections to the test database, and holds all data back while it is frozen."""

    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self.host, self.port = connection.info.host, connection.info.port
        self.is_running = asyncio.Event()
        self.is_running.set()

    async def relay_connection(self, client_reader, client_writer):
        if self.host.startswith("/"):
            reader, writer = await asyncio.open_unix_connection(f"{self.host}/.s.PGSQL.{self.port}")
        else:
            reader, writer = await asyncio.open_connection(self.host, self.port)
        await asyncio.gather(
            self._copy_stream(client_reader, writer), self._copy_stream(reader, client_writer)
        )

    async def _copy_stream(self, reader, writer):
        while data := await reader.read(65536):
            await self.is_running.wait()
            writer.write(data)
        writer.close()


@pytest.fixture
async def proxy(database_url):
    proxy = FreezableProxy(database_url)
    server = await asyncio.start_server(proxy.relay_connection, "127.0.0.1", 0)
    port = server.sockets[0].getsockname()[1]
    url = make_url(database_url).set(host="127.0.0.1", port=port, query={})
    proxy.url = url.render_as_string(hide_password=False)
    yield proxy
    proxy.is_running.set()
    server.close()


@pytest.fixture
def settings_overrides(proxy, monkeypatch):
    monkeypatch.setattr(timeouts, "REQUEST_STATEMENT_TIMEOUT_SECONDS", 1)
    monkeypatch.setitem(engine.CONNECTION_OPTIONS, "connect_timeout", 2)
    return {"database_url": proxy.url}


async def test_request_is_a_503(client, proxy):
    proxy.is_running.clear()

    response = await client.get("/items")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_request_succeeds_after_the_database_resumes(client, proxy):
    proxy.is_running.clear()
    await client.get("/items")
    proxy.is_running.set()

    assert (await client.get("/items")).status_code == 200


async def test_freeze_during_an_amazon_call_is_a_503_without_a_second_timeout(
    amazon, client, proxy
):
    async def freeze_database(_operation, _request):
        proxy.is_running.clear()

    amazon.add_product()
    amazon.intercept_call = freeze_database

    with patch.object(ResponseStore, "release_claims") as release_claims:
        response = await client.get(f"/products/{ASIN}/fees?price=25")

    assert (response.status_code, release_claims.call_count) == (503, 0)
