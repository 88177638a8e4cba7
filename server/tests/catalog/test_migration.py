"""Upgrades from the first release, whose last migration is 0008."""

from uuid import uuid4

import psycopg
import pytest
from alembic import command
from psycopg.types.json import Jsonb

from aisleworth.catalog.lookups.schemas import ProductMatch
from aisleworth.migrations.runner import build_alembic_config
from tests.fixtures.database import create_temporary_database

FETCHED_AT = "2027-01-02T10:00:00.000Z"
RELEASED_PRODUCT = {
    "asin": "0007269706",
    "marketplace_id": "ATVPDKIKX0DER",
    "currency": "USD",
    "upc": ["09780007269709"],
    "title": "Field Guide",
    "brand": None,
    "category": "Books",
    "image_url": None,
    "weight_lb": "1.2",
    "current_rank": 88_140,
    "sales_estimate": 30,
    "pack_size": None,
    "is_rank_shared": False,
    "listing_url": "https://www.amazon.com/dp/0007269706",
    "fetched_at": FETCHED_AT,
    "condition": "new",
    "price": "42.00",
    "price_source": "buy_box",
    "fee_estimate": None,
    "offer_summary": None,
}
RELEASED_RESTRICTION = {
    "asin": "0007269706",
    "status": "allowed",
    "reason_text": None,
    "approval_url": None,
    "checked_at": FETCHED_AT,
    "seller_link_status": "linked",
}


@pytest.fixture(scope="module")
def connection():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        command.upgrade(build_alembic_config(url), "0008")
        insert_released_rows(connection)
        command.upgrade(build_alembic_config(url), "0013")
        yield connection


def insert_released_rows(connection):
    values = {
        "user_id": uuid4(),
        "sheet_id": uuid4(),
        "result": Jsonb(
            {"matches": [{"product": RELEASED_PRODUCT, "restriction": RELEASED_RESTRICTION}]}
        ),
    }
    for statement in (
        (
            "INSERT INTO users (id, auth_issuer, auth_subject, email, is_email_verified)"
            " VALUES (%(user_id)s, 'issuer', 'subject', 'reseller@example.com', true)"
        ),
        (
            "INSERT INTO price_sheets (id, user_id, file_name, headers, column_mapping, row_count,"
            " status, last_processed_row_number, processed_row_count, retry_count)"
            " VALUES (%(sheet_id)s, %(user_id)s, 'a.csv', '[]', '{}', 2, 'completed', 2, 2, 0)"
        ),
        "INSERT INTO price_sheet_rows VALUES (%(sheet_id)s, 1, '[]', %(result)s)",
        "INSERT INTO price_sheet_rows VALUES (%(sheet_id)s, 2, '[]', '{\"matches\": []}')",
        "INSERT INTO fee_price_bands VALUES ('A2EUQ1WTGCTBG2', 30, 60)",
    ):
        connection.execute(statement, values)


def read_matches(connection, row_number):
    statement = "SELECT result->'matches' FROM price_sheet_rows WHERE row_number = %s"
    [matches] = connection.execute(statement, [row_number]).fetchone()
    return [ProductMatch.model_validate(match).model_dump(mode="json") for match in matches]


def test_stored_product_keeps_its_fields(connection):
    [match] = read_matches(connection, 1)

    assert match["product"].items() >= (RELEASED_PRODUCT | {"is_book": True}).items()


def test_only_a_stored_value_counts_as_fetched(connection):
    [match] = read_matches(connection, 1)

    assert match["product"]["price_status"] == {"fetched_at": FETCHED_AT, "failure": None}
    assert match["product"]["fee_status"] == {"fetched_at": None, "failure": None}


def test_row_without_matches_keeps_its_empty_list(connection):
    assert read_matches(connection, 2) == []


def test_operators_own_canadian_bands_are_kept(connection):
    bands = connection.execute(
        "SELECT min_price, max_price FROM fee_price_bands WHERE marketplace_id = 'A2EUQ1WTGCTBG2'"
    )

    assert bands.fetchall() == [(30, 60)]
