"""OAuth states and codes, each stored as a row whose primary key is the token's hash."""

from typing import TypeVar

from sqlalchemy import delete, inspect
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Base
from aisleworth.core.encryption import hash_token

Model = TypeVar("Model", bound=Base)


async def consume_token(session: AsyncSession, model: type[Model], token: str) -> Model | None:
    """Delete and return the row of `token`. Of concurrent callers, only one gets it."""
    [hash_column] = inspect(model).primary_key
    rows = await session.scalars(
        delete(model).where(hash_column == hash_token(token)).returning(model)
    )
    return rows.one_or_none()
