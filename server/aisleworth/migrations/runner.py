"""Runs Alembic without alembic.ini, which a wheel does not carry."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, NullPool, create_engine

from aisleworth.core.database.engine import CONNECTION_OPTIONS, build_driver_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "aisleworth:migrations")
    return config


def create_migration_engine(database_url: str) -> Engine:
    return create_engine(
        build_driver_url(database_url), connect_args=CONNECTION_OPTIONS, poolclass=NullPool
    )


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_database_current(database_url: str) -> bool:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    with create_migration_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == scripts.get_current_head()
