import pytest

from aisleworth.sales.jobs import run_due_imports
from tests.fixtures.buy_lists import request_json
from tests.sales.bodies import get_past_date
from tests.sales.fake import FakeSeller


@pytest.fixture(autouse=True)
def fake_token_endpoint(amazon):
    return amazon


@pytest.fixture
def seller(upstream):
    return FakeSeller(upstream)


@pytest.fixture
def run_import(seller, linked_client, amazon_client):
    """Adds `transactions` to the seller's account, requests an import and runs it."""

    async def run(*transactions, **request):
        seller.transactions += transactions
        await request_json(linked_client, "POST", "/sales/import", request)
        await run_due_imports(amazon_client)

    return run


@pytest.fixture
def get_summary(client):
    async def get(**query):
        period = {"from": get_past_date(600), "to": get_past_date(0)}
        response = await client.get("/sales/summary", params=period | query)
        return response.raise_for_status().json()

    return get


@pytest.fixture
def get_import(client):
    return lambda: request_json(client, "GET", "/sales/import")


@pytest.fixture
def create_purchase(create_item):
    """Creates 3 units at 10.00, each with 2.00 of own costs."""

    async def create(*, age_days=20, **fields):
        return await create_item(purchaseDate=get_past_date(age_days), **fields)

    return create
