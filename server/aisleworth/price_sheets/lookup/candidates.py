"""Decides which listings get the slow checks: restriction, offers and FBA eligibility."""

from decimal import Decimal

from aisleworth.catalog.lookups.schemas import ProductDetail
from aisleworth.parameters.schemas import Parameters
from aisleworth.price_sheets.schemas import RowResult


def calculate_margin(
    product: ProductDetail, unit_cost: Decimal | None, parameters: Parameters
) -> Decimal | None:
    """Return price less fees and cost, or None if that is not positive or the rank is too high."""
    max_rank = parameters.max_rank_by_category.get(product.category or "", parameters.max_rank)
    if product.current_rank is None or product.current_rank > max_rank:
        return None
    if product.price is None or product.fee_estimate is None:
        return None
    margin = product.price - product.fee_estimate.total - (unit_cost or 0)
    return margin if margin > 0 else None


def calculate_check_priority(result: RowResult, parameters: Parameters) -> Decimal | None:
    """Return the row's best margin, 0 if only a failed price or fee needs a retry, or None."""
    margins = (
        calculate_margin(match.product, result.unit_cost, parameters) for match in result.matches
    )
    return max(filter(None, margins), default=Decimal(0) if has_failed_figures(result) else None)


def has_failed_figures(result: RowResult) -> bool:
    return any(
        match.product.price_status.failure or match.product.fee_status.failure
        for match in result.matches
    )
