"""The ledger entries of a period, from which the app writes the sales export."""

from sqlalchemy import and_, case, func, or_, select

from aisleworth.core.database.engine import Database
from aisleworth.core.errors import InvalidInputError
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.models import MISSING_IDENTIFIER, LedgerEntryRecord, SellerSkuRecord
from aisleworth.sales.reports.scope import REIMBURSEMENT_KINDS, SALES_KINDS, ReportScope
from aisleworth.sales.schemas import LedgerEntry, Period

MAX_PERIOD_DAYS = 31


async def list_entries(database: Database, scope: ReportScope, period: Period) -> list[LedgerEntry]:
    """Return the entries of `period`, oldest first."""
    if (period.to_date - period.from_date).days >= MAX_PERIOD_DAYS:
        raise InvalidInputError(f"to: The period must not be longer than {MAX_PERIOD_DAYS} days")
    is_part_of_profit = or_(
        and_(LedgerEntryRecord.kind.in_(SALES_KINDS), LedgerEntryRecord.buy_cost.is_not(None)),
        LedgerEntryRecord.kind.in_([*REIMBURSEMENT_KINDS, TransactionKind.ACCOUNT_CHARGE]),
    )
    async with database() as session:
        rows = await session.execute(
            select(
                LedgerEntryRecord.date,
                LedgerEntryRecord.kind,
                LedgerEntryRecord.order_id,
                func.nullif(SellerSkuRecord.sku, MISSING_IDENTIFIER).label("sku"),
                func.nullif(SellerSkuRecord.asin, MISSING_IDENTIFIER).label("asin"),
                SellerSkuRecord.title,
                LedgerEntryRecord.item_id,
                LedgerEntryRecord.unit_count,
                LedgerEntryRecord.revenue,
                LedgerEntryRecord.net_proceeds,
                LedgerEntryRecord.buy_cost,
                LedgerEntryRecord.own_costs,
                case((is_part_of_profit, LedgerEntryRecord.profit)).label("profit"),
            )
            .join_from(LedgerEntryRecord, SellerSkuRecord)
            .where(scope.build_period_condition(period))
            .order_by(LedgerEntryRecord.date, LedgerEntryRecord.id)
        )
    return [LedgerEntry.model_validate(row) for row in rows]
