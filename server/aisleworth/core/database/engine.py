"""The declarative base and the connection pool."""

import enum
from datetime import datetime

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from aisleworth.core.database.timeouts import TimeoutConnection
from aisleworth.core.settings import DatabaseSettings

# libpq options, in seconds. Its defaults take two hours to detect a peer that vanished.
CONNECTION_OPTIONS = {"connect_timeout": 3, "keepalives_idle": 30, "keepalives_interval": 5}
POOL_TIMEOUT_SECONDS = 5
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

# There is no session per request: `async with database.begin() as session` holds a connection for
# that block only, so none is held during an upstream call.
Database = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # VARCHAR(32) holding the member's value, so a new member needs no migration.
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        connect_args={**CONNECTION_OPTIONS, "async_creator_fn": TimeoutConnection.connect},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Replaces connections that PostgreSQL dropped while they were idle.
        pool_pre_ping=True,
        hide_parameters=True,
    )
