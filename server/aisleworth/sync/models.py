from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base
from aisleworth.core.schemas import EPOCH, format_timestamp


def build_field_version(updated_at: datetime, write_id: UUID) -> str:
    """Return a fixed-width string, so that string order is (updated_at, write_id) order."""
    return f"{format_timestamp(updated_at)} {write_id}"


class SyncedRecord(Base):
    __abstract__ = True

    # Leads the primary key, so that an id chosen by one user cannot address another user's row.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    # By column name, the version of the write that set the column.
    field_versions: Mapped[dict[str, str]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)

    def __init__(self, **values: object) -> None:
        super().__init__(field_versions={}, updated_at=EPOCH, revision=0, **values)

    def get_field_updated_at(self, column_name: str) -> datetime:
        updated_at, _ = self.field_versions[column_name].split()
        return datetime.fromisoformat(updated_at)
