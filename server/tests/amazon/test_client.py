import asyncio
import re
from unittest.mock import AsyncMock

import httpx
import pytest

from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.integrations.amazon.operations import GET_CATALOG_ITEM, ApiRequest
from tests.amazon.bodies import ASIN, build_denial

EXPIRED_TOKEN_BODY = build_denial("The access token you provided has expired.")


@pytest.fixture
def send_request(amazon, amazon_client):
    amazon.add_product()
    request = ApiRequest(GET_CATALOG_ITEM, f"/catalog/2022-04-01/items/{ASIN}")
    return lambda: amazon_client.send_request(request, refresh_token="refresh")


async def test_request_has_the_required_headers(amazon, send_request):
    await send_request()

    [request] = amazon.get_requests("getCatalogItem")
    assert request.headers["x-amz-access-token"] == "access-refresh"
    assert re.fullmatch(r"\d{8}T\d{6}Z", request.headers["x-amz-date"])
    assert request.headers["User-Agent"].startswith("Aisleworth/")


async def test_requests_share_one_access_token(upstream, send_request):
    await asyncio.gather(send_request(), send_request())
    await send_request()

    assert upstream["token"].call_count == 1


async def test_access_token_is_refreshed_before_it_expires(upstream, send_request, advance_time):
    await send_request()
    advance_time(minutes=59)

    await send_request()

    assert upstream["token"].call_count == 2


async def test_rejected_access_token_is_refreshed(amazon, upstream, send_request):
    rejection = httpx.Response(403, json=EXPIRED_TOKEN_BODY)
    amazon.intercept_call = AsyncMock(side_effect=[rejection, None])

    await send_request()

    assert upstream["token"].call_count == 2


@pytest.mark.parametrize(
    ("body", "expected_call_count"),
    [
        (EXPIRED_TOKEN_BODY, 2),
        (build_denial("The LWA secret token you provided has expired."), 1),
        (build_denial(""), 1),
    ],
)
async def test_403_is_retried_once_and_only_if_it_names_the_access_token(
    amazon, send_request, body, expected_call_count
):
    amazon.override_response("getCatalogItem", 403, body)

    with pytest.raises(UpstreamUnavailableError):
        await send_request()

    assert len(amazon.calls) == expected_call_count


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(429), UpstreamRateLimitError),
        (httpx.Response(503), UpstreamUnavailableError),
        (httpx.ReadTimeout("timed out"), UpstreamUnavailableError),
        (httpx.ConnectError("refused"), UpstreamUnavailableError),
    ],
)
async def test_failure_becomes_a_typed_error(amazon, send_request, outcome, expected_error):
    amazon.intercept_call = AsyncMock(side_effect=[outcome])

    with pytest.raises(expected_error):
        await send_request()
