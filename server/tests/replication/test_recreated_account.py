"""An account that was created after a backup is missing once that backup is restored."""

import pytest
from sqlalchemy import delete

from aisleworth.auth.models import UserRecord
from aisleworth.migrations.runner import create_migration_engine
from aisleworth.replication.recovery import mark_database_restored
from tests.fixtures.buy_lists import build_list_body, request_json


@pytest.fixture
def restore_empty_backup(database_url):
    def restore():
        with create_migration_engine(database_url).begin() as connection:
            connection.execute(delete(UserRecord))
            mark_database_restored(connection)

    return restore


async def test_sign_in_recreates_the_id_under_which_phones_store_the_account(
    user, create_user, restore_empty_backup
):
    restore_empty_backup()

    recreated_user = await create_user(subject=user.auth_subject)

    assert recreated_user.id == user.id


async def test_phone_with_an_earlier_cursor_pulls_a_write_to_the_recreated_account(
    user, create_user, create_client, restore_empty_backup
):
    restore_empty_backup()
    client = await create_client(await create_user(subject=user.auth_subject))
    buy_list = await request_json(client, "POST", "/lists", build_list_body())

    page = await request_json(client, "GET", "/lists?after=5000")

    assert page["lists"] == [buy_list]


async def test_sign_in_never_recreates_the_id_of_a_deleted_account(create_user, create_client):
    user_ids = set()
    for _ in range(3):
        user = await create_user(subject="subject-1")
        user_ids.add(user.id)
        await (await create_client(user)).delete("/account")

    assert len(user_ids) == 3
