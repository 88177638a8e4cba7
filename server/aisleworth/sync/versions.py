"""Field versions: fixed-width strings whose string order is (updated_at, write_id) order."""

from datetime import datetime
from uuid import UUID

from aisleworth.core.schemas import format_timestamp

# Only a record's creation writes this field, so its version is the version of the creation.
CREATION_FIELD = "created_at"
NIL_WRITE_ID = UUID(int=0)


def build_version(updated_at: datetime, write_id: UUID = NIL_WRITE_ID) -> str:
    return f"{format_timestamp(updated_at)} {write_id}"


def get_version_time(version: str) -> datetime:
    updated_at, _write_id = version.split()
    return datetime.fromisoformat(updated_at)
