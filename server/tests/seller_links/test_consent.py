import httpx
import pytest
from sqlalchemy import text

from aisleworth.integrations.amazon.seller_identity import PROBE_ASIN
from aisleworth.seller_links.jobs import purge_expired_consents
from aisleworth.seller_links.models import (
    ConsentGrantRecord,
    ConsentRequestRecord,
    SellerLinkRecord,
)
from tests.amazon.bodies import UPC
from tests.assertions import assert_field_error
from tests.queries import read_rows

CANADA = "A2EUQ1WTGCTBG2"
CONSENT = {"selling_partner_id": "SELLER9", "spapi_oauth_code": "amazon-code"}


@pytest.fixture(autouse=True)
def _name_token_seller(amazon):
    """Makes Amazon report SELLER9 as the owner of every token."""

    async def answer_probe(_operation, request):
        result = {"Status": "ClientError", "FeesEstimateIdentifier": {"SellerId": "SELLER9"}}
        body = {"payload": {"FeesEstimateResult": result}}
        return httpx.Response(200, json=body) if PROBE_ASIN in request.url.path else None

    amazon.intercept_call = answer_probe


async def start_link(client, **body):
    response = await client.post("/seller-link/start", json=body)
    return httpx.URL(response.json()["authorizationUrl"])


async def send_callback(client, consent_url, query=CONSENT):
    state = consent_url.params["state"]
    return await client.get("/seller-link/callback", params={"state": state, **query})


async def get_completion_code(client, **body):
    response = await send_callback(client, await start_link(client, **body))
    return httpx.URL(response.headers["Location"]).params["code"]


async def complete_link(client, code):
    return await client.post("/seller-link/complete", json={"code": code})


async def test_start_opens_the_consent_page_of_the_marketplace(client):
    url = await start_link(client, marketplaceId=CANADA)

    assert (url.host, url.path) == ("sellercentral.amazon.ca", "/apps/authorize/consent")
    assert url.params["application_id"] == "amazon-application-id"


async def test_start_without_a_body_uses_the_us(client):
    response = await client.post("/seller-link/start")

    assert response.json()["authorizationUrl"].startswith("https://sellercentral.amazon.com/")


@pytest.mark.parametrize(
    ("settings_overrides", "expected"),
    [({"amazon_is_draft_application": True}, "beta"), ({}, None)],
)
async def test_only_a_draft_application_asks_for_the_beta_version(client, expected):
    assert (await start_link(client)).params.get("version") == expected


async def test_start_rejects_an_unregistered_redirect_uri(client):
    response = await client.post("/seller-link/start", json={"redirectUri": "https://other.test"})

    assert_field_error(response, "redirectUri")


async def test_completion_links_the_consenting_seller(client):
    code = await get_completion_code(client, marketplaceId=CANADA)

    link = (await complete_link(client, code)).json()

    assert (link["status"], link["sellerId"], link["currency"]) == ("linked", "SELLER9", "CAD")


async def test_consent_with_another_sellers_id_is_refused(client):
    consent = CONSENT | {"selling_partner_id": "SELLER1"}
    redirect = await send_callback(client, await start_link(client), consent)

    response = await complete_link(client, httpx.URL(redirect.headers["Location"]).params["code"])

    assert_field_error(response, "selling_partner_id")


async def test_consent_that_cannot_be_verified_links_nothing(amazon, client):
    amazon.override_response("getMyFeesEstimateForASIN", 400)

    await complete_link(client, await get_completion_code(client))

    assert (await client.get("/account")).json()["sellerLink"]["status"] == "unlinked"


async def test_login_page_opens_the_link_flow_of_the_app(anonymous_client):
    response = await anonymous_client.get("/seller-link/login?amazon_state=abc")

    assert 'href="aisleworth://seller-link"' in response.text


async def test_lookups_use_the_token_of_the_latest_link(amazon, linked_client):
    await complete_link(linked_client, await get_completion_code(linked_client))

    await linked_client.get(f"/products/by-upc/{UPC}")

    [request] = amazon.get_requests("searchCatalogItems")
    assert request.headers["x-amz-access-token"] == "access-refresh-amazon-code"


async def test_forwarded_consent_link_links_nothing(client, other_client, context):
    # The code reaches the app of whoever consented, not of the user who started.
    code = await get_completion_code(client)

    response = await complete_link(other_client, code)

    assert response.status_code == 404
    assert await read_rows(context, SellerLinkRecord) == []


async def test_state_is_not_a_completion_code(client, anonymous_client):
    consent_url = await start_link(client)
    await send_callback(anonymous_client, consent_url)

    assert (await complete_link(client, consent_url.params["state"])).status_code == 404


async def test_completion_code_is_single_use(client):
    code = await get_completion_code(client)
    await complete_link(client, code)

    assert (await complete_link(client, code)).status_code == 404


async def test_completion_code_expires_after_five_minutes(client, advance_time):
    code = await get_completion_code(client)
    advance_time(minutes=6)

    assert (await complete_link(client, code)).status_code == 404


async def test_completion_for_a_user_deleted_meanwhile_is_401(client, upstream):
    async def delete_account(_request):
        await client.delete("/account")
        tokens = {"access_token": "access", "refresh_token": "refresh", "expires_in": 3600}
        return httpx.Response(200, json=tokens)

    upstream["token"].side_effect = delete_account

    response = await complete_link(client, await get_completion_code(client))

    assert response.status_code == 401


async def test_state_is_single_use(client):
    consent_url = await start_link(client)
    await send_callback(client, consent_url)

    assert_field_error(await send_callback(client, consent_url), "state")


@pytest.mark.parametrize("path", ["/seller-link/callback", "/auth/callback"])
async def test_unknown_state_shows_a_browser_a_page(anonymous_client, path):
    response = await anonymous_client.get(f"{path}?state=unknown", headers={"Accept": "text/html"})

    assert response.status_code == 422
    assert "<h1>This page has expired</h1>" in response.text


async def test_late_callback_returns_to_the_app_with_an_error(client, advance_time):
    consent_url = await start_link(client)
    advance_time(minutes=31)

    response = await send_callback(client, consent_url)

    assert response.headers["Location"] == "aisleworth://callback?error=link_failed"


@pytest.mark.parametrize(
    ("query", "expected_error"),
    [({"error": "access_denied"}, "access_denied"), ({"selling_partner_id": "A1"}, "link_failed")],
)
async def test_callback_without_consent_returns_an_error(client, query, expected_error):
    response = await send_callback(client, await start_link(client), query)

    assert response.headers["Location"] == f"aisleworth://callback?error={expected_error}"


async def test_callback_sends_no_referrer(client):
    response = await send_callback(client, await start_link(client))

    assert response.headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize(
    "query", ["SELECT t::text FROM consent_grants t", "SELECT t::text FROM seller_links t"]
)
async def test_amazon_code_and_refresh_token_are_stored_encrypted(client, context, query):
    await complete_link(client, await get_completion_code(client))
    await get_completion_code(client)

    async with context.database() as session:
        row_text = await session.scalar(text(query))

    assert "amazon-code" not in row_text


async def test_unlinking_returns_to_the_operator_token(amazon, linked_client):
    link = (await linked_client.delete("/seller-link")).json()
    await linked_client.get(f"/products/by-upc/{UPC}")

    [request] = amazon.get_requests("searchCatalogItems")
    assert link["status"] == "unlinked"
    assert request.headers["x-amz-access-token"] == "access-operator-refresh-token"


@pytest.mark.parametrize("model", [ConsentRequestRecord, ConsentGrantRecord])
@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(1, 1), (31, 0)])
async def test_purge_deletes_only_expired_consents(
    client, context, advance_time, model, age_minutes, expected_row_count
):
    await start_link(client)
    await get_completion_code(client)
    advance_time(minutes=age_minutes)

    await purge_expired_consents(context)

    assert len(await read_rows(context, model)) == expected_row_count
