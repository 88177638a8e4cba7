from enum import StrEnum
from typing import Annotated

from pydantic import ConfigDict, Field

from aisleworth.core.schemas import ApiModel, Money, MoneyInput

ColumnIndex = Annotated[int, Field(ge=0, le=1_000)]


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


class RowErrorCode(StrEnum):
    EXTRA_CELLS = "extra_cells"
    MISSING_CODE = "missing_code"
    INVALID_CODE = "invalid_code"
    ROUNDED_CODE = "rounded_code"
    WRONG_CHECK_DIGIT = "wrong_check_digit"
    INVALID_COST = "invalid_cost"
    AMBIGUOUS_COST = "ambiguous_cost"
    INVALID_CASE_PACK = "invalid_case_pack"
    INVALID_DISCOUNT = "invalid_discount"
    POSSIBLE_CASE_COST = "possible_case_cost"
    POSSIBLE_UNIT_COST = "possible_unit_cost"


class DiscountUnit(StrEnum):
    """What a discount with no % or currency sign means. As a fraction, 0.4 is 40%."""

    PERCENT = "percent"
    FRACTION = "fraction"
    AMOUNT = "amount"


class CostOptions(ApiModel):
    """The fields of a ColumnMapping that turn an amount of its cost column into a unit cost."""

    is_cost_per_case: bool
    case_pack_index: ColumnIndex | None
    case_cost_index: ColumnIndex | None = Field(
        default=None, description="A case cost beside a unit cost. It is exported."
    )
    unit_of_measure_index: ColumnIndex | None = Field(
        default=None, description="Says what each row's cost is for: EA, CS, DZ, C, M or a count."
    )
    units_per_cost: int = Field(
        default=1, ge=1, lt=1_000_000, description='100 for "Price per 100", unless isCostPerCase.'
    )
    discount_index: ColumnIndex | None = Field(
        default=None, description="A discount to subtract from the cost."
    )
    discount_unit: DiscountUnit | None = None
    list_price_index: ColumnIndex | None = Field(
        default=None, description="A row whose unit cost is far from this price is unreadable."
    )
    max_usual_cost: MoneyInput | None = Field(
        default=None, description="A higher cost that its case pack divides evenly is unreadable."
    )


class ColumnMapping(CostOptions):
    """Indexes into `headers`. A null decimalSeparator is inferred from the cost column."""

    # Requests and responses share this schema, so a field with a default is optional in both.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code_index: ColumnIndex | None
    cost_index: ColumnIndex | None
    decimal_separator: DecimalSeparator | None
    is_cost_declined: bool = Field(
        default=False, description="The user answered that no column holds the cost."
    )
    description_index: ColumnIndex | None = Field(
        default=None, description="If null, the column is chosen by its header."
    )
    item_number_index: ColumnIndex | None = Field(
        default=None, description="If null, the column is chosen by its header."
    )


class RowError(ApiModel):
    code: RowErrorCode
    cell: str


class ParsedRow(ApiModel):
    """`code` is an ASIN or a GTIN-14. A row with an `error` is not looked up."""

    row_number: int
    description: str
    item_number: str = ""
    code: str | None = None
    alternate_code: str | None = Field(
        default=None, description="The EAN-8 reading of digits that `code` reads as a UPC-E."
    )
    unit_cost: Money | None = None
    case_pack: int | None = None
    case_cost: Money | None = None
    is_cost_per_case: bool = Field(default=False, description="unitCost is caseCost / casePack.")
    cost_formula: str | None = Field(
        default=None, description='How unitCost was calculated, such as "(48.00 - 10%) / 12".'
    )
    error: RowError | None = None

    @property
    def lookup_codes(self) -> list[str]:
        return [] if self.error else [code for code in (self.code, self.alternate_code) if code]


class SkippedRow(ApiModel):
    row_number: int
    text: str


class SkippedRows(ApiModel):
    """The titles, section headings, later headers and totals rows of a worksheet."""

    count: int
    first_rows: list[SkippedRow]


class CostReading(ApiModel):
    """One way to read a column as the cost, and its result for a row on which the ways differ."""

    cost_options: CostOptions
    example_row: ParsedRow


class ColumnPreview(ApiModel):
    sample_cells: list[str]
    cost_options: CostOptions = Field(description="Apply these when it becomes the cost column.")
    cost_readings: list[CostReading] = Field(
        description="Empty unless it is a cost candidate that can be read in several ways."
    )


class RowsPreview(ApiModel):
    """`ambiguousCost` is the first cost whose value depends on an unproven decimalSeparator."""

    first_rows: list[ParsedRow]
    sample_cells: list[str] = Field(description="The first non-blank cell of each column.")
    columns: list[ColumnPreview]
    cost_candidate_indexes: list[int] = Field(description="To offer while costIndex is null.")
    case_pack_candidate_indexes: list[int]
    unreadable_row_count: int
    ambiguous_cost: str | None
    decimal_separator: DecimalSeparator | None = Field(description="Chosen, or else inferred.")
    foreign_currency: str | None = Field(description="The costs' ISO code, if not the account's.")
