"""Lists the columns that could hold the cost, and the retail prices to compare them with."""

from collections.abc import Sequence
from enum import IntEnum

from aisleworth.price_sheets.reader.columns.headers import (
    DISCOUNT_WORDS,
    NON_PRICE_WORDS,
    TRADE_WORDS,
    ColumnKind,
)
from aisleworth.price_sheets.reader.columns.ratios import RatioRange, is_ratio_within
from aisleworth.price_sheets.reader.columns.samples import MONEY_FORMAT_PATTERN, Column

DISCOUNTED_TO_FULL_PRICE = RatioRange(0.25, 0.9)


class HeaderFit(IntEnum):
    # The header does not mention money, or has words that could change its meaning: "Price Diff".
    UNCLEAR = 0
    # A price that could be the buyer's or the shopper's: "Unit Price".
    PRICE = 1
    # The buyer's price: "Dealer Price".
    COST = 2


def list_cost_candidates(columns: Sequence[Column]) -> list[Column]:
    """Return the named costs, and the money columns with unknown headers that could be the cost.

    With no named cost, a list price beside a discount counts as one.
    """
    named_costs = list(filter(is_named_cost, columns))
    if not named_costs and any(column.is_discount for column in columns):
        named_costs = [column for column in columns if column.is_list_price]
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
    if column.header.has_any(DISCOUNT_WORDS):
        return True
    if get_header_fit(cost) is HeaderFit.COST or column.header.is_clear_cost:
        return False
    # Beside a lower "Offer" or "Member Price", "Price" can be the shopper's.
    is_discounted = is_ratio_within(column.amounts, cost.amounts, DISCOUNTED_TO_FULL_PRICE)
    return is_discounted or not cost.header.is_clear_cost


def is_named_cost(column: Column) -> bool:
    """Return whether the header of `column` names a cost or price, and its values fit."""
    if column.header.is_clear_cost:
        # A supplier can write "call" in most rows, and a cost in the others.
        return column.has_prices or any(map(MONEY_FORMAT_PATTERN.search, column.cells))
    return (
        column.header.kind is ColumnKind.COST and column.has_money_format and not column.is_discount
    )


def get_header_fit(column: Column) -> HeaderFit:
    header = column.header
    if header.is_clear_cost:
        return HeaderFit.COST if header.has_any(TRADE_WORDS) else HeaderFit.PRICE
    # "Acme Cost" ranks equal to a clear "Price", because "Price" may then be the retail price. "Net
    # Vol" names no money, so it ranks lower.
    is_money = header.names_price or column.has_currency_signs
    return HeaderFit.PRICE if header.has_any(TRADE_WORDS) and is_money else HeaderFit.UNCLEAR


def list_retail_prices(cost: Column, columns: Sequence[Column]) -> list[float]:
    """Return each sample row's retail price of a unit, or 0. Beside "Cost", "Price" is one."""
    unit_prices = [
        column
        for column in columns
        if column.has_prices and not column.header.names_case and column is not cost
    ]
    retail_columns = [
        column for column in unit_prices if column.header.kind is ColumnKind.RETAIL_PRICE
    ]
    if not retail_columns and get_header_fit(cost) is HeaderFit.COST:
        retail_columns = [column for column in unit_prices if column.header.words == "price"]
    return [
        max((column.amounts[index] for column in retail_columns), default=0)
        for index in range(len(cost.cells))
    ]


def _is_unnamed_money(column: Column) -> bool:
    return (
        column.header.kind in (None, ColumnKind.CASE_PACK)
        and not column.header.has_any(NON_PRICE_WORDS)
        and column.has_money_format
        and not column.is_discount
    )
