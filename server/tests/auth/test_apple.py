import jwt
from sqlalchemy import select

from aisleworth.auth.models import UserRecord
from tests.fixtures.identity_providers import (
    APPLE_CLIENT_KEY,
    enable_apple,
    get_last_form,
    get_redirect_query,
)


async def test_sign_in_fails_when_apple_is_not_configured(apple):
    response = await apple.start_sign_in()

    assert get_redirect_query(response) == {"state": "app-state", "error": "sign_in_failed"}


@enable_apple
async def test_authorization_request_asks_for_a_form_post(apple):
    response = await apple.start_sign_in()

    assert get_redirect_query(response)["response_mode"] == "form_post"


@enable_apple
async def test_authorization_request_asks_for_the_email_scope_alone(apple):
    response = await apple.start_sign_in()

    assert get_redirect_query(response)["scope"] == "email"


async def test_apple_is_not_listed_without_its_settings(anonymous_client):
    assert (await anonymous_client.get("/auth/providers")).json() == {"providers": ["google"]}


@enable_apple
async def test_apple_is_listed_with_its_settings(anonymous_client):
    response = await anonymous_client.get("/auth/providers")

    assert response.json() == {"providers": ["google", "apple"]}


@enable_apple
async def test_client_secret_is_an_es256_jwt_of_the_team(apple):
    await apple.sign_in()

    secret = jwt.decode_complete(
        get_last_form(apple.token_route)["client_secret"],
        APPLE_CLIENT_KEY.public_key(),
        algorithms=["ES256"],
        audience="https://apple.test",
        subject="apple-client-id",
    )
    assert (secret["header"]["kid"], secret["payload"]["iss"]) == ("apple-key-id", "apple-team-id")


@enable_apple
async def test_cancellation_returns_access_denied(apple):
    start_response = await apple.start_sign_in()

    response = await apple.send_callback(start_response, error="user_cancelled_authorize")

    assert get_redirect_query(response)["error"] == "access_denied"


@enable_apple
async def test_refresh_token_is_stored_encrypted(apple, context):
    await apple.sign_in()

    async with context.database() as session:
        ciphertext = await session.scalar(select(UserRecord.encrypted_apple_refresh_token))
    assert context.cipher.decrypt(ciphertext) == "provider-refresh-token"
