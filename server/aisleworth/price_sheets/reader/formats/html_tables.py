"""Reads the HTML tables that many supplier portals export under the name .xls."""

from collections.abc import Iterator

import lxml.etree
import lxml.html

from aisleworth.price_sheets.errors import UnsupportedFormatError
from aisleworth.price_sheets.reader.codes import resembles_code
from aisleworth.price_sheets.reader.tables import MAX_COLUMN_COUNT, Table, build_table


def read_html_table(text: str) -> Table:
    """Return the rows of all tables in `text` as one table. Refuse a page that lists no codes."""
    parser = lxml.html.HTMLParser(encoding="utf-8", huge_tree=True)
    document = lxml.etree.fromstring(text.encode(), parser)
    table = build_table([] if document is None else enumerate(_read_records(document), 1))
    if table.refusal or any(resembles_code(cell) for row in table.rows for cell in row.cells):
        return table
    raise UnsupportedFormatError(
        "That file is a web page with no table of barcodes. "
        "Sign in on the supplier's site and download it again."
    )


def _read_records(document: lxml.html.HtmlElement) -> Iterator[list[str]]:
    """Yield the cells of each row, with blanks where a colspan or rowspan covers a column."""
    for line_break in document.iter("br"):
        line_break.text = " "
    # For each column index, the index of the first row that an earlier rowspan no longer covers.
    span_end_indexes: dict[int, int] = {}
    for row_index, row in enumerate(document.xpath("//tr[not(.//tr)]")):
        cells: list[str] = []
        for cell in row.iter("td", "th"):
            while span_end_indexes.get(len(cells), 0) > row_index:
                cells.append("")
            for offset in range(min(_get_span(cell, "colspan"), MAX_COLUMN_COUNT)):
                span_end_indexes[len(cells)] = row_index + _get_span(cell, "rowspan")
                cells.append("" if offset else cell.text_content())
        yield cells


def _get_span(cell: lxml.html.HtmlElement, attribute_name: str) -> int:
    try:
        return max(1, int(cell.get(attribute_name, 1)))
    except ValueError:
        return 1
