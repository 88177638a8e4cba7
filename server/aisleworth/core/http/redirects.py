"""Returns a browser to the app at the end of a sign-in or a seller link."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi.responses import RedirectResponse

from aisleworth.core.errors import InvalidInputError
from aisleworth.core.settings import Settings


def check_redirect_uri(settings: Settings, redirect_uri: str) -> None:
    if redirect_uri not in settings.redirect_uris:
        raise InvalidInputError("redirectUri: Value is not one of the server's REDIRECT_URIS")


def build_app_redirect(redirect_uri: str, **query: str) -> RedirectResponse:
    return RedirectResponse(
        f"{redirect_uri}?{urlencode(query)}",
        # 303 also turns a provider's form POST into a GET.
        status_code=HTTPStatus.SEE_OTHER,
        headers={"Referrer-Policy": "no-referrer"},
    )
