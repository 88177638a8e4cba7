"""Browse API response bodies."""

ASIN = "B00TILES01"


def build_amount(value, currency="USD"):
    return {"value": value, "currency": currency}


def build_listing(item_price, *, shipping_cost="0.00", currency="USD", **overrides):
    shipping_option = (
        {"shippingCost": build_amount(shipping_cost, currency)} if shipping_cost else {}
    )
    return {
        "itemId": f"v1|{item_price}|0",
        "title": "Magnetic tiles, sealed",
        "itemWebUrl": "https://www.ebay.com/itm/110000000001",
        "price": build_amount(item_price, currency),
        "shippingOptions": [shipping_option],
    } | overrides


def build_page(*listings, **overrides):
    """A string in `listings` is the price of a listing with free shipping."""
    summaries = [build_listing(item) if isinstance(item, str) else item for item in listings]
    return {"total": len(summaries), "itemSummaries": summaries} | overrides
