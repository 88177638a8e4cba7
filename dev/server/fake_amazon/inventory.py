"""getInventorySummaries: a seller's received shipments, less the units of their transactions."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query

from dev.server.fake_amazon.gateway import SellerIdDep, get_marketplace
from dev.server.samples.product import SampleProduct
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
    account = accounts[seller_id]
    products = list({entry.product.asin: entry.product for entry in account.shipments}.values())
    end = start + PAGE_SIZE
    return {
        "pagination": {"nextToken": str(end)} if end < len(products) else {},
        "payload": {
            "granularity": {"granularityType": "Marketplace", "granularityId": marketplace.id},
            "inventorySummaries": [
                serialize_summary(account, product) for product in products[start:end]
            ],
        },
    }


def serialize_summary(account: SellerAccount, product: SampleProduct) -> JsonObject:
    now = datetime.now(UTC)
    shipments = [entry for entry in account.shipments if entry.product.asin == product.asin]
    received_count = sum(entry.unit_count for entry in shipments if entry.received_at <= now)
    inbound_count = sum(entry.unit_count for entry in shipments if entry.received_at > now)
    removed_count = sum(
        event.unit_count
        for event in account.events
        if event.product and event.product.asin == product.asin and event.posted_at <= now
    )
    return {
        "asin": product.asin,
        "fnSku": f"X{product.asin[1:]}",
        "sellerSku": get_sku(product),
        "condition": "NewItem",
        "productName": product.title,
        "inventoryDetails": {
            "fulfillableQuantity": max(received_count - removed_count, 0),
            "inboundShippedQuantity": inbound_count,
        },
    }
