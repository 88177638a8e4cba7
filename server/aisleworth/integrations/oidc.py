"""The OpenID Connect code flow against Google and Apple."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import partial

import httpx2
import jwt
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from pydantic import BaseModel, Field, SecretStr

from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.settings import Settings

CLOCK_SKEW_LEEWAY = timedelta(minutes=1)
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class OidcError(UpstreamUnavailableError):
    """The provider was unreachable, refused a request or sent an invalid ID token."""


class ProviderMetadata(BaseModel):
    authorization_endpoint: str
    token_endpoint: str
    revocation_endpoint: str
    jwks_uri: str


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str | None = None


class IdTokenClaims(BaseModel):
    subject: str = Field(alias="sub")
    nonce: str
    email: str = ""
    email_verified: bool = False


@dataclass(kw_only=True)
class OidcClient:
    settings: Settings
    issuer_url: str
    client_id: str
    get_client_secret: Callable[[], str]
    scope: str
    authorization_parameters: dict[str, str]
    _metadata: ProviderMetadata | None = field(default=None, init=False)

    async def build_authorization_url(self, *, state: str, nonce: str, code_verifier: str) -> str:
        with _translate_errors():
            async with self._create_oauth_client() as client:
                metadata = await self._load_metadata(client)
                url: str
                url, _ = client.create_authorization_url(
                    metadata.authorization_endpoint,
                    state=state,
                    nonce=nonce,
                    code_verifier=code_verifier,
                    **self.authorization_parameters,
                )
                return url

    async def exchange_code(
        self, *, code: str, nonce: str, code_verifier: str
    ) -> tuple[IdTokenClaims, str | None]:
        """Return the validated ID token's claims, and the provider's refresh token if any."""
        with _translate_errors():
            async with self._create_oauth_client() as client:
                metadata = await self._load_metadata(client)
                tokens = TokenResponse.model_validate(
                    await client.fetch_token(
                        metadata.token_endpoint, code=code, code_verifier=code_verifier
                    )
                )
                # Fetched for each sign-in, so a rotated key is never missed.
                response = await client.request("GET", metadata.jwks_uri, withhold_token=True)
            keys = jwt.PyJWKSet.from_json(response.raise_for_status().text)
            return self._validate_id_token(tokens.id_token, keys, nonce), tokens.refresh_token

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        with _translate_errors():
            async with self._create_oauth_client() as client:
                metadata = await self._load_metadata(client)
                response = await client.revoke_token(
                    metadata.revocation_endpoint, refresh_token, "refresh_token"
                )
            response.raise_for_status()

    def _validate_id_token(self, id_token: str, keys: jwt.PyJWKSet, nonce: str) -> IdTokenClaims:
        payload = jwt.decode(
            id_token,
            keys[jwt.get_unverified_header(id_token)["kid"]],
            algorithms=["RS256"],
            audience=self.client_id,
            # Google writes its issuer with or without the scheme.
            issuer=[self.issuer_url, self.issuer_url.removeprefix("https://")],
            leeway=CLOCK_SKEW_LEEWAY,
            options={"require": ["exp", "iat"]},
        )
        claims = IdTokenClaims.model_validate(payload)
        if claims.nonce != nonce:
            raise OidcError("The ID token's nonce does not match the authorization request")
        return claims

    async def _load_metadata(self, client: AsyncOAuth2Client) -> ProviderMetadata:
        if self._metadata is None:
            url = f"{self.issuer_url}/.well-known/openid-configuration"
            response = await client.request("GET", url, withhold_token=True, follow_redirects=True)
            self._metadata = ProviderMetadata.model_validate_json(response.raise_for_status().text)
        return self._metadata

    def _create_oauth_client(self) -> AsyncOAuth2Client:
        auth_method = "client_secret_post"
        return AsyncOAuth2Client(
            self.client_id,
            self.get_client_secret(),
            token_endpoint_auth_method=auth_method,
            revocation_endpoint_auth_method=auth_method,
            scope=self.scope,
            redirect_uri=f"{self.settings.public_url}/auth/callback",
            code_challenge_method="S256",
            timeout=self.settings.upstream_timeout_seconds,
        )


def create_google_client(settings: Settings) -> OidcClient:
    return OidcClient(
        settings=settings,
        issuer_url=settings.google_issuer_url,
        client_id=settings.google_client_id,
        get_client_secret=settings.google_client_secret.get_secret_value,
        scope="openid email",
        # Otherwise a user who signed out could never choose another account.
        authorization_parameters={"prompt": "select_account"},
    )


def create_apple_client(settings: Settings) -> OidcClient | None:
    """Create the client for Sign in with Apple, or return None without its settings."""
    if settings.apple_client_id is None or settings.apple_private_key is None:
        return None
    return OidcClient(
        settings=settings,
        issuer_url=settings.apple_issuer_url,
        client_id=settings.apple_client_id,
        get_client_secret=partial(_sign_apple_client_secret, settings, settings.apple_private_key),
        # Apple's native dialog is reported to ignore the scope if it also names "openid".
        scope="email",
        authorization_parameters={"response_mode": "form_post"},
    )


def _sign_apple_client_secret(settings: Settings, private_key: SecretStr) -> str:
    now = datetime.now(UTC)
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": settings.apple_issuer_url,
        "iat": now,
        "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
    }
    headers = {"kid": settings.apple_key_id}
    return jwt.encode(claims, private_key.get_secret_value(), "ES256", headers)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    # KeyError is an unknown signing key, and ValueError a malformed response body.
    except (httpx2.HTTPError, AuthlibBaseError, jwt.PyJWTError, KeyError, ValueError) as error:
        raise OidcError(f"The identity provider failed: {type(error).__name__}") from error
