"""The queue of started price sheets. A claim is identified by the `due_at` that it has set."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Select, exists, not_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from aisleworth.core.database.engine import Database
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.jobs.claims import claim_due_records
from aisleworth.price_sheets.models import ACTIVE_STATUSES, PriceSheetRecord
from aisleworth.price_sheets.schemas import PriceSheetStatus

# A chunk takes about 10 s. Storing one renews the claim.
CLAIM_DURATION = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 20
# A job with a free slot claims a due price sheet sooner than this.
OVERDUE_DELAY = timedelta(seconds=2)


class ClaimLostError(Exception):
    """The price sheet was paused, cancelled, restarted, deleted or claimed by another job."""


async def claim_price_sheet(database: Database) -> PriceSheetRecord | None:
    """Claim the price sheet that has been due longest. After too many attempts, fail it."""
    async with database.begin() as session:
        records = await claim_due_records(
            session,
            _select_runnable_price_sheets().order_by(PriceSheetRecord.due_at),
            due_at_column=PriceSheetRecord.due_at,
            claim_duration=CLAIM_DURATION,
        )
        if not records:
            return None
        [record] = records
        await publish_change(session, user_id=record.user_id, topic=Topic.PRICE_SHEETS)
        record.attempt_count += 1
        if record.attempt_count > MAX_ATTEMPT_COUNT:
            record.stop_lookup(PriceSheetStatus.FAILED)
            return None
        record.status = PriceSheetStatus.RUNNING
        return record


async def lock_claimed_price_sheet(
    session: AsyncSession, claimed: PriceSheetRecord
) -> PriceSheetRecord:
    """Lock the current record of `claimed` for an update, or raise ClaimLostError."""
    record = await session.get(PriceSheetRecord, claimed.id, with_for_update=True)
    if record is None or record.due_at != claimed.due_at:
        raise ClaimLostError
    await publish_change(session, user_id=record.user_id, topic=Topic.PRICE_SHEETS)
    return record


async def is_any_price_sheet_overdue(database: Database) -> bool:
    """Return whether a price sheet is waiting because every job is busy."""
    is_overdue = PriceSheetRecord.due_at <= datetime.now(UTC) - OVERDUE_DELAY
    async with database() as session:
        result = await session.execute(
            select(_select_runnable_price_sheets().where(is_overdue).exists())
        )
        return result.scalar_one()


def _select_runnable_price_sheets() -> Select[PriceSheetRecord]:
    """Select active price sheets that are not waiting for an earlier one of the same seller.

    Figures and checks use different rate limits, so figures do not wait for earlier checks.
    """
    earlier = aliased(PriceSheetRecord)
    is_waiting = exists().where(
        earlier.user_id == PriceSheetRecord.user_id,
        earlier.status.in_(ACTIVE_STATUSES),
        earlier.queued_at < PriceSheetRecord.queued_at,
        or_(not_(earlier.has_all_figures), PriceSheetRecord.has_all_figures),
    )
    return select(PriceSheetRecord).where(PriceSheetRecord.status.in_(ACTIVE_STATUSES), ~is_waiting)
