"""Detects a client whose records predate the latest restore of the database."""

from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import AppContext, Context
from aisleworth.sync.errors import DatabaseRestoredError
from aisleworth.sync.models import RestoreRecord
from aisleworth.sync.schemas import MAX_SAFE_JSON_INTEGER

RestoreIdParameter = Annotated[
    int | None,
    Query(
        alias="restoreId",
        ge=0,
        le=MAX_SAFE_JSON_INTEGER,
        description="From GET /sync/state. If it is outdated, the answer is database_restored",
    ),
]


async def load_restore_id(session: AsyncSession) -> int:
    """Return the id of the latest restore, or 0 if the database was never restored."""
    return await session.scalar(select(func.max(RestoreRecord.id))) or 0


async def get_restore_id(context: AppContext) -> int:
    async with context.autocommit_database() as session:
        return await load_restore_id(session)


async def check_restore_id(
    context: Context, _user: CurrentUser, restore_id: RestoreIdParameter = None
) -> None:
    """Refuse an outdated `restore_id`, so that no restored record replaces the client's copy."""
    if restore_id is not None and restore_id != await get_restore_id(context):
        raise DatabaseRestoredError(
            "The database was restored. Send the stored records to POST /sync/records"
        )


RESTORE_ID_CHECK = Depends(check_restore_id)
