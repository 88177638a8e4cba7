"""The dev entry: the real server, with the fake services mounted at /dev."""

import asyncio

import uvicorn

from aisleworth.core.startup_errors import exit_on_startup_error
from aisleworth.migrations.runner import upgrade_database
from dev.server.app import create_dev_app
from dev.server.database import create_database_if_missing
from dev.server.seed import seed_database
from dev.server.settings import DevAddresses, build_settings

# Lets a lookup that waits for a rate limit finish, because cancelling it logs an error.
SHUTDOWN_TIMEOUT_SECONDS = 10


def main() -> None:
    with exit_on_startup_error():
        addresses = DevAddresses()
        settings = build_settings(addresses)
        create_database_if_missing(settings.database_url)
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
