"""Finds the column that holds what the buyer pays, from headers and values together."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from aisleworth.price_sheets.reader.columns.case_packs import is_case_cost_of
from aisleworth.price_sheets.reader.columns.cost_candidates import (
    HeaderFit,
    get_header_fit,
    list_cost_candidates,
    list_retail_prices,
    may_replace,
)
from aisleworth.price_sheets.reader.columns.cost_readings import Reading, list_readings
from aisleworth.price_sheets.reader.columns.headers import (
    CURRENT_WORDS,
    NON_CURRENT_WORDS,
    RETAIL_WORDS,
)
from aisleworth.price_sheets.reader.columns.ratios import (
    NOT_LOWER,
    RatioRange,
    divide_amounts,
    is_multiple_of,
    is_ratio_within,
)
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.schemas import DiscountUnit

# A street or sale price is often over 70% of the retail price.
COST_TO_RETAIL = RatioRange(0.25, 0.7)
COST_TO_PRICE = RatioRange(0.25, 1.01)
# A line total can include a discount that its unit price does not.
TOTAL_TO_FULL_TOTAL = RatioRange(0.6, 1.02)


class CostFit(NamedTuple):
    """How well a column fits the cost. Higher is better in each criterion."""

    header_fit: HeaderFit
    # 1 for "current", -1 for "old" or "future", otherwise 0.
    recency: int
    is_account_currency: bool

    def is_at_least(self, other: "CostFit") -> bool:
        return all(value >= other_value for value, other_value in zip(self, other, strict=True))


def find_cost(columns: Sequence[Column], *, account_currency: str) -> Column | None:
    """Return the candidate that fits best and has one reading, or None if the user must choose."""
    fits = {
        column: _calculate_fit(column, account_currency) for column in list_cost_candidates(columns)
    }
    best_columns = [
        column for column, fit in fits.items() if all(map(fit.is_at_least, fits.values()))
    ]
    best_columns = [
        next((unit for unit in fits if _is_total_of(column, unit, columns)), column)
        for column in best_columns
    ]
    best_columns = _break_tie(best_columns, account_currency)
    if len({tuple(column.amounts) for column in best_columns}) != 1:
        return None
    cost = best_columns[0]
    reading, *other_readings = list_readings(cost, columns)
    return cost if not other_readings and _is_buyers_price(cost, reading, columns) else None


def _calculate_fit(column: Column, account_currency: str) -> CostFit:
    header = column.header
    return CostFit(
        header_fit=get_header_fit(column),
        recency=header.has_any(CURRENT_WORDS) - header.has_any(NON_CURRENT_WORDS),
        is_account_currency=column.currency in (None, account_currency),
    )


def _is_total_of(total: Column, unit_cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether `total` is `unit_cost` times the case pack, or times a quantity."""
    return is_case_cost_of(total, unit_cost, columns) or any(
        _is_line_total_of(total, unit_cost, column) for column in columns if column.is_quantity
    )


def _is_line_total_of(total: Column, unit_cost: Column, quantity: Column) -> bool:
    """Check rows of one unit too: half of a higher price level resembles a discounted price."""
    quotients = divide_amounts(total.amounts, quantity.unit_counts)
    return is_ratio_within(quotients, unit_cost.amounts, TOTAL_TO_FULL_TOTAL) and is_multiple_of(
        total.amounts, unit_cost.amounts, quantity.unit_counts, TOTAL_TO_FULL_TOTAL
    )


def _break_tie(tied_columns: Sequence[Column], account_currency: str) -> list[Column]:
    """Prefer amounts to counts, then the account's currency, a unit cost, and no minimum order."""
    ranks = {
        column: (
            not column.is_unit_of_measure,
            column.currency == account_currency,
            not (column.header.names_case or column.header.measure_text),
            not re.search(r"\d\s*\+", column.header.text),
        )
        for column in tied_columns
    }
    return [column for column, rank in ranks.items() if rank == max(ranks.values())]


def _is_buyers_price(cost: Column, reading: Reading, columns: Sequence[Column]) -> bool:
    """Return whether the other columns are consistent with `reading` being what the buyer pays."""
    other_candidates = [column for column in list_cost_candidates(columns) if column is not cost]
    retail_prices = list_retail_prices(cost, columns)
    if (
        not cost.has_prices
        or any(may_replace(column, cost) for column in other_candidates)
        or is_ratio_within(reading.unit_costs, retail_prices, NOT_LOWER)
    ):
        return False
    if cost.is_list_price:
        # An amount under "Discount" can be the discounted price.
        return reading.options.discount_unit in (DiscountUnit.PERCENT, DiscountUnit.FRACTION)
    if not cost.header.is_clear_cost:
        return (
            cost.header.names_price
            and not cost.header.has_any(RETAIL_WORDS)
            and not cost.header.has_unknown_measure
            and is_ratio_within(reading.unit_costs, retail_prices, COST_TO_RETAIL)
        )
    if get_header_fit(cost) is HeaderFit.PRICE:
        # Beside a "Cost" column that was left blank, "Price" is probably the shopper's.
        return not any(
            get_header_fit(column) is HeaderFit.COST and column.is_unused for column in columns
        )
    # Far from "Unit Price", "Net" can be a weight or a line total.
    return reading.options.is_cost_per_case or all(
        is_ratio_within(cost.amounts, column.amounts, COST_TO_PRICE)
        for column in other_candidates
        if _is_unit_price(column) and column.currency == cost.currency
    )


def _is_unit_price(column: Column) -> bool:
    is_price = column.header.is_clear_cost and get_header_fit(column) is HeaderFit.PRICE
    return is_price and column.has_money_format and not column.header.names_case
