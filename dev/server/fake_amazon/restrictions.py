"""Listings Restrictions API 2021-08-01 and FBA Inbound Eligibility API v1."""

from typing import Annotated, Literal

from fastapi import APIRouter, Query

from dev.server.fake_amazon.gateway import InvalidInputError, SellerIdDep, get_marketplace
from dev.server.samples.catalog import find_product_by_asin
from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.state import DevStateDep, Switches
from dev.server.upstream import JsonObject

UNKNOWN_PRODUCT_INELIGIBILITY_CODE = "FBA_INB_0017"

router = APIRouter()

MarketplaceIdQuery = Annotated[str, Query(alias="marketplaceIds")]
ConditionType = Literal[
    "new_new", "used_like_new", "used_very_good", "used_good", "used_acceptable"
]


@router.get("/listings/2021-08-01/restrictions", operation_id="getListingsRestrictions")
async def get_restrictions(
    asin: str,
    marketplace_id: MarketplaceIdQuery,
    requested_seller_id: Annotated[str, Query(alias="sellerId")],
    condition_type: Annotated[ConditionType, Query(alias="conditionType")],
    seller_id: SellerIdDep,
    state: DevStateDep,
) -> JsonObject:
    if requested_seller_id != seller_id:
        raise InvalidInputError("Invalid 'sellerId' provided.")
    reason = build_restriction_reason(asin, get_marketplace(marketplace_id), state.switches)
    if reason is None:
        return {"restrictions": []}
    return {
        "restrictions": [
            {"marketplaceId": marketplace_id, "conditionType": condition_type, "reasons": [reason]}
        ]
    }


@router.get("/fba/inbound/v1/eligibility/itemPreview", operation_id="getItemEligibilityPreview")
async def get_eligibility(
    asin: str, marketplace_id: MarketplaceIdQuery, program: Literal["INBOUND"]
) -> JsonObject:
    product = find_product_by_asin(asin)
    codes = product.fba_ineligibility_codes if product else [UNKNOWN_PRODUCT_INELIGIBILITY_CODE]
    preview: JsonObject = {
        "asin": asin,
        "marketplaceId": get_marketplace(marketplace_id).id,
        "program": program,
        "isEligibleForProgram": not codes,
    }
    if codes:
        preview["ineligibilityReasonList"] = codes
    return {"payload": preview}


def build_restriction_reason(
    asin: str, marketplace: SampleMarketplace, switches: Switches
) -> JsonObject | None:
    product = find_product_by_asin(asin)
    if product is None:
        return {"reasonCode": "ASIN_NOT_FOUND", "message": "The ASIN does not exist."}
    if product.restriction_code == "NOT_ELIGIBLE":
        return {"reasonCode": "NOT_ELIGIBLE", "message": "Your account can't sell this brand."}
    if product.restriction_code == "APPROVAL_REQUIRED" and not switches.approval_granted:
        approval_url = (
            f"https://sellercentral.amazon.{marketplace.domain_suffix}"
            f"/hz/approvalrequest/restrictions/approve?asin={asin}"
        )
        return {
            "reasonCode": "APPROVAL_REQUIRED",
            "message": "You need approval to list in this brand.",
            "links": [{"resource": approval_url, "verb": "GET", "type": "text/html"}],
        }
    return None
