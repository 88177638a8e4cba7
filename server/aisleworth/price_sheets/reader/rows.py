"""Reads a price sheet's stored cells under a column mapping."""

from collections.abc import Sequence
from contextlib import suppress
from decimal import Decimal

from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import MAX_MONEY_INPUT
from aisleworth.price_sheets.reader.cells import (
    UnreadableCellError,
    is_case_cost,
    is_case_measure,
    parse_case_pack,
    parse_cost,
)
from aisleworth.price_sheets.reader.codes import parse_codes
from aisleworth.price_sheets.reader.columns.headers import ColumnKind
from aisleworth.price_sheets.reader.columns.proposal import list_column_indexes
from aisleworth.price_sheets.reader.schemas import ColumnMapping, ParsedRow, RowError, RowErrorCode
from aisleworth.price_sheets.reader.tables import Row


class RowParser:
    def __init__(self, headers: Sequence[str], column_mapping: ColumnMapping) -> None:
        self._headers = headers
        self._mapping = column_mapping
        self._description_index = self._resolve_index(
            column_mapping.description_index, ColumnKind.DESCRIPTION
        )
        self._item_number_index = self._resolve_index(
            column_mapping.item_number_index, ColumnKind.ITEM_NUMBER
        )
        # A file with ASIN and UPC columns often fills only one of them in each row.
        self._code_indexes = list_column_indexes(headers, ColumnKind.CODE)
        if column_mapping.code_index is not None:
            self._code_indexes.insert(0, column_mapping.code_index)

    def parse_row(self, row: Row) -> ParsedRow:
        """Return the values of `row`, with an `error` for the first cell that cannot be read."""
        parsed_row = ParsedRow(
            row_number=row.row_number,
            description=row.get_cell(self._description_index),
            item_number=row.get_cell(self._item_number_index),
        )
        if row.has_extra_cells:
            parsed_row.error = RowError(code=RowErrorCode.EXTRA_CELLS, cell="")
            return parsed_row
        parsed_row.case_pack = parse_case_pack(row.get_cell(self._mapping.case_pack_index))
        try:
            parsed_row.code, *other_codes = self._parse_codes(row)
            parsed_row.alternate_code = next(iter(other_codes), None)
            self._set_costs(parsed_row, row)
        except UnreadableCellError as error:
            parsed_row.error = RowError(code=error.code, cell=error.cell)
        return parsed_row

    def _resolve_index(self, mapped_index: int | None, kind: ColumnKind) -> int | None:
        if mapped_index is not None:
            return mapped_index
        return next(iter(list_column_indexes(self._headers, kind)), None)

    def _parse_codes(self, row: Row) -> list[str]:
        reported_error = UnreadableCellError(RowErrorCode.MISSING_CODE, "")
        for index in self._code_indexes:
            try:
                return parse_codes(row.get_cell(index), header=self._headers[index])
            except UnreadableCellError as error:
                if reported_error.code is RowErrorCode.MISSING_CODE:
                    reported_error = error
        raise reported_error

    def _set_costs(self, parsed_row: ParsedRow, row: Row) -> None:
        cell = row.get_cell(self._mapping.cost_index)
        cost = self._parse_cost(cell)
        if cost is None:
            return
        is_per_case = self._mapping.is_cost_per_case
        unit_of_measure = row.get_cell(self._mapping.unit_of_measure_index)
        if is_case_measure(unit_of_measure):
            is_per_case = True
            parsed_row.case_pack = parse_case_pack(unit_of_measure) or parsed_row.case_pack
        case_pack = parsed_row.case_pack
        if not is_case_cost(cell, default=is_per_case):
            parsed_row.unit_cost = round_to_cents(cost)
            parsed_row.case_cost = self._get_case_cost(row, unit_cost=cost, case_pack=case_pack)
        elif case_pack:
            parsed_row.is_cost_per_case = True
            parsed_row.unit_cost = round_to_cents(cost / case_pack)
            parsed_row.case_cost = round_to_cents(cost)
        else:
            case_pack_cell = row.get_cell(self._mapping.case_pack_index)
            raise UnreadableCellError(RowErrorCode.INVALID_CASE_PACK, case_pack_cell)

    def _get_case_cost(
        self, row: Row, *, unit_cost: Decimal, case_pack: int | None
    ) -> Decimal | None:
        """Return the supplier's own case cost or, without one, `unit_cost` times `case_pack`."""
        with suppress(UnreadableCellError):
            if case_cost := self._parse_cost(row.get_cell(self._mapping.case_cost_index)):
                return round_to_cents(case_cost)
        return round_to_cents(unit_cost * case_pack) if case_pack else None

    def _parse_cost(self, cell: str) -> Decimal | None:
        cost = parse_cost(cell, self._mapping.decimal_separator)
        if cost is not None and cost > MAX_MONEY_INPUT:
            raise UnreadableCellError(RowErrorCode.INVALID_COST, cell)
        return cost
