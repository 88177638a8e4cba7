"""Token buckets that all server processes share, each held in one PostgreSQL row.

A row stores only the time at which its bucket is full again (the generic cell rate algorithm).
Taking a token moves that time forward by one refill interval, in one statement, and the caller
then sleeps without a connection. All times come from the database's clock.
"""

import asyncio
import time
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Interval, bindparam, delete, func, select, type_coerce, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base, Database
from aisleworth.core.encryption import hash_token
from aisleworth.core.errors import UpstreamRateLimitError


class TokenBucketRecord(Base):
    __tablename__ = "token_buckets"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    # Hashed, because keys contain user and seller ids and can remain after an account's deletion.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    full_at: Mapped[datetime]


_TIME_UNTIL_FULL = type_coerce(TokenBucketRecord.full_at - func.now(), Interval)
_REFILL_INTERVAL = bindparam("refill_interval", type_=Interval)
# Takes a token, unless the bucket is further than `max_time_until_full` from being full.
_TAKE_TOKEN = (
    insert(TokenBucketRecord)
    .values(key_hash=bindparam("hash"), full_at=func.now() + _REFILL_INTERVAL)
    .on_conflict_do_update(
        index_elements=[TokenBucketRecord.key_hash],
        set_={"full_at": func.greatest(TokenBucketRecord.full_at, func.now()) + _REFILL_INTERVAL},
        where=bindparam("max_time_until_full", type_=Interval) >= _TIME_UNTIL_FULL,
    )
    .returning(_TIME_UNTIL_FULL)
    .execution_options(dml_strategy="raw")
)


class RateLimitExceededError(UpstreamRateLimitError):
    def __init__(self, max_wait_seconds: float) -> None:
        super().__init__(f"The upstream rate limit allows no call within {max_wait_seconds:g} s")


@dataclass(frozen=True)
class TokenBucket:
    """Allows `burst` calls at once, and `rate_per_second` calls on average."""

    database: Database
    key: str
    rate_per_second: float
    burst: int

    async def try_acquire(self) -> bool:
        """Take a token if one is available now."""
        return await self._reserve_token(max_wait_seconds=0) is not None

    async def acquire(self, *, max_wait_seconds: float) -> None:
        """Reserve the next token and wait for it. A longer wait is refused at once."""
        wait_seconds = await self._reserve_token(max_wait_seconds=max_wait_seconds)
        if wait_seconds is None:
            raise RateLimitExceededError(max_wait_seconds)
        await asyncio.sleep(wait_seconds)

    async def acquire_at_low_priority(self, *, max_wait_seconds: float) -> None:
        """Wait for a token without reserving it, so that callers of `acquire` go first."""
        deadline = time.monotonic() + max_wait_seconds
        while not await self.try_acquire():
            wait_seconds = await self.estimate_wait_seconds()
            if time.monotonic() + wait_seconds > deadline:
                raise RateLimitExceededError(max_wait_seconds)
            await asyncio.sleep(wait_seconds)

    async def postpone(self, seconds: float) -> None:
        """Make every later token available `seconds` later."""
        async with self.database.begin() as session:
            await session.execute(
                update(TokenBucketRecord)
                .filter_by(key_hash=hash_token(self.key))
                .values(full_at=TokenBucketRecord.full_at + timedelta(seconds=seconds))
            )

    async def estimate_wait_seconds(self) -> float:
        """Return the seconds until the next token is available, without taking it."""
        statement = select(_TIME_UNTIL_FULL).where(
            TokenBucketRecord.key_hash == hash_token(self.key)
        )
        async with self.database() as session:
            time_until_full = await session.scalar(statement) or timedelta()
        return self._calculate_wait_seconds(
            max(time_until_full, timedelta()) + self._refill_interval
        )

    @property
    def _refill_interval(self) -> timedelta:
        return timedelta(seconds=1 / self.rate_per_second)

    def _calculate_wait_seconds(self, time_until_full: timedelta) -> float:
        return max(0, (time_until_full - self.burst * self._refill_interval).total_seconds())

    async def _reserve_token(self, *, max_wait_seconds: float) -> float | None:
        """Return the seconds until the reserved token is usable, or None if none was reserved."""
        interval = self._refill_interval
        max_time_until_full = (self.burst - 1) * interval + timedelta(seconds=max_wait_seconds)
        parameters = {
            "hash": hash_token(self.key),
            "refill_interval": interval,
            "max_time_until_full": max_time_until_full,
        }
        async with self.database.begin() as session:
            time_until_full = await session.scalar(_TAKE_TOKEN, parameters)
        return None if time_until_full is None else self._calculate_wait_seconds(time_until_full)


async def purge_full_buckets(database: Database) -> None:
    """Delete the rows of full buckets, which behave exactly like missing rows."""
    async with database.begin() as session:
        await session.execute(
            delete(TokenBucketRecord).where(TokenBucketRecord.full_at <= func.now())
        )
