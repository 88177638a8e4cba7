"""Saves a sample buy list with the requests that the app would send."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from aisleworth.buy_lists.item_service import create_item, mark_items_exported
from aisleworth.buy_lists.list_service import create_list
from aisleworth.buy_lists.schemas import BuyItemCreate, BuyItemsExport, BuyListCreate, UnitCosts
from aisleworth.core.context import AppContext
from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import FeeEstimate, FeeLine
from aisleworth.parameters.schemas import Parameters
from aisleworth.sync.service import begin_write
from dev.server.samples.buy_lists import SampleBuyList, SamplePurchase
from dev.server.samples.catalog import SAMPLE_PRODUCTS
from dev.server.samples.fees import calculate_fees
from dev.server.samples.marketplaces import UNITED_STATES
from dev.server.samples.product import SampleProduct


async def seed_buy_list(
    context: AppContext, *, user_id: UUID, sample: SampleBuyList, parameters: Parameters
) -> None:
    purchased_at = datetime.now(UTC) - timedelta(days=sample.age_days)
    purchase_date = purchased_at.astimezone().date()
    buy_list = BuyListCreate(
        id=uuid4(),
        name=sample.name,
        archived=sample.is_archived,
        created_at=purchased_at,
        updated_at=purchased_at,
    )

    items = []
    for index, purchase in enumerate(sample.purchases):
        product = SAMPLE_PRODUCTS[purchase.asin]
        item = BuyItemCreate(
            id=uuid4(),
            list_id=buy_list.id,
            asin=product.asin,
            title=product.title,
            image_url=product.get_image_url(context.settings.public_url),
            quantity=purchase.quantity,
            buy_cost=purchase.buy_cost,
            condition=f"used_{purchase.used_grade}" if purchase.used_grade else "new",
            supplier=purchase.supplier or sample.supplier,
            purchase_date=purchase_date,
            created_at=purchased_at - timedelta(seconds=index),
            updated_at=purchased_at,
            **build_pricing_fields(product, purchase, parameters),
        )
        if purchase.shelf_life_days is not None:
            item.expiration_date = purchase_date + timedelta(days=purchase.shelf_life_days)
        items.append(item)

    async with begin_write(context, user_id) as transaction:
        await create_list(transaction, buy_list)
        for item in items:
            await create_item(transaction, item)
        if sample.is_exported:
            exported_at = purchased_at + timedelta(minutes=1)
            export = BuyItemsExport(
                item_ids=[item.id for item in items],
                exported_at=exported_at,
                updated_at=exported_at,
            )
            await mark_items_exported(transaction, export)


def build_pricing_fields(
    product: SampleProduct, purchase: SamplePurchase, parameters: Parameters
) -> dict[str, object]:
    list_price = product.used_prices[purchase.used_grade] if purchase.used_grade else product.price
    if list_price is None or product.weight_lb is None:
        raise ValueError(f"A purchase of asin={product.asin} needs a price and weight_lb")
    unit_costs = UnitCosts(
        inbound_shipping=round_to_cents(parameters.inbound_shipping_per_lb * product.weight_lb),
        prep=parameters.prep_cost_per_unit,
        misc=parameters.misc_cost_per_unit,
    )
    fields: dict[str, object] = {"list_price": list_price, "unit_costs": unit_costs}
    if product.has_fee_estimate:
        fee_estimate = build_fee_estimate(product, list_price)
        total_cost = purchase.buy_cost + sum(unit_costs.model_dump(exclude_none=True).values())
        fields["fee_estimate"] = fee_estimate
        fields["profit_per_unit"] = list_price - fee_estimate.total - total_cost
    return fields


def build_fee_estimate(product: SampleProduct, price: Decimal) -> FeeEstimate:
    """Return an estimate that holds at `price` only."""
    fees = calculate_fees(product, price, UNITED_STATES)
    return FeeEstimate(
        price=price,
        total=sum(fees.values()),
        lines=[
            FeeLine(type=fee_type, amount=amount) for fee_type, amount in fees.items() if amount
        ],
        referral_rate=round(fees["ReferralFee"] / price, 2),
        min_price=price,
        max_price=price,
    )
