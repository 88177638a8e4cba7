"""Parses a cell that holds a barcode or an ASIN, and repairs what spreadsheets do to it."""

import re

from aisleworth.core.gtin import GTIN_LENGTHS, ISBN10_PATTERN, parse_barcode
from aisleworth.price_sheets.reader.cells import UnreadableCellError
from aisleworth.price_sheets.reader.schemas import RowErrorCode

# Punctuation that suppliers add for legibility, or to stop a spreadsheet from seeing a number.
CODE_PUNCTUATION_PATTERN = re.compile(r"""[\s#*'"=\u200b\ufeff\u2010-\u2015-]|[.,]0{1,2}$""")
PLACEHOLDER_CODE_PATTERN = re.compile(r"0*|N/?A|NONE|NULL|TB[AD]")
NON_BOOK_ASIN_PATTERN = re.compile(r"B0[0-9A-Z]{8}")
EXPONENT_CODE_PATTERN = re.compile(r"([1-9])[.,]?([0-9]*)E\+?([0-9]{1,2})")
# What 8.12345E+11 becomes when it is saved again as a number.
ROUNDED_CODE_PATTERN = re.compile(r"[1-9][0-9]{5}0{6,8}")
DAMAGED_CODE_PATTERN = re.compile(r"[0-9]{12,14}|[1-9]([.,][0-9]+)?E\+1[0-3]", re.IGNORECASE)
MIN_CODE_LENGTH = 7
UPC_LENGTH = 12
ISBN10_LENGTH = 10


def parse_codes(cell: str, *, header: str = "") -> list[str]:
    """Return the ASIN or the GTIN-14 candidates in `cell`, or raise UnreadableCellError.

    `header` decides how lost leading zeros are restored.
    """
    text = CODE_PUNCTUATION_PATTERN.sub("", cell).upper()
    if PLACEHOLDER_CODE_PATTERN.fullmatch(text):
        raise UnreadableCellError(RowErrorCode.MISSING_CODE, cell)
    if NON_BOOK_ASIN_PATTERN.fullmatch(text):
        return [text]
    if match := EXPONENT_CODE_PATTERN.fullmatch(text):
        first_digit, other_digits, exponent = match.groups()
        if len(other_digits) != int(exponent):
            raise UnreadableCellError(RowErrorCode.ROUNDED_CODE, cell)
        text = first_digit + other_digits
    if ROUNDED_CODE_PATTERN.fullmatch(text):
        raise UnreadableCellError(RowErrorCode.ROUNDED_CODE, cell)

    text = _restore_leading_zeros(text, header.lower())
    if gtins := parse_barcode(text):
        return gtins
    if ISBN10_PATTERN.fullmatch(text) or (text.isdecimal() and len(text) in GTIN_LENGTHS):
        raise UnreadableCellError(RowErrorCode.WRONG_CHECK_DIGIT, cell)
    raise UnreadableCellError(RowErrorCode.INVALID_CODE, cell)


def _restore_leading_zeros(text: str, header: str) -> str:
    """Pad `text` with zeros. Ten digits can be an ISBN-10 or a short UPC, so `header` decides."""
    # A book's ASIN is its ISBN-10.
    is_isbn_column = "isbn" in header or "asin" in header
    is_gtin_column = not is_isbn_column and any(name in header for name in ("upc", "ean", "gtin"))
    if len(text) == 11 or (len(text) in (9, 10) and is_gtin_column and text.isdecimal()):
        return text.zfill(UPC_LENGTH)
    if len(text) in (7, 8, 9) and is_isbn_column:
        return text.zfill(ISBN10_LENGTH)
    return text


def is_code(cell: str, *, header: str = "") -> bool:
    if len(cell) < MIN_CODE_LENGTH:
        return False
    try:
        parse_codes(cell, header=header)
    except UnreadableCellError:
        return False
    return True


def resembles_code(cell: str) -> bool:
    """Return whether `cell` is a code, counting one that is rounded or has a wrong digit."""
    return DAMAGED_CODE_PATTERN.fullmatch(cell) is not None or is_code(cell)
