from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.replication import batches, recovery
from aisleworth.replication.schemas import SyncState, UploadedRecords, WriteBatch, WrittenRecords
from aisleworth.sync.restores import RESTORE_ID_CHECK, get_restore_id

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("/state")
async def get_sync_state(context: Context, _user: CurrentUser) -> SyncState:
    """Get the server's time, with which a client stamps its writes, and the restore id."""
    return SyncState(restore_id=await get_restore_id(context), server_time=datetime.now(UTC))


@router.post("/writes", dependencies=[RESTORE_ID_CHECK])
async def apply_writes(context: Context, user: CurrentUser, request: WriteBatch) -> WrittenRecords:
    """Apply writes in order and return the records that they name. If one fails, none applies."""
    return await batches.apply_writes(context, user_id=user.id, batch=request)


@router.post("/records", status_code=HTTPStatus.NO_CONTENT)
async def upload_records(context: Context, user: CurrentUser, request: UploadedRecords) -> None:
    """Merge a client's stored records after a restore. Each field keeps its newer version."""
    await recovery.merge_uploaded_records(context, user_id=user.id, records=request)
