"""The failures that all upstream HTTP calls have in common."""

import asyncio
from http import HTTPStatus
from typing import TypeVar

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError

Model = TypeVar("Model", bound=BaseModel)

logger = structlog.get_logger()


class UpstreamTimeoutError(UpstreamUnavailableError):
    """An upstream call did not finish in time."""


async def send_http_request(context: AppContext, request: httpx.Request) -> httpx.Response:
    """Return any response but a 429, or raise if there is none."""
    host = request.url.host
    timeout_seconds = context.settings.upstream_timeout_seconds
    try:
        # httpx's timeout applies to each read, so it does not bound a slowly arriving response.
        async with asyncio.timeout(timeout_seconds):
            response = await context.http_client.send(request)
    except (TimeoutError, httpx.TimeoutException) as error:
        raise UpstreamTimeoutError(f"{host} timed out after {timeout_seconds:g} s") from error
    except httpx.HTTPError as error:
        raise UpstreamUnavailableError(f"{host} is unreachable") from error
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise UpstreamRateLimitError(f"{host} throttled the request")
    return response


def parse_response(model: type[Model], body: bytes) -> Model:
    try:
        return model.model_validate_json(body)
    except ValidationError as error:
        path = error.errors()[0]["loc"]
        logger.error("upstream_response_invalid", model=model.__name__, path=path)
        raise UpstreamUnavailableError("The upstream response has an unexpected format") from error
