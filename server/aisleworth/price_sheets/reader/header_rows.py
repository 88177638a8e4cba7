"""Finds the header of a table, which can follow title rows, span two rows or be absent."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import zip_longest

from aisleworth.price_sheets.reader.cells import parse_amounts
from aisleworth.price_sheets.reader.codes import resembles_code
from aisleworth.price_sheets.reader.columns.headers import (
    COUNT_WORDS,
    NUMBER_WORDS,
    QUALIFIER_PATTERNS,
    RETAIL_WORDS,
    ColumnKind,
    mentions_code,
    parse_header,
)
from aisleworth.price_sheets.reader.tables import Row, trim_trailing_blanks

# The header is searched for in this many rows at the top of a table.
SEARCHED_ROW_COUNT = 200
CODE_KINDS = (ColumnKind.CODE, ColumnKind.OUTER_CODE)
MAX_LABEL_WORD_COUNT = 4


@dataclass(frozen=True)
class HeaderRows:
    """The header that occupies `rows[start_index:end_index]`, with one cell for each column."""

    cells: list[str]
    start_index: int
    end_index: int


def find_first_header(rows: Sequence[Row]) -> HeaderRows:
    """Return the first header of a table. It has no cells and no rows if the table has none."""
    top_rows = rows[:SEARCHED_ROW_COUNT]
    product_index = _find_first_product_index(top_rows)
    min_cell_count = 0
    if product_index < len(top_rows):
        min_cell_count = len(trim_trailing_blanks(top_rows[product_index].cells))
    candidate_indexes = [
        index
        for index, row in enumerate(top_rows[:product_index])
        if is_header_row(row) or (_has_only_labels(row) and len(row.cells) >= min_cell_count)
    ]
    if not candidate_indexes:
        return HeaderRows([], 0, 0)
    return read_header(rows, max(candidate_indexes, key=lambda index: _rank_header(rows[index])))


def is_header_row(row: Row) -> bool:
    """Return whether `row` names a code column and another known column, and holds no code."""
    if not mentions_code(" ".join(row.cells)) or any(map(resembles_code, row.cells)):
        return False
    kinds = _collect_kinds(row)
    return len(kinds) > 1 and not kinds.isdisjoint(CODE_KINDS)


def read_header(rows: Sequence[Row], index: int) -> HeaderRows:
    """Return the header at `index`, joined with the adjacent row if that is its other half."""
    row = rows[index]
    if index + 1 < len(rows) and _is_lower_half(rows[index + 1], row):
        return HeaderRows(_join_rows(row, rows[index + 1]), index, index + 2)
    if index > 0 and _is_upper_half(rows[index - 1], row):
        return HeaderRows(_join_rows(rows[index - 1], row), index - 1, index + 1)
    return HeaderRows(row.cells, index, index + 1)


def _find_first_product_index(rows: Sequence[Row]) -> int:
    """Return the index of the first row with a code under a code header or among other codes."""
    code_counts = Counter(
        index for row in rows for index, cell in enumerate(row.cells) if resembles_code(cell)
    )
    code_indexes = {index for index, _ in code_counts.most_common(1)}
    has_header = False
    for row_index, row in enumerate(rows):
        if is_header_row(row):
            has_header = True
            code_indexes |= {
                index
                for index, cell in enumerate(row.cells)
                if parse_header(cell).kind in CODE_KINDS
            }
        elif any(resembles_code(row.get_cell(index)) for index in code_indexes) and (
            has_header or not _is_labeled_value(row)
        ):
            return row_index
    return len(rows)


def _is_labeled_value(row: Row) -> bool:
    """Return whether `row` is a title such as "Account:, 12345670", whose value is no barcode."""
    return any(cell.endswith((":", "#")) and cell[0].isalpha() for cell in row.cells)


def _collect_kinds(row: Row) -> set[ColumnKind | None]:
    labels = (cell for cell in row.cells if len(cell.split()) <= MAX_LABEL_WORD_COUNT)
    return {parse_header(label).kind for label in labels} - {None}


def _has_only_labels(row: Row) -> bool:
    """Return whether `row` could be a header in unknown words: mostly filled, with no amounts."""
    is_mostly_filled = sum(map(bool, row.cells)) > len(row.cells) / 2
    names_code = not _collect_kinds(row).isdisjoint(CODE_KINDS)
    return (is_mostly_filled or names_code) and not any(map(parse_amounts, row.cells))


def _rank_header(row: Row) -> tuple[bool, int, int, int]:
    label_count = sum(cell[:1].isalpha() for cell in row.cells)
    return is_header_row(row), len(_collect_kinds(row)), label_count, row.row_number


def _is_qualifier(cell: str) -> bool:
    """Return whether `cell` is a part of a header, such as "Case", "Retail", "Cost" or "USD"."""
    header = parse_header(cell)
    patterns = [*QUALIFIER_PATTERNS, RETAIL_WORDS, COUNT_WORDS, NUMBER_WORDS]
    has_words = bool(header.words or header.currency) and not parse_amounts(cell)
    return has_words and header.has_only(*patterns)


def _is_lower_half(row: Row, header_row: Row) -> bool:
    labels = [cell for cell in row.cells if cell]
    known_count = sum(_is_qualifier(cell) or bool(parse_header(cell).kind) for cell in labels)
    return _is_header_half(row, header_row) and known_count > len(labels) / 2


def _is_upper_half(row: Row, header_row: Row) -> bool:
    is_title = "price list" in " ".join(row.cells).lower()
    return _is_header_half(row, header_row) and not is_title


def _is_header_half(row: Row, header_row: Row) -> bool:
    # A lone word in the first column is a title or a section heading.
    return (
        abs(row.row_number - header_row.row_number) == 1
        and any(map(_is_qualifier, row.cells[1:]))
        and not any(parse_amounts(cell) or resembles_code(cell) for cell in row.cells)
        and not _is_labeled_value(row)
        and not is_header_row(row)
    )


def _join_rows(upper_row: Row, lower_row: Row) -> list[str]:
    """Join the halves of each header. A merged "Case" also covers the blank cells after it."""
    cells = []
    group_label = ""
    for upper_cell, lower_cell in zip_longest(upper_row.cells, lower_row.cells, fillvalue=""):
        if upper_cell or not _is_qualifier(lower_cell):
            group_label = upper_cell if _is_qualifier(upper_cell) else ""
        cells.append(f"{upper_cell or group_label} {lower_cell}".strip())
    return cells
