"""The browser flow: from the app to the identity provider, and back with a single-use code."""

import secrets
from datetime import UTC, datetime, timedelta

import structlog
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.responses import RedirectResponse

from aisleworth.auth.models import (
    AuthorizationCodeRecord,
    AuthorizationRequestRecord,
    IdentityProvider,
)
from aisleworth.auth.providers import OidcClientsByProvider
from aisleworth.auth.schemas import ProviderCallback, SessionCreate, SessionTokens, SignInStart
from aisleworth.auth.sign_ins import create_sign_in
from aisleworth.auth.users import upsert_user
from aisleworth.core.context import AppContext
from aisleworth.core.encryption import generate_token, hash_token
from aisleworth.core.errors import UnauthorizedError, UnknownStateError
from aisleworth.core.http.redirects import build_app_redirect, check_redirect_uri
from aisleworth.core.single_use_tokens import consume_token
from aisleworth.integrations.oidc import OidcClient, OidcError

AUTHORIZATION_REQUEST_LIFETIME = timedelta(minutes=30)
AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}

logger = structlog.get_logger()


async def start_authorization(
    context: AppContext, clients: OidcClientsByProvider, *, start: SignInStart
) -> RedirectResponse:
    """Store a sign-in request, and redirect the browser to the identity provider."""
    check_redirect_uri(context.settings, start.redirect_uri)
    state = generate_token()
    request = AuthorizationRequestRecord(
        state_hash=hash_token(state),
        provider=start.provider,
        nonce=generate_token(),
        code_verifier=generate_token(),
        app_state=start.state,
        app_code_challenge=start.code_challenge,
        app_redirect_uri=start.redirect_uri,
        expires_at=datetime.now(UTC) + AUTHORIZATION_REQUEST_LIFETIME,
    )
    try:
        url = await _get_client(clients, start.provider).build_authorization_url(
            state=state, nonce=request.nonce, code_verifier=request.code_verifier
        )
    except OidcError as error:
        return _report_failure(request, error)
    async with context.database.begin() as session:
        session.add(request)
    return RedirectResponse(url)


async def complete_authorization(
    context: AppContext, clients: OidcClientsByProvider, *, callback: ProviderCallback
) -> RedirectResponse:
    """Verify the provider's `callback`, and redirect to the app with a code or an error."""
    async with context.database.begin() as session:
        request = await consume_token(session, AuthorizationRequestRecord, callback.state)
    if request is None:
        raise UnknownStateError
    if callback.error in CANCELLATION_ERRORS:
        return _redirect_to_app(request, error="access_denied")
    if callback.code is None or request.expires_at <= datetime.now(UTC):
        return _report_failure(request, OidcError("The callback has no code or has expired"))
    try:
        client = _get_client(clients, request.provider)
        code = await _issue_authorization_code(context, client, request, callback.code)
    except OidcError as error:
        return _report_failure(request, error)
    return _redirect_to_app(request, code=code)


async def redeem_authorization_code(
    context: AppContext, *, request: SessionCreate
) -> SessionTokens:
    """Consume `request.code`, check its PKCE verifier, and return a new sign-in's tokens."""
    async with context.database.begin() as session:
        code = await consume_token(session, AuthorizationCodeRecord, request.code)
    if code is None or code.expires_at <= datetime.now(UTC):
        raise UnauthorizedError("code is unknown, expired or already used")
    code_challenge = create_s256_code_challenge(request.code_verifier)
    if not secrets.compare_digest(code_challenge, code.code_challenge):
        raise UnauthorizedError("codeVerifier does not match the codeChallenge")
    return await create_sign_in(context, user_id=code.user_id)


async def _issue_authorization_code(
    context: AppContext, client: OidcClient, request: AuthorizationRequestRecord, provider_code: str
) -> str:
    claims, refresh_token = await client.exchange_code(
        code=provider_code, nonce=request.nonce, code_verifier=request.code_verifier
    )
    code = generate_token()
    async with context.database.begin() as session:
        user = await upsert_user(
            session,
            context.settings.encryption_secret,
            issuer=client.issuer_url,
            subject=claims.subject,
            email=claims.email,
            is_email_verified=claims.email_verified,
        )
        if request.provider is IdentityProvider.APPLE and refresh_token:
            user.encrypted_apple_refresh_token = context.cipher.encrypt(refresh_token)
        session.add(
            AuthorizationCodeRecord(
                code_hash=hash_token(code),
                user_id=user.id,
                code_challenge=request.app_code_challenge,
                expires_at=datetime.now(UTC) + AUTHORIZATION_CODE_LIFETIME,
            )
        )
    return code


def _get_client(clients: OidcClientsByProvider, provider: IdentityProvider) -> OidcClient:
    if provider not in clients:
        raise OidcError(f"The provider {provider} is not configured")
    return clients[provider]


def _report_failure(request: AuthorizationRequestRecord, error: OidcError) -> RedirectResponse:
    logger.warning("sign_in_failed", provider=request.provider, reason=error.message)
    return _redirect_to_app(request, error="sign_in_failed")


def _redirect_to_app(request: AuthorizationRequestRecord, **query: str) -> RedirectResponse:
    return build_app_redirect(request.app_redirect_uri, state=request.app_state, **query)
