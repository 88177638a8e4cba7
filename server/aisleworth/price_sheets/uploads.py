"""Turns an uploaded file into a draft price sheet. The file itself is not kept."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

import aiofiles.tempfile
from fastapi import UploadFile
from sqlalchemy import Integer, column, delete, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.users import lock_user
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.errors import PayloadTooLargeError
from aisleworth.core.http.body_limit import BYTES_PER_MB
from aisleworth.price_sheets.models import PriceSheetRecord, PriceSheetRowRecord
from aisleworth.price_sheets.reader.layout import SheetLayout, read_sheet_layout
from aisleworth.price_sheets.reader.tables import Row, normalize_text
from aisleworth.price_sheets.schemas import PriceSheet, PriceSheetStatus

MAX_UPLOAD_MB = 10
MAX_DRAFT_COUNT = 5
DEFAULT_FILE_NAME = "Price sheet"


async def create_price_sheet(
    context: AppContext, *, user_id: UUID, upload: UploadFile
) -> PriceSheet:
    layout = await _read_upload(upload)
    sheet = PriceSheetRecord(
        user_id=user_id,
        file_name=normalize_text(upload.filename or "") or DEFAULT_FILE_NAME,
        worksheet_name=layout.worksheet_name,
        headers=layout.headers,
        column_mapping=layout.column_mapping,
        row_count=len(layout.rows),
    )
    async with context.database.begin() as session:
        await lock_user(session, user_id=user_id)
        session.add(sheet)
        await session.flush()
        await _insert_rows(session, sheet_id=sheet.id, rows=layout.rows)
        await _delete_oldest_drafts(session, user_id=user_id)
        await publish_change(session, user_id=user_id, topic=Topic.PRICE_SHEETS)
    return PriceSheet.model_validate(sheet)


async def _read_upload(upload: UploadFile) -> SheetLayout:
    async with aiofiles.tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        byte_count = 0
        async with aiofiles.open(path, "wb") as temporary_file:
            while chunk := await upload.read(BYTES_PER_MB):
                byte_count += await temporary_file.write(chunk)
                if byte_count > MAX_UPLOAD_MB * BYTES_PER_MB:
                    raise PayloadTooLargeError(f"file: must be at most {MAX_UPLOAD_MB} MB")
        return await asyncio.to_thread(read_sheet_layout, path)


async def _insert_rows(session: AsyncSession, *, sheet_id: UUID, rows: Sequence[Row]) -> None:
    """Send all `rows` as one JSON parameter, which is much faster than one statement a row."""
    values = [{"row_number": row.row_number, "cells": row.cells} for row in rows]
    records = (
        func.jsonb_to_recordset(literal(values, JSONB))
        .table_valued(column("row_number", Integer), column("cells", JSONB))
        .render_derived(with_types=True)
    )
    await session.execute(
        insert(PriceSheetRowRecord).from_select(
            ["sheet_id", "row_number", "cells"], select(literal(sheet_id), records)
        )
    )


async def _delete_oldest_drafts(session: AsyncSession, *, user_id: UUID) -> None:
    oldest_draft_ids = (
        select(PriceSheetRecord.id)
        .filter_by(user_id=user_id, status=PriceSheetStatus.DRAFT)
        .order_by(PriceSheetRecord.created_at.desc())
        .offset(MAX_DRAFT_COUNT)
    )
    await session.execute(delete(PriceSheetRecord).where(PriceSheetRecord.id.in_(oldest_draft_ids)))
