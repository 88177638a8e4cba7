OFFERS_PATH = (
    "/dev/amazon/products/pricing/v0/items/B0DEMO0001/offers"
    "?MarketplaceId=ATVPDKIKX0DER&ItemCondition=New"
)


async def get_offers_status(dev_client, seller_id="A1SELLER"):
    headers = {"x-amz-access-token": f"Atza|{seller_id}"}
    return (await dev_client.get(OFFERS_PATH, headers=headers)).status_code


async def test_patch_keeps_the_other_switches(dev_client):
    await dev_client.patch("/dev/switches", json={"approvalGranted": True})

    response = await dev_client.patch("/dev/switches", json={"upstreamLatencyMs": 300})

    assert response.json()["approvalGranted"] is True


async def test_unknown_switch_is_refused(dev_client):
    assert (await dev_client.patch("/dev/switches", json={"offline": True})).status_code == 422


async def test_failing_operations_restricts_a_fault(dev_client):
    switches = {"upstream429": True, "failingOperations": ["getCatalogItem"]}
    await dev_client.patch("/dev/switches", json=switches)

    assert await get_offers_status(dev_client) == 200


async def test_real_rate_limits_apply_per_seller(dev_client):
    await dev_client.patch("/dev/switches", json={"realRateLimits": True})

    statuses = [await get_offers_status(dev_client, seller_id) for seller_id in ("A1", "A1", "A2")]

    assert statuses == [200, 429, 200]


async def test_counts_calls_by_operation(dev_client):
    await get_offers_status(dev_client)

    assert (await dev_client.get("/dev/calls")).json() == {"getItemOffers": 1}


async def test_session_can_have_a_linked_seller(dev_client, sign_in):
    await sign_in("seller@example.com", linkedMarketplaceId="A2EUQ1WTGCTBG2")

    link = (await dev_client.get("/account")).json()["sellerLink"]

    assert (link["status"], link["currency"]) == ("linked", "CAD")
