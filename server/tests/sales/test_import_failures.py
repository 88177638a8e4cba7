"""Imports that Amazon fails or refuses."""

from datetime import datetime

import httpx
import pytest

from aisleworth.sales.jobs import request_imports_of_new_links, run_due_imports
from tests.amazon.bodies import build_denial
from tests.sales.bodies import build_sale


def count_window_days(query):
    start, end = (datetime.fromisoformat(query[name]) for name in ("postedAfter", "postedBefore"))
    return (end - start).days


async def test_failed_import_reports_its_progress(seller, run_import, get_import):
    seller.transaction_responses = [None, None, httpx.Response(503)]

    await run_import()

    sales_import = await get_import()
    assert (sales_import["status"], sales_import["progressPercent"]) == ("failed", 43)


async def test_failed_import_resumes_at_its_page(seller, run_import):
    seller.page_size = 1
    seller.transaction_responses = [None, httpx.Response(503)]
    await run_import(build_sale(age_days=500), build_sale(age_days=500))

    await run_import()

    page_tokens = [query.get("nextToken") for query in seller.get_transaction_queries()]
    assert page_tokens[:3] == [None, "1", "1"]


async def test_rejected_page_token_restarts_the_window(seller, run_import):
    seller.page_size = 1
    seller.transaction_responses = [None, httpx.Response(400)]
    await run_import(build_sale(age_days=500), build_sale(age_days=500))

    await run_import()

    page_tokens = [query.get("nextToken") for query in seller.get_transaction_queries()]
    assert page_tokens[:4] == [None, "1", None, "1"]


async def test_retry_delay_doubles(seller, amazon_client, run_import, advance_time):
    seller.transaction_responses = [httpx.Response(503) for _ in range(9)]
    await run_import()

    for _ in range(5):
        advance_time(seconds=25)
        await run_due_imports(amazon_client)

    # After delays of 5, 10, 20 and 40 seconds.
    assert seller.transactions_route.call_count == 5


async def test_internal_failure_halves_the_window(seller, run_import):
    seller.transaction_responses = [httpx.Response(500)]

    await run_import()

    assert list(map(count_window_days, seller.get_transaction_queries()[:3])) == [120, 60, 120]


@pytest.mark.parametrize(
    ("details", "expected_status"),
    [("", "relink_required"), ("The LWA secret token you provided has expired.", "failed")],
)
async def test_403_needs_a_relink_unless_it_is_the_operator_secret(
    seller, run_import, get_import, details, expected_status
):
    seller.transaction_responses = [httpx.Response(403, json=build_denial(details))]

    await run_import()

    assert (await get_import())["status"] == expected_status


async def test_missing_role_keeps_the_link(client, seller, run_import):
    seller.transaction_responses = [httpx.Response(403, json=build_denial(""))]

    await run_import()

    assert (await client.get("/account")).json()["sellerLink"]["status"] == "linked"


async def test_relink_restarts_an_import_that_lacked_the_role(
    seller, user, link_seller, context, amazon_client, run_import, get_import
):
    seller.transaction_responses = [httpx.Response(403, json=build_denial(""))]
    await run_import()

    await link_seller(user)
    await request_imports_of_new_links(context.database)
    await run_due_imports(amazon_client)

    assert (await get_import())["status"] == "completed"


async def test_expired_link_keeps_the_imported_sales(amazon, seller, run_import, get_summary):
    await run_import(build_sale())
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")
    seller.transaction_responses = [httpx.Response(403, json=build_denial("Bad access token."))]

    await run_import()

    summary = await get_summary()
    assert (summary["importStatus"], summary["unitCount"]) == ("relink_required", 1)
