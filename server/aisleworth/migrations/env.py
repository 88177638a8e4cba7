"""Alembic's entry point."""

from importlib import import_module

from alembic import context

from aisleworth.core.database.engine import Base
from aisleworth.core.settings import DatabaseSettings
from aisleworth.migrations.runner import create_migration_engine

# Importing the app registers every domain's models on Base.metadata.
import_module("aisleworth.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_migration_engine(database_url).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
