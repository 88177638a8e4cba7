"""FBA storage and inbound placement, which Amazon's fee estimate omits."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from aisleworth.catalog.products.rate_models import SizeTierRecord
from aisleworth.catalog.products.schemas import StorageRates
from aisleworth.core.money import round_to_cents

CENTIMETERS_PER_INCH = Decimal("2.54")
KILOGRAMS_PER_POUND = Decimal("0.45359237")
CUBIC_INCHES_PER_CUBIC_FOOT = 12**3
CUBIC_CENTIMETERS_PER_CUBIC_METER = 100**3
STORAGE_RATE_PRECISION = Decimal("0.000001")


@dataclass(frozen=True)
class Package:
    # Longest first.
    sides: Sequence[Decimal]
    weight: Decimal


@dataclass(frozen=True)
class InventoryCosts:
    storage_rates: StorageRates
    placement_fee: Decimal


def calculate_inventory_costs(
    package: Package, tiers: Sequence[SizeTierRecord]
) -> InventoryCosts | None:
    """Return one unit's costs in the first tier that fits `package` (in inches and pounds)."""
    # Rounded, so that a metric size survives its conversion to inches and back.
    metric_package = Package(
        sides=[round(side * CENTIMETERS_PER_INCH, 2) for side in package.sides],
        weight=round(package.weight * KILOGRAMS_PER_POUND, 3),
    )
    for tier in tiers:
        tier_package = metric_package if tier.is_metric else package
        if _fits_tier(tier_package, tier):
            return InventoryCosts(
                _calculate_storage_rates(tier_package, tier),
                _calculate_placement_fee(tier_package, tier),
            )
    return None


def _fits_tier(package: Package, tier: SizeTierRecord) -> bool:
    longest, median, shortest = package.sides
    values_and_limits = (
        (longest, tier.max_longest_side),
        (median, tier.max_median_side),
        (shortest, tier.max_shortest_side),
        (longest + 2 * (median + shortest), tier.max_length_plus_girth),
        (_calculate_billable_weight(package, tier), tier.max_weight),
    )
    return all(limit is None or value <= limit for value, limit in values_and_limits)


def _calculate_billable_weight(package: Package, tier: SizeTierRecord) -> Decimal:
    if tier.dimensional_weight_divisor is None:
        return package.weight
    volume = math.prod(max(side, tier.min_billable_side) for side in package.sides)
    return max(package.weight, volume / tier.dimensional_weight_divisor)


def _calculate_storage_rates(package: Package, tier: SizeTierRecord) -> StorageRates:
    unit = CUBIC_CENTIMETERS_PER_CUBIC_METER if tier.is_metric else CUBIC_INCHES_PER_CUBIC_FOOT
    volume = Decimal(math.prod(package.sides)) / unit
    return StorageRates(
        january_to_september=(volume * tier.storage_rate).quantize(STORAGE_RATE_PRECISION),
        october_to_december=(volume * tier.peak_storage_rate).quantize(STORAGE_RATE_PRECISION),
    )


def _calculate_placement_fee(package: Package, tier: SizeTierRecord) -> Decimal:
    """Return the middle of the fee range for the package's weight, or zero if there is none."""
    weight = _calculate_billable_weight(package, tier)
    fee = next((fee for fee in tier.placement_fees if weight <= fee.max_weight), None)
    return round_to_cents((fee.min_fee + fee.max_fee) / 2) if fee else Decimal(0)
