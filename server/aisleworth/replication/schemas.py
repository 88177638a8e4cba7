from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, WithJsonSchema

from aisleworth.buy_lists.schemas import (
    BuyItem,
    BuyItemCreate,
    BuyItemsExport,
    BuyItemUpdate,
    BuyList,
    BuyListCreate,
    BuyListDelete,
    BuyListUpdate,
    ExportSnapshot,
)
from aisleworth.core.schemas import ApiModel, Text, Timestamp
from aisleworth.parameters.schemas import Parameters, ParametersUpdate
from aisleworth.sync.models import MAX_FIELD_COUNT
from aisleworth.sync.schemas import Write
from aisleworth.sync.versions import build_version, get_version_time

MAX_BATCH_SIZE = 100
VERSION_PATTERN = r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z [0-9a-f-]{36}$"


class SyncState(ApiModel):
    server_time: Timestamp
    restore_id: int = Field(description="Changes when the database is restored from a backup")


class CreateListWrite(ApiModel):
    type: Literal["createList"]
    body: BuyListCreate


class UpdateListWrite(ApiModel):
    type: Literal["updateList"]
    id: UUID
    body: BuyListUpdate


class DeleteListWrite(ApiModel):
    type: Literal["deleteList"]
    id: UUID
    body: BuyListDelete


class CreateItemWrite(ApiModel):
    type: Literal["createItem"]
    body: BuyItemCreate


class UpdateItemWrite(ApiModel):
    type: Literal["updateItem"]
    id: UUID
    body: BuyItemUpdate


class DeleteItemWrite(ApiModel):
    type: Literal["deleteItem"]
    id: UUID
    body: Write


class MarkItemsExportedWrite(ApiModel):
    type: Literal["markItemsExported"]
    body: BuyItemsExport


class UpdateParametersWrite(ApiModel):
    type: Literal["updateParameters"]
    body: ParametersUpdate


BatchedWrite = Annotated[
    CreateListWrite
    | UpdateListWrite
    | DeleteListWrite
    | CreateItemWrite
    | UpdateItemWrite
    | DeleteItemWrite
    | MarkItemsExportedWrite
    | UpdateParametersWrite,
    Field(discriminator="type"),
]


class WriteBatch(ApiModel):
    """Each write has the path id and the body of the operation that its type names."""

    writes: Annotated[list[BatchedWrite], Field(max_length=MAX_BATCH_SIZE)]


class WrittenRecords(ApiModel):
    lists: list[BuyList]
    items: list[BuyItem]
    parameters: Parameters | None


def _clamp_version(version: str) -> str:
    now = datetime.now(UTC)
    return version if get_version_time(version) <= now else build_version(now)


UploadedVersions = Annotated[
    dict[
        Annotated[Text, Field(max_length=150)],
        Annotated[str, Field(pattern=VERSION_PATTERN), AfterValidator(_clamp_version)],
    ],
    Field(max_length=MAX_FIELD_COUNT),
    # A key pattern would produce patternProperties, which the app's type generator cannot use.
    WithJsonSchema({"type": "object", "additionalProperties": {"type": "string"}}),
]


class UploadedList(BuyListCreate):
    deleted: StrictBool
    versions: UploadedVersions


class UploadedItem(BuyItemCreate):
    exported_at: Timestamp | None
    export_snapshot: ExportSnapshot | None
    versions: UploadedVersions


class UploadedParameters(ParametersUpdate):
    versions: UploadedVersions


class UploadedRecords(ApiModel):
    """Records as the server returned them before it was restored."""

    lists: list[UploadedList] = Field(default=[], max_length=MAX_BATCH_SIZE)
    items: list[UploadedItem] = Field(default=[], max_length=MAX_BATCH_SIZE)
    parameters: UploadedParameters | None = None
