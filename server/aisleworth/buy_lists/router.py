from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.buy_lists import item_service, list_service
from aisleworth.buy_lists.schemas import (
    BuyItem,
    BuyItemCreate,
    BuyItemPage,
    BuyItemsExport,
    BuyItemUpdate,
    BuyList,
    BuyListCreate,
    BuyListDelete,
    BuyListPage,
    BuyListUpdate,
    DeletedBuyList,
    ExportedBuyItems,
)
from aisleworth.core.context import Context
from aisleworth.sync.schemas import Write

MAX_SAFE_JSON_INTEGER = 2**53 - 1

RevisionCursor = Annotated[int, Query(ge=0, le=MAX_SAFE_JSON_INTEGER)]

router = APIRouter(tags=["buy lists"])


@router.get("/lists")
async def get_lists(context: Context, user: CurrentUser, after: RevisionCursor = 0) -> BuyListPage:
    """Lists with a revision above `after`, in revision order, deleted ones included."""
    return await list_service.get_lists(context, user_id=user.id, after=after)


@router.post("/lists", status_code=HTTPStatus.CREATED)
async def create_list(context: Context, user: CurrentUser, request: BuyListCreate) -> BuyList:
    return await list_service.create_list(context, user_id=user.id, request=request)


@router.patch("/lists/{list_id}")
async def update_list(
    context: Context, user: CurrentUser, list_id: UUID, request: BuyListUpdate
) -> BuyList:
    """Also restores the list if it was deleted earlier."""
    return await list_service.update_list(
        context, user_id=user.id, list_id=list_id, request=request
    )


@router.delete("/lists/{list_id}")
async def delete_list(
    context: Context,
    user: CurrentUser,
    list_id: UUID,
    request: Annotated[BuyListDelete, Body(default_factory=BuyListDelete)],
) -> DeletedBuyList:
    return await list_service.delete_list(
        context, user_id=user.id, list_id=list_id, request=request
    )


@router.get("/items")
async def get_items(context: Context, user: CurrentUser, after: RevisionCursor = 0) -> BuyItemPage:
    """Items with a revision above `after`, in revision order, deleted ones included."""
    return await item_service.get_items(context, user_id=user.id, after=after)


@router.post("/items", status_code=HTTPStatus.CREATED)
async def create_item(context: Context, user: CurrentUser, request: BuyItemCreate) -> BuyItem:
    return await item_service.create_item(context, user_id=user.id, request=request)


@router.post("/items/exported")
async def mark_items_exported(
    context: Context, user: CurrentUser, request: BuyItemsExport
) -> ExportedBuyItems:
    """Writes `exportedAt` only, so an item that another phone deleted stays deleted."""
    return await item_service.mark_items_exported(context, user_id=user.id, request=request)


@router.patch("/items/{item_id}")
async def update_item(
    context: Context, user: CurrentUser, item_id: UUID, request: BuyItemUpdate
) -> BuyItem:
    """Also restores the item if it was deleted earlier."""
    return await item_service.update_item(
        context, user_id=user.id, item_id=item_id, request=request
    )


@router.delete("/items/{item_id}")
async def delete_item(
    context: Context,
    user: CurrentUser,
    item_id: UUID,
    request: Annotated[Write, Body(default_factory=Write)],
) -> BuyItem:
    return await item_service.delete_item(
        context, user_id=user.id, item_id=item_id, request=request
    )
