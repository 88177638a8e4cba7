from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.models import UserRecord
from aisleworth.auth.users import lock_user
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.sync.models import SyncedRecord, build_field_version
from aisleworth.sync.schemas import Write

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


@dataclass(frozen=True)
class WriteTransaction:
    session: AsyncSession
    user: UserRecord
    write: Write

    def merge_values(self, row: SyncedRecord, values: Mapping[str, object]) -> None:
        """Set each column in `values` whose stored version is older than this write."""
        updated_at = self.write.updated_at or max(
            datetime.now(UTC), row.updated_at + TIMESTAMP_RESOLUTION
        )
        version = build_field_version(updated_at, self.write.write_id)
        column_names = [name for name in values if version > row.field_versions.get(name, "")]
        if not column_names:
            return
        for name in column_names:
            setattr(row, name, values[name])
        row.field_versions = row.field_versions | dict.fromkeys(column_names, version)
        row.updated_at = max(row.updated_at, updated_at)
        self.user.last_revision += 1
        row.revision = self.user.last_revision
        self.session.add(row)


@asynccontextmanager
async def begin_write(
    context: AppContext, user_id: UUID, write: Write, topic: Topic
) -> AsyncIterator[WriteTransaction]:
    """Open a transaction under the user's row lock, and publish `topic` if a row changed."""
    async with context.database.begin() as session:
        # The lock makes revisions commit in order, so a pull cannot skip one.
        user = await lock_user(session, user_id=user_id)
        initial_revision = user.last_revision
        yield WriteTransaction(session, user, write)
        if user.last_revision > initial_revision:
            await publish_change(session, user_id=user_id, topic=topic)
