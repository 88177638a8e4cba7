"""Builders for the parts of Amazon's response bodies."""

from aisleworth.core.gtin import calculate_check_digit

ASIN = "B0TEST0001"
UPC = "036000291452"
APPROVAL_URL = "https://sellercentral.amazon.com/hz/approvalrequest"
TOYS_GROUP = "toy_display_on_website"
BOOKS_GROUP = "book_display_on_website"


def build_asin(index):
    return f"B0MANY{index:04}"


def build_upc(index):
    payload = f"0999{index:07}"
    return payload + calculate_check_digit(payload)


def build_money(amount):
    return {"CurrencyCode": "USD", "Amount": amount}


def build_item(asin=ASIN, *, barcode=UPC, rank=18_420, group=TOYS_GROUP, summary=None, **parts):
    ranks = [{"websiteDisplayGroup": group, "title": "Rank title", "rank": rank}] if rank else []
    default_summary = {"itemName": "Magnetic Tiles", "websiteDisplayGroup": group}
    return {
        "asin": asin,
        "summaries": [default_summary | (summary or {})],
        "salesRanks": [{"displayGroupRanks": ranks}],
        "identifiers": [{"identifiers": [{"identifierType": "UPC", "identifier": barcode}]}],
        **parts,
    }


def build_offer(price, *, shipping=0, subcondition="new", **fields):
    return {
        "ListingPrice": build_money(price),
        "Shipping": build_money(shipping),
        "SubCondition": subcondition,
        "IsFulfilledByAmazon": True,
        **fields,
    }


def build_summary_price(price, *, condition="new", shipping=0):
    return {
        "condition": condition,
        "ListingPrice": build_money(price),
        "Shipping": build_money(shipping),
    }


def build_fee_detail(fee_type, amount, **fields):
    return {"FeeType": fee_type, "FinalFee": build_money(amount), **fields}


def build_fees_result(*details):
    return {"Status": "Success", "FeesEstimate": {"FeeDetailList": list(details)}}


def build_reason(code, *, message="Amazon's reason.", url=None):
    links = [{"resource": url, "verb": "GET"}] if url else []
    return {"reasonCode": code, "message": message, "links": links}


def build_denial(details):
    message = "Access to requested resource is denied."
    return {"errors": [{"code": "Unauthorized", "message": message, "details": details}]}
