from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse

from aisleworth.auth import authorization, sign_ins
from aisleworth.auth.providers import OidcClients
from aisleworth.auth.schemas import (
    IdentityProviderList,
    ProviderCallback,
    RefreshTokenRequest,
    SessionCreate,
    SessionTokens,
    SignInStart,
)
from aisleworth.core.context import Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/providers")
async def list_identity_providers(clients: OidcClients) -> IdentityProviderList:
    """List the sign-in providers that this server has settings for."""
    return IdentityProviderList(providers=list(clients))


@router.get("/start", response_class=RedirectResponse)
async def start_sign_in(
    context: Context, clients: OidcClients, start: Annotated[SignInStart, Query()]
) -> RedirectResponse:
    """Redirect the browser to the provider's sign-in page.

    The browser ends at `redirectUri` with `state` and either `code` or `error`.
    """
    return await authorization.start_authorization(context, clients, start=start)


@router.get("/callback", response_class=RedirectResponse, status_code=HTTPStatus.SEE_OTHER)
async def receive_provider_redirect(
    context: Context, clients: OidcClients, callback: Annotated[ProviderCallback, Query()]
) -> RedirectResponse:
    """Receive Google's redirect after sign-in, and redirect the browser to the app."""
    return await authorization.complete_authorization(context, clients, callback=callback)


@router.post("/callback", response_class=RedirectResponse, status_code=HTTPStatus.SEE_OTHER)
async def receive_provider_form(
    context: Context, clients: OidcClients, callback: Annotated[ProviderCallback, Form()]
) -> RedirectResponse:
    """Receive Apple's form post after sign-in, and redirect the browser to the app."""
    return await authorization.complete_authorization(context, clients, callback=callback)


@router.post("/session")
async def create_session(context: Context, request: SessionCreate) -> SessionTokens:
    """Exchange a single-use sign-in code for an access token and a refresh token."""
    return await authorization.redeem_authorization_code(context, request=request)


@router.post("/refresh")
async def refresh_session(context: Context, request: RefreshTokenRequest) -> SessionTokens:
    """Exchange a refresh token for a new access token and a new refresh token."""
    return await sign_ins.refresh_sign_in(context, refresh_token=request.refresh_token)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context, request: RefreshTokenRequest) -> None:
    """Revoke the sign-in that `refreshToken` belongs to, with its access tokens."""
    await sign_ins.revoke_sign_in(context, refresh_token=request.refresh_token)
