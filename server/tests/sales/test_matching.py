from dataclasses import replace
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.matching import Purchase, PurchaseMatcher, SellerSku, StockMovement

SELLER_SKU = SellerSku("TRAIN-1", "B0TEST0001", is_used=None, entered_unit_cost=None)


def build_purchase(unit_cost, *, quantity=1, day=10, **overrides):
    purchase = Purchase(
        item_id=uuid4(),
        asin="B0TEST0001",
        sku=None,
        is_used=False,
        purchase_date=date(2027, 1, day),
        created_at=datetime(2027, 1, 1, tzinfo=UTC),
        quantity=quantity,
        total_buy_cost=Decimal(unit_cost) * quantity,
        handling_cost_per_unit=Decimal(2),
        postage_per_unit=Decimal(0),
    )
    return replace(purchase, **overrides)


def create_matcher(*purchases):
    return PurchaseMatcher(purchases, history_start=date(2027, 1, 5), refunded_order_ids={"A", "B"})


def move_units(matcher, unit_count, *, kind=TransactionKind.SALE, order_id="A", **sku_fields):
    seller_sku = replace(SELLER_SKU, **sku_fields)
    return matcher.match_movement(
        StockMovement(seller_sku, kind, date(2027, 1, 20), order_id, unit_count)
    )


def refund_units(matcher, unit_count, **fields):
    return move_units(matcher, -unit_count, kind=TransactionKind.REFUND, **fields)


def get_buy_costs(matches):
    return [match.buy_cost for match in matches]


def test_oldest_purchase_is_used_first():
    matcher = create_matcher(build_purchase(12, quantity=2, day=11), build_purchase(10, quantity=3))

    assert get_buy_costs(move_units(matcher, 4)) == [30, 12]


def test_same_sku_is_used_before_an_older_purchase():
    matcher = create_matcher(build_purchase(10), build_purchase(12, day=11, sku="TRAIN-1"))

    assert get_buy_costs(move_units(matcher, 2)) == [12, 10]


@pytest.mark.parametrize(("day", "expected_cost"), [(20, 10), (21, None)])
def test_purchase_must_be_no_later_than_the_sale(day, expected_cost):
    matcher = create_matcher(build_purchase(10, day=day))

    assert get_buy_costs(move_units(matcher, 1)) == [expected_cost]


@pytest.mark.parametrize(("is_used", "expected_cost"), [(None, 10), (False, 10), (True, 3)])
def test_new_or_used_class_must_agree_where_known(is_used, expected_cost):
    matcher = create_matcher(build_purchase(10), build_purchase(3, day=11, is_used=True))

    assert get_buy_costs(move_units(matcher, 1, is_used=is_used)) == [expected_cost]


@pytest.mark.parametrize(("sku", "expected_cost"), [("TRAIN-1", 10), (None, None)])
def test_purchase_before_the_history_matches_only_by_sku(sku, expected_cost):
    matcher = create_matcher(build_purchase(10, day=4, sku=sku))

    assert get_buy_costs(move_units(matcher, 1)) == [expected_cost]


def test_entered_cost_applies_only_beyond_the_purchases():
    matcher = create_matcher(build_purchase(10))

    assert get_buy_costs(move_units(matcher, 3, entered_unit_cost=Decimal(7))) == [10, 14]


def test_unit_costs_add_up_to_the_receipt():
    matcher = create_matcher(build_purchase(0, quantity=3, total_buy_cost=Decimal(10)))

    costs = [str(move_units(matcher, 1)[0].buy_cost) for _ in range(3)]

    assert costs == ["3.33", "3.34", "3.33"]


def test_refund_returns_to_the_purchase_of_its_order():
    matcher = create_matcher(build_purchase(10), build_purchase(12, day=11))
    move_units(matcher, 1, order_id="A")
    move_units(matcher, 1, order_id="B")

    assert get_buy_costs(refund_units(matcher, 1, order_id="A")) == [-10]


def test_refunded_unit_is_sold_again():
    matcher = create_matcher(build_purchase(10), build_purchase(12, day=11))
    move_units(matcher, 1)
    refund_units(matcher, 1)

    assert get_buy_costs(move_units(matcher, 1, order_id="B")) == [10]


def test_refund_does_not_return_the_postage():
    matcher = create_matcher(build_purchase(10, postage_per_unit=Decimal(5)))

    [sale] = move_units(matcher, 1)
    [refund] = refund_units(matcher, 1)

    assert (sale.own_costs, refund.own_costs) == (7, -2)


def test_refund_of_a_sale_before_the_history_has_no_cost():
    assert get_buy_costs(refund_units(create_matcher(build_purchase(10)), 1)) == [None]


def test_refund_without_units_belongs_to_the_purchase_of_its_order():
    purchase = build_purchase(10)
    matcher = create_matcher(purchase)
    move_units(matcher, 1)

    [match] = refund_units(matcher, 0)

    assert (match.item_id, match.buy_cost) == (purchase.item_id, 0)


def test_shipping_refund_after_a_full_refund_belongs_to_the_same_purchase():
    purchase = build_purchase(10)
    matcher = create_matcher(purchase)
    move_units(matcher, 1)
    refund_units(matcher, 1)

    [match] = refund_units(matcher, 0)

    assert match.item_id == purchase.item_id


@pytest.mark.parametrize(
    "kind",
    [TransactionKind.REIMBURSEMENT, TransactionKind.LIQUIDATION, TransactionKind.MULTI_CHANNEL],
)
def test_unit_that_leaves_unsold_is_no_longer_available(kind):
    matcher = create_matcher(build_purchase(10), build_purchase(12, day=11))
    move_units(matcher, 1, kind=kind, order_id=None)

    assert get_buy_costs(move_units(matcher, 1)) == [12]


def test_reversed_reimbursement_returns_the_lost_unit():
    matcher = create_matcher(build_purchase(10))
    move_units(matcher, 1, kind=TransactionKind.REIMBURSEMENT, order_id=None)

    matches = move_units(matcher, -1, kind=TransactionKind.REIMBURSEMENT, order_id=None)

    assert get_buy_costs(matches) == [-10]
