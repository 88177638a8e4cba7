"""Keeps the ledger up to date, by rebuilding the products whose SKUs have `needs_matching`."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.buy_lists.models import BuyItemRecord
from aisleworth.core.database.engine import Database
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.database.timeouts import extend_statement_timeout
from aisleworth.sales.ledger_entries import rebuild_products
from aisleworth.sales.models import (
    LedgerEntryRecord,
    SalesImportRecord,
    SellerSkuRecord,
    SkuCostRecord,
)
from aisleworth.sales.schemas import SkuCost
from aisleworth.sync.errors import RecordLimitError

SKUS_PER_BATCH = 50
MAX_SKU_COSTS_PER_USER = 200_000
# A batch can hold the lock for longer than a request's statement timeout. The app waits 60 s.
LOCK_TIMEOUT_SECONDS = 55


async def lock_ledger(session: AsyncSession, *, user_id: UUID) -> None:
    """Block other writes to the user's lines, SKUs and ledger entries until `session` ends.

    It locks no row, so an import can be requested and renewed during a long rebuild.
    """
    lock_key = func.hashtext(f"ledger:{user_id}")
    with extend_statement_timeout(LOCK_TIMEOUT_SECONDS):
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def flag_skus(session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID) -> None:
    """Set `needs_matching` on the user's SKUs that meet `conditions`."""
    await session.execute(
        update(SellerSkuRecord)
        .where(SellerSkuRecord.user_id == user_id, *conditions)
        .values(needs_matching=True)
    )


def build_outdated_condition() -> ColumnElement[bool]:
    """Return the SQL condition under which a SalesImportRecord needs `update_ledger`."""
    return or_(
        SalesImportRecord.time_zone.is_distinct_from(SalesImportRecord.matched_time_zone),
        exists().where(
            BuyItemRecord.user_id == SalesImportRecord.user_id,
            BuyItemRecord.revision > SalesImportRecord.matched_revision,
        ),
        exists().where(
            SellerSkuRecord.user_id == SalesImportRecord.user_id, SellerSkuRecord.needs_matching
        ),
    )


async def update_ledger(database: Database, *, user_id: UUID) -> None:
    """Rebuild every product whose transactions, stock, purchases or entered cost have changed.

    Each batch is its own transaction, so an interrupted update keeps its progress.
    """
    while True:
        async with database.begin() as session:
            if sales_import := await _lock_ledger_of_import(session, user_id):
                await _flag_skus_of_changed_items(session, sales_import)
                await _flag_skus_if_time_zone_changed(session, sales_import)
        async with database.begin() as session:
            sales_import = await _lock_ledger_of_import(session, user_id)
            if sales_import is None or not await _rebuild_next_batch(session, sales_import):
                return


async def save_sku_cost(database: Database, *, user_id: UUID, request: SkuCost) -> None:
    """Store or remove the unit cost of a SKU's units that match no purchase."""
    key = {"user_id": user_id, "currency": request.currency, "sku": request.sku}
    async with database.begin() as session:
        await lock_ledger(session, user_id=user_id)
        await session.execute(delete(SkuCostRecord).filter_by(**key))
        if request.unit_cost is not None:
            await _check_sku_cost_count(session, user_id)
            session.add(SkuCostRecord(**key, unit_cost=request.unit_cost))
        await flag_skus(session, SellerSkuRecord.sku == request.sku, user_id=user_id)
        await publish_change(session, user_id=user_id, topic=Topic.SALES)


async def _check_sku_cost_count(session: AsyncSession, user_id: UUID) -> None:
    """Raise RecordLimitError if the user may not store another SKU cost."""
    counts = await session.scalars(select(func.count()).where(SkuCostRecord.user_id == user_id))
    if counts.one() >= MAX_SKU_COSTS_PER_USER:
        raise RecordLimitError(f"An account can have at most {MAX_SKU_COSTS_PER_USER} SKU costs")


async def _lock_ledger_of_import(session: AsyncSession, user_id: UUID) -> SalesImportRecord | None:
    """Lock the ledger, and return the user's import, which an unlink then cannot delete."""
    await lock_ledger(session, user_id=user_id)
    return await session.get(
        SalesImportRecord, user_id, with_for_update={"read": True, "key_share": True}
    )


async def _flag_skus_if_time_zone_changed(
    session: AsyncSession, sales_import: SalesImportRecord
) -> None:
    if sales_import.time_zone != sales_import.matched_time_zone:
        await flag_skus(session, user_id=sales_import.user_id)
        sales_import.matched_time_zone = sales_import.time_zone


async def _flag_skus_of_changed_items(
    session: AsyncSession, sales_import: SalesImportRecord
) -> None:
    """Flag the SKUs that an item changed since `matched_revision` matches now, or did before."""
    user_id = sales_import.user_id
    changed_items = select(BuyItemRecord).where(
        BuyItemRecord.user_id == user_id, BuyItemRecord.revision > sales_import.matched_revision
    )
    last_revision = await session.scalar(
        changed_items.with_only_columns(func.max(BuyItemRecord.revision))
    )
    if last_revision is None:
        return
    previous_sku_ids = select(LedgerEntryRecord.seller_sku_id).where(
        LedgerEntryRecord.item_id.in_(changed_items.with_only_columns(BuyItemRecord.id))
    )
    is_affected = or_(
        SellerSkuRecord.asin.in_(changed_items.with_only_columns(BuyItemRecord.asin)),
        SellerSkuRecord.sku.in_(changed_items.with_only_columns(BuyItemRecord.sku)),
        SellerSkuRecord.id.in_(previous_sku_ids),
    )
    await flag_skus(session, is_affected, user_id=user_id)
    sales_import.matched_revision = last_revision


async def _rebuild_next_batch(session: AsyncSession, sales_import: SalesImportRecord) -> bool:
    """Rebuild some flagged products of one currency, and return whether there were any."""
    flagged_skus = (
        await session.execute(
            select(SellerSkuRecord.currency, SellerSkuRecord.asin)
            .where(SellerSkuRecord.user_id == sales_import.user_id, SellerSkuRecord.needs_matching)
            .limit(SKUS_PER_BATCH)
        )
    ).all()
    if not flagged_skus:
        return False
    currency = flagged_skus[0].currency
    asins = {row.asin for row in flagged_skus if row.currency is currency}
    await rebuild_products(session, sales_import, currency=currency, asins=asins)
    return True
