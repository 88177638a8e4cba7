from urllib.parse import parse_qsl

import httpx
import pytest

from tests.catalog.ebay.factories import build_page


async def test_requests_a_token_with_client_credentials(get_summary, token_route):
    await get_summary()

    request = token_route.calls.last.request
    assert request.headers["Authorization"] == "Basic ZWJheS1jbGllbnQtaWQ6ZWJheS1jbGllbnQtc2VjcmV0"
    assert dict(parse_qsl(request.content.decode())) == {
        "grant_type": "client_credentials",
        "scope": "https://api.ebay.com/oauth/api_scope",
    }


async def test_sends_the_token_as_bearer(get_summary, search_route):
    await get_summary()

    assert search_route.calls.last.request.headers["Authorization"] == "Bearer ebay-token"


@pytest.mark.parametrize(("elapsed_seconds", "expected_token_count"), [(200, 1), (300, 2)])
async def test_reuses_the_token_until_it_expires(
    get_summary, token_route, advance_time, elapsed_seconds, expected_token_count
):
    token_route.respond(json={"access_token": "ebay-token", "expires_in": 300})
    await get_summary(condition="new")
    advance_time(seconds=elapsed_seconds)

    await get_summary(condition="used_good")

    assert token_route.call_count == expected_token_count


async def test_replaces_a_rejected_token(get_summary, search_route, token_route):
    search_route.side_effect = [httpx.Response(401), httpx.Response(200, json=build_page("20.00"))]

    response = await get_summary()

    assert response.status_code == 200
    assert token_route.call_count == 2


async def test_refused_credentials_are_not_the_users_401(get_summary, token_route):
    token_route.respond(401, json={"error": "invalid_client"})

    assert (await get_summary()).status_code == 502


@pytest.mark.parametrize(
    ("ebay_response", "expected_code"),
    [
        (httpx.Response(429), "rate_limited"),
        (httpx.Response(401), "upstream_unavailable"),
        (httpx.Response(500, json={"errors": []}), "upstream_unavailable"),
        (httpx.Response(200, text="<html>"), "upstream_unavailable"),
    ],
)
async def test_maps_a_failed_search(get_summary, search_route, ebay_response, expected_code):
    search_route.return_value = ebay_response

    assert (await get_summary()).json()["code"] == expected_code


async def test_timeout_is_upstream_unavailable(get_summary, search_route):
    search_route.side_effect = httpx.ReadTimeout

    assert (await get_summary()).json()["code"] == "upstream_unavailable"
