"""Sorts the rows of a table into its header, its products and the rows that are skipped."""

import re
from dataclasses import dataclass

from aisleworth.price_sheets.reader.cells import parse_amounts
from aisleworth.price_sheets.reader.codes import resembles_code
from aisleworth.price_sheets.reader.header_rows import find_first_header, is_header_row, read_header
from aisleworth.price_sheets.reader.sections import Section, merge_sections
from aisleworth.price_sheets.reader.tables import Row, Table

TOTALS_LABEL_PATTERN = re.compile(
    r"\W*((grand |sub-? ?)?totals?( (items|units|rows|cases|cost|value|qty))?|summe|gesamt)[\W\d]*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Layout:
    """Each row of the table is in exactly one of `header_rows`, `rows` and `skipped_rows`."""

    headers: list[str]
    header_rows: list[Row]
    rows: list[Row]
    skipped_rows: list[Row]


def build_layout(table: Table) -> Layout:
    """Split `table` into sections at each new header, merge them, and list the skipped rows."""
    rows = table.rows
    first_header = find_first_header(rows)
    has_several_columns = any(sum(map(bool, row.cells)) > 1 for row in rows)
    sections = [Section(first_header.cells)]
    skipped_rows = rows[: first_header.start_index]
    header_end_index = first_header.end_index
    for index in range(first_header.end_index, len(rows)):
        row = rows[index]
        if index >= header_end_index and is_header_row(row):
            header = read_header(rows, index)
            header_end_index = header.end_index
            if header.cells != sections[-1].headers:
                sections.append(Section(header.cells))
        is_heading = has_several_columns and _is_section_heading(row)
        if index < header_end_index or is_heading or _is_totals_row(row):
            skipped_rows.append(row)
        else:
            sections[-1].rows.append(row)
    merged = merge_sections(sections, is_delimited=table.is_delimited)
    header_rows = rows[first_header.start_index : first_header.end_index]
    return Layout(merged.headers, header_rows, merged.rows, skipped_rows)


def _is_section_heading(row: Row) -> bool:
    """Return whether `row` holds a single text, such as "TOYS", that is not a code or a number."""
    text, *other_texts = set(row.cells) - {""}
    return not other_texts and not resembles_code(text) and not parse_amounts(text)


def _is_totals_row(row: Row) -> bool:
    first_cell = next(filter(None, row.cells))
    has_label = TOTALS_LABEL_PATTERN.fullmatch(first_cell) is not None
    return has_label and not any(map(resembles_code, row.cells))
