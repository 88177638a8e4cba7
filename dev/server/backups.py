"""Backs up and restores one user's synced records, as pg_dump and pg_restore do for all users."""

from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, select
from sqlalchemy.orm import make_transient

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.auth.users import lock_user
from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.core.context import Context
from aisleworth.core.errors import NotFoundError
from aisleworth.parameters.models import ParametersRecord
from aisleworth.replication.recovery import mark_database_restored
from aisleworth.sync.models import SyncedRecord

# In insertion order: an item refers to its list.
MODELS: list[type[SyncedRecord]] = [ParametersRecord, BuyListRecord, BuyItemRecord]


@dataclass(frozen=True)
class Backup:
    last_revision: int
    records: list[SyncedRecord]


router = APIRouter()
backups_by_user_id: dict[UUID, Backup] = {}


@router.post("/backup", status_code=HTTPStatus.NO_CONTENT)
async def create_backup(context: Context, user: CurrentUser) -> None:
    """Copy the user's records to memory."""
    records: list[SyncedRecord] = []
    async with context.database.begin() as session:
        locked_user = await lock_user(session, user_id=user.id)
        for model in MODELS:
            records += await session.scalars(select(model).filter_by(user_id=user.id))
    backups_by_user_id[user.id] = Backup(locked_user.last_revision, records)


@router.post("/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_backup(context: Context, user: CurrentUser) -> None:
    """Replace the user's records with their backup, and mark the database as restored."""
    backup = backups_by_user_id.get(user.id)
    if backup is None:
        raise NotFoundError("The user has no backup. Call POST /dev/backup first")
    async with context.database.begin() as session:
        locked_user = await lock_user(session, user_id=user.id)
        locked_user.last_revision = backup.last_revision
        for model in MODELS:
            await session.execute(delete(model).filter_by(user_id=user.id))
        for record in backup.records:
            make_transient(record)
            session.add(record)
            await session.flush()
        connection = await session.connection()
        await connection.run_sync(mark_database_restored)
