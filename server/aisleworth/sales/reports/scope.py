"""Route dependencies that update the user's ledger and return the scope of a report."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, and_, select

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import AppContext, Context
from aisleworth.core.schemas import Currency
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.imports import get_import_status
from aisleworth.sales.ledger import build_outdated_condition, update_ledger
from aisleworth.sales.models import LedgerEntryRecord, SalesImportRecord
from aisleworth.sales.schemas import ImportStatus, Period
from aisleworth.seller_links.models import SellerLinkRecord
from aisleworth.seller_links.service import build_seller_link

SALES_KINDS = (TransactionKind.SALE, TransactionKind.REFUND)
REIMBURSEMENT_KINDS = (TransactionKind.REIMBURSEMENT, TransactionKind.LIQUIDATION)
TIMEOUT_DURING_IMPORT_SECONDS = 2


@dataclass(frozen=True)
class ReportScope:
    user_id: UUID
    linked_currency: Currency
    import_status: ImportStatus
    today: date

    def build_period_condition(self, period: Period) -> ColumnElement[bool]:
        """Return the SQL condition for the user's ledger entries in `period`."""
        return and_(
            LedgerEntryRecord.user_id == self.user_id,
            LedgerEntryRecord.currency == (period.currency or self.linked_currency),
            LedgerEntryRecord.date.between(period.from_date, period.to_date),
        )


async def prepare_report(context: Context, user: CurrentUser) -> ReportScope:
    """Bring the user's ledger up to date, so that a report reflects every saved purchase.

    During an import, a long update is left to the job, which notifies the phones when it ends.
    Until then, the products that are not yet rebuilt keep their previous entries.
    """
    return await _prepare_scope(context, user.id, TIMEOUT_DURING_IMPORT_SECONDS)


async def prepare_export(context: Context, user: CurrentUser) -> ReportScope:
    """Bring the whole ledger up to date, because an exported file is never refreshed."""
    return await _prepare_scope(context, user.id, timeout_during_import_seconds=None)


async def _prepare_scope(
    context: AppContext, user_id: UUID, timeout_during_import_seconds: float | None
) -> ReportScope:
    async with context.autocommit_database() as session:
        result = await session.execute(
            select(SellerLinkRecord, SalesImportRecord, build_outdated_condition())
            .outerjoin_from(SellerLinkRecord, SalesImportRecord)
            .where(SellerLinkRecord.user_id == user_id)
        )
    link, sales_import, is_outdated = result.first() or (None, None, False)
    import_status = get_import_status(link, sales_import)
    # The job builds the first ledger, once it has read all history.
    if sales_import and sales_import.imported_at and is_outdated:
        is_importing = sales_import.claim_id is not None
        try:
            async with asyncio.timeout(timeout_during_import_seconds if is_importing else None):
                await update_ledger(context.database, user_id=user_id)
        except TimeoutError:
            # An hourly import does not change the stored status.
            import_status = ImportStatus.RUNNING
    now = datetime.now(UTC)
    return ReportScope(
        user_id=user_id,
        linked_currency=build_seller_link(link).currency,
        import_status=import_status,
        today=sales_import.convert_to_date(now) if sales_import else now.date(),
    )


ReportScopeDep = Annotated[ReportScope, Depends(prepare_report)]
ExportScopeDep = Annotated[ReportScope, Depends(prepare_export)]
