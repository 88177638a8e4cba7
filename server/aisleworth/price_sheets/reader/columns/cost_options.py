"""Decides whether a cost is per unit, per case, or per each row's unit of measure."""

import math
from collections.abc import Sequence

from aisleworth.price_sheets.reader.cells import is_case_measure
from aisleworth.price_sheets.reader.columns.case_packs import find_case_pack, is_case_cost_of
from aisleworth.price_sheets.reader.columns.cost_candidates import (
    is_named_cost,
    list_retail_prices,
    names_case,
    names_price,
)
from aisleworth.price_sheets.reader.columns.headers import UNIT_WORDS
from aisleworth.price_sheets.reader.columns.samples import Column, is_ratio_within
from aisleworth.price_sheets.reader.schemas import CostOptions

# Ranges of the ratio between two columns, as (low, high).
LOWER_RANGE = (0, 0.99)
SIMILAR_RANGE = (0.6, 1.4)
MUCH_HIGHER_RANGE = (1.4, math.inf)


def build_cost_options(columns: Sequence[Column], cost: Column | None) -> CostOptions:
    """Return whether `cost` is per case, and the other columns that are read with it."""
    case_pack = find_case_pack(columns, cost)
    options = CostOptions(
        is_cost_per_case=False,
        case_pack_index=case_pack.index if case_pack else None,
        case_cost_index=None,
    )
    if cost is None or not any(cost.amounts):
        return options
    if unit_of_measure := find_unit_of_measure(cost, columns):
        options.unit_of_measure_index = unit_of_measure.index
    else:
        options.is_cost_per_case = is_per_case(cost, columns)
        options.case_cost_index = next(
            (column.index for column in columns if is_case_cost_of(column, cost, columns)), None
        )
    return options


def find_unit_of_measure(cost: Column, columns: Sequence[Column]) -> Column | None:
    """Return the column whose "EA" or "CS" says what each amount of `cost` is for, if any."""
    candidates = [column for column in columns if column.is_unit_of_measure]
    # "Price UOM" comes before "Order UOM".
    unit_of_measure = max(candidates, key=names_price, default=None)
    # "Unit Price" can be per unit of measure, unlike "Price Each".
    is_per_piece = UNIT_WORDS.search(cost.header.words.replace("unit", ""))
    if unit_of_measure is None or names_case(cost) or is_per_piece:
        return None
    # A product can be sold by the case and priced by the unit.
    case_amounts = list_case_amounts(cost, unit_of_measure)
    is_below_retail = is_ratio_within(case_amounts, list_retail_prices(cost, columns), LOWER_RANGE)
    has_case_cost = any(is_case_cost_of(column, cost, columns) for column in columns)
    return None if is_below_retail or has_case_cost else unit_of_measure


def list_case_amounts(cost: Column, unit_of_measure: Column) -> list[float]:
    """Return the amounts of `cost`, with 0 where `unit_of_measure` is not a case."""
    return [
        amount if is_case_measure(cell) else 0
        for amount, cell in zip(cost.amounts, unit_of_measure.cells, strict=True)
    ]


def is_per_case(cost: Column, columns: Sequence[Column]) -> bool:
    case_amounts = list_multi_unit_amounts(cost, columns)
    unit_costs = list(filter(_may_be_unit_cost, columns))
    if names_case(cost):
        # Beside a similar unit cost, "Case Price" is the price of a unit when a case is bought.
        return not any(
            is_ratio_within(case_amounts, column.amounts, SIMILAR_RANGE) for column in unit_costs
        )
    if cost.header.has_any(UNIT_WORDS) or find_case_pack(columns, cost) is None:
        return False
    retail_prices = list_retail_prices(cost, columns)
    return is_ratio_within(case_amounts, retail_prices, MUCH_HIGHER_RANGE) or any(
        is_case_cost_of(cost, column, columns) for column in unit_costs
    )


def list_multi_unit_amounts(cost: Column, columns: Sequence[Column]) -> list[float]:
    """Return the amounts of `cost`, with 0 where a case is one unit and both costs are equal."""
    case_pack = find_case_pack(columns, cost)
    if case_pack is None:
        return cost.amounts
    return [
        amount if unit_count > 1 else 0
        for amount, unit_count in zip(cost.amounts, case_pack.case_packs, strict=True)
    ]


def _may_be_unit_cost(column: Column) -> bool:
    """Return whether `column` is a named cost, or money under a header such as "Each"."""
    header = column.header
    is_money = header.has_only(UNIT_WORDS) or column.has_currency_signs
    is_unnamed_cost = header.kind is None and is_money and column.has_money_format
    return not names_case(column) and (is_named_cost(column) or is_unnamed_cost)
