import pytest

from aisleworth.price_sheets.reader.measures import Measure, parse_case_pack, parse_measure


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


@pytest.mark.parametrize(
    ("cell", "expected_measure"),
    [
        ("per case", Measure(None, is_case=True)),
        ("12/CS", Measure(12, is_case=True)),
        ("/C", Measure(100)),
        ("1,000", Measure(1000)),
        ("BX", None),
        ("100 ct", None),
    ],
)
def test_parses_a_unit_of_measure(cell, expected_measure):
    assert parse_measure(cell) == expected_measure
