from datetime import UTC, datetime
from typing import Annotated, TypeVar, get_args
from uuid import UUID

from pydantic import Field, GetCoreSchemaHandler, GetPydanticSchema
from pydantic_core import CoreSchema

from aisleworth.core.schemas import ApiModel, Timestamp
from aisleworth.sync.versions import NIL_WRITE_ID

MAX_SAFE_JSON_INTEGER = 2**53 - 1

T = TypeVar("T")


def _build_non_null_schema(optional_type: object, handler: GetCoreSchemaHandler) -> CoreSchema:
    value_type, _none_type = get_args(optional_type)
    return handler.generate_schema(value_type)


# A field that a request may omit but not set to null. It is None when omitted.
Omittable = Annotated[T | None, GetPydanticSchema(_build_non_null_schema)]
WriteTimestamp = Annotated[Timestamp, Field(le=datetime(9000, 1, 1, tzinfo=UTC))]
Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_JSON_INTEGER)]
FieldVersions = Annotated[
    dict[str, str], Field(description="Opaque. A client returns it in POST /sync/records")
]


class Write(ApiModel):
    """For each field, the write with the greatest (updatedAt, writeId) wins."""

    updated_at: Omittable[WriteTimestamp] = Field(
        default=None, description="If omitted or in the future, the server's time is used"
    )
    write_id: UUID = NIL_WRITE_ID

    def get_values(self, *, exclude_unset: bool) -> dict[str, object]:
        """Return the written values by field name."""
        names = self.model_fields_set if exclude_unset else type(self).model_fields
        return {name: getattr(self, name) for name in names if name not in Write.model_fields}
