"""Judges, from a table's values, whether the amounts of a cost column are for several units.

`unit_counts` holds the number of units that each sample row's amount would be for. It is 0 for a
case of unknown size.
"""

from collections.abc import Sequence
from enum import Enum, auto

from aisleworth.price_sheets.reader.columns.cost_candidates import list_retail_prices
from aisleworth.price_sheets.reader.columns.headers import ColumnKind
from aisleworth.price_sheets.reader.columns.ratios import (
    LOWER,
    MUCH_HIGHER,
    is_multiple_of,
    is_ratio_within,
)
from aisleworth.price_sheets.reader.columns.samples import Column

# Few cases and few units cost this little.
LOW_CASE_COST = 10
LOW_UNIT_COST = 0.25
# A quantity in stock divides some costs evenly by chance, and an ordered one nearly all totals.
MIN_LINE_TOTAL_SHARE = 0.8


class Likelihood(Enum):
    UNLIKELY = auto()
    POSSIBLE = auto()
    CERTAIN = auto()


def assess_division(
    cost: Column, columns: Sequence[Column], unit_counts: Sequence[int], *, is_stated: bool = False
) -> Likelihood:
    """Return how likely `cost` is to be for `unit_counts`, which the file says if `is_stated`."""
    amounts = list_divided_amounts(cost, unit_counts)
    retail_prices = list_retail_prices(cost, columns)
    has_unit_column = any(
        is_multiple_of(cost.amounts, column.amounts, unit_counts)
        for column in columns
        if column.has_money_format or column.header.kind is ColumnKind.COST
    )
    if has_unit_column or is_ratio_within(amounts, retail_prices, MUCH_HIGHER):
        return Likelihood.CERTAIN
    is_below_retail = is_ratio_within(amounts, retail_prices, LOWER)
    if is_stated:
        return Likelihood.POSSIBLE if is_below_retail else Likelihood.CERTAIN
    is_per_unit = is_below_retail or has_total_column(cost, columns, unit_counts)
    return Likelihood.UNLIKELY if is_per_unit else Likelihood.POSSIBLE


def has_total_column(cost: Column, columns: Sequence[Column], unit_counts: Sequence[int]) -> bool:
    """Return whether a column holds `cost` times `unit_counts`."""
    return any(
        is_multiple_of(column.amounts, cost.amounts, unit_counts)
        for column in columns
        if column.has_prices
    )


def has_case_amounts(cost: Column, unit_counts: Sequence[int]) -> bool:
    """Return whether the size of at least half of the amounts suits a case of `unit_counts`."""
    rows = _list_multi_unit_rows(cost, unit_counts)
    case_count = sum(
        is_evenly_divided(amount, unit_count)
        or amount > max(LOW_CASE_COST, LOW_UNIT_COST * unit_count)
        for amount, unit_count in rows
    )
    return case_count >= max(1, len(rows) / 2)


def has_line_totals(cost: Column, unit_counts: Sequence[int]) -> bool:
    """Return whether nearly every amount is an exact multiple of its unit count."""
    rows = _list_multi_unit_rows(cost, unit_counts)
    total_count = sum(is_evenly_divided(amount, unit_count) for amount, unit_count in rows)
    return total_count > MIN_LINE_TOTAL_SHARE * len(rows)


def is_evenly_divided(amount: float, unit_count: int) -> bool:
    """Return whether `amount` is several units at a plausible cost in whole cents."""
    is_high_enough = amount > LOW_UNIT_COST * unit_count
    return unit_count > 1 and is_high_enough and round(100 * amount) % unit_count == 0


def list_divided_amounts(cost: Column, unit_counts: Sequence[int]) -> list[float]:
    """Return the amounts of `cost`, with 0 for those that are for one unit."""
    return [
        0 if unit_count == 1 else amount
        for amount, unit_count in zip(cost.amounts, unit_counts, strict=True)
    ]


def _list_multi_unit_rows(cost: Column, unit_counts: Sequence[int]) -> list[tuple[float, int]]:
    rows = zip(cost.amounts, unit_counts, strict=True)
    return [(amount, unit_count) for amount, unit_count in rows if amount and unit_count > 1]
