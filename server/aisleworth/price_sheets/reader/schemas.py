from enum import StrEnum
from typing import Annotated

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Money

ColumnIndex = Annotated[int, Field(ge=0, le=1_000)]


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


class RowErrorCode(StrEnum):
    MISSING_CODE = "missing_code"
    INVALID_CODE = "invalid_code"
    ROUNDED_CODE = "rounded_code"
    WRONG_CHECK_DIGIT = "wrong_check_digit"
    INVALID_COST = "invalid_cost"
    AMBIGUOUS_COST = "ambiguous_cost"
    INVALID_CASE_PACK = "invalid_case_pack"


class ColumnMapping(ApiModel):
    """Indexes into `headers`. A null decimalSeparator is inferred from the cost column."""

    code_index: ColumnIndex | None
    cost_index: ColumnIndex | None
    case_pack_index: ColumnIndex | None
    is_cost_per_case: bool
    decimal_separator: DecimalSeparator | None


class RowError(ApiModel):
    code: RowErrorCode
    cell: str


class ParsedRow(ApiModel):
    """`code` is an ASIN or a GTIN-14. A row with an `error` is not looked up."""

    row_number: int
    description: str
    code: str | None = None
    unit_cost: Money | None = None
    error: RowError | None = None


class PriceSheetPreview(ApiModel):
    """`ambiguousCost` is the first cost whose value depends on an unproven decimalSeparator."""

    first_rows: list[ParsedRow]
    sample_cells: list[str]
    unreadable_row_count: int
    ambiguous_cost: str | None
