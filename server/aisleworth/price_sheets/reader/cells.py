"""Parses cells that hold a cost or a case pack."""

import re
from collections.abc import Iterable
from decimal import Decimal

from aisleworth.price_sheets.reader.currencies import CURRENCY_MARK
from aisleworth.price_sheets.reader.schemas import DecimalSeparator, RowErrorCode

BLANK_PATTERN = re.compile(r"[$\s\u2010-\u2015-]*|#?n[/.]?a\.?|none|null|tb[ad]", re.IGNORECASE)

UNIT_WORD = r"(?:each|ea|units?|pcs?|pieces?)\.?"
CASE_WORD = r"(?:case|cs|ca|carton|ctn|box|bx)\.?"
PACK_WORD = rf"(?:{UNIT_WORD}|{CASE_WORD}|(?:packs?|pks?|count|ct)\.?)"

CURRENCY_AFFIX_PATTERN = re.compile(rf"^(?:{CURRENCY_MARK})|(?:{CURRENCY_MARK})$", re.IGNORECASE)
# "4.50 ea", "48.00/case"
COST_SUFFIX_PATTERN = re.compile(
    rf"(?: ?/ ?| per | )?(?:{UNIT_WORD}|(?P<case>{CASE_WORD}))$", re.IGNORECASE
)
AMOUNT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
}

SIZE_UNIT = r"(?:fl\.? ?oz|f?o?z|lbs?|#|k?g|gr|gm|mg|[mc]?l|ltr?|qt|pt|gal|ct|count|pk|pack)\b\.?"
CASE_PACK_PATTERN = re.compile(
    rf"(?:{PACK_WORD}(?: of | ?[/-] ?| )?){{0,2}}"  # "Case of ", "CS/"
    r"(?P<count>[1-9]\d{0,3})(?:[.,]00?)?"
    rf"(?:(?:(?: per | ?[/-] ?| )?{PACK_WORD}){{1,2}}"  # " ct", " / case", " units/case"
    r"| ?[/x] ?1"  # "/1"
    r"| ?[/x\u00d7] ?[\d.,]+ ?[a-z#][a-z. ]*"  # the size of one unit: "/2 OZ", " x 330ml"
    rf"| ?- ?[\d.,]+ ?{SIZE_UNIT}[a-z. ]*)?",  # "-16 oz", but not a range such as "12-24 pcs"
    re.IGNORECASE,
)
SINGLE_UNIT_PATTERN = re.compile(rf"{UNIT_WORD}|single", re.IGNORECASE)
DOZEN_PATTERN = re.compile(
    rf"(?P<count>[1-9]\d?)? ?(?:dozen|doz|dz)\.?(?:(?: per | ?/ ?){CASE_WORD})?", re.IGNORECASE
)
# "CS", "CS12", "Case of 12", "12/CS". A box or a pack can be the product itself, so it is no case.
CASE_MEASURE_PATTERN = re.compile(
    r"(?:\d+ ?/ ?)?(?:case|cs|ca|carton|ctn)\.?(?:(?: of | ?[/-]? ?)\d+)?", re.IGNORECASE
)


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
    distinct_amounts = set(amounts.values())
    if len(distinct_amounts) == 1:
        return distinct_amounts.pop() or None
    if decimal_separator is None:
        raise UnreadableCellError(RowErrorCode.AMBIGUOUS_COST, cell)
    return amounts[decimal_separator]


def is_case_cost(cell: str, *, default: bool) -> bool:
    """Return whether the suffix of `cell` says "per case", or `default` if it has no suffix."""
    match = COST_SUFFIX_PATTERN.search(cell)
    return match["case"] is not None if match else default


def is_measure(cell: str) -> bool:
    """Return whether `cell` is a unit of measure: a unit, pack, box, case or dozen."""
    return bool(re.fullmatch(PACK_WORD, cell, re.IGNORECASE)) or is_case_measure(cell)


def is_case_measure(cell: str) -> bool:
    """Return whether the unit of measure in `cell` is a case or a dozen."""
    return bool(CASE_MEASURE_PATTERN.fullmatch(cell) or DOZEN_PATTERN.fullmatch(cell))


def parse_case_pack(cell: str) -> int | None:
    """Return the number of units in a case, or None if `cell` does not state it clearly."""
    if match := CASE_PACK_PATTERN.fullmatch(cell):
        return int(match["count"])
    if match := DOZEN_PATTERN.fullmatch(cell):
        return 12 * int(match["count"] or 1)
    return 1 if SINGLE_UNIT_PATTERN.fullmatch(cell) else None
