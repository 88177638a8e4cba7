"""Builds supplier files, and reads them as an upload does."""

import io
import struct
import zipfile

import openpyxl

from aisleworth.price_sheets.reader.preview import build_preview
from aisleworth.price_sheets.reader.worksheets import parse_content

# BIFF2 record types.
XLS_NUMBER, XLS_TEXT, XLS_ERROR, XLS_BOF, XLS_EOF = 3, 4, 5, 9, 10


def build_table(header_line, *row_lines):
    """Return CSV text with a UPC column before the given columns."""
    return f"UPC,{header_line}\n" + "".join(f"012345678905,{line}\n" for line in row_lines)


def build_xlsx(**rows_by_worksheet):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in rows_by_worksheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xls(rows):
    """Return a worksheet in BIFF2, the simplest version of the XLS format."""
    records = [(XLS_BOF, struct.pack("<HH", 2, 0x10))]
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            position = struct.pack("<HH3x", row_index, column_index)
            if value == "#N/A":
                records.append((XLS_ERROR, position + b"\x2a\x01"))
            elif isinstance(value, str):
                records.append((XLS_TEXT, position + bytes([len(value)]) + value.encode("latin-1")))
            else:
                records.append((XLS_NUMBER, position + struct.pack("<d", value)))
    records.append((XLS_EOF, b""))
    return b"".join(struct.pack("<HH", code, len(data)) + data for code, data in records)


def build_archive(contents_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def read_archive(content):
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_worksheet(content, currency="USD"):
    """Return the proposed worksheet of `content`, which is bytes or text."""
    parsed_file = parse_content(content.encode() if isinstance(content, str) else content, currency)
    return parsed_file.worksheets[parsed_file.proposed_index]


def read_preview(content, currency="USD"):
    worksheet = read_worksheet(content, currency)
    return build_preview(worksheet.headers, worksheet.rows_json, worksheet.column_mapping, currency)


def read_costs(content):
    """Return the unit cost, the error code or None for each of the first five rows."""
    return [
        row.error.code if row.error else row.unit_cost and str(row.unit_cost)
        for row in read_preview(content).first_rows
    ]


def list_offered_costs(table):
    """Return the example unit cost of each answer to the cost question, which must be open."""
    assert read_worksheet(table).column_mapping.cost_index is None
    preview = read_preview(table)
    return [
        str(reading.example_row.unit_cost)
        for index in preview.cost_candidate_indexes
        for reading in preview.columns[index].cost_readings
    ]
