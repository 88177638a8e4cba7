"""listTransactions: what a seller sold, refunded, was reimbursed and was charged."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from aisleworth.core.schemas import Currency, format_timestamp
from aisleworth.integrations.amazon.operations import LIST_TRANSACTIONS, AmazonApi, ApiRequest
from aisleworth.integrations.amazon.transaction_bodies import (
    ItemBody,
    TransactionBody,
    TransactionsPayload,
)
from aisleworth.integrations.amazon.wire import Envelope
from aisleworth.integrations.transport import parse_response


class TransactionKind(StrEnum):
    SALE = "sale"
    REFUND = "refund"
    REIMBURSEMENT = "reimbursement"
    LIQUIDATION = "liquidation"
    MULTI_CHANNEL = "multi_channel"
    ACCOUNT_CHARGE = "account_charge"
    OTHER = "other"


KINDS_BY_TRANSACTION_TYPE = {
    "Shipment": TransactionKind.SALE,
    "Refund": TransactionKind.REFUND,
    "FBAInventoryReimbursement": TransactionKind.REIMBURSEMENT,
    "RemovalShipment": TransactionKind.LIQUIDATION,
    "ServiceFee": TransactionKind.ACCOUNT_CHARGE,
    "ProductAdsPayment": TransactionKind.ACCOUNT_CHARGE,
}
REVENUE_BREAKDOWN_TYPES = ("ProductCharges", "Shipping", "PromoRebates")
# These reimbursements name a quantity, but no further unit left the stock.
MONEY_ONLY_REIMBURSEMENTS = {
    "FREE_REPLACEMENT_REFUND_ITEMS",
    "INCORRECT_FEES_ITEMS",
    "RE_EVALUATION",
}


@dataclass(frozen=True)
class TransactionLine:
    """The sum of a transaction's items of one SKU. `unit_count` is negative for returned units."""

    net_proceeds: Decimal
    revenue: Decimal = Decimal(0)
    unit_count: int = 0
    sku: str | None = None
    asin: str | None = None
    title: str | None = None


@dataclass(frozen=True)
class Transaction:
    # Transactions with one key are the same event, posted again when its money was released.
    key: str
    kind: TransactionKind
    currency: Currency
    posted_at: datetime
    order_id: str | None
    lines: list[TransactionLine]


@dataclass(frozen=True)
class TransactionPage:
    transactions: list[Transaction]
    next_token: str | None


async def fetch_transaction_page(
    api: AmazonApi, *, posted_after: datetime, posted_before: datetime, next_token: str | None
) -> TransactionPage:
    """Return one page of the seller's transactions in all marketplaces, in no particular order."""
    # Sending marketplaceId would drop the self-shipped orders of the US marketplace.
    query = {
        "postedAfter": format_timestamp(posted_after),
        "postedBefore": format_timestamp(posted_before),
    }
    if next_token:
        query["nextToken"] = next_token
    request = ApiRequest(LIST_TRANSACTIONS, "/finances/2024-06-19/transactions", query)
    return parse_transaction_page(await api.send_request(request))


def parse_transaction_page(response_body: bytes) -> TransactionPage:
    """Parse a response, without release copies, payouts, reserves and unsupported currencies."""
    payload = parse_response(Envelope[TransactionsPayload], response_body).payload
    transactions = [
        _read_transaction(body, currency)
        for body in payload.transactions
        if (currency := body.currency) and not body.is_release_copy and not body.is_balance_transfer
    ]
    return TransactionPage(transactions, payload.next_token or None)


def _read_transaction(body: TransactionBody, currency: Currency) -> Transaction:
    kind = KINDS_BY_TRANSACTION_TYPE.get(body.transaction_type or "", TransactionKind.OTHER)
    lines = _read_lines(body, kind)
    if body.is_multi_channel and kind in (TransactionKind.SALE, TransactionKind.REFUND):
        kind = TransactionKind.MULTI_CHANNEL
        # The items can omit a fee that the transaction's total includes.
        other_lines_total = sum(line.net_proceeds for line in lines[1:])
        lines[0] = replace(lines[0], net_proceeds=body.total - other_lines_total)
    order_id = body.get_identifier("ORDER_ID")
    return Transaction(_build_key(body), kind, currency, body.posted_date, order_id, lines)


def _build_key(body: TransactionBody) -> str:
    """Identify a shipment or refund by its own id, because old release copies have no link."""
    identifier_name = {"Shipment": "SHIPMENT_ID", "Refund": "REFUND_ID"}.get(
        body.transaction_type or ""
    )
    if identifier_name and (event_id := body.get_identifier(identifier_name)):
        return f"{body.transaction_type}:{body.get_identifier('ORDER_ID')}:{event_id}"
    return body.transaction_id


def _read_lines(body: TransactionBody, kind: TransactionKind) -> list[TransactionLine]:
    if kind in (TransactionKind.ACCOUNT_CHARGE, TransactionKind.OTHER):
        return [TransactionLine(net_proceeds=body.total)]
    items_by_product = defaultdict(list)
    for item in body.items or [body.convert_to_item()]:
        items_by_product[item.product.sku or item.product.asin].append(item)
    return [_sum_items(items, body, kind) for items in items_by_product.values()]


def _sum_items(
    items: Sequence[ItemBody], body: TransactionBody, kind: TransactionKind
) -> TransactionLine:
    product = items[0].product
    return TransactionLine(
        # What is left in Tax is sales tax that the seller must remit.
        net_proceeds=sum((item.total - item.sum_breakdowns("Tax") for item in items), Decimal(0)),
        revenue=sum((item.sum_breakdowns(*REVENUE_BREAKDOWN_TYPES) for item in items), Decimal(0)),
        unit_count=sum(_count_units(item, body, kind) for item in items),
        sku=unescape_sku(product.sku) if product.sku else None,
        asin=product.asin,
        title=items[0].description,
    )


def unescape_sku(sku: str) -> str:
    """Undo the HTML escaping of ampersands, which Amazon applies in some responses."""
    return sku.replace("&amp;", "&")


def _count_units(item: ItemBody, body: TransactionBody, kind: TransactionKind) -> int:
    """Return how many units left the stock. Amazon's quantity is positive in both directions."""
    quantity = item.product.quantity_shipped or 0
    if kind is TransactionKind.REFUND:
        return -quantity if item.sum_breakdowns("ProductCharges") < 0 else 0
    if kind is not TransactionKind.REIMBURSEMENT:
        return quantity
    if body.description in MONEY_ONLY_REIMBURSEMENTS:
        return 0
    return -quantity if item.total < 0 else quantity
