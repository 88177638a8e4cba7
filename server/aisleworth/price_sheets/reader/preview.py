"""Shows how a price sheet reads under a column mapping, before any lookup."""

from collections.abc import Sequence
from itertools import chain

from pydantic import TypeAdapter

from aisleworth.price_sheets.reader.cells import infer_decimal_separator, is_ambiguous_amount
from aisleworth.price_sheets.reader.columns.case_packs import list_case_pack_candidates
from aisleworth.price_sheets.reader.columns.cost_candidates import list_cost_candidates
from aisleworth.price_sheets.reader.columns.cost_readings import Reading, list_readings
from aisleworth.price_sheets.reader.columns.samples import Column, sample_columns
from aisleworth.price_sheets.reader.currencies import NAMED_CURRENCY_PATTERN, find_currency
from aisleworth.price_sheets.reader.rows import RowParser
from aisleworth.price_sheets.reader.schemas import (
    ColumnMapping,
    ColumnPreview,
    CostReading,
    RowsPreview,
)
from aisleworth.price_sheets.reader.tables import Row

PREVIEW_ROW_COUNT = 5
SAMPLE_CELL_COUNT = 3


def build_preview(
    headers: Sequence[str], rows_json: str, column_mapping: ColumnMapping, account_currency: str
) -> RowsPreview:
    """Parse every row of `rows_json`, a JSON array of Row. Run it with `run_isolated`."""
    rows = TypeAdapter(list[Row]).validate_json(rows_json)
    columns = sample_columns(headers, rows)
    cost_cells = list(dict.fromkeys(row.get_cell(column_mapping.cost_index) for row in rows))
    inferred_separator = infer_decimal_separator(cost_cells)
    separator = column_mapping.decimal_separator or inferred_separator
    parser = RowParser(headers, column_mapping.model_copy(update={"decimal_separator": separator}))
    ambiguous_costs = filter(is_ambiguous_amount, [] if inferred_separator else cost_cells)
    currencies = _list_cost_currencies(columns, column_mapping.cost_index, rows)
    cost_candidates = list_cost_candidates(columns)
    return RowsPreview(
        first_rows=[parser.parse_row(row) for row in rows[:PREVIEW_ROW_COUNT]],
        sample_cells=[next(iter(column.filled_cells), "") for column in columns],
        columns=[
            _build_column_preview(
                column, columns, column_mapping, is_cost_candidate=column in cost_candidates
            )
            for column in columns
        ],
        cost_candidate_indexes=[column.index for column in cost_candidates],
        case_pack_candidate_indexes=[column.index for column in list_case_pack_candidates(columns)],
        unreadable_row_count=sum(parser.parse_row(row).error is not None for row in rows),
        ambiguous_cost=next(ambiguous_costs, None),
        decimal_separator=separator,
        foreign_currency=next((code for code in currencies if code != account_currency), None),
    )


def _build_column_preview(
    column: Column, columns: Sequence[Column], mapping: ColumnMapping, *, is_cost_candidate: bool
) -> ColumnPreview:
    readings = list_readings(column, columns)
    has_choices = is_cost_candidate and len(readings) > 1
    # A client that offers no choice of readings must not overstate the profit.
    highest_reading = max(readings, key=lambda reading: sum(reading.unit_costs))
    return ColumnPreview(
        sample_cells=column.filled_cells[:SAMPLE_CELL_COUNT],
        cost_options=highest_reading.options,
        cost_readings=_add_examples(readings, column, columns, mapping) if has_choices else [],
    )


def _add_examples(
    readings: Sequence[Reading], cost: Column, columns: Sequence[Column], mapping: ColumnMapping
) -> list[CostReading]:
    """Pair each of `readings` with its result for the sample row on which they differ most."""
    headers = [column.header.text for column in columns]
    changes = {"cost_index": cost.index, "decimal_separator": infer_decimal_separator(cost.cells)}
    row_index = max(
        range(len(cost.rows)),
        key=lambda index: len({reading.unit_costs[index] for reading in readings} - {0}),
    )
    cost_readings = []
    for reading in readings:
        parser = RowParser(headers, mapping.model_copy(update=changes | dict(reading.options)))
        example_row = parser.parse_row(cost.rows[row_index])
        cost_readings.append(CostReading(cost_options=reading.options, example_row=example_row))
    return cost_readings


def _list_cost_currencies(
    columns: Sequence[Column], cost_index: int | None, rows: Sequence[Row]
) -> list[str]:
    """Return the currencies named by the cost's header, or else its cells or a currency column."""
    if cost_index is None:
        return []
    if header_currency := columns[cost_index].header.currency:
        return [header_currency]
    currency_indexes = [
        column.index
        for column in columns
        if column.calculate_share(NAMED_CURRENCY_PATTERN.fullmatch) > 0.5
    ]
    cells = chain.from_iterable(map(row.get_cell, [cost_index, *currency_indexes]) for row in rows)
    return list(filter(None, map(find_currency, dict.fromkeys(cells))))
