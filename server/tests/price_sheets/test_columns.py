import pytest

from aisleworth.price_sheets.reader.columns import propose_column_mapping
from aisleworth.price_sheets.reader.tables import Row


def propose_mapping(headers, *rows):
    return propose_column_mapping(headers, [Row(2, cells) for cells in rows])


@pytest.mark.parametrize(
    "header", ["Cost", "PRICE", "Wholesale", "Your Price", "unitCost", "net_price", "Coût"]
)
def test_proposes_a_cost_header(header):
    assert propose_mapping(["UPC", header]).cost_index == 1


@pytest.mark.parametrize(
    "header",
    [
        "MSRP",
        "M.S.R.P. Price",
        "Retail Price",
        "List Price",
        "Regular Price",
        "MAP Price",
        "Buy Box Price",
        "Verkaufspreis",
        "Total Cost",
        "Shipping Cost",
        "Net Weight",
    ],
)
def test_never_proposes_a_retail_price_or_other_amount_as_cost(header):
    assert propose_mapping(["UPC", header], ["012345678905", "9.99"]).cost_index is None


@pytest.mark.parametrize("headers", [["Price", "Cost"], ["Case Cost", "Unit Cost"]])
def test_prefers_an_explicit_unit_cost(headers):
    assert propose_mapping(headers, ["9.00", "3.00"]).cost_index == 1


@pytest.mark.parametrize(
    ("header", "expected"), [("Price per Case", True), ("CS Cost", True), ("Cost", False)]
)
def test_cost_is_per_case_only_when_its_header_says_so(header, expected):
    assert propose_mapping(["Case Pack", header]).is_cost_per_case is expected


@pytest.mark.parametrize("header", ["Case Pack", "Pack", "Units/Case", "Qty per case", "CASE_QTY"])
def test_proposes_a_case_pack_header(header):
    assert propose_mapping(["Qty", header]).case_pack_index == 1


def test_prefers_the_unit_barcode_to_the_case_barcode():
    mapping = propose_mapping(["Case UPC", "Item UPC"], ["10012345678902", "012345678905"])

    assert mapping.code_index == 1


def test_prefers_a_named_code_column_to_numbers_with_valid_check_digits():
    assert propose_mapping(["Vendor ID", "EAN"], ["96385074", "5901234123457"]).code_index == 1


def test_finds_an_unnamed_code_column_by_its_cells():
    assert propose_mapping(["Ref", "Código"], ["A-1", "5901234123457"]).code_index == 1


def test_proposes_no_code_column_without_codes():
    assert propose_mapping(["Ref", "Cost"], ["A-1", "3.00"]).code_index is None
