"""INSERT statements that take all of their rows as one JSON parameter.

Their SQL is the same for any number of rows, including none, so a module builds each of them once.
"""

from collections.abc import Mapping, Sequence

from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from aisleworth.core.database.engine import Base

Rows = Sequence[Mapping[str, object]]


def build_insert(model: type[Base]) -> Insert:
    """Build an INSERT of the rows that `bind_rows` gives for `model`."""
    table = Base.metadata.tables[model.__tablename__]
    rows = (
        func.jsonb_to_recordset(bindparam(table.name, type_=JSONB))
        .table_valued(*(column(source.name, source.type) for source in table.columns))
        .render_derived(with_types=True)
    )
    values = [
        # jsonb_to_recordset turns a JSON null into SQL NULL, even for a JSONB column.
        func.coalesce(value, cast(JSONB.NULL, JSONB)) if isinstance(value.type, JSONB) else value
        for value in rows.columns
    ]
    # Locking rows in key order prevents deadlocks between overlapping upserts.
    key_columns = [rows.columns[key.name] for key in table.primary_key]
    return insert(table).from_select(table.columns.keys(), select(*values).order_by(*key_columns))


def build_upsert(model: type[Base]) -> Insert:
    """Build an INSERT like `build_insert` that replaces any row with the same primary key."""
    statement = build_insert(model)
    return statement.on_conflict_do_update(
        index_elements=statement.table.primary_key, set_=statement.excluded
    )


def combine_inserts(first: Insert, *others: Insert) -> Insert:
    """Return the inserts as one statement, which is atomic without a transaction."""
    return first.add_cte(*(statement.cte() for statement in others))


def bind_rows(model: type[Base], rows: Rows) -> dict[str, object]:
    """Return the parameter for `build_insert(model)`. Rows need all columns and distinct keys."""
    return {model.__tablename__: to_jsonable_python(rows)}
