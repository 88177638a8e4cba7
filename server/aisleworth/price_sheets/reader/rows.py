"""Reads a price sheet's stored cells under a column mapping."""

from collections.abc import Sequence

from aisleworth.price_sheets.reader.cells import UnreadableCellError
from aisleworth.price_sheets.reader.codes import parse_codes
from aisleworth.price_sheets.reader.columns.headers import ColumnKind
from aisleworth.price_sheets.reader.columns.proposal import list_column_indexes
from aisleworth.price_sheets.reader.measures import parse_case_pack
from aisleworth.price_sheets.reader.row_costs import add_costs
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
            parsed_row = add_costs(parsed_row, row, self._mapping)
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
