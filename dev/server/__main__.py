"""The dev entry: the real server, with the fake services mounted at /dev."""

import asyncio
import sys

import psycopg
import uvicorn

from aisleworth.migrations.runner import upgrade_database
from dev.server.app import create_dev_app
from dev.server.database import create_database_if_missing
from dev.server.seed import seed_database
from dev.server.settings import DevAddresses, build_settings

SHUTDOWN_TIMEOUT_SECONDS = 1


def main() -> None:
    addresses = DevAddresses()
    settings = build_settings(addresses)
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        cause = " ".join(str(error).split())
        sys.exit(f"Cannot open the database at DATABASE_URL: {cause}")
    upgrade_database(settings.database_url)
    asyncio.run(seed_database(settings))
    uvicorn.run(
        create_dev_app(settings, addresses),
        host=addresses.bind_host,
        port=addresses.port,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
