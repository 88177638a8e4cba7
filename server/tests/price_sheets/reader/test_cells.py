from decimal import Decimal

import pytest

from aisleworth.price_sheets.reader.cells import (
    UnreadableCellError,
    infer_decimal_separator,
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
        ("2.40900E+03", "2409"),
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
