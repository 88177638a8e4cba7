import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.assertions import assert_field_error
from tests.fixtures.identity_providers import CODE_VERIFIER, get_last_form, get_redirect_query

FAILURE_QUERY = {"state": "app-state", "error": "sign_in_failed"}


async def redeem_code(client, code, code_verifier=CODE_VERIFIER):
    return await client.post("/auth/session", json={"code": code, "codeVerifier": code_verifier})


async def test_browser_returns_to_the_app_with_only_its_state_and_a_code(google):
    response = await google.send_callback(await google.start_sign_in(), code="provider-code")

    code = get_redirect_query(response)["code"]
    assert response.headers["Location"] == f"aisleworth://callback?state=app-state&code={code}"


@pytest.mark.parametrize("redirect_uri", ["https://other.test/", "aisleworth://callback/extra"])
async def test_start_rejects_an_unlisted_redirect_uri(google, redirect_uri):
    response = await google.start_sign_in(redirectUri=redirect_uri)

    assert_field_error(response, "redirectUri")


async def test_code_exchange_sends_the_verifier_of_the_servers_challenge(google):
    start_response = await google.start_sign_in()

    await google.send_callback(start_response, code="provider-code")

    code_challenge = create_s256_code_challenge(get_last_form(google.token_route)["code_verifier"])
    assert code_challenge == get_redirect_query(start_response)["code_challenge"]


async def test_cancellation_returns_access_denied(google):
    response = await google.send_callback(await google.start_sign_in(), error="access_denied")

    assert get_redirect_query(response) == {"state": "app-state", "error": "access_denied"}


async def test_other_provider_error_returns_sign_in_failed(google):
    response = await google.send_callback(await google.start_sign_in(), error="server_error")

    assert get_redirect_query(response) == FAILURE_QUERY


async def test_failed_discovery_returns_sign_in_failed(google):
    google.discovery_route.respond(503)

    assert get_redirect_query(await google.start_sign_in()) == FAILURE_QUERY


@pytest.mark.parametrize(
    ("status_code", "text"), [(400, '{"error": "invalid_grant"}'), (200, "<html>"), (503, "")]
)
async def test_failed_code_exchange_returns_sign_in_failed(google, status_code, text):
    google.token_route.respond(status_code, text=text)

    assert await google.authorize_user() == FAILURE_QUERY


@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://other.test"}, {"aud": "other-client"}, {"nonce": "other"}, {"exp": 1}],
    ids=str,
)
async def test_id_token_with_an_invalid_claim_is_refused(google, claims):
    google.claim_overrides = claims

    assert await google.authorize_user() == FAILURE_QUERY


async def test_id_token_signed_by_another_key_is_refused(google):
    google.signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert await google.authorize_user() == FAILURE_QUERY


async def test_callback_state_is_single_use(google):
    start_response = await google.start_sign_in()
    await google.send_callback(start_response, code="provider-code")

    response = await google.send_callback(start_response, code="provider-code")

    assert_field_error(response, "state")


async def test_callback_after_30_minutes_returns_sign_in_failed(google, advance_time):
    start_response = await google.start_sign_in()
    advance_time(minutes=31)

    response = await google.send_callback(start_response, code="provider-code")

    assert get_redirect_query(response) == FAILURE_QUERY


async def test_code_is_single_use(google, anonymous_client):
    code = (await google.authorize_user())["code"]

    responses = [await redeem_code(anonymous_client, code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


async def test_code_expires_after_60_seconds(google, anonymous_client, advance_time):
    code = (await google.authorize_user())["code"]
    advance_time(seconds=61)

    assert (await redeem_code(anonymous_client, code)).status_code == 401


async def test_code_needs_the_matching_verifier(google, anonymous_client):
    code = (await google.authorize_user())["code"]

    assert (await redeem_code(anonymous_client, code, "x" * 43)).status_code == 401
