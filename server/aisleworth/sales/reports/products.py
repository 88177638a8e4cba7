"""What the seller holds and sold of each product. The phone keeps a copy for use offline."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.buy_lists.models import BuyItemRecord
from aisleworth.core.database.engine import Database
from aisleworth.core.schemas import Currency, FulfillmentChannel
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.models import MISSING_IDENTIFIER, LedgerEntryRecord, SellerSkuRecord
from aisleworth.sales.reports.scope import SALES_KINDS, ReportScope
from aisleworth.sales.schemas import ProductSales, ProductSalesList

RECENT_DAY_COUNT = 30


async def list_product_sales(database: Database, scope: ReportScope) -> ProductSalesList:
    """Return each product of the linked store that has stock or has ever sold."""
    recent_start = scope.today - timedelta(days=RECENT_DAY_COUNT - 1)
    async with database() as session:
        first_dates = (
            await session.execute(
                select(LedgerEntryRecord.currency, func.min(LedgerEntryRecord.date))
                .where(LedgerEntryRecord.user_id == scope.user_id)
                .group_by(LedgerEntryRecord.currency)
            )
        ).all()
        used_currencies = {scope.linked_currency, *(currency for currency, _ in first_dates)}
        return ProductSalesList(
            currency=scope.linked_currency,
            products=await _load_products(session, scope, recent_start),
            matched_counts_by_item_id=await _count_matched_units(session, scope, recent_start),
            currencies=[currency for currency in Currency if currency in used_currencies],
            first_date=min((first_date for _, first_date in first_dates), default=scope.today),
        )


async def _load_products(
    session: AsyncSession, scope: ReportScope, recent_start: date
) -> list[ProductSales]:
    is_in_store = and_(
        SellerSkuRecord.user_id == scope.user_id,
        SellerSkuRecord.currency == scope.linked_currency,
        SellerSkuRecord.asin != MISSING_IDENTIFIER,
    )
    stock = _select_stock(is_in_store)
    sales = _select_sales(is_in_store, recent_start)
    rows = await session.execute(
        select(
            stock,
            func.coalesce(sales.c.sold_count, 0).label("sold_count"),
            func.coalesce(sales.c.recent_sold_count, 0).label("recent_sold_count"),
            sales.c.last_sale_date,
            sales.c.recent_profit_per_unit,
            sales.c.recent_buy_cost_per_unit,
        )
        .outerjoin_from(stock, sales, sales.c.asin == stock.c.asin)
        .where(or_(stock.c.in_stock_count + stock.c.inbound_count > 0, sales.c.asin.is_not(None)))
        .order_by(stock.c.asin)
    )
    return [ProductSales.model_validate(row) for row in rows]


def _select_stock(is_in_store: ColumnElement[bool]) -> Subquery:
    stock_count = SellerSkuRecord.in_stock_count + SellerSkuRecord.inbound_count
    return (
        select(
            SellerSkuRecord.asin,
            func.max(SellerSkuRecord.title).label("title"),
            func.sum(SellerSkuRecord.in_stock_count).label("in_stock_count"),
            func.sum(SellerSkuRecord.inbound_count).label("inbound_count"),
            func.sum(SellerSkuRecord.stock_cost).label("stock_cost"),
            func.sum(stock_count - SellerSkuRecord.costed_stock_count).label(
                "uncosted_stock_count"
            ),
        )
        .where(is_in_store)
        .group_by(SellerSkuRecord.asin)
        .subquery()
    )


def _select_sales(is_in_store: ColumnElement[bool], recent_start: date) -> Subquery:
    is_recent = LedgerEntryRecord.date >= recent_start
    is_recent_with_cost = and_(is_recent, LedgerEntryRecord.buy_cost.is_not(None))
    unit_count = func.sum(LedgerEntryRecord.unit_count)
    # The net units sold with a known cost, or NULL if refunds equal or exceed the sales.
    costed_count = func.nullif(func.greatest(unit_count.filter(is_recent_with_cost), 0), 0)
    profit = func.sum(LedgerEntryRecord.profit).filter(is_recent_with_cost)
    buy_cost = func.sum(LedgerEntryRecord.buy_cost).filter(is_recent_with_cost)
    return (
        select(
            SellerSkuRecord.asin,
            func.greatest(unit_count, 0).label("sold_count"),
            func.greatest(unit_count.filter(is_recent), 0).label("recent_sold_count"),
            func.max(LedgerEntryRecord.date)
            .filter(LedgerEntryRecord.kind == TransactionKind.SALE)
            .label("last_sale_date"),
            func.round(profit / costed_count, 2).label("recent_profit_per_unit"),
            func.round(buy_cost / costed_count, 2).label("recent_buy_cost_per_unit"),
        )
        .join_from(LedgerEntryRecord, SellerSkuRecord)
        .where(is_in_store, LedgerEntryRecord.kind.in_(SALES_KINDS))
        .group_by(SellerSkuRecord.asin)
        .subquery()
    )


async def _count_matched_units(
    session: AsyncSession, scope: ReportScope, recent_start: date
) -> dict[UUID, int]:
    """Count the matched units of each recent or self-shipped purchase, by item id.

    The app subtracts them to find the units that are still at the seller's home.
    """
    item_ids = select(BuyItemRecord.id).where(
        BuyItemRecord.user_id == scope.user_id,
        or_(
            BuyItemRecord.purchase_date >= recent_start,
            BuyItemRecord.fulfillment_channel == FulfillmentChannel.MERCHANT,
        ),
    )
    rows = await session.execute(
        select(LedgerEntryRecord.item_id, func.sum(LedgerEntryRecord.unit_count))
        .where(LedgerEntryRecord.user_id == scope.user_id, LedgerEntryRecord.item_id.in_(item_ids))
        .group_by(LedgerEntryRecord.item_id)
    )
    return {item_id: unit_count for item_id, unit_count in rows if item_id}
