"""getListingsRestrictions: why a seller may not list a product."""

from dataclasses import dataclass

from pydantic import Field

from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.operations import (
    GET_LISTINGS_RESTRICTIONS,
    AmazonApi,
    ApiRequest,
)
from aisleworth.integrations.amazon.wire import CamelCaseModel
from aisleworth.integrations.transport import parse_response


@dataclass(frozen=True)
class RestrictionReason:
    code: str
    message: str
    approval_url: str | None


class _Link(CamelCaseModel):
    resource: str


class _Reason(CamelCaseModel):
    message: str
    reason_code: str = ""
    links: list[_Link] = Field(default_factory=list)

    @property
    def https_url(self) -> str | None:
        urls = (link.resource for link in self.links)
        return next((url for url in urls if url.startswith("https://")), None)


class _Restriction(CamelCaseModel):
    condition_type: str | None = None
    reasons: list[_Reason] = Field(default_factory=list)


class _RestrictionsResponse(CamelCaseModel):
    restrictions: list[_Restriction]


async def fetch_restriction_reasons(
    api: AmazonApi, *, seller_id: str, asin: str, condition: Condition
) -> list[RestrictionReason]:
    """Return why the seller may not list `asin` in `condition`; an empty list if they may."""
    condition_type = "new_new" if condition is Condition.NEW else condition.value
    query = {
        "asin": asin,
        "sellerId": seller_id,
        "marketplaceIds": api.marketplace_id,
        "conditionType": condition_type,
    }
    body = await api.send_request(
        ApiRequest(GET_LISTINGS_RESTRICTIONS, "/listings/2021-08-01/restrictions", query)
    )
    return [
        RestrictionReason(reason.reason_code, reason.message, reason.https_url)
        for restriction in parse_response(_RestrictionsResponse, body).restrictions
        if restriction.condition_type in (None, condition_type)
        for reason in restriction.reasons
    ]
