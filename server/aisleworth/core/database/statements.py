"""Helpers for writing many rows in few round trips."""

from collections.abc import Iterable, Mapping
from typing import TypeVar

from sqlalchemy import Insert, inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.database.engine import Base

Statement = TypeVar("Statement", bound=Insert)


def build_upsert(model: type[Base]) -> Insert:
    """Build an INSERT that replaces any existing row with the same primary key."""
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=inspect(model).primary_key, set_=statement.excluded
    )


def add_rows(statement: Statement, rows: Iterable[Mapping[str, object]]) -> Statement | None:
    """Return `statement` with one of `rows` for each primary key, or None if there are no rows."""
    key_columns = statement.table.primary_key
    rows_by_key = {tuple(str(row[column.name]) for column in key_columns): row for row in rows}
    # Locking rows in key order prevents deadlocks between overlapping upserts.
    sorted_rows = [dict(rows_by_key[key]) for key in sorted(rows_by_key)]
    if not sorted_rows:
        return None
    # SQLAlchemy caches the compiled form of a single row, but not that of a list.
    return statement.values(sorted_rows if len(sorted_rows) > 1 else sorted_rows[0])


async def execute_inserts(session: AsyncSession, *inserts: Insert | None) -> None:
    """Execute `inserts` as one statement, which is atomic without a transaction. Skips None."""
    if statements := [statement for statement in inserts if statement is not None]:
        first, *others = statements
        await session.execute(first.add_cte(*(statement.cte() for statement in others)))
