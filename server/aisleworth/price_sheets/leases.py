"""Leases give each active price sheet to one server process at a time.

A process that dies or fails stops renewing its lease, and the sheet is then claimed again. Every
write of the job goes through `update_leased_sheet`, so a former holder can store nothing. The
leases of `core.leases` give no such guarantee, and cannot be renewed.
"""

import asyncio
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from aisleworth.core.database.engine import Database
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.price_sheets.models import ACTIVE_STATUSES, PriceSheetRecord
from aisleworth.price_sheets.schemas import PriceSheetStatus

LEASE_DURATION = timedelta(seconds=15)
LEASE_RENEWAL_INTERVAL_SECONDS = 3
# A retry waits for the lease to expire, so this tolerates an outage of at least five minutes.
MAX_RETRY_COUNT = 20


class LeaseLostError(Exception):
    """The sheet was cancelled, deleted, or claimed by another process."""


async def claim_sheet(database: Database) -> PriceSheetRecord | None:
    """Lease the sheet that has waited longest, unless its seller has an earlier active sheet."""
    earlier_sheet = aliased(PriceSheetRecord)
    has_earlier_sheet = exists().where(
        earlier_sheet.user_id == PriceSheetRecord.user_id,
        earlier_sheet.status.in_(ACTIVE_STATUSES),
        earlier_sheet.started_at < PriceSheetRecord.started_at,
    )
    is_unleased = or_(
        PriceSheetRecord.status == PriceSheetStatus.QUEUED,
        PriceSheetRecord.lease_expires_at < func.now(),
    )
    async with database.begin() as session:
        sheet = await session.scalar(
            select(PriceSheetRecord)
            .where(PriceSheetRecord.status.in_(ACTIVE_STATUSES), is_unleased, ~has_earlier_sheet)
            .order_by(PriceSheetRecord.lease_expires_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if sheet is None:
            return None
        await publish_change(session, user_id=sheet.user_id, topic=Topic.PRICE_SHEETS)
        if sheet.status is PriceSheetStatus.RUNNING:
            sheet.retry_count += 1
        if sheet.retry_count > MAX_RETRY_COUNT:
            sheet.status = PriceSheetStatus.FAILED
            return None
        sheet.status = PriceSheetStatus.RUNNING
        sheet.lease_id = uuid4()
        sheet.lease_expires_at = func.now() + LEASE_DURATION
        return sheet


async def update_leased_sheet(
    session: AsyncSession, sheet: PriceSheetRecord, **values: object
) -> PriceSheetRecord:
    """Write `values` and renew the lease of `sheet`, or raise LeaseLostError."""
    updated_sheet: PriceSheetRecord | None = await session.scalar(
        update(PriceSheetRecord)
        .filter_by(id=sheet.id, lease_id=sheet.lease_id, status=PriceSheetStatus.RUNNING)
        .values(lease_expires_at=func.now() + LEASE_DURATION, **values)
        .returning(PriceSheetRecord)
    )
    if updated_sheet is None:
        raise LeaseLostError
    return updated_sheet


async def renew_lease_periodically(database: Database, sheet: PriceSheetRecord) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_INTERVAL_SECONDS)
        async with database.begin() as session:
            await update_leased_sheet(session, sheet)
