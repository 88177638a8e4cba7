"""The response models of listTransactions. They declare nothing about buyers, so none is read."""

from decimal import Decimal
from typing import Annotated, TypeVar

from pydantic import AwareDatetime, BeforeValidator, Field

from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import Currency
from aisleworth.integrations.amazon.wire import CamelCaseModel
from aisleworth.marketplaces import MarketplaceId

MULTI_CHANNEL_ORDER_PREFIX = "S01-"
# Amazon books multi-channel orders under the marketplaces "Non-Amazon US" and "Non-Amazon CA".
CURRENCIES_BY_MULTI_CHANNEL_MARKETPLACE = {
    "A2ZV50J4W1RKNI": Currency.USD,
    "A1MQXOICRS2Z7M": Currency.CAD,
}
CURRENCIES_BY_MARKETPLACE = CURRENCIES_BY_MULTI_CHANNEL_MARKETPLACE | {
    marketplace_id.value: marketplace_id.currency for marketplace_id in MarketplaceId
}

Element = TypeVar("Element")
# Contrary to its model, the service sends null for some empty lists.
NullableList = Annotated[
    list[Element], BeforeValidator(lambda value: value or []), Field(default_factory=list)
]


class _Amount(CamelCaseModel):
    currency_amount: Decimal | None = None
    currency_code: str | None = None


def _read_amount(amount: _Amount | None) -> Decimal:
    return (
        round_to_cents(amount.currency_amount) if amount and amount.currency_amount else Decimal(0)
    )


class _Breakdown(CamelCaseModel):
    breakdown_type: str | None = None
    breakdown_amount: _Amount | None = None


class _BreakdownGroup(CamelCaseModel):
    breakdowns: NullableList[_Breakdown]


class _Context(CamelCaseModel):
    context_type: str | None = None
    sku: str | None = None
    asin: str | None = None
    quantity_shipped: int | None = None


class _Identifier(CamelCaseModel):
    related_identifier_name: str | None = None
    related_identifier_value: str | None = None


class _MarketplaceDetails(CamelCaseModel):
    marketplace_id: str | None = None


class ItemBody(CamelCaseModel):
    description: str | None = None
    total_amount: _Amount | None = None
    # Only the top level is read, because each breakdown includes its children.
    breakdowns: NullableList[_Breakdown]
    contexts: NullableList[_Context]

    @property
    def total(self) -> Decimal:
        return _read_amount(self.total_amount)

    @property
    def product(self) -> _Context:
        for context in self.contexts:
            if context.context_type == "ProductContext":
                return context
        return _Context()

    def sum_breakdowns(self, *breakdown_types: str) -> Decimal:
        amounts = (
            _read_amount(breakdown.breakdown_amount)
            for breakdown in self.breakdowns
            if breakdown.breakdown_type in breakdown_types
        )
        return sum(amounts, Decimal(0))


class TransactionBody(CamelCaseModel):
    transaction_id: str
    transaction_type: str | None = None
    description: str | None = None
    posted_date: AwareDatetime
    total_amount: _Amount | None = None
    marketplace_details: _MarketplaceDetails | None = None
    related_identifiers: NullableList[_Identifier]
    items: NullableList[ItemBody]
    breakdowns: NullableList[_BreakdownGroup]

    @property
    def total(self) -> Decimal:
        return _read_amount(self.total_amount)

    @property
    def marketplace_id(self) -> str | None:
        return self.marketplace_details.marketplace_id if self.marketplace_details else None

    @property
    def currency(self) -> Currency | None:
        """The currency of the marketplace or else of the total; None if it is not supported."""
        if self.marketplace_id in CURRENCIES_BY_MARKETPLACE:
            return CURRENCIES_BY_MARKETPLACE[self.marketplace_id]
        currency_code = self.total_amount.currency_code if self.total_amount else None
        return next((currency for currency in Currency if currency == currency_code), None)

    @property
    def is_release_copy(self) -> bool:
        """Whether this repeats a deferred transaction, on the day that its money was released."""
        return self.get_identifier("DEFERRED_TRANSACTION_ID") is not None

    @property
    def is_balance_transfer(self) -> bool:
        """Whether this is a payout or a reserve, which only moves money that was counted before."""
        is_reserve = self.transaction_type == "Adjustment" and "Reserve" in (self.description or "")
        return is_reserve or self.transaction_type == "Transfer"

    @property
    def is_multi_channel(self) -> bool:
        order_id = self.get_identifier("ORDER_ID") or ""
        return (
            order_id.startswith(MULTI_CHANNEL_ORDER_PREFIX)
            or self.marketplace_id in CURRENCIES_BY_MULTI_CHANNEL_MARKETPLACE
        )

    def get_identifier(self, name: str) -> str | None:
        for identifier in self.related_identifiers:
            if identifier.related_identifier_name == name:
                return identifier.related_identifier_value
        return None

    def convert_to_item(self) -> ItemBody:
        """Return the transaction's own amounts as an item without a product."""
        return ItemBody.model_construct(
            total_amount=self.total_amount,
            breakdowns=[breakdown for group in self.breakdowns for breakdown in group.breakdowns],
            contexts=[],
        )


class TransactionsPayload(CamelCaseModel):
    transactions: NullableList[TransactionBody]
    next_token: str | None = None
