from uuid import UUID

from aisleworth.buy_lists.models import BuyListRecord
from aisleworth.buy_lists.queries import load_items, load_list, load_list_items, load_page
from aisleworth.buy_lists.schemas import (
    BuyList,
    BuyListCreate,
    BuyListDelete,
    BuyListPage,
    BuyListUpdate,
    DeletedBuyList,
)
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic
from aisleworth.sync.service import begin_write


async def get_lists(context: AppContext, *, user_id: UUID, after: int) -> BuyListPage:
    rows, has_more = await load_page(context, BuyListRecord, user_id=user_id, after=after)
    return BuyListPage(lists=rows, has_more=has_more)


async def create_list(context: AppContext, *, user_id: UUID, request: BuyListCreate) -> BuyList:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        stored_row = await transaction.session.get(BuyListRecord, (user_id, request.id))
        row = stored_row or BuyListRecord(user_id=user_id)
        transaction.merge_values(row, request.get_values(exclude_unset=False) | {"deleted": False})
    return BuyList.model_validate(row)


async def update_list(
    context: AppContext, *, user_id: UUID, list_id: UUID, request: BuyListUpdate
) -> BuyList:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        row = await load_list(transaction, list_id)
        transaction.merge_values(row, request.get_values(exclude_unset=True) | {"deleted": False})
    return BuyList.model_validate(row)


async def delete_list(
    context: AppContext, *, user_id: UUID, list_id: UUID, request: BuyListDelete
) -> DeletedBuyList:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        list_row = await load_list(transaction, list_id)
        if request.item_ids is None:
            item_rows = await load_list_items(transaction, list_id)
        else:
            # Not filtered by list, or the result would depend on when a concurrent move arrives.
            item_rows = await load_items(transaction, request.item_ids)
        for row in (list_row, *item_rows):
            transaction.merge_values(row, {"deleted": True})
    return DeletedBuyList(**BuyList.model_validate(list_row).model_dump(), items=item_rows)
