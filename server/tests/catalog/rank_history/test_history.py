from datetime import date

import pytest

from aisleworth.catalog.rank_history.models import RankSnapshotRecord
from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import ASIN, build_item, build_offer


@pytest.fixture
def add_snapshot(context):
    async def add(day, *, rank=100, price=None, marketplace_id=MarketplaceId.US):
        key = {"marketplace_id": marketplace_id, "asin": ASIN, "date": date.fromisoformat(day)}
        async with context.database.begin() as session:
            session.add(RankSnapshotRecord(**key, rank=rank, price=price))

    return add


async def get_history(client):
    return (await client.get(f"/products/{ASIN}/rank-history")).json()


async def test_history_summarizes_the_days_that_have_data(client, add_snapshot):
    await add_snapshot("2027-03-31", rank=600, price="20.01")
    await add_snapshot("2027-03-20", rank=100, price="20.00")
    await add_snapshot("2027-03-25", rank=201)

    assert await get_history(client) == {
        "asin": ASIN,
        "currency": "USD",
        "startDate": "2027-01-01",
        "endDate": "2027-03-31",
        "dayCount": 3,
        "spanDays": 12,
        "averageRank": 300,
        "minRank": 100,
        "maxRank": 600,
        "priceDayCount": 2,
        "averagePrice": "20.01",
        "minPrice": "20.00",
        "maxPrice": "20.01",
        "snapshots": [
            {"date": "2027-03-20", "rank": 100, "price": "20.00"},
            {"date": "2027-03-25", "rank": 201, "price": None},
            {"date": "2027-03-31", "rank": 600, "price": "20.01"},
        ],
    }


async def test_history_covers_90_days_including_today(client, add_snapshot):
    await add_snapshot("2026-12-31")
    await add_snapshot("2027-01-01")

    history = await get_history(client)

    assert (history["dayCount"], history["spanDays"]) == (1, 90)


async def test_history_of_another_marketplace_is_not_shown(client, add_snapshot):
    await add_snapshot("2027-03-31", marketplace_id=MarketplaceId.CA)

    history = await get_history(client)

    assert (history["dayCount"], history["spanDays"], history["averageRank"]) == (0, 0, None)


async def test_lookup_records_todays_rank_and_buy_box(amazon, client):
    amazon.add_product()

    await client.get(f"/products/{ASIN}")

    assert (await get_history(client))["snapshots"] == [
        {"date": "2027-03-31", "rank": 18_420, "price": "25.00"}
    ]


@pytest.mark.parametrize(
    ("condition", "offer"),
    [
        ("new", build_offer(18)),
        ("used_good", build_offer(9, subcondition="good", IsBuyBoxWinner=True)),
    ],
)
async def test_only_a_new_buy_box_price_is_recorded(amazon, client, condition, offer):
    amazon.add_product(offers=[offer])

    await client.get(f"/products/{ASIN}", params={"condition": condition})

    assert (await get_history(client))["snapshots"][0]["price"] is None


async def test_unranked_product_has_no_snapshot(amazon, client):
    amazon.add_product(build_item(rank=None))

    await client.get(f"/products/{ASIN}")

    assert (await get_history(client))["snapshots"] == []


async def test_history_requested_before_the_detail_includes_today(amazon, client):
    amazon.add_product()
    await client.get("/products/search?q=tiles")

    assert (await get_history(client))["dayCount"] == 1


async def test_detail_summarizes_the_history_including_today(amazon, client, add_snapshot):
    amazon.add_product(build_item(rank=100))
    await add_snapshot("2026-12-31", rank=9000, price="99.00")
    await add_snapshot("2027-03-01", rank=800, price="20.01")
    await add_snapshot("2027-03-02", rank=300)

    detail = (await client.get(f"/products/{ASIN}")).json()

    assert detail["history"] == {
        "averagePrice": "22.51",
        "priceDayCount": 2,
        "averageRank": 400,
        "rankDayCount": 3,
        "recentAverageRank": 200,
        "recentRankDayCount": 2,
        "recentSalesEstimate": None,
    }


@pytest.mark.parametrize(("day_count", "expected"), [(13, None), (14, 411)])
async def test_recent_sales_estimate_needs_14_days(
    amazon, client, add_snapshot, day_count, expected
):
    amazon.add_product(build_item(rank=5420))
    for day in range(18, 17 + day_count):
        await add_snapshot(f"2027-03-{day}", rank=19_420)

    detail = (await client.get(f"/products/{ASIN}")).json()

    assert detail["history"]["recentSalesEstimate"] == expected
