"""The routes under /dev that change a seller's account at the fake Amazon."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from aisleworth.core.context import AppContext, Context
from aisleworth.core.errors import NotFoundError, SellerLinkRequiredError
from aisleworth.core.schemas import ApiModel, Asin, MoneyInput, Text
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.service import get_seller_link
from dev.server.credentials import LINKED_USER_EMAIL
from dev.server.samples.catalog import find_product_by_asin
from dev.server.samples.marketplaces import MARKETPLACES
from dev.server.samples.product import SampleProduct
from dev.server.sellers.account import InboundShipment, SellerAccount
from dev.server.sellers.dependencies import SellerAccounts, SellerAccountsDep
from dev.server.users import upsert_dev_user

# Amazon lists no transaction that is under two minutes old.
MIN_EVENT_AGE = timedelta(minutes=3)

router = APIRouter()


class SellerRequest(ApiModel):
    email: Annotated[Text, Field(min_length=1, max_length=254)] = LINKED_USER_EMAIL


class FinanceRoleRequest(SellerRequest):
    is_granted: bool


class EventRequest(SellerRequest):
    age_days: Annotated[int, Field(ge=-365, le=730)] = 0

    @property
    def occurred_at(self) -> datetime:
        return datetime.now(UTC) - MIN_EVENT_AGE - timedelta(days=self.age_days)


class ShipmentRequest(EventRequest):
    asin: Asin
    quantity: Annotated[int, Field(ge=1, le=9999)] = 1


class SaleRequest(ShipmentRequest):
    price: MoneyInput
    marketplace_id: MarketplaceId = MarketplaceId.US


class Order(ApiModel):
    order_id: str


class RefundRequest(EventRequest, Order):
    pass


@router.post("/sales")
async def create_sale(request: SaleRequest, context: Context, accounts: SellerAccountsDep) -> Order:
    """Sell units of a product for the seller whom `email` is linked to."""
    account = await get_linked_account(context, accounts, request.email)
    sale = account.add_sale(
        get_product(request.asin),
        price=request.price,
        posted_at=request.occurred_at,
        unit_count=request.quantity,
        marketplace=MARKETPLACES[request.marketplace_id],
    )
    return Order.model_validate(sale)


@router.post("/refunds", status_code=204)
async def create_refund(
    request: RefundRequest, context: Context, accounts: SellerAccountsDep
) -> None:
    """Refund one unit of an order."""
    account = await get_linked_account(context, accounts, request.email)
    sale = next((event for event in account.events if event.order_id == request.order_id), None)
    if sale is None:
        raise NotFoundError(f"No order has the id {request.order_id}")
    account.add_refund(sale, posted_at=request.occurred_at)


@router.post("/shipments", status_code=204)
async def create_shipment(
    request: ShipmentRequest, context: Context, accounts: SellerAccountsDep
) -> None:
    """Add FBA stock. With a negative `ageDays`, it is inbound until then."""
    account = await get_linked_account(context, accounts, request.email)
    account.shipments.append(
        InboundShipment(get_product(request.asin), request.quantity, request.occurred_at)
    )


@router.put("/finance-role", status_code=204)
async def set_finance_role(
    request: FinanceRoleRequest, context: Context, accounts: SellerAccountsDep
) -> None:
    """Grant or deny the role that listTransactions needs."""
    account = await get_linked_account(context, accounts, request.email)
    account.has_finance_role = request.is_granted


async def get_linked_account(
    context: AppContext, accounts: SellerAccounts, email: str
) -> SellerAccount:
    user_id = await upsert_dev_user(context, issuer=context.settings.google_issuer_url, email=email)
    async with context.autocommit_database() as session:
        link = await get_seller_link(session, user_id=user_id)
    if link.seller_id is None:
        raise SellerLinkRequiredError(f"{email} has no linked seller account")
    return accounts[link.seller_id]


def get_product(asin: str) -> SampleProduct:
    product = find_product_by_asin(asin)
    if product is None:
        raise NotFoundError(f"No sample product has the ASIN {asin}")
    return product
