import pytest

from tests.price_sheets.files import build_table, read_preview, read_worksheet


def get_proposed_header(field_name, text, currency="USD"):
    worksheet = read_worksheet(text, currency)
    index = getattr(worksheet.column_mapping, field_name)
    return None if index is None else worksheet.headers[index]


@pytest.mark.parametrize(
    "header",
    ["Cost", "PRICE", "Your Price", "UNITCOST", "net_price", "Coût", "US/$ Trade", "FOB Reno"],
)
def test_proposes_a_cost_header(header):
    assert get_proposed_header("cost_index", build_table(header, "4")) == header


@pytest.mark.parametrize(
    "header",
    [
        *["MSRP", "M.S.R.P. Price", "List Price", "Regular Price", "MAP Price", "Buy Box Price"],
        *["Verkaufspreis", "Total Cost", "Shipping Cost", "Net Weight"],
    ],
)
def test_retail_price_or_other_amount_is_no_cost_candidate(header):
    assert read_preview(build_table(header, "9.99")).cost_candidate_indexes == []


@pytest.mark.parametrize(
    ("header", "cells"),
    [("Net Free", ["36", "2"]), ("Net", ["36", "-6"]), ("Cost", ["A", "B"]), ("Price", ["46031"])],
)
def test_column_whose_values_are_not_prices_is_no_cost_candidate(header, cells):
    assert read_preview(build_table(header, *cells)).cost_candidate_indexes == []


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_header"),
    [
        ("Price,Cost", "9.00,3.00", "Cost"),
        ("Case Cost,Unit Cost", "36.00,3.00", "Unit Cost"),
        ("Pack,Case Cost,Unit Price", "12,36.00,3.00", "Unit Price"),
        ("Old Cost,New Cost", "2.80,3.00", "New Cost"),
        ("Future Cost,Current Cost", "3.20,3.00", "Current Cost"),
        ("Cost EUR,Cost,Cost USD", "2.80,3.10,3.00", "Cost USD"),
        ("Promo Cost,Cost", "2.50,3.00", "Cost"),
        ("Price 12+,Price", "2.50,3.00", "Price"),
        ("Net Volume,Unit Price", "12.50,3.00", "Unit Price"),
        ("Lakeside Price,MSRP", "3.00,6.99", "Lakeside Price"),
        ("Cost,Wholesale", "3.00,3.00", "Cost"),
    ],
)
def test_proposes_the_cost_that_fits_best(header_line, row_line, expected_header):
    assert get_proposed_header("cost_index", build_table(header_line, row_line)) == expected_header


def test_prefers_the_currency_of_the_account():
    table = build_table("Net US$,Net CA$", "3.00,4.10")

    assert get_proposed_header("cost_index", table, currency="CAD") == "Net CA$"


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_indexes"),
    [
        pytest.param("Dealer,Distributor", "3.00,2.60", [1, 2], id="equal fit"),
        pytest.param("Last Cost,Price", "3.00,6.00", [1, 2], id="each better in one way"),
        pytest.param("Handling Cost", "0.40", [1], id="unknown word"),
        pytest.param("Price per 100 g", "4.50", [1], id="per weight"),
        pytest.param("Tarifa", "$3.00", [1], id="unknown header"),
        pytest.param("Cost,Price", ",6.00", [2], id="blank cost column"),
        pytest.param("Cost,MSRP", "48.00,9.99", [1], id="above retail"),
        pytest.param("Price,MSRP", "9.99,9.99", [1], id="equal to retail"),
        pytest.param("Street Price,MSRP", "7.99,9.99", [1], id="unknown price near retail"),
        pytest.param("Rebate $,MSRP", "4.00,9.99", [1], id="money that is no price"),
        pytest.param("Price/Dozen,MSRP", "6.00,9.99", [1], id="per dozen"),
        pytest.param("Price,Offer", "9.99,4.00", [1, 2], id="lower unnamed money"),
        pytest.param("Price,Discount Price", "9.99,4.00", [1, 2], id="lower unknown price"),
        pytest.param("Distributor,Amount", "1042,4.00", [1, 2], id="whole numbers beside money"),
        pytest.param("Net,Price", "0.40,8.00", [1, 2], id="weight"),
    ],
)
def test_asks_when_no_cost_is_certain(header_line, row_line, expected_indexes):
    table = build_table(header_line, row_line)

    assert get_proposed_header("cost_index", table) is None
    assert read_preview(table).cost_candidate_indexes == expected_indexes


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_header"),
    [
        ("Qty,Units/Case", "500,12", "Units/Case"),
        ("Pack Size,CASE_QTY", "100 ct,12", "CASE_QTY"),
        ("Master Case Qty,Inner Pack,Case Pack", "144,6,12", "Case Pack"),
        ("Pack Size", "12/16 oz", "Pack Size"),
        ("Pack Size", "100 ct", None),
        ("Case Qty,Case Pack", "40,12", None),
        ("Case Pack", "yes", None),
        ("Cases", "140", None),
        ("Case Qty", "137", None),
        ("# of Cases,Pack", "140,12", "Pack"),
    ],
)
def test_proposes_a_case_pack_only_if_one_column_fits_best(header_line, row_line, expected_header):
    table = build_table(f"{header_line},Case Cost", f"{row_line},48.00")

    assert get_proposed_header("case_pack_index", table) == expected_header


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_currency"),
    [
        ("Cost (GBP)", "3.00", "GBP"),
        ("Cost", "€3.00", "EUR"),
        ("Curr,Cost", "CAD,3.00", "CAD"),
        ("Cost", "$3.00", None),
        ("Cost US$", "3.00", None),
    ],
)
def test_names_a_foreign_currency(header_line, row_line, expected_currency):
    assert read_preview(build_table(header_line, row_line)).foreign_currency == expected_currency


@pytest.mark.parametrize(
    ("text", "expected_header"),
    [
        ("Case UPC,Item UPC\n10012345678902,012345678905", "Item UPC"),
        ("Vendor ID,EAN\n96385074,5901234123457", "EAN"),
        ("Ref,Código\nA-1,5901234123457", "Código"),
        ("Ref,Cost\nA-1,3.00", None),
    ],
)
def test_proposes_the_code_column(text, expected_header):
    assert get_proposed_header("code_index", text) == expected_header


@pytest.mark.parametrize(
    ("header_line", "row_line"),
    [
        ("Item,Description", "1001,Blue mug"),
        ("DeptDesc,ItemDesc", "Kitchen ware,Blue mug"),
        ("Brand Name,Product", "Acme Home,Blue mug"),
    ],
)
def test_description_is_that_of_the_item(header_line, row_line):
    assert read_preview(build_table(header_line, row_line)).first_rows[0].description == "Blue mug"


def test_price_does_not_replace_a_cost_that_is_mostly_on_request():
    table = build_table("Cost,Price", "call,9.00", "call,8.00", "3.00,7.00")

    assert get_proposed_header("cost_index", table) is None


def test_asks_when_costs_of_boxes_are_mixed_with_costs_of_units():
    table = build_table("UOM,Pack,Cost,MSRP", *["BX,12,48.00,9.99"] * 2, "EA,12,3.00,6.99")

    assert get_proposed_header("cost_index", table) is None
