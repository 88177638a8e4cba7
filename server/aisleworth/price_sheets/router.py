from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.price_sheets import results, service, uploads
from aisleworth.price_sheets.reader.schemas import ColumnMapping
from aisleworth.price_sheets.schemas import (
    PriceSheet,
    PriceSheetList,
    PriceSheetPreview,
    PriceSheetUpdate,
    RowResultPage,
    RowResultQuery,
)

router = APIRouter(prefix="/price-sheets", tags=["price sheets"])


@router.post("")
async def create_price_sheet(context: Context, user: CurrentUser, file: UploadFile) -> PriceSheet:
    """Read a supplier's file into a draft. A refusal's message is written for the user."""
    return await uploads.create_price_sheet(context, user_id=user.id, upload=file)


@router.get("")
async def list_price_sheets(context: Context, user: CurrentUser) -> PriceSheetList:
    """List the user's price sheets with their progress, newest first."""
    return await service.list_price_sheets(context, user_id=user.id)


@router.patch("/{sheet_id}")
async def update_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, request: PriceSheetUpdate
) -> PriceSheet:
    """Set the supplier of a price sheet, or the worksheet and columns of a draft."""
    return await service.update_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, request=request
    )


@router.post("/{sheet_id}/preview")
async def preview_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheetPreview:
    """Show how the rows read under a column mapping, without storing it."""
    return await service.preview_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, column_mapping=column_mapping
    )


@router.post("/{sheet_id}/start")
async def start_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheet:
    """Queue the lookup of a draft's rows. It needs a linked seller account."""
    return await service.start_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, column_mapping=column_mapping
    )


@router.post("/{sheet_id}/restart")
async def restart_price_sheet(
    context: Context, user: CurrentUser, sheet_id: UUID, column_mapping: ColumnMapping
) -> PriceSheet:
    """Look up every row again. A changed column mapping discards the earlier results."""
    return await service.start_price_sheet(
        context, user_id=user.id, sheet_id=sheet_id, column_mapping=column_mapping, is_restart=True
    )


@router.post("/{sheet_id}/cancel")
async def cancel_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> PriceSheet:
    """Stop the lookup and keep its results."""
    return await service.cancel_price_sheet(context, user_id=user.id, sheet_id=sheet_id)


@router.post("/{sheet_id}/resume")
async def resume_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> PriceSheet:
    """Continue a cancelled, paused or failed lookup from where it stopped."""
    return await service.resume_price_sheet(context, user_id=user.id, sheet_id=sheet_id)


@router.get("/{sheet_id}/results")
async def list_row_results(
    context: Context, user: CurrentUser, sheet_id: UUID, query: Annotated[RowResultQuery, Query()]
) -> RowResultPage:
    """Return up to 500 of the results stored so far."""
    return await results.list_row_results(context, user_id=user.id, sheet_id=sheet_id, query=query)


@router.delete("/{sheet_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_price_sheet(context: Context, user: CurrentUser, sheet_id: UUID) -> None:
    """Delete a price sheet with its rows and results."""
    await service.delete_price_sheet(context, user_id=user.id, sheet_id=sheet_id)
