"""Realized profit in a period: its totals, and its parts by day, purchase and SKU."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Text, and_, func, select

from aisleworth.core.concurrency import create_task_group
from aisleworth.core.database.engine import Database
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.models import (
    MISSING_IDENTIFIER,
    LedgerEntryRecord,
    SellerSkuRecord,
    SkuCostRecord,
)
from aisleworth.sales.reports.scope import REIMBURSEMENT_KINDS, SALES_KINDS, ReportScope
from aisleworth.sales.schemas import (
    CostedSales,
    DailyProfit,
    Period,
    PurchaseSales,
    SalesSummary,
    SkuSales,
)

_PURCHASE_SALES_ADAPTER = TypeAdapter(list[PurchaseSales])


class Subtotal(NamedTuple):
    """The sum of one day's entries of one kind, either with or without a known cost."""

    date: date
    kind: TransactionKind
    has_cost: bool
    unit_count: int
    revenue: Decimal
    net_proceeds: Decimal
    buy_cost: Decimal | None
    own_costs: Decimal
    profit: Decimal


async def build_summary(database: Database, scope: ReportScope, period: Period) -> SalesSummary:
    """Return the totals of `period`.

    While any sale has no cost, `profit` covers only some units. Account charges and reimbursements
    belong to all units, so they are then left out of it.
    """
    in_period = scope.build_period_condition(period)
    async with create_task_group() as task_group:
        purchases_task = task_group.create_task(_load_purchase_sales(database, in_period))
        subtotals_task = task_group.create_task(_load_subtotals(database, in_period))
        skus_task = task_group.create_task(_load_sku_sales(database, in_period))
    subtotals, skus = subtotals_task.result(), skus_task.result()

    def select_kinds(*kinds: TransactionKind) -> list[Subtotal]:
        return [subtotal for subtotal in subtotals if subtotal.kind in kinds]

    sales = select_kinds(*SALES_KINDS)
    costed_sales = [subtotal for subtotal in sales if subtotal.has_cost]
    account_charges = select_kinds(TransactionKind.ACCOUNT_CHARGE)
    reimbursements = select_kinds(*REIMBURSEMENT_KINDS)
    # No cost can be entered for a sale without a SKU, so it is reported under `other`.
    named_skus = [sku for sku in skus if sku.sku != MISSING_IDENTIFIER]
    unnamed_proceeds = sum(sku.net_proceeds for sku in skus if sku.sku == MISSING_IDENTIFIER)
    uncosted_unit_count = sum(
        # A SKU with only a refund counts as at least one unit, even if none was returned.
        max(sku.sold_count, sku.refunded_count, 1)
        for sku in named_skus
        if sku.profit is None
    )
    counted = (
        costed_sales if uncosted_unit_count else costed_sales + account_charges + reimbursements
    )
    return SalesSummary(
        import_status=scope.import_status,
        currency=period.currency or scope.linked_currency,
        unit_count=sum(subtotal.unit_count for subtotal in sales),
        revenue=sum(subtotal.revenue for subtotal in sales),
        net_proceeds=sum(subtotal.net_proceeds for subtotal in sales),
        profit=_sum_profit(counted),
        costed_sales=_total_costed_sales(costed_sales),
        uncosted_unit_count=uncosted_unit_count,
        account_charges=_sum_profit(account_charges),
        reimbursements=_sum_profit(reimbursements),
        multi_channel=_sum_profit(select_kinds(TransactionKind.MULTI_CHANNEL)),
        other=_sum_profit(select_kinds(TransactionKind.OTHER)) + unnamed_proceeds,
        days=_total_by_day(counted),
        purchases=purchases_task.result(),
        skus=named_skus,
    )


def _sum_profit(subtotals: Iterable[Subtotal]) -> Decimal:
    return sum((subtotal.profit for subtotal in subtotals), Decimal(0))


def _total_costed_sales(subtotals: list[Subtotal]) -> CostedSales:
    return CostedSales(
        unit_count=sum(subtotal.unit_count for subtotal in subtotals),
        revenue=sum(subtotal.revenue for subtotal in subtotals),
        fees=sum(subtotal.revenue - subtotal.net_proceeds for subtotal in subtotals),
        buy_cost=sum(subtotal.buy_cost or 0 for subtotal in subtotals),
        own_costs=sum(subtotal.own_costs for subtotal in subtotals),
        profit=_sum_profit(subtotals),
    )


def _total_by_day(subtotals: list[Subtotal]) -> list[DailyProfit]:
    profits_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for subtotal in subtotals:
        profits_by_date[subtotal.date] += subtotal.profit
    return [DailyProfit(date=day, profit=profit) for day, profit in sorted(profits_by_date.items())]


async def _load_subtotals(database: Database, in_period: ColumnElement[bool]) -> list[Subtotal]:
    group = LedgerEntryRecord.date, LedgerEntryRecord.kind, LedgerEntryRecord.buy_cost.is_not(None)
    query = (
        select(
            *group,
            func.sum(LedgerEntryRecord.unit_count),
            func.sum(LedgerEntryRecord.revenue),
            func.sum(LedgerEntryRecord.net_proceeds),
            func.sum(LedgerEntryRecord.buy_cost),
            func.sum(LedgerEntryRecord.own_costs),
            func.sum(LedgerEntryRecord.profit),
        )
        .where(in_period)
        .group_by(*group)
    )
    async with database() as session:
        return [Subtotal(*row) for row in await session.execute(query)]


async def _load_purchase_sales(
    database: Database, in_period: ColumnElement[bool]
) -> list[PurchaseSales]:
    totals = (
        select(
            LedgerEntryRecord.item_id,
            func.sum(LedgerEntryRecord.unit_count).label("unit_count"),
            func.sum(LedgerEntryRecord.profit).cast(Text).label("profit"),
        )
        .where(
            in_period,
            LedgerEntryRecord.kind.in_(SALES_KINDS),
            LedgerEntryRecord.item_id.is_not(None),
        )
        .group_by(LedgerEntryRecord.item_id)
        .subquery()
    )
    async with database() as session:
        # There can be thousands of rows, and one JSON value is read several times faster.
        totals_json = await session.scalar(select(func.json_agg(totals.table_valued()).cast(Text)))
    return _PURCHASE_SALES_ADAPTER.validate_json(totals_json or "[]")


async def _load_sku_sales(database: Database, in_period: ColumnElement[bool]) -> list[SkuSales]:
    unit_count = LedgerEntryRecord.unit_count
    net_proceeds = func.sum(LedgerEntryRecord.net_proceeds).label("net_proceeds")
    query = (
        select(
            SellerSkuRecord.sku,
            func.nullif(SellerSkuRecord.asin, MISSING_IDENTIFIER).label("asin"),
            SellerSkuRecord.title,
            func.sum(func.greatest(unit_count, 0)).label("sold_count"),
            func.sum(func.greatest(-unit_count, 0)).label("refunded_count"),
            net_proceeds,
            SkuCostRecord.unit_cost,
            func.sum(LedgerEntryRecord.profit)
            .filter(LedgerEntryRecord.buy_cost.is_not(None))
            .label("profit"),
        )
        .join_from(LedgerEntryRecord, SellerSkuRecord)
        .outerjoin(
            SkuCostRecord,
            and_(
                SkuCostRecord.user_id == SellerSkuRecord.user_id,
                SkuCostRecord.currency == SellerSkuRecord.currency,
                SkuCostRecord.sku == SellerSkuRecord.sku,
            ),
        )
        .where(
            in_period, LedgerEntryRecord.kind.in_(SALES_KINDS), LedgerEntryRecord.item_id.is_(None)
        )
        .group_by(SellerSkuRecord.id, SkuCostRecord.unit_cost)
        .order_by(net_proceeds.desc(), SellerSkuRecord.id)
    )
    async with database() as session:
        return [SkuSales.model_validate(row) for row in await session.execute(query)]
