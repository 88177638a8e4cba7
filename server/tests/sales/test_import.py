import pytest
from sqlalchemy import func, select

from aisleworth.sales.claims import ClaimLostError, claim_import
from aisleworth.sales.jobs import request_imports_of_new_links, run_due_imports
from aisleworth.sales.models import TransactionLineRecord
from tests.fixtures.servers import receive_topic
from tests.sales.bodies import build_sale

SHIPMENT = {"SHIPMENT_ID": "1"}


@pytest.fixture
def count_units(context):
    async def count():
        async with context.database() as session:
            return await session.scalar(select(func.sum(TransactionLineRecord.unit_count))) or 0

    return count


async def test_first_import_reads_18_months(run_import, count_units):
    await run_import(build_sale(age_days=545), build_sale(age_days=555, quantity=9))

    assert await count_units() == 1


async def test_import_follows_every_page(seller, run_import, get_import):
    seller.page_size = 2

    await run_import(*(build_sale() for _ in range(5)))

    sales_import = await get_import()
    assert (sales_import["status"], sales_import["transactionCount"]) == ("completed", 5)


@pytest.mark.usefixtures("linked_client")
async def test_new_link_is_imported_without_a_request(seller, context, amazon_client, count_units):
    seller.transactions = [build_sale()]

    await request_imports_of_new_links(context.database)
    await run_due_imports(amazon_client)

    assert await count_units() == 1


@pytest.mark.parametrize(("minutes", "expected_unit_count"), [(59, 0), (61, 1)])
async def test_hourly_import_finds_an_order_that_was_listed_two_days_late(
    seller, amazon_client, run_import, advance_time, count_units, minutes, expected_unit_count
):
    await run_import()
    seller.transactions = [build_sale(age_days=2)]
    advance_time(minutes=minutes)

    await run_due_imports(amazon_client)

    assert await count_units() == expected_unit_count


async def test_repeated_import_counts_a_sale_once(run_import, get_summary):
    await run_import(build_sale())

    await run_import()

    assert (await get_summary())["unitCount"] == 1


async def test_sale_counts_once_through_deferral_and_release(run_import, get_summary):
    sale = build_sale(age_days=2, identifiers=SHIPMENT, transactionStatus="DEFERRED")
    await run_import(sale)

    sale["transactionStatus"] = "DEFERRED_RELEASED"
    link = {"DEFERRED_TRANSACTION_ID": sale["transactionId"]}
    await run_import(build_sale(identifiers=SHIPMENT | link))

    assert (await get_summary())["unitCount"] == 1


@pytest.mark.parametrize("page_size", [1, 2])
@pytest.mark.parametrize("ages", [(20, 11), (11, 20)])
async def test_earliest_of_an_unlinked_pair_is_kept(
    seller, run_import, count_units, ages, page_size
):
    seller.page_size = page_size

    await run_import(
        *(build_sale(age_days=age, quantity=age, identifiers=SHIPMENT) for age in ages)
    )

    assert await count_units() == 20


async def test_order_shipped_in_equal_parts_counts_each_part(run_import, count_units):
    await run_import(build_sale(order_id="ORDER-1"), build_sale(order_id="ORDER-1"))

    assert await count_units() == 2


@pytest.mark.parametrize(("seller_id", "expected_unit_count"), [("SELLER1", 1), ("SELLER2", 0)])
async def test_relinking_keeps_the_sales_of_the_same_seller_only(
    user, link_seller, run_import, count_units, seller_id, expected_unit_count
):
    await run_import(build_sale())

    await link_seller(user, seller_id=seller_id)

    assert await count_units() == expected_unit_count


@pytest.mark.parametrize("path", ["/seller-link", "/account"])
async def test_deletion_removes_the_imported_sales(client, run_import, count_units, path):
    await run_import(build_sale())

    await client.delete(path)

    assert await count_units() == 0


async def test_import_needs_a_link(client):
    response = await client.post("/sales/import")

    assert (response.status_code, response.json()["code"]) == (409, "seller_link_required")


async def test_request_during_a_run_is_accepted_without_a_second_claim(linked_client, context):
    await linked_client.post("/sales/import")
    await claim_import(context.database)

    response = await linked_client.post("/sales/import")

    assert response.status_code == 202
    assert await claim_import(context.database) is None


async def test_former_holder_of_a_claim_cannot_write(linked_client, context, advance_time):
    await linked_client.post("/sales/import")
    former_claim = await claim_import(context.database)
    advance_time(seconds=11)

    await claim_import(context.database)

    with pytest.raises(ClaimLostError):
        async with former_claim.begin_write():
            pass


async def test_finished_import_notifies_the_phones(client, run_import, subscribe_client):
    websocket = await subscribe_client(client)

    await run_import()

    assert await receive_topic(websocket) == "sales"
