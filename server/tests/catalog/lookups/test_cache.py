import asyncio
from collections import Counter

import pytest

from aisleworth.catalog.products.jobs import purge_stale_caches
from aisleworth.catalog.products.models import CachedResponseRecord
from aisleworth.core.single_flight import SingleFlight
from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import ASIN, UPC, build_item, build_offer
from tests.catalog.caches import CACHE_MODELS, age_caches
from tests.queries import count_rows


@pytest.fixture(autouse=True)
def product(amazon):
    return amazon.add_product()


async def scan_product(client):
    await client.get(f"/products/by-upc/{UPC}")
    return (await client.get(f"/products/{ASIN}")).json()


async def test_cached_detail_equals_the_fetched_one(client):
    assert await scan_product(client) == await scan_product(client)


@pytest.mark.parametrize(("age_minutes", "expected_call_count"), [(59, 0), (61, 3)])
async def test_cache_lasts_one_hour(amazon, client, context, age_minutes, expected_call_count):
    await scan_product(client)
    await age_caches(context, minutes=age_minutes)
    amazon.calls.clear()

    await scan_product(client)

    assert len(amazon.calls) == expected_call_count


async def test_fetched_at_is_that_of_the_oldest_part(client, context):
    await client.get(f"/products/by-upc/{UPC}")
    await age_caches(context, minutes=30)
    [catalog_product] = (await client.get(f"/products/by-upc/{UPC}")).json()["products"]

    detail = await scan_product(client)

    assert detail["fetchedAt"] == catalog_product["fetchedAt"]


async def test_upc_and_ean_forms_of_a_label_share_one_entry(amazon, client):
    await client.get("/products/by-upc/050000463916")
    await client.get("/products/by-upc/0050000463916")

    assert len(amazon.calls) == 1


async def test_concurrent_scans_share_their_calls(amazon, client):
    await asyncio.gather(*(scan_product(client) for _ in range(8)))

    assert len(amazon.calls) == 3


async def test_details_in_separate_processes_share_their_calls(amazon, client, monkeypatch):
    await client.get(f"/products/by-upc/{UPC}")
    amazon.calls.clear()
    # Separate processes share only the database.
    monkeypatch.setattr(SingleFlight, "run", lambda _self, _key, load: load())

    await asyncio.gather(*(client.get(f"/products/{ASIN}") for _ in range(3)))

    assert amazon.get_operations() == ["getItemOffers", "getMyFeesEstimateForASIN"]


async def test_concurrent_batches_share_their_calls(amazon, linked_client):
    request = {"codes": amazon.add_products(20)}

    await asyncio.gather(*(linked_client.post("/products/batch", json=request) for _ in range(3)))

    assert Counter(amazon.get_operations()) == {
        "searchCatalogItems": 1,
        "getCompetitivePricing": 1,
        "getMyFeesEstimates": 1,
        "getListingsRestrictions": 20,
    }


async def test_sellers_share_only_the_catalog(amazon, linked_client, other_client):
    await scan_product(linked_client)
    amazon.calls.clear()

    await scan_product(other_client)

    assert amazon.get_operations() == ["getItemOffers", "getMyFeesEstimateForASIN"]


async def test_failed_fee_call_is_not_cached(amazon, client):
    amazon.override_response("getMyFeesEstimateForASIN", 500)
    await scan_product(client)
    amazon.intercept_call = None

    detail = await scan_product(client)

    assert detail["feeEstimate"]["total"] == "6.00"


async def test_changing_marketplace_shows_no_cached_figure(
    amazon, linked_client, user, link_seller
):
    await scan_product(linked_client)
    await link_seller(user, marketplace_id=MarketplaceId.CA)
    amazon.add_product(build_item(rank=700), offers=[build_offer(35)])

    detail = await scan_product(linked_client)

    assert (detail["currency"], detail["price"], detail["currentRank"]) == ("CAD", "35.00", 700)
    assert detail["listingUrl"] == "https://www.amazon.ca/dp/B0TEST0001"


async def test_unlinking_deletes_the_cached_responses(linked_client, context):
    await scan_product(linked_client)

    await linked_client.delete("/seller-link")

    assert await count_rows(context, CachedResponseRecord) == 0


async def test_unlinking_during_a_lookup_caches_nothing(amazon, linked_client, context):
    async def unlink_seller(_operation, _request):
        await linked_client.delete("/seller-link")

    amazon.intercept_call = unlink_seller

    response = await linked_client.get(f"/products/{ASIN}")

    assert response.status_code == 200
    assert await count_rows(context, CachedResponseRecord) == 0


@pytest.mark.parametrize(
    ("age_minutes", "expected"), [(59, [2, 1, 2]), (120, [2, 0, 0]), (181 * 24 * 60, [0, 0, 0])]
)
async def test_purge_deletes_only_stale_rows(client, context, age_minutes, expected):
    await scan_product(client)
    await age_caches(context, minutes=age_minutes)

    await purge_stale_caches(context)

    assert [await count_rows(context, model) for model in CACHE_MODELS] == expected
