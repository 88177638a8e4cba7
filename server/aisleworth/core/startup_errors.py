"""Reports a configuration mistake without a traceback."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import DBAPIError


@contextmanager
def exit_on_startup_error() -> Iterator[None]:
    """Exit with one line for each invalid setting, or one for an unusable database."""
    try:
        yield
    except ValidationError as error:
        sys.exit(_describe_invalid_settings(error))
    except SettingsError as error:
        sys.exit(f"Invalid setting: {error}. A list is written as a JSON array.")
    except (DBAPIError, psycopg.Error) as error:
        driver_error = error.orig if isinstance(error, DBAPIError) else error
        cause = " ".join(str(driver_error).split())
        sys.exit(f"Cannot use the database at DATABASE_URL: {cause}")


def _describe_invalid_settings(error: ValidationError) -> str:
    lines = []
    for details in error.errors():
        variable_names = [str(name).upper() for name in details["loc"]]
        lines.append(": ".join(["Invalid setting", *variable_names, details["msg"]]))
    return "\n".join(lines)
