from datetime import UTC, datetime, timedelta

import pytest
from structlog.testing import capture_logs

from aisleworth.catalog.rank_history.jobs import log_backlog, take_due_snapshots
from aisleworth.catalog.rank_history.models import TrackedProductRecord
from tests.amazon.bodies import build_asin

US = "ATVPDKIKX0DER"
CANADA = "A2EUQ1WTGCTBG2"


@pytest.fixture
def add_due_products(context):
    async def add(marketplace_id, product_count, *, due_for=timedelta()):
        due_at = datetime.now(UTC) - due_for
        async with context.database.begin() as session:
            session.add_all(
                TrackedProductRecord(
                    marketplace_id=marketplace_id,
                    asin=build_asin(index),
                    next_snapshot_at=due_at,
                    last_lookup_date=due_at.date(),
                )
                for index in range(product_count)
            )

    return add


def get_catalog_parameters(amazon, name):
    return [request.url.params[name] for request in amazon.get_requests("searchCatalogItems")]


async def test_marketplaces_take_turns(amazon, amazon_client, add_due_products):
    await add_due_products(US, 60)
    await add_due_products(CANADA, 20)

    await take_due_snapshots(amazon_client)

    assert get_catalog_parameters(amazon, "marketplaceIds") == [US, CANADA, US, US]


async def test_most_recently_looked_up_product_is_first(
    amazon, amazon_client, client, add_due_products
):
    amazon.add_products(60)
    await add_due_products(US, 60, due_for=timedelta(days=3))
    await client.get(f"/products/{build_asin(30)}")
    amazon.calls.clear()

    await take_due_snapshots(amazon_client)

    assert get_catalog_parameters(amazon, "identifiers")[0].startswith(build_asin(30))


@pytest.mark.parametrize(
    ("due_hours", "expected_level", "expected_overdue_count"), [(23, "info", 0), (25, "warning", 3)]
)
async def test_backlog_is_a_warning_once_products_miss_a_day(
    context, add_due_products, due_hours, expected_level, expected_overdue_count
):
    await add_due_products(CANADA, 3, due_for=timedelta(hours=due_hours))

    with capture_logs() as logs:
        await log_backlog(context.database)

    assert logs == [
        {
            "event": "snapshot_backlog",
            "log_level": expected_level,
            "marketplace_id": CANADA,
            "due_count": 3,
            "overdue_count": expected_overdue_count,
        }
    ]
