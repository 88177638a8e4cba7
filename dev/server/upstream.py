"""Behavior common to the fake services: error responses, call counts, latency and faults."""

import asyncio
from collections.abc import Mapping

from dev.server.credentials import CLIENT_ID, CLIENT_SECRET
from dev.server.state import DevState

JsonObject = dict[str, object]

# Longer than any timeout of the server's HTTP clients.
TIMEOUT_DELAY_SECONDS = 60


class FakeServiceError(Exception):
    """Becomes a JSON response with `body`, which is in the imitated vendor's format."""

    def __init__(self, status_code: int, body: Mapping[str, object]) -> None:
        super().__init__(status_code, body)
        self.status_code = status_code
        self.body = body


class OAuthError(FakeServiceError):
    def __init__(self, error: str, description: str) -> None:
        status_code = 401 if error == "invalid_client" else 400
        super().__init__(status_code, {"error": error, "error_description": description})


def verify_client(client_id: str, client_secret: str) -> None:
    if (client_id, client_secret) != (CLIENT_ID, CLIENT_SECRET):
        raise OAuthError("invalid_client", "Client authentication failed")


async def simulate_call(
    state: DevState, operation: str, rate_limit_error: FakeServiceError
) -> None:
    """Count a call to `operation` and apply the latency, timeout, 429 and 500 switches."""
    state.call_counts[operation] += 1
    switches = state.switches
    await asyncio.sleep(switches.upstream_latency_ms / 1000)
    if switches.failing_operations and operation not in switches.failing_operations:
        return
    if switches.upstream_timeout:
        await asyncio.sleep(TIMEOUT_DELAY_SECONDS)
    if switches.upstream_429:
        raise rate_limit_error
    if switches.upstream_500:
        raise FakeServiceError(500, {"errors": [{"message": "An internal error occurred."}]})
