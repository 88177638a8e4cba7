from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.buy_lists.schemas import CostBasis, ExportSnapshot, UnitCosts
from aisleworth.core.database.columns import MoneyColumn, PydanticJson
from aisleworth.core.schemas import Condition, Currency, FeeEstimate, FulfillmentChannel
from aisleworth.sync.models import SyncedRecord


class BuyListRecord(SyncedRecord):
    __tablename__ = "buy_lists"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    currency: Mapped[Currency]
    archived: Mapped[bool]
    created_at: Mapped[datetime]
    deleted: Mapped[bool]


class BuyItemRecord(SyncedRecord):
    __tablename__ = "buy_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "list_id"], ["buy_lists.user_id", "buy_lists.id"], ondelete="CASCADE"
        ),
        Index(None, "user_id", "list_id"),
        Index(None, "user_id", "revision"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_id: Mapped[UUID]
    asin: Mapped[str]
    title: Mapped[str]
    image_url: Mapped[str | None]
    sku: Mapped[str | None]
    quantity: Mapped[int]
    buy_cost: Mapped[MoneyColumn]
    cost_basis: Mapped[CostBasis | None] = mapped_column(PydanticJson(CostBasis))
    list_price: Mapped[MoneyColumn | None]
    profit_per_unit: Mapped[MoneyColumn | None]
    fee_estimate: Mapped[FeeEstimate | None] = mapped_column(PydanticJson(FeeEstimate))
    unit_costs: Mapped[UnitCosts | None] = mapped_column(PydanticJson(UnitCosts))
    fulfillment_channel: Mapped[FulfillmentChannel]
    weight_lb: Mapped[Decimal | None]
    condition: Mapped[Condition]
    supplier: Mapped[str]
    purchase_date: Mapped[date]
    expiration_date: Mapped[date | None]
    notes: Mapped[str | None]
    exported_at: Mapped[datetime | None]
    export_snapshot: Mapped[ExportSnapshot | None] = mapped_column(PydanticJson(ExportSnapshot))
    created_at: Mapped[datetime]
    deleted: Mapped[bool]

    @property
    def pricing_updated_at(self) -> datetime:
        return self.get_field_updated_at("buy_cost")
