"""The reader's entry point: turns an uploaded file into worksheets and proposes one of them."""

from dataclasses import dataclass
from pathlib import Path

from pydantic_core import to_json

from aisleworth.price_sheets.errors import (
    EmptyFileError,
    RefusedFileError,
    TooManyColumnsError,
    TooManyRowsError,
)
from aisleworth.price_sheets.reader.codes import resembles_code
from aisleworth.price_sheets.reader.columns.cost_candidates import list_cost_candidates
from aisleworth.price_sheets.reader.columns.proposal import propose_column_mapping
from aisleworth.price_sheets.reader.columns.samples import sample_columns
from aisleworth.price_sheets.reader.formats.detection import read_tables
from aisleworth.price_sheets.reader.layout import Layout, build_layout
from aisleworth.price_sheets.reader.schemas import ColumnMapping, SkippedRow, SkippedRows
from aisleworth.price_sheets.reader.tables import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    TOO_MANY_ROWS_MESSAGE,
    Table,
    check_unpacked_size,
    normalize_text,
)

MAX_LISTED_SKIPPED_ROW_COUNT = 100
# A worksheet with under this fraction of the largest one's codes is an example or a cover page.
MIN_PROPOSED_CODE_SHARE = 0.1


@dataclass(frozen=True)
class ParsedWorksheet:
    name: str | None
    headers: list[str]
    column_mapping: ColumnMapping
    row_count: int
    # A JSON array of Row, which the server process passes to PostgreSQL without parsing it.
    rows_json: str
    skipped_rows: SkippedRows
    code_count: int
    has_cost: bool
    has_account_currency: bool


@dataclass(frozen=True)
class ParsedFile:
    worksheets: list[ParsedWorksheet]
    proposed_index: int
    # Worksheets over the row or column limit, in a workbook that has products in another.
    oversized_worksheet_names: list[str]


def parse_file(path: Path, account_currency: str) -> ParsedFile:
    """Parse the file at `path`. Run it with `run_isolated`."""
    return parse_content(path.read_bytes(), account_currency)


def parse_content(content: bytes, account_currency: str) -> ParsedFile:
    """Read each worksheet that has rows, or raise a RefusedFileError."""
    worksheets: list[ParsedWorksheet] = []
    refusals_by_name: dict[str, RefusedFileError] = {}
    for table in read_tables(content):
        layout = build_layout(table)
        if refusal := table.refusal or _find_size_refusal(layout):
            refusals_by_name[table.worksheet_name or ""] = refusal
        elif layout.rows:
            worksheets.append(_build_worksheet(table, layout, account_currency))
        # A workbook stores a repeated string once, so its cells can exceed its unpacked size.
        check_unpacked_size(sum(len(worksheet.rows_json) for worksheet in worksheets))

    if refusals_by_name and not any(worksheet.code_count for worksheet in worksheets):
        raise next(iter(refusals_by_name.values()))
    if not worksheets:
        raise EmptyFileError("That file has no product rows.")
    return ParsedFile(worksheets, _propose_worksheet_index(worksheets), list(refusals_by_name))


def _find_size_refusal(layout: Layout) -> RefusedFileError | None:
    if len(layout.rows) > MAX_ROW_COUNT:
        return TooManyRowsError(TOO_MANY_ROWS_MESSAGE)
    if len(layout.headers) > MAX_COLUMN_COUNT:
        return TooManyColumnsError(
            f"That file has over {MAX_COLUMN_COUNT} columns. Split it into smaller files."
        )
    return None


def _build_worksheet(table: Table, layout: Layout, account_currency: str) -> ParsedWorksheet:
    columns = sample_columns(layout.headers, layout.rows)
    column_mapping = propose_column_mapping(columns, account_currency=account_currency)
    cost_currencies = {column.currency for column in list_cost_candidates(columns)}
    code_cells = (row.get_cell(column_mapping.code_index) for row in layout.rows)
    first_skipped_rows = [
        SkippedRow(row_number=row.row_number, text=normalize_text(" ".join(row.cells)))
        for row in layout.skipped_rows[:MAX_LISTED_SKIPPED_ROW_COUNT]
    ]
    return ParsedWorksheet(
        name=table.worksheet_name,
        headers=layout.headers,
        column_mapping=column_mapping,
        row_count=len(layout.rows),
        rows_json=to_json(layout.rows).decode(),
        skipped_rows=SkippedRows(count=len(layout.skipped_rows), first_rows=first_skipped_rows),
        code_count=sum(map(resembles_code, code_cells)),
        has_cost=bool(cost_currencies),
        has_account_currency=not cost_currencies.isdisjoint({None, account_currency}),
    )


def _propose_worksheet_index(worksheets: list[ParsedWorksheet]) -> int:
    """Prefer a worksheet with products, then costs in the account's currency, then most codes."""
    min_code_count = MIN_PROPOSED_CODE_SHARE * max(worksheet.code_count for worksheet in worksheets)
    ranks = [
        (
            worksheet.code_count > min_code_count,
            worksheet.has_account_currency,
            worksheet.has_cost,
            worksheet.code_count,
            worksheet.row_count,
        )
        for worksheet in worksheets
    ]
    return ranks.index(max(ranks))
