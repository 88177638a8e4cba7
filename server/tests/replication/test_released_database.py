"""Rows exactly as version 1.0 stored them open whole after the migrations. Do not update them."""

from datetime import UTC, datetime

import psycopg
import pytest
from alembic import command
from psycopg.types.json import Jsonb
from sqlalchemy import select
from sqlalchemy.orm import Session

from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.buy_lists.schemas import BuyItem, BuyList
from aisleworth.migrations.runner import (
    build_alembic_config,
    create_migration_engine,
    upgrade_database,
)
from aisleworth.parameters.models import ParametersRecord
from aisleworth.parameters.schemas import Parameters
from aisleworth.sync.versions import build_version
from tests.fixtures.buy_lists import CREATED_AT, EARLIER, LATER, PRICING
from tests.fixtures.database import create_temporary_database

RELEASED_MIGRATION = "0008"
FUTURE = "2099-01-01T00:00:00.000Z"
SAMPLE_ID = "00000000-0000-0000-0000-000000000001"
LIST = {
    "id": SAMPLE_ID,
    "name": "Clearance",
    "currency": "USD",
    "created_at": CREATED_AT,
    "deleted": False,
}
ITEM = {
    "list_id": SAMPLE_ID,
    "asin": "B0TEST0001",
    "title": "Wooden train set",
    "quantity": 3,
    "buy_cost": "10.00",
    "list_price": "25.00",
    "profit_per_unit": "7.00",
    "fee_estimate": {
        "price": "25.00",
        "total": "6.00",
        "lines": [{"type": "ReferralFee", "amount": "3.75"}, {"type": "FBAFees", "amount": "2.25"}],
        "referral_rate": "0.15",
        "min_price": "20.01",
        "max_price": "50.00",
    },
    "unit_costs": {"inbound_shipping": "1.00", "prep": "1.00", "misc": "0.00"},
    "condition": "new",
    "supplier": "Northgate Mart",
    "purchase_date": "2027-01-02",
    "created_at": CREATED_AT,
    "deleted": False,
}
PARAMETERS = {
    "inbound_shipping_per_lb": "0.50",
    "prep_cost_per_unit": "1.25",
    "misc_cost_per_unit": "0.00",
    "max_rank": 250_000,
    "min_roi_percent": "30",
    "min_profit": "3.00",
    "sales_tax_percent": "8.25",
    "max_rank_by_category": {"Books": 500_000},
}
EXPORT = (EARLIER, {"exported_at": EARLIER})
# The writes that followed each item's creation.
ITEM_WRITES_BY_SKU = {
    "exported": [EXPORT],
    "changed-after-export": [EXPORT, (LATER, {"quantity": 5, "deleted": False})],
    "deleted": [(LATER, {"deleted": True})],
    "future": [(FUTURE, {"quantity": 5, "deleted": False})],
}


def insert_record(connection, table_name, writes):
    row = {"user_id": SAMPLE_ID, "revision": 1, "field_versions": {}}
    for updated_at, values in writes:
        row |= values | {"updated_at": updated_at}
        row["field_versions"] |= dict.fromkeys(values, f"{updated_at} {SAMPLE_ID}")
    statement = psycopg.sql.SQL(
        "INSERT INTO {0} SELECT * FROM jsonb_populate_record(NULL::{0}, %s)"
    )
    connection.execute(statement.format(psycopg.sql.Identifier(table_name)), [Jsonb(row)])


@pytest.fixture(scope="module")
def upgraded_database_url():
    with create_temporary_database() as database_url:
        command.upgrade(build_alembic_config(database_url), RELEASED_MIGRATION)
        with psycopg.connect(database_url) as connection:
            connection.execute(
                "INSERT INTO users VALUES (%s, 'issuer', 'subject', 'a@example.com', true)",
                [SAMPLE_ID],
            )
            insert_record(connection, "parameters", [(CREATED_AT, PARAMETERS)])
            insert_record(connection, "buy_lists", [(CREATED_AT, LIST)])
            for index, (sku, writes) in enumerate(ITEM_WRITES_BY_SKU.items()):
                creation = (CREATED_AT, ITEM | {"id": f"{index:032}", "sku": sku})
                insert_record(connection, "buy_items", [creation, *writes])
        upgrade_database(database_url)
        yield database_url


@pytest.fixture
def load_record(upgraded_database_url):
    with Session(create_migration_engine(upgraded_database_url)) as session:
        yield lambda model, **filters: session.scalars(select(model).filter_by(**filters)).one()


def build_response(schema, record):
    return schema.model_validate(record).model_dump(mode="json", by_alias=True)


def merge_now(record, **values):
    record.merge_fields(values, dict.fromkeys(values, build_version(datetime.now(UTC))))


def test_list_is_not_archived(load_record):
    buy_list = build_response(BuyList, load_record(BuyListRecord))

    assert (buy_list["name"], buy_list["archived"]) == ("Clearance", False)


def test_item_keeps_its_values_and_is_fulfilled_by_amazon(load_record):
    item = build_response(BuyItem, load_record(BuyItemRecord, sku="exported"))

    expected_values = PRICING | {
        "quantity": 3,
        "exportedAt": EARLIER,
        "fulfillmentChannel": "amazon",
    }
    assert {name: item[name] for name in expected_values} == expected_values


def test_parameters_keep_their_values_and_gain_the_defaults(load_record):
    parameters = build_response(Parameters, load_record(ParametersRecord))

    expected_values = {
        "prepCostPerUnit": "1.25",
        "maxRankByCategory": {"Books": 500_000},
        "storageMonths": 0,
        "paysPlacementFee": False,
        "postageFirstLb": None,
    }
    assert {name: parameters[name] for name in expected_values} == expected_values


def test_item_unchanged_since_its_export_gets_a_snapshot(load_record):
    item = build_response(BuyItem, load_record(BuyItemRecord, sku="exported"))

    assert item["exportSnapshot"] == {
        "listId": SAMPLE_ID,
        "quantity": 3,
        "buyCost": "10.00",
        "fulfillmentChannel": "amazon",
    }


def test_item_changed_since_its_export_has_no_snapshot(load_record):
    assert load_record(BuyItemRecord, sku="changed-after-export").export_snapshot is None


@pytest.mark.parametrize(("sku", "expected_deleted"), [("deleted", True), ("exported", False)])
def test_deletion_state_survives_the_next_merge(load_record, sku, expected_deleted):
    item = load_record(BuyItemRecord, sku=sku)

    merge_now(item, exported_at=datetime.now(UTC))

    assert item.deleted is expected_deleted


def test_stored_future_timestamp_loses_to_an_edit_made_offline_before_the_upgrade(load_record):
    item = load_record(BuyItemRecord, sku="future")

    item.merge_fields({"quantity": 9}, {"quantity": build_version(datetime.fromisoformat(LATER))})

    assert item.quantity == 9


def test_stored_future_timestamp_wins_over_a_repeated_creation(load_record):
    item = load_record(BuyItemRecord, sku="future")

    item.merge_fields({"quantity": 3}, {"quantity": f"{CREATED_AT} {SAMPLE_ID}"})

    assert item.quantity == 5
