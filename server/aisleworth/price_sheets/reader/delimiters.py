"""Finds the delimiter of a text file whose table can start below title rows."""

import csv
import re

from aisleworth.price_sheets.reader.cells import is_code

# The comma comes last because it also occurs inside names and numbers.
DELIMITERS = "\t;|,"
DELIMITER_PATTERN = re.compile(f"[{DELIMITERS}]")
SAMPLE_CHARACTER_COUNT = 50_000
CODE_HEADER_PATTERN = re.compile(r"(?<![a-z])(upc|ean|gtin|isbn|asin|barcode)", re.IGNORECASE)
QUOTED_TEXT_PATTERN = re.compile(r"\"[^\"]*\"|[\"']")


def sniff_delimiter(text: str) -> str:
    """Sniff the table's first line alone: title rows make a longer sample inconsistent."""
    # csv.Sniffer's time grows polynomially with the number of quotes in its sample.
    sample = QUOTED_TEXT_PATTERN.sub("", _find_first_table_line(text))
    if not DELIMITER_PATTERN.search(sample):
        return csv.excel.delimiter
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    return sniffer.sniff(sample, DELIMITERS).delimiter


def _find_first_table_line(text: str) -> str:
    """Return the header line or, in a file without one, the first line with a code."""
    header_lines: list[str] = []
    for line in text[:SAMPLE_CHARACTER_COUNT].splitlines():
        if any(map(is_code, DELIMITER_PATTERN.split(line))):
            if not header_lines:
                return line
            break
        if CODE_HEADER_PATTERN.search(line) and DELIMITER_PATTERN.search(line):
            header_lines.append(line)
    # A title such as "Acme, Inc. UPC list" matches too, but precedes the header or has fewer cells.
    return max(
        reversed(header_lines), key=lambda line: sum(map(line.count, DELIMITERS)), default=""
    )
