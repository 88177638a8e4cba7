import pytest

from tests.fixtures.identity_providers import enable_apple


async def test_new_account_is_unlinked(client, user):
    response = await client.get("/account")

    assert response.json() == {
        "id": str(user.id),
        "email": "reseller@example.com",
        "identityProvider": "google",
        "canEmailExports": True,
        "sellerLink": {
            "status": "unlinked",
            "marketplaceId": "ATVPDKIKX0DER",
            "currency": "USD",
            "sellerId": None,
            "linkedAt": None,
        },
    }


@enable_apple
async def test_account_names_apple_as_its_provider(apple, anonymous_client):
    response = await anonymous_client.get("/account", headers=await apple.sign_in())

    assert response.json()["identityProvider"] == "apple"


@pytest.mark.parametrize("mail_sender", [None])
async def test_exports_cannot_be_emailed_without_smtp(client):
    assert (await client.get("/account")).json()["canEmailExports"] is False


async def test_exports_cannot_be_emailed_to_an_unverified_address(create_user, create_client):
    client = await create_client(await create_user(is_email_verified=False))

    assert (await client.get("/account")).json()["canEmailExports"] is False
