"""What the fake Amazon knows about one seller: their transactions and inbound shipments."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from decimal import Decimal

from aisleworth.core.money import round_to_cents
from dev.server.samples.fees import calculate_fees
from dev.server.samples.marketplaces import UNITED_STATES, SampleMarketplace
from dev.server.samples.product import SampleProduct

# A simplification: Amazon keeps the fulfillment fee and a part of the referral fee.
REFUNDED_FEE_SHARE = Decimal("0.5")


def get_sku(product: SampleProduct) -> str:
    return f"SKU-{product.asin}"


@dataclass(frozen=True)
class SellerEvent:
    """One transaction. Amounts are signed, and `unit_count` is negative for a refund."""

    transaction_type: str
    posted_at: datetime
    amounts_by_breakdown_type: dict[str, Decimal]
    description: str = "Order Payment"
    marketplace: SampleMarketplace = UNITED_STATES
    order_id: str | None = None
    product: SampleProduct | None = None
    unit_count: int = 0
    is_deferred: bool = False


@dataclass(frozen=True)
class InboundShipment:
    product: SampleProduct
    unit_count: int
    received_at: datetime


@dataclass
class SellerAccount:
    events: list[SellerEvent] = field(default_factory=list)
    shipments: list[InboundShipment] = field(default_factory=list)
    has_finance_role: bool = True

    def add_sale(
        self,
        product: SampleProduct,
        *,
        price: Decimal,
        posted_at: datetime,
        unit_count: int = 1,
        marketplace: SampleMarketplace = UNITED_STATES,
    ) -> SellerEvent:
        fees = sum(calculate_fees(product, price, marketplace).values(), Decimal(0))
        sale = SellerEvent(
            "Shipment",
            posted_at,
            {"ProductCharges": price * unit_count, "AmazonFees": -fees * unit_count},
            marketplace=marketplace,
            order_id=f"111-0000000-{len(self.events):07}",
            product=product,
            unit_count=unit_count,
            is_deferred=True,
        )
        self.events.append(sale)
        return sale

    def add_refund(self, sale: SellerEvent, *, posted_at: datetime) -> None:
        """Refund one unit of `sale`."""
        amounts = sale.amounts_by_breakdown_type
        refunded_fees = amounts["AmazonFees"] * REFUNDED_FEE_SHARE
        refund = replace(
            sale,
            transaction_type="Refund",
            description="Refund",
            posted_at=posted_at,
            amounts_by_breakdown_type={
                "ProductCharges": -amounts["ProductCharges"] / sale.unit_count,
                "AmazonFees": round_to_cents(-refunded_fees / sale.unit_count),
            },
            unit_count=-1,
            is_deferred=False,
        )
        self.events.append(refund)
