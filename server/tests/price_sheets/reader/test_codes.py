import pytest

from aisleworth.price_sheets.reader.cells import UnreadableCellError
from aisleworth.price_sheets.reader.codes import parse_codes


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
        ("0-306-40615-2", "09780306406157"),
        ("080442957x", "09780804429573"),
        ("b0abcdef12", "B0ABCDEF12"),
    ],
)
def test_parses_a_code(cell, expected_code):
    assert parse_codes(cell) == [expected_code]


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
    assert parse_codes(cell, header=header) == [expected_code]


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
        parse_codes(cell)
