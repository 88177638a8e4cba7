from collections.abc import Mapping
from decimal import Decimal

from sqlalchemy import Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.core.database.notifications import Topic
from aisleworth.sync.models import SyncedRecord

ALL_CATEGORIES_FIELD = "max_rank_by_category"
# Followed by a category's name, the field that holds the rank limit of that category alone.
CATEGORY_FIELD_PREFIX = "max_rank_by_category:"


class ParametersRecord(SyncedRecord):
    """A user's sourcing parameters. The row is absent until they first change a default."""

    __tablename__ = "parameters"

    topic = Topic.PARAMETERS
    max_count_per_user = 1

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

    def set_fields(self, values: Mapping[str, object]) -> None:
        """Store `values`. A category takes the newer of its field and ALL_CATEGORIES_FIELD."""
        previous_ranks = self.max_rank_by_category
        super().set_fields(values)
        ranks = dict(self.max_rank_by_category)
        all_categories_version = self.get_version(ALL_CATEGORIES_FIELD)
        for name, version in self.field_versions.items():
            if name.startswith(CATEGORY_FIELD_PREFIX) and version >= all_categories_version:
                category = name.removeprefix(CATEGORY_FIELD_PREFIX)
                rank = values.get(name, previous_ranks.get(category))
                if isinstance(rank, int):
                    ranks[category] = rank
                else:
                    ranks.pop(category, None)
        self.max_rank_by_category = ranks
