"""Reads a sheet's stored cells under a column mapping."""

import re
from collections.abc import Sequence
from decimal import Decimal

from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import MAX_MONEY_INPUT
from aisleworth.price_sheets.reader.cells import (
    UnreadableCellError,
    parse_case_pack,
    parse_code,
    parse_cost,
)
from aisleworth.price_sheets.reader.columns import (
    ColumnKind,
    find_column_indexes,
    find_description_index,
)
from aisleworth.price_sheets.reader.schemas import ColumnMapping, ParsedRow, RowError, RowErrorCode
from aisleworth.price_sheets.reader.tables import Row

SPLIT_AMOUNT_PATTERN = re.compile(r"\D*\d+(\.\d{3})*,(\d{2}|\d{3}\.\d{2})")


class RowParser:
    def __init__(self, headers: Sequence[str], column_mapping: ColumnMapping) -> None:
        self._headers = headers
        self._mapping = column_mapping
        self._description_index = find_description_index(headers)
        # A sheet with ASIN and UPC columns often fills only one of them in each row.
        self._code_indexes = find_column_indexes(headers, ColumnKind.CODE)
        if column_mapping.code_index is not None:
            self._code_indexes.insert(0, column_mapping.code_index)

    def parse_row(self, row: Row) -> ParsedRow:
        parsed_row = ParsedRow(
            row_number=row.row_number, description=row.get_cell(self._description_index)
        )
        try:
            parsed_row.code = self._parse_code(row)
            parsed_row.unit_cost = self._parse_unit_cost(row)
        except UnreadableCellError as error:
            parsed_row.error = RowError(code=error.code, cell=error.cell)
        return parsed_row

    def _parse_code(self, row: Row) -> str:
        reported_error = UnreadableCellError(RowErrorCode.MISSING_CODE, "")
        for index in self._code_indexes:
            try:
                return parse_code(row.get_cell(index), header=self._headers[index])
            except UnreadableCellError as error:
                if reported_error.code is RowErrorCode.MISSING_CODE:
                    reported_error = error
        raise reported_error

    def _parse_unit_cost(self, row: Row) -> Decimal | None:
        cell = row.get_cell(self._mapping.cost_index)
        self._reject_split_cost(row)
        cost = parse_cost(cell, self._mapping.decimal_separator)
        if cost is None:
            return None
        if cost > MAX_MONEY_INPUT:
            raise UnreadableCellError(RowErrorCode.INVALID_COST, cell)
        if self._mapping.is_cost_per_case:
            cost /= parse_case_pack(row.get_cell(self._mapping.case_pack_index))
        return round_to_cents(cost)

    def _reject_split_cost(self, row: Row) -> None:
        """An unquoted 1,204.50 becomes two cells, and pushes the row past its last header."""
        index = self._mapping.cost_index
        if index is None or not self._headers[index] or self._headers[len(row.cells) - 1]:
            return
        joined_cells = ",".join(row.cells[index : index + 2])
        if SPLIT_AMOUNT_PATTERN.fullmatch(joined_cells):
            raise UnreadableCellError(RowErrorCode.AMBIGUOUS_COST, joined_cells)
