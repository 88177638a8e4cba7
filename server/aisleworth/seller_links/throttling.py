"""How callers share one credential's Amazon rate limits."""

from dataclasses import dataclass, replace
from enum import Enum, auto
from uuid import UUID

from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import TokenBucket
from aisleworth.integrations.amazon.operations import Operation

# The fraction of the operator's rate that one user may reserve.
OPERATOR_SHARE_PER_USER = 0.5


class Priority(Enum):
    INTERACTIVE = auto()
    BATCH = auto()
    BACKGROUND = auto()


MAX_WAIT_SECONDS = {Priority.INTERACTIVE: 5, Priority.BATCH: 15, Priority.BACKGROUND: 60}


@dataclass(frozen=True)
class Throttle:
    """A `seller_id` of None means the operator's credential, which all unlinked users share."""

    context: AppContext
    seller_id: str | None
    user_id: UUID | None
    priority: Priority

    async def acquire_token(self, operation: Operation) -> None:
        bucket = self.build_bucket(operation)
        max_wait_seconds = MAX_WAIT_SECONDS[self.priority]
        if self.priority is Priority.BACKGROUND:
            # Treating the same bucket as half its size leaves the other half for live scans.
            half_bucket = replace(bucket, burst=max(1, bucket.burst // 2))
            await half_bucket.acquire_at_low_priority(max_wait_seconds=max_wait_seconds)
        elif self.seller_id or await self._try_acquire_user_share(bucket):
            await bucket.acquire(max_wait_seconds=max_wait_seconds)
        else:
            # Past their share, a user gets only the tokens that nobody else has reserved.
            await bucket.acquire_at_low_priority(max_wait_seconds=max_wait_seconds)

    def build_bucket(self, operation: Operation) -> TokenBucket:
        rate_factor = self.context.settings.amazon_rate_limit_factor
        return TokenBucket(
            self.context.autocommit_database,
            key=f"amazon:{self.seller_id or ''}:{operation.name}",
            rate_per_second=operation.rate_per_second * rate_factor,
            burst=operation.burst,
        )

    async def _try_acquire_user_share(self, operator_bucket: TokenBucket) -> bool:
        user_bucket = replace(
            operator_bucket,
            key=f"{operator_bucket.key}:{self.user_id}",
            rate_per_second=operator_bucket.rate_per_second * OPERATOR_SHARE_PER_USER,
        )
        return await user_bucket.try_acquire()
