from typing import Annotated

from pydantic import Field, StrictBool, WithJsonSchema

from aisleworth.core.schemas import (
    NORMALIZE_DECIMAL,
    ApiModel,
    DecimalString,
    MoneyInput,
    Supplier,
    TaxPercent,
    Text,
    Timestamp,
    publish_maximum,
)
from aisleworth.sync.schemas import FieldVersions, Omittable, Write

MAX_CATEGORY_COUNT = 100
MAX_ROI_PERCENT = 9999

Rank = Annotated[int, Field(strict=True, ge=1, le=99_999_999)]
RoiPercent = Annotated[
    DecimalString,
    Field(ge=0, le=MAX_ROI_PERCENT, decimal_places=2),
    NORMALIZE_DECIMAL,
    publish_maximum(MAX_ROI_PERCENT),
]
StorageMonths = Annotated[int, Field(strict=True, ge=0, le=12)]
CategoryName = Annotated[Text, Field(min_length=1, max_length=100)]
RankByCategory = Annotated[
    dict[CategoryName, Rank],
    Field(max_length=MAX_CATEGORY_COUNT),
    # A key pattern would produce patternProperties, which the app's type generator cannot use.
    WithJsonSchema({"type": "object", "additionalProperties": {"type": "integer"}}),
]
RankChanges = Annotated[
    dict[CategoryName, Rank | None],
    Field(max_length=MAX_CATEGORY_COUNT),
    WithJsonSchema(
        {
            "type": "object",
            "additionalProperties": {"anyOf": [{"type": "integer"}, {"type": "null"}]},
        }
    ),
]


class Parameters(ApiModel):
    inbound_shipping_per_lb: MoneyInput
    prep_cost_per_unit: MoneyInput
    misc_cost_per_unit: MoneyInput
    storage_months: int
    pays_placement_fee: bool
    postage_first_lb: MoneyInput | None
    postage_per_additional_lb: MoneyInput | None
    max_rank: int
    min_roi_percent: DecimalString
    min_profit: MoneyInput
    default_supplier: str | None
    sales_tax_percent: DecimalString
    max_rank_by_category: dict[str, int]
    updated_at: Timestamp
    revision: int
    versions: FieldVersions

    def is_within_max_rank(self, rank: int | None, category: str | None) -> bool:
        """Return whether `rank` meets the limit of `category`, or else the general limit."""
        max_rank = self.max_rank_by_category.get(category or "", self.max_rank)
        return rank is not None and rank <= max_rank


class ParametersUpdate(Write):
    inbound_shipping_per_lb: Omittable[MoneyInput] = None
    prep_cost_per_unit: Omittable[MoneyInput] = None
    misc_cost_per_unit: Omittable[MoneyInput] = None
    storage_months: Omittable[StorageMonths] = None
    pays_placement_fee: Omittable[StrictBool] = None
    postage_first_lb: MoneyInput | None = None
    postage_per_additional_lb: MoneyInput | None = None
    max_rank: Omittable[Rank] = None
    min_roi_percent: Omittable[RoiPercent] = None
    min_profit: Omittable[MoneyInput] = None
    default_supplier: Supplier | None = None
    sales_tax_percent: Omittable[TaxPercent] = None
    max_rank_by_category: Omittable[RankByCategory] = Field(
        default=None, description="Replaces the limits of all categories"
    )
    category_rank_changes: RankChanges = Field(
        default={}, description="Sets the limits of these categories only. Null removes a limit"
    )
