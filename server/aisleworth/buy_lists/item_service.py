from uuid import UUID

from aisleworth.buy_lists.models import BuyItemRecord
from aisleworth.buy_lists.queries import load_item, load_items, load_list, load_page
from aisleworth.buy_lists.schemas import (
    BuyItem,
    BuyItemCreate,
    BuyItemPage,
    BuyItemsExport,
    BuyItemUpdate,
    ExportedBuyItems,
    ExportSnapshot,
)
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic
from aisleworth.core.errors import InvalidInputError
from aisleworth.sync.schemas import Write
from aisleworth.sync.service import WriteTransaction, begin_write

# Always written together, so that a profit never sits beside another write's cost or fees.
PRICING_COLUMNS = {
    "buy_cost",
    "cost_basis",
    "list_price",
    "profit_per_unit",
    "fee_estimate",
    "unit_costs",
}


async def get_items(context: AppContext, *, user_id: UUID, after: int) -> BuyItemPage:
    rows, has_more = await load_page(context, BuyItemRecord, user_id=user_id, after=after)
    return BuyItemPage(items=rows, has_more=has_more)


async def create_item(context: AppContext, *, user_id: UUID, request: BuyItemCreate) -> BuyItem:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        # A deleted list is accepted: the app shows it again while it has an undeleted item.
        await load_list(transaction, request.list_id)
        stored_row = await transaction.session.get(BuyItemRecord, (user_id, request.id))
        row = stored_row or BuyItemRecord(user_id=user_id)
        transaction.merge_values(row, request.get_values(exclude_unset=False) | {"deleted": False})
    return BuyItem.model_validate(row)


async def update_item(
    context: AppContext, *, user_id: UUID, item_id: UUID, request: BuyItemUpdate
) -> BuyItem:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        row = await load_item(transaction, item_id)
        if request.list_id is not None:
            await _check_same_currency(transaction, row.list_id, request.list_id)
        values = request.get_values(exclude_unset=True) | {"deleted": False}
        if request.buy_cost is not None:
            values["cost_basis"] = request.cost_basis
        if PRICING_COLUMNS & values.keys():
            stored_pricing = {name: getattr(row, name) for name in PRICING_COLUMNS}
            values = stored_pricing | {"profit_per_unit": None} | values
        transaction.merge_values(row, values)
    return BuyItem.model_validate(row)


async def delete_item(
    context: AppContext, *, user_id: UUID, item_id: UUID, request: Write
) -> BuyItem:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        row = await load_item(transaction, item_id)
        transaction.merge_values(row, {"deleted": True})
    return BuyItem.model_validate(row)


async def mark_items_exported(
    context: AppContext, *, user_id: UUID, request: BuyItemsExport
) -> ExportedBuyItems:
    async with begin_write(context, user_id, request, Topic.BUY_LISTS) as transaction:
        rows = await load_items(transaction, request.item_ids)
        for row in rows:
            snapshot = request.snapshots.get(row.id) or ExportSnapshot.model_validate(row)
            transaction.merge_values(
                row, {"exported_at": request.exported_at, "export_snapshot": snapshot}
            )
    return ExportedBuyItems(items=rows)


async def _check_same_currency(
    transaction: WriteTransaction, source_list_id: UUID, target_list_id: UUID
) -> None:
    source = await load_list(transaction, source_list_id)
    target = await load_list(transaction, target_list_id)
    if source.currency != target.currency:
        raise InvalidInputError(
            f"listId: An item in {source.currency} cannot move to a list in {target.currency}"
        )
