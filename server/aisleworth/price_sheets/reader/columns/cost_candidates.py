"""Lists the columns that could hold the cost, and the retail prices to compare them with."""

import re
from collections.abc import Sequence
from enum import IntEnum

from aisleworth.price_sheets.reader.columns.headers import (
    NON_PRICE_WORDS,
    PRICE_WORDS,
    QUALIFIER_PATTERNS,
    TRADE_WORDS,
    UNIT_WORDS,
    ColumnKind,
)
from aisleworth.price_sheets.reader.columns.samples import (
    MONEY_FORMAT_PATTERN,
    Column,
    is_ratio_within,
)

# "Price per 100", "Cost/1000", "Price/Dozen"
PER_QUANTITY_PATTERN = re.compile(r"(\bper|[a-z] ?/) ?\d|\b(dozen|doz|dz)\b", re.IGNORECASE)
# The ratio of a discounted price to the full price, as (low, high).
DISCOUNTED_RANGE = (0.25, 0.9)


class HeaderFit(IntEnum):
    # The header does not mention money, or has words that could change its meaning: "Price Diff".
    UNCLEAR = 0
    # A price that could be the buyer's or the shopper's: "Unit Price".
    PRICE = 1
    # The buyer's price: "Dealer Price".
    COST = 2


def list_cost_candidates(columns: Sequence[Column]) -> list[Column]:
    """Return the named costs, and the money columns with unknown headers that could be the cost."""
    named_costs = list(filter(is_named_cost, columns))
    return [
        column
        for column in columns
        if column in named_costs
        or (_is_unnamed_money(column) and all(may_replace(column, cost) for cost in named_costs))
    ]


def may_replace(column: Column, cost: Column) -> bool:
    """Return whether the values of `column` suggest that it is the cost, instead of `cost`."""
    # Whole numbers can be counts or identifiers under any header.
    if not cost.has_money_format:
        return column.has_money_format
    if get_header_fit(cost) is HeaderFit.COST or has_clear_header(column):
        return False
    # Beside a lower "Offer" or "Member Price", "Price" can be the shopper's.
    is_discounted = is_ratio_within(column.amounts, cost.amounts, DISCOUNTED_RANGE)
    return is_discounted or not has_clear_header(cost)


def is_named_cost(column: Column) -> bool:
    if has_clear_header(column):
        # A supplier can write "call" in most rows, and a cost in the others.
        return column.has_prices or any(map(MONEY_FORMAT_PATTERN.search, column.cells))
    return column.header.kind is ColumnKind.COST and column.has_money_format


def get_header_fit(column: Column) -> HeaderFit:
    header = column.header
    if has_clear_header(column):
        return HeaderFit.COST if header.has_any(TRADE_WORDS) else HeaderFit.PRICE
    # "Acme Cost" ranks equal to a clear "Price", because "Price" may then be the retail price. "Net
    # Vol" names no money, so it ranks lower.
    is_money = names_price(column) or column.has_currency_signs
    return HeaderFit.PRICE if header.has_any(TRADE_WORDS) and is_money else HeaderFit.UNCLEAR


def list_retail_prices(cost: Column, columns: Sequence[Column]) -> list[float]:
    """Return each sample row's retail price of a unit, or 0. Beside "Cost", "Price" is one."""
    unit_prices = [column for column in columns if column.has_prices and not names_case(column)]
    retail_columns = [
        column for column in unit_prices if column.header.kind is ColumnKind.RETAIL_PRICE
    ]
    if not retail_columns and get_header_fit(cost) is HeaderFit.COST:
        retail_columns = [column for column in unit_prices if column.header.words == "price"]
    return [
        max((column.amounts[index] for column in retail_columns), default=0)
        for index in range(len(cost.cells))
    ]


def has_clear_header(column: Column) -> bool:
    header = column.header
    return (
        header.kind is ColumnKind.COST
        and header.has_only(*QUALIFIER_PATTERNS)
        and not PER_QUANTITY_PATTERN.search(header.text)
    )


def names_price(column: Column) -> bool:
    return "cost" in column.header.words or column.header.has_any(PRICE_WORDS)


def names_case(column: Column) -> bool:
    return column.header.container is not None and not column.header.has_any(UNIT_WORDS)


def _is_unnamed_money(column: Column) -> bool:
    return (
        column.header.kind in (None, ColumnKind.CASE_PACK)
        and not column.header.has_any(NON_PRICE_WORDS)
        and column.has_money_format
    )
