from aisleworth.marketplaces import MarketplaceId


async def estimate_sales(client, *category_ranks):
    ranks = [{"category": category, "rank": rank} for category, rank in category_ranks]
    response = await client.post("/categories/sales-estimates", json={"ranks": ranks})
    return [estimate["salesEstimate"] for estimate in response.json()["estimates"]]


async def test_categories_lists_each_curve_category_once(client):
    categories = (await client.get("/categories")).json()["categories"]

    assert len(categories) == 25
    assert categories[:2] == ["Appliances", "Arts, Crafts & Sewing"]


async def test_sales_estimates_follow_the_request(client):
    estimates = await estimate_sales(
        client, ("Toys & Games", 150_000), ("Handmade", 1), ("Toys & Games", 18_420)
    )

    assert estimates == [49, None, 411]


async def test_canada_has_a_curve_for_beauty_only(client, user, link_seller):
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    estimates = await estimate_sales(client, ("Beauty & Personal Care", 1000), ("Books", 1000))

    assert estimates == [1269, None]
