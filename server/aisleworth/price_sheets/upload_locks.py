"""Allows each user one upload at a time, across all server processes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from aisleworth.auth.users import lock_user
from aisleworth.core.database.engine import Database
from aisleworth.price_sheets.errors import UploadInProgressError
from aisleworth.price_sheets.models import UploadLockRecord

# If a process dies during an upload, the user can upload again after this long.
LOCK_DURATION = timedelta(seconds=60)


@asynccontextmanager
async def hold_upload_lock(database: Database, *, user_id: UUID) -> AsyncIterator[None]:
    """Lock, or raise UploadInProgressError. Unlike an advisory lock, it holds no connection."""
    values = {"expires_at": func.now() + LOCK_DURATION}
    async with database.begin() as session:
        await lock_user(session, user_id=user_id)
        expires_at = await session.scalar(
            insert(UploadLockRecord)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(
                index_elements=[UploadLockRecord.user_id],
                set_=values,
                where=UploadLockRecord.expires_at <= func.now(),
            )
            .returning(UploadLockRecord.expires_at)
        )
    if expires_at is None:
        raise UploadInProgressError("Your last file is still being read. Try again shortly.")
    try:
        yield
    finally:
        async with database.begin() as session:
            await session.execute(
                delete(UploadLockRecord).filter_by(user_id=user_id, expires_at=expires_at)
            )
