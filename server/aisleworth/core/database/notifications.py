"""Tells every server process, through PostgreSQL's NOTIFY, that a user's data changed."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANGE_CHANNEL = "user_changes"


class Topic(StrEnum):
    BUY_LISTS = "buy_lists"
    PARAMETERS = "parameters"
    ACCOUNT = "account"
    PRICE_SHEETS = "price_sheets"
    SALES = "sales"


class Change(BaseModel):
    user_id: UUID
    topic: Topic


async def publish_change(session: AsyncSession, *, user_id: UUID, topic: Topic) -> None:
    """Queue a notification, which PostgreSQL delivers only if `session` commits."""
    payload = Change(user_id=user_id, topic=topic).model_dump_json()
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, payload)))
