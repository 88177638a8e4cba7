"""The year of purchases, sales and stock of linked@example.com.

It depends only on the date of the seed, which the seller id holds, so it survives a restart.
"""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random

from aisleworth.core.money import round_to_cents
from dev.server.samples.buy_lists import SampleBuyList, SamplePurchase, load_sample_buy_lists
from dev.server.samples.catalog import SAMPLE_PRODUCTS
from dev.server.samples.product import SampleModel
from dev.server.sellers.account import InboundShipment, SellerAccount, SellerEvent

SELLER_ID_PREFIX = "ASAMPLE"
MONTHLY_LIST_PREFIX = "Restock "
TRIP_AGES_DAYS = range(365, 34, -30)
UNLISTED_STOCK_AGE_DAYS = 33
# A purchase is shipped after PREP_DAYS, and is on sale after LEAD_TIME_DAYS.
PREP_DAYS = 3
LEAD_TIME_DAYS = 10
# Sales continue after the seed, while stock lasts.
SALES_AGES_DAYS = range(365, -90, -1)
REFUND_RATE = 0.03
LOSS_RATE = 0.005


class SalesPlan(SampleModel):
    asin: str
    monthly_sales: int
    supplier: str | None = None
    buy_cost: Decimal | None = None
    """If this is set, each monthly trip buys a month's units at this cost."""
    monthly_purchases: int | None = None
    """Defaults to `monthly_sales`."""
    unlisted_unit_count: int = 0


def load_sales_plans() -> list[SalesPlan]:
    tables = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [SalesPlan(asin=asin, **fields) for asin, fields in tables.items()]


def build_seller_id(seed_date: date) -> str:
    return f"{SELLER_ID_PREFIX}{seed_date:%Y%m%d}"


def build_monthly_lists(seed_date: date) -> list[SampleBuyList]:
    """Return an exported and archived list for each monthly trip."""
    random = Random(0)
    return [
        SampleBuyList(
            name=f"{MONTHLY_LIST_PREFIX}{seed_date - timedelta(days=age_days):%b %d, %Y}",
            age_days=age_days,
            supplier="",
            is_exported=True,
            is_archived=True,
            purchases=[
                SamplePurchase(
                    asin=plan.asin,
                    quantity=plan.monthly_purchases or plan.monthly_sales,
                    buy_cost=vary_amount(plan.buy_cost, random, 0.92, 1.06),
                    supplier=plan.supplier,
                )
                for plan in load_sales_plans()
                if plan.buy_cost
            ],
        )
        for age_days in TRIP_AGES_DAYS
    ]


def create_account(seller_id: str) -> SellerAccount:
    """Return the sample year for an id from `build_seller_id`, and otherwise an empty account."""
    account = SellerAccount()
    if not seller_id.startswith(SELLER_ID_PREFIX):
        return account
    seed_date = date.fromisoformat(seller_id.removeprefix(SELLER_ID_PREFIX))
    seeded_at = datetime.combine(seed_date, time(), UTC)
    buy_lists = build_monthly_lists(seed_date) + load_sample_buy_lists()
    for plan in load_sales_plans():
        shipments = build_shipments(plan, buy_lists, seeded_at)
        account.shipments += shipments
        add_sales(account, plan, shipments, seeded_at)
    add_account_charges(account, seeded_at)
    return account


def build_shipments(
    plan: SalesPlan, buy_lists: list[SampleBuyList], seeded_at: datetime
) -> list[InboundShipment]:
    ages_and_counts = [
        (buy_list.age_days, purchase.quantity)
        for buy_list in buy_lists
        for purchase in buy_list.purchases
        if purchase.asin == plan.asin and buy_list.age_days >= PREP_DAYS
    ]
    ages_and_counts.append((UNLISTED_STOCK_AGE_DAYS, plan.unlisted_unit_count))
    return [
        InboundShipment(
            SAMPLE_PRODUCTS[plan.asin],
            unit_count,
            received_at=seeded_at - timedelta(days=age_days - LEAD_TIME_DAYS),
        )
        for age_days, unit_count in ages_and_counts
    ]


def add_sales(
    account: SellerAccount, plan: SalesPlan, shipments: list[InboundShipment], seeded_at: datetime
) -> None:
    """Sell about `monthly_sales` units a month, whenever there is stock."""
    random = Random(plan.asin)
    removed_count = 0
    for age_days in SALES_AGES_DAYS:
        midnight = seeded_at - timedelta(days=age_days)
        received_count = sum(
            shipment.unit_count for shipment in shipments if shipment.received_at <= midnight
        )
        demand = int(plan.monthly_sales / 30 * random.uniform(0.2, 1.8) + random.random())
        for _ in range(min(demand, received_count - removed_count)):
            add_unit_events(account, plan, midnight + timedelta(days=random.random()), random)
            removed_count += 1


def add_unit_events(
    account: SellerAccount, plan: SalesPlan, posted_at: datetime, random: Random
) -> None:
    """Add the sale of one unit and perhaps its refund or, rarely, its loss."""
    product = SAMPLE_PRODUCTS[plan.asin]
    assert product.price, f"A sales plan for asin={plan.asin} needs a price"
    if random.random() < LOSS_RATE:
        amounts = {"FBAInventoryReimbursement": vary_amount(product.price, random, 0.45, 0.6)}
        account.events.append(
            SellerEvent(
                "FBAInventoryReimbursement",
                posted_at,
                amounts,
                description="WAREHOUSE_LOST",
                product=product,
                unit_count=1,
            )
        )
        return
    price = vary_amount(product.price, random, 0.94, 1.01)
    sale = account.add_sale(product, price=price, posted_at=posted_at)
    if random.random() < REFUND_RATE:
        # The returned unit sells again.
        account.add_refund(sale, posted_at=posted_at + timedelta(days=6))
        account.add_sale(product, price=price, posted_at=posted_at + timedelta(days=16))


def add_account_charges(account: SellerAccount, seeded_at: datetime) -> None:
    random = Random(0)
    for age_days in SALES_AGES_DAYS[12::30]:
        posted_at = seeded_at - timedelta(days=age_days, hours=6)
        storage_fee = vary_amount(Decimal(24), random, 0.7, 1.3)
        account.events += [
            SellerEvent("ServiceFee", posted_at, {"AmazonFees": Decimal("-39.99")}, "Subscription"),
            SellerEvent(
                "ServiceFee", posted_at + timedelta(days=7), {"FBAFees": -storage_fee}, "Storage"
            ),
        ]


def vary_amount(amount: Decimal, random: Random, min_factor: float, max_factor: float) -> Decimal:
    return round_to_cents(amount * Decimal(random.uniform(min_factor, max_factor)))
