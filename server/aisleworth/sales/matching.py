"""Decides which purchase supplied each unit of one product. It uses no database."""

from bisect import insort
from collections import Counter, defaultdict
from collections.abc import Iterable, Set
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import takewhile
from uuid import UUID

from aisleworth.core.money import round_to_cents
from aisleworth.integrations.amazon.transactions import TransactionKind


@dataclass(eq=False)
class Purchase:
    item_id: UUID
    asin: str
    sku: str | None
    is_used: bool
    purchase_date: date
    created_at: datetime
    quantity: int
    total_buy_cost: Decimal
    # Inbound shipping, prep and other costs, which stay with a unit when it is refunded.
    handling_cost_per_unit: Decimal
    postage_per_unit: Decimal
    matched_count: int = 0


@dataclass(frozen=True)
class SellerSku:
    sku: str
    asin: str
    is_used: bool | None
    entered_unit_cost: Decimal | None


@dataclass(frozen=True)
class StockMovement:
    """Units that left the stock or, with a negative `unit_count`, came back."""

    seller_sku: SellerSku
    kind: TransactionKind
    date: date
    order_id: str | None
    unit_count: int


@dataclass(frozen=True)
class Match:
    """The part of a movement that belongs to one purchase, or to none. Amounts are signed."""

    item_id: UUID | None
    unit_count: int
    buy_cost: Decimal | None
    own_costs: Decimal


def calculate_share(total: Decimal, *, unit_count: int, start: int, stop: int) -> Decimal:
    """Return the part of `total` for units `start` to `stop`. All parts add up to `total`."""
    return round_to_cents(total * stop / unit_count) - round_to_cents(total * start / unit_count)


def _get_purchase_order(purchase: Purchase) -> tuple[date, datetime, UUID]:
    return purchase.purchase_date, purchase.created_at, purchase.item_id


class PurchaseMatcher:
    """Matches the movements of one product, which must be passed in chronological order."""

    def __init__(
        self, purchases: Iterable[Purchase], *, history_start: date, refunded_order_ids: Set[str]
    ) -> None:
        self._history_start = history_start
        self._refunded_order_ids = refunded_order_ids
        self._available_purchases = sorted(purchases, key=_get_purchase_order)
        # The purchase of each unit that can come back, by SKU and order id. Reimbursed units have
        # the order id None. Orders without a refund are left out, which bounds the memory.
        self._returnable_units: dict[tuple[str, str | None], list[Purchase | None]] = defaultdict(
            list
        )
        # The purchase that the last refund of each SKU and order id went to.
        self._refunded_purchases: dict[tuple[str, str | None], Purchase | None] = {}

    def match_movement(self, movement: StockMovement) -> list[Match]:
        """Return at least one match. Their unit counts add up to that of `movement`."""
        returnable_units = self._get_returnable_units(movement)
        if movement.unit_count > 0:
            return self._take_units(movement, returnable_units)
        order_key = movement.seller_sku.sku, movement.order_id
        if returnable_units:
            self._refunded_purchases[order_key] = returnable_units[-1]
        if movement.unit_count < 0:
            return self._return_units(movement, returnable_units)
        # A refund without units goes to its order's purchase, even after all units came back.
        purchase = self._refunded_purchases.get(order_key)
        return [self._move_units(movement.seller_sku, purchase, unit_count=0)]

    def match_stock(self, seller_sku: SellerSku, unit_count: int) -> list[Match]:
        """Match units that are still in stock as if they were the next to be sold."""
        movement = StockMovement(seller_sku, TransactionKind.SALE, date.max, None, unit_count)
        return self._take_units(movement, returnable_units=[])

    def _get_returnable_units(self, movement: StockMovement) -> list[Purchase | None]:
        if movement.kind is TransactionKind.REIMBURSEMENT:
            return self._returnable_units[movement.seller_sku.sku, None]
        if movement.order_id in self._refunded_order_ids:
            return self._returnable_units[movement.seller_sku.sku, movement.order_id]
        return []

    def _take_units(
        self, movement: StockMovement, returnable_units: list[Purchase | None]
    ) -> list[Match]:
        matches = []
        has_postage = movement.kind is TransactionKind.SALE
        remaining_count = movement.unit_count
        while remaining_count > 0:
            purchase = self._find_purchase(movement)
            unit_count = remaining_count
            if purchase:
                unit_count = min(unit_count, purchase.quantity - purchase.matched_count)
            matches.append(
                self._move_units(movement.seller_sku, purchase, unit_count, has_postage=has_postage)
            )
            returnable_units.extend([purchase] * unit_count)
            remaining_count -= unit_count
        return matches

    def _return_units(
        self, movement: StockMovement, returnable_units: list[Purchase | None]
    ) -> list[Match]:
        unit_counts_by_purchase = Counter(
            returnable_units.pop() if returnable_units else None
            for _ in range(-movement.unit_count)
        )
        return [
            self._move_units(movement.seller_sku, purchase, -unit_count)
            for purchase, unit_count in unit_counts_by_purchase.items()
        ]

    def _find_purchase(self, movement: StockMovement) -> Purchase | None:
        """Return the oldest available purchase of the same SKU, or else of the same ASIN."""
        seller_sku = movement.seller_sku
        candidates = list(
            takewhile(
                lambda purchase: purchase.purchase_date <= movement.date, self._available_purchases
            )
        )
        same_sku = (purchase for purchase in candidates if purchase.sku == seller_sku.sku)
        same_asin = (
            purchase
            for purchase in candidates
            if purchase.asin == seller_sku.asin
            and seller_sku.is_used in (None, purchase.is_used)
            # An older purchase may have sold out before the history starts.
            and purchase.purchase_date >= self._history_start
        )
        return next(same_sku, None) or next(same_asin, None)

    def _move_units(
        self,
        seller_sku: SellerSku,
        purchase: Purchase | None,
        unit_count: int,
        *,
        has_postage: bool = False,
    ) -> Match:
        """Take `unit_count` units from `purchase`, or put them back if it is negative."""
        if purchase is None:
            unit_cost = seller_sku.entered_unit_cost
            entered_cost = None if unit_cost is None else unit_cost * unit_count
            return Match(None, unit_count, entered_cost, own_costs=Decimal(0))

        start, stop = purchase.matched_count, purchase.matched_count + unit_count
        purchase.matched_count = stop
        if start < stop == purchase.quantity:
            self._available_purchases.remove(purchase)
        if stop < start == purchase.quantity:
            insort(self._available_purchases, purchase, key=_get_purchase_order)
        buy_cost = calculate_share(
            purchase.total_buy_cost, unit_count=purchase.quantity, start=start, stop=stop
        )
        postage = purchase.postage_per_unit if has_postage else 0
        own_costs = (purchase.handling_cost_per_unit + postage) * unit_count
        return Match(purchase.item_id, unit_count, buy_cost, own_costs)
