"""Parses the three kinds of cell that a lookup needs: code, cost and case pack."""

import re
from collections.abc import Iterable
from decimal import Decimal

from aisleworth.core.gtin import GTIN_LENGTHS, ISBN10_PATTERN, convert_isbn10, parse_gtin
from aisleworth.price_sheets.reader.schemas import DecimalSeparator, RowErrorCode

# Punctuation that suppliers add for legibility, or to stop a spreadsheet from seeing a number.
CODE_PUNCTUATION_PATTERN = re.compile(r"""[\s#*'"=\u2010-\u2015-]|[.,]0{1,2}$""")
PLACEHOLDER_CODE_PATTERN = re.compile(r"0*|N/?A|NONE|NULL|TB[AD]")
NON_BOOK_ASIN_PATTERN = re.compile(r"B0[0-9A-Z]{8}")
EXPONENT_CODE_PATTERN = re.compile(r"([1-9])[.,]?([0-9]*)E\+?([0-9]{1,2})")
# What 8.12345E+11 becomes when it is saved again as a number.
ROUNDED_CODE_PATTERN = re.compile(r"[1-9][0-9]{5}0{6,8}")
UPC_E_PATTERN = re.compile(r"0[0-9]{7}")
UPC_LENGTH = 12
ISBN10_LENGTH = 10

CURRENCY = r"(?:US|CA|C)?\$|[€£]|USD|CAD|EUR|GBP"
CURRENCY_PATTERN = re.compile(rf"^(?:{CURRENCY})|(?:{CURRENCY})$", re.IGNORECASE)
AMOUNT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
}

PACK_WORD = r"(?:case|cs|pack|pk|box|bx|carton|ctn|count|ct|each|ea|pcs?|pieces|units?)\.?"
# "12", "12.0", "Case of 12", "12 ct", "12/cs", and a count with the size of one unit: "12/2 OZ".
CASE_PACK_PATTERN = re.compile(
    rf"(?:{PACK_WORD}(?: of |[ /])?)?([1-9]\d{{0,3}})(?:[.,]00?)?"
    rf"(?:(?: per |[ /-])?{PACK_WORD}| ?[/x] ?[\d.,]+ ?[a-z][a-z. ]*)?",
    re.IGNORECASE,
)


class UnreadableCellError(ValueError):
    def __init__(self, code: RowErrorCode, cell: str) -> None:
        super().__init__(code)
        self.code = code
        self.cell = cell


def parse_code(cell: str, *, header: str = "") -> str:
    """Return the ASIN or GTIN-14 in `cell`. `header` says how to restore lost leading zeros."""
    text = CODE_PUNCTUATION_PATTERN.sub("", cell).upper()
    if PLACEHOLDER_CODE_PATTERN.fullmatch(text):
        raise UnreadableCellError(RowErrorCode.MISSING_CODE, cell)
    if NON_BOOK_ASIN_PATTERN.fullmatch(text):
        return text
    if match := EXPONENT_CODE_PATTERN.fullmatch(text):
        first_digit, other_digits, exponent = match.groups()
        if len(other_digits) != int(exponent):
            raise UnreadableCellError(RowErrorCode.ROUNDED_CODE, cell)
        text = first_digit + other_digits
    if ROUNDED_CODE_PATTERN.fullmatch(text):
        raise UnreadableCellError(RowErrorCode.ROUNDED_CODE, cell)

    text = _restore_leading_zeros(text, header.lower())
    if ISBN10_PATTERN.fullmatch(text):
        gtin = convert_isbn10(text)
    elif UPC_E_PATTERN.fullmatch(text):
        gtin = parse_gtin(_expand_upc_e(text))
    elif text.isdecimal() and len(text) in GTIN_LENGTHS:
        gtin = parse_gtin(text)
    else:
        raise UnreadableCellError(RowErrorCode.INVALID_CODE, cell)
    if gtin is None:
        raise UnreadableCellError(RowErrorCode.WRONG_CHECK_DIGIT, cell)
    return gtin


def _restore_leading_zeros(text: str, header: str) -> str:
    """Ten digits can be an ISBN-10 or a UPC without two zeros, so the header decides."""
    # A book's ASIN is its ISBN-10.
    is_isbn_column = "isbn" in header or "asin" in header
    is_gtin_column = not is_isbn_column and any(name in header for name in ("upc", "ean", "gtin"))
    if len(text) == 11 or (len(text) in (9, 10) and is_gtin_column and text.isdecimal()):
        return text.zfill(UPC_LENGTH)
    if len(text) in (7, 8, 9) and is_isbn_column:
        return text.zfill(ISBN10_LENGTH)
    return text


def _expand_upc_e(upc_e: str) -> str:
    """Return the UPC-A. The seventh digit says where the suppressed zeros belong."""
    if upc_e[6] in "012":
        return upc_e[:3] + upc_e[6] + "0000" + upc_e[3:6] + upc_e[7]
    if upc_e[6] in "34":
        split_index = int(upc_e[6]) + 1
        return upc_e[:split_index] + "00000" + upc_e[split_index:6] + upc_e[7]
    return upc_e[:6] + "0000" + upc_e[6:]


def is_code(cell: str, *, header: str = "") -> bool:
    try:
        parse_code(cell, header=header)
    except UnreadableCellError:
        return False
    return True


def parse_amounts(cell: str) -> dict[DecimalSeparator, Decimal]:
    """Return the amount in `cell` under each decimal separator with which it is well formed."""
    text = CURRENCY_PATTERN.sub("", cell).strip()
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
    """Return None for a blank cell or zero, which suppliers write for "no price yet"."""
    if not cell:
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


def parse_case_pack(cell: str) -> int:
    match = CASE_PACK_PATTERN.fullmatch(cell)
    if match is None:
        raise UnreadableCellError(RowErrorCode.INVALID_CASE_PACK, cell)
    return int(match[1])
