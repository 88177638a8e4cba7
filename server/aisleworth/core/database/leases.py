"""Expiring locks between server processes that, unlike advisory locks, hold no connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base, Database

# A holder that is slower than this, or has crashed, no longer excludes the others.
LEASE_DURATION = timedelta(seconds=5)
POLL_INTERVAL_SECONDS = 0.05


class LeaseRecord(Base):
    __tablename__ = "leases"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


@asynccontextmanager
async def hold_lease(database: Database, key: str) -> AsyncIterator[None]:
    """Wait for the current holder of `key`. Use it to avoid duplicate work, not for integrity."""
    expires_at = await _acquire_lease(database, key)
    try:
        yield
    finally:
        async with database.begin() as session:
            await session.execute(delete(LeaseRecord).filter_by(key=key, expires_at=expires_at))


async def purge_expired_leases(database: Database) -> None:
    async with database.begin() as session:
        await session.execute(delete(LeaseRecord).where(LeaseRecord.expires_at <= func.now()))


async def _acquire_lease(database: Database, key: str) -> datetime:
    values = {"expires_at": func.now() + LEASE_DURATION}
    statement = (
        insert(LeaseRecord)
        .values(key=key, **values)
        .on_conflict_do_update(
            index_elements=[LeaseRecord.key],
            set_=values,
            where=LeaseRecord.expires_at <= func.now(),
        )
        .returning(LeaseRecord.expires_at)
    )
    while True:
        async with database.begin() as session:
            if expires_at := await session.scalar(statement):
                return expires_at
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
