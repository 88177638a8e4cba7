import json
from decimal import Decimal

import pytest

from aisleworth.integrations.amazon.transactions import parse_transaction_page
from tests.sales.bodies import CANADA, build_breakdowns, build_line, build_sale, build_transaction


def parse_transactions(*bodies):
    response_body = json.dumps({"payload": {"transactions": bodies}}).encode()
    return parse_transaction_page(response_body).transactions


def read_amounts(body):
    [transaction] = parse_transactions(body)
    [line] = transaction.lines
    return line.unit_count, f"{line.revenue:.2f}", f"{line.net_proceeds:.2f}"


@pytest.mark.parametrize(
    ("item", "expected"),
    [
        pytest.param(
            build_line(ProductCharges=30, Shipping=4, PromoRebates=-4, AmazonFees=-9),
            (1, "30.00", "21.00"),
            id="shipping cancelled by a promotion",
        ),
        pytest.param(
            build_line(ProductCharges=30, Shipping=4, AmazonFees=-13),
            (1, "34.00", "21.00"),
            id="shipping charged back",
        ),
        pytest.param(
            build_line(quantity=2, ProductCharges=60, AmazonFees=-18),
            (2, "60.00", "42.00"),
            id="two units",
        ),
        pytest.param(
            build_line(ProductCharges=30, Tax=3.6, AmazonFees=-9),
            (1, "30.00", "21.00"),
            id="sales tax that the seller remits",
        ),
        pytest.param(build_line() | {"breakdowns": None}, (1, "0.00", "0.00"), id="replacement"),
    ],
)
def test_sale_amounts(item, expected):
    assert read_amounts(build_transaction("Shipment", item)) == expected


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        pytest.param({"ProductCharges": -30, "AmazonFees": 4}, (-1, "-30.00", "-26.00"), id="full"),
        pytest.param({"Other": -5}, (0, "0.00", "-5.00"), id="goodwill"),
        pytest.param({"Shipping": -4, "AmazonFees": 4}, (0, "-4.00", "0.00"), id="shipping only"),
        pytest.param({}, (0, "0.00", "0.00"), id="no money"),
    ],
)
def test_refund_returns_a_unit_only_with_its_product_charges(amounts, expected):
    assert read_amounts(build_transaction("Refund", build_line(**amounts))) == expected


def test_items_of_one_sku_are_summed():
    first_item = build_line(ProductCharges=20, Tax=-1, AmazonFees=-10)
    second_item = build_line(ProductCharges=20, Tax=1, AmazonFees=-4)

    amounts = read_amounts(build_transaction("Shipment", first_item, second_item))

    assert amounts == (2, "40.00", "26.00")


def test_shipment_without_items_uses_its_own_amounts():
    breakdowns = [{"breakdownType": "Sales", "breakdowns": build_breakdowns(ProductCharges=25)}]

    body = build_transaction("Shipment", total=19, items=None, breakdowns=breakdowns)

    assert read_amounts(body) == (0, "25.00", "19.00")


@pytest.mark.parametrize(
    ("description", "amount", "expected_unit_count"),
    [("WAREHOUSE_LOST", 12, 1), ("COMPENSATED_CLAWBACK", -12, -1), ("INCORRECT_FEES_ITEMS", 1, 0)],
)
def test_reimbursed_units(description, amount, expected_unit_count):
    item = build_line(FBAInventoryReimbursement=amount)

    body = build_transaction("FBAInventoryReimbursement", item, description=description)

    assert read_amounts(body)[0] == expected_unit_count


def test_multi_channel_order_includes_the_fee_that_its_item_omits():
    item = build_line(AmazonFees=-4)
    body = build_transaction("Shipment", item, total=-24, marketplace_id="A1MQXOICRS2Z7M")

    [transaction] = parse_transactions(body)

    assert (transaction.kind, transaction.currency) == ("multi_channel", "CAD")
    assert transaction.lines[0].net_proceeds == Decimal(-24)


@pytest.mark.parametrize(
    ("transaction_type", "expected_kind"),
    [
        ("ServiceFee", "account_charge"),
        ("ProductAdsPayment", "account_charge"),
        ("RemovalShipment", "liquidation"),
        ("Retrocharge", "other"),
        ("NotYetInvented", "other"),
        (None, "other"),
    ],
)
def test_kind_of_transaction_type(transaction_type, expected_kind):
    [transaction] = parse_transactions(build_transaction(transaction_type, total=-5))

    assert transaction.kind == expected_kind


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_transaction("Transfer", total=100), id="payout"),
        pytest.param(build_transaction("Adjustment", total=9, description="Reserve"), id="reserve"),
        pytest.param(build_sale(identifiers={"DEFERRED_TRANSACTION_ID": "1"}), id="release copy"),
        pytest.param(
            build_sale(marketplace_id="A1AM78C64UM0Y8", totalAmount={"currencyCode": "MXN"}),
            id="unsupported currency",
        ),
    ],
)
def test_transaction_is_skipped(body):
    assert parse_transactions(body) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"marketplace_id": CANADA},
        {"marketplaceDetails": None, "totalAmount": {"currencyCode": "CAD"}},
    ],
)
def test_currency_comes_from_the_marketplace_or_else_the_total(fields):
    [transaction] = parse_transactions(build_sale(**fields))

    assert transaction.currency == "CAD"


def test_escaped_ampersand_in_a_sku_is_restored():
    [transaction] = parse_transactions(build_sale(sku="B&amp;N-1"))

    assert transaction.lines[0].sku == "B&N-1"
