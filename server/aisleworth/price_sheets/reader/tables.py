"""The rows of text to which every file format is converted."""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from aisleworth.price_sheets.errors import (
    FileTooLargeError,
    RefusedFileError,
    TooManyColumnsError,
    TooManyRowsError,
)

MAX_ROW_COUNT = 20_000
# Allows for title, heading and totals rows, which do not count towards MAX_ROW_COUNT.
MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + 5_000
MAX_COLUMN_COUNT = 200
MAX_CELL_LENGTH = 200
MAX_UNPACKED_MB = 64

TOO_MANY_ROWS_MESSAGE = f"That file has over {MAX_ROW_COUNT:,} rows. Split it into smaller files."

# A row number, and the values in that row.
Record = tuple[int, Sequence[object]]


@dataclass(frozen=True, slots=True)
class Row:
    # The 1-based number that a spreadsheet program shows.
    row_number: int
    cells: list[str]
    # The row has more cells than its header, so they may be under the wrong columns.
    has_extra_cells: bool = False

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    """The non-blank rows of a text file or a worksheet. Over a limit, it has only a `refusal`."""

    worksheet_name: str | None
    rows: list[Row]
    # In delimited text, a delimiter inside a value adds a cell, so trailing blank cells are kept.
    is_delimited: bool = False
    refusal: RefusedFileError | None = None


def build_table(
    records: Iterable[Record],
    *,
    worksheet_name: str | None = None,
    is_delimited: bool = False,
) -> Table:
    """Convert the values of `records` to text."""
    name = worksheet_name and normalize_text(worksheet_name)
    try:
        return Table(name, _build_rows(records, is_delimited=is_delimited), is_delimited)
    except (TooManyRowsError, TooManyColumnsError) as error:
        return Table(name, [], refusal=error)


def _build_rows(records: Iterable[Record], *, is_delimited: bool) -> list[Row]:
    rows = []
    for row_number, values in records:
        cells = ["" if value is None else _format_cell(value) for value in values]
        trimmed_cells = trim_trailing_blanks(cells)
        if len(trimmed_cells) > MAX_COLUMN_COUNT:
            raise TooManyColumnsError(
                f"Row {row_number} has over {MAX_COLUMN_COUNT} columns. "
                "Remove the ones you don't need."
            )
        if trimmed_cells:
            rows.append(Row(row_number, cells if is_delimited else trimmed_cells))
        if len(rows) > MAX_TABLE_ROW_COUNT:
            raise TooManyRowsError(TOO_MANY_ROWS_MESSAGE)
    return rows


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # A fourth decimal place keeps the number 2.125 distinct from the ambiguous text "2.125".
        return f"{value:.4f}".removesuffix("00").removesuffix(".00")
    return normalize_text(str(value))


def trim_trailing_blanks(cells: list[str]) -> list[str]:
    cell_count = len(cells)
    while cell_count and not cells[cell_count - 1]:
        cell_count -= 1
    return cells[:cell_count]


def normalize_text(text: str) -> str:
    """Return one line of at most MAX_CELL_LENGTH characters, without NUL."""
    composed_text = unicodedata.normalize("NFC", text.strip()[:MAX_CELL_LENGTH])
    return " ".join(composed_text.replace("\0", "").split())


def check_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_MB * 1024 * 1024:
        raise FileTooLargeError(
            f"That workbook is over {MAX_UNPACKED_MB} MB unpacked. Save the tab you need as CSV."
        )
