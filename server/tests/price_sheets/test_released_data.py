"""Price sheets that version 1.0 stored, at migration 0008, open after the upgrade."""

from uuid import UUID

import psycopg
import pytest
from alembic import command
from psycopg.types.json import Jsonb

from aisleworth.auth.models import UserRecord
from aisleworth.migrations.runner import build_alembic_config, upgrade_database
from tests.fixtures.database import create_temporary_database
from tests.price_sheets.api import list_price_sheets, list_results

USER_ID = UUID(int=1)
COLUMN_MAPPING = {
    "code_index": 0,
    "cost_index": 2,
    "case_pack_index": None,
    "is_cost_per_case": False,
    "decimal_separator": ".",
}
PRODUCT = {
    "asin": "B0TEST0001",
    "marketplace_id": "ATVPDKIKX0DER",
    "currency": "USD",
    "upc": ["00012345678905"],
    "title": "Mug",
    "current_rank": 1000,
    "is_rank_shared": False,
    "listing_url": "https://www.amazon.com/dp/B0TEST0001",
    "fetched_at": "2027-01-02T10:00:05.000Z",
    "condition": "new",
    "price": "25.00",
    "price_source": "buy_box",
    "fee_estimate": {
        "price": "25.00",
        "total": "3.75",
        "lines": [{"type": "ReferralFee", "amount": "3.75"}],
        "referral_rate": "0.15",
        "min_price": "10.00",
        "max_price": "50.00",
    },
    **dict.fromkeys(["brand", "category", "image_url", "weight_lb", "sales_estimate"]),
    **dict.fromkeys(["pack_size", "offer_summary"]),
}
RESTRICTION = {
    "asin": "B0TEST0001",
    "status": "restricted",
    "reason_text": None,
    "approval_url": None,
    "checked_at": "2027-01-02T10:00:05.000Z",
    "seller_link_status": "linked",
}
RESULT = {
    "row_number": 2,
    "description": "Mug",
    "code": "00012345678905",
    "unit_cost": "4.50",
    "error": None,
    "matches": [{"product": PRODUCT, "restriction": RESTRICTION}],
}
INSERTS = [
    """
    INSERT INTO users (id, auth_issuer, auth_subject, email, is_email_verified)
    VALUES (%(id)s, 'https://google.test', 'subject', 'reseller@example.com', true)
    """,
    """
    INSERT INTO price_sheets (
        id, user_id, file_name, headers, column_mapping, row_count, status, marketplace_id,
        started_at, last_processed_row_number, processed_row_count, retry_count
    ) VALUES (
        %(id)s, %(id)s, 'acme.csv', '["UPC", "Name", "Cost", ""]', %(mapping)s, 3, 'running',
        'ATVPDKIKX0DER', '2027-01-02T10:00:00Z', 2, 1, 0
    )
    """,
    """
    INSERT INTO price_sheet_rows (sheet_id, row_number, cells, result) VALUES
        (%(id)s, 2, '["012345678905", "Mug", "4.50"]', %(result)s),
        (%(id)s, 3, '["5901234123457", "Pan", "7.00"]', NULL),
        (%(id)s, 4, '["5901234123457", "Mixer", "1", "204.50"]', NULL)
    """,
]


@pytest.fixture
def database_url():
    values = {"id": USER_ID, "mapping": Jsonb(COLUMN_MAPPING), "result": Jsonb(RESULT)}
    with create_temporary_database() as database_url:
        command.upgrade(build_alembic_config(database_url), "0008")
        with psycopg.connect(database_url) as connection:
            for statement in INSERTS:
                connection.execute(statement, values)
        upgrade_database(database_url)
        yield database_url


@pytest.fixture
def user():
    return UserRecord(id=USER_ID)


async def test_stored_result_opens(client):
    [price_sheet] = await list_price_sheets(client)

    [row] = await list_results(client, price_sheet, afterRevision=0)

    [match] = row["matches"]
    assert (row["unitCost"], row["lookedUpAt"]) == ("4.50", "2027-01-02T10:00:00.000Z")
    assert (match["product"]["price"], match["restriction"]["status"]) == ("25.00", "restricted")


@pytest.mark.usefixtures("amazon")
async def test_unfinished_lookup_continues(linked_client, run_job):
    await run_job()

    [price_sheet] = await list_price_sheets(linked_client)
    rows = await list_results(linked_client, price_sheet)
    assert [(row["description"], row["unitCost"]) for row in rows] == [
        ("Mug", "4.50"),
        ("Pan", "7.00"),
        ("Mixer", None),
    ]
