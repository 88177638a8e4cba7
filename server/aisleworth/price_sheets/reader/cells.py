"""Parses cells that hold a cost or a discount."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from aisleworth.core.schemas import MAX_MONEY_INPUT
from aisleworth.price_sheets.reader.currencies import CURRENCY_MARK
from aisleworth.price_sheets.reader.measures import CASE, CASE_WORD, UNIT, UNIT_WORD, Measure
from aisleworth.price_sheets.reader.schemas import DecimalSeparator, DiscountUnit, RowErrorCode

BLANK_PATTERN = re.compile(r"[$\s\u2010-\u2015-]*|#?n[/.]?a\.?|none|null|tb[ad]", re.IGNORECASE)

CURRENCY_AFFIX_PATTERN = re.compile(rf"^(?:{CURRENCY_MARK})|(?:{CURRENCY_MARK})$", re.IGNORECASE)
# "4.50 ea", "48.00/case"
COST_SUFFIX_PATTERN = re.compile(
    rf"(?: ?/ ?| per | )?(?:{UNIT_WORD}|(?P<case>{CASE_WORD}))$", re.IGNORECASE
)
AMOUNT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
}
# "6.000E+01". A larger exponent is that of a rounded barcode.
EXPONENT_AMOUNT_PATTERN = re.compile(r"\d(\.\d+)?E[+-]0[0-4]", re.IGNORECASE)
# The signs of "-10%", "(1.50)" and "10% off".
DISCOUNT_SIGN_PATTERN = re.compile(r"^[-\u2212(]|[%)]| off$", re.IGNORECASE)


@dataclass(frozen=True)
class Discount:
    value: Decimal
    is_percent: bool

    def subtract_from(self, amount: Decimal) -> Decimal:
        return amount - (amount * self.value / 100 if self.is_percent else self.value)


NO_DISCOUNT = Discount(Decimal(0), is_percent=False)


class UnreadableCellError(ValueError):
    def __init__(self, code: RowErrorCode, cell: str) -> None:
        super().__init__(code)
        self.code = code
        self.cell = cell


def is_blank(cell: str) -> bool:
    """Return whether `cell` is empty or a placeholder such as "n/a" or "-"."""
    return BLANK_PATTERN.fullmatch(cell) is not None


def parse_amounts(cell: str) -> dict[DecimalSeparator, Decimal]:
    """Return the amount in `cell` under each decimal separator with which it is well formed."""
    text = CURRENCY_AFFIX_PATTERN.sub("", COST_SUFFIX_PATTERN.sub("", cell)).strip()
    if EXPONENT_AMOUNT_PATTERN.fullmatch(text):
        return {DecimalSeparator.POINT: Decimal(text)}
    amounts = {}
    for separator, pattern in AMOUNT_PATTERNS.items():
        if text and (match := pattern.fullmatch(text)):
            whole_digits = re.sub(r"\D", "", match[1])
            amounts[separator] = Decimal(f"{whole_digits}.{match[2] or 0}")
    return amounts


def is_ambiguous_amount(cell: str) -> bool:
    return len(set(parse_amounts(cell).values())) > 1


def infer_decimal_separator(cells: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator that `cells` prove, or None if they prove neither or both."""
    separators: set[DecimalSeparator] = set()
    for amounts in map(parse_amounts, cells):
        if len(amounts) == 1:
            separators.update(amounts)
    return separators.pop() if len(separators) == 1 else None


def parse_cost(cell: str, decimal_separator: DecimalSeparator | None) -> Decimal | None:
    """Return the amount in `cell`, or None for a blank or zero, which mean "no price yet"."""
    if is_blank(cell):
        return None
    amounts = parse_amounts(cell)
    if not amounts:
        raise UnreadableCellError(RowErrorCode.INVALID_COST, cell)
    if len(set(amounts.values())) == 1:
        amount = min(amounts.values())
    elif decimal_separator:
        amount = amounts[decimal_separator]
    else:
        raise UnreadableCellError(RowErrorCode.AMBIGUOUS_COST, cell)
    if amount > MAX_MONEY_INPUT:
        raise UnreadableCellError(RowErrorCode.INVALID_COST, cell)
    return amount or None


def parse_cost_suffix(cell: str) -> Measure | None:
    """Return the measure that follows the amount in `cell`, as in "4.50 ea", or None."""
    match = COST_SUFFIX_PATTERN.search(cell)
    if match is None:
        return None
    return CASE if match["case"] else UNIT


def parse_discount(cell: str, unit: DiscountUnit | None) -> Discount | None:
    """Return the discount in `cell`, or None if it is unreadable. A bare number is in `unit`."""
    # "Net" marks a price that has no discount.
    if is_blank(cell) or cell.lower() == "net":
        return NO_DISCOUNT
    value = min(parse_amounts(DISCOUNT_SIGN_PATTERN.sub("", cell)).values(), default=None)
    if value is None:
        return None
    if "%" in cell or CURRENCY_AFFIX_PATTERN.search(cell.strip("-()")):
        return Discount(value, is_percent="%" in cell)
    if unit is DiscountUnit.FRACTION:
        return Discount(100 * value, is_percent=True)
    return Discount(value, is_percent=unit is DiscountUnit.PERCENT)
