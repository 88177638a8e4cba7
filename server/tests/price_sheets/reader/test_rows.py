from decimal import Decimal

import pytest

from aisleworth.price_sheets.reader.schemas import RowError
from tests.price_sheets.files import read_costs, read_preview


def parse_row(cells_by_header):
    text = "\t".join(cells_by_header) + "\n" + "\t".join(cells_by_header.values())
    return read_preview(text).first_rows[0]


def test_keeps_the_terms_of_a_division():
    row = parse_row({"UPC": "012345678905", "Case Pack": "8", "Case Cost": "36.00"})

    assert (row.case_cost, row.case_pack, row.unit_cost) == (Decimal(36), 8, Decimal("4.50"))


def test_keeps_the_suppliers_case_cost_beside_a_unit_cost():
    row = parse_row({"UPC": "012345678905", "Pack": "12", "Cost": "4.17", "Case Cost": "49.99"})

    assert row.case_cost == Decimal("49.99")


def test_calculates_a_missing_case_cost_from_the_unrounded_unit_cost():
    row = parse_row({"UPC": "012345678905", "Pack": "100", "Cost": "0.625"})

    assert row.case_cost == Decimal("62.50")


def test_keeps_the_item_number():
    assert parse_row({"Item #": "A-17", "UPC": "012345678905"}).item_number == "A-17"


def test_rounds_the_unit_cost_half_up():
    assert parse_row({"UPC": "012345678905", "Cost": "0.625"}).unit_cost == Decimal("0.63")


@pytest.mark.parametrize(("header", "cell"), [("Case Cost", "4.50 ea"), ("Cost", "36.00/cs")])
def test_suffix_of_a_cost_overrides_its_header(header, cell):
    assert parse_row({"UPC": "012345678905", "Pack": "8", header: cell}).unit_cost == Decimal("4.5")


def test_case_cost_without_a_case_pack_is_unreadable():
    preview = read_preview("UPC,Pack,Case Cost\n012345678905,bulk,36\n012345678905,8,36")

    assert preview.first_rows[0].error == RowError(code="invalid_case_pack", cell="bulk")


def test_cost_above_the_money_limit_is_unreadable():
    text = f"UPC,Cost\n012345678905,3\n012345678905,4\n012345678905,{'9' * 50}"

    assert read_costs(text) == ["3.00", "4.00", "invalid_cost"]


def test_reads_another_code_column_when_the_mapped_one_is_blank():
    preview = read_preview("ASIN,UPC\nB0ABCDEF12,\n,012345678905")

    assert [row.code for row in preview.first_rows] == ["B0ABCDEF12", "00012345678905"]


def test_keeps_both_readings_of_eight_digits():
    assert parse_row({"UPC": "11234562"}).lookup_codes == ["00112345000062", "00000011234562"]


def test_does_not_substitute_the_case_barcode():
    assert parse_row({"UPC": "", "Case UPC": "10012345678902"}).error.code == "missing_code"


def test_reports_the_damaged_code_rather_than_the_blank_one():
    row = parse_row({"ASIN": "", "UPC": "7.65432E+11"})

    assert row.error == RowError(code="rounded_code", cell="7.65432E+11")
