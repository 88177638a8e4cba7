"""How callers share one credential's Amazon rate limits."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import IntEnum, auto
from uuid import UUID

from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import TokenBucket
from aisleworth.integrations.amazon.operations import Operation

# The fraction of the operator's rate that one user may reserve.
OPERATOR_SHARE_PER_USER = 0.5


class Priority(IntEnum):
    """A call's priority, highest first: a single scan, a batch of scans, or a job."""

    INTERACTIVE = auto()
    BATCH = auto()
    BACKGROUND = auto()


MAX_WAIT_SECONDS = {Priority.INTERACTIVE: 5, Priority.BATCH: 15, Priority.BACKGROUND: 60}


@dataclass(frozen=True)
class Throttle:
    """Waits for the rate limits of `seller_id`, or for the operator's if it is None."""

    context: AppContext
    seller_id: str | None
    user_id: UUID | None
    priority: Priority

    async def acquire_token(self, operation: Operation) -> None:
        """Wait until `operation` may be called, or raise if that is too long for the priority."""
        bucket = self.build_bucket(operation)
        max_wait_seconds = MAX_WAIT_SECONDS[self.priority]
        if self.priority is Priority.BACKGROUND:
            # A job may use only half of the bucket's burst. The rest is kept for live scans.
            half_bucket = replace(bucket, burst=max(1, bucket.burst // 2))
            await half_bucket.acquire_at_low_priority(max_wait_seconds=max_wait_seconds)
        elif await self._try_acquire_user_share(bucket):
            await bucket.acquire(max_wait_seconds=max_wait_seconds)
        else:
            # Past their share, a user gets only the tokens that nobody else has reserved.
            await bucket.acquire_at_low_priority(max_wait_seconds=max_wait_seconds)

    async def acquire_first_token(self, operations: Sequence[Operation]) -> Operation:
        """Acquire a token for whichever of `operations` has one soonest, and return that one.

        If several have a token now, the first of them is chosen.
        """
        soonest_operation = operations[0]
        if len(operations) > 1:
            wait_seconds: dict[Operation, float] = {}
            for operation in operations:
                bucket = self.build_bucket(operation)
                if await bucket.try_acquire():
                    return operation
                wait_seconds[operation] = await bucket.estimate_wait_seconds()
            soonest_operation = min(operations, key=lambda operation: wait_seconds[operation])
        await self.acquire_token(soonest_operation)
        return soonest_operation

    def build_bucket(self, operation: Operation) -> TokenBucket:
        rate_factor = self.context.settings.amazon_rate_limit_factor
        return TokenBucket(
            self.context.autocommit_database,
            key=f"amazon:{self.seller_id or ''}:{operation.name}",
            rate_per_second=operation.rate_per_second * rate_factor,
            burst=operation.burst,
        )

    async def _try_acquire_user_share(self, bucket: TokenBucket) -> bool:
        """Return whether the user is within their share. Only the operator's rate is shared."""
        if self.seller_id or self.user_id is None:
            return True
        user_bucket = replace(
            bucket,
            key=f"{bucket.key}:{self.user_id}",
            rate_per_second=bucket.rate_per_second * OPERATOR_SHARE_PER_USER,
        )
        return await user_bucket.try_acquire()
