"""The first pass of the job: listings, prices and fees for every row."""

from aisleworth.marketplaces import MarketplaceId
from tests.amazon.bodies import build_item
from tests.price_sheets.api import (
    build_csv,
    list_results,
    post_action,
    reload_price_sheet,
    start_price_sheet,
)


async def test_accounts_for_every_row(linked_client, amazon, run_job):
    codes = [*amazon.add_products(1), "5901234123457", "1.2E+11"]
    price_sheet = await start_price_sheet(linked_client, build_csv(codes))

    await run_job()

    rows = await list_results(linked_client, price_sheet)
    assert [(row["rowNumber"], len(row["matches"]), row["error"]) for row in rows] == [
        (2, 1, None),
        (3, 0, None),
        (4, 0, {"code": "rounded_code", "cell": "1.2E+11"}),
    ]


async def test_result_holds_the_figures_that_profit_needs(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))

    await run_job()

    [row] = await list_results(linked_client, price_sheet)
    product = row["matches"][0]["product"]
    assert (row["unitCost"], product["price"]) == ("4.50", "25.00")
    assert product["feeEstimate"]["total"] == "6.00"


async def test_looks_up_eight_digits_as_upc_e_and_as_ean_8(linked_client, amazon, run_job):
    amazon.add_product(build_item("B0UPCE0001", barcode="112345000062"))
    amazon.add_product(build_item("B0EAN80001", barcode="11234562"))
    price_sheet = await start_price_sheet(linked_client, build_csv(["11234562"]))

    await run_job()

    [row] = await list_results(linked_client, price_sheet)
    assert [match["product"]["asin"] for match in row["matches"]] == ["B0UPCE0001", "B0EAN80001"]


async def test_calls_amazon_only_with_the_sellers_token(linked_client, amazon, run_job):
    await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))

    await run_job()

    tokens = {request.headers["x-amz-access-token"] for _, request in amazon.calls}
    assert tokens == {"access-refresh-SELLER1"}


async def test_decimal_separator_comes_from_the_whole_column(linked_client, amazon, run_job):
    [code] = amazon.add_products(1)
    content = "UPC;Cost\n" + f"{code};1.250\n" * 200 + f"{code};3,45"
    price_sheet = await start_price_sheet(linked_client, content)

    await run_job()

    assert (await list_results(linked_client, price_sheet))[0]["unitCost"] == "1250.00"


async def test_results_continue_after_a_row_number(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(3)))

    await run_job()

    rows = await list_results(linked_client, price_sheet, after=2)
    assert [row["rowNumber"] for row in rows] == [3, 4]


async def test_restart_with_other_columns_replaces_the_costs(linked_client, amazon, run_job):
    [code] = amazon.add_products(1)
    price_sheet = await start_price_sheet(linked_client, f"UPC,Cost,Promo\n{code},4.50,3.75")
    await run_job()

    await post_action(linked_client, price_sheet, "restart", costIndex=2)
    await run_job()

    [row] = await list_results(linked_client, price_sheet)
    assert row["unitCost"] == "3.75"


async def test_restart_with_other_columns_discards_the_results(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    await run_job()

    await post_action(linked_client, price_sheet, "restart", costIndex=None)

    assert await list_results(linked_client, price_sheet, afterRevision=0) == []


async def test_restart_with_the_same_columns_keeps_the_results(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    await run_job()

    await post_action(linked_client, price_sheet, "restart")

    assert len(await list_results(linked_client, price_sheet, afterRevision=0)) == 1


async def test_expired_link_pauses_without_storing_results(linked_client, amazon, run_job):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    await run_job()

    price_sheet = await reload_price_sheet(linked_client, price_sheet)
    assert (price_sheet["status"], price_sheet["processedRowCount"]) == ("link_required", 0)


async def test_resumes_after_a_relink(linked_client, amazon, run_job, user, link_seller):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    await linked_client.delete("/seller-link")
    await run_job()
    await link_seller(user)

    await post_action(linked_client, price_sheet, "resume")
    await run_job()

    assert (await reload_price_sheet(linked_client, price_sheet))["status"] == "completed"


async def test_never_mixes_marketplaces(linked_client, amazon, run_job, user, link_seller):
    price_sheet = await start_price_sheet(linked_client, build_csv(amazon.add_products(1)))
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    await run_job()
    response = await post_action(linked_client, price_sheet, "resume")

    assert (amazon.calls, response.json()["code"]) == ([], "seller_link_required")
