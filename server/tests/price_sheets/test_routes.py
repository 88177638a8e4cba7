import pytest

from aisleworth.price_sheets.models import PriceSheetRowRecord
from tests.price_sheets.api import (
    list_price_sheets,
    post_action,
    reload_price_sheet,
    start_price_sheet,
    update_price_sheet,
    upload_price_sheet,
)
from tests.price_sheets.files import build_xlsx
from tests.queries import count_rows

AMBIGUOUS_CSV = "UPC,Cost\n012345678905,1.250\n"
WORKBOOK = build_xlsx(
    Toys=[["UPC", "Cost"], ["012345678905", 3]], Pets=[["Cost", "EAN"], [7, "5901234123457"]]
)


async def test_choosing_a_worksheet_replaces_the_rows_and_the_mapping(client):
    draft = await upload_price_sheet(client, WORKBOOK)

    draft = (await update_price_sheet(client, draft, worksheetIndex=1)).json()

    [row] = (await post_action(client, draft, "preview")).json()["firstRows"]
    assert (draft["worksheetName"], row["unitCost"]) == ("Pets", "7.00")


async def test_refuses_a_worksheet_index_beyond_the_workbook(client):
    draft = await upload_price_sheet(client, WORKBOOK)

    response = await update_price_sheet(client, draft, worksheetIndex=2)

    assert response.json()["message"] == "worksheetIndex: must be less than 2"


async def test_draft_keeps_its_chosen_columns(client):
    draft = await upload_price_sheet(client, "UPC,Cost,Promo\n012345678905,4.50,3.75\n")

    await update_price_sheet(client, draft, columnMapping=draft["columnMapping"] | {"costIndex": 2})

    assert (await reload_price_sheet(client, draft))["columnMapping"]["costIndex"] == 2


async def test_supplier_can_be_set_after_the_start(linked_client):
    price_sheet = await start_price_sheet(linked_client, WORKBOOK)

    response = await update_price_sheet(linked_client, price_sheet, supplier="Acme Wholesale")

    assert response.json()["supplier"] == "Acme Wholesale"


async def test_worksheet_cannot_change_after_the_start(linked_client):
    price_sheet = await start_price_sheet(linked_client, WORKBOOK)

    response = await update_price_sheet(linked_client, price_sheet, worksheetIndex=1)

    assert response.json()["code"] == "conflict"


async def test_preview_follows_a_changed_mapping(client):
    price_sheet = await upload_price_sheet(client, "UPC,Cost,Promo\n012345678905,4.50,3.75\n")

    response = await post_action(client, price_sheet, "preview", costIndex=2)

    assert response.json()["firstRows"][0]["unitCost"] == "3.75"


async def test_preview_counts_unreadable_rows_beyond_those_that_it_shows(client):
    price_sheet = await upload_price_sheet(
        client, "UPC\n" + "012345678905\n" * 9 + "012345678906\n"
    )

    response = await post_action(client, price_sheet, "preview")

    assert response.json()["unreadableRowCount"] == 1


async def test_preview_names_an_ambiguous_cost(client):
    response = await post_action(client, await upload_price_sheet(client, AMBIGUOUS_CSV), "preview")

    assert response.json()["ambiguousCost"] == "1.250"


async def test_preview_uses_the_chosen_decimal_separator(client):
    price_sheet = await upload_price_sheet(client, AMBIGUOUS_CSV)

    response = await post_action(client, price_sheet, "preview", decimalSeparator=",")

    assert response.json()["firstRows"][0]["unitCost"] == "1250.00"


async def test_start_needs_a_linked_seller(client):
    response = await post_action(client, await upload_price_sheet(client), "start")

    assert response.json()["code"] == "seller_link_required"


@pytest.mark.parametrize(
    ("mapping_changes", "expected_field"),
    [
        ({"codeIndex": None}, "codeIndex"),
        ({"costIndex": 2}, "costIndex"),
        ({"isCostPerCase": True}, "casePackIndex"),
    ],
)
async def test_start_refuses_an_unusable_mapping(linked_client, mapping_changes, expected_field):
    price_sheet = await upload_price_sheet(linked_client)

    response = await post_action(linked_client, price_sheet, "start", **mapping_changes)

    assert response.status_code == 422
    assert response.json()["message"].startswith(expected_field)


async def test_started_price_sheet_cannot_be_started_with_another_mapping(linked_client):
    price_sheet = await upload_price_sheet(linked_client)
    await post_action(linked_client, price_sheet, "start")

    response = await post_action(linked_client, price_sheet, "start", costIndex=None)

    assert response.json()["code"] == "conflict"


async def test_deleting_a_price_sheet_removes_its_rows(client, context):
    price_sheet = await upload_price_sheet(client)

    await client.delete(f"/price-sheets/{price_sheet['id']}")

    assert await count_rows(context, PriceSheetRowRecord) == 0


async def test_deleting_the_account_removes_its_rows(client, context):
    await upload_price_sheet(client)

    await client.delete("/account")

    assert await count_rows(context, PriceSheetRowRecord) == 0


async def test_list_excludes_another_users_price_sheet(client, other_client):
    await upload_price_sheet(client)

    assert await list_price_sheets(other_client) == []


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("POST", "/preview"),
        ("POST", "/start"),
        ("POST", "/restart"),
        ("PATCH", ""),
        ("POST", "/cancel"),
        ("POST", "/resume"),
        ("GET", "/results"),
        ("DELETE", ""),
    ],
)
async def test_another_users_price_sheet_is_not_found(client, other_client, method, path_suffix):
    price_sheet = await upload_price_sheet(client)

    response = await other_client.request(
        method, f"/price-sheets/{price_sheet['id']}{path_suffix}", json=price_sheet["columnMapping"]
    )

    assert response.status_code == 404
