"""Turns an uploaded file into a draft price sheet. The file itself is not kept."""

from functools import partial
from pathlib import Path
from urllib.parse import unquote
from uuid import UUID

import aiofiles.tempfile
from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.users import lock_user
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.http.body_limit import BYTES_PER_MB
from aisleworth.price_sheets.errors import FileTooLargeError, PriceSheetLimitError
from aisleworth.price_sheets.isolation import run_isolated
from aisleworth.price_sheets.models import PriceSheetRecord, WorksheetRecord
from aisleworth.price_sheets.queries import copy_worksheet
from aisleworth.price_sheets.reader.tables import normalize_text
from aisleworth.price_sheets.reader.worksheets import ParsedFile, parse_file
from aisleworth.price_sheets.schemas import PriceSheet, WorkbookSummary, WorksheetSummary
from aisleworth.price_sheets.upload_locks import hold_upload_lock
from aisleworth.seller_links.service import get_seller_link

MAX_UPLOAD_MB = 30
MAX_PRICE_SHEET_COUNT = 100
DEFAULT_FILE_NAME = "Price sheet"


async def create_price_sheet(
    context: AppContext, *, user_id: UUID, upload: UploadFile
) -> PriceSheet:
    """Parse `upload` and store it as a draft. A user has one upload in progress at a time."""
    async with hold_upload_lock(context.database, user_id=user_id):
        async with context.database() as session:
            await _check_price_sheet_count(session, user_id=user_id)
            seller_link = await get_seller_link(session, user_id=user_id)
        parsed_file = await _parse_upload(upload, account_currency=seller_link.currency)
        # React Native percent-encodes the name of an uploaded file.
        file_name = normalize_text(unquote(upload.filename or "")) or DEFAULT_FILE_NAME
        price_sheet = PriceSheetRecord(user_id=user_id, file_name=file_name)
        async with context.database.begin() as session:
            await lock_user(session, user_id=user_id)
            await _store_parsed_file(session, price_sheet, parsed_file)
            await publish_change(session, user_id=user_id, topic=Topic.PRICE_SHEETS)
    return PriceSheet.model_validate(price_sheet)


async def _check_price_sheet_count(session: AsyncSession, *, user_id: UUID) -> None:
    result = await session.execute(
        select(func.count(PriceSheetRecord.id)).filter_by(user_id=user_id)
    )
    if result.scalar_one() >= MAX_PRICE_SHEET_COUNT:
        raise PriceSheetLimitError(
            f"You can keep {MAX_PRICE_SHEET_COUNT} price sheets. Delete one first."
        )


async def _parse_upload(upload: UploadFile, *, account_currency: str) -> ParsedFile:
    if (upload.size or 0) > MAX_UPLOAD_MB * BYTES_PER_MB:
        raise FileTooLargeError(
            f"That file is over {MAX_UPLOAD_MB} MB. Split it or remove its pictures."
        )
    async with aiofiles.tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        async with aiofiles.open(path, "wb") as temporary_file:
            while chunk := await upload.read(BYTES_PER_MB):
                await temporary_file.write(chunk)
        return await run_isolated(partial(parse_file, path, account_currency))


async def _store_parsed_file(
    session: AsyncSession, price_sheet: PriceSheetRecord, parsed_file: ParsedFile
) -> None:
    """Store the proposed worksheet's rows and, if the user has a choice, every worksheet."""
    worksheets = [
        WorksheetRecord(
            index=index,
            name=worksheet.name,
            headers=worksheet.headers,
            column_mapping=worksheet.column_mapping,
            row_count=worksheet.row_count,
            rows_json=worksheet.rows_json,
            skipped_rows=worksheet.skipped_rows,
        )
        for index, worksheet in enumerate(parsed_file.worksheets)
    ]
    price_sheet.workbook = WorkbookSummary(
        worksheets=[WorksheetSummary.model_validate(worksheet) for worksheet in worksheets],
        oversized_worksheet_names=parsed_file.oversized_worksheet_names,
    )
    await copy_worksheet(session, price_sheet, worksheets[parsed_file.proposed_index])
    if len(worksheets) == 1:
        price_sheet.worksheet_name = None
        return
    for worksheet in worksheets:
        worksheet.sheet_id = price_sheet.id
    session.add_all(worksheets)
