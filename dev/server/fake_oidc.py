"""An OpenID Connect provider that signs in any address, in place of Google or Apple."""

import secrets
import time
from dataclasses import dataclass
from html import escape
from typing import Annotated, Literal

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Query, Response
from fastapi.datastructures import URL
from fastapi.responses import HTMLResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import KeySet
from pydantic import BaseModel

from dev.server.credentials import CLIENT_ID, LINKED_USER_EMAIL, NEW_USER_EMAIL
from dev.server.pages import render_dialog, render_page
from dev.server.state import DevStateDep
from dev.server.upstream import JsonObject, OAuthError

TOKEN_LIFETIME_SECONDS = 3600
SIGN_IN_FORMS = f"""
<form method="post">
  <button name="email" value="{LINKED_USER_EMAIL}" class="account">
    {LINKED_USER_EMAIL} <small>Linked to Amazon, with buy lists</small>
  </button>
  <button name="email" value="{NEW_USER_EMAIL}" class="account">
    {NEW_USER_EMAIL} <small>Starts with nothing saved</small>
  </button>
</form>
<form method="post">
  <label for="email">Another email address</label>
  <input id="email" name="email" type="email" placeholder="you@example.com" required>
  <button class="primary">Continue</button>
</form>
<form method="post" class="cancel"><button>Cancel</button></form>
"""


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str
    code_challenge_method: Literal["S256"]
    response_mode: Literal["query", "form_post"] = "query"


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code"]
    code: str
    code_verifier: str
    redirect_uri: str
    client_secret: str


@dataclass(frozen=True)
class Grant:
    email: str
    authorization: AuthorizationRequest


class FakeOidcProvider:
    """The subject of each ID token is the email address."""

    def __init__(self, *, name: str, cancellation_error: str, internal_url: str) -> None:
        self._name = name
        self._cancellation_error = cancellation_error
        self._path = f"/oidc/{name.lower()}"
        self._issuer = f"{internal_url}/dev{self._path}"
        self._keys = KeySet.generate_key_set("RSA", 2048, count=1)
        self._grants_by_code: dict[str, Grant] = {}

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix=self._path)
        router.add_api_route("/.well-known/openid-configuration", self.get_configuration)
        router.add_api_route("/keys", self.get_keys)
        router.add_api_route("/authorize", self.get_sign_in_page)
        router.add_api_route("/authorize", self.submit_sign_in, methods=["POST"])
        router.add_api_route("/token", self.issue_tokens, methods=["POST"])
        router.add_api_route("/revoke", self.revoke_token, methods=["POST"])
        return router

    async def get_configuration(self, state: DevStateDep) -> JsonObject:
        return {
            "issuer": self._issuer,
            "authorization_endpoint": f"{state.public_url}/dev{self._path}/authorize",
            "token_endpoint": f"{self._issuer}/token",
            "jwks_uri": f"{self._issuer}/keys",
            "revocation_endpoint": f"{self._issuer}/revoke",
        }

    async def get_keys(self) -> JsonObject:
        return dict(self._keys.as_dict(private=False))

    async def get_sign_in_page(self) -> HTMLResponse:
        return render_dialog(
            service_name=self._name,
            title="Choose an account",
            subtitle="to continue to Aisleworth",
            body_html=SIGN_IN_FORMS,
        )

    async def submit_sign_in(
        self, request: Annotated[AuthorizationRequest, Query()], email: Annotated[str, Form()] = ""
    ) -> Response:
        """Redirect with a code for `email`. An empty `email` means that the user cancelled."""
        fields = {"state": request.state}
        if email:
            fields["code"] = secrets.token_urlsafe()
            self._grants_by_code[fields["code"]] = Grant(email, request)
        else:
            fields["error"] = self._cancellation_error
        if request.response_mode == "form_post":
            return render_form_post(request.redirect_uri, fields)
        return RedirectResponse(URL(request.redirect_uri).include_query_params(**fields), 303)

    async def issue_tokens(self, request: Annotated[TokenRequest, Form()]) -> JsonObject:
        grant = self._grants_by_code.pop(request.code, None)
        if (
            grant is None
            or grant.authorization.redirect_uri != request.redirect_uri
            or grant.authorization.code_challenge
            != create_s256_code_challenge(request.code_verifier)
        ):
            raise OAuthError("invalid_grant", "code, redirect_uri or code_verifier is invalid")
        issued_at = int(time.time())
        claims = {
            "iss": self._issuer,
            "aud": CLIENT_ID,
            "sub": grant.email,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "nonce": grant.authorization.nonce,
            "email": grant.email,
            "email_verified": True,
        }
        return {
            "id_token": jwt.encode({"alg": "RS256"}, claims, self._keys),
            "access_token": secrets.token_urlsafe(),
            "refresh_token": secrets.token_urlsafe(),
            "token_type": "Bearer",
            "expires_in": TOKEN_LIFETIME_SECONDS,
        }

    async def revoke_token(self, state: DevStateDep) -> Response:
        state.call_counts["oidcRevoke"] += 1
        return Response()


def render_form_post(action_url: str, fields: dict[str, str]) -> HTMLResponse:
    inputs = "".join(
        f'<input type="hidden" name="{name}" value="{escape(value)}">'
        for name, value in fields.items()
    )
    return render_page(
        title="Signing in",
        body_html=f"""
        <form method="post" action="{escape(action_url)}">{inputs}</form>
        <script>document.forms[0].submit()</script>""",
    )
