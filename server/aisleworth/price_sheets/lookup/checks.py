"""The second pass over a price sheet: restriction, offers and eligibility, best rows first."""

from collections.abc import AsyncGenerator, Mapping, Sequence
from datetime import UTC, datetime

from sqlalchemy import select

from aisleworth.catalog.lookups.checks import check_products
from aisleworth.catalog.lookups.schemas import ProductChecks
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.parameters.schemas import Parameters
from aisleworth.price_sheets.lookup.candidates import calculate_margin, has_failed_figures
from aisleworth.price_sheets.lookup.figures import look_up_rows
from aisleworth.price_sheets.lookup.storage import RowUpdate
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.schemas import RowMatch, RowResult
from aisleworth.seller_links.access import AmazonAccess

# Amazon answers one eligibility call a second.
CHUNK_SIZE = 10
MAX_CHECK_ATTEMPT_COUNT = 5


async def generate_check_chunks(
    context: AppContext, access: AmazonAccess, price_sheet: PriceSheetRecord, parameters: Parameters
) -> AsyncGenerator[list[RowUpdate]]:
    """Yield the checked candidate rows, a chunk at a time. Store each before taking the next."""
    while rows := await _load_chunk(context, price_sheet):
        results = await _retry_failed_figures(context, access, [row.result for row in rows])
        products = [
            match.product
            for result in results
            for match in result.matches
            if calculate_margin(match.product, result.unit_cost, parameters) is not None
        ]
        checks_by_asin = await check_products(context, access, products=products)
        row_updates = [
            _build_row_update(row, _apply_checks(result, checks_by_asin))
            for row, result in zip(rows, results, strict=True)
        ]
        yield row_updates
        if all(row.check_priority is not None for row in row_updates):
            raise UpstreamUnavailableError("A check failed for every row of a chunk")


async def _load_chunk(context: AppContext, price_sheet: PriceSheetRecord) -> list[RowUpdate]:
    """Load the best rows that are waiting for checks. Those with failed attempts come last."""
    priority = PriceSheetRowRecord.check_priority
    attempt_count = PriceSheetRowRecord.check_attempt_count
    async with context.database() as session:
        records = await session.execute(
            select(PriceSheetRowRecord.result, priority, attempt_count)
            .filter_by(sheet_id=price_sheet.id)
            .where(priority.is_not(None))
            .order_by(attempt_count, PriceSheetRowRecord.has_cost.desc(), priority.desc())
            .limit(CHUNK_SIZE)
        )
    return [RowUpdate(**record) for record in records.mappings()]


async def _retry_failed_figures(
    context: AppContext, access: AmazonAccess, results: Sequence[RowResult]
) -> list[RowResult]:
    failed_results = [result for result in results if has_failed_figures(result)]
    retried_results = await look_up_rows(context, access, failed_results)
    results_by_row_number = {result.row_number: result for result in [*results, *retried_results]}
    return list(results_by_row_number.values())


def _apply_checks(result: RowResult, checks_by_asin: Mapping[str, ProductChecks]) -> RowResult:
    matches = [
        _build_checked_match(match, checks_by_asin[match.product.asin])
        if match.product.asin in checks_by_asin
        else match
        for match in result.matches
    ]
    return result.model_copy(update={"matches": matches, "looked_up_at": datetime.now(UTC)})


def _build_checked_match(match: RowMatch, checks: ProductChecks) -> RowMatch:
    offers = {"offer_summary": checks.offer_summary, "offers_status": checks.offers_status}
    return RowMatch(
        product=match.product.model_copy(update=offers),
        restriction=checks.restriction,
        eligibility=checks.eligibility,
        eligibility_status=checks.eligibility_status,
    )


def _build_row_update(row: RowUpdate, result: RowResult) -> RowUpdate:
    """Count the attempt, and keep the row's priority only if it is to be tried again."""
    attempt_count = row.check_attempt_count + 1
    has_failed = has_failed_figures(result) or any(map(_has_failed_check, result.matches))
    should_retry = has_failed and attempt_count < MAX_CHECK_ATTEMPT_COUNT
    return RowUpdate(result, row.check_priority if should_retry else None, attempt_count)


def _has_failed_check(match: RowMatch) -> bool:
    statuses = (match.restriction, match.product.offers_status, match.eligibility_status)
    return any(status.failure for status in statuses)
