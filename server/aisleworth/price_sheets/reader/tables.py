"""Turns a CSV, TSV or XLSX file into rows of text."""

import csv
import io
import unicodedata
import zipfile
from collections.abc import Generator, Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import BinaryIO

import charset_normalizer
import openpyxl

from aisleworth.core.errors import ApiError, PayloadTooLargeError
from aisleworth.core.http.body_limit import BYTES_PER_MB
from aisleworth.price_sheets.errors import (
    TooManyColumnsError,
    UnreadableSheetError,
    UnsupportedFormatError,
)
from aisleworth.price_sheets.reader.delimiters import sniff_delimiter

MAX_COLUMN_COUNT = 200
MAX_CELL_LENGTH = 200
MAX_UNPACKED_MB = 64
# Excel's own limit. It bounds the blank rows that are scanned.
MAX_WORKSHEET_ROW_NUMBER = 1_048_576

ZIP_SIGNATURE = b"PK\x03\x04"
# XLS (and password-protected XLSX), PDF, PNG and JPEG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
# What spreadsheet programs write in the US and Canada.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


@dataclass(frozen=True, slots=True)
class Row:
    """`row_number` is the 1-based number that a spreadsheet program shows."""

    row_number: int
    cells: Sequence[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    """`worksheet_name` is set only if the file has several worksheets."""

    worksheet_name: str | None
    rows: list[Row]


def read_tables(path: Path, *, max_row_count: int) -> Generator[Table, None, None]:
    """Yield the first `max_row_count` non-blank rows of each table in the file."""
    with path.open("rb") as file:
        first_bytes = file.peek()
        if first_bytes.startswith(UNSUPPORTED_SIGNATURES):
            raise UnsupportedFormatError("file: must be CSV, TSV or XLSX without a password")
        if first_bytes.startswith(ZIP_SIGNATURE):
            yield from _read_workbook(file, max_row_count)
        else:
            yield _read_delimited_text(file.read(), max_row_count)


def _read_delimited_text(content: bytes, max_row_count: int) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None:
        raise UnsupportedFormatError("file: must be text in UTF-8, UTF-16 or Windows-1252")
    text = str(decoded)
    records = csv.reader(
        io.StringIO(text, newline=None),
        delimiter=sniff_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote would silently merge the following rows into one cell.
        strict=True,
    )
    try:
        return Table(None, list(islice(_build_rows(records), max_row_count)))
    except csv.Error as error:
        raise UnreadableSheetError(
            f"file: invalid quoting at or before line {records.line_num}: {error}"
        ) from error


def _read_workbook(file: BinaryIO, max_row_count: int) -> Iterator[Table]:
    try:
        with zipfile.ZipFile(file) as archive:
            if "xl/workbook.xml" not in archive.namelist():
                raise UnsupportedFormatError("file: the ZIP archive is not an XLSX workbook")
            # zipfile never reads past a member's declared size, so the sizes can be trusted.
            _check_unpacked_size(sum(member.file_size for member in archive.infolist()))
        workbook = openpyxl.load_workbook(file, read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            for worksheet in worksheets:
                # Explicit bounds override the file's declared dimensions, which are often wrong.
                records = worksheet.iter_rows(
                    max_row=MAX_WORKSHEET_ROW_NUMBER, max_col=MAX_COLUMN_COUNT + 1, values_only=True
                )
                rows = list(islice(_build_rows(records), max_row_count))
                yield Table(worksheet.title if len(worksheets) > 1 else None, rows)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged file raises whatever its parsers do.
        raise UnreadableSheetError("file: the XLSX workbook is damaged") from error


def _build_rows(records: Iterable[Sequence[object]]) -> Iterator[Row]:
    character_count = 0
    for row_number, values in enumerate(records, start=1):
        if not any(values):
            continue
        cells = ["" if value is None else _format_cell(value) for value in values]
        while cells and not cells[-1]:
            cells.pop()
        if len(cells) > MAX_COLUMN_COUNT:
            raise TooManyColumnsError(
                f"file: row {row_number} has more than {MAX_COLUMN_COUNT} columns"
            )
        # A workbook stores a repeated string once, so its cells can exceed its unpacked size.
        character_count += sum(map(len, cells))
        _check_unpacked_size(character_count)
        if cells:
            yield Row(row_number, cells)


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # A fourth decimal place keeps the number 2.125 distinct from the ambiguous text "2.125".
        return f"{value:.4f}".removesuffix("00").removesuffix(".00")
    return normalize_text(str(value))


def normalize_text(text: str) -> str:
    """Return one line of at most MAX_CELL_LENGTH characters, without NUL."""
    composed_text = unicodedata.normalize("NFC", text.strip()[:MAX_CELL_LENGTH])
    return " ".join(composed_text.replace("\0", "").split())


def _check_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_MB * BYTES_PER_MB:
        raise PayloadTooLargeError(f"file: must be at most {MAX_UNPACKED_MB} MB unpacked")
