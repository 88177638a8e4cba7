from typing import Annotated

from pydantic import Field

from aisleworth.auth.models import IdentityProvider
from aisleworth.core.schemas import ApiModel, Text

OpaqueValue = Annotated[Text, Field(min_length=1, max_length=2000)]


class IdentityProviderList(ApiModel):
    providers: list[IdentityProvider]


class SignInStart(ApiModel):
    provider: IdentityProvider = IdentityProvider.GOOGLE
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    state: OpaqueValue
    redirect_uri: OpaqueValue


class ProviderCallback(ApiModel):
    state: OpaqueValue
    code: OpaqueValue | None = None
    error: OpaqueValue | None = None


class SessionCreate(ApiModel):
    code: OpaqueValue
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class RefreshTokenRequest(ApiModel):
    refresh_token: OpaqueValue


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str
