"""A fake Amazon on respx whose products each test defines."""

import json
from dataclasses import dataclass, field
from urllib.parse import parse_qsl

import httpx

from tests.amazon.bodies import (
    build_asin,
    build_denial,
    build_fee_detail,
    build_fees_result,
    build_item,
    build_offer,
    build_upc,
)

ASIN_GROUP = r"(?P<asin>\w+)"


@dataclass
class FakeProduct:
    item: dict = field(default_factory=build_item)
    offers: list = field(default_factory=lambda: [build_offer(25, IsBuyBoxWinner=True)])
    # Overrides parts of the summary that is derived from `offers`.
    offers_summary: dict = field(default_factory=dict)
    # Returned in order, before the default of 15% plus 2.25.
    fees_results: list = field(default_factory=list)
    reasons: list = field(default_factory=list)
    ineligibility_codes: list = field(default_factory=list)

    def has_identifier(self, identifier):
        entries = self.item.get("identifiers", [])
        codes = [code["identifier"] for entry in entries for code in entry["identifiers"]]
        return identifier.zfill(14) in [code.zfill(14) for code in [self.item["asin"], *codes]]

    def build_offers_payload(self, item_condition):
        is_new = item_condition == "New"
        offers = [offer for offer in self.offers if (offer["SubCondition"] == "new") == is_new]
        buy_boxes = [
            {"condition": item_condition, **offer} for offer in offers if "IsBuyBoxWinner" in offer
        ]
        summary = {"BuyBoxPrices": buy_boxes} | self.offers_summary
        return {"payload": {"Summary": summary, "Offers": offers}}

    def build_competitive_pricing(self):
        prices = [
            {
                "CompetitivePriceId": "1" if offer["SubCondition"] == "new" else "2",
                "subcondition": offer["SubCondition"],
                "Price": offer,
            }
            for offer in self.offers
            if "IsBuyBoxWinner" in offer
        ]
        new_offer_count = sum(offer["SubCondition"] == "new" for offer in self.offers)
        counts = [{"condition": "New", "Count": new_offer_count}]
        pricing = {
            "CompetitivePricing": {"CompetitivePrices": prices, "NumberOfOfferListings": counts}
        }
        return {"ASIN": self.item["asin"], "status": "Success", "Product": pricing}

    def estimate_fees(self, request):
        price = request["PriceToEstimateFees"]["ListingPrice"]["Amount"]
        details = [build_fee_detail("ReferralFee", round(price * 0.15, 2))]
        if request["IsAmazonFulfilled"]:
            details.append(build_fee_detail("FBAFees", 2.25))
        result = self.fees_results.pop(0) if self.fees_results else build_fees_result(*details)
        return result | {"FeesEstimateIdentifier": {"SellerInputIdentifier": request["Identifier"]}}


class FakeAmazon:
    """The access token of a refresh token is that token with the prefix "access-"."""

    def __init__(self, router):
        self.products = {}
        self.revoked_refresh_tokens = set()
        self.calls = []
        # Awaited with the operation and the request. A response that it returns is sent instead.
        self.intercept_call = None
        self._router = router
        router.post("https://amazon.test/auth/o2/token", name="token").mock(
            side_effect=self._grant_token
        )
        catalog, pricing, fees = "/catalog/2022-04-01", "/products/pricing/v0", "/products/fees/v0"
        for operation, path, build_body in (
            ("searchCatalogItems", f"{catalog}/items", self._search_items),
            ("getCatalogItem", f"{catalog}/items/{ASIN_GROUP}", self._get_item),
            ("getItemOffers", f"{pricing}/items/{ASIN_GROUP}/offers", self._get_offers),
            ("getItemOffersBatch", f"/batches{pricing}/itemOffers", self._get_offers_batch),
            ("getCompetitivePricing", f"{pricing}/competitivePrice", self._get_buy_boxes),
            ("getMyFeesEstimateForASIN", f"{fees}/items/{ASIN_GROUP}/feesEstimate", self._get_fees),
            ("getMyFeesEstimates", f"{fees}/feesEstimate", self._get_fees_batch),
            ("getListingsRestrictions", "/listings/2021-08-01/restrictions", self._get_reasons),
            (
                "getItemEligibilityPreview",
                "/fba/inbound/v1/eligibility/itemPreview",
                self._get_eligibility,
            ),
        ):
            self._add_route(operation, path, build_body)

    def add_product(self, item=None, **fields):
        product = FakeProduct(item or build_item(), **fields)
        self.products[product.item["asin"]] = product
        return product

    def add_products(self, count, **fields):
        """Return the barcodes of `count` new products."""
        for index in range(count):
            self.add_product(build_item(build_asin(index), barcode=build_upc(index)), **fields)
        return [build_upc(index) for index in range(count)]

    def override_response(self, overridden_operation, status_code, body=None):
        async def intercept_call(operation, _request):
            return (
                httpx.Response(status_code, json=body)
                if operation == overridden_operation
                else None
            )

        self.intercept_call = intercept_call

    def get_operations(self):
        return [operation for operation, _ in self.calls]

    def get_requests(self, operation):
        return [
            request for called_operation, request in self.calls if called_operation == operation
        ]

    def _add_route(self, operation, path, build_body):
        async def handle_request(request, asin=None):
            self.calls.append((operation, request))
            if self.intercept_call and (response := await self.intercept_call(operation, request)):
                return response
            refresh_token = request.headers["x-amz-access-token"].removeprefix("access-")
            if refresh_token in self.revoked_refresh_tokens:
                return httpx.Response(403, json=build_denial("The access token is revoked."))
            if asin is None:
                return httpx.Response(200, json=build_body(request))
            if asin not in self.products:
                return httpx.Response(404)
            return httpx.Response(200, json=build_body(request, self.products[asin]))

        self._router.route(host="amazon.test", path__regex=f"^{path}$").mock(
            side_effect=handle_request
        )

    def _grant_token(self, request):
        form = dict(parse_qsl(request.content.decode()))
        refresh_token = form.get("refresh_token") or f"refresh-{form['code']}"
        if refresh_token in self.revoked_refresh_tokens:
            return httpx.Response(400, json={"error": "invalid_grant"})
        tokens = {"access_token": f"access-{refresh_token}", "refresh_token": refresh_token}
        return httpx.Response(200, json=tokens | {"expires_in": 3600})

    def _search_items(self, request):
        query = request.url.params
        items = [
            product.item
            for product in self.products.values()
            if "keywords" in query
            or any(map(product.has_identifier, query["identifiers"].split(",")))
        ]
        start = int(query.get("pageToken", 0))
        end = start + int(query.get("pageSize", 10))
        pagination = {"nextToken": str(end)} if end < len(items) else {}
        return {"items": items[start:end], "pagination": pagination}

    def _get_item(self, _request, product):
        return product.item

    def _get_offers(self, request, product):
        return product.build_offers_payload(request.url.params["ItemCondition"])

    def _get_offers_batch(self, request):
        responses = []
        for entry in json.loads(request.content)["requests"]:
            asin = entry["uri"].split("/")[-2]
            body = self.products[asin].build_offers_payload(entry["ItemCondition"])
            responses.append({"request": entry | {"Asin": asin}, "body": body})
        return {"responses": responses}

    def _get_buy_boxes(self, request):
        asins = request.url.params["Asins"].split(",")
        products = [self.products[asin] for asin in asins if asin in self.products]
        return {"payload": [product.build_competitive_pricing() for product in products]}

    def _get_fees(self, request, product):
        result = product.estimate_fees(json.loads(request.content)["FeesEstimateRequest"])
        return {"payload": {"FeesEstimateResult": result}}

    def _get_fees_batch(self, request):
        # Reversed, because Amazon does not promise the request's order.
        return [
            self.products[entry["IdValue"]].estimate_fees(entry["FeesEstimateRequest"])
            for entry in reversed(json.loads(request.content))
        ]

    def _get_eligibility(self, request):
        codes = self.products[request.url.params["asin"]].ineligibility_codes
        return {"payload": {"isEligibleForProgram": not codes, "ineligibilityReasonList": codes}}

    def _get_reasons(self, request):
        return {"restrictions": [{"reasons": self.products[request.url.params["asin"]].reasons}]}
