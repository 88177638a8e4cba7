import pytest


async def test_new_account_is_unlinked(client, user):
    response = await client.get("/account")

    assert response.json() == {
        "id": str(user.id),
        "email": "reseller@example.com",
        "canEmailExports": True,
        "sellerLink": {
            "status": "unlinked",
            "marketplaceId": "ATVPDKIKX0DER",
            "currency": "USD",
            "sellerId": None,
            "linkedAt": None,
        },
    }


@pytest.mark.parametrize("mail_sender", [None])
async def test_exports_cannot_be_emailed_without_smtp(client):
    assert (await client.get("/account")).json()["canEmailExports"] is False


async def test_exports_cannot_be_emailed_to_an_unverified_address(create_user, create_client):
    client = await create_client(await create_user(is_email_verified=False))

    assert (await client.get("/account")).json()["canEmailExports"] is False
