from decimal import Decimal

import pytest

from aisleworth.price_sheets.reader.cells import (
    UnreadableCellError,
    infer_decimal_separator,
    parse_case_pack,
    parse_code,
    parse_cost,
)


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("012345678905", "00012345678905"),
        ("0-12345-67890-5", "00012345678905"),
        ("0 12345 67890 5", "00012345678905"),
        ("#012345678905#", "00012345678905"),
        ('="012345678905"', "00012345678905"),
        ("'012345678905", "00012345678905"),
        ("12345678905", "00012345678905"),
        ("12345678905.0", "00012345678905"),
        ("1.2345678905E+10", "00012345678905"),
        ("5901234123457", "05901234123457"),
        ("10012345678902", "10012345678902"),
        ("96385074", "00000096385074"),
        ("01234505", "00012000003455"),
        ("01234531", "00012300000451"),
        ("01234543", "00012340000053"),
        ("01234565", "00012345000065"),
        ("0-306-40615-2", "09780306406157"),
        ("080442957x", "09780804429573"),
        ("b0abcdef12", "B0ABCDEF12"),
    ],
)
def test_parses_a_code(cell, expected_code):
    assert parse_code(cell) == expected_code


@pytest.mark.parametrize(
    ("header", "cell", "expected_code"),
    [
        ("UPC", "1234567895", "00001234567895"),
        ("EAN", "1234567895", "00001234567895"),
        ("GTIN", "123456784", "00000123456784"),
        ("ISBN", "306406152", "09780306406157"),
        ("UPC or ASIN", "0306406152", "09780306406157"),
    ],
)
def test_header_decides_how_leading_zeros_are_restored(header, cell, expected_code):
    assert parse_code(cell, header=header) == expected_code


@pytest.mark.parametrize(
    ("cell", "expected_error"),
    [
        ("", "missing_code"),
        ("##", "missing_code"),
        ("n/a", "missing_code"),
        ("000000000000", "missing_code"),
        ("7.65432E+11", "rounded_code"),
        ("7,65432E+12", "rounded_code"),
        ("765432000000", "rounded_code"),
        ("012345678906", "wrong_check_digit"),
        ("0306406153", "wrong_check_digit"),
        ("1001", "invalid_code"),
        ("WIDGET0001", "invalid_code"),
    ],
)
def test_reports_the_cause_of_an_unreadable_code(cell, expected_error):
    with pytest.raises(UnreadableCellError, match=expected_error):
        parse_code(cell)


@pytest.mark.parametrize(
    ("cell", "expected_cost"),
    [
        ("7", "7"),
        (".5", "0.50"),
        ("$3.45", "3.45"),
        ("3,45 $", "3.45"),
        ("CAD 3.45", "3.45"),
        ("0.125", "0.125"),
        ("1,299.99", "1299.99"),
        ("1.299,99", "1299.99"),
        ("1 299,99", "1299.99"),
    ],
)
def test_parses_an_unambiguous_cost(cell, expected_cost):
    assert parse_cost(cell, None) == Decimal(expected_cost)


@pytest.mark.parametrize("cell", ["", "0", "$0.00"])
def test_blank_or_zero_cost_is_unknown(cell):
    assert parse_cost(cell, None) is None


@pytest.mark.parametrize("cell", ["call", "-4", "(4.00)", "1.2.3", "1e3", "NaN", "2/$5", "$"])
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
    "cell", ["24", "24.0", "24 ct", "24pk", "24/cs", "Case of 24", "24/1.5 FL OZ", "24 x 330ml"]
)
def test_parses_a_case_pack(cell):
    assert parse_case_pack(cell) == 24


@pytest.mark.parametrize("cell", ["", "0", "2.5", "12 oz", "4/6", "4/6/12 OZ", "1,000"])
def test_refuses_a_case_pack_without_a_clear_unit_count(cell):
    with pytest.raises(UnreadableCellError, match="invalid_case_pack"):
        parse_case_pack(cell)
