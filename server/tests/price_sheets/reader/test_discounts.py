"""Whether a discount column is subtracted from the cost."""

import pytest

from tests.price_sheets.files import build_table, list_offered_costs, read_costs, read_worksheet


@pytest.mark.parametrize(
    ("header", "cell"), [("Discount", "40%"), ("Disc %", "40"), ("Disc", "-40")]
)
def test_subtracts_a_percentage_from_a_list_price(header, cell):
    assert read_costs(build_table(f"List Price,{header}", f"20.00,{cell}")) == ["12.00"]


@pytest.mark.parametrize("header", ["Volume Discount", "Max Disc", "Discount 100+", "Sale %"])
def test_asks_about_a_conditional_discount_from_a_list_price(header):
    table = build_table(f"List Price,{header}", "20.00,10%")

    assert list_offered_costs(table) == ["20.00", "18.00"]


def test_asks_whether_a_discount_below_one_is_a_fraction_or_a_percentage():
    assert list_offered_costs(build_table("List Price,Disc %", "20.00,0.5")) == ["10.00", "19.90"]


def test_does_not_ask_about_a_discount_off_the_retail_price():
    assert read_costs(build_table("Retail,Your Cost,% Off Retail", "20.00,2.50,88%")) == ["2.50"]


@pytest.mark.parametrize(
    ("header", "cell", "expected_costs"),
    [
        ("Discount", "10%", ["20.00", "18.00"]),
        ("Allowance", "$1.50", ["20.00", "18.50"]),
        ("Discount", "5", ["20.00", "19.00", "15.00"]),
        ("Promo %", "10", ["20.00", "18.00"]),
    ],
)
def test_asks_whether_a_cost_is_before_its_discount(header, cell, expected_costs):
    assert list_offered_costs(build_table(f"Cost,{header}", f"20.00,{cell}")) == expected_costs


def test_asks_about_a_cost_beside_its_discounted_cost():
    table = build_table("Cost,Cost After Discount", "20.00,19.00")

    assert read_worksheet(table).column_mapping.cost_index is None


@pytest.mark.parametrize("header", ["MSRP", "Price"])
def test_does_not_subtract_a_discount_twice(header):
    assert read_costs(build_table(f"{header},Discount,Net", "20.00,40%,12.00")) == ["12.00"]


def test_ignores_a_discount_column_of_zeros():
    assert read_costs(build_table("Cost,Discount", "20.00,0%")) == ["20.00"]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("", "20.00"), ("NET", "20.00"), ("50/10", "invalid_discount"), ("100%", "invalid_discount")],
)
def test_reads_each_rows_own_discount(cell, expected):
    table = build_table("List,Discount", "20.00,40%", f"20.00,{cell}")

    assert read_costs(table) == ["12.00", expected]
