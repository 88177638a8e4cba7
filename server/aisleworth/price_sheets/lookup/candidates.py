"""Decides which listings get the slow checks: restriction, offers and FBA eligibility."""

from decimal import Decimal

from aisleworth.catalog.lookups.schemas import ProductDetail
from aisleworth.parameters.schemas import Parameters
from aisleworth.price_sheets.schemas import RowResult


def calculate_margin(
    product: ProductDetail, unit_cost: Decimal | None, parameters: Parameters
) -> Decimal | None:
    """Return price less fees and cost, or None if that is not positive or the rank is too high.

    A listing that has no offers or no fee estimate is not a Skip. It gets 0, to be checked last.
    """
    if not parameters.is_within_max_rank(product.current_rank, product.category):
        return None
    if _has_failed_figure(product):
        return None
    if product.price is None or product.fee_estimate is None:
        return Decimal(0)
    margin = product.price - product.fee_estimate.total - (unit_cost or 0)
    return margin if margin > 0 else None


def calculate_check_priority(result: RowResult, parameters: Parameters) -> Decimal | None:
    """Return the row's best margin, 0 if only a failed price or fee needs a retry, or None."""
    margins = (
        margin
        for match in result.matches
        if (margin := calculate_margin(match.product, result.unit_cost, parameters)) is not None
    )
    return max(margins, default=Decimal(0) if has_failed_figures(result) else None)


def has_failed_figures(result: RowResult) -> bool:
    return any(_has_failed_figure(match.product) for match in result.matches)


def _has_failed_figure(product: ProductDetail) -> bool:
    return bool(product.price_status.failure or product.fee_status.failure)
