from collections.abc import Mapping
from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base
from aisleworth.core.database.notifications import Topic
from aisleworth.core.errors import InvalidInputError
from aisleworth.core.schemas import EPOCH
from aisleworth.sync.versions import CREATION_FIELD, get_version_time

# Bounds the size of a record, since a client chooses some field names, such as a category's.
MAX_FIELD_COUNT = 200


class SyncedRecord(Base):
    """A record in which each field holds the value of the write with the greatest version."""

    __abstract__ = True

    topic: ClassVar[Topic]
    max_count_per_user: ClassVar[int]

    # Leads the primary key, so that an id chosen by one user cannot address another user's row.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    # By field name, the version of the write that set the field.
    field_versions: Mapped[dict[str, str]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)

    def __init__(self, **values: object) -> None:
        super().__init__(field_versions={}, updated_at=EPOCH, revision=0, **values)

    @property
    def versions(self) -> dict[str, str]:
        """`field_versions` for a response: without the fields unchanged since the creation."""
        creation_version = self.field_versions.get(CREATION_FIELD)
        return {
            name: version
            for name, version in self.field_versions.items()
            if name == CREATION_FIELD or version != creation_version
        }

    def get_version(self, field_name: str) -> str:
        """Return the version of a field, or "", which sorts first, if no write has set it."""
        return self.field_versions.get(field_name, "")

    def merge_fields(self, values: Mapping[str, object], versions: Mapping[str, str]) -> bool:
        """Set each field whose version in `versions` is newer. Return whether there was one."""
        newer_versions = {
            name: version for name, version in versions.items() if version > self.get_version(name)
        }
        if not newer_versions:
            return False
        self.field_versions = self.field_versions | newer_versions
        if len(self.field_versions) > MAX_FIELD_COUNT:
            raise InvalidInputError(f"A record can have at most {MAX_FIELD_COUNT} fields")
        self.updated_at = get_version_time(max(self.field_versions.values()))
        self.set_fields({name: value for name, value in values.items() if name in newer_versions})
        return True

    def set_fields(self, values: Mapping[str, object]) -> None:
        """Store the `values` that won a merge. A subclass handles fields that are not columns."""
        for name, value in values.items():
            if name in self.__table__.columns:
                setattr(self, name, value)


class ClampedWriteRecord(Base):
    """The time assigned to a write with a future timestamp. A repeat of the write reuses it."""

    __tablename__ = "clamped_writes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    requested_version: Mapped[str] = mapped_column(primary_key=True)
    assigned_at: Mapped[datetime]


class RestoreRecord(Base):
    """One restore of the database from a backup."""

    __tablename__ = "restores"

    # The Unix time of the restore in microseconds, so that it exceeds the id of any earlier one.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
