import jwt
import pytest

from aisleworth.auth.sign_ins import create_sign_in


@pytest.fixture
async def tokens(context, user):
    return await create_sign_in(context, user_id=user.id)


@pytest.fixture
def rotate_token(anonymous_client):
    async def rotate(refresh_token):
        """Return the successor of `refresh_token`, or None if it is rejected."""
        body = {"refreshToken": refresh_token}
        response = await anonymous_client.post("/auth/refresh", json=body)
        return None if response.status_code == 401 else response.json()["refreshToken"]

    return rotate


@pytest.fixture
def get_api_status(anonymous_client):
    async def get_status(access_token):
        headers = {"Authorization": f"Bearer {access_token}"}
        return (await anonymous_client.get("/parameters", headers=headers)).status_code

    return get_status


async def test_refresh_returns_a_working_access_token(anonymous_client, tokens, get_api_status):
    body = {"refreshToken": tokens.refresh_token}

    response = await anonymous_client.post("/auth/refresh", json=body)

    assert await get_api_status(response.json()["accessToken"]) == 200


async def test_last_used_token_works_again_after_a_lost_response(tokens, rotate_token):
    await rotate_token(tokens.refresh_token)

    assert await rotate_token(tokens.refresh_token) is not None


@pytest.mark.parametrize("successor_index", [0, 1])
async def test_any_direct_successor_is_accepted(tokens, rotate_token, successor_index):
    successors = [await rotate_token(tokens.refresh_token) for _ in range(2)]

    assert await rotate_token(successors[successor_index]) is not None


async def test_superseded_token_revokes_the_sign_in(tokens, rotate_token):
    newest_token = await rotate_token(await rotate_token(tokens.refresh_token))

    results = [await rotate_token(tokens.refresh_token), await rotate_token(newest_token)]

    assert results == [None, None]


async def test_sibling_of_a_used_successor_revokes_the_sign_in(tokens, rotate_token):
    successor, sibling = [await rotate_token(tokens.refresh_token) for _ in range(2)]
    newest_token = await rotate_token(successor)

    assert [await rotate_token(sibling), await rotate_token(newest_token)] == [None, None]


async def test_unknown_token_is_rejected(rotate_token):
    assert await rotate_token("unknown") is None


async def test_sign_in_expires_after_90_idle_days(tokens, rotate_token, advance_time):
    advance_time(days=91)

    assert await rotate_token(tokens.refresh_token) is None


async def test_refresh_extends_the_sign_in(tokens, rotate_token, advance_time):
    advance_time(days=89)
    successor = await rotate_token(tokens.refresh_token)

    advance_time(days=89)

    assert await rotate_token(successor) is not None


async def test_sign_out_revokes_both_tokens(anonymous_client, tokens, rotate_token, get_api_status):
    await anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert await get_api_status(tokens.access_token) == 401
    assert await rotate_token(tokens.refresh_token) is None


async def test_sign_out_keeps_the_users_other_sign_ins(client, tokens):
    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await client.get("/parameters")).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
async def test_access_token_lasts_15_minutes(
    tokens, get_api_status, advance_time, minutes, expected_status
):
    advance_time(minutes=minutes)

    assert await get_api_status(tokens.access_token) == expected_status


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_access_token_without_the_servers_signature_is_rejected(
    tokens, get_api_status, key, algorithm
):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})

    assert await get_api_status(jwt.encode(claims, key, algorithm)) == 401
