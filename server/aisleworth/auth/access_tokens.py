"""The short-lived JWT that authenticates API calls."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import BaseModel, Field, SecretStr, ValidationError

from aisleworth.auth.models import SignInRecord
from aisleworth.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


class AccessTokenClaims(BaseModel):
    user_id: UUID = Field(alias="sub")
    sign_in_id: UUID = Field(alias="sid")
    expires_at: datetime = Field(alias="exp")


def encode_access_token(sign_in: SignInRecord, secret: SecretStr) -> str:
    claims = {
        "sub": str(sign_in.user_id),
        "sid": str(sign_in.id),
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_access_token(access_token: str, secret: SecretStr) -> AccessTokenClaims:
    try:
        claims = jwt.decode(access_token, secret.get_secret_value(), [ALGORITHM])
        return AccessTokenClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise UnauthorizedError("The access token is invalid or expired") from error
