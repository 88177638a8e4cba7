from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.price_sheets import service, uploads
from aisleworth.price_sheets.reader.schemas import ColumnMapping, PriceSheetPreview
from aisleworth.price_sheets.schemas import (
    PriceSheet,
    PriceSheetList,
    RowResultPage,
)

router = APIRouter(prefix="/price-sheets", tags=["price sheets"])


@router.post("")
async def create_price_sheet(context: Context, user: CurrentUser, file: UploadFile) -> PriceSheet:
    return await uploads.create_price_sheet(context, user_id=user.id, upload=file)


@router.get("")
async def list_price_sheets(context: Context, user: CurrentUser) -> PriceSheetList:
    return await service.list_price_sheets(context, user_id=user.id)


@router.post("/{sheet_id}/preview")
async def preview_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheetPreview:
    return await service.preview_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, column_mapping=column_mapping
    )


@router.post("/{sheet_id}/start")
async def start_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheet:
    return await service.start_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, column_mapping=column_mapping
    )


@router.post("/{sheet_id}/cancel")
async def cancel_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> PriceSheet:
    return await service.cancel_price_sheet(context, user_id=user.id, sheet_id=sheet_id)


@router.post("/{sheet_id}/resume")
async def resume_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> PriceSheet:
    return await service.resume_price_sheet(context, user_id=user.id, sheet_id=sheet_id)


@router.get("/{sheet_id}/results")
async def list_row_results(
    context: Context,
    user: CurrentUser,
    sheet_id: UUID,
    after: Annotated[int, Query(ge=0, le=100_000_000, description="A rowNumber")] = 0,
) -> RowResultPage:
    return await service.list_row_results(
        context, user_id=user.id, sheet_id=sheet_id, after_row_number=after
    )


@router.delete("/{sheet_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> None:
    await service.delete_price_sheet(context, user_id=user.id, sheet_id=sheet_id)
