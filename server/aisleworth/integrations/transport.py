"""Sends upstream HTTP requests, parses their responses, and raises typed errors."""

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
    """Send `request` and return its response. A timeout, a network error or a 429 raises."""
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
    """Parse the JSON `body` as `model`, or raise UpstreamUnavailableError."""
    try:
        return model.model_validate_json(body)
    except ValidationError as error:
        path = error.errors()[0]["loc"]
        logger.error("upstream_response_invalid", model=model.__name__, path=path)
        raise UpstreamUnavailableError("The upstream response has an unexpected format") from error
