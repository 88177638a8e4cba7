"""What a user does with an uploaded price sheet."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.errors import InvalidInputError, NotFoundError, SellerLinkRequiredError
from aisleworth.price_sheets.errors import SheetConflictError, SheetLimitError
from aisleworth.price_sheets.models import ACTIVE_STATUSES, PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.reader.preview import build_preview, resolve_decimal_separator
from aisleworth.price_sheets.reader.schemas import ColumnMapping, PriceSheetPreview
from aisleworth.price_sheets.reader.tables import Row
from aisleworth.price_sheets.schemas import (
    PriceSheet,
    PriceSheetList,
    PriceSheetStatus,
    RowResultPage,
)
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.service import get_seller_link

MAX_STARTED_SHEET_COUNT = 50
RESULT_PAGE_SIZE = 500


async def list_price_sheets(context: AppContext, *, user_id: UUID) -> PriceSheetList:
    async with context.database() as session:
        sheets = await session.scalars(
            select(PriceSheetRecord)
            .filter_by(user_id=user_id)
            .order_by(PriceSheetRecord.created_at.desc())
        )
        return PriceSheetList(price_sheets=[PriceSheet.model_validate(sheet) for sheet in sheets])


async def preview_price_sheet(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheetPreview:
    async with context.database() as session:
        sheet = await _get_sheet(session, user_id=user_id, sheet_id=sheet_id)
        _check_column_indexes(column_mapping, column_count=len(sheet.headers))
        rows = await load_rows(session, sheet_id=sheet_id)
    return await asyncio.to_thread(build_preview, sheet.headers, rows, column_mapping)


async def start_price_sheet(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheet:
    if column_mapping.code_index is None:
        raise InvalidInputError("codeIndex: must not be null")
    if column_mapping.is_cost_per_case and column_mapping.case_pack_index is None:
        raise InvalidInputError("casePackIndex: must not be null when isCostPerCase is true")
    async with _edit_sheet(context, user_id=user_id, sheet_id=sheet_id) as (session, sheet):
        if sheet.status is not PriceSheetStatus.DRAFT:
            raise SheetConflictError("The price sheet has already been started")
        _check_column_indexes(column_mapping, column_count=len(sheet.headers))
        await _check_sheet_limit(session, user_id=user_id)
        await _enqueue_sheet(session, sheet)
        rows = await load_rows(session, sheet_id=sheet_id)
        sheet.column_mapping = resolve_decimal_separator(column_mapping, rows)
    return PriceSheet.model_validate(sheet)


async def cancel_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> PriceSheet:
    async with _edit_sheet(context, user_id=user_id, sheet_id=sheet_id) as (_, sheet):
        if sheet.status in ACTIVE_STATUSES:
            sheet.status = PriceSheetStatus.CANCELLED
    return PriceSheet.model_validate(sheet)


async def resume_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> PriceSheet:
    async with _edit_sheet(context, user_id=user_id, sheet_id=sheet_id) as (session, sheet):
        if sheet.status is PriceSheetStatus.DRAFT:
            raise SheetConflictError("The price sheet has not been started")
        if sheet.status not in (*ACTIVE_STATUSES, PriceSheetStatus.COMPLETED):
            await _enqueue_sheet(session, sheet)
    return PriceSheet.model_validate(sheet)


async def delete_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> None:
    async with _edit_sheet(context, user_id=user_id, sheet_id=sheet_id) as (session, sheet):
        await session.delete(sheet)


async def list_row_results(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, after_row_number: int
) -> RowResultPage:
    async with context.database() as session:
        sheet = await _get_sheet(session, user_id=user_id, sheet_id=sheet_id)
        last_row_number = sheet.last_processed_row_number
        results = await session.scalars(
            select(PriceSheetRowRecord.result)
            .filter_by(sheet_id=sheet_id)
            .where(PriceSheetRowRecord.row_number.between(after_row_number + 1, last_row_number))
            .order_by(PriceSheetRowRecord.row_number)
            .limit(RESULT_PAGE_SIZE)
        )
        return RowResultPage(rows=results.all())


async def load_rows(
    session: AsyncSession, *, sheet_id: UUID, after_row_number: int = 0, limit: int | None = None
) -> list[Row]:
    records = await session.execute(
        select(PriceSheetRowRecord.row_number, PriceSheetRowRecord.cells)
        .filter_by(sheet_id=sheet_id)
        .where(PriceSheetRowRecord.row_number > after_row_number)
        .order_by(PriceSheetRowRecord.row_number)
        .limit(limit)
    )
    return [Row(row_number, cells) for row_number, cells in records]


async def _get_sheet(
    session: AsyncSession, *, user_id: UUID, sheet_id: UUID, with_for_update: bool = False
) -> PriceSheetRecord:
    sheet = await session.get(PriceSheetRecord, sheet_id, with_for_update=with_for_update)
    if sheet is None or sheet.user_id != user_id:
        raise NotFoundError(f"No price sheet has the id {sheet_id}")
    return sheet


@asynccontextmanager
async def _edit_sheet(
    context: AppContext, *, user_id: UUID, sheet_id: UUID
) -> AsyncIterator[tuple[AsyncSession, PriceSheetRecord]]:
    """Lock the user's sheet for one transaction, and notify their devices when it commits."""
    async with context.database.begin() as session:
        sheet = await _get_sheet(session, user_id=user_id, sheet_id=sheet_id, with_for_update=True)
        yield session, sheet
        await publish_change(session, user_id=user_id, topic=Topic.PRICE_SHEETS)


async def _enqueue_sheet(session: AsyncSession, sheet: PriceSheetRecord) -> None:
    seller_link = await get_seller_link(session, user_id=sheet.user_id)
    if seller_link.status is not SellerLinkStatus.LINKED:
        raise SellerLinkRequiredError("A price sheet needs a linked seller account")
    if sheet.marketplace_id not in (None, seller_link.marketplace_id):
        raise SellerLinkRequiredError(
            f"The price sheet needs a seller account in the marketplace {sheet.marketplace_id}"
        )
    sheet.marketplace_id = seller_link.marketplace_id
    sheet.status = PriceSheetStatus.QUEUED
    sheet.started_at = func.now()
    sheet.retry_count = 0


async def _check_sheet_limit(session: AsyncSession, *, user_id: UUID) -> None:
    result = await session.execute(
        select(func.count(PriceSheetRecord.started_at)).filter_by(user_id=user_id)
    )
    if result.scalar_one() >= MAX_STARTED_SHEET_COUNT:
        raise SheetLimitError(f"An account holds at most {MAX_STARTED_SHEET_COUNT} price sheets")


def _check_column_indexes(column_mapping: ColumnMapping, *, column_count: int) -> None:
    for field_name, index in (
        ("codeIndex", column_mapping.code_index),
        ("costIndex", column_mapping.cost_index),
        ("casePackIndex", column_mapping.case_pack_index),
    ):
        if index is not None and index >= column_count:
            raise InvalidInputError(f"{field_name}: must be less than {column_count}")
