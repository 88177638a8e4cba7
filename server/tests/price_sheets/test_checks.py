"""The second pass of the job: restriction, offers and eligibility for the promising rows."""

import pytest

from aisleworth.price_sheets.lookup import checks, storage
from tests.amazon.bodies import build_asin, build_offer
from tests.price_sheets.api import build_csv, list_results, reload_price_sheet, start_price_sheet


def list_checked_asins(amazon):
    requests = amazon.get_requests("getListingsRestrictions")
    return [request.url.params["asin"] for request in requests]


async def get_match(client, price_sheet):
    [row] = await list_results(client, price_sheet)
    return row["matches"][0]


# The price is 25.00 and the fees are 6.00.
@pytest.mark.parametrize(("cost", "expected_status"), [("18.99", "allowed"), ("19.00", "unknown")])
async def test_checks_a_row_only_if_price_less_fees_exceeds_its_cost(
    linked_client, amazon, run_job, cost, expected_status
):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1), cost))

    await run_job()

    assert (await get_match(linked_client, price_sheet))["restriction"]["status"] == expected_status


async def test_does_not_check_a_row_over_the_rank_limit(linked_client, amazon, run_job):
    (await linked_client.put("/parameters", json={"maxRank": 1})).raise_for_status()
    await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))

    await run_job()

    assert list_checked_asins(amazon) == []


async def test_checks_the_best_row_first(linked_client, amazon, run_job, monkeypatch):
    monkeypatch.setattr(checks, "CHUNK_SIZE", 1)
    codes = amazon.add_products(3)
    await start_price_sheet(linked_client, f"UPC,Cost\n{codes[0]},\n{codes[1]},9\n{codes[2]},2")

    await run_job()

    assert list_checked_asins(amazon) == [build_asin(2), build_asin(1), build_asin(0)]


async def test_checks_a_listing_with_no_offers_last(linked_client, amazon, run_job, monkeypatch):
    monkeypatch.setattr(checks, "CHUNK_SIZE", 1)
    codes = amazon.add_products(2)
    amazon.products[build_asin(0)].offers = []
    await start_price_sheet(linked_client, build_csv(codes))

    await run_job()

    assert list_checked_asins(amazon) == [build_asin(1), build_asin(0)]


async def test_checks_only_the_best_rows_without_a_cost(
    linked_client, amazon, run_job, monkeypatch
):
    monkeypatch.setattr(storage, "MAX_CANDIDATES_WITHOUT_COST", 1)
    codes = amazon.add_products(2)
    amazon.products[build_asin(1)].offers = [build_offer(40, IsBuyBoxWinner=True)]
    await start_price_sheet(linked_client, "\n".join(codes))

    await run_job()

    assert list_checked_asins(amazon) == [build_asin(1)]


async def test_checked_row_is_served_again_after_the_revision_of_its_figures(
    linked_client, amazon, run_job
):
    codes = amazon.add_products(2)
    price_sheet = await start_price_sheet(linked_client, f"UPC,Cost\n{codes[0]},2\n{codes[1]},99")

    await run_job()

    rows = await list_results(linked_client, price_sheet, afterRevision=2)
    assert [row["rowNumber"] for row in rows] == [2]


async def test_serves_only_the_checked_rows_on_request(linked_client, amazon, run_job):
    codes = amazon.add_products(2)
    price_sheet = await start_price_sheet(linked_client, f"UPC,Cost\n{codes[0]},99\n{codes[1]},2")

    await run_job()

    rows = await list_results(linked_client, price_sheet, checkedOnly=True)
    assert [row["rowNumber"] for row in rows] == [3]


@pytest.mark.parametrize(
    "operation",
    [
        "getMyFeesEstimates",
        "getListingsRestrictions",
        "getItemOffersBatch",
        "getItemEligibilityPreview",
    ],
)
async def test_failed_call_is_tried_again(linked_client, amazon, run_job, operation):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response(operation, 503)
    await run_job()
    amazon.intercept_call = None

    await run_job()

    match = await get_match(linked_client, price_sheet)
    assert match["restriction"]["status"] == "allowed"
    assert None not in (match["eligibility"], match["product"]["offerSummary"])


async def test_check_that_keeps_failing_is_reported_as_failed(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.override_response("getListingsRestrictions", 503)

    for _ in range(5):
        await run_job()

    match = await get_match(linked_client, price_sheet)
    assert match["restriction"]["failure"] == "upstream_unavailable"
    assert (await reload_price_sheet(linked_client, price_sheet))["status"] == "completed"
