"""Shows how a sheet reads under a column mapping, before any lookup."""

from collections.abc import Sequence

from aisleworth.price_sheets.reader.cells import infer_decimal_separator, is_ambiguous_amount
from aisleworth.price_sheets.reader.layout import SAMPLE_ROW_COUNT
from aisleworth.price_sheets.reader.rows import RowParser
from aisleworth.price_sheets.reader.schemas import ColumnMapping, PriceSheetPreview
from aisleworth.price_sheets.reader.tables import Row

PREVIEW_ROW_COUNT = 5


def resolve_decimal_separator(column_mapping: ColumnMapping, rows: Sequence[Row]) -> ColumnMapping:
    """Fill a null `decimal_separator` from the cost column, where its cells prove one."""
    cost_cells = (row.get_cell(column_mapping.cost_index) for row in rows)
    separator = column_mapping.decimal_separator or infer_decimal_separator(cost_cells)
    return column_mapping.model_copy(update={"decimal_separator": separator})


def build_preview(
    headers: Sequence[str], rows: Sequence[Row], column_mapping: ColumnMapping
) -> PriceSheetPreview:
    parser = RowParser(headers, resolve_decimal_separator(column_mapping, rows))
    return PriceSheetPreview(
        first_rows=[parser.parse_row(row) for row in rows[:PREVIEW_ROW_COUNT]],
        sample_cells=[_find_sample_cell(rows, index) for index in range(len(headers))],
        unreadable_row_count=sum(parser.parse_row(row).error is not None for row in rows),
        ambiguous_cost=_find_ambiguous_cost(rows, column_mapping.cost_index),
    )


def _find_sample_cell(rows: Sequence[Row], index: int) -> str:
    return next(filter(None, (row.get_cell(index) for row in rows[:SAMPLE_ROW_COUNT])), "")


def _find_ambiguous_cost(rows: Sequence[Row], cost_index: int | None) -> str | None:
    cost_cells = [row.get_cell(cost_index) for row in rows]
    if infer_decimal_separator(cost_cells):
        return None
    return next(filter(is_ambiguous_amount, cost_cells), None)
