"""Lists the ways in which a cost column can be read: each basis, with and without a discount."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from statistics import median

from aisleworth.core.schemas import MAX_MONEY_INPUT
from aisleworth.price_sheets.reader.columns.cost_bases import CostBasis, list_cost_bases
from aisleworth.price_sheets.reader.columns.discounts import DiscountColumn, list_discounts
from aisleworth.price_sheets.reader.columns.divisions import is_evenly_divided, list_divided_amounts
from aisleworth.price_sheets.reader.columns.headers import UNIT_WORDS
from aisleworth.price_sheets.reader.columns.ratios import (
    LOWER,
    MUCH_HIGHER,
    MUCH_LOWER,
    divide_amounts,
    is_ratio_within,
)
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.schemas import CostOptions

# A cost is unusual above this multiple of the highest cost that is evidently for one unit.
UNUSUAL_COST_FACTOR = 2


@dataclass(frozen=True)
class Reading:
    options: CostOptions
    # The unit cost of each sample row, or 0. They are only compared, and never become a cost.
    unit_costs: list[float]


def list_readings(cost: Column, columns: Sequence[Column]) -> list[Reading]:
    """Return the readings of `cost`, likeliest first. The user must choose if there are several."""
    discounts = list_discounts(cost, columns)
    # A list price is always before its discount. Any other price can be after it.
    has_clear_discount = any(discount.column.header.is_clear_discount for discount in discounts)
    discount_choices: list[DiscountColumn | None] = [*discounts]
    if not (cost.is_list_price and has_clear_discount):
        discount_choices.insert(0, None)
    return [
        _build_reading(cost, columns, basis, discount)
        for basis in list_cost_bases(cost, columns)
        for discount in discount_choices
    ]


def _build_reading(
    cost: Column, columns: Sequence[Column], basis: CostBasis, discount: DiscountColumn | None
) -> Reading:
    options = basis.options.model_copy()
    amounts = cost.amounts
    if discount:
        amounts = discount.subtract_from(amounts)
        options.discount_index = discount.column.index
        options.discount_unit = discount.unit
        # The supplier's case cost is before the discount too.
        options.case_cost_index = None
    unit_costs = divide_amounts(amounts, basis.unit_counts)

    if list_price := _find_list_price(cost, columns, basis, unit_costs):
        options.list_price_index = list_price.index
    elif options.case_pack_index is not None and _is_assumed_per_unit(cost, columns, basis):
        options.max_usual_cost = _calculate_max_usual_cost(cost, columns[options.case_pack_index])
    return Reading(options, unit_costs)


def _find_list_price(
    cost: Column, columns: Sequence[Column], basis: CostBasis, unit_costs: Sequence[float]
) -> Column | None:
    """Return a list price column to check each row against, unless most rows would fail."""
    multi_unit_amounts = list_divided_amounts(cost, basis.unit_counts)
    candidates = (
        column
        for column in columns
        if column.is_list_price
        and column is not cost
        and not column.header.names_case
        # A list price above most case costs is for a case too.
        and not is_ratio_within(multi_unit_amounts, column.amounts, LOWER)
        and not is_ratio_within(unit_costs, column.amounts, MUCH_HIGHER)
        and not is_ratio_within(unit_costs, column.amounts, MUCH_LOWER)
    )
    return next(candidates, None)


def _is_assumed_per_unit(cost: Column, columns: Sequence[Column], basis: CostBasis) -> bool:
    """Return whether `basis` is per unit, though neither the header nor a column says so."""
    has_measures = any(column.is_unit_of_measure for column in columns)
    return set(basis.unit_counts) == {1} and not (cost.header.has_any(UNIT_WORDS) or has_measures)


def _calculate_max_usual_cost(cost: Column, case_pack: Column) -> Decimal | None:
    """Return a limit well above the median cost, and every cost that is no multiple of its pack."""
    if not any(cost.amounts):
        return None
    unit_costs = [
        amount
        for amount, unit_count in zip(cost.amounts, case_pack.case_packs, strict=True)
        if not is_evenly_divided(amount, unit_count)
    ]
    highest_cost = max([median(filter(None, cost.amounts)), *unit_costs])
    return min(Decimal(math.ceil(UNUSUAL_COST_FACTOR * highest_cost)), MAX_MONEY_INPUT)
