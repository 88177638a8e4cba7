import json
import logging
from contextlib import redirect_stderr
from io import StringIO

import httpx
import pytest
import structlog
from sqlalchemy import text

from aisleworth.core.log_config import configure_logging
from tests.fixtures.servers import run_server

SENSITIVE_VALUE = "036000291452"


@pytest.fixture
def read_log(monkeypatch):
    monkeypatch.setattr(logging.getLogger(), "handlers", [])
    with redirect_stderr(StringIO()) as stream:
        configure_logging()
    yield stream.getvalue
    structlog.reset_defaults()
    logging.captureWarnings(capture=False)


@pytest.fixture
def request_failing_route(app, context, anonymous_client):
    @app.get("/failure")
    async def run_invalid_statement(value: str):
        # PostgreSQL's error message quotes the value.
        async with context.database() as session:
            await session.execute(text("SELECT CAST(:value AS uuid)"), {"value": value})

    return lambda: anonymous_client.get("/failure", params={"value": SENSITIVE_VALUE})


async def test_request_is_one_json_line_with_its_id_and_route_template(client, read_log):
    response = await client.delete("/items/00000000-0000-0000-0000-000000000001")

    entry = json.loads(read_log())
    del entry["timestamp"], entry["duration_ms"], entry["logger"]
    assert entry == {
        "event": "request",
        "level": "info",
        "request_id": response.headers["X-Request-ID"],
        "method": "DELETE",
        "route": "/items/{item_id}",
        "status_code": 404,
        "error_code": "not_found",
    }


async def test_neither_uvicorn_nor_httpx_logs_a_url(app, read_log):
    async with run_server(app) as port, httpx.AsyncClient(trust_env=False) as client:
        await client.get(f"http://127.0.0.1:{port}/products/by-upc/{SENSITIVE_VALUE}")

    assert [json.loads(line)["route"] for line in read_log().splitlines()[1:]] == [
        "/products/by-upc/{upc}"
    ]


async def test_upstream_failure_is_logged_with_its_host_only(client, upstream, read_log):
    upstream.route().side_effect = httpx.ConnectError(SENSITIVE_VALUE)

    await client.get(f"/products/by-upc/{SENSITIVE_VALUE}")

    assert json.loads(read_log().splitlines()[0])["reason"] == "amazon.test is unreachable"


async def test_unhandled_exception_is_a_500_with_the_request_id(request_failing_route):
    response = await request_failing_route()

    assert (response.status_code, response.json()["message"]) == (
        500,
        f"Internal error in request {response.headers['X-Request-ID']}",
    )


async def test_exception_is_logged_with_the_type_of_each_cause(request_failing_route, read_log):
    await request_failing_route()

    entry = json.loads(read_log().splitlines()[0])
    assert [cause["type"] for cause in entry["exception"]] == [
        "sqlalchemy.exc.DataError",
        "psycopg.errors.InvalidTextRepresentation",
    ]


async def test_sql_error_is_logged_without_its_values(request_failing_route, read_log):
    await request_failing_route()

    assert SENSITIVE_VALUE not in read_log()


def test_library_record_is_logged_without_arguments_or_further_lines(read_log):
    logging.getLogger("library").error("Call to %s failed\nDetails", SENSITIVE_VALUE)

    assert json.loads(read_log())["event"] == "Call to %s failed"
