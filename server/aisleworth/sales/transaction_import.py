"""Reads a seller's transactions from Amazon, one time window and one page at a time.

Each page is stored in one database transaction with the position after it, so an interrupted
import resumes at the next page.
"""

from datetime import datetime, timedelta

from aisleworth.integrations.amazon.errors import InternalFailureError, RequestRejectedError
from aisleworth.integrations.amazon.operations import AmazonApi
from aisleworth.integrations.amazon.transactions import fetch_transaction_page
from aisleworth.sales.claims import ImportClaim
from aisleworth.sales.imports import HISTORY_DURATION, MAX_WINDOW_DAYS
from aisleworth.sales.models import SalesImportRecord
from aisleworth.sales.storage import store_transactions

# Amazon refuses dates under two minutes old. The rest allows for a difference between clocks.
MIN_TRANSACTION_AGE = timedelta(minutes=2, seconds=10)
# Amazon can list an order 48 hours after its posted date.
OVERLAP = timedelta(days=3)


async def import_transactions(api: AmazonApi, claim: ImportClaim) -> None:
    """Store every transaction from the saved position until the time of `claim`."""
    end = claim.claimed_at - MIN_TRANSACTION_AGE
    async with claim.begin_write() as (_, record):
        if record.next_token is None:
            # After a link was expired for years, Amazon would refuse the saved start.
            record.window_start = max(record.window_start, end - HISTORY_DURATION)
    while record.window_start < end:
        try:
            record = await _import_next_page(api, claim, record, end)
        except InternalFailureError:
            # Amazon fails on some windows that hold too many transactions.
            if record.window_day_count == 1:
                raise
            record = await _restart_window(claim, day_count=record.window_day_count // 2)
        except RequestRejectedError:
            # The saved token can expire while the import is interrupted.
            if record.next_token:
                await _restart_window(claim, day_count=record.window_day_count)
            raise
    async with claim.begin_write() as (_, record):
        record.window_start = end - OVERLAP


async def _import_next_page(
    api: AmazonApi, claim: ImportClaim, position: SalesImportRecord, end: datetime
) -> SalesImportRecord:
    window_end = position.window_end or min(
        position.window_start + timedelta(days=position.window_day_count), end
    )
    page = await fetch_transaction_page(
        api,
        posted_after=position.window_start,
        posted_before=window_end,
        next_token=position.next_token,
    )
    async with claim.begin_write() as (session, record):
        record.transaction_count += await store_transactions(
            session, user_id=claim.user_id, transactions=page.transactions
        )
        record.next_token = page.next_token
        record.window_end = window_end if page.next_token else None
        if page.next_token is None:
            record.window_start = window_end
            record.window_day_count = min(record.window_day_count * 2, MAX_WINDOW_DAYS)
            record.failure_count = 0
    return record


async def _restart_window(claim: ImportClaim, *, day_count: int) -> SalesImportRecord:
    async with claim.begin_write() as (_, record):
        record.window_day_count = day_count
        record.window_end = record.next_token = None
    return record
