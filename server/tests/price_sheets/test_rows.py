from decimal import Decimal

from aisleworth.price_sheets.reader.columns import propose_column_mapping
from aisleworth.price_sheets.reader.rows import RowParser
from aisleworth.price_sheets.reader.schemas import RowError
from aisleworth.price_sheets.reader.tables import Row


def parse_row(cells_by_header):
    headers = list(cells_by_header)
    parser = RowParser(headers, propose_column_mapping(headers, []))
    return parser.parse_row(Row(2, list(cells_by_header.values())))


def test_divides_a_case_cost_by_the_case_pack():
    row = parse_row({"UPC": "012345678905", "Case Pack": "8", "Case Cost": "36.00"})

    assert row.unit_cost == Decimal("4.50")


def test_does_not_divide_a_unit_cost():
    row = parse_row({"UPC": "012345678905", "Case Pack": "8", "Cost": "36.00"})

    assert row.unit_cost == Decimal("36.00")


def test_rounds_the_unit_cost_half_up():
    assert parse_row({"UPC": "012345678905", "Cost": "0.625"}).unit_cost == Decimal("0.63")


def test_case_cost_without_a_case_pack_is_unreadable():
    row = parse_row({"UPC": "012345678905", "Case Pack": "bulk", "Case Cost": "36.00"})

    assert row.error == RowError(code="invalid_case_pack", cell="bulk")


def test_cost_above_the_money_limit_is_unreadable():
    assert parse_row({"UPC": "012345678905", "Cost": "9" * 50}).error.code == "invalid_cost"


def test_reads_another_code_column_when_the_mapped_one_is_blank():
    assert parse_row({"ASIN": "", "UPC": "012345678905"}).code == "00012345678905"


def test_does_not_substitute_the_case_barcode():
    assert parse_row({"UPC": "", "Case UPC": "10012345678902"}).error.code == "missing_code"


def test_reports_the_damaged_code_rather_than_the_blank_one():
    row = parse_row({"ASIN": "", "UPC": "7.65432E+11"})

    assert row.error == RowError(code="rounded_code", cell="7.65432E+11")


def test_prefers_the_description_to_the_item_number():
    assert parse_row({"Item": "1001", "Description": "Mug"}).description == "Mug"


def test_cost_split_by_an_unquoted_comma_is_unreadable():
    row = parse_row({"UPC": "012345678905", "Cost": "$1", "": "204.50"})

    assert row.error == RowError(code="ambiguous_cost", cell="$1,204.50")


def test_note_in_a_column_without_a_header_is_ignored():
    assert parse_row({"UPC": "012345678905", "Cost": "7", "": "New!"}).unit_cost == Decimal(7)
