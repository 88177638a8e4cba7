from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn, PydanticJson
from aisleworth.core.database.engine import Base
from aisleworth.core.schemas import Currency
from aisleworth.marketplaces import MarketplaceId
from aisleworth.price_sheets.reader.schemas import ColumnMapping, SkippedRows
from aisleworth.price_sheets.schemas import PriceSheetStatus, RowResult, WorkbookSummary

ACTIVE_STATUSES = (PriceSheetStatus.QUEUED, PriceSheetStatus.RUNNING)


class PriceSheetRecord(Base):
    __tablename__ = "price_sheets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    supplier: Mapped[str | None]
    workbook: Mapped[WorkbookSummary] = mapped_column(PydanticJson(WorkbookSummary))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # The chosen worksheet.
    worksheet_index: Mapped[int]
    worksheet_name: Mapped[str | None]
    headers: Mapped[list[str]] = mapped_column(JSONB)
    column_mapping: Mapped[ColumnMapping] = mapped_column(PydanticJson(ColumnMapping))
    row_count: Mapped[int]
    skipped_rows: Mapped[SkippedRows] = mapped_column(PydanticJson(SkippedRows))

    status: Mapped[PriceSheetStatus] = mapped_column(default=PriceSheetStatus.DRAFT, index=True)
    marketplace_id: Mapped[MarketplaceId | None]
    foreign_currency: Mapped[str | None]
    started_at: Mapped[datetime | None]
    # Rows get their prices and fees in order, up to this row number so far.
    last_processed_row_number: Mapped[int] = mapped_column(default=0)
    processed_row_count: Mapped[int] = mapped_column(default=0)
    candidate_row_count: Mapped[int] = mapped_column(default=0)
    checked_row_count: Mapped[int] = mapped_column(default=0)
    result_revision: Mapped[int] = mapped_column(default=0)
    remaining_seconds: Mapped[int | None]

    # Orders one seller's price sheets. Unlike `started_at`, resuming sets it.
    queued_at: Mapped[datetime | None]
    # When a job may next claim the price sheet. Null unless its status is active.
    due_at: Mapped[datetime | None]
    # Claims since results were last stored.
    attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def currency(self) -> Currency | None:
        return self.marketplace_id.currency if self.marketplace_id else None

    @property
    def is_retrying(self) -> bool:
        return self.status is PriceSheetStatus.RUNNING and self.attempt_count > 1

    @hybrid_property
    def has_all_figures(self) -> bool:
        return self.processed_row_count == self.row_count

    def stop_lookup(self, status: PriceSheetStatus) -> None:
        """Set an inactive `status` and leave the queue, which also ends any claim."""
        self.status = status
        self.due_at = None


class WorksheetRecord(Base):
    """One of the worksheets that a draft can switch to. They are deleted when it starts."""

    __tablename__ = "price_sheet_worksheets"

    sheet_id: Mapped[UUID] = mapped_column(
        ForeignKey("price_sheets.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    headers: Mapped[list[str]] = mapped_column(JSONB)
    column_mapping: Mapped[ColumnMapping] = mapped_column(PydanticJson(ColumnMapping))
    row_count: Mapped[int]
    rows_json: Mapped[str]
    skipped_rows: Mapped[SkippedRows] = mapped_column(PydanticJson(SkippedRows))


class PriceSheetRowRecord(Base):
    __tablename__ = "price_sheet_rows"
    __table_args__ = (Index(None, "sheet_id", "result_revision"),)

    sheet_id: Mapped[UUID] = mapped_column(
        ForeignKey("price_sheets.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    cells: Mapped[list[str]] = mapped_column(JSONB)
    has_extra_cells: Mapped[bool]
    result: Mapped[RowResult | None] = mapped_column(PydanticJson(RowResult))
    # Increases with each result that is stored for the price sheet.
    result_revision: Mapped[int | None]

    # The best listing's price less fees and cost. Null unless the row is waiting for its checks.
    check_priority: Mapped[MoneyColumn | None]
    has_cost: Mapped[bool] = mapped_column(default=False)
    check_attempt_count: Mapped[int] = mapped_column(default=0)


class UploadLockRecord(Base):
    """Exists while one of the user's files is being read."""

    __tablename__ = "price_sheet_upload_locks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime]
