"""Stores what Amazon returned. Storing the same data again changes nothing."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from aisleworth.core.schemas import Currency
from aisleworth.integrations.amazon.inventory import SkuInventory
from aisleworth.integrations.amazon.transactions import (
    Transaction,
    TransactionKind,
    TransactionLine,
)
from aisleworth.sales.ledger import flag_skus
from aisleworth.sales.models import MISSING_IDENTIFIER, SellerSkuRecord, TransactionLineRecord

SkuKey = tuple[Currency, str, str]


class LineValues(NamedTuple):
    """The columns of a TransactionLineRecord, which are much cheaper to compare and insert."""

    transaction_key: str
    seller_sku_id: int
    kind: TransactionKind
    posted_at: datetime
    order_id: str | None
    unit_count: int
    revenue: Decimal
    net_proceeds: Decimal


async def store_transactions(
    session: AsyncSession, *, user_id: UUID, transactions: Sequence[Transaction]
) -> int:
    """Keep the earliest transaction of each key, and return how many keys were new."""
    latest_first = sorted(transactions, key=attrgetter("posted_at"), reverse=True)
    earliest_by_key = {transaction.key: transaction for transaction in latest_first}
    sku_ids = await _upsert_skus(session, user_id, earliest_by_key.values())
    stored_lines_by_key = await _load_lines(session, user_id, earliest_by_key)

    removed_lines: list[LineValues] = []
    added_lines: list[LineValues] = []
    for key, transaction in earliest_by_key.items():
        stored_lines = stored_lines_by_key.get(key, set())
        lines = _build_lines(transaction, sku_ids)
        is_later_copy = any(line.posted_at < transaction.posted_at for line in stored_lines)
        if lines != stored_lines and not is_later_copy:
            removed_lines += stored_lines
            added_lines += lines

    if added_lines:
        await _replace_lines(session, user_id, removed_lines, added_lines)
    return len(earliest_by_key) - len(stored_lines_by_key)


async def store_inventory(
    session: AsyncSession, *, user_id: UUID, currency: Currency, inventory: Sequence[SkuInventory]
) -> None:
    """Replace the user's stock with `inventory`, which covers the marketplace of `currency`."""
    records = await session.scalars(select(SellerSkuRecord).filter_by(user_id=user_id))
    unlisted_records = {(record.currency, record.sku, record.asin): record for record in records}
    for key, entry in {_build_sku_key(currency, entry): entry for entry in inventory}.items():
        _, sku, asin = key
        record = unlisted_records.pop(key, None)
        if record is None:
            record = SellerSkuRecord(user_id=user_id, currency=currency, sku=sku, asin=asin)
            session.add(record)
        record.fnsku = entry.fnsku
        record.title = entry.title or record.title
        _set_stock(record, entry.in_stock_count, entry.inbound_count, is_used=entry.is_used)
    for record in unlisted_records.values():
        _set_stock(record, in_stock_count=0, inbound_count=0, is_used=record.is_used)


async def resolve_missing_asins(session: AsyncSession, *, user_id: UUID) -> None:
    """Move each line without an ASIN to the SKU that has one and the same SKU or FNSKU.

    A liquidation names only the FNSKU, and any other line can lack its ASIN.
    """
    incomplete_sku, complete_sku = aliased(SellerSkuRecord), aliased(SellerSkuRecord)
    id_pairs = await session.execute(
        select(incomplete_sku.id, func.max(complete_sku.id))
        .where(
            incomplete_sku.user_id == user_id,
            incomplete_sku.asin == MISSING_IDENTIFIER,
            incomplete_sku.sku != MISSING_IDENTIFIER,
            select(TransactionLineRecord).filter_by(seller_sku_id=incomplete_sku.id).exists(),
            complete_sku.user_id == user_id,
            complete_sku.currency == incomplete_sku.currency,
            complete_sku.asin != MISSING_IDENTIFIER,
            or_(complete_sku.sku == incomplete_sku.sku, complete_sku.fnsku == incomplete_sku.sku),
        )
        .group_by(incomplete_sku.id)
    )
    for old_id, new_id in id_pairs:
        await session.execute(
            update(TransactionLineRecord)
            .filter_by(seller_sku_id=old_id)
            .values(seller_sku_id=new_id)
        )
        await flag_skus(session, SellerSkuRecord.id.in_([old_id, new_id]), user_id=user_id)


def _build_sku_key(currency: Currency, product: TransactionLine | SkuInventory) -> SkuKey:
    return currency, product.sku or MISSING_IDENTIFIER, product.asin or MISSING_IDENTIFIER


async def _upsert_skus(
    session: AsyncSession, user_id: UUID, transactions: Iterable[Transaction]
) -> dict[SkuKey, int]:
    """Insert the SKUs of `transactions` that are new, and return the ids of all of them."""
    titles_by_key = {
        _build_sku_key(transaction.currency, line): line.title
        for transaction in transactions
        for line in transaction.lines
    }
    if not titles_by_key:
        return {}
    await session.execute(
        insert(SellerSkuRecord).on_conflict_do_nothing().execution_options(render_nulls=True),
        [
            {"user_id": user_id, "currency": currency, "sku": sku, "asin": asin, "title": title}
            for (currency, sku, asin), title in titles_by_key.items()
        ],
    )
    key_columns = SellerSkuRecord.currency, SellerSkuRecord.sku, SellerSkuRecord.asin
    rows = await session.execute(
        select(*key_columns, SellerSkuRecord.id)
        .filter_by(user_id=user_id)
        .where(SellerSkuRecord.sku.in_({sku for _, sku, _ in titles_by_key}))
    )
    return {(currency, sku, asin): sku_id for currency, sku, asin, sku_id in rows}


async def _load_lines(
    session: AsyncSession, user_id: UUID, keys: Iterable[str]
) -> dict[str, set[LineValues]]:
    rows = await session.execute(
        select(*(getattr(TransactionLineRecord, name) for name in LineValues._fields)).where(
            TransactionLineRecord.user_id == user_id,
            TransactionLineRecord.transaction_key.in_(keys),
        )
    )
    lines_by_key = defaultdict(set)
    for row in rows:
        lines_by_key[row.transaction_key].add(LineValues(*row))
    return lines_by_key


def _build_lines(transaction: Transaction, sku_ids: dict[SkuKey, int]) -> set[LineValues]:
    return {
        LineValues(
            transaction_key=transaction.key,
            seller_sku_id=sku_ids[_build_sku_key(transaction.currency, line)],
            kind=transaction.kind,
            posted_at=transaction.posted_at,
            order_id=transaction.order_id,
            unit_count=line.unit_count,
            revenue=line.revenue,
            net_proceeds=line.net_proceeds,
        )
        for line in transaction.lines
    }


async def _replace_lines(
    session: AsyncSession,
    user_id: UUID,
    removed_lines: list[LineValues],
    added_lines: list[LineValues],
) -> None:
    removed_keys = [line.transaction_key for line in removed_lines]
    await session.execute(
        delete(TransactionLineRecord).where(
            TransactionLineRecord.user_id == user_id,
            TransactionLineRecord.transaction_key.in_(removed_keys),
        )
    )
    await session.execute(
        insert(TransactionLineRecord).execution_options(render_nulls=True),
        [line._asdict() | {"user_id": user_id} for line in added_lines],
    )
    changed_sku_ids = {line.seller_sku_id for line in removed_lines + added_lines}
    await flag_skus(session, SellerSkuRecord.id.in_(changed_sku_ids), user_id=user_id)


def _set_stock(
    record: SellerSkuRecord, in_stock_count: int, inbound_count: int, *, is_used: bool | None
) -> None:
    """Update `record`, and flag it for matching if a value changed."""
    values = (in_stock_count, inbound_count, is_used)
    if (record.in_stock_count, record.inbound_count, record.is_used) != values:
        record.in_stock_count, record.inbound_count, record.is_used = values
        record.needs_matching = True
