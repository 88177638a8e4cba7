from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, model_validator

from aisleworth.core.schemas import (
    NORMALIZE_DECIMAL,
    ApiModel,
    Asin,
    CalendarDate,
    Condition,
    Currency,
    DecimalString,
    FeeEstimate,
    FulfillmentChannel,
    Money,
    MoneyInput,
    Supplier,
    TaxPercent,
    Text,
    Timestamp,
)
from aisleworth.sync.schemas import FieldVersions, Omittable, Revision, Write

ListName = Annotated[Text, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
Title = Annotated[Text, Field(min_length=1, max_length=500)]
ImageUrl = Annotated[Text, Field(max_length=2000)]
Sku = Annotated[Text, Field(min_length=1, max_length=40)]
Notes = Annotated[Text, Field(max_length=1000)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=9999)]
UnitCount = Annotated[int, Field(strict=True, ge=0, le=9999)]
WeightLb = Annotated[DecimalString, Field(ge=0, le=99_999, decimal_places=6), NORMALIZE_DECIMAL]
DiscountPercent = Annotated[DecimalString, Field(ge=0, le=100, decimal_places=3), NORMALIZE_DECIMAL]

MAX_EXPORTED_ITEMS = 1000
MAX_ESTIMATES = 100


class UnitCosts(ApiModel):
    """The costs of one unit in both channels. An item's channel decides which of them apply.

    `amazon` pays inboundShipping, storage and placement. `merchant` pays postage, which is null
    until the user has entered it. Both pay prep and misc.
    """

    inbound_shipping: Money
    prep: MoneyInput
    misc: MoneyInput
    storage: Money = Decimal("0.00")
    placement: Money = Decimal("0.00")
    postage: Money | None = None


class CostBasis(ApiModel):
    """The inputs of buyCost, which is rounded. A total calculated from them equals the receipt."""

    shelf_price: MoneyInput
    units_per_listing: Quantity = 1
    leftover_unit_count: UnitCount = Field(
        default=0, description="Units that were paid for and do not fill another listing"
    )
    discount_percent: DiscountPercent = Decimal(0)
    extra_discount_percent: DiscountPercent = Decimal(0)
    sales_tax_percent: TaxPercent = Decimal(0)


class ExportSnapshot(ApiModel):
    """An item's values in its latest export."""

    list_id: UUID
    quantity: UnitCount = Field(description="0 once the user has removed the exported row")
    buy_cost: MoneyInput
    fulfillment_channel: FulfillmentChannel


class BuyItem(ApiModel):
    id: UUID
    list_id: UUID
    asin: str
    title: str
    image_url: str | None
    sku: str | None
    quantity: int
    buy_cost: Money
    cost_basis: CostBasis | None
    list_price: Money | None
    profit_per_unit: Money | None
    fee_estimate: FeeEstimate | None
    unit_costs: UnitCosts | None
    fulfillment_channel: FulfillmentChannel
    weight_lb: DecimalString | None
    condition: Condition
    supplier: str
    purchase_date: date
    expiration_date: date | None
    notes: str | None
    exported_at: Timestamp | None
    export_snapshot: ExportSnapshot | None = Field(
        description="Null with an exportedAt: the item changed, and its exported values are unknown"
    )
    created_at: Timestamp
    updated_at: Timestamp
    pricing_updated_at: Timestamp
    deleted: bool
    revision: int
    versions: FieldVersions


class BuyItemPage(ApiModel):
    items: list[BuyItem]
    has_more: bool


class BuyItemCreate(Write):
    id: UUID
    list_id: UUID
    asin: Asin
    title: Title
    image_url: ImageUrl | None = None
    sku: Sku | None = None
    quantity: Quantity
    buy_cost: MoneyInput
    cost_basis: CostBasis | None = None
    list_price: MoneyInput | None = None
    profit_per_unit: Money | None = None
    fee_estimate: FeeEstimate | None = None
    unit_costs: UnitCosts | None = None
    fulfillment_channel: FulfillmentChannel = FulfillmentChannel.AMAZON
    weight_lb: WeightLb | None = None
    condition: Condition = Condition.NEW
    supplier: Supplier = ""
    purchase_date: CalendarDate
    expiration_date: CalendarDate | None = None
    notes: Notes | None = None
    created_at: Timestamp = Field(default_factory=lambda: datetime.now(UTC))


class BuyItemUpdate(Write):
    """Each field merges separately, except that buyCost sets costBasis and weightLb unitCosts.

    profitPerUnit becomes null unless it was written along with every changed input of the profit.
    """

    list_id: Omittable[UUID] = None
    sku: Sku | None = None
    quantity: Omittable[Quantity] = None
    buy_cost: Omittable[MoneyInput] = None
    cost_basis: CostBasis | None = Field(
        default=None, description="Requires buyCost. A buyCost without it sets it to null"
    )
    list_price: MoneyInput | None = None
    profit_per_unit: Money | None = None
    fee_estimate: FeeEstimate | None = None
    unit_costs: UnitCosts | None = None
    fulfillment_channel: Omittable[FulfillmentChannel] = None
    weight_lb: WeightLb | None = None
    condition: Omittable[Condition] = None
    supplier: Omittable[Supplier] = None
    purchase_date: Omittable[CalendarDate] = None
    expiration_date: CalendarDate | None = None
    notes: Notes | None = None

    @model_validator(mode="after")
    def require_buy_cost_with_cost_basis(self) -> Self:
        if "cost_basis" in self.model_fields_set and self.buy_cost is None:
            raise ValueError("costBasis requires buyCost")
        return self


class BuyItemsExport(Write):
    item_ids: Annotated[list[UUID], Field(max_length=MAX_EXPORTED_ITEMS)]
    exported_at: Timestamp
    snapshots: dict[UUID, ExportSnapshot] = Field(
        default={},
        max_length=MAX_EXPORTED_ITEMS,
        description="The exported values by item id. They default to the item's stored values",
    )


class ItemEstimate(ApiModel):
    """An item's profit and its inputs. It is ignored unless the item still has this revision."""

    id: UUID
    revision: Revision
    list_price: MoneyInput | None
    weight_lb: WeightLb | None
    fee_estimate: FeeEstimate | None
    unit_costs: UnitCosts | None
    profit_per_unit: Money | None


class ItemEstimates(ApiModel):
    estimates: Annotated[list[ItemEstimate], Field(max_length=MAX_ESTIMATES)]


class WrittenBuyItems(ApiModel):
    items: list[BuyItem]


class BuyList(ApiModel):
    id: UUID
    name: str
    currency: Currency
    archived: bool
    created_at: Timestamp
    updated_at: Timestamp
    deleted: bool
    revision: int
    versions: FieldVersions


class BuyListPage(ApiModel):
    lists: list[BuyList]
    has_more: bool


class BuyListCreate(Write):
    id: UUID
    name: ListName
    currency: Currency = Currency.USD
    archived: StrictBool = False
    created_at: Timestamp = Field(default_factory=lambda: datetime.now(UTC))


class BuyListUpdate(Write):
    name: Omittable[ListName] = None
    archived: Omittable[StrictBool] = None


class BuyListDelete(Write):
    item_ids: Omittable[Annotated[list[UUID], Field(max_length=20_000)]] = Field(
        default=None, description="The items that the client showed. Defaults to all of the list's"
    )


class DeletedBuyList(BuyList):
    items: list[BuyItem]
