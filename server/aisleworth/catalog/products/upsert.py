from collections.abc import Iterable, Mapping

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Base


async def upsert_rows(
    session: AsyncSession, model: type[Base], rows: Iterable[Mapping[str, object]]
) -> None:
    """Insert complete `rows`, replacing any with the same primary key."""
    key_columns = inspect(model).primary_key
    rows_by_key = {tuple(str(row[column.name]) for column in key_columns): row for row in rows}
    if not rows_by_key:
        return
    # Locking rows in key order prevents deadlocks between overlapping upserts.
    statement = insert(model).values([row for _, row in sorted(rows_by_key.items())])
    await session.execute(
        statement.on_conflict_do_update(index_elements=key_columns, set_=statement.excluded)
    )
