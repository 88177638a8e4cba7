"""What the amounts of a cost column are for: a unit, a case, or another quantity."""

import pytest

from tests.price_sheets.files import (
    build_table,
    list_offered_costs,
    read_costs,
    read_preview,
    read_worksheet,
)


@pytest.mark.parametrize(
    ("header_line", "row_line"),
    [("Pack,Price per Case", "12,48"), ("Pack,CS Cost", "12,48"), ("Pack,Cost,SRP", "12,48,9.99")],
)
def test_divides_a_cost_that_its_header_or_values_show_to_be_per_case(header_line, row_line):
    assert read_costs(build_table(header_line, row_line)) == ["4.00"]


@pytest.mark.parametrize(("case_price", "expected"), [("48.00", True), ("3.80", False)])
def test_chosen_case_price_is_per_case_unless_it_is_close_to_the_unit_cost(case_price, expected):
    preview = read_preview(build_table("Cost,Case Qty,Case Price", f"4.00,12,{case_price}"))

    assert preview.columns[3].cost_options.is_cost_per_case is expected


def test_case_price_close_to_an_unnamed_price_is_not_divided():
    assert read_costs(build_table("Tier A,Case Qty,Case Price", "$10.00,12,$9.50")) == ["9.50"]


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_costs"),
    [
        ("Case Pack,Price", "12,48.00", ["48.00", "4.00"]),
        ("Case Pack,Cost", "12,29.99", ["29.99", "2.50"]),
        ("Case Pack,Cost", "12,9.60", ["9.60", "0.80"]),
        ("UOM,Pack,Price", "CS,12,48.00", ["48.00", "4.00"]),
        ("Pack,Case Price,MSRP", "12,6.00,9.99", ["6.00", "0.50"]),
    ],
)
def test_asks_whether_a_cost_is_per_unit_or_per_case(header_line, row_line, expected_costs):
    assert list_offered_costs(build_table(header_line, row_line)) == expected_costs


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_cost"),
    [
        pytest.param("Pack,Unit Cost", "12,48.00", "48.00", id="header"),
        pytest.param("Pack,Cost", "12,48.00 ea", "48.00", id="suffix"),
        pytest.param("Pack,Cost,UOM", "12,48.00,EA", "48.00", id="unit of measure"),
        pytest.param("Pack,Cost,MSRP", "12,48.00,99.99", "48.00", id="below retail"),
        pytest.param("Pack,Cost,Total", "12,48.00,576.00", "48.00", id="case total"),
        pytest.param("Pack,Cost", "12,7.25", "7.25", id="too low for a case"),
        pytest.param("Pack,Cost", "144,14.99", "14.99", id="too low for its case pack"),
    ],
)
def test_reads_an_evident_unit_cost_beside_a_case_pack(header_line, row_line, expected_cost):
    assert read_costs(build_table(header_line, row_line)) == [expected_cost]


@pytest.mark.parametrize(
    ("header", "expected_cost"),
    [
        ("Price per 100", "4.80"),
        ("Cost/C", "4.80"),
        ("Cost per 1000 pcs (USD)", "0.48"),
        ("Price/Dozen", "40.00"),
        ("Dozen Price", "40.00"),
    ],
)
def test_divides_by_the_quantity_in_the_header(header, expected_cost):
    assert read_costs(build_table(header, "480.00")) == [expected_cost]


def test_asks_about_a_number_in_the_header_that_may_be_a_minimum_order():
    assert list_offered_costs(build_table("Price/6", "48.00")) == ["48.00", "8.00"]


def test_asks_about_a_dozen_price_close_to_the_piece_price():
    assert list_offered_costs(build_table("Piece,Dozen Price", "5.00,4.80")) == ["4.80", "0.40"]


@pytest.mark.parametrize(
    "row_line", ["CS,12,48.00", "CS6,,24.00", "Case of 6,,24.00", "DZ,144,48.00", "C,,400.00"]
)
def test_unit_of_measure_decides_each_rows_division(row_line):
    table = build_table("UOM,Pack,Unit Price,MSRP", "EA,12,3.00,6.99", f"{row_line},9.99")

    assert read_costs(table) == ["3.00", "4.00"]


@pytest.mark.parametrize(
    ("header", "measures"),
    [
        ("UOM", ["EA", "C", "M"]),
        ("U/M", ["E", "C", "M"]),
        ("Unit", ["EA", "C", "M"]),
        ("Price Per", ["1", "100", "1000"]),
        ("Price Basis", ["each", "per 100", "per 1000"]),
        ("Notes", ["New", "priced per 100", "per thousand"]),
    ],
)
def test_price_basis_column_needs_no_retail_price(header, measures):
    row_lines = map(",".join, zip(measures, ["3.00", "45.00", "120.00"], strict=True))

    assert read_costs(build_table(f"{header},Price", *row_lines)) == ["3.00", "0.45", "0.12"]


@pytest.mark.parametrize(
    ("header", "cell"), [("Size", "M"), ("Length UOM", "M"), ("Origin", "CA"), ("Qty Per", "7")]
)
def test_size_country_or_pack_count_is_no_unit_of_measure(header, cell):
    assert read_costs(build_table(f"{header},Price", f"{cell},12.00")) == ["12.00"]


def test_m_among_size_units_is_not_a_thousand():
    table = build_table("Size,UOM,Cost", "500,ML,3.00", "80,G,4.00", "50,M,12.00")

    assert read_costs(table) == ["3.00", "4.00", "12.00"]


@pytest.mark.parametrize("header", ["Price", "Unit Price"])
def test_asks_whether_c_beside_a_case_pack_is_a_hundred_or_a_case(header):
    table = build_table(f"UM,Pack,{header}", "E,12,3.00", "C,12,8.99")

    assert list_offered_costs(table) == ["0.09", "0.75"]


def test_column_with_several_readings_defaults_to_the_highest_cost():
    preview = read_preview(build_table("UM,Pack,Price", "C,12,48.00"))

    assert preview.columns[3].cost_options.is_cost_per_case


def test_asks_before_dividing_by_a_note_that_may_describe_the_packing():
    table = build_table("Cost,Notes", "6.00,12/CS", "3.00,per each")

    assert list_offered_costs(table) == ["6.00", "0.50"]


def test_row_sold_by_the_case_without_a_case_pack_is_unreadable():
    table = build_table("UOM,Cost,MSRP", "EA,3.00,6.99", "CS,48.00,9.99")

    assert read_costs(table) == ["3.00", "invalid_case_pack"]


def test_unit_of_measure_does_not_divide_a_cost_below_the_retail_price():
    table = build_table("UOM,Pack,Cost,MSRP", "EA,12,3.00,6.99", "CS,12,4.00,9.99")

    assert read_costs(table) == ["3.00", "4.00"]


@pytest.mark.parametrize("measure", ["CS", "BX"])
def test_question_about_mixed_units_of_measure_shows_a_row_that_it_affects(measure):
    table = build_table("UOM,Pack,Cost", *["EA,12,3.00"] * 9, f"{measure},12,48.00")

    assert list_offered_costs(table) == ["48.00", "4.00"]


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("Unit Price", ["3.00", "4.10"]),
        ("Price", ["3.00", "4.10"]),
        ("Rate", ["3.00", "4.10"]),
        ("MSRP", ["6.99", "9.99"]),
    ],
)
def test_line_total_gives_the_unit_cost_that_another_column_confirms(header, cells):
    table = build_table(f"Qty,Cost,{header}", *[f"1,3.00,{cells[0]}"] * 2, f"7,28.70,{cells[1]}")

    assert read_costs(table) == ["3.00", "3.00", "4.10"]


def test_asks_whether_costs_that_their_quantities_divide_evenly_are_line_totals():
    assert list_offered_costs(build_table("Qty,Cost", "7,28.70", "13,32.50")) == ["28.70", "4.10"]


def test_quantity_in_stock_does_not_divide_a_cost():
    assert read_costs(build_table("Qty,Cost", "7,28.70", "13,19.99")) == ["28.70", "19.99"]


def test_minimum_quantity_does_not_divide_a_cost():
    assert read_costs(build_table("Min Qty,Cost", "4,10.00", "6,12.00")) == ["10.00", "12.00"]


def test_higher_price_level_is_no_line_total_of_a_lower_one():
    table = build_table("Qty,Wholesale,Distributor", "1,8.00,6.00", "2,10.00,7.50")

    assert read_worksheet(table).column_mapping.cost_index is None


@pytest.mark.parametrize(
    ("header_line", "row_line", "expected_formula"),
    [
        ("Cost", "4.00", None),
        ("Pack,Case Cost", "12,48", "48.00 / 12"),
        ("List,Discount", "20.00,12.5%", "20.00 - 12.5%"),
        ("List per 100,Discount", "80.00,40%", "(80.00 - 40%) / 100"),
    ],
)
def test_row_has_the_formula_of_its_cost(header_line, row_line, expected_formula):
    [row] = read_preview(build_table(header_line, row_line)).first_rows

    assert row.cost_formula == expected_formula


@pytest.mark.parametrize(
    ("header_line", "unit_line", "case_line"),
    [
        ("Pack,Unit Cost,MSRP", "12,3.10,6.99", "12,48.00,9.99"),
        ("Cost,MSRP", "3.10,6.99", "48.00,9.99"),
        ("Pack,Unit Cost,Case Cost", "12,3.10,37.20", "12,48.00,48.00"),
        ("Pack,Cost", "12,3.10", "12,48.00"),
    ],
)
def test_reports_a_case_cost_among_unit_costs(header_line, unit_line, case_line):
    table = build_table(header_line, *[unit_line] * 4, case_line)

    assert read_costs(table) == ["3.10", "3.10", "3.10", "3.10", "possible_case_cost"]


@pytest.mark.parametrize("row_line", ["1,47.99", "12,47.99"])
def test_does_not_report_a_high_cost_that_is_no_multiple_of_a_case_pack(row_line):
    assert read_costs(build_table("Pack,Cost", *["12,3.10"] * 4, row_line))[-1] == "47.99"


def test_reports_a_unit_cost_among_case_costs():
    table = build_table("Pack,Cost,MSRP", *["12,48.00,9.99"] * 2, "12,4.00,9.99")

    assert read_costs(table) == ["4.00", "4.00", "possible_unit_cost"]


def test_does_not_compare_a_unit_cost_with_the_list_price_of_a_case():
    table = build_table("Pack,Case Cost,List Price", *["2,8.00,9.60"] * 2, "12,48.00,57.60")

    _, per_case = read_preview(table).columns[2].cost_readings

    assert per_case.cost_options.list_price_index is None


def test_reports_a_cost_that_its_division_rounds_to_zero():
    assert read_costs(build_table("Price per 1000", "120.00", "0.12"))[-1] == "possible_unit_cost"
