import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from aisleworth.core.schemas import (
    ApiModel,
    CalendarDate,
    Currency,
    Money,
    MoneyInput,
    Text,
    Timestamp,
)
from aisleworth.integrations.amazon.transactions import TransactionKind

_get_time_zone_names = cache(available_timezones)


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("expected an IANA time zone, such as America/Chicago")
    return name


class ImportStatus(StrEnum):
    UNLINKED = "unlinked"
    RUNNING = "running"
    COMPLETED = "completed"
    # The link expired, or was made before the app had Amazon's Finance and Accounting role.
    RELINK_REQUIRED = "relink_required"
    # The last attempt failed, and the job will try again.
    FAILED = "failed"


class ImportRequest(ApiModel):
    time_zone: Annotated[Text, AfterValidator(_check_time_zone)] | None = Field(
        default=None, description="The IANA time zone of the seller's calendar days"
    )


class SalesImport(ApiModel):
    status: ImportStatus
    time_zone: str | None = None
    progress_percent: int = Field(default=0, description="The share of the history's time span")
    transaction_count: int = 0
    imported_at: Timestamp | None = Field(
        default=None, description="Null until all history has been read once"
    )
    inventory_imported_at: Timestamp | None = None


class ProductSales(ApiModel):
    """What the seller holds and sold of one ASIN. "Recent" is the 30 days that end today."""

    asin: str
    title: str | None
    in_stock_count: int
    inbound_count: int
    stock_cost: Money = Field(description="The known buy costs of the units in stock and inbound")
    uncosted_stock_count: int = Field(description="The units that stockCost leaves out")
    sold_count: int
    last_sale_date: datetime.date | None
    recent_sold_count: int
    recent_profit_per_unit: Money | None
    recent_buy_cost_per_unit: Money | None


class ProductSalesList(ApiModel):
    currency: Currency
    products: list[ProductSales]
    matched_counts_by_item_id: dict[UUID, int] = Field(
        description="The units that are gone from each recent or self-shipped purchase"
    )
    currencies: list[Currency] = Field(description="That of the linked store and of every sale")
    first_date: datetime.date = Field(description="The date of the first transaction, or today")


class Period(ApiModel):
    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to", description="Inclusive")
    currency: Currency | None = Field(default=None, description="Defaults to the linked store's")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.from_date > self.to_date:
            raise ValueError("from must not be after to")
        return self


class CostedSales(ApiModel):
    """The sales and refunds whose cost is known."""

    unit_count: int
    revenue: Money
    fees: Money
    buy_cost: Money
    own_costs: Money
    profit: Money


class DailyProfit(ApiModel):
    date: datetime.date
    profit: Money


class PurchaseSales(ApiModel):
    item_id: UUID
    unit_count: int
    profit: str = Field(description="A decimal amount")


class SkuSales(ApiModel):
    """A SKU's sales and refunds that match no purchase."""

    sku: str
    asin: str | None
    title: str | None
    sold_count: int
    refunded_count: int
    net_proceeds: Money
    unit_cost: Money | None = Field(description="The cost that the user entered")
    profit: Money | None = Field(description="Null without a unitCost")


class SalesSummary(ApiModel):
    import_status: ImportStatus
    currency: Currency
    unit_count: int = Field(description="Sold less refunded, with a known cost or not")
    revenue: Money
    net_proceeds: Money
    profit: Money = Field(
        description="costedSales.profit, plus accountCharges and reimbursements"
        " if uncostedUnitCount is 0"
    )
    costed_sales: CostedSales
    uncosted_unit_count: int
    account_charges: Money = Field(description="Signed, so normally negative")
    reimbursements: Money = Field(
        description="What Amazon paid for lost and liquidated units, less their known costs"
    )
    multi_channel: Money = Field(
        description="The signed fees and costs of orders from other channels. Never in profit"
    )
    other: Money = Field(description="Corrections and unknown transaction types. Never in profit")
    days: list[DailyProfit] = Field(description="The days that have transactions")
    purchases: list[PurchaseSales]
    skus: list[SkuSales]


class LedgerEntry(ApiModel):
    date: datetime.date
    kind: TransactionKind
    order_id: str | None
    sku: str | None
    asin: str | None
    title: str | None
    item_id: UUID | None
    unit_count: int
    revenue: Money
    net_proceeds: Money
    buy_cost: Money | None
    own_costs: Money
    profit: Money | None = Field(description="Null if the entry is not part of realized profit")


class SkuCost(ApiModel):
    currency: Currency
    sku: Annotated[Text, Field(min_length=1, max_length=200)]
    unit_cost: MoneyInput | None = Field(description="Null removes the cost")
