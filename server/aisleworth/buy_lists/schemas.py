from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from aisleworth.core.schemas import (
    ApiModel,
    Asin,
    CalendarDate,
    Condition,
    Currency,
    FeeEstimate,
    Money,
    MoneyInput,
    Supplier,
    Text,
    Timestamp,
)
from aisleworth.sync.schemas import Omittable, Write

ListName = Annotated[Text, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
Title = Annotated[Text, Field(min_length=1, max_length=500)]
ImageUrl = Annotated[Text, Field(max_length=2000)]
Sku = Annotated[Text, Field(min_length=1, max_length=40)]
Notes = Annotated[Text, Field(max_length=1000)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=9999)]


class UnitCosts(ApiModel):
    inbound_shipping: Money
    prep: MoneyInput
    misc: MoneyInput


class BuyItem(ApiModel):
    id: UUID
    list_id: UUID
    asin: str
    title: str
    image_url: str | None
    sku: str | None
    quantity: int
    buy_cost: Money
    list_price: Money | None
    profit_per_unit: Money | None
    fee_estimate: FeeEstimate | None
    unit_costs: UnitCosts | None
    condition: Condition
    supplier: str
    purchase_date: date
    expiration_date: date | None
    notes: str | None
    exported_at: Timestamp | None
    created_at: Timestamp
    updated_at: Timestamp
    pricing_updated_at: Timestamp
    deleted: bool
    revision: int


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
    list_price: MoneyInput | None = None
    profit_per_unit: Money | None = None
    fee_estimate: FeeEstimate | None = None
    unit_costs: UnitCosts | None = None
    condition: Condition = Condition.NEW
    supplier: Supplier = ""
    purchase_date: CalendarDate
    expiration_date: CalendarDate | None = None
    notes: Notes | None = None
    created_at: Timestamp = Field(default_factory=lambda: datetime.now(UTC))


class BuyItemUpdate(Write):
    """buyCost, listPrice, profitPerUnit, feeEstimate and unitCosts win or lose together.

    With only some of them, the others keep their values, and an omitted profitPerUnit becomes null.
    """

    list_id: Omittable[UUID] = None
    sku: Sku | None = None
    quantity: Omittable[Quantity] = None
    buy_cost: Omittable[MoneyInput] = None
    list_price: MoneyInput | None = None
    profit_per_unit: Money | None = None
    fee_estimate: FeeEstimate | None = None
    unit_costs: UnitCosts | None = None
    condition: Omittable[Condition] = None
    supplier: Omittable[Supplier] = None
    purchase_date: Omittable[CalendarDate] = None
    expiration_date: CalendarDate | None = None
    notes: Notes | None = None


class BuyItemsExport(Write):
    item_ids: Annotated[list[UUID], Field(max_length=1000)]
    exported_at: Timestamp


class ExportedBuyItems(ApiModel):
    items: list[BuyItem]


class BuyList(ApiModel):
    id: UUID
    name: str
    currency: Currency
    created_at: Timestamp
    updated_at: Timestamp
    deleted: bool
    revision: int


class BuyListPage(ApiModel):
    lists: list[BuyList]
    has_more: bool


class BuyListCreate(Write):
    id: UUID
    name: ListName
    currency: Currency = Currency.USD
    created_at: Timestamp = Field(default_factory=lambda: datetime.now(UTC))


class BuyListUpdate(Write):
    name: Omittable[ListName] = None


class BuyListDelete(Write):
    item_ids: Omittable[Annotated[list[UUID], Field(max_length=20_000)]] = Field(
        default=None, description="The items that the client showed. Defaults to all of the list's"
    )


class DeletedBuyList(BuyList):
    items: list[BuyItem]
