from enum import StrEnum
from uuid import UUID

from aisleworth.catalog.lookups.schemas import ProductMatch
from aisleworth.core.schemas import ApiModel, Currency, Timestamp
from aisleworth.price_sheets.reader.schemas import ColumnMapping, ParsedRow


class PriceSheetStatus(StrEnum):
    DRAFT = "draft"
    QUEUED = "queued"
    RUNNING = "running"
    LINK_REQUIRED = "link_required"
    FAILED = "failed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class RowResult(ParsedRow):
    matches: list[ProductMatch]


class PriceSheet(ApiModel):
    id: UUID
    file_name: str
    worksheet_name: str | None
    headers: list[str]
    column_mapping: ColumnMapping
    status: PriceSheetStatus
    currency: Currency | None
    row_count: int
    processed_row_count: int
    remaining_seconds: int | None
    is_retrying: bool
    created_at: Timestamp


class PriceSheetList(ApiModel):
    price_sheets: list[PriceSheet]


class RowResultPage(ApiModel):
    """Ascending by rowNumber. An empty page means that no later row has a result yet."""

    rows: list[RowResult]
