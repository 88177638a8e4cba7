"""Bounds the total duration of a request that calls Amazon or eBay.

Each rate limiter wait and each call has a limit of its own, but their sum can exceed the app's
request timeout, which the app reports as being offline.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Depends, Request

from aisleworth.core.errors import UpstreamUnavailableError

# The app's timeouts are 15 s and, for a batch, 60 s. The difference is left for its network.
DEFAULT_DEADLINE_SECONDS = 12
DEADLINE_SECONDS_BY_PATH = {"/products/batch": 55}


async def _enforce_deadline(request: Request) -> AsyncIterator[None]:
    deadline_seconds = DEADLINE_SECONDS_BY_PATH.get(request.url.path, DEFAULT_DEADLINE_SECONDS)
    try:
        async with asyncio.timeout(deadline_seconds):
            yield
    except TimeoutError as error:
        raise UpstreamUnavailableError(
            f"The upstream calls did not finish within {deadline_seconds} s"
        ) from error


# The "function" scope ends before the response is sent, so a slow download does not count.
UPSTREAM_DEADLINE = Depends(_enforce_deadline, scope="function")
