"""Reads the cell values of an XLSX workbook straight from its XML.

openpyxl is several times slower, which puts ordinary 20,000-row files over the time limit. It also
rejects workbooks with unusual styles, and Excel's "Strict Open XML" format.
"""

import io
import posixpath
import string
import zipfile
from collections.abc import Iterator
from functools import lru_cache

from lxml import etree

from aisleworth.price_sheets.errors import UnsupportedFormatError
from aisleworth.price_sheets.reader.formats.workbooks import (
    check_worksheet_count,
    refuse_damaged_workbook,
)
from aisleworth.price_sheets.reader.tables import Record, Table, build_table, check_unpacked_size

# Excel's own limits.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_NUMBER = 16_384

REFUSALS_BY_MEMBER_NAME = {
    "content.xml": "That file is an OpenDocument spreadsheet (ODS). Save it as XLSX or CSV.",
    "xl/workbook.bin": "That file is a binary workbook (XLSB). Save it as XLSX or CSV.",
    "Index/Document.iwa": "That file is a Numbers spreadsheet. Export it as XLSX or CSV.",
    "word/document.xml": "That file is a Word document. Ask the supplier for an XLSX or CSV file.",
}


def read_xlsx(content: bytes) -> Iterator[Table]:
    """Yield each visible worksheet. A formula gives its saved value, and a date its number."""
    with refuse_damaged_workbook(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        _check_archive(archive)
        member_names_by_id = {}
        shared_strings = []
        for relationship in _read_elements(archive, "xl/_rels/workbook.xml.rels", "Relationship"):
            member_name = posixpath.normpath(posixpath.join("/xl", relationship.get("Target")))[1:]
            if relationship.get("Type").endswith("/worksheet"):
                member_names_by_id[relationship.get("Id")] = member_name
            elif member_name.lower().endswith("strings.xml") and member_name in archive.namelist():
                shared_strings = list(map(_join_text, _read_elements(archive, member_name, "si")))
        check_worksheet_count(len(member_names_by_id))

        for worksheet in _read_elements(archive, "xl/workbook.xml", "sheet"):
            relationship_id = worksheet.xpath("string(@*[local-name()='id'])")
            is_visible = worksheet.get("state", "visible") == "visible"
            if is_visible and relationship_id in member_names_by_id:
                rows = _read_elements(archive, member_names_by_id.pop(relationship_id), "row")
                records = _read_records(rows, shared_strings)
                yield build_table(records, worksheet_name=worksheet.get("name"))


def _check_archive(archive: zipfile.ZipFile) -> None:
    member_names = archive.namelist()
    for member_name, message in REFUSALS_BY_MEMBER_NAME.items():
        if member_name in member_names:
            raise UnsupportedFormatError(message)
    if "xl/workbook.xml" not in member_names:
        raise UnsupportedFormatError(
            "That file is a ZIP archive. Unpack it and choose the file inside."
        )
    # zipfile never reads past a member's declared size, so the sizes can be trusted.
    check_unpacked_size(
        sum(member.file_size for member in archive.infolist() if "/media/" not in member.filename)
    )


def _read_elements(
    archive: zipfile.ZipFile, member_name: str, tag: str
) -> Iterator[etree.ElementBase]:
    """Stream the elements named `tag`, in any namespace, and clear each after yielding it."""
    with archive.open(member_name) as member:
        for _, element in etree.iterparse(member, tag=f"{{*}}{tag}", resolve_entities=False):
            yield element
            element.clear()


def _read_records(rows: Iterator[etree.ElementBase], shared_strings: list[str]) -> Iterator[Record]:
    """Yield each row's number and values. A row or cell with no reference follows the last one."""
    row_number = 0
    for row in rows:
        row_number = max(row_number + 1, int(row.get("r", 0)))
        values: list[object] = []
        column_number = 0
        for cell in row.iterchildren("{*}c"):
            column_letters = cell.get("r", "").rstrip(string.digits)
            column_number = max(column_number + 1, _parse_column_number(column_letters))
            if row_number > MAX_ROW_NUMBER or column_number > MAX_COLUMN_NUMBER:
                raise ValueError("a cell is outside the bounds of a worksheet")
            if len(cell):
                values.extend([None] * (column_number - 1 - len(values)))
                values.append(_read_value(cell, shared_strings))
        yield row_number, values


def _read_value(cell: etree.ElementBase, shared_strings: list[str]) -> object:
    cell_type = cell.get("t", "n")
    # The value is the cell's last child, after any formula.
    child = cell[-1]
    if cell_type == "inlineStr":
        return _join_text(child)
    if not (child.tag.endswith("v") and child.text):
        return None
    match cell_type:
        case "s":
            return shared_strings[int(child.text)]
        case "n":
            return float(child.text)
        case "b":
            return child.text == "1"
    return child.text


def _join_text(element: etree.ElementBase) -> str:
    """Join the differently formatted runs of a string. "_x000D_" is a carriage return."""
    return "".join([run.text or "" for run in element.iter("{*}t")]).replace("_x000D_", " ")


@lru_cache(maxsize=1024)
def _parse_column_number(letters: str) -> int:
    """Return 1 for "A", 27 for "AA", and 0 for no letters."""
    number = 0
    for letter in letters:
        number = 26 * number + string.ascii_uppercase.index(letter) + 1
    return number
