"""Finds the product table in an uploaded file: its worksheet, header row and columns."""

import re
from collections import Counter
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import takewhile
from pathlib import Path

from aisleworth.price_sheets.errors import EmptySheetError, TooManyRowsError
from aisleworth.price_sheets.reader.cells import is_code
from aisleworth.price_sheets.reader.columns import classify_header, propose_column_mapping
from aisleworth.price_sheets.reader.schemas import ColumnMapping
from aisleworth.price_sheets.reader.tables import Row, Table, read_tables

MAX_ROW_COUNT = 20_000
# The header and the columns are found from this many rows at the top of the table.
SAMPLE_ROW_COUNT = 200
# Leaves room for title, header and totals rows, which do not count towards MAX_ROW_COUNT.
MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + 1_000
# A label such as "Total items" among cells that hold no other word.
TOTALS_ROW_PATTERN = re.compile(
    r"[\W\d]*((grand |sub-? ?)?totals?( (items|units|rows|cases|cost|value|qty))?|summe|gesamt)"
    r"[\W\d]*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class SheetLayout:
    worksheet_name: str | None
    headers: list[str]
    rows: list[Row]
    column_mapping: ColumnMapping


def read_sheet_layout(path: Path) -> SheetLayout:
    """Return the file's first table with a code column or, with none, its first with rows."""
    first_layout = None
    with closing(read_tables(path, max_row_count=MAX_TABLE_ROW_COUNT + 1)) as tables:
        for layout in map(_build_layout, tables):
            if not layout.rows:
                continue
            if layout.column_mapping.code_index is not None:
                return layout
            first_layout = first_layout or layout
    if first_layout is None:
        raise EmptySheetError("file: has no product rows")
    return first_layout


def _build_layout(table: Table) -> SheetLayout:
    header_row = _find_header_row(table.rows[:SAMPLE_ROW_COUNT])
    rows = [
        row
        for row in table.rows
        if row.row_number > header_row.row_number and _is_product_row(row, header_row)
    ]
    if len(rows) > MAX_ROW_COUNT or len(table.rows) > MAX_TABLE_ROW_COUNT:
        raise TooManyRowsError(f"file: must have at most {MAX_ROW_COUNT:,} rows")
    column_count = max(len(row.cells) for row in [header_row, *rows])
    headers = [header_row.get_cell(index) for index in range(column_count)]
    column_mapping = propose_column_mapping(headers, rows[:SAMPLE_ROW_COUNT])
    return SheetLayout(table.worksheet_name, headers, rows, column_mapping)


def _find_header_row(rows: Sequence[Row]) -> Row:
    """Return the row above the first code that names the most columns, or an empty row 0."""
    code_counts = Counter(
        index for row in rows for index, cell in enumerate(row.cells) if is_code(cell)
    )
    code_index = max(code_counts, key=lambda index: code_counts[index], default=None)
    candidate_rows = takewhile(lambda row: not is_code(row.get_cell(code_index)), rows)
    return max(candidate_rows, key=_rank_header_row, default=Row(0, []))


def _rank_header_row(row: Row) -> tuple[int, int, int]:
    column_kinds = {classify_header(cell) for cell in row.cells} - {None}
    label_count = sum(cell[:1].isalpha() for cell in row.cells)
    return len(column_kinds), label_count, row.row_number


def _is_product_row(row: Row, header_row: Row) -> bool:
    """Exclude totals rows, and the header where it is repeated on each printed page."""
    if TOTALS_ROW_PATTERN.fullmatch(" ".join(row.cells)):
        return any(map(is_code, row.cells))
    return row.cells != header_row.cells
