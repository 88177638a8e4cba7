import asyncio
from unittest.mock import patch

import pytest

from aisleworth.core.mail import MailDeliveryError
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.jobs import send_expiry_notices
from tests.amazon.bodies import ASIN, build_denial

RESTRICTION_PATH = f"/products/{ASIN}/restriction"


@pytest.fixture(autouse=True)
def product(amazon):
    return amazon.add_product()


@pytest.fixture
def expire_link(amazon, link_seller, create_client):
    async def expire(user):
        await link_seller(user)
        amazon.revoked_refresh_tokens.add("refresh-SELLER1")
        client = await create_client(user)
        await asyncio.gather(client.get(f"/products/{ASIN}"), client.get(RESTRICTION_PATH))

    return expire


async def get_link_status(client):
    return (await client.get("/account")).json()["sellerLink"]["status"]


async def test_revocation_expires_the_link_despite_a_cached_access_token(amazon, linked_client):
    await linked_client.get(RESTRICTION_PATH)
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    await linked_client.get(f"/products/{ASIN}")

    assert await get_link_status(linked_client) == "expired"


async def test_revoked_token_does_not_expire_the_relink_that_replaced_it(
    amazon, linked_client, user, link_seller
):
    async def relink_during_call(_operation, _request):
        await link_seller(user)
        amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    amazon.intercept_call = relink_during_call

    await linked_client.get(RESTRICTION_PATH)

    assert await get_link_status(linked_client) == "linked"


async def test_lookup_falls_back_to_the_operator_in_the_same_marketplace(
    amazon, client, user, link_seller
):
    await link_seller(user, marketplace_id=MarketplaceId.CA)
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    detail = (await client.get(f"/products/{ASIN}")).json()

    assert (detail["price"], detail["currency"]) == ("25.00", "CAD")


async def test_restriction_never_falls_back_to_the_operator(amazon, linked_client):
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    restriction = (await linked_client.get(RESTRICTION_PATH)).json()

    assert (restriction["status"], restriction["sellerLinkStatus"]) == ("unknown", "expired")


async def test_invalid_client_keeps_the_link(upstream, linked_client):
    upstream["token"].respond(401, json={"error": "invalid_client"})

    response = await linked_client.get(RESTRICTION_PATH)

    assert (response.status_code, await get_link_status(linked_client)) == (502, "linked")


async def test_missing_role_keeps_the_link(amazon, linked_client):
    amazon.override_response("getListingsRestrictions", 403, build_denial(""))

    response = await linked_client.get(RESTRICTION_PATH)

    assert (response.status_code, await get_link_status(linked_client)) == (502, "linked")


async def test_revoked_operator_token_is_an_upstream_failure(amazon, client):
    amazon.revoked_refresh_tokens.add("operator-refresh-token")

    assert (await client.get(f"/products/{ASIN}")).status_code == 502


async def test_expiry_sends_one_notice(context, user, expire_link, sent_mail, advance_time):
    await expire_link(user)

    await asyncio.gather(send_expiry_notices(context), send_expiry_notices(context))
    advance_time(days=1)
    await send_expiry_notices(context)

    assert [(mail.recipient, mail.subject) for mail in sent_mail] == [
        ("reseller@example.com", "Relink your Amazon account")
    ]


async def test_expiry_after_a_relink_sends_another_notice(context, user, expire_link, sent_mail):
    for _ in range(2):
        await expire_link(user)
        await send_expiry_notices(context)

    assert len(sent_mail) == 2


async def test_unverified_address_gets_no_notice(context, create_user, expire_link, sent_mail):
    await expire_link(await create_user(is_email_verified=False))

    await send_expiry_notices(context)

    assert sent_mail == []


async def test_undelivered_notice_is_retried(context, user, expire_link, sent_mail, advance_time):
    await expire_link(user)
    with patch.object(context.mail_sender, "send_mail", side_effect=MailDeliveryError("Refused")):
        await send_expiry_notices(context)
    advance_time(minutes=16)

    await send_expiry_notices(context)

    assert len(sent_mail) == 1
