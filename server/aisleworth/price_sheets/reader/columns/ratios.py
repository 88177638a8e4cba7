"""Ranges of the ratio between two amounts, for comparing one column with another."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

MIN_AGREEING_ROW_SHARE = 0.6


@dataclass(frozen=True)
class RatioRange:
    low: float
    high: float

    def __contains__(self, ratio: float | Decimal) -> bool:
        return self.low <= ratio <= self.high


MUCH_LOWER = RatioRange(0, 0.15)
LOWER = RatioRange(0, 0.99)
# Allows for an amount that was rounded to cents.
EQUAL = RatioRange(0.98, 1.02)
SIMILAR = RatioRange(0.6, 1.4)
NOT_LOWER = RatioRange(0.99, math.inf)
MUCH_HIGHER = RatioRange(1.4, math.inf)


def is_ratio_within(
    numerators: Sequence[float], denominators: Sequence[float], ratio_range: RatioRange
) -> bool:
    """Return whether the ratio is in `ratio_range` for most rows where neither value is 0."""
    low, high = ratio_range.low, ratio_range.high
    ratios = list(filter(None, divide_amounts(numerators, denominators)))
    return sum(low <= ratio <= high for ratio in ratios) > MIN_AGREEING_ROW_SHARE * len(ratios)


def divide_amounts(amounts: Sequence[float], divisors: Sequence[float]) -> list[float]:
    """Divide row by row. A divisor of 0 means unknown, and gives 0."""
    return [
        amount / divisor if divisor else 0
        for amount, divisor in zip(amounts, divisors, strict=True)
    ]


def is_multiple_of(
    totals: Sequence[float],
    unit_amounts: Sequence[float],
    unit_counts: Sequence[int],
    ratio_range: RatioRange = EQUAL,
) -> bool:
    """Return whether `totals` is `unit_amounts` times `unit_counts` in most multi-unit rows."""
    divisors = [unit_count if unit_count > 1 else 0 for unit_count in unit_counts]
    return is_ratio_within(divide_amounts(totals, divisors), unit_amounts, ratio_range)
