import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from aisleworth.core.database.engine import Base
from aisleworth.migrations.runner import (
    build_alembic_config,
    create_migration_engine,
    is_database_current,
    upgrade_database,
)
from tests.fixtures.database import create_temporary_database


@pytest.fixture
def downgraded_database_url():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        command.downgrade(build_alembic_config(database_url), "base")
        yield database_url


def test_models_and_migrations_agree(migrated_database_url):
    with create_migration_engine(migrated_database_url).connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table(downgraded_database_url):
    with psycopg.connect(downgraded_database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

        assert rows.fetchall() == [("alembic_version",)]


def test_upgrade_succeeds_after_a_downgrade(downgraded_database_url):
    upgrade_database(downgraded_database_url)

    assert is_database_current(downgraded_database_url)
