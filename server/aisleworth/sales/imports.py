"""Requests an import and reports its state. `sales.jobs` runs it."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Database
from aisleworth.sales.models import SalesImportRecord
from aisleworth.sales.schemas import ImportStatus, SalesImport
from aisleworth.seller_links.models import SellerLinkRecord

# The maximum number of days in 18 months.
HISTORY_DURATION = timedelta(days=550)
# Amazon allows 180 days. A shorter window reports progress more often, and five cover the history.
MAX_WINDOW_DAYS = 120


def get_import_status(
    link: SellerLinkRecord | None, sales_import: SalesImportRecord | None
) -> ImportStatus:
    """Return the status that the user sees. A new link counts as running until the job sees it."""
    if link is None:
        return ImportStatus.UNLINKED
    if link.encrypted_refresh_token is None:
        return ImportStatus.RELINK_REQUIRED
    if sales_import is None or sales_import.requested_at < link.linked_at:
        return ImportStatus.RUNNING
    return sales_import.status


async def get_import(database: Database, *, user_id: UUID) -> SalesImport:
    """Return the status and progress of the user's import."""
    async with database() as session:
        link = await session.scalar(select(SellerLinkRecord).filter_by(user_id=user_id))
        record = await session.get(SalesImportRecord, user_id)
    status = get_import_status(link, record)
    if record is None:
        return SalesImport(status=status)
    progress = (record.window_start - record.history_start) / HISTORY_DURATION
    return SalesImport(
        status=status,
        time_zone=record.time_zone,
        progress_percent=100 if record.imported_at else min(int(progress * 100), 99),
        transaction_count=record.transaction_count,
        imported_at=record.imported_at,
        inventory_imported_at=record.inventory_imported_at,
    )


async def request_import(
    database: Database, *, user_id: UUID, time_zone: str | None = None
) -> None:
    """Make the user's import run now, or again after the current run. Does nothing if unlinked."""
    now = datetime.now(UTC)
    async with database.begin() as session:
        await _create_import_if_missing(session, user_id, now)
        record = await lock_import(session, user_id=user_id)
        if record is None:
            return
        record.status = ImportStatus.RUNNING
        record.requested_at = now
        if record.claim_id is None:
            record.due_at = now
        record.time_zone = time_zone or record.time_zone


async def lock_import(session: AsyncSession, *, user_id: UUID) -> SalesImportRecord | None:
    """Return the user's import, and block other updates of it until `session` ends."""
    return await session.get(SalesImportRecord, user_id, with_for_update={"key_share": True})


async def _create_import_if_missing(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    # The lock keeps the link from being deleted before the insert.
    link_query = select(SellerLinkRecord).filter_by(user_id=user_id).with_for_update(read=True)
    if await session.scalar(link_query) is None:
        return
    await session.execute(
        insert(SalesImportRecord)
        .values(
            user_id=user_id,
            status=ImportStatus.RUNNING,
            history_start=now - HISTORY_DURATION,
            requested_at=now,
            due_at=now,
            window_start=now - HISTORY_DURATION,
            window_day_count=MAX_WINDOW_DAYS,
        )
        .on_conflict_do_nothing()
    )
