from decimal import Decimal

import pytest

from aisleworth.price_sheets.reader.cells import (
    UnreadableCellError,
    infer_decimal_separator,
    parse_case_pack,
    parse_cost,
)


@pytest.mark.parametrize(
    ("cell", "expected_cost"),
    [
        ("7", "7"),
        (".5", "0.50"),
        ("$3.45", "3.45"),
        ("3,45 $", "3.45"),
        ("CAD 3.45", "3.45"),
        ("0.125", "0.125"),
        ("4.50 ea", "4.50"),
        ("$4.50/each", "4.50"),
        ("1,299.99", "1299.99"),
        ("1.299,99", "1299.99"),
        ("1 299,99", "1299.99"),
    ],
)
def test_parses_an_unambiguous_cost(cell, expected_cost):
    assert parse_cost(cell, None) == Decimal(expected_cost)


@pytest.mark.parametrize("cell", ["", "0", "$0.00", "n/a", "#N/A", "$ -", "TBD"])
def test_blank_or_zero_cost_is_unknown(cell):
    assert parse_cost(cell, None) is None


@pytest.mark.parametrize("cell", ["call", "-4", "(4.00)", "1.2.3", "1e3", "NaN", "2/$5"])
def test_refuses_a_cost_that_is_not_an_amount(cell):
    with pytest.raises(UnreadableCellError, match="invalid_cost"):
        parse_cost(cell, ".")


@pytest.mark.parametrize("cell", ["1.250", "1,250"])
def test_refuses_an_ambiguous_cost_without_a_decimal_separator(cell):
    with pytest.raises(UnreadableCellError, match="ambiguous_cost"):
        parse_cost(cell, None)


@pytest.mark.parametrize(("separator", "expected_cost"), [(".", "1250"), (",", "1.25")])
def test_decimal_separator_resolves_an_ambiguous_cost(separator, expected_cost):
    assert parse_cost("1,250", separator) == Decimal(expected_cost)


@pytest.mark.parametrize(
    ("cells", "expected_separator"),
    [
        (["1.250", "3.45"], "."),
        (["1.250", "3,45"], ","),
        (["1.250", "7", "call"], None),
        (["3.45", "3,45"], None),
    ],
)
def test_infers_only_a_proven_decimal_separator(cells, expected_separator):
    assert infer_decimal_separator(cells) == expected_separator


@pytest.mark.parametrize(
    "cell",
    [
        *["24", "24.0", "24 ct", "24pk", "24/cs", "24 / case", "24 units/case", "24 PK/CS"],
        *["Case of 24", "CS/24", "24/1", "24/1.5 FL OZ", "24-16 oz", "24 x 330ml", "2 dozen"],
    ],
)
def test_parses_a_case_pack(cell):
    assert parse_case_pack(cell) == 24


@pytest.mark.parametrize("cell", ["EA", "each", "1 ea"])
def test_each_is_a_case_pack_of_one(cell):
    assert parse_case_pack(cell) == 1


@pytest.mark.parametrize(
    "cell", ["", "0", "2.5", "12 oz", "4/6", "6 x 4", "4/6/12 OZ", "12-24 pcs", "1,000"]
)
def test_case_pack_without_a_clear_unit_count_is_unknown(cell):
    assert parse_case_pack(cell) is None
