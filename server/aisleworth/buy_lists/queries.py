"""Reads of lists and items, each scoped to one user."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select

from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.core.context import AppContext
from aisleworth.core.errors import NotFoundError
from aisleworth.sync.service import RecordT, WriteTransaction

PAGE_SIZE = 1000


async def load_page(
    context: AppContext, model: type[RecordT], *, user_id: UUID, after: int
) -> tuple[Sequence[RecordT], bool]:
    """Return the next rows with a revision above `after`, and whether more follow."""
    async with context.autocommit_database() as session:
        result = await session.scalars(
            select(model)
            .where(model.user_id == user_id, model.revision > after)
            .order_by(model.revision)
            .limit(PAGE_SIZE + 1)
        )
        rows = result.all()
    return rows[:PAGE_SIZE], len(rows) > PAGE_SIZE


async def load_list(transaction: WriteTransaction, list_id: UUID) -> BuyListRecord:
    row = await transaction.session.get(BuyListRecord, (transaction.user.id, list_id))
    if row is None:
        raise NotFoundError(f"No buy list has the id {list_id}")
    return row


async def load_item(transaction: WriteTransaction, item_id: UUID) -> BuyItemRecord:
    row = await transaction.session.get(BuyItemRecord, (transaction.user.id, item_id))
    if row is None:
        raise NotFoundError(f"No item has the id {item_id}")
    return row


async def load_items(
    transaction: WriteTransaction, item_ids: list[UUID]
) -> Sequence[BuyItemRecord]:
    """Load the items of `item_ids`. An unknown id is skipped, so it cannot fail a write to many."""
    result = await transaction.session.scalars(
        select(BuyItemRecord).where(
            BuyItemRecord.user_id == transaction.user.id,
            BuyItemRecord.id == any_(literal(item_ids, ARRAY(Uuid))),
        )
    )
    return result.all()


async def load_list_items(transaction: WriteTransaction, list_id: UUID) -> Sequence[BuyItemRecord]:
    result = await transaction.session.scalars(
        select(BuyItemRecord).filter_by(user_id=transaction.user.id, list_id=list_id)
    )
    return result.all()
