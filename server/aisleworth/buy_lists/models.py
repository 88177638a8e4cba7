from collections.abc import Mapping
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.buy_lists.schemas import CostBasis, ExportSnapshot, UnitCosts
from aisleworth.core.database.columns import MoneyColumn, PydanticJson
from aisleworth.core.database.notifications import Topic
from aisleworth.core.schemas import Condition, Currency, FeeEstimate, FulfillmentChannel
from aisleworth.sync.models import SyncedRecord
from aisleworth.sync.versions import CREATION_FIELD, get_version_time

# Fields of an item that have a version and no value. `deleted` is derived from their versions.
EDIT_FIELD = "edited"
DELETION_FIELD = "deleted"
PROFIT_INPUT_FIELDS = (
    "buy_cost",
    "list_price",
    "fee_estimate",
    "unit_costs",
    "fulfillment_channel",
)


def build_list_deletion_field(list_id: UUID) -> str:
    """Return the name of the field that versions an item's deletion along with one list."""
    return f"deleted_with:{list_id}"


class BuyListRecord(SyncedRecord):
    __tablename__ = "buy_lists"
    __table_args__ = (Index(None, "user_id", "revision"),)

    topic = Topic.BUY_LISTS
    max_count_per_user = 20_000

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

    topic = Topic.BUY_LISTS
    max_count_per_user = 200_000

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
        return get_version_time(max(map(self.get_version, PROFIT_INPUT_FIELDS)))

    def set_fields(self, values: Mapping[str, object]) -> None:
        """Store the column values, then derive `deleted` and clear an outdated profit."""
        super().set_fields(values)
        self.deleted = self._is_deleted()
        has_pricing_changed = values.keys() & {"profit_per_unit", *PROFIT_INPUT_FIELDS}
        if has_pricing_changed and not self._is_profit_current():
            self.profit_per_unit = None

    def _is_deleted(self) -> bool:
        """Return whether a deletion, alone or with the current list, follows the latest edit."""
        deletion_fields = (DELETION_FIELD, build_list_deletion_field(self.list_id))
        return max(map(self.get_version, deletion_fields)) > self.get_version(EDIT_FIELD)

    def _is_profit_current(self) -> bool:
        """Return whether the client that wrote `profit_per_unit` must have known every input.

        That holds for an input that it wrote with the profit, or that no update has changed.
        """
        known_versions = {self.get_version("profit_per_unit"), self.get_version(CREATION_FIELD)}
        return all(self.get_version(name) in known_versions for name in PROFIT_INPUT_FIELDS)
