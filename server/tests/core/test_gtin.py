import json
from pathlib import Path

import pytest

from aisleworth.core.gtin import convert_isbn10, parse_barcode, parse_gtin, remove_gtin_padding

# The app's tests run its parseBarcode on the same file.
BARCODE_CASES = json.loads(Path(__file__).with_name("barcode_cases.json").read_text())
PRINTED_AND_PADDED_CODES = [
    ("96385074", "00000096385074"),
    ("036000291452", "00036000291452"),
    ("5901234123457", "05901234123457"),
    ("10012345678902", "10012345678902"),
]


@pytest.mark.parametrize(("code", "expected"), PRINTED_AND_PADDED_CODES)
def test_parse_gtin_pads_to_14_digits(code, expected):
    assert parse_gtin(code) == expected


@pytest.mark.parametrize(("expected", "gtin"), PRINTED_AND_PADDED_CODES)
def test_remove_gtin_padding_restores_the_printed_length(gtin, expected):
    assert remove_gtin_padding(gtin) == expected


@pytest.mark.parametrize("code", ["", "036000291453", "36000291452", "03600029145A", "\u00b2" * 8])
def test_parse_gtin_rejects_an_invalid_code(code):
    assert parse_gtin(code) is None


@pytest.mark.parametrize(
    ("code", "expected"), [("0007269706", "09780007269709"), ("340101319X", "09783401013190")]
)
def test_convert_isbn10_returns_the_gtin(code, expected):
    assert convert_isbn10(code) == expected


@pytest.mark.parametrize("code", ["1234567890", "B0TEST0001"])
def test_convert_isbn10_rejects_an_invalid_code(code):
    assert convert_isbn10(code) is None


@pytest.mark.parametrize("case", BARCODE_CASES, ids=lambda case: case["description"])
def test_parse_barcode_returns_the_same_candidates_as_the_app(case):
    assert parse_barcode(case["input"]) == case["gtins"]
