from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aisleworth.auth.access_tokens import AccessTokenClaims, decode_access_token
from aisleworth.auth.models import UserRecord
from aisleworth.auth.sign_ins import get_signed_in_user
from aisleworth.core.context import Context


async def get_claims(
    context: Context, bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> AccessTokenClaims:
    return decode_access_token(bearer.credentials, context.settings.jwt_secret)


# Checks the signature and expiry only. The caller must confirm that the sign-in still exists.
Claims = Annotated[AccessTokenClaims, Depends(get_claims)]


async def get_current_user(context: Context, claims: Claims) -> UserRecord:
    return await get_signed_in_user(context, claims=claims)


# The row is detached: its connection is back in the pool before the route runs.
CurrentUser = Annotated[UserRecord, Depends(get_current_user)]
