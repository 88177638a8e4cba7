import tempfile

import pytest

from aisleworth.price_sheets import service
from aisleworth.price_sheets.models import PriceSheetRowRecord
from tests.price_sheets.api import list_sheets, post_action, upload_sheet
from tests.queries import count_rows

AMBIGUOUS_CSV = "UPC,Cost\n012345678905,1.250\n"


async def test_upload_answers_with_headers_and_a_proposed_mapping(client):
    sheet = await upload_sheet(client, "Acme\nMSRP,UPC,Pack,Case Cost\n9,012345678905,6,30\n")

    assert sheet["headers"] == ["MSRP", "UPC", "Pack", "Case Cost"]
    assert sheet["columnMapping"] == {
        "codeIndex": 1,
        "costIndex": 3,
        "casePackIndex": 2,
        "isCostPerCase": True,
        "decimalSeparator": None,
    }


async def test_upload_keeps_no_file(client, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await upload_sheet(client)

    assert list(tmp_path.iterdir()) == []


async def test_upload_above_10_mb_is_refused_with_the_limit(client):
    response = await client.post("/price-sheets", files={"file": bytes(10 * 1024 * 1024 + 1)})

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


async def test_only_the_five_newest_drafts_are_kept(linked_client):
    started_sheet = await upload_sheet(linked_client)
    await post_action(linked_client, started_sheet, "start")

    drafts = [await upload_sheet(linked_client) for _ in range(6)]

    kept_ids = {sheet["id"] for sheet in await list_sheets(linked_client)}
    assert kept_ids == {sheet["id"] for sheet in [started_sheet, *drafts[1:]]}


async def test_preview_follows_a_changed_mapping(client):
    sheet = await upload_sheet(client, "UPC,Cost,Promo\n012345678905,4.50,3.75\n")

    response = await post_action(client, sheet, "preview", costIndex=2)

    assert response.json()["firstRows"][0]["unitCost"] == "3.75"


async def test_preview_counts_unreadable_rows_beyond_those_that_it_shows(client):
    sheet = await upload_sheet(client, "UPC\n" + "012345678905\n" * 9 + "012345678906\n")

    response = await post_action(client, sheet, "preview")

    assert response.json()["unreadableRowCount"] == 1


async def test_preview_names_an_ambiguous_cost(client):
    response = await post_action(client, await upload_sheet(client, AMBIGUOUS_CSV), "preview")

    assert response.json()["ambiguousCost"] == "1.250"


async def test_preview_uses_the_chosen_decimal_separator(client):
    sheet = await upload_sheet(client, AMBIGUOUS_CSV)

    response = await post_action(client, sheet, "preview", decimalSeparator=",")

    assert response.json()["firstRows"][0]["unitCost"] == "1250.00"


async def test_start_needs_a_linked_seller(client):
    response = await post_action(client, await upload_sheet(client), "start")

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
    sheet = await upload_sheet(linked_client)

    response = await post_action(linked_client, sheet, "start", **mapping_changes)

    assert response.status_code == 422
    assert response.json()["message"].startswith(expected_field)


async def test_started_sheet_cannot_be_started_with_another_mapping(linked_client):
    sheet = await upload_sheet(linked_client)
    await post_action(linked_client, sheet, "start")

    response = await post_action(linked_client, sheet, "start", costIndex=None)

    assert response.json()["code"] == "conflict"


async def test_start_refuses_a_sheet_above_the_account_limit(linked_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_STARTED_SHEET_COUNT", 1)
    await post_action(linked_client, await upload_sheet(linked_client), "start")

    response = await post_action(linked_client, await upload_sheet(linked_client), "start")

    assert response.json()["code"] == "sheet_limit_reached"


async def test_deleting_a_sheet_removes_its_rows(client, context):
    sheet = await upload_sheet(client)

    await client.delete(f"/price-sheets/{sheet['id']}")

    assert await count_rows(context, PriceSheetRowRecord) == 0


async def test_deleting_the_account_removes_its_rows(client, context):
    await upload_sheet(client)

    await client.delete("/account")

    assert await count_rows(context, PriceSheetRowRecord) == 0


async def test_list_excludes_another_users_sheet(client, other_client):
    await upload_sheet(client)

    assert await list_sheets(other_client) == []


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("POST", "/preview"),
        ("POST", "/start"),
        ("POST", "/cancel"),
        ("POST", "/resume"),
        ("GET", "/results"),
        ("DELETE", ""),
    ],
)
async def test_another_users_sheet_is_not_found(client, other_client, method, path_suffix):
    sheet = await upload_sheet(client)

    response = await other_client.request(
        method, f"/price-sheets/{sheet['id']}{path_suffix}", json=sheet["columnMapping"]
    )

    assert response.status_code == 404
