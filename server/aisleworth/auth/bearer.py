from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from aisleworth.auth.access_tokens import decode_access_token
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UnauthorizedError


def has_valid_access_token(connection: HTTPConnection) -> bool:
    """Check the bearer token's signature and expiry, for code that runs before dependencies."""
    context: AppContext = connection.app.state.context
    _, access_token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    try:
        decode_access_token(access_token, context.settings.jwt_secret)
    except UnauthorizedError:
        return False
    return True
