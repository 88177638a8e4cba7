"""Helpers for writing many rows in few round trips."""

from collections.abc import Iterable, Mapping

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Base


def build_upsert(model: type[Base], rows: Iterable[Mapping[str, object]]) -> Insert | None:
    """Build an INSERT of complete `rows` that replaces existing ones, or None without rows."""
    key_columns = inspect(model).primary_key
    rows_by_key = {tuple(str(row[column.name]) for column in key_columns): row for row in rows}
    if not rows_by_key:
        return None
    # Locking rows in key order prevents deadlocks between overlapping upserts.
    statement = insert(model).values([row for _, row in sorted(rows_by_key.items())])
    return statement.on_conflict_do_update(index_elements=key_columns, set_=statement.excluded)


async def execute_inserts(session: AsyncSession, *inserts: Insert | None) -> None:
    """Execute `inserts` as one statement, which is atomic without a transaction. Skips None."""
    if statements := [statement for statement in inserts if statement is not None]:
        first, *others = statements
        await session.execute(first.add_cte(*(statement.cte() for statement in others)))
