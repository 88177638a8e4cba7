"""The Seller Central consent page and the Login with Amazon token endpoint."""

import secrets
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query
from fastapi.datastructures import URL
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel

from dev.server.credentials import (
    AMAZON_ACCESS_TOKEN_PREFIX,
    AMAZON_REFRESH_TOKEN_PREFIX,
    generate_seller_id,
)
from dev.server.fake_amazon.gateway import is_seller_revoked
from dev.server.pages import render_dialog
from dev.server.state import DevState, DevStateDep
from dev.server.upstream import JsonObject, OAuthError, verify_client

ACCESS_TOKEN_LIFETIME_SECONDS = 3600
CONSENT_FORM = """
<ul class="card permissions">
  <li>Read product listings and prices</li>
  <li>Estimate your selling fees</li>
  <li>Check what your account may sell</li>
  <li>Read your transactions and FBA inventory</li>
</ul>
<form method="post">
  <button name="decision" value="authorize" class="primary">Authorize</button>
  <button name="decision" value="cancel">Cancel</button>
</form>
"""

router = APIRouter()


class ConsentQuery(BaseModel):
    application_id: str
    state: str
    redirect_uri: str


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: str
    client_secret: str
    code: str = ""
    refresh_token: str = ""


@router.get("/apps/authorize/consent")
async def get_consent_page() -> HTMLResponse:
    return render_dialog(
        service_name="Seller Central",
        title="Authorize Aisleworth",
        subtitle="Aisleworth asks for access to your seller account.",
        body_html=CONSENT_FORM,
    )


@router.post("/apps/authorize/consent")
async def submit_consent(
    query: Annotated[ConsentQuery, Query()],
    decision: Annotated[Literal["authorize", "cancel"], Form()],
    dev_state: DevStateDep,
) -> RedirectResponse:
    if decision == "authorize":
        code, seller_id = secrets.token_urlsafe(), generate_seller_id()
        dev_state.seller_ids_by_authorization_code[code] = seller_id
        result = {"spapi_oauth_code": code, "selling_partner_id": seller_id}
    else:
        result = {"error": "access_denied"}
    callback_url = URL(query.redirect_uri).include_query_params(state=query.state, **result)
    return RedirectResponse(callback_url, 303)


@router.post("/auth/o2/token")
async def issue_tokens(request: Annotated[TokenRequest, Form()], state: DevStateDep) -> JsonObject:
    state.call_counts["amazonToken"] += 1
    verify_client(request.client_id, request.client_secret)
    if request.grant_type == "authorization_code":
        seller_id = redeem_authorization_code(state, request.code)
    else:
        seller_id = verify_refresh_token(state, request.refresh_token)
    return {
        "access_token": AMAZON_ACCESS_TOKEN_PREFIX + seller_id,
        "refresh_token": AMAZON_REFRESH_TOKEN_PREFIX + seller_id,
        "token_type": "bearer",
        "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
    }


def redeem_authorization_code(state: DevState, code: str) -> str:
    seller_id = state.seller_ids_by_authorization_code.pop(code, None)
    if seller_id is None:
        raise OAuthError("invalid_grant", "The request has an invalid grant parameter : code")
    return seller_id


def verify_refresh_token(state: DevState, refresh_token: str) -> str:
    seller_id = refresh_token.removeprefix(AMAZON_REFRESH_TOKEN_PREFIX)
    if seller_id == refresh_token or is_seller_revoked(state, seller_id):
        raise OAuthError(
            "invalid_grant", "The request has an invalid grant parameter : refresh_token"
        )
    return seller_id
