import asyncio
import tempfile

from aisleworth.price_sheets import uploads
from tests.price_sheets.api import list_price_sheets, post_file, upload_price_sheet


async def test_answers_with_headers_and_a_proposed_mapping(client):
    price_sheet = await upload_price_sheet(
        client, "Acme\nMSRP,UPC,Pack,Case Cost,SKU\n9,012345678905,6,30,A1\n"
    )

    assert price_sheet["headers"] == ["MSRP", "UPC", "Pack", "Case Cost", "SKU"]
    assert price_sheet["columnMapping"] == {
        "codeIndex": 1,
        "costIndex": 3,
        "casePackIndex": 2,
        "isCostPerCase": True,
        "decimalSeparator": None,
        "isCostDeclined": False,
        "caseCostIndex": None,
        "unitOfMeasureIndex": None,
        "unitsPerCost": 1,
        "discountIndex": None,
        "discountUnit": None,
        "listPriceIndex": 0,
        "maxUsualCost": None,
        "descriptionIndex": None,
        "itemNumberIndex": 4,
    }


async def test_decodes_a_percent_encoded_file_name(client):
    response = await post_file(client, file_name="March%20prices%20%C3%A9.csv")

    assert response.json()["fileName"] == "March prices é.csv"


async def test_keeps_no_file(client, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await upload_price_sheet(client)

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


async def test_refusal_from_the_reader_reaches_the_response(client):
    response = await post_file(client, b"%PDF-1.7")

    assert response.json() == {
        "code": "sheet_unsupported_format",
        "message": "That file is a PDF. Ask the supplier for an XLSX or CSV file.",
    }


async def test_file_above_30_mb_is_refused_with_the_limit(client):
    response = await post_file(client, bytes(30 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "30 MB" in response.json()["message"]


async def test_user_has_one_upload_in_progress_at_a_time(client, other_client):
    responses = await asyncio.gather(post_file(client), post_file(client), post_file(other_client))

    assert sorted(response.status_code for response in responses) == [200, 200, 409]


async def test_upload_above_the_account_limit_is_refused_and_deletes_nothing(client, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_PRICE_SHEET_COUNT", 1)
    draft = await upload_price_sheet(client)

    response = await post_file(client)

    assert response.json()["code"] == "sheet_limit_reached"
    assert await list_price_sheets(client) == [draft]
