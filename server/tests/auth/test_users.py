import pytest

from tests.fixtures.identity_providers import enable_apple


async def sign_in_and_get_account(provider):
    response = await provider.browser.get("/account", headers=await provider.sign_in())
    return response.json()


async def test_same_subject_with_a_new_address_is_the_same_user(google):
    first_account = await sign_in_and_get_account(google)
    google.claim_overrides = {"email": "renamed@example.com"}

    account = await sign_in_and_get_account(google)

    assert (account["id"], account["email"]) == (first_account["id"], "renamed@example.com")


async def test_same_address_with_another_subject_is_another_user(google):
    first_account = await sign_in_and_get_account(google)
    google.claim_overrides = {"sub": "subject-2"}

    assert (await sign_in_and_get_account(google))["id"] != first_account["id"]


@enable_apple
async def test_same_subject_at_another_issuer_is_another_user(google, apple):
    google_account = await sign_in_and_get_account(google)

    assert (await sign_in_and_get_account(apple))["id"] != google_account["id"]


async def test_id_token_without_an_address_keeps_the_stored_one(google):
    await google.sign_in()
    google.claim_overrides = {"email": ""}

    assert (await sign_in_and_get_account(google))["email"] == "reseller@example.com"


@enable_apple
@pytest.mark.parametrize(("claim", "expected"), [("true", True), ("false", False)])
async def test_email_verified_may_be_a_string(apple, claim, expected):
    apple.claim_overrides = {"email_verified": claim}

    assert (await sign_in_and_get_account(apple))["canEmailExports"] is expected
