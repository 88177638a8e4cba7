"""Alembic's entry point."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from aisleworth.core.database import Base, build_driver_url
from aisleworth.core.settings import DatabaseSettings

# Importing the app registers every domain's models on Base.metadata.
import_module("aisleworth.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
