"""Stores a chunk of results and the price sheet's progress in one transaction."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Database
from aisleworth.price_sheets.lookup.queue import CLAIM_DURATION, lock_claimed_price_sheet
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.schemas import PriceSheetStatus, RowResult

MAX_CANDIDATES_WITHOUT_COST = 500


@dataclass(frozen=True)
class RowUpdate:
    result: RowResult
    check_priority: Decimal | None
    check_attempt_count: int = 0


async def store_chunk(
    database: Database,
    claimed: PriceSheetRecord,
    row_updates: Sequence[RowUpdate],
    *,
    seconds_per_row: float,
) -> PriceSheetRecord:
    """Store `row_updates`, renew the claim and return the updated price sheet."""
    async with database.begin() as session:
        record = await lock_claimed_price_sheet(session, claimed)
        await _update_rows(session, record, row_updates)
        if record.has_all_figures:
            record.checked_row_count += sum(row.check_priority is None for row in row_updates)
            remaining_row_count = record.candidate_row_count - record.checked_row_count
        else:
            record.last_processed_row_number = row_updates[-1].result.row_number
            record.processed_row_count += len(row_updates)
            remaining_row_count = record.row_count - record.processed_row_count
            if remaining_row_count == 0:
                record.candidate_row_count = await _limit_candidates(session, record)
                record.status = PriceSheetStatus.QUEUED
        record.remaining_seconds = math.ceil(remaining_row_count * seconds_per_row) or None
        record.attempt_count = 0
        record.due_at = datetime.now(UTC) + CLAIM_DURATION
        if record.has_all_figures and record.checked_row_count == record.candidate_row_count:
            record.stop_lookup(PriceSheetStatus.COMPLETED)
    return record


async def _update_rows(
    session: AsyncSession, record: PriceSheetRecord, row_updates: Sequence[RowUpdate]
) -> None:
    await session.execute(
        update(PriceSheetRowRecord),
        [
            {
                "sheet_id": record.id,
                "row_number": row.result.row_number,
                "result": row.result,
                "result_revision": revision,
                "has_cost": row.result.unit_cost is not None,
                "check_priority": row.check_priority,
                "check_attempt_count": row.check_attempt_count,
            }
            for revision, row in enumerate(row_updates, start=record.result_revision + 1)
        ],
    )
    record.result_revision += len(row_updates)


async def _limit_candidates(session: AsyncSession, record: PriceSheetRecord) -> int:
    """Keep only the best candidates among rows without a cost, and return the candidate count."""
    candidates = (
        select(PriceSheetRowRecord.row_number)
        .filter_by(sheet_id=record.id)
        .where(PriceSheetRowRecord.check_priority.is_not(None))
    )
    excess_candidates = (
        candidates.filter_by(has_cost=False)
        .order_by(PriceSheetRowRecord.check_priority.desc(), PriceSheetRowRecord.row_number)
        .offset(MAX_CANDIDATES_WITHOUT_COST)
    )
    await session.execute(
        update(PriceSheetRowRecord)
        .filter_by(sheet_id=record.id)
        .where(PriceSheetRowRecord.row_number.in_(excess_candidates))
        .values(check_priority=None)
    )
    result = await session.execute(select(func.count()).select_from(candidates.subquery()))
    return result.scalar_one()
