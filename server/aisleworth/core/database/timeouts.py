"""Fails an HTTP request's statements when PostgreSQL stops answering.

A frozen PostgreSQL cannot enforce its own `statement_timeout`, and its host still answers TCP
keepalives, so only the client can end the wait. Background jobs have no timeout: their statements
can be long, and no user waits for them.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

import psycopg
from psycopg.abc import RV, PQGen

REQUEST_STATEMENT_TIMEOUT_SECONDS = 5

_timeout_seconds = ContextVar[float | None]("statement_timeout_seconds", default=None)


async def set_request_statement_timeout() -> None:
    """A dependency that applies REQUEST_STATEMENT_TIMEOUT_SECONDS to the current request."""
    _timeout_seconds.set(REQUEST_STATEMENT_TIMEOUT_SECONDS)


@contextmanager
def extend_statement_timeout(timeout_seconds: float) -> Iterator[None]:
    """Apply `timeout_seconds` to a request's statements in the block. A job still has none."""
    has_timeout = _timeout_seconds.get() is not None
    token = _timeout_seconds.set(timeout_seconds if has_timeout else None)
    try:
        yield
    finally:
        _timeout_seconds.reset(token)


class TimeoutConnection(psycopg.AsyncConnection):
    """A connection that closes itself and raises OperationalError when a statement times out."""

    async def wait(
        self,
        gen: PQGen[RV],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109 (the signature is psycopg's)
    ) -> RV:
        """Wait for PostgreSQL's response. psycopg calls this for every statement."""
        try:
            return await super().wait(gen, interval, timeout or _timeout_seconds.get())
        except psycopg.OperationalError:
            if self.info.transaction_status is psycopg.pq.TransactionStatus.ACTIVE:
                await self.close()
            raise
