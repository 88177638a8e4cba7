"""Queries for price sheets and their cells.

A worksheet's rows travel as one JSON text, which PostgreSQL builds or expands. Parsing it in the
server process would block every other request.
"""

from uuid import UUID

from sqlalchemy import (
    Boolean,
    Integer,
    Select,
    Text,
    cast,
    column,
    delete,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.errors import NotFoundError
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord, WorksheetRecord


async def get_price_sheet(
    session: AsyncSession, *, user_id: UUID, sheet_id: UUID, with_for_update: bool = False
) -> PriceSheetRecord:
    """Return the price sheet, or raise NotFoundError unless `user_id` owns it."""
    record = await session.get(PriceSheetRecord, sheet_id, with_for_update=with_for_update)
    if record is None or record.user_id != user_id:
        raise NotFoundError(f"No price sheet has the id {sheet_id}")
    return record


async def copy_worksheet(
    session: AsyncSession, price_sheet: PriceSheetRecord, worksheet: WorksheetRecord
) -> None:
    """Replace the rows, headers and column mapping of `price_sheet` with those of `worksheet`."""
    price_sheet.worksheet_index = worksheet.index
    price_sheet.worksheet_name = worksheet.name
    price_sheet.headers = worksheet.headers
    price_sheet.column_mapping = worksheet.column_mapping
    price_sheet.row_count = worksheet.row_count
    price_sheet.skipped_rows = worksheet.skipped_rows
    session.add(price_sheet)
    await session.flush()

    rows = (
        func.jsonb_to_recordset(cast(literal(worksheet.rows_json, Text), JSONB))
        .table_valued(
            column("row_number", Integer),
            column("cells", JSONB),
            column("has_extra_cells", Boolean),
        )
        .render_derived(with_types=True)
    )
    await session.execute(delete(PriceSheetRowRecord).filter_by(sheet_id=price_sheet.id))
    await session.execute(
        insert(PriceSheetRowRecord).from_select(
            ["sheet_id", *rows.columns.keys()], select(literal(price_sheet.id), rows)
        )
    )


def select_rows(*, sheet_id: UUID) -> Select[int, list[str], bool]:
    """Select the fields of Row for each row of a price sheet."""
    return select(
        PriceSheetRowRecord.row_number,
        PriceSheetRowRecord.cells,
        PriceSheetRowRecord.has_extra_cells,
    ).filter_by(sheet_id=sheet_id)


async def load_rows_json(session: AsyncSession, *, sheet_id: UUID) -> str:
    """Return all rows of a price sheet as a JSON array of Row."""
    rows = select_rows(sheet_id=sheet_id).subquery()
    rows_json = func.json_agg(aggregate_order_by(rows.table_valued(), rows.c.row_number))
    return await session.scalar(select(cast(rows_json, Text))) or "[]"
