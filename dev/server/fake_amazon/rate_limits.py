"""Amazon's published usage plans, kept apart from the server's limiter in order to check it."""

import time
from dataclasses import dataclass


@dataclass(frozen=True)
class UsagePlan:
    rate_per_second: float
    burst: int


USAGE_PLANS = {
    "searchCatalogItems": UsagePlan(2, 2),
    "getCatalogItem": UsagePlan(2, 2),
    "getItemOffers": UsagePlan(0.5, 1),
    "getCompetitivePricing": UsagePlan(0.5, 1),
    "getItemOffersBatch": UsagePlan(0.1, 1),
    "getMyFeesEstimateForASIN": UsagePlan(1, 2),
    "getMyFeesEstimates": UsagePlan(0.5, 1),
    "getListingsRestrictions": UsagePlan(5, 10),
    "getItemEligibilityPreview": UsagePlan(1, 1),
    "listTransactions": UsagePlan(0.5, 10),
    "getInventorySummaries": UsagePlan(2, 2),
}


@dataclass
class Bucket:
    token_count: float
    refilled_at: float


class RateLimitBuckets:
    """One token bucket per seller and operation."""

    def __init__(self) -> None:
        self._buckets: dict[tuple[str, str], Bucket] = {}

    def try_acquire_token(self, seller_id: str, operation: str) -> bool:
        plan = USAGE_PLANS[operation]
        now = time.monotonic()
        bucket = self._buckets.setdefault((seller_id, operation), Bucket(plan.burst, now))
        refill_count = (now - bucket.refilled_at) * plan.rate_per_second
        bucket.token_count = min(plan.burst, bucket.token_count + refill_count)
        bucket.refilled_at = now
        if bucket.token_count < 1:
            return False
        bucket.token_count -= 1
        return True
