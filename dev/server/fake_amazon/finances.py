"""listTransactions, including the copy that Amazon posts when it releases a deferred sale."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import islice
from typing import Annotated, NamedTuple

from fastapi import APIRouter, Query
from fastapi.responses import JSONResponse
from pydantic import AwareDatetime

from aisleworth.core.schemas import ApiModel, format_timestamp
from dev.server.fake_amazon.gateway import AmazonError, InvalidInputError, SellerIdDep
from dev.server.sellers.account import SellerAccount, SellerEvent, get_sku
from dev.server.sellers.dependencies import SellerAccountsDep
from dev.server.upstream import JsonObject

PAGE_SIZE = 500
MIN_AGE = timedelta(minutes=2)
MAX_SPAN = timedelta(days=180)
DEFERRAL_DURATION = timedelta(days=9)

router = APIRouter()


class TransactionsQuery(ApiModel):
    posted_after: AwareDatetime
    posted_before: AwareDatetime
    next_token: int = 0


class Posting(NamedTuple):
    event_index: int
    event: SellerEvent
    is_release_copy: bool


@router.get("/finances/2024-06-19/transactions", operation_id="listTransactions")
async def list_transactions(
    query: Annotated[TransactionsQuery, Query()],
    accounts: SellerAccountsDep,
    seller_id: SellerIdDep,
) -> JSONResponse:
    if not accounts[seller_id].has_finance_role:
        raise AmazonError(403, "Unauthorized", "Access to requested resource is denied.")
    if not query.posted_after < query.posted_before <= datetime.now(UTC) - MIN_AGE:
        raise InvalidInputError("postedBefore must follow postedAfter and be two minutes old.")
    postings = list_postings(accounts[seller_id], query)
    end = query.next_token + PAGE_SIZE
    page = list(islice(postings, query.next_token, end))
    payload = {
        "transactions": [serialize_posting(posting) for posting in page],
        "nextToken": str(end) if len(page) == PAGE_SIZE else None,
    }
    return JSONResponse({"payload": payload})


def list_postings(account: SellerAccount, query: TransactionsQuery) -> Iterator[Posting]:
    start, end = query.posted_after, query.posted_before
    if end - start > MAX_SPAN:
        return
    for index, event in enumerate(account.events):
        if start <= event.posted_at < end:
            yield Posting(index, event, is_release_copy=False)
        if event.is_deferred and start <= event.posted_at + DEFERRAL_DURATION < end:
            yield Posting(index, event, is_release_copy=True)


def serialize_posting(posting: Posting) -> JsonObject:
    index, event, is_release_copy = posting
    original_id, copy_id = f"transaction-{index}", f"transaction-{index}-release"
    released_at = event.posted_at + DEFERRAL_DURATION
    identifiers = {}
    if event.order_id:
        event_id_name = "REFUND_ID" if event.transaction_type == "Refund" else "SHIPMENT_ID"
        identifiers = {"ORDER_ID": event.order_id, event_id_name: str(index)}

    status = "RELEASED"
    if is_release_copy:
        identifiers["DEFERRED_TRANSACTION_ID"] = original_id
    elif event.is_deferred and released_at > datetime.now(UTC):
        status = "DEFERRED"
    elif event.is_deferred:
        status = "DEFERRED_RELEASED"
        identifiers["RELEASE_TRANSACTION_ID"] = copy_id

    item = serialize_item(event)
    return {
        "transactionType": event.transaction_type,
        "transactionId": copy_id if is_release_copy else original_id,
        "transactionStatus": status,
        "description": event.description,
        "postedDate": format_timestamp(released_at if is_release_copy else event.posted_at),
        "marketplaceDetails": {"marketplaceId": event.marketplace.id},
        "relatedIdentifiers": [
            {"relatedIdentifierName": name, "relatedIdentifierValue": value}
            for name, value in identifiers.items()
        ],
        "totalAmount": item["totalAmount"],
        "items": [item],
    }


def serialize_item(event: SellerEvent) -> JsonObject:
    def serialize_amount(amount: Decimal) -> JsonObject:
        return {"currencyAmount": float(amount), "currencyCode": event.marketplace.currency}

    product = event.product
    amounts = event.amounts_by_breakdown_type
    return {
        "description": product.title if product else None,
        "totalAmount": serialize_amount(sum(amounts.values(), Decimal(0))),
        "breakdowns": [
            {"breakdownType": breakdown_type, "breakdownAmount": serialize_amount(amount)}
            for breakdown_type, amount in amounts.items()
        ],
        "contexts": [
            {
                "contextType": "ProductContext",
                "sku": get_sku(product) if product else None,
                "asin": product.asin if product else None,
                "quantityShipped": abs(event.unit_count),
            }
        ],
    }
