from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse

from aisleworth.auth import authorization, sign_ins
from aisleworth.auth.providers import OidcClients
from aisleworth.auth.schemas import (
    ProviderCallback,
    RefreshTokenRequest,
    SessionCreate,
    SessionTokens,
    SignInStart,
)
from aisleworth.core.context import Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/start", response_class=RedirectResponse)
async def start_sign_in(
    context: Context, clients: OidcClients, start: Annotated[SignInStart, Query()]
) -> RedirectResponse:
    """The browser ends at `redirectUri` with `state` and either `code` or `error`."""
    return await authorization.start_authorization(context, clients, start=start)


@router.get("/callback", response_class=RedirectResponse, status_code=HTTPStatus.SEE_OTHER)
async def receive_provider_redirect(
    context: Context, clients: OidcClients, callback: Annotated[ProviderCallback, Query()]
) -> RedirectResponse:
    """Where Google returns the browser."""
    return await authorization.complete_authorization(context, clients, callback=callback)


@router.post("/callback", response_class=RedirectResponse, status_code=HTTPStatus.SEE_OTHER)
async def receive_provider_form(
    context: Context, clients: OidcClients, callback: Annotated[ProviderCallback, Form()]
) -> RedirectResponse:
    """Where Apple returns the browser."""
    return await authorization.complete_authorization(context, clients, callback=callback)


@router.post("/session")
async def create_session(context: Context, request: SessionCreate) -> SessionTokens:
    return await authorization.redeem_authorization_code(context, request=request)


@router.post("/refresh")
async def refresh_session(context: Context, request: RefreshTokenRequest) -> SessionTokens:
    return await sign_ins.refresh_sign_in(context, refresh_token=request.refresh_token)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context, request: RefreshTokenRequest) -> None:
    await sign_ins.revoke_sign_in(context, refresh_token=request.refresh_token)
