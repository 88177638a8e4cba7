from aisleworth.marketplaces import MarketplaceId
from aisleworth.price_sheets.jobs import process_next_sheet
from tests.price_sheets.api import build_csv, list_results, post_action, reload_sheet, start_sheet


async def test_accounts_for_every_row(linked_client, amazon, amazon_client):
    [listed_code] = amazon.add_products(1)
    sheet = await start_sheet(linked_client, build_csv([listed_code, "5901234123457", "1.2E+11"]))

    await process_next_sheet(amazon_client)

    rows = await list_results(linked_client, sheet)
    assert [(row["rowNumber"], len(row["matches"]), row["error"]) for row in rows] == [
        (2, 1, None),
        (3, 0, None),
        (4, 0, {"code": "rounded_code", "cell": "1.2E+11"}),
    ]


async def test_result_holds_the_figures_that_profit_needs(linked_client, amazon, amazon_client):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))

    await process_next_sheet(amazon_client)

    [row] = await list_results(linked_client, sheet)
    product = row["matches"][0]["product"]
    assert (row["unitCost"], product["price"]) == ("4.50", "25.00")
    assert product["feeEstimate"]["total"] == "6.00"


async def test_calls_amazon_only_with_the_sellers_token(linked_client, amazon, amazon_client):
    await start_sheet(linked_client, build_csv(amazon.add_products(1)))

    await process_next_sheet(amazon_client)

    tokens = {request.headers["x-amz-access-token"] for _, request in amazon.calls}
    assert tokens == {"access-refresh-SELLER1"}


async def test_decimal_separator_comes_from_the_whole_column(linked_client, amazon, amazon_client):
    [code] = amazon.add_products(1)
    sheet = await start_sheet(
        linked_client, "UPC;Cost\n" + f"{code};1.250\n" * 200 + f"{code};3,45"
    )

    await process_next_sheet(amazon_client)

    assert (await list_results(linked_client, sheet))[0]["unitCost"] == "1250.00"


async def test_results_continue_after_a_row_number(linked_client, amazon, amazon_client):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(3)))

    await process_next_sheet(amazon_client)

    assert [row["rowNumber"] for row in await list_results(linked_client, sheet, after=2)] == [3, 4]


async def test_expired_link_pauses_without_storing_results(linked_client, amazon, amazon_client):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    await process_next_sheet(amazon_client)

    sheet = await reload_sheet(linked_client, sheet)
    assert (sheet["status"], sheet["processedRowCount"]) == ("link_required", 0)


async def test_resumes_after_a_relink(linked_client, amazon, amazon_client, user, link_seller):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))
    await linked_client.delete("/seller-link")
    await process_next_sheet(amazon_client)
    await link_seller(user)

    await post_action(linked_client, sheet, "resume")
    await process_next_sheet(amazon_client)

    assert (await reload_sheet(linked_client, sheet))["status"] == "completed"


async def test_never_mixes_marketplaces(linked_client, amazon, amazon_client, user, link_seller):
    sheet = await start_sheet(linked_client, build_csv(amazon.add_products(1)))
    await link_seller(user, marketplace_id=MarketplaceId.CA)

    await process_next_sheet(amazon_client)
    response = await post_action(linked_client, sheet, "resume")

    assert (amazon.calls, response.json()["code"]) == ([], "seller_link_required")
