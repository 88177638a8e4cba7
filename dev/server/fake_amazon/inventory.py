"""getInventorySummaries: a seller's received shipments, less the units of their transactions."""

from collections import Counter
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query

from dev.server.fake_amazon.gateway import SellerIdDep, get_marketplace
from dev.server.sellers.account import SellerAccount, get_sku
from dev.server.sellers.dependencies import SellerAccountsDep
from dev.server.upstream import JsonObject

PAGE_SIZE = 50

router = APIRouter()


@router.get("/fba/inventory/v1/summaries", operation_id="getInventorySummaries")
async def get_inventory_summaries(
    accounts: SellerAccountsDep,
    seller_id: SellerIdDep,
    marketplace_id: Annotated[str, Query(alias="granularityId")],
    start: Annotated[int, Query(alias="nextToken")] = 0,
) -> JsonObject:
    marketplace = get_marketplace(marketplace_id)
    summaries = list_summaries(accounts[seller_id])
    end = start + PAGE_SIZE
    return {
        "pagination": {"nextToken": str(end)} if end < len(summaries) else {},
        "payload": {
            "granularity": {"granularityType": "Marketplace", "granularityId": marketplace.id},
            "inventorySummaries": summaries[start:end],
        },
    }


def list_summaries(account: SellerAccount) -> list[JsonObject]:
    now = datetime.now(UTC)
    stock_counts: Counter[str] = Counter()
    inbound_counts: Counter[str] = Counter()
    for shipment in account.shipments:
        counts = stock_counts if shipment.received_at <= now else inbound_counts
        counts[shipment.product.asin] += shipment.unit_count
    for event in account.events:
        if event.product and event.posted_at <= now:
            stock_counts[event.product.asin] -= event.unit_count

    products_by_asin = {shipment.product.asin: shipment.product for shipment in account.shipments}
    return [
        {
            "asin": asin,
            "fnSku": f"X{asin[1:]}",
            "sellerSku": get_sku(product),
            "condition": "NewItem",
            "productName": product.title,
            "inventoryDetails": {
                "fulfillableQuantity": max(stock_counts[asin], 0),
                "inboundShippedQuantity": inbound_counts[asin],
            },
        }
        for asin, product in products_by_asin.items()
    ]
