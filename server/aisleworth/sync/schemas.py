from datetime import UTC, datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field, GetPydanticSchema

from aisleworth.core.schemas import ApiModel, Timestamp

T = TypeVar("T")

# A field that a request may omit but not set to null: validated by the schema of T alone.
Omittable = Annotated[
    T | None, GetPydanticSchema(lambda annotation, handler: handler(annotation)["schema"])
]
# Below the largest Timestamp, so that a later write can always follow it.
WriteTimestamp = Annotated[Timestamp, Field(le=datetime(9000, 1, 1, tzinfo=UTC))]


class Write(ApiModel):
    """For each field, the write with the greatest (updatedAt, writeId) wins."""

    updated_at: Omittable[WriteTimestamp] = Field(
        default=None, description="Defaults to now, or just after the stored value if that is later"
    )
    write_id: UUID = UUID(int=0)

    def get_values(self, *, exclude_unset: bool) -> dict[str, object]:
        """Return the written values by column name."""
        names = self.model_fields_set if exclude_unset else type(self).model_fields
        return {name: getattr(self, name) for name in names if name not in Write.model_fields}
