from decimal import Decimal

from sqlalchemy import Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.sync.models import SyncedRecord


class ParametersRecord(SyncedRecord):
    """Absent until the user first changes a default."""

    __tablename__ = "parameters"

    inbound_shipping_per_lb: Mapped[MoneyColumn]
    prep_cost_per_unit: Mapped[MoneyColumn]
    misc_cost_per_unit: Mapped[MoneyColumn]
    storage_months: Mapped[int]
    pays_placement_fee: Mapped[bool]
    postage_first_lb: Mapped[MoneyColumn | None]
    postage_per_additional_lb: Mapped[MoneyColumn | None]
    max_rank: Mapped[int]
    min_roi_percent: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    min_profit: Mapped[MoneyColumn]
    default_supplier: Mapped[str | None]
    sales_tax_percent: Mapped[Decimal] = mapped_column(Numeric(5, 3))
    max_rank_by_category: Mapped[dict[str, int]] = mapped_column(JSONB)
