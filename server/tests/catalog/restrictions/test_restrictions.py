import pytest

from aisleworth.catalog.products.jobs import purge_stale_caches
from tests.amazon.bodies import APPROVAL_URL, ASIN, build_reason
from tests.catalog.caches import age_caches

APPROVAL_REASON = build_reason("APPROVAL_REQUIRED", message="You need approval.", url=APPROVAL_URL)


async def get_restriction(client, **query):
    return (await client.get(f"/products/{ASIN}/restriction", params=query)).json()


async def test_unlinked_user_gets_unknown(client):
    restriction = await get_restriction(client)

    assert (restriction["status"], restriction["sellerLinkStatus"]) == ("unknown", "unlinked")


@pytest.mark.parametrize(
    ("reasons", "expected"),
    [
        ([], "allowed"),
        ([APPROVAL_REASON], "approval_available"),
        ([build_reason("APPROVAL_REQUIRED")], "restricted"),
        ([build_reason("APPROVAL_REQUIRED", url="http://amazon.test/approval")], "restricted"),
        ([build_reason("NOT_ELIGIBLE")], "restricted"),
        ([build_reason("UNLISTED_CODE")], "restricted"),
        ([build_reason("ASIN_NOT_FOUND")], "unknown"),
    ],
)
async def test_reasons_determine_the_status(amazon, linked_client, reasons, expected):
    amazon.add_product(reasons=reasons)

    assert (await get_restriction(linked_client))["status"] == expected


async def test_approval_has_amazons_reason_and_link(amazon, linked_client):
    amazon.add_product(reasons=[APPROVAL_REASON])

    restriction = await get_restriction(linked_client)

    assert restriction["reasonText"] == "You need approval."
    assert restriction["approvalUrl"] == APPROVAL_URL


async def test_worst_reason_wins(amazon, linked_client):
    amazon.add_product(reasons=[APPROVAL_REASON, build_reason("NOT_ELIGIBLE", message="Closed.")])

    restriction = await get_restriction(linked_client)

    assert (restriction["status"], restriction["reasonText"]) == ("restricted", "Closed.")
    assert restriction["approvalUrl"] is None


async def test_each_condition_is_checked_for_the_linked_seller(amazon, linked_client):
    amazon.add_product()

    await get_restriction(linked_client)
    await get_restriction(linked_client, condition="used_good")

    queries = [request.url.params for request in amazon.get_requests("getListingsRestrictions")]
    assert [(query["sellerId"], query["conditionType"]) for query in queries] == [
        ("SELLER1", "new_new"),
        ("SELLER1", "used_good"),
    ]


async def test_refresh_replaces_the_cached_answer(amazon, linked_client):
    product = amazon.add_product(reasons=[build_reason("NOT_ELIGIBLE")])
    await get_restriction(linked_client)
    product.reasons = []

    statuses = [
        (await get_restriction(linked_client, refresh=refresh))["status"]
        for refresh in (False, True, False)
    ]

    assert statuses == ["restricted", "allowed", "allowed"]


async def test_answer_is_not_shared_between_sellers(
    amazon, linked_client, other_client, other_user, link_seller
):
    await link_seller(other_user, seller_id="SELLER2")
    product = amazon.add_product()
    await get_restriction(linked_client)
    product.reasons = [build_reason("NOT_ELIGIBLE")]

    assert (await get_restriction(other_client))["status"] == "restricted"


async def test_rescan_sees_an_approval_granted_since(amazon, linked_client):
    product = amazon.add_product(reasons=[APPROVAL_REASON])
    await get_restriction(linked_client)
    product.reasons = []

    assert (await get_restriction(linked_client))["status"] == "allowed"


async def test_expired_link_gives_the_last_known_restriction(amazon, linked_client, context):
    amazon.add_product(reasons=[build_reason("NOT_ELIGIBLE")])
    await get_restriction(linked_client)
    await age_caches(context, days=20)
    await purge_stale_caches(context)
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    # The first request finds the revocation, and the second starts with an expired link.
    for _ in range(2):
        restriction = await get_restriction(linked_client)

        assert (restriction["status"], restriction["sellerLinkStatus"]) == ("restricted", "expired")
