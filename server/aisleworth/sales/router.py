from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Query

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.core.errors import SellerLinkRequiredError
from aisleworth.sales import imports, ledger
from aisleworth.sales.reports import entries, products, summary
from aisleworth.sales.reports.scope import ExportScopeDep, ReportScopeDep
from aisleworth.sales.schemas import (
    ImportRequest,
    ImportStatus,
    LedgerEntry,
    Period,
    ProductSalesList,
    SalesImport,
    SalesSummary,
    SkuCost,
)

router = APIRouter(prefix="/sales", tags=["sales"])


@router.post("/import", status_code=HTTPStatus.ACCEPTED)
async def start_sales_import(
    context: Context,
    user: CurrentUser,
    request: Annotated[ImportRequest, Body(default_factory=ImportRequest)],
) -> SalesImport:
    """Start an import of the linked seller's transactions and stock, after any that is running."""
    await imports.request_import(context.database, user_id=user.id, time_zone=request.time_zone)
    sales_import = await imports.get_import(context.autocommit_database, user_id=user.id)
    if sales_import.status is ImportStatus.UNLINKED:
        raise SellerLinkRequiredError("A sales import needs a linked seller account")
    return sales_import


@router.get("/import")
async def get_sales_import(context: Context, user: CurrentUser) -> SalesImport:
    """Return the status and progress of the user's import."""
    return await imports.get_import(context.autocommit_database, user_id=user.id)


@router.get("/summary")
async def get_sales_summary(
    context: Context, scope: ReportScopeDep, period: Annotated[Period, Query()]
) -> SalesSummary:
    """Return the sales and realized profit of a period. It is empty until an import completes."""
    return await summary.build_summary(context.autocommit_database, scope, period)


@router.get("/products")
async def list_product_sales(context: Context, scope: ReportScopeDep) -> ProductSalesList:
    """Return the stock and sales of each product in the linked store."""
    return await products.list_product_sales(context.autocommit_database, scope)


@router.get("/entries")
async def list_ledger_entries(
    context: Context, scope: ExportScopeDep, period: Annotated[Period, Query()]
) -> list[LedgerEntry]:
    """Return every sale, refund, reimbursement and charge in up to 31 days, with its costs."""
    return await entries.list_entries(context.autocommit_database, scope, period)


@router.put("/sku-cost", status_code=HTTPStatus.NO_CONTENT)
async def save_sku_cost(context: Context, user: CurrentUser, request: SkuCost) -> None:
    """Set or remove the unit cost of a SKU's units that match no purchase."""
    await ledger.save_sku_cost(context.database, user_id=user.id, request=request)
