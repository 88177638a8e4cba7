import pytest

from tests.assertions import assert_field_error

PRODUCT_URL = "https://store.test/dp/B0TEST0001"


async def resolve_link(client, url):
    return await client.post("/short-links/resolve", json={"url": url})


async def test_target_is_returned_but_not_requested(client, upstream):
    upstream.get("https://a-co.test/d/4xYz").respond(301, headers={"Location": PRODUCT_URL})

    response = await resolve_link(client, "https://a.co/d/4xYz")

    assert (response.json(), upstream.calls.call_count) == ({"targetUrl": PRODUCT_URL}, 1)


async def test_redirect_to_another_short_link_is_followed(client, upstream):
    upstream.get("https://amzn-to.test/3ab").respond(301, headers={"Location": "https://a.co/d/4"})
    upstream.get("https://a-co.test/d/4").respond(301, headers={"Location": PRODUCT_URL})

    assert (await resolve_link(client, "https://amzn.to/3ab")).json() == {"targetUrl": PRODUCT_URL}


async def test_unknown_link_has_no_target(client, upstream):
    upstream.get("https://a-co.test/d/4xYz").respond(404)

    assert (await resolve_link(client, "https://a.co/d/4xYz")).json() == {"targetUrl": None}


@pytest.mark.parametrize(
    "url", ["https://other.test/d/4", "https://a.co.other.test/d/4", "https://a.co@other.test/d/4"]
)
async def test_other_host_is_refused(client, url):
    assert_field_error(await resolve_link(client, url), "url")
