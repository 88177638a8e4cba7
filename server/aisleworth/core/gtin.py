"""Product barcodes. UPC, EAN and ISBN-13 are all GTINs, and are compared as GTIN-14."""

import re

ISBN10_PATTERN = re.compile(r"[0-9]{9}[0-9X]")
ISBN10_GTIN_PREFIX = "978"
GTIN14_LENGTH = 14
GTIN_LENGTHS = (8, 12, 13, GTIN14_LENGTH)
UPC_E_PATTERN = re.compile(r"[01][0-9]{7}")
SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")
# Hardware scanners can prefix a code with its symbology, such as "]E0".
SYMBOLOGY_PREFIX_PATTERN = re.compile(r"^\][A-Z]\d")
# The price or issue number that books and magazines print after the main code.
SEPARATED_ADD_ON_PATTERN = re.compile(r"[\s+]+(\d{2}|\d{5})$")
JOINED_ADD_ON_PATTERN = re.compile(r"^(?:(\d{12,13})\d{5}|(\d{13})\d{2})$")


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


def parse_barcode(text: str) -> list[str]:
    """Return the GTIN-14 candidates for a typed UPC, EAN or ISBN, as the app's parseBarcode does.

    There are none for an invalid code, and two for digits that are valid as UPC-E and as EAN-8.
    """
    code = SYMBOLOGY_PREFIX_PATTERN.sub("", text.strip().upper())
    # Try without the add-on first, because a code with its add-on can be a valid longer code.
    return _parse_main_code(_remove_add_on(code)) or _parse_main_code(code)


def _remove_add_on(code: str) -> str:
    return JOINED_ADD_ON_PATTERN.sub(r"\1\2", SEPARATED_ADD_ON_PATTERN.sub("", code))


def _parse_main_code(text: str) -> list[str]:
    code = SEPARATOR_PATTERN.sub("", text)
    if not code.strip("0"):
        return []
    candidates = [parse_gtin(code), convert_isbn10(code)]
    if UPC_E_PATTERN.fullmatch(code):
        candidates.insert(0, parse_gtin(_expand_upc_e(code)))
    return [gtin for gtin in candidates if gtin]


def _expand_upc_e(upc_e: str) -> str:
    """Return the UPC-A of `upc_e`, whose seventh digit says where its zeros were removed."""
    if upc_e[6] in "012":
        return upc_e[:3] + upc_e[6] + "0000" + upc_e[3:6] + upc_e[7]
    if upc_e[6] in "34":
        split_index = int(upc_e[6]) + 1
        return upc_e[:split_index] + "00000" + upc_e[split_index:6] + upc_e[7]
    return upc_e[:6] + "0000" + upc_e[6:]
