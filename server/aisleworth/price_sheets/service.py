"""Lists, edits, previews, starts and deletes a user's price sheets."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.errors import InvalidInputError, SellerLinkRequiredError
from aisleworth.price_sheets.errors import PriceSheetConflictError
from aisleworth.price_sheets.isolation import run_isolated
from aisleworth.price_sheets.models import (
    ACTIVE_STATUSES,
    PriceSheetRecord,
    PriceSheetRowRecord,
    WorksheetRecord,
)
from aisleworth.price_sheets.queries import copy_worksheet, get_price_sheet, load_rows_json
from aisleworth.price_sheets.reader.preview import build_preview
from aisleworth.price_sheets.reader.schemas import ColumnMapping
from aisleworth.price_sheets.schemas import (
    PriceSheet,
    PriceSheetList,
    PriceSheetPreview,
    PriceSheetStatus,
    PriceSheetUpdate,
)
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.service import get_seller_link


async def list_price_sheets(context: AppContext, *, user_id: UUID) -> PriceSheetList:
    async with context.database() as session:
        records = await session.scalars(
            select(PriceSheetRecord)
            .options(defer(PriceSheetRecord.skipped_rows))
            .filter_by(user_id=user_id)
            .order_by(PriceSheetRecord.created_at.desc())
        )
        return PriceSheetList(price_sheets=list(map(PriceSheet.model_validate, records)))


async def update_price_sheet(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, request: PriceSheetUpdate
) -> PriceSheet:
    """Apply the fields that `request` sets. Choosing a worksheet resets the column mapping."""
    async with _begin_edit(context, user_id=user_id, sheet_id=sheet_id) as (session, record):
        if "supplier" in request.model_fields_set:
            record.supplier = request.supplier
        if request.worksheet_index not in (None, record.worksheet_index):
            _check_is_draft(record)
            worksheet = await session.get(WorksheetRecord, (sheet_id, request.worksheet_index))
            if worksheet is None:
                worksheet_count = len(record.workbook.worksheets)
                raise InvalidInputError(f"worksheetIndex: must be less than {worksheet_count}")
            await copy_worksheet(session, record, worksheet)
        if request.column_mapping:
            _check_is_draft(record)
            _check_column_indexes(request.column_mapping, column_count=len(record.headers))
            record.column_mapping = request.column_mapping
    return PriceSheet.model_validate(record)


async def preview_price_sheet(
    context: AppContext, *, user_id: UUID, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheetPreview:
    """Read every stored row under `column_mapping` in a child process, and store nothing."""
    async with context.database() as session:
        record = await get_price_sheet(session, user_id=user_id, sheet_id=sheet_id)
        _check_column_indexes(column_mapping, column_count=len(record.headers))
        rows_json = await load_rows_json(session, sheet_id=sheet_id)
        seller_link = await get_seller_link(session, user_id=user_id)
    preview = await run_isolated(
        partial(build_preview, record.headers, rows_json, column_mapping, seller_link.currency)
    )
    return PriceSheetPreview(**dict(preview), skipped_rows=record.skipped_rows)


async def start_price_sheet(
    context: AppContext,
    *,
    user_id: UUID,
    sheet_id: UUID,
    column_mapping: ColumnMapping,
    is_restart: bool = False,
) -> PriceSheet:
    """Queue a lookup of every row. Unless `is_restart` is set, the price sheet must be a draft."""
    if column_mapping.code_index is None:
        raise InvalidInputError("codeIndex: must not be null")
    if column_mapping.is_cost_per_case and column_mapping.case_pack_index is None:
        raise InvalidInputError("casePackIndex: must not be null when isCostPerCase is true")
    preview = await preview_price_sheet(
        context, user_id=user_id, sheet_id=sheet_id, column_mapping=column_mapping
    )
    mapping = column_mapping.model_copy(update={"decimal_separator": preview.decimal_separator})
    async with _begin_edit(context, user_id=user_id, sheet_id=sheet_id) as (session, record):
        if not is_restart:
            _check_is_draft(record)
        await _enqueue_price_sheet(session, record)
        # With unchanged columns, the earlier results stay until new ones replace them.
        if is_restart and mapping != record.column_mapping:
            await session.execute(
                update(PriceSheetRowRecord)
                .filter_by(sheet_id=sheet_id)
                .values(result=None, result_revision=None)
            )
        await session.execute(delete(WorksheetRecord).filter_by(sheet_id=sheet_id))
        record.column_mapping = mapping
        record.foreign_currency = preview.foreign_currency
        _reset_progress(record)
    return PriceSheet.model_validate(record)


async def cancel_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> PriceSheet:
    async with _begin_edit(context, user_id=user_id, sheet_id=sheet_id) as (_, record):
        if record.status in ACTIVE_STATUSES:
            record.stop_lookup(PriceSheetStatus.CANCELLED)
    return PriceSheet.model_validate(record)


async def resume_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> PriceSheet:
    async with _begin_edit(context, user_id=user_id, sheet_id=sheet_id) as (session, record):
        if record.status is PriceSheetStatus.DRAFT:
            raise PriceSheetConflictError("The price sheet has not been started")
        if record.status not in (*ACTIVE_STATUSES, PriceSheetStatus.COMPLETED):
            await _enqueue_price_sheet(session, record)
    return PriceSheet.model_validate(record)


async def delete_price_sheet(context: AppContext, *, user_id: UUID, sheet_id: UUID) -> None:
    async with _begin_edit(context, user_id=user_id, sheet_id=sheet_id) as (session, record):
        await session.delete(record)


@asynccontextmanager
async def _begin_edit(
    context: AppContext, *, user_id: UUID, sheet_id: UUID
) -> AsyncIterator[tuple[AsyncSession, PriceSheetRecord]]:
    """Lock a price sheet for one transaction, and notify the user's devices when it commits."""
    async with context.database.begin() as session:
        record = await get_price_sheet(
            session, user_id=user_id, sheet_id=sheet_id, with_for_update=True
        )
        yield session, record
        await publish_change(session, user_id=user_id, topic=Topic.PRICE_SHEETS)


async def _enqueue_price_sheet(session: AsyncSession, record: PriceSheetRecord) -> None:
    seller_link = await get_seller_link(session, user_id=record.user_id)
    if seller_link.status is not SellerLinkStatus.LINKED:
        raise SellerLinkRequiredError("A price sheet needs a linked seller account")
    if record.marketplace_id not in (None, seller_link.marketplace_id):
        raise SellerLinkRequiredError(
            f"The price sheet needs a seller account in the marketplace {record.marketplace_id}"
        )
    record.marketplace_id = seller_link.marketplace_id
    record.status = PriceSheetStatus.QUEUED
    record.queued_at = record.due_at = datetime.now(UTC)
    record.attempt_count = 0


def _reset_progress(record: PriceSheetRecord) -> None:
    record.started_at = datetime.now(UTC)
    record.last_processed_row_number = 0
    record.processed_row_count = 0
    record.candidate_row_count = 0
    record.checked_row_count = 0
    record.remaining_seconds = None


def _check_is_draft(record: PriceSheetRecord) -> None:
    if record.status is not PriceSheetStatus.DRAFT:
        raise PriceSheetConflictError("The price sheet has already been started")


def _check_column_indexes(column_mapping: ColumnMapping, *, column_count: int) -> None:
    for field_name, index in column_mapping.model_dump(by_alias=True, exclude_none=True).items():
        if field_name.endswith("Index") and index >= column_count:
            raise InvalidInputError(f"{field_name}: must be less than {column_count}")
