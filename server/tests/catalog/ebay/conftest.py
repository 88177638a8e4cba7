from datetime import UTC, datetime

import pytest

from aisleworth.catalog.products.models import CodeMatchRecord, ProductRecord
from aisleworth.marketplaces import MarketplaceId
from tests.catalog.ebay.factories import ASIN, build_page

BROWSE_URL = "https://ebay.test/buy/browse/v1"


@pytest.fixture(autouse=True)
def token_route(upstream):
    return upstream.post("https://ebay.test/identity/v1/oauth2/token").respond(
        json={"access_token": "ebay-token", "expires_in": 7200}
    )


@pytest.fixture(autouse=True)
def search_route(upstream):
    return upstream.get(f"{BROWSE_URL}/item_summary/search").respond(json=build_page("20.00"))


@pytest.fixture(autouse=True)
def item_route(upstream):
    return upstream.get(url__startswith=f"{BROWSE_URL}/item/").respond(json={})


@pytest.fixture
def get_summary(context, client):
    """Requests the summary of a product that is in the catalog cache, so Amazon is not called."""

    async def get(*, client=client, condition="new", **product_overrides):
        product = {
            "marketplace_id": MarketplaceId.US,
            "asin": ASIN,
            "gtins": ["00036000291452"],
            "title": "Magnetic Tiles",
            "fetched_at": datetime.now(UTC),
        } | product_overrides
        async with context.database.begin() as session:
            row = await session.merge(ProductRecord(**product))
            match = {"code": row.asin, "asins": [row.asin], "fetched_at": row.fetched_at}
            await session.merge(CodeMatchRecord(marketplace_id=row.marketplace_id, **match))
        return await client.get(f"/products/{product['asin']}/ebay?condition={condition}")

    return get
