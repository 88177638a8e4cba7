from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import PydanticJson
from aisleworth.core.database.engine import Base
from aisleworth.core.schemas import Currency
from aisleworth.marketplaces import MarketplaceId
from aisleworth.price_sheets.reader.schemas import ColumnMapping
from aisleworth.price_sheets.schemas import PriceSheetStatus, RowResult

ACTIVE_STATUSES = (PriceSheetStatus.QUEUED, PriceSheetStatus.RUNNING)


class PriceSheetRecord(Base):
    __tablename__ = "price_sheets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    worksheet_name: Mapped[str | None]
    headers: Mapped[list[str]] = mapped_column(JSONB)
    column_mapping: Mapped[ColumnMapping] = mapped_column(PydanticJson(ColumnMapping))
    row_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    status: Mapped[PriceSheetStatus] = mapped_column(default=PriceSheetStatus.DRAFT, index=True)
    marketplace_id: Mapped[MarketplaceId | None]
    started_at: Mapped[datetime | None]
    # Rows are processed in order: every row up to this number has its result.
    last_processed_row_number: Mapped[int] = mapped_column(default=0)
    processed_row_count: Mapped[int] = mapped_column(default=0)
    remaining_seconds: Mapped[int | None]

    lease_id: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Leases that expired since results were last stored.
    retry_count: Mapped[int] = mapped_column(default=0)

    @property
    def currency(self) -> Currency | None:
        return self.marketplace_id.currency if self.marketplace_id else None

    @property
    def is_retrying(self) -> bool:
        return self.status is PriceSheetStatus.RUNNING and self.retry_count > 0


class PriceSheetRowRecord(Base):
    __tablename__ = "price_sheet_rows"

    sheet_id: Mapped[UUID] = mapped_column(
        ForeignKey("price_sheets.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    cells: Mapped[list[str]] = mapped_column(JSONB)
    result: Mapped[RowResult | None] = mapped_column(PydanticJson(RowResult))
