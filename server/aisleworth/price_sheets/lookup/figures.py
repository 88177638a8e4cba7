"""The first pass over a price sheet: listings, prices and fees for every row, in order."""

import asyncio
from collections import deque
from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing
from datetime import UTC, datetime

from aisleworth.catalog.lookups.figures import look_up_figures
from aisleworth.catalog.lookups.schemas import LookupOptions, ProductDetail
from aisleworth.catalog.restrictions.schemas import Restriction, RestrictionStatus
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.parameters.schemas import Parameters
from aisleworth.price_sheets.lookup.candidates import calculate_check_priority, has_failed_figures
from aisleworth.price_sheets.lookup.storage import RowUpdate
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.queries import select_rows
from aisleworth.price_sheets.reader.rows import RowParser
from aisleworth.price_sheets.reader.schemas import ParsedRow
from aisleworth.price_sheets.reader.tables import Row
from aisleworth.price_sheets.schemas import RowMatch, RowResult
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.schemas import SellerLinkStatus

# One of Amazon's batch calls.
CHUNK_SIZE = 20
# Chunks overlap, because one can wait 10 s for the offers of a product with no buy box.
CONCURRENT_CHUNK_COUNT = 10
# Above this failure ratio, the chunk is retried. Below it, the second pass retries the failed rows.
MAX_FAILURE_RATIO = 0.1
# Some listings fail in every call, so this attempt stores the chunk with any failure ratio.
MAX_CHUNK_ATTEMPT_COUNT = 3


async def generate_figure_chunks(
    context: AppContext, access: AmazonAccess, price_sheet: PriceSheetRecord, parameters: Parameters
) -> AsyncGenerator[list[RowUpdate]]:
    """Yield the results of the unprocessed rows of `price_sheet`, a chunk at a time."""
    attempt_count = price_sheet.attempt_count
    async with aclosing(_look_up_chunks(context, access, price_sheet)) as chunks:
        async for results in chunks:
            if attempt_count < MAX_CHUNK_ATTEMPT_COUNT:
                _check_failure_ratio(results)
            yield [RowUpdate(row, calculate_check_priority(row, parameters)) for row in results]
            # Only the first chunk can have had earlier attempts.
            attempt_count = 1


async def _look_up_chunks(
    context: AppContext, access: AmazonAccess, price_sheet: PriceSheetRecord
) -> AsyncGenerator[list[RowResult]]:
    """Look up several chunks concurrently, and yield their results in row order."""
    lookups: deque[asyncio.Task[list[RowResult]]] = deque()
    last_row_number = price_sheet.last_processed_row_number
    try:
        while rows := await _load_chunk(context, price_sheet, after_row_number=last_row_number):
            last_row_number = rows[-1].row_number
            lookups.append(asyncio.create_task(look_up_rows(context, access, rows)))
            if len(lookups) == CONCURRENT_CHUNK_COUNT:
                yield await lookups.popleft()
        while lookups:
            yield await lookups.popleft()
    finally:
        for lookup in lookups:
            lookup.cancel()
        await asyncio.gather(*lookups, return_exceptions=True)


async def look_up_rows(
    context: AppContext, access: AmazonAccess, rows: Sequence[ParsedRow]
) -> list[RowResult]:
    """Return the listings of each of `rows` with their prices and fees, and no other check."""
    codes = [code for row in rows for code in row.lookup_codes]
    products_by_code = await look_up_figures(context, access, codes=codes, options=LookupOptions())
    results = []
    for row in rows:
        products_by_asin = {
            product.asin: product for code in row.lookup_codes for product in products_by_code[code]
        }
        matches = [_build_unchecked_match(product) for product in products_by_asin.values()]
        values = dict(row) | {"matches": matches, "looked_up_at": datetime.now(UTC)}
        results.append(RowResult(**values))
    return results


def _build_unchecked_match(product: ProductDetail) -> RowMatch:
    restriction = Restriction(
        asin=product.asin,
        status=RestrictionStatus.UNKNOWN,
        checked_at=product.fetched_at,
        seller_link_status=SellerLinkStatus.LINKED,
    )
    return RowMatch(product=product, restriction=restriction)


async def _load_chunk(
    context: AppContext, price_sheet: PriceSheetRecord, *, after_row_number: int
) -> list[ParsedRow]:
    async with context.database() as session:
        records = await session.execute(
            select_rows(sheet_id=price_sheet.id)
            .where(PriceSheetRowRecord.row_number > after_row_number)
            .order_by(PriceSheetRowRecord.row_number)
            .limit(CHUNK_SIZE)
        )
    parser = RowParser(price_sheet.headers, price_sheet.column_mapping)
    return [parser.parse_row(Row(*record)) for record in records]


def _check_failure_ratio(results: Sequence[RowResult]) -> None:
    failure_count = sum(map(has_failed_figures, results))
    if failure_count > MAX_FAILURE_RATIO * CHUNK_SIZE:
        raise UpstreamUnavailableError(f"Prices or fees failed for {failure_count} rows of a chunk")
