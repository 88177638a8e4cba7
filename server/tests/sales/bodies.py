"""Builders of listTransactions and getInventorySummaries bodies."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

ASIN = "B0TEST0001"
SKU = "TRAIN-1"
US = "ATVPDKIKX0DER"
CANADA = "A2EUQ1WTGCTBG2"


def get_past_date(age_days):
    return (datetime.now(UTC) - timedelta(days=age_days)).date().isoformat()


def build_breakdowns(**amounts):
    return [
        {"breakdownType": name, "breakdownAmount": {"currencyAmount": amount}, "breakdowns": None}
        for name, amount in amounts.items()
    ]


def build_line(*, sku=SKU, asin=ASIN, quantity=1, **amounts):
    """Return a transaction's item, whose total is the sum of `amounts`."""
    product = {"sku": sku, "asin": asin, "quantityShipped": quantity}
    return {
        "description": "Wooden train set",
        "totalAmount": {"currencyAmount": round(sum(amounts.values()), 2), "currencyCode": None},
        "breakdowns": build_breakdowns(**amounts),
        "contexts": [{"contextType": "ProductContext", **product}],
    }


def build_transaction(
    transaction_type, *items, age_days=1, marketplace_id=US, identifiers=None, total=None, **fields
):
    if total is None:
        total = round(sum(item["totalAmount"]["currencyAmount"] for item in items), 2)
    return {
        "transactionType": transaction_type,
        "transactionId": uuid4().hex,
        "transactionStatus": "RELEASED",
        "postedDate": (datetime.now(UTC) - timedelta(days=age_days)).isoformat(),
        "marketplaceDetails": {"marketplaceId": marketplace_id},
        "totalAmount": {"currencyAmount": total},
        "relatedIdentifiers": [
            {"relatedIdentifierName": name, "relatedIdentifierValue": value}
            for name, value in (identifiers or {}).items()
        ],
        "items": list(items),
        "contexts": None,
    } | fields


def build_sale(*, quantity=1, sku=SKU, asin=ASIN, order_id="ORDER-1", identifiers=None, **fields):
    """Return a sale with a revenue of 25.00 and net proceeds of 19.00 for each unit."""
    amounts = {"ProductCharges": 25 * quantity, "AmazonFees": -6 * quantity}
    identifiers = {"ORDER_ID": order_id, "SHIPMENT_ID": uuid4().hex} | (identifiers or {})
    item = build_line(sku=sku, asin=asin, quantity=quantity, **amounts)
    return build_transaction("Shipment", item, identifiers=identifiers, **fields)


def build_refund(*, order_id="ORDER-1", **fields):
    """Return the refund of one unit, with net proceeds of -22.00."""
    identifiers = {"ORDER_ID": order_id, "REFUND_ID": uuid4().hex}
    item = build_line(ProductCharges=-25, AmazonFees=3)
    return build_transaction("Refund", item, identifiers=identifiers, **fields)


def build_stock(*, sku=SKU, fnsku="X00TRAIN01", condition="NewItem", **details):
    return {
        "asin": ASIN,
        "fnSku": fnsku,
        "sellerSku": sku,
        "condition": condition,
        "productName": "Wooden train set",
        "lastUpdatedTime": "",
        "inventoryDetails": details,
    }
