"""Finds the discounts that may remain to be subtracted from a cost column."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from aisleworth.price_sheets.reader.cells import NO_DISCOUNT, parse_discount
from aisleworth.price_sheets.reader.columns.headers import LIST_PRICE_WORDS
from aisleworth.price_sheets.reader.columns.ratios import EQUAL, is_ratio_within
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.schemas import DiscountUnit


@dataclass(frozen=True)
class DiscountColumn:
    column: Column
    unit: DiscountUnit

    @cached_property
    def terms(self) -> list[tuple[float, float]]:
        """The fraction and the amount that each sample row's discount subtracts."""
        discounts = (parse_discount(cell, self.unit) or NO_DISCOUNT for cell in self.column.cells)
        return [
            (float(discount.value) / 100, 0) if discount.is_percent else (0, float(discount.value))
            for discount in discounts
        ]

    def subtract_from(self, amounts: Sequence[float]) -> list[float]:
        """Return each amount less its discount, or 0 if its row lacks either."""
        return [
            amount * (1 - fraction) - deduction if amount and (fraction or deduction) else 0
            for amount, (fraction, deduction) in zip(amounts, self.terms, strict=True)
        ]


def list_discounts(cost: Column, columns: Sequence[Column]) -> list[DiscountColumn]:
    """Return each discount column that `cost` may not include yet, in each unit that fits it."""
    discounts = []
    for column in columns:
        if not column.is_discount or column is cost or _names_other_price(column, cost, columns):
            continue
        candidates = [DiscountColumn(column, unit) for unit in _list_units(column, cost)]
        if not any(_is_already_subtracted(discount, cost, columns) for discount in candidates):
            discounts += candidates
    return discounts


def _names_other_price(discount: Column, cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether `discount` is off a list price other than `cost`, as "% Off Retail" is."""
    return (
        discount.header.has_any(LIST_PRICE_WORDS)
        and not cost.header.has_any(LIST_PRICE_WORDS)
        and any(column.is_list_price for column in columns)
    )


def _list_units(column: Column, cost: Column) -> list[DiscountUnit]:
    """Return what the bare numbers of a discount column could mean."""
    if any("%" in cell for cell in column.cells):
        return [DiscountUnit.PERCENT]
    if column.has_currency_signs or "$" in column.header.text or column.currency:
        return [DiscountUnit.AMOUNT]
    as_amounts = DiscountColumn(column, DiscountUnit.AMOUNT)
    units = [DiscountUnit.PERCENT]
    # A workbook stores 40% as 0.4.
    if all(deduction < 1 for _, deduction in as_amounts.terms):
        units.insert(0, DiscountUnit.FRACTION)
    if not column.has_percentages and min(as_amounts.subtract_from(cost.amounts)) >= 0:
        units.append(DiscountUnit.AMOUNT)
    return units


def _is_already_subtracted(
    discount: DiscountColumn, cost: Column, columns: Sequence[Column]
) -> bool:
    """Return whether `cost` is a column of other amounts less `discount`."""
    return any(
        is_ratio_within(cost.amounts, discount.subtract_from(column.amounts), EQUAL)
        for column in columns
        if column.has_prices and column.amounts != cost.amounts
    )
