"""Writes the ledger entries and stock values of products, from their lines and purchases."""

from collections.abc import Iterator, Sequence, Set
from decimal import Decimal

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.schemas import Currency
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.matching import (
    Match,
    PurchaseMatcher,
    SellerSku,
    StockMovement,
    calculate_share,
)
from aisleworth.sales.models import (
    LedgerEntryRecord,
    SalesImportRecord,
    SellerSkuRecord,
    SkuCostRecord,
    TransactionLineRecord,
)
from aisleworth.sales.purchases import load_purchases_by_asin

LINES_PER_CHUNK = 500


async def rebuild_products(
    session: AsyncSession, sales_import: SalesImportRecord, *, currency: Currency, asins: Set[str]
) -> None:
    """Replace the ledger entries and stock values of `asins`, and clear `needs_matching`."""
    sku_records = (
        await session.scalars(
            select(SellerSkuRecord)
            .filter_by(user_id=sales_import.user_id, currency=currency)
            .where(SellerSkuRecord.asin.in_(asins))
            .order_by(SellerSkuRecord.id)
        )
    ).all()
    skus_by_id = await _load_seller_skus(session, sales_import, currency, sku_records)
    matchers_by_asin = await _create_matchers(session, sales_import, currency, sku_records)

    await session.execute(
        delete(LedgerEntryRecord).where(LedgerEntryRecord.seller_sku_id.in_(skus_by_id))
    )
    lines = await session.stream_scalars(
        select(TransactionLineRecord)
        .where(TransactionLineRecord.seller_sku_id.in_(skus_by_id))
        .order_by(
            TransactionLineRecord.posted_at,
            TransactionLineRecord.unit_count.desc(),
            TransactionLineRecord.transaction_key,
        )
        .execution_options(yield_per=LINES_PER_CHUNK)
    )
    async for chunk in lines.partitions():
        entries: list[dict[str, object]] = []
        for line in chunk:
            seller_sku = skus_by_id[line.seller_sku_id]
            date = sales_import.convert_to_date(line.posted_at)
            movement = StockMovement(seller_sku, line.kind, date, line.order_id, line.unit_count)
            matches = matchers_by_asin[seller_sku.asin].match_movement(movement)
            entries += (
                entry | {"currency": currency, "date": date} for entry in _split_line(line, matches)
            )
        await session.execute(
            insert(LedgerEntryRecord).execution_options(render_nulls=True), entries
        )

    for record in sku_records:
        _value_stock(record, skus_by_id[record.id], matchers_by_asin[record.asin])
        record.needs_matching = False


async def _load_seller_skus(
    session: AsyncSession,
    sales_import: SalesImportRecord,
    currency: Currency,
    sku_records: Sequence[SellerSkuRecord],
) -> dict[int, SellerSku]:
    """Return `sku_records` by id, each with the unit cost that the user entered for it."""
    cost_records = await session.scalars(
        select(SkuCostRecord)
        .filter_by(user_id=sales_import.user_id, currency=currency)
        .where(SkuCostRecord.sku.in_([record.sku for record in sku_records]))
    )
    costs_by_sku = {record.sku: record.unit_cost for record in cost_records}
    return {
        record.id: SellerSku(record.sku, record.asin, record.is_used, costs_by_sku.get(record.sku))
        for record in sku_records
    }


async def _create_matchers(
    session: AsyncSession,
    sales_import: SalesImportRecord,
    currency: Currency,
    sku_records: Sequence[SellerSkuRecord],
) -> dict[str, PurchaseMatcher]:
    purchases_by_asin = await load_purchases_by_asin(
        session, user_id=sales_import.user_id, currency=currency, seller_skus=sku_records
    )
    order_ids = await session.scalars(
        select(TransactionLineRecord.order_id)
        .filter_by(kind=TransactionKind.REFUND)
        .where(TransactionLineRecord.seller_sku_id.in_([record.id for record in sku_records]))
    )
    refunded_order_ids = {order_id for order_id in order_ids if order_id}
    return {
        asin: PurchaseMatcher(
            purchases_by_asin.get(asin, []),
            history_start=sales_import.convert_to_date(sales_import.history_start),
            refunded_order_ids=refunded_order_ids,
        )
        for asin in {record.asin for record in sku_records}
    }


def _split_line(line: TransactionLineRecord, matches: list[Match]) -> Iterator[dict[str, object]]:
    """Yield an entry for each of `matches`, with its units' share of the amounts of `line`."""
    # A line without units has one match, which takes all of its money.
    unit_count = abs(line.unit_count) or 1
    stop = 0
    for match in matches:
        start, stop = stop, stop + (abs(match.unit_count) or 1)
        units = {"unit_count": unit_count, "start": start, "stop": stop}
        net_proceeds = calculate_share(line.net_proceeds, **units)
        yield {
            "user_id": line.user_id,
            "seller_sku_id": line.seller_sku_id,
            "kind": line.kind,
            "order_id": line.order_id,
            "revenue": calculate_share(line.revenue, **units),
            "net_proceeds": net_proceeds,
            "item_id": match.item_id,
            "unit_count": match.unit_count,
            "buy_cost": match.buy_cost,
            "own_costs": match.own_costs,
            "profit": net_proceeds - (match.buy_cost or 0) - match.own_costs,
        }


def _value_stock(record: SellerSkuRecord, seller_sku: SellerSku, matcher: PurchaseMatcher) -> None:
    record.costed_stock_count = 0
    record.stock_cost = Decimal(0)
    for match in matcher.match_stock(seller_sku, record.in_stock_count + record.inbound_count):
        if match.buy_cost is not None:
            record.costed_stock_count += match.unit_count
            record.stock_cost += match.buy_cost
