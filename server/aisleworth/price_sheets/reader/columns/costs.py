"""Finds the column that holds what the buyer pays, from headers and values together."""

import math
import re
from collections.abc import Sequence
from typing import NamedTuple

from aisleworth.price_sheets.reader.columns.case_packs import is_case_cost_of
from aisleworth.price_sheets.reader.columns.cost_candidates import (
    PER_QUANTITY_PATTERN,
    HeaderFit,
    get_header_fit,
    has_clear_header,
    list_cost_candidates,
    list_retail_prices,
    may_replace,
    names_case,
    names_price,
)
from aisleworth.price_sheets.reader.columns.cost_options import (
    LOWER_RANGE,
    MUCH_HIGHER_RANGE,
    find_unit_of_measure,
    is_per_case,
    list_case_amounts,
    list_multi_unit_amounts,
)
from aisleworth.price_sheets.reader.columns.headers import (
    CURRENT_WORDS,
    NON_CURRENT_WORDS,
    RETAIL_WORDS,
    UNIT_WORDS,
)
from aisleworth.price_sheets.reader.columns.samples import Column, is_ratio_within

# Ranges of the ratio between two columns, as (low, high). A street or sale price is often over 70%
# of the retail price.
COST_TO_RETAIL_RANGE = (0.25, 0.7)
COST_TO_PRICE_RANGE = (0.25, 1.01)
NOT_LOWER_RANGE = (0.99, math.inf)


class CostFit(NamedTuple):
    """How well a column fits the cost. Higher is better in each criterion."""

    header_fit: HeaderFit
    # 1 for "current", -1 for "old" or "future", otherwise 0.
    recency: int
    is_account_currency: bool

    def is_at_least(self, other: "CostFit") -> bool:
        return all(value >= other_value for value, other_value in zip(self, other, strict=True))


def find_cost(columns: Sequence[Column], *, account_currency: str) -> Column | None:
    """Return the candidate that fits better than every other, or None if the user must choose."""
    fits = {
        column: _calculate_fit(column, account_currency) for column in list_cost_candidates(columns)
    }
    best_columns = [
        column for column, fit in fits.items() if all(map(fit.is_at_least, fits.values()))
    ]
    # Replace each case cost column with the unit cost column that it is a multiple of, if any.
    best_columns = [
        next((unit for unit in fits if is_case_cost_of(column, unit, columns)), column)
        for column in best_columns
    ]
    best_columns = _break_tie(best_columns, account_currency)
    if len({tuple(column.amounts) for column in best_columns}) != 1:
        return None
    cost = best_columns[0]
    is_certain = _is_buyers_price(cost, columns) and _has_certain_basis(cost, columns)
    return cost if is_certain else None


def _calculate_fit(column: Column, account_currency: str) -> CostFit:
    header = column.header
    return CostFit(
        header_fit=get_header_fit(column),
        recency=header.has_any(CURRENT_WORDS) - header.has_any(NON_CURRENT_WORDS),
        is_account_currency=column.currency in (None, account_currency),
    )


def _break_tie(tied_columns: Sequence[Column], account_currency: str) -> list[Column]:
    """Prefer the named account currency, then a unit cost, then "Price" to "Price 12+"."""
    ranks = {
        column: (
            column.currency == account_currency,
            not names_case(column),
            not re.search(r"\d\s*\+", column.header.text),
        )
        for column in tied_columns
    }
    return [column for column, rank in ranks.items() if rank == max(ranks.values())]


def _is_buyers_price(cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether the other columns are consistent with `cost` being what the buyer pays."""
    other_candidates = [column for column in list_cost_candidates(columns) if column is not cost]
    if not cost.has_prices or any(may_replace(column, cost) for column in other_candidates):
        return False
    if not has_clear_header(cost):
        return (
            names_price(cost)
            and not cost.header.has_any(RETAIL_WORDS)
            and not PER_QUANTITY_PATTERN.search(cost.header.text)
            and is_ratio_within(
                cost.amounts, list_retail_prices(cost, columns), COST_TO_RETAIL_RANGE
            )
        )
    if get_header_fit(cost) is HeaderFit.PRICE:
        # Beside a "Cost" column that was left blank, "Price" is probably the shopper's.
        return not any(
            get_header_fit(column) is HeaderFit.COST and column.is_unused for column in columns
        )
    # Far from "Unit Price", "Net" can be a weight or a line total.
    return is_per_case(cost, columns) or all(
        is_ratio_within(cost.amounts, column.amounts, COST_TO_PRICE_RANGE)
        for column in other_candidates
        if _is_unit_price(column) and column.currency == cost.currency
    )


def _is_unit_price(column: Column) -> bool:
    is_price = has_clear_header(column) and get_header_fit(column) is HeaderFit.PRICE
    return is_price and column.has_money_format and not names_case(column)


def _has_certain_basis(cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether the table shows if each amount of `cost` is for a unit or for a case."""
    retail_prices = list_retail_prices(cost, columns)
    if unit_of_measure := find_unit_of_measure(cost, columns):
        if any(case_amounts := list_case_amounts(cost, unit_of_measure)):
            return is_ratio_within(case_amounts, retail_prices, MUCH_HIGHER_RANGE)
    elif is_per_case(cost, columns):
        # A whole case that costs less than one unit's retail price may be a unit's price.
        case_amounts = list_multi_unit_amounts(cost, columns)
        return not is_ratio_within(case_amounts, retail_prices, LOWER_RANGE)
    if any(retail_prices) or cost.header.has_any(UNIT_WORDS):
        return not is_ratio_within(cost.amounts, retail_prices, NOT_LOWER_RANGE)
    # If every row is sold by the case, only the user knows whether the cost is that of a case.
    return all(column.case_measure_share < 0.25 for column in columns)
