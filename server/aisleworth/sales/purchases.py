"""Reads the user's buy items as the purchases that sales are matched to."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import Condition, Currency, FulfillmentChannel
from aisleworth.sales.matching import Purchase
from aisleworth.sales.models import SellerSkuRecord


async def load_purchases_by_asin(
    session: AsyncSession,
    *,
    user_id: UUID,
    currency: Currency,
    seller_skus: Sequence[SellerSkuRecord],
) -> dict[str, list[Purchase]]:
    """Return the purchases of the products of `seller_skus`, including those in archived lists.

    A purchase whose SKU Amazon lists only under another ASIN belongs to that ASIN. Each purchase
    belongs to one ASIN, so products can be matched independently of each other.
    """
    asins = {seller_sku.asin for seller_sku in seller_skus}
    skus = {seller_sku.sku for seller_sku in seller_skus}
    asin_of_sku = (
        select(SellerSkuRecord.asin)
        .filter_by(user_id=user_id, currency=currency, sku=BuyItemRecord.sku)
        .order_by(SellerSkuRecord.asin != BuyItemRecord.asin, SellerSkuRecord.asin.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(func.coalesce(asin_of_sku, BuyItemRecord.asin), BuyItemRecord)
        .join_from(BuyItemRecord, BuyListRecord)
        .where(
            BuyItemRecord.user_id == user_id,
            BuyListRecord.currency == currency,
            ~BuyItemRecord.deleted,
            or_(BuyItemRecord.asin.in_(asins), BuyItemRecord.sku.in_(skus)),
        )
    )
    purchases_by_asin = defaultdict(list)
    for asin, item in rows:
        purchases_by_asin[asin].append(_build_purchase(item))
    return purchases_by_asin


def _build_purchase(item: BuyItemRecord) -> Purchase:
    handling_cost, postage = _split_own_costs(item)
    return Purchase(
        item_id=item.id,
        asin=item.asin,
        sku=item.sku,
        is_used=item.condition is not Condition.NEW,
        purchase_date=item.purchase_date,
        created_at=item.created_at,
        quantity=item.quantity,
        total_buy_cost=_calculate_receipt_total(item),
        handling_cost_per_unit=handling_cost,
        postage_per_unit=postage,
    )


def _split_own_costs(item: BuyItemRecord) -> tuple[Decimal, Decimal]:
    """Return the handling cost and the postage of one unit, in the item's fulfillment channel.

    Estimated storage and placement are left out, because Amazon's real charges are imported.
    """
    costs = item.unit_costs
    if costs is None:
        return Decimal(0), Decimal(0)
    if item.fulfillment_channel is FulfillmentChannel.MERCHANT:
        return costs.prep + costs.misc, costs.postage or Decimal(0)
    return costs.inbound_shipping + costs.prep + costs.misc, Decimal(0)


def _calculate_receipt_total(item: BuyItemRecord) -> Decimal:
    """Return what was paid for all units. `buy_cost` is rounded, so its multiple can differ."""
    basis = item.cost_basis
    if basis is None:
        return item.buy_cost * item.quantity
    unit_count = item.quantity * basis.units_per_listing + basis.leftover_unit_count
    return round_to_cents(
        basis.shelf_price
        * unit_count
        * (1 - basis.discount_percent / 100)
        * (1 - basis.extra_discount_percent / 100)
        * (1 + basis.sales_tax_percent / 100)
    )
