"""Reads CSV and TSV files, including those with title rows and stray quotation marks."""

import csv
import re
from collections.abc import Iterator, Sequence

from aisleworth.price_sheets.reader.codes import resembles_code
from aisleworth.price_sheets.reader.tables import Table, build_table

# The comma comes last because it also occurs inside names and numbers.
DELIMITERS = "\t;|,"
DELIMITER_PATTERN = re.compile(f"[{DELIMITERS}]")
LINE_BREAK_PATTERN = re.compile(r"\r\n|\r|\n")
SAMPLE_LINE_COUNT = 500
CODE_HEADER_PATTERN = re.compile(r"(?<![a-z])(upc|ean|gtin|isbn|asin|bar ?code)", re.IGNORECASE)
QUOTED_TEXT_PATTERN = re.compile(r'"[^"]*"')


def read_delimited_text(text: str) -> Table:
    lines = LINE_BREAK_PATTERN.split(text)
    first_line = QUOTED_TEXT_PATTERN.sub("", _find_first_table_line(lines[:SAMPLE_LINE_COUNT]))
    delimiter = _choose_delimiter(first_line)
    records = _read_records(lines, delimiter, column_count=first_line.count(delimiter) + 1)
    return build_table(enumerate(records, 1), is_delimited=True)


def _find_first_table_line(lines: Sequence[str]) -> str:
    """Return the header line or, in a file without one, the first line with a code."""
    header_lines: list[str] = []
    for line in lines:
        if any(map(resembles_code, DELIMITER_PATTERN.split(line))):
            if not header_lines:
                return line
            break
        if CODE_HEADER_PATTERN.search(line) and DELIMITER_PATTERN.search(line):
            header_lines.append(line)
    # A title such as "Acme, Inc. UPC list" matches too, but precedes the header or has fewer cells.
    return max(
        reversed(header_lines), key=lambda line: sum(map(line.count, DELIMITERS)), default=lines[0]
    )


def _choose_delimiter(line: str) -> str:
    """Return the first of DELIMITERS that occurs at least a third as often as any other."""
    min_count = max(1, max(map(line.count, DELIMITERS)) / 3)
    return next((delimiter for delimiter in DELIMITERS if line.count(delimiter) >= min_count), ",")


def _read_records(lines: Sequence[str], delimiter: str, column_count: int) -> Iterator[list[str]]:
    """Yield each record. A stray quotation mark affects only the line that it is on."""
    line_index = 0
    while line_index < len(lines):
        try:
            cells, line_count = _read_quoted_record(lines, line_index, delimiter, column_count)
        except csv.Error:
            cells, line_count = _split_malformed_line(lines[line_index], delimiter, column_count), 1
        yield cells
        line_index += line_count


def _read_quoted_record(
    lines: Sequence[str], start_index: int, delimiter: str, column_count: int
) -> tuple[list[str], int]:
    """Return the cells and the line count of the record at `start_index`, or raise csv.Error."""
    remaining_lines = (lines[index] + "\n" for index in range(start_index, len(lines)))
    reader = csv.reader(remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    cells = next(reader)
    record_lines = lines[start_index : start_index + reader.line_num]
    if len(record_lines) > 1 and _are_separate_rows(record_lines, delimiter, column_count):
        raise csv.Error("two stray quotation marks enclose several rows")
    return cells, reader.line_num


def _are_separate_rows(lines: Sequence[str], delimiter: str, column_count: int) -> bool:
    """Return whether `lines` are several rows, and not one row with a line break in a cell."""
    records = [_split_malformed_line(line, delimiter, column_count) for line in lines if line]
    has_only_full_rows = all(len(cells) == column_count for cells in records)
    return has_only_full_rows or sum(any(map(resembles_code, cells)) for cells in records) > 1


def _split_malformed_line(line: str, delimiter: str, column_count: int) -> list[str]:
    """Split a line that is invalid CSV. Only marks that enclose a whole cell count as quoting."""
    cells = line.split(delimiter)
    if len(cells) != column_count:
        separator = re.escape(delimiter)
        quoted_cell = rf' *"(?:(?!{separator} *").)*?" *(?={separator}|$)'
        cells = re.findall(rf"{separator}({quoted_cell}|[^{separator}]*)", delimiter + line)
    return [_remove_quoting(cell.strip()) for cell in cells]


def _remove_quoting(cell: str) -> str:
    is_quoted = len(cell) > 1 and cell.startswith('"') and cell.endswith('"')
    return cell[1:-1].replace('""', '"') if is_quoted else cell
