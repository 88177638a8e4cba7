from collections.abc import Sequence
from uuid import UUID

from aisleworth.buy_lists.models import DELETION_FIELD, EDIT_FIELD, BuyItemRecord
from aisleworth.buy_lists.queries import load_item, load_items, load_list, load_page
from aisleworth.buy_lists.schemas import (
    BuyItemCreate,
    BuyItemPage,
    BuyItemsExport,
    BuyItemUpdate,
    ExportSnapshot,
    ItemEstimate,
)
from aisleworth.core.context import AppContext
from aisleworth.core.errors import InvalidInputError
from aisleworth.sync.schemas import Write
from aisleworth.sync.service import WriteTransaction
from aisleworth.sync.versions import CREATION_FIELD


async def get_items(context: AppContext, *, user_id: UUID, after: int) -> BuyItemPage:
    items, has_more = await load_page(context, BuyItemRecord, user_id=user_id, after=after)
    return BuyItemPage(items=items, has_more=has_more)


async def create_item(transaction: WriteTransaction, request: BuyItemCreate) -> BuyItemRecord:
    """Create an item. Its list may be deleted: the app shows a list while it has an item."""
    await load_list(transaction, request.list_id)
    stamp = await transaction.create_stamp(request)
    item = await transaction.load_or_build_record(BuyItemRecord, request.id)
    transaction.merge_values(item, request.get_values(exclude_unset=False), stamp)
    return item


async def update_item(
    transaction: WriteTransaction, item_id: UUID, request: BuyItemUpdate
) -> BuyItemRecord:
    """Merge the given fields. `buy_cost` also sets `cost_basis`, and `weight_lb` `unit_costs`."""
    item = await load_item(transaction, item_id)
    if request.list_id is not None:
        await _check_same_currency(transaction, item.list_id, request.list_id)
    values = request.get_values(exclude_unset=True) | {EDIT_FIELD: None}
    if "buy_cost" in values:
        values["cost_basis"] = request.cost_basis
    if "weight_lb" in values:
        values["unit_costs"] = request.unit_costs
    transaction.merge_values(item, values, await transaction.create_stamp(request))
    return item


async def delete_item(
    transaction: WriteTransaction, item_id: UUID, request: Write
) -> BuyItemRecord:
    item = await load_item(transaction, item_id)
    transaction.merge_values(item, {DELETION_FIELD: None}, await transaction.create_stamp(request))
    return item


async def mark_items_exported(
    transaction: WriteTransaction, request: BuyItemsExport
) -> Sequence[BuyItemRecord]:
    stamp = await transaction.create_stamp(request)
    items = await load_items(transaction, request.item_ids)
    for item in items:
        snapshot = request.snapshots.get(item.id) or ExportSnapshot.model_validate(item)
        values = {"exported_at": request.exported_at, "export_snapshot": snapshot}
        transaction.merge_values(item, values, stamp)
    return items


async def save_item_estimates(
    transaction: WriteTransaction, estimates: Sequence[ItemEstimate]
) -> Sequence[BuyItemRecord]:
    """Apply each estimate whose item still has the revision that it was calculated from.

    No field version changes, so an edit that is still on a phone wins over the estimate.
    """
    estimates_by_id = {estimate.id: estimate for estimate in estimates}
    items = await load_items(transaction, list(estimates_by_id))
    for item in items:
        estimate = estimates_by_id[item.id]
        is_price_edited = item.get_version("list_price") != item.get_version(CREATION_FIELD)
        replaces_edited_price = is_price_edited and estimate.list_price != item.list_price
        if estimate.revision == item.revision and not replaces_edited_price:
            item.list_price = estimate.list_price
            item.weight_lb = estimate.weight_lb
            item.fee_estimate = estimate.fee_estimate
            item.unit_costs = estimate.unit_costs
            item.profit_per_unit = estimate.profit_per_unit
            transaction.save_record(item)
    return items


async def _check_same_currency(
    transaction: WriteTransaction, source_list_id: UUID, target_list_id: UUID
) -> None:
    source = await load_list(transaction, source_list_id)
    target = await load_list(transaction, target_list_id)
    if source.currency != target.currency:
        raise InvalidInputError(
            f"listId: An item in {source.currency} cannot move to a list in {target.currency}"
        )
