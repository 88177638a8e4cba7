"""Product barcodes. UPC, EAN and ISBN-13 are all GTINs, and are compared as GTIN-14."""

import re

ISBN10_PATTERN = re.compile(r"[0-9]{9}[0-9X]")
ISBN10_GTIN_PREFIX = "978"
GTIN14_LENGTH = 14
GTIN_LENGTHS = (8, 12, 13, GTIN14_LENGTH)


def calculate_check_digit(payload: str) -> str:
    """Return the GTIN check digit that follows the digits in `payload`."""
    digits = [int(digit) for digit in reversed(payload)]
    return str(-(3 * sum(digits[::2]) + sum(digits[1::2])) % 10)


def parse_gtin(code: str) -> str | None:
    """Return `code` as a GTIN-14, or None if its length or check digit is invalid."""
    if not (len(code) in GTIN_LENGTHS and code.isascii() and code.isdigit()):
        return None
    return code.zfill(GTIN14_LENGTH) if calculate_check_digit(code[:-1]) == code[-1] else None


def convert_isbn10(code: str) -> str | None:
    """Return the GTIN-14 of the ISBN-10 `code`, or None if `code` is not a valid ISBN-10."""
    if not ISBN10_PATTERN.fullmatch(code):
        return None
    digits = [10 if character == "X" else int(character) for character in code]
    if sum(weight * digit for weight, digit in enumerate(digits, start=1)) % 11 != 0:
        return None
    payload = ISBN10_GTIN_PREFIX + code[:-1]
    return parse_gtin(payload + calculate_check_digit(payload))


def remove_gtin_padding(gtin: str) -> str:
    """Return the GTIN-14 `gtin` in its printed length: 8, 12, 13 or 14 digits."""
    digit_count = len(gtin.lstrip("0"))
    return gtin[-min(length for length in GTIN_LENGTHS if length >= digit_count) :]
