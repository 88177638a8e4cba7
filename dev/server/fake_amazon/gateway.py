"""What every Selling Partner API operation shares: access checks, errors and value formats."""

from decimal import Decimal
from typing import Annotated

from fastapi import Depends, Header, Request
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_pascal

from dev.server.credentials import AMAZON_ACCESS_TOKEN_PREFIX, OPERATOR_SELLER_ID
from dev.server.samples.marketplaces import MARKETPLACES, SampleMarketplace
from dev.server.state import DevState, DevStateDep
from dev.server.upstream import FakeServiceError, JsonObject, simulate_call

MAX_BATCH_SIZE = 20


class AmazonError(FakeServiceError):
    def __init__(self, status_code: int, code: str, message: str, details: str = "") -> None:
        error = {"code": code, "message": message, "details": details}
        super().__init__(status_code, {"errors": [error]})


class InvalidInputError(AmazonError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "InvalidInput", message)


class PascalCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)


def is_seller_revoked(state: DevState, seller_id: str) -> bool:
    return state.switches.seller_token_revoked and seller_id != OPERATOR_SELLER_ID


async def authenticate_seller(
    state: DevStateDep, x_amz_access_token: Annotated[str, Header()] = ""
) -> str:
    seller_id = x_amz_access_token.removeprefix(AMAZON_ACCESS_TOKEN_PREFIX)
    if seller_id == x_amz_access_token or is_seller_revoked(state, seller_id):
        raise AmazonError(
            403,
            "Unauthorized",
            "Access to requested resource is denied.",
            "The access token you provided is revoked, malformed or invalid.",
        )
    return seller_id


SellerIdDep = Annotated[str, Depends(authenticate_seller)]


async def admit_call(request: Request, state: DevStateDep, seller_id: SellerIdDep) -> None:
    """Apply the switches and the rate limit of the route's `operation_id`."""
    operation = request.scope["route"].operation_id
    quota_error = AmazonError(
        429, "QuotaExceeded", "You exceeded your quota for the requested resource."
    )
    is_throttled = (
        state.switches.real_rate_limits
        and not state.rate_limit_buckets.try_acquire_token(seller_id, operation)
    )
    await simulate_call(state, operation, quota_error)
    if is_throttled:
        state.call_counts["throttled"] += 1
        raise quota_error


def get_marketplace(marketplace_id: str) -> SampleMarketplace:
    if marketplace_id not in MARKETPLACES:
        raise InvalidInputError(f"Invalid marketplace id {marketplace_id}.")
    return MARKETPLACES[marketplace_id]


def split_identifiers(comma_separated_identifiers: str) -> list[str]:
    identifiers = comma_separated_identifiers.split(",")
    if len(identifiers) > MAX_BATCH_SIZE:
        raise InvalidInputError(f"At most {MAX_BATCH_SIZE} identifiers are allowed.")
    return identifiers


def serialize_money(amount: Decimal, marketplace: SampleMarketplace) -> JsonObject:
    return {"CurrencyCode": marketplace.currency, "Amount": float(amount)}
