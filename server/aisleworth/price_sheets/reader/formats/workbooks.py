"""Reads the visible worksheets of XLSX and XLS workbooks."""

import io
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager

import openpyxl
import xlrd

from aisleworth.price_sheets.errors import (
    FileTooComplexError,
    RefusedFileError,
    UnreadableFileError,
    UnsupportedFormatError,
)
from aisleworth.price_sheets.reader.tables import Table, build_table, check_unpacked_size

MAX_WORKSHEET_COUNT = 100

REFUSALS_BY_ZIP_MEMBER = {
    "content.xml": "That file is an OpenDocument spreadsheet (ODS). Save it as XLSX or CSV.",
    "xl/workbook.bin": "That file is a binary workbook (XLSB). Save it as XLSX or CSV.",
    "Index/Document.iwa": "That file is a Numbers spreadsheet. Export it as XLSX or CSV.",
    "word/document.xml": "That file is a Word document. Ask the supplier for an XLSX or CSV file.",
}
# Excel's "Strict Open XML" format differs from ordinary XLSX only in these, for cell values.
TRANSITIONAL_NAMESPACES_BY_STRICT = {
    b"purl.oclc.org/ooxml/spreadsheetml/": b"schemas.openxmlformats.org/spreadsheetml/2006/",
    b"purl.oclc.org/ooxml/officeDocument/": b"schemas.openxmlformats.org/officeDocument/2006/",
}
# An encrypted XLSX workbook is an XLS container that holds a stream with this name.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
ENCRYPTED_MESSAGE = "That workbook has a password. Save a copy without one."


def read_xlsx(content: bytes) -> Iterator[Table]:
    with _refuse_damaged_workbook():
        workbook = openpyxl.load_workbook(
            _copy_cell_data(content), read_only=True, data_only=True, keep_links=False
        )
        _check_worksheet_count(len(workbook.worksheets))
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # The declared dimensions are often wrong, and would cut off or pad the rows.
                worksheet.reset_dimensions()
                yield build_table(worksheet.values, worksheet_name=worksheet.title)


def read_xls(content: bytes) -> Iterator[Table]:
    if ENCRYPTED_STREAM_NAME in content:
        raise UnsupportedFormatError(ENCRYPTED_MESSAGE)
    with _refuse_damaged_workbook():
        workbook = xlrd.open_workbook(
            file_contents=content,
            ragged_rows=True,
            ignore_workbook_corruption=True,
            logfile=io.StringIO(),
        )
        _check_worksheet_count(workbook.nsheets)
        for worksheet in workbook.sheets():
            if worksheet.visibility == 0:
                records = ([_get_xls_value(cell) for cell in row] for row in worksheet.get_rows())
                yield build_table(records, worksheet_name=worksheet.name)


def _get_xls_value(cell: xlrd.sheet.Cell) -> object:
    """Return the value of `cell`. xlrd gives #N/A and TRUE as numbers, which resemble costs."""
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    return bool(cell.value) if cell.ctype == xlrd.XL_CELL_BOOLEAN else cell.value


def _copy_cell_data(content: bytes) -> io.BytesIO:
    """Copy an XLSX archive without its pictures and styles. openpyxl rejects unusual styles."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        _check_is_xlsx(source.namelist())
        members = [
            member
            for member in source.infolist()
            if member.filename.endswith((".xml", ".rels")) and member.filename != "xl/styles.xml"
        ]
        # zipfile never reads past a member's declared size, so the sizes can be trusted.
        check_unpacked_size(sum(member.file_size for member in members))
        for member in members:
            xml = source.read(member)
            for strict_namespace, namespace in TRANSITIONAL_NAMESPACES_BY_STRICT.items():
                xml = xml.replace(strict_namespace, namespace)
            target.writestr(member.filename, xml)
    return output


def _check_is_xlsx(member_names: list[str]) -> None:
    for member_name, message in REFUSALS_BY_ZIP_MEMBER.items():
        if member_name in member_names:
            raise UnsupportedFormatError(message)
    if "xl/workbook.xml" not in member_names:
        raise UnsupportedFormatError(
            "That file is a ZIP archive. Unpack it and choose the file inside."
        )


def _check_worksheet_count(worksheet_count: int) -> None:
    if worksheet_count > MAX_WORKSHEET_COUNT:
        raise FileTooComplexError(
            f"That workbook has over {MAX_WORKSHEET_COUNT} tabs. Save the tab you need as CSV."
        )


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    """Convert parser errors to a refusal. openpyxl and xlrd have no base exception."""
    try:
        yield
    except (RefusedFileError, MemoryError):
        raise
    except Exception as error:
        if isinstance(error, xlrd.XLRDError) and "encrypted" in str(error):
            raise UnsupportedFormatError(ENCRYPTED_MESSAGE) from error
        raise UnreadableFileError(
            "That workbook is damaged. Download it again, or open it and save a new copy."
        ) from error
