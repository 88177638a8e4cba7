"""Finds the column that holds what the buyer pays, from headers and values together."""

import math
import re
from collections.abc import Sequence
from enum import IntEnum
from typing import NamedTuple

from aisleworth.price_sheets.reader.columns.case_packs import find_case_pack, is_case_cost_of
from aisleworth.price_sheets.reader.columns.headers import (
    CURRENT_WORDS,
    NON_CURRENT_WORDS,
    NON_PRICE_WORDS,
    PRICE_WORDS,
    QUALIFIER_PATTERNS,
    RETAIL_WORDS,
    TRADE_WORDS,
    UNIT_WORDS,
    ColumnKind,
)
from aisleworth.price_sheets.reader.columns.samples import (
    MONEY_FORMAT_PATTERN,
    Column,
    is_ratio_within,
)
from aisleworth.price_sheets.reader.schemas import CostOptions

# "Price per 100", "Cost/1000"
PER_QUANTITY_PATTERN = re.compile(r"(\bper|[a-z] ?/) ?\d", re.IGNORECASE)
CASE_WORD_PATTERN = re.compile(r"case|cs|carton|ctn", re.IGNORECASE)
# Ranges of the ratio between two columns, as (low, high).
COST_TO_RETAIL_RANGE = (0.25, 0.9)
LOWER_RANGE = (0, 0.99)
SIMILAR_RANGE = (0.6, 1.4)
HIGHER_RANGE = (1.01, math.inf)
MUCH_HIGHER_RANGE = (1.4, math.inf)


class HeaderFit(IntEnum):
    # The header does not mention money, or has words that could change its meaning: "Price Diff".
    UNCLEAR = 0
    # A price that could be the buyer's or the shopper's: "Unit Price".
    PRICE = 1
    # The buyer's price: "Dealer Price".
    COST = 2


class CostFit(NamedTuple):
    """How well a column fits the cost. Higher is better in each criterion."""

    header_fit: HeaderFit
    # 1 for "current", -1 for "old" or "future", otherwise 0.
    recency: int
    is_account_currency: bool

    def is_at_least(self, other: "CostFit") -> bool:
        return all(value >= other_value for value, other_value in zip(self, other, strict=True))


def list_cost_candidates(columns: Sequence[Column]) -> list[Column]:
    """Return the columns that could be the cost: by header and values, or else by values alone."""
    return list(filter(_is_named_cost, columns)) or [
        column
        for column in columns
        if column.header.kind in (None, ColumnKind.CASE_PACK)
        and not column.header.has_any(NON_PRICE_WORDS)
        and column.has_money_format
    ]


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
    return best_columns[0] if _is_supported_by_table(best_columns[0], columns) else None


def build_cost_options(columns: Sequence[Column], cost: Column | None) -> CostOptions:
    """Return whether `cost` is per case, and its case pack and case cost columns."""
    case_pack = find_case_pack(columns, cost)
    options = CostOptions(
        is_cost_per_case=False,
        case_pack_index=case_pack.index if case_pack else None,
        case_cost_index=None,
    )
    if cost and any(cost.amounts):
        options.is_cost_per_case = _is_per_case(cost, columns)
        options.case_cost_index = next(
            (column.index for column in columns if is_case_cost_of(column, cost, columns)), None
        )
    return options


def _is_named_cost(column: Column) -> bool:
    if _has_clear_header(column):
        # A supplier can write "call" in most rows, and a cost in the others.
        return column.has_prices or any(map(MONEY_FORMAT_PATTERN.search, column.cells))
    return column.header.kind is ColumnKind.COST and column.has_money_format


def _calculate_fit(column: Column, account_currency: str) -> CostFit:
    header = column.header
    return CostFit(
        header_fit=_get_header_fit(column),
        recency=header.has_any(CURRENT_WORDS) - header.has_any(NON_CURRENT_WORDS),
        is_account_currency=column.currency in (None, account_currency),
    )


def _get_header_fit(column: Column) -> HeaderFit:
    header = column.header
    if _has_clear_header(column):
        return HeaderFit.COST if header.has_any(TRADE_WORDS) else HeaderFit.PRICE
    # "Acme Cost" ranks equal to a clear "Price", because "Price" may then be the retail price. "Net
    # Vol" names no money, so it ranks lower.
    names_money = "cost" in header.words or header.has_any(PRICE_WORDS)
    is_money = names_money or column.has_currency_signs
    return HeaderFit.PRICE if header.has_any(TRADE_WORDS) and is_money else HeaderFit.UNCLEAR


def _break_tie(tied_columns: Sequence[Column], account_currency: str) -> list[Column]:
    """Prefer the named account currency, then a unit cost, then "Price" to "Price 12+"."""
    ranks = {
        column: (
            column.currency == account_currency,
            not _names_case(column),
            not re.search(r"\d\s*\+", column.header.text),
        )
        for column in tied_columns
    }
    return [column for column, rank in ranks.items() if rank == max(ranks.values())]


def _is_supported_by_table(cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether the other columns are consistent with `cost` being the cost."""
    if not cost.has_prices:
        return False
    retail_prices = _list_retail_prices(cost, columns)
    if not _has_clear_header(cost):
        is_named = cost.header.kind is ColumnKind.COST and not cost.header.has_any(RETAIL_WORDS)
        return is_named and is_ratio_within(cost.amounts, retail_prices, COST_TO_RETAIL_RANGE)
    # Beside a "Cost" column that was left blank, "Price" is probably the shopper's.
    if _get_header_fit(cost) is HeaderFit.PRICE and any(
        _get_header_fit(column) is HeaderFit.COST and column.is_unused for column in columns
    ):
        return False
    if _is_per_case(cost, columns):
        # A whole case that costs less than one unit's retail price may be a unit's price.
        case_amounts = _list_multi_unit_amounts(cost, columns)
        return not is_ratio_within(case_amounts, retail_prices, LOWER_RANGE)
    if any(retail_prices) or cost.header.has_any(UNIT_WORDS):
        return not is_ratio_within(cost.amounts, retail_prices, HIGHER_RANGE)
    # If the unit of measure is "CS", only the user knows whether the cost is that of a case.
    return all(column.calculate_share(CASE_WORD_PATTERN.fullmatch) < 0.25 for column in columns)


def _is_per_case(cost: Column, columns: Sequence[Column]) -> bool:
    case_amounts = _list_multi_unit_amounts(cost, columns)
    unit_costs = list(filter(_may_be_unit_cost, columns))
    if _names_case(cost):
        # Beside a similar unit cost, "Case Price" is the price of a unit when a case is bought.
        return not any(
            is_ratio_within(case_amounts, column.amounts, SIMILAR_RANGE) for column in unit_costs
        )
    if cost.header.has_any(UNIT_WORDS) or find_case_pack(columns, cost) is None:
        return False
    retail_prices = _list_retail_prices(cost, columns)
    return is_ratio_within(case_amounts, retail_prices, MUCH_HIGHER_RANGE) or any(
        is_case_cost_of(cost, column, columns) for column in unit_costs
    )


def _may_be_unit_cost(column: Column) -> bool:
    """Return whether `column` is a named cost, or money under a header such as "Each"."""
    header = column.header
    is_money = header.has_only(UNIT_WORDS) or column.has_currency_signs
    is_unnamed_cost = header.kind is None and is_money and column.has_money_format
    return not _names_case(column) and (_is_named_cost(column) or is_unnamed_cost)


def _list_multi_unit_amounts(cost: Column, columns: Sequence[Column]) -> list[float]:
    """Return the amounts of `cost`, with 0 where a case is one unit and both costs are equal."""
    case_pack = find_case_pack(columns, cost)
    if case_pack is None:
        return cost.amounts
    return [
        amount if unit_count > 1 else 0
        for amount, unit_count in zip(cost.amounts, case_pack.case_packs, strict=True)
    ]


def _list_retail_prices(cost: Column, columns: Sequence[Column]) -> list[float]:
    """Return each sample row's retail price of a unit, or 0. Beside "Cost", "Price" is one."""
    unit_prices = [column for column in columns if column.has_prices and not _names_case(column)]
    retail_columns = [
        column for column in unit_prices if column.header.kind is ColumnKind.RETAIL_PRICE
    ]
    if not retail_columns and _get_header_fit(cost) is HeaderFit.COST:
        retail_columns = [column for column in unit_prices if column.header.words == "price"]
    return [
        max((column.amounts[index] for column in retail_columns), default=0)
        for index in range(len(cost.cells))
    ]


def _has_clear_header(column: Column) -> bool:
    header = column.header
    return (
        header.kind is ColumnKind.COST
        and header.has_only(*QUALIFIER_PATTERNS)
        and not PER_QUANTITY_PATTERN.search(header.text)
    )


def _names_case(column: Column) -> bool:
    return column.header.container is not None and not column.header.has_any(UNIT_WORDS)
