from collections.abc import Sequence
from uuid import UUID

from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord, build_list_deletion_field
from aisleworth.buy_lists.queries import load_items, load_list, load_list_items, load_page
from aisleworth.buy_lists.schemas import BuyListCreate, BuyListDelete, BuyListPage, BuyListUpdate
from aisleworth.core.context import AppContext
from aisleworth.sync.service import WriteTransaction


async def get_lists(context: AppContext, *, user_id: UUID, after: int) -> BuyListPage:
    lists, has_more = await load_page(context, BuyListRecord, user_id=user_id, after=after)
    return BuyListPage(lists=lists, has_more=has_more)


async def create_list(transaction: WriteTransaction, request: BuyListCreate) -> BuyListRecord:
    buy_list = await transaction.load_or_build_record(BuyListRecord, request.id)
    values = request.get_values(exclude_unset=False) | {"deleted": False}
    transaction.merge_values(buy_list, values, await transaction.create_stamp(request))
    return buy_list


async def update_list(
    transaction: WriteTransaction, list_id: UUID, request: BuyListUpdate
) -> BuyListRecord:
    buy_list = await load_list(transaction, list_id)
    values = request.get_values(exclude_unset=True) | {"deleted": False}
    transaction.merge_values(buy_list, values, await transaction.create_stamp(request))
    return buy_list


async def delete_list(
    transaction: WriteTransaction, list_id: UUID, request: BuyListDelete
) -> tuple[BuyListRecord, Sequence[BuyItemRecord]]:
    """Delete a list, and record on each item of `request` that it was deleted with that list."""
    buy_list = await load_list(transaction, list_id)
    if request.item_ids is None:
        items = await load_list_items(transaction, list_id)
    else:
        # Not filtered by list, or the result would depend on when a concurrent move arrives.
        items = await load_items(transaction, request.item_ids)
    stamp = await transaction.create_stamp(request)
    transaction.merge_values(buy_list, {"deleted": True}, stamp)
    for item in items:
        transaction.merge_values(item, {build_list_deletion_field(list_id): None}, stamp)
    return buy_list, items
