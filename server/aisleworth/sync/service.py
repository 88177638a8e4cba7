from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.models import UserRecord
from aisleworth.auth.users import lock_user
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.sync.clamping import TIMESTAMP_RESOLUTION, clamp_write_time
from aisleworth.sync.errors import RecordLimitError
from aisleworth.sync.models import SyncedRecord
from aisleworth.sync.restores import load_restore_id
from aisleworth.sync.schemas import Write
from aisleworth.sync.versions import build_version

RecordT = TypeVar("RecordT", bound=SyncedRecord)


class WriteTransaction:
    """Changes to one user's records that commit together. `begin_write` creates it."""

    def __init__(self, session: AsyncSession, user: UserRecord) -> None:
        self.session = session
        self.user = user
        # Includes the records that a write left unchanged, because it was older or a repeat.
        self.written_records: set[SyncedRecord] = set()
        self.changed_topics: set[Topic] = set()
        self.inserted_models: set[type[SyncedRecord]] = set()

    async def load_or_build_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        """Return the user's stored record, or an empty one that its first merge inserts."""
        stored_record = await self.session.get(model, (self.user.id, record_id))
        return stored_record or model(user_id=self.user.id)

    async def create_stamp(self, write: Write) -> Write:
        """Return the updated_at and write_id with which `write` is merged."""
        updated_at = await clamp_write_time(self.session, user_id=self.user.id, write=write)
        return write.model_copy(update={"updated_at": updated_at})

    def merge_values(
        self, record: SyncedRecord, values: Mapping[str, object], stamp: Write
    ) -> None:
        """Set each field in `values` whose stored version is older than `stamp`."""
        updated_at = stamp.updated_at or max(
            datetime.now(UTC), record.updated_at + TIMESTAMP_RESOLUTION
        )
        version = build_version(updated_at, stamp.write_id)
        self.merge_versioned_values(record, values, dict.fromkeys(values, version))

    def merge_versioned_values(
        self, record: SyncedRecord, values: Mapping[str, object], versions: Mapping[str, str]
    ) -> None:
        """Like `merge_values`, with a separate version for each field."""
        self.written_records.add(record)
        if record.merge_fields(values, versions):
            self.save_record(record)

    def save_record(self, record: SyncedRecord) -> None:
        """Store a changed record under the user's next revision, so that clients pull it."""
        if record not in self.session:
            self.inserted_models.add(type(record))
            self.session.add(record)
        self.user.last_revision += 1
        record.revision = self.user.last_revision
        self.changed_topics.add(record.topic)


@asynccontextmanager
async def begin_write(context: AppContext, user_id: UUID) -> AsyncIterator[WriteTransaction]:
    """Open a transaction under the user's row lock. On commit, publish the changed topics."""
    async with context.database.begin() as session:
        # The lock makes revisions commit in order, so a pull cannot skip one.
        user = await lock_user(session, user_id=user_id)
        if user.last_revision == 0:
            # Phones may hold revisions of this account from before a restore removed it. The
            # restore id exceeds them all.
            user.last_revision = await load_restore_id(session)
        transaction = WriteTransaction(session, user)
        yield transaction
        for model in transaction.inserted_models:
            await _check_record_count(session, model, user_id)
        for topic in transaction.changed_topics:
            await publish_change(session, user_id=user_id, topic=topic)


async def _check_record_count(
    session: AsyncSession, model: type[SyncedRecord], user_id: UUID
) -> None:
    counts = await session.scalars(select(func.count()).where(model.user_id == user_id))
    if counts.one() > model.max_count_per_user:
        raise RecordLimitError(
            f"An account can have at most {model.max_count_per_user} {model.__tablename__},"
            " deleted ones included"
        )
