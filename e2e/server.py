"""Runs the dev server for Playwright, on a database that is dropped on SIGINT."""

import logging
import os

from dev.server.__main__ import main
from tests.fixtures.database import create_temporary_database

if __name__ == "__main__":
    logging.disable(logging.INFO)
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        main()
