from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import INTERVAL

from aisleworth.migrations.runner import create_migration_engine
from tests.fixtures.identity_providers import enable_apple, get_last_form

# Every table that is not listed here must lose a user's rows with the user.
TABLES_WITHOUT_USER_DATA = {
    "account_deletions",
    "alembic_version",
    "authorization_requests",
    "category_curves",
    "code_matches",
    "fee_price_bands",
    "placement_fees",
    "products",
    "rank_snapshots",
    "restores",
    "size_tiers",
    "token_buckets",
    "tracked_products",
}


def build_sample_value(column):
    samples_by_type = {
        sa.Uuid: uuid4(),
        sa.String: uuid4().hex,
        sa.Boolean: False,
        sa.Integer: 1,
        sa.Numeric: 1,
        sa.Date: date(2027, 1, 2),
        sa.DateTime: datetime(2027, 1, 2, tzinfo=UTC),
        sa.JSON: {},
        INTERVAL: timedelta(),
    }
    return next(value for type_, value in samples_by_type.items() if isinstance(column.type, type_))


class UserTables:
    def __init__(self, connection):
        metadata = sa.MetaData()
        metadata.reflect(connection)
        self.connection = connection
        self.tables = [
            table for table in metadata.sorted_tables if table.name not in TABLES_WITHOUT_USER_DATA
        ]

    def insert_sample_rows(self, user):
        rows_by_table_name = {"users": {"id": user.id}}
        for table in self.tables:
            if table.name == "users":
                continue
            row = {column.name: build_sample_value(column) for column in table.columns}
            for key in table.foreign_keys:
                row[key.parent.name] = rows_by_table_name[key.column.table.name][key.column.name]
            self.connection.execute(table.insert().values(row))
            rows_by_table_name[table.name] = row

    def read_rows(self):
        return [
            (table.name, row)
            for table in self.tables
            for row in self.connection.execute(table.select().order_by(*table.primary_key))
        ]


@pytest.fixture
def user_tables(database_url):
    with create_migration_engine(database_url).connect() as connection:
        yield UserTables(connection.execution_options(isolation_level="AUTOCOMMIT"))


async def test_no_table_keeps_a_row_of_the_deleted_user(client, user, user_tables):
    user_tables.insert_sample_rows(user)

    await client.delete("/account")

    assert user_tables.read_rows() == []


async def test_other_users_keep_every_row(create_client, create_user, other_user, user_tables):
    user_tables.insert_sample_rows(other_user)
    expected_rows = user_tables.read_rows()
    client = await create_client(await create_user())

    await client.delete("/account")

    assert user_tables.read_rows() == expected_rows


async def test_deleted_account_is_reported_as_deleted(client, anonymous_client, user):
    await client.delete("/account")

    response = await anonymous_client.post(
        "/account/deletion-status", json={"userId": str(user.id)}
    )

    assert response.json() == {"isDeleted": True}


async def test_unknown_user_is_not_reported_as_deleted(anonymous_client):
    response = await anonymous_client.post(
        "/account/deletion-status", json={"userId": str(uuid4())}
    )

    assert response.json() == {"isDeleted": False}


async def test_access_token_of_a_deleted_user_is_401(client):
    await client.delete("/account")

    assert (await client.get("/account")).status_code == 401


@enable_apple
async def test_deletion_revokes_the_apple_token(apple, anonymous_client):
    await anonymous_client.delete("/account", headers=await apple.sign_in())

    form = get_last_form(apple.revocation_route)
    assert (form["client_id"], form["token"]) == ("apple-client-id", "provider-refresh-token")


@enable_apple
async def test_deletion_succeeds_during_an_apple_outage(apple, anonymous_client):
    apple.revocation_route.respond(503)

    response = await anonymous_client.delete("/account", headers=await apple.sign_in())

    assert response.status_code == 204
