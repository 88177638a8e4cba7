from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aisleworth.catalog.lookups.schemas import ProductMatch
from aisleworth.catalog.products.schemas import FetchStatus
from aisleworth.catalog.restrictions.schemas import FbaEligibility
from aisleworth.core.schemas import ApiModel, Currency, Supplier, Timestamp
from aisleworth.price_sheets.reader.schemas import (
    ColumnMapping,
    ParsedRow,
    RowsPreview,
    SkippedRows,
)
from aisleworth.sync.schemas import Omittable

Cursor = Annotated[int, Field(ge=0, le=2_000_000_000)]
WorksheetIndex = Annotated[int, Field(ge=0, le=1_000)]


class PriceSheetStatus(StrEnum):
    DRAFT = "draft"
    QUEUED = "queued"
    RUNNING = "running"
    LINK_REQUIRED = "link_required"
    FAILED = "failed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class RowMatch(ProductMatch):
    """Restriction, offers and eligibility are requested only if the listing could make money."""

    eligibility: FbaEligibility | None = None
    eligibility_status: FetchStatus = Field(default_factory=FetchStatus)


class RowResult(ParsedRow):
    matches: list[RowMatch]
    looked_up_at: Timestamp


class WorksheetSummary(ApiModel):
    name: str | None
    row_count: int


class WorkbookSummary(ApiModel):
    worksheets: list[WorksheetSummary] = Field(description="Those with rows. A text file has one.")
    oversized_worksheet_names: list[str] = Field(description="Over the row or column limit.")


class PriceSheet(ApiModel):
    id: UUID
    file_name: str
    supplier: str | None
    workbook: WorkbookSummary
    worksheet_index: int
    worksheet_name: str | None = Field(description="Null unless the file has several worksheets.")
    headers: list[str]
    column_mapping: ColumnMapping
    status: PriceSheetStatus
    currency: Currency | None
    foreign_currency: str | None = Field(description="The costs' ISO code, if not `currency`.")
    row_count: int
    processed_row_count: int = Field(description="Rows that have their prices and fees.")
    candidate_row_count: int = Field(description="Rows to check further, once all are processed.")
    checked_row_count: int = Field(description="Candidate rows whose checks are finished.")
    result_revision: int = Field(description="That of the most recently stored result.")
    remaining_seconds: int | None = Field(description="For prices and fees, then for the checks.")
    is_retrying: bool
    created_at: Timestamp
    started_at: Timestamp | None


class PriceSheetUpdate(ApiModel):
    """Only a draft accepts worksheetIndex, which resets its columnMapping, and columnMapping."""

    supplier: Supplier | None = None
    worksheet_index: Omittable[WorksheetIndex] = None
    column_mapping: Omittable[ColumnMapping] = None


class PriceSheetPreview(RowsPreview):
    skipped_rows: SkippedRows


class PriceSheetList(ApiModel):
    price_sheets: list[PriceSheet]


class RowResultQuery(ApiModel):
    after: Cursor = Field(default=0, description="A rowNumber. The page is ordered by rowNumber.")
    after_revision: Cursor | None = Field(
        default=None,
        description="Replaces `after`. A row is returned again whenever its result changes.",
    )
    checked_only: bool = Field(default=False, description="Only candidate rows with their checks.")


class RowResultPage(ApiModel):
    """An empty page means that no later result exists yet."""

    rows: list[RowResult]
    revision: int = Field(description="The next page's afterRevision.")
