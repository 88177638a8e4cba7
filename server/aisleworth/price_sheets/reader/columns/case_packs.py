"""Finds the column that holds the number of units in a case."""

import re
from collections.abc import Sequence
from functools import lru_cache

from aisleworth.price_sheets.reader.columns.headers import ColumnKind
from aisleworth.price_sheets.reader.columns.ratios import is_multiple_of
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.measures import parse_case_pack

# "12/16 oz", "12 x 330ml"
COUNT_AND_SIZE_PATTERN = re.compile(r"\d+ ?[/x-] ?\d", re.IGNORECASE)
CASES_PATTERN = re.compile(r"\b(cases|cartons|ctns)\b|(^|of |qty )(boxes|packs)$")
# Above this, a case pack is nearly always a multiple of one of CASE_PACK_FACTORS.
MAX_IRREGULAR_CASE_PACK = 20
CASE_PACK_FACTORS = (4, 5, 6)
MAX_IRREGULAR_SHARE = 0.25


def list_case_pack_candidates(columns: Sequence[Column]) -> list[Column]:
    """Return the columns whose header and values both fit a case pack."""
    return [
        column
        for column in columns
        if column.header.kind is ColumnKind.CASE_PACK
        and column.calculate_share(parse_case_pack) >= 0.5
    ]


def list_container_counts(columns: Sequence[Column]) -> list[Column]:
    """Return the candidates that count the units in some container: a case, an inner or a box."""
    return [
        column
        for column in list_case_pack_candidates(columns)
        if not _is_retail_pack_size(column) and not _is_stock_count(column)
    ]


def find_case_pack(columns: Sequence[Column], cost: Column | None) -> Column | None:
    """Return the column that counts the container that `cost` names, unless several could."""
    container = (cost.header.container if cost else None) or "case"
    return _find_container_count(tuple(columns), container)


# Cached, because it is needed for every pair of cost columns.
@lru_cache(maxsize=16)
def _find_container_count(columns: tuple[Column, ...], container: str) -> Column | None:
    candidates = list_container_counts(columns)
    # A bare "Pack" counts whichever container no other column names.
    best_columns = [column for column in candidates if column.header.container == container] or [
        column for column in candidates if column.header.container == "pack"
    ]
    distinct_values = {tuple(column.case_packs) for column in best_columns}
    return best_columns[0] if len(distinct_values) == 1 else None


def is_case_cost_of(case_cost: Column, unit_cost: Column, columns: Sequence[Column]) -> bool:
    """Return whether `case_cost` equals `unit_cost` times the case pack in most rows."""
    if case_cost.header.kind is not ColumnKind.COST:
        return False
    case_pack = find_case_pack(columns, case_cost)
    return case_pack is not None and is_multiple_of(
        case_cost.amounts, unit_cost.amounts, case_pack.case_packs
    )


def _is_retail_pack_size(column: Column) -> bool:
    """Return whether `column` may count the pieces in one unit, as "Pack Size: 100 ct" does."""
    header = column.header
    if header.container != "pack" or column.calculate_share(COUNT_AND_SIZE_PATTERN.match) >= 0.5:
        return False
    return "size" in header.words or "count" in header.words


def _is_stock_count(column: Column) -> bool:
    """Return whether `column` may count the cases in stock, and not the units in one case."""
    counts = [count for count in column.case_packs if count]
    irregular_count = sum(
        count > MAX_IRREGULAR_CASE_PACK and all(count % factor for factor in CASE_PACK_FACTORS)
        for count in counts
    )
    has_irregular_counts = irregular_count > MAX_IRREGULAR_SHARE * len(counts)
    return has_irregular_counts or column.header.has_any(CASES_PATTERN)
