from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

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
    ItemEstimates,
    WrittenBuyItems,
)
from aisleworth.core.context import Context
from aisleworth.sync.restores import RESTORE_ID_CHECK
from aisleworth.sync.schemas import Revision, Write
from aisleworth.sync.service import begin_write

router = APIRouter(tags=["buy lists"])


@router.get("/lists", dependencies=[RESTORE_ID_CHECK])
async def get_lists(context: Context, user: CurrentUser, after: Revision = 0) -> BuyListPage:
    """Get the lists with a revision above `after`, in revision order, deleted ones included."""
    return await list_service.get_lists(context, user_id=user.id, after=after)


@router.post("/lists", status_code=HTTPStatus.CREATED)
async def create_list(context: Context, user: CurrentUser, request: BuyListCreate) -> BuyList:
    """Create a list with an id that the client chose. Repeating the request changes nothing."""
    async with begin_write(context, user.id) as transaction:
        return BuyList.model_validate(await list_service.create_list(transaction, request))


@router.patch("/lists/{list_id}")
async def update_list(
    context: Context, user: CurrentUser, list_id: UUID, request: BuyListUpdate
) -> BuyList:
    """Update the given fields of a list. Any update undoes an older deletion."""
    async with begin_write(context, user.id) as transaction:
        return BuyList.model_validate(await list_service.update_list(transaction, list_id, request))


@router.delete("/lists/{list_id}")
async def delete_list(
    context: Context,
    user: CurrentUser,
    list_id: UUID,
    request: Annotated[BuyListDelete, Body(default_factory=BuyListDelete)],
) -> DeletedBuyList:
    """Delete a list and its items. An item that another client moves to another list is kept."""
    async with begin_write(context, user.id) as transaction:
        buy_list, items = await list_service.delete_list(transaction, list_id, request)
    return DeletedBuyList(**BuyList.model_validate(buy_list).model_dump(), items=items)


@router.get("/items", dependencies=[RESTORE_ID_CHECK])
async def get_items(context: Context, user: CurrentUser, after: Revision = 0) -> BuyItemPage:
    """Get the items with a revision above `after`, in revision order, deleted ones included."""
    return await item_service.get_items(context, user_id=user.id, after=after)


@router.post("/items", status_code=HTTPStatus.CREATED)
async def create_item(context: Context, user: CurrentUser, request: BuyItemCreate) -> BuyItem:
    """Create an item with an id that the client chose. Repeating the request changes nothing."""
    async with begin_write(context, user.id) as transaction:
        return BuyItem.model_validate(await item_service.create_item(transaction, request))


@router.post("/items/exported")
async def mark_items_exported(
    context: Context, user: CurrentUser, request: BuyItemsExport
) -> WrittenBuyItems:
    """Set exportedAt and exportSnapshot. An item that another client deleted stays deleted."""
    async with begin_write(context, user.id) as transaction:
        return WrittenBuyItems(items=await item_service.mark_items_exported(transaction, request))


@router.post("/items/estimates", dependencies=[RESTORE_ID_CHECK])
async def save_item_estimates(
    context: Context, user: CurrentUser, request: ItemEstimates
) -> WrittenBuyItems:
    """Store values that a client fetched or calculated. They never replace a user's edit."""
    async with begin_write(context, user.id) as transaction:
        items = await item_service.save_item_estimates(transaction, request.estimates)
    return WrittenBuyItems(items=items)


@router.patch("/items/{item_id}")
async def update_item(
    context: Context, user: CurrentUser, item_id: UUID, request: BuyItemUpdate
) -> BuyItem:
    """Update the given fields of an item. Any update undoes an older deletion."""
    async with begin_write(context, user.id) as transaction:
        return BuyItem.model_validate(await item_service.update_item(transaction, item_id, request))


@router.delete("/items/{item_id}")
async def delete_item(
    context: Context,
    user: CurrentUser,
    item_id: UUID,
    request: Annotated[Write, Body(default_factory=Write)],
) -> BuyItem:
    """Delete an item. It remains as a tombstone, so that other clients pull the deletion."""
    async with begin_write(context, user.id) as transaction:
        return BuyItem.model_validate(await item_service.delete_item(transaction, item_id, request))
