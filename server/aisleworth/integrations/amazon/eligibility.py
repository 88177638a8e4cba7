"""getItemEligibilityPreview: whether FBA accepts a product."""

from dataclasses import dataclass

from pydantic import Field

from aisleworth.integrations.amazon.operations import GET_ITEM_ELIGIBILITY, AmazonApi, ApiRequest
from aisleworth.integrations.amazon.wire import CamelCaseModel, Envelope
from aisleworth.integrations.transport import parse_response


@dataclass(frozen=True)
class EligibilityPreview:
    is_eligible: bool
    reason_codes: list[str]


class _PreviewPayload(CamelCaseModel):
    is_eligible_for_program: bool
    # Not an enum, because the live service sends codes that its model does not list.
    ineligibility_reason_list: list[str] = Field(default_factory=list)


async def fetch_inbound_eligibility(api: AmazonApi, asin: str) -> EligibilityPreview:
    query = {"asin": asin, "program": "INBOUND", "marketplaceIds": api.marketplace_id}
    body = await api.send_request(
        ApiRequest(GET_ITEM_ELIGIBILITY, "/fba/inbound/v1/eligibility/itemPreview", query)
    )
    payload = parse_response(Envelope[_PreviewPayload], body).payload
    return EligibilityPreview(payload.is_eligible_for_program, payload.ineligibility_reason_list)
