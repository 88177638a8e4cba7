from uuid import UUID

from aisleworth.buy_lists import item_service, list_service
from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.buy_lists.queries import load_items
from aisleworth.core.context import AppContext
from aisleworth.parameters.models import ParametersRecord
from aisleworth.parameters.service import update_parameters
from aisleworth.replication.schemas import BatchedWrite, WriteBatch, WrittenRecords
from aisleworth.sync.service import WriteTransaction, begin_write


async def apply_writes(context: AppContext, *, user_id: UUID, batch: WriteBatch) -> WrittenRecords:
    """Apply the writes of `batch` in one transaction, and return the records that they name."""
    async with begin_write(context, user_id) as transaction:
        # One query loads the updated items, so that no write needs its own query and flush. The
        # session holds records weakly, so `written_records` must refer to them.
        item_ids = [write.id for write in batch.writes if write.type == "updateItem"]
        transaction.written_records.update(await load_items(transaction, item_ids))
        for write in batch.writes:
            await _apply_write(transaction, write)
    records = sorted(transaction.written_records, key=lambda record: record.revision)
    return WrittenRecords(
        lists=[record for record in records if isinstance(record, BuyListRecord)],
        items=[record for record in records if isinstance(record, BuyItemRecord)],
        parameters=next(
            (record for record in records if isinstance(record, ParametersRecord)), None
        ),
    )


async def _apply_write(transaction: WriteTransaction, write: BatchedWrite) -> None:
    match write.type:
        case "createList":
            await list_service.create_list(transaction, write.body)
        case "updateList":
            await list_service.update_list(transaction, write.id, write.body)
        case "deleteList":
            await list_service.delete_list(transaction, write.id, write.body)
        case "createItem":
            await item_service.create_item(transaction, write.body)
        case "updateItem":
            await item_service.update_item(transaction, write.id, write.body)
        case "deleteItem":
            await item_service.delete_item(transaction, write.id, write.body)
        case "markItemsExported":
            await item_service.mark_items_exported(transaction, write.body)
        case "updateParameters":
            await update_parameters(transaction, write.body)
