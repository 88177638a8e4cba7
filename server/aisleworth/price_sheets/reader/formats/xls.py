"""Reads the cell values of an XLS workbook."""

import io
from collections.abc import Iterator

import xlrd

from aisleworth.price_sheets.errors import UnsupportedFormatError
from aisleworth.price_sheets.reader.formats.workbooks import (
    check_worksheet_count,
    refuse_damaged_workbook,
)
from aisleworth.price_sheets.reader.tables import Table, build_table

# An encrypted XLSX workbook is an XLS container that holds a stream with this name.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
ENCRYPTED_MESSAGE = "That workbook has a password. Save a copy without one."


def read_xls(content: bytes) -> Iterator[Table]:
    """Yield each visible worksheet."""
    with refuse_damaged_workbook():
        workbook = _open_workbook(content)
        check_worksheet_count(workbook.nsheets)
        for worksheet in workbook.sheets():
            if worksheet.visibility == 0:
                records = ([_get_value(cell) for cell in row] for row in worksheet.get_rows())
                yield build_table(enumerate(records, 1), worksheet_name=worksheet.name)


def _open_workbook(content: bytes) -> xlrd.Book:
    if ENCRYPTED_STREAM_NAME in content:
        raise UnsupportedFormatError(ENCRYPTED_MESSAGE)
    try:
        return xlrd.open_workbook(
            file_contents=content,
            ragged_rows=True,
            ignore_workbook_corruption=True,
            logfile=io.StringIO(),
        )
    except xlrd.XLRDError as error:
        if "encrypted" in str(error):
            raise UnsupportedFormatError(ENCRYPTED_MESSAGE) from error
        raise


def _get_value(cell: xlrd.sheet.Cell) -> object:
    """Return the value of `cell`. xlrd gives #N/A and TRUE as numbers, which resemble costs."""
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    return bool(cell.value) if cell.ctype == xlrd.XL_CELL_BOOLEAN else cell.value
