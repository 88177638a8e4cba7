"""Calculates the unit cost and the case cost of a row."""

from contextlib import suppress
from decimal import Decimal

from aisleworth.core.money import round_to_cents
from aisleworth.price_sheets.reader.cells import (
    Discount,
    UnreadableCellError,
    parse_cost,
    parse_cost_suffix,
    parse_discount,
)
from aisleworth.price_sheets.reader.columns.ratios import MUCH_HIGHER, MUCH_LOWER
from aisleworth.price_sheets.reader.measures import CASE, Measure, is_hundred_or_case, parse_measure
from aisleworth.price_sheets.reader.schemas import ColumnMapping, ParsedRow, RowErrorCode
from aisleworth.price_sheets.reader.tables import Row


def add_costs(parsed_row: ParsedRow, row: Row, mapping: ColumnMapping) -> ParsedRow:
    """Return `parsed_row` with the costs in `row`, or raise UnreadableCellError."""
    cell = row.get_cell(mapping.cost_index)
    amount = parse_cost(cell, mapping.decimal_separator)
    if amount is None:
        return parsed_row

    row_measure = _read_measure(row, mapping)
    case_pack = (row_measure.unit_count if row_measure.is_case else None) or parsed_row.case_pack
    measure = parse_cost_suffix(cell) or row_measure
    unit_count = measure.unit_count or case_pack
    if unit_count is None:
        case_pack_cell = row.get_cell(mapping.case_pack_index)
        raise UnreadableCellError(RowErrorCode.INVALID_CASE_PACK, case_pack_cell)

    discount_cell = row.get_cell(mapping.discount_index)
    discount = parse_discount(discount_cell, mapping.discount_unit)
    if discount is None or (net_amount := discount.subtract_from(amount)) <= 0:
        raise UnreadableCellError(RowErrorCode.INVALID_DISCOUNT, discount_cell)
    if error_code := _find_outlier_error(row, mapping, net_amount, unit_count, case_pack):
        raise UnreadableCellError(error_code, cell)

    case_cost = _read_amount(row, mapping.case_cost_index, mapping)
    if case_pack and (measure.is_case or case_cost is None):
        case_cost = net_amount * case_pack / unit_count
    return parsed_row.model_copy(
        update={
            "unit_cost": round_to_cents(net_amount / unit_count),
            "case_pack": case_pack,
            "case_cost": case_cost and round_to_cents(case_cost),
            "is_cost_per_case": measure.is_case,
            "cost_formula": _format_formula(amount, discount, unit_count),
        }
    )


def _read_measure(row: Row, mapping: ColumnMapping) -> Measure:
    """Return the unit of measure of `row`, or else that of the cost column."""
    cell = row.get_cell(mapping.unit_of_measure_index)
    if mapping.is_cost_per_case and is_hundred_or_case(cell):
        return CASE
    column_measure = CASE if mapping.is_cost_per_case else Measure(mapping.units_per_cost)
    return parse_measure(cell) or column_measure


def _find_outlier_error(
    row: Row, mapping: ColumnMapping, amount: Decimal, unit_count: int, case_pack: int | None
) -> RowErrorCode | None:
    """Return an error code if `amount` is too high or too low to be for `unit_count` units."""
    list_price = _read_amount(row, mapping.list_price_index, mapping)
    unit_cost = round_to_cents(amount / unit_count)
    if unit_count > 1:
        is_too_low = list_price and amount < list_price and unit_cost / list_price in MUCH_LOWER
        return RowErrorCode.POSSIBLE_UNIT_COST if is_too_low or unit_cost == 0 else None
    is_too_high = list_price and unit_cost / list_price in MUCH_HIGHER
    if is_too_high or _resembles_case_cost(row, mapping, amount, case_pack):
        return RowErrorCode.POSSIBLE_CASE_COST
    return None


def _resembles_case_cost(
    row: Row, mapping: ColumnMapping, amount: Decimal, case_pack: int | None
) -> bool:
    """Return whether `amount` is the row's case cost, or its case pack times a usual unit cost."""
    if case_pack is None or case_pack == 1:
        return False
    if amount == _read_amount(row, mapping.case_cost_index, mapping):
        return True
    quotient = round_to_cents(amount / case_pack)
    return (
        mapping.max_usual_cost is not None
        and quotient <= mapping.max_usual_cost < amount
        and quotient * case_pack == amount
    )


def _read_amount(row: Row, index: int | None, mapping: ColumnMapping) -> Decimal | None:
    """Return the amount in a column other than the cost, or None if it is unreadable."""
    with suppress(UnreadableCellError):
        return parse_cost(row.get_cell(index), mapping.decimal_separator)
    return None


def _format_formula(amount: Decimal, discount: Discount, unit_count: int) -> str | None:
    """Return a formula such as "(48.00 - 10%) / 12", or None if `amount` is the unit cost."""
    formula = _format_amount(amount)
    if not discount.value:
        return f"{formula} / {unit_count}" if unit_count > 1 else None
    if discount.is_percent:
        formula += f" - {discount.value.normalize():f}%"
    else:
        formula += f" - {_format_amount(discount.value)}"
    return f"({formula}) / {unit_count}" if unit_count > 1 else formula


def _format_amount(amount: Decimal) -> str:
    """Return `amount` with two decimal places, or with more if it has fractions of a cent."""
    return f"{amount:.2f}" if amount == round_to_cents(amount) else f"{amount.normalize():f}"
