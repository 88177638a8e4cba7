"""Serves the results of a price sheet in pages."""

from uuid import UUID

from sqlalchemy import select

from aisleworth.core.context import AppContext
from aisleworth.price_sheets.models import PriceSheetRowRecord
from aisleworth.price_sheets.queries import get_price_sheet
from aisleworth.price_sheets.schemas import RowResultPage, RowResultQuery

RESULT_PAGE_SIZE = 500


async def list_row_results(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, query: RowResultQuery
) -> RowResultPage:
    """Return one page of results: by revision if `query.after_revision` is set, else by row."""
    row_number, revision = PriceSheetRowRecord.row_number, PriceSheetRowRecord.result_revision
    statement = select(PriceSheetRowRecord.result, revision).filter_by(sheet_id=sheet_id)
    if query.checked_only:
        statement = statement.where(PriceSheetRowRecord.check_attempt_count > 0)
    async with context.database() as session:
        price_sheet = await get_price_sheet(session, user_id=user_id, sheet_id=sheet_id)
        if query.after_revision is None:
            is_in_page = row_number.between(query.after + 1, price_sheet.last_processed_row_number)
            statement = statement.where(is_in_page).order_by(row_number)
        else:
            is_in_page = revision.between(query.after_revision + 1, price_sheet.result_revision)
            statement = statement.where(is_in_page).order_by(revision)
        records = (await session.execute(statement.limit(RESULT_PAGE_SIZE))).all()
    is_last_page = len(records) < RESULT_PAGE_SIZE
    return RowResultPage(
        rows=[record.result for record in records],
        revision=price_sheet.result_revision if is_last_page else records[-1].result_revision,
    )
