"""Reads a file with the reader for its format. File names are unreliable, so content decides."""

import re
from collections.abc import Iterable

import charset_normalizer

from aisleworth.price_sheets.errors import UnsupportedFormatError
from aisleworth.price_sheets.reader.formats.delimited_text import read_delimited_text
from aisleworth.price_sheets.reader.formats.html_tables import read_html_table
from aisleworth.price_sheets.reader.formats.xls import read_xls
from aisleworth.price_sheets.reader.formats.xlsx import read_xlsx
from aisleworth.price_sheets.reader.tables import Table

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of Excel 97, and the bare worksheets that older accounting programs write.
XLS_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"\x09\x00\x04\x00", b"\x09\x02", b"\x09\x04", b"\x09\x08")
REFUSALS_BY_SIGNATURE = {
    b"%PDF": "That file is a PDF. Ask the supplier for an XLSX or CSV file.",
    b"\x89PNG": "That file is a PNG picture. Ask the supplier for an XLSX or CSV file.",
    b"\xff\xd8\xff": "That file is a JPEG picture. Ask the supplier for an XLSX or CSV file.",
    b"\x1f\x8b": "That file is a GZIP archive. Unpack it and choose the file inside.",
    b"MIME-Version:": "That file is a web archive. Open it in Excel and save it as XLSX.",
}
# What spreadsheet programs write in the US and Canada.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
HTML_PATTERN = re.compile(
    r"\s*(<[?!][^>]*>\s*)*<(html|head|body|meta|style|title|div|table)\b", re.IGNORECASE
)
XML_PATTERN = re.compile(r"\s*<\?xml")
JSON_PATTERN = re.compile(r'\s*(\[\s*)?\{\s*"')


def read_tables(content: bytes) -> Iterable[Table]:
    """Return the tables of a CSV, TSV, XLSX, XLS or HTML file, or raise a RefusedFileError."""
    for signature, message in REFUSALS_BY_SIGNATURE.items():
        if content.startswith(signature):
            raise UnsupportedFormatError(message)
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content)
    if content.startswith(XLS_SIGNATURES):
        return read_xls(content)
    return [_read_text(content)]


def _read_text(content: bytes) -> Table:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    # The library's own ranking favors prose, and would read a UTF-8 "€3.00" as Windows-1252.
    decoded = max(matches, key=lambda match: match.encoding == "utf_8", default=None)
    if decoded is None:
        raise UnsupportedFormatError(
            "That file isn't a spreadsheet, or text in UTF-8, UTF-16 or Windows-1252. "
            "Save it as XLSX or CSV."
        )
    text = str(decoded)
    if HTML_PATTERN.match(text):
        return read_html_table(text)
    if XML_PATTERN.match(text):
        raise UnsupportedFormatError("That file is XML. Open it in Excel and save it as XLSX.")
    if JSON_PATTERN.match(text):
        raise UnsupportedFormatError("That file is JSON. Ask the supplier for an XLSX or CSV file.")
    return read_delimited_text(text)
