"""The `aisleworth` command. Settings come from the environment, then from ./.env."""

import argparse
import json
import sys

import uvicorn
from fastapi import FastAPI

from aisleworth.app import create_api, create_app
from aisleworth.core.log_config import configure_logging
from aisleworth.core.settings import DatabaseSettings, Settings
from aisleworth.core.startup_errors import exit_on_startup_error
from aisleworth.integrations.mail.smtp import create_smtp_sender
from aisleworth.migrations.runner import (
    create_migration_engine,
    is_database_current,
    upgrade_database,
)
from aisleworth.replication.recovery import mark_database_restored

ENV_FILE = ".env"
# A client sends only its access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def main() -> None:
    arguments = _build_parser().parse_args()
    with exit_on_startup_error():
        match arguments.command:
            case "migrate":
                upgrade_database(DatabaseSettings(_env_file=ENV_FILE).database_url)
            case "mark-restored":
                _mark_restored(DatabaseSettings(_env_file=ENV_FILE).database_url)
            case "serve":
                _run_server(arguments.host, arguments.port, arguments.workers)
            case "openapi":
                sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")


def create_worker_app() -> FastAPI:
    """Create the app from the settings. Uvicorn calls this in each worker process."""
    configure_logging()
    settings = Settings(_env_file=ENV_FILE)
    return create_app(settings, create_smtp_sender(settings))


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="aisleworth")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the schema of the database at DATABASE_URL")
    commands.add_parser(
        "mark-restored", help="after restoring a backup, make phones send what it lacks"
    )
    commands.add_parser("openapi", help="print the OpenAPI document")
    serve = commands.add_parser("serve", help="run the API server and its scheduled jobs")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve.add_argument("--workers", type=int, default=1, help="process count, default: %(default)s")
    return parser


def _require_current_schema(database_url: str) -> None:
    if not is_database_current(database_url):
        sys.exit("The database schema does not match this version. Run `aisleworth migrate`.")


def _mark_restored(database_url: str) -> None:
    _require_current_schema(database_url)
    with create_migration_engine(database_url).begin() as connection:
        mark_database_restored(connection)


def _run_server(host: str, port: int, worker_count: int) -> None:
    _require_current_schema(Settings(_env_file=ENV_FILE).database_url)
    configure_logging()
    uvicorn.run(
        "aisleworth.cli:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        log_config=None,
        access_log=False,
    )
