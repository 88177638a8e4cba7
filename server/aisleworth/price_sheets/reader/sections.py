"""Combines the sections of a table, each under its own header, into one set of columns."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from aisleworth.price_sheets.reader.cells import is_blank, parse_amounts
from aisleworth.price_sheets.reader.columns.headers import (
    NON_CURRENT_WORDS,
    TRADE_WORDS,
    ColumnKind,
    parse_header,
)
from aisleworth.price_sheets.reader.columns.samples import sample_columns
from aisleworth.price_sheets.reader.tables import Row, trim_trailing_blanks


@dataclass(frozen=True)
class Section:
    headers: list[str]
    rows: list[Row] = field(default_factory=list)


def merge_sections(sections: Sequence[Section], *, is_delimited: bool) -> Section:
    """Move each row's cells under the combined headers. A new header gets a new column."""
    merged = Section([])
    for section in sections:
        rows = _flag_extra_cells(section, is_delimited=is_delimited)
        headers = trim_trailing_blanks(section.headers)
        column_count = max((len(row.cells) for row in rows if not row.has_extra_cells), default=0)
        headers += [""] * (column_count - len(headers))
        target_indexes = _match_columns(headers, merged.headers)
        for index, header in enumerate(headers):
            if index not in target_indexes:
                target_indexes[index] = len(merged.headers)
                merged.headers.append(header)
        merged.rows.extend(_move_cells(row, target_indexes) for row in rows)
    return merged


def _match_columns(headers: Sequence[str], merged_headers: Sequence[str]) -> dict[int, int]:
    """Map indexes of `headers` to those of `merged_headers` with the same text, or meaning."""
    target_indexes: dict[int, int] = {}
    for get_key in (str.casefold, _get_meaning):
        free_keys = {
            index: get_key(header)
            for index, header in enumerate(merged_headers)
            if index not in target_indexes.values()
        }
        for index, header in enumerate(headers):
            if index in target_indexes:
                continue
            key = get_key(header)
            target_index = next((free for free in free_keys if free_keys[free] == key), None)
            if target_index is not None:
                target_indexes[index] = target_index
                del free_keys[target_index]
    return target_indexes


def _get_meaning(header_text: str) -> object:
    """Return a key that is equal for synonyms, such as "Cost" and "Wholesale"."""
    header = parse_header(header_text)
    if header.is_clear_cost:
        qualifiers = header.has_any(TRADE_WORDS), header.has_any(NON_CURRENT_WORDS)
        return header.kind, header.container, header.measure_text, header.currency, qualifiers
    if header.kind in (None, ColumnKind.COST):
        return header_text
    return header.kind, header.container if header.kind is ColumnKind.CASE_PACK else None


def _move_cells(row: Row, target_indexes: dict[int, int]) -> Row:
    cells = [""] * (max(target_indexes.values(), default=-1) + 1)
    for index, target_index in target_indexes.items():
        cells[target_index] = row.get_cell(index)
    return replace(row, cells=trim_trailing_blanks(cells))


def _flag_extra_cells(section: Section, *, is_delimited: bool) -> list[Row]:
    """Set `has_extra_cells` on the rows in which a stray delimiter has displaced the values."""
    row_numbers: set[int] = set()
    if section.headers:
        row_numbers = _find_displaced_rows(section)
        if is_delimited:
            row_numbers |= _find_long_rows(section)
    return [
        Row(row.row_number, trim_trailing_blanks(row.cells), row.row_number in row_numbers)
        for row in section.rows
    ]


def _find_long_rows(section: Section) -> set[int]:
    """Return the numbers of the rows with more cells than the header line."""
    header_count = len(section.headers)
    # Some programs end every row but the header with a delimiter.
    row_counts = Counter(len(row.cells) for row in section.rows)
    usual_count = max(sorted(row_counts), key=lambda count: row_counts[count], default=0)
    return {
        row.row_number
        for row in section.rows
        if any(row.cells[header_count:]) or len(row.cells) > max(header_count, usual_count)
    }


def _find_displaced_rows(section: Section) -> set[int]:
    """Return the numbers of the long rows of a file whose header a spreadsheet has since padded.

    Such a row overflows with a number or has text in a numeric column, unlike one with a note.
    """
    header_count = len(trim_trailing_blanks(section.headers))
    long_rows = [row for row in section.rows if row.get_cell(header_count)]
    other_rows = [row for row in section.rows if not row.get_cell(header_count)]
    if not long_rows or len(long_rows) > len(other_rows):
        return set()
    numeric_indexes = [
        column.index for column in sample_columns(section.headers, other_rows) if column.has_prices
    ]
    return {
        row.row_number
        for row in long_rows
        if parse_amounts(row.cells[header_count])
        or any(_is_text(row.get_cell(index)) for index in numeric_indexes)
    }


def _is_text(cell: str) -> bool:
    return not is_blank(cell) and not parse_amounts(cell)
