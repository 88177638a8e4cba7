"""The refusals that the XLSX and XLS readers share."""

from collections.abc import Iterator
from contextlib import contextmanager

from lxml import etree

from aisleworth.price_sheets.errors import (
    FileTooComplexError,
    RefusedFileError,
    UnreadableFileError,
)

MAX_WORKSHEET_COUNT = 100


def check_worksheet_count(worksheet_count: int) -> None:
    if worksheet_count > MAX_WORKSHEET_COUNT:
        raise FileTooComplexError(
            f"That workbook has over {MAX_WORKSHEET_COUNT} tabs. Save the tab you need as CSV."
        )


@contextmanager
def refuse_damaged_workbook() -> Iterator[None]:
    """Convert parser errors to a refusal. A damaged file can raise any exception."""
    try:
        yield
    except (RefusedFileError, MemoryError):
        raise
    except Exception as error:
        if isinstance(error, etree.ParseError) and error.code == etree.ErrorTypes.ERR_NO_MEMORY:
            raise MemoryError from error
        raise UnreadableFileError(
            "That workbook is damaged. Download it again, or open it and save a new copy."
        ) from error
