import shutil
import sys
from pathlib import Path

import psycopg
import pytest

from aisleworth.cli import main
from aisleworth.core.settings import Settings
from aisleworth.migrations.runner import is_database_current
from tests.fixtures.app import REQUIRED_SETTINGS
from tests.fixtures.database import build_database_url, create_temporary_database

EXAMPLE_ENV_FILE = Path(__file__).parents[1] / ".env.example"


@pytest.fixture
def run_command(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    def run(command, **settings):
        for name, value in settings.items():
            monkeypatch.setenv(name.upper(), value)
        monkeypatch.setattr(sys, "argv", ["aisleworth", command])
        main()

    return run


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


def test_migrate_needs_only_the_database_url(empty_database_url, run_command):
    run_command("migrate", database_url=empty_database_url)

    assert is_database_current(empty_database_url)


def test_mark_restored_records_a_restore(database_url, run_command):
    run_command("mark-restored", database_url=database_url)

    with psycopg.connect(database_url) as connection:
        assert connection.execute("SELECT count(*) FROM restores").fetchone() == (1,)


def test_failed_connection_is_one_line_with_the_variable_and_the_cause(run_command):
    with pytest.raises(SystemExit, match=r'^Cannot use .*DATABASE_URL: .*"missing" does not exist'):
        run_command("migrate", database_url=build_database_url("missing"))


def test_serve_names_a_missing_secret(run_command):
    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        run_command("serve")


def test_serve_refuses_the_example_env_file(run_command):
    shutil.copy(EXAMPLE_ENV_FILE, ".env")

    with pytest.raises(SystemExit, match=r"AMAZON_CLIENT_SECRET: .*placeholder"):
        run_command("serve")


def test_serve_explains_the_format_of_a_list(run_command):
    with pytest.raises(SystemExit, match=r"redirect_uris.*JSON array"):
        run_command("serve", redirect_uris="aisleworth://callback")


def test_serve_refuses_an_unmigrated_database(empty_database_url, run_command):
    with pytest.raises(SystemExit, match="aisleworth migrate"):
        run_command("serve", database_url=empty_database_url, **REQUIRED_SETTINGS)
