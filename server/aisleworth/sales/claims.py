"""Gives each due import to one server process at a time.

A process that is killed stops renewing its claim, so the import becomes due again.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Database
from aisleworth.core.jobs.claims import claim_due_records
from aisleworth.sales.imports import lock_import
from aisleworth.sales.ledger import lock_ledger
from aisleworth.sales.models import SalesImportRecord

CLAIM_DURATION = timedelta(seconds=10)
RENEWAL_INTERVAL_SECONDS = 2


class ClaimLostError(Exception):
    """The user unlinked, or another process claimed the import."""


@dataclass(frozen=True)
class ImportClaim:
    database: Database
    user_id: UUID
    id: UUID
    claimed_at: datetime

    @asynccontextmanager
    async def begin_write(self) -> AsyncIterator[tuple[AsyncSession, SalesImportRecord]]:
        """Open a transaction with the ledger and the import locked, or raise ClaimLostError."""
        async with self.database.begin() as session:
            await lock_ledger(session, user_id=self.user_id)
            yield session, await self._lock_claimed_import(session)

    async def renew_periodically(self) -> None:
        """Extend the claim until this task is cancelled, or raise ClaimLostError."""
        while True:
            await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
            async with self.database.begin() as session:
                record = await self._lock_claimed_import(session)
                record.due_at = datetime.now(UTC) + CLAIM_DURATION

    async def _lock_claimed_import(self, session: AsyncSession) -> SalesImportRecord:
        record = await lock_import(session, user_id=self.user_id)
        if record is None or record.claim_id != self.id:
            raise ClaimLostError
        return record


async def claim_import(database: Database) -> ImportClaim | None:
    """Claim the import that has been due for the longest time, if there is one."""
    async with database.begin() as session:
        records = await claim_due_records(
            session,
            select(SalesImportRecord).order_by(SalesImportRecord.due_at),
            due_at_column=SalesImportRecord.due_at,
            claim_duration=CLAIM_DURATION,
        )
        if not records:
            return None
        [record] = records
        record.claim_id = uuid4()
        return ImportClaim(database, record.user_id, record.claim_id, datetime.now(UTC))
