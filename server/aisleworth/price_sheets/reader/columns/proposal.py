"""Proposes a column mapping. A column that is not certain is left null for the user to choose."""

import re
from collections.abc import Sequence

from aisleworth.price_sheets.reader.codes import is_code, resembles_code
from aisleworth.price_sheets.reader.columns.case_packs import find_case_pack
from aisleworth.price_sheets.reader.columns.cost_readings import list_readings
from aisleworth.price_sheets.reader.columns.costs import find_cost
from aisleworth.price_sheets.reader.columns.headers import (
    DESCRIPTION_WORDS,
    FILLER_WORDS,
    ITEM_WORDS,
    NUMBER_WORDS,
    SKU_WORDS,
    ColumnKind,
    parse_header,
)
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.schemas import ColumnMapping, CostOptions

# Headers that name an item number or a description, depending on their values.
AMBIGUOUS_ITEM_HEADERS = {"item", "product", "article", "artikel", "model", "style", "part", "code"}
PHRASE_PATTERN = re.compile(r"[^\W\d]{2}.* |^[^\W\d]+$")


def propose_column_mapping(columns: Sequence[Column], *, account_currency: str) -> ColumnMapping:
    """Return the mapping with which a draft starts."""
    cost = find_cost(columns, account_currency=account_currency)
    code_index = _propose_code_index(columns)
    other_columns = [column for column in columns if column.index != code_index]
    return ColumnMapping(
        code_index=code_index,
        cost_index=cost.index if cost else None,
        decimal_separator=None,
        description_index=_propose_description_index(other_columns),
        item_number_index=_propose_item_number_index(other_columns),
        **dict(_propose_cost_options(columns, cost)),
    )


def list_column_indexes(headers: Sequence[str], kind: ColumnKind) -> list[int]:
    """Return the indexes of the headers of `kind`, with "Item Desc" before "Category Desc"."""
    indexes = [index for index, text in enumerate(headers) if parse_header(text).kind is kind]
    return sorted(indexes, key=lambda index: not _is_about_item(headers[index]))


def _is_about_item(header_text: str) -> bool:
    return parse_header(header_text).has_only(
        ITEM_WORDS, DESCRIPTION_WORDS, NUMBER_WORDS, SKU_WORDS, FILLER_WORDS
    )


def _propose_cost_options(columns: Sequence[Column], cost: Column | None) -> CostOptions:
    if cost:
        return list_readings(cost, columns)[0].options
    case_pack = find_case_pack(columns, cost)
    return CostOptions(
        is_cost_per_case=False, case_pack_index=case_pack.index if case_pack else None
    )


def _propose_code_index(columns: Sequence[Column]) -> int | None:
    def count_codes(column: Column) -> int:
        return sum(is_code(cell, header=column.header.text) for cell in column.cells)

    candidates = (
        [column for column in columns if column.header.kind is ColumnKind.CODE]
        or [column for column in columns if column.header.kind is ColumnKind.OUTER_CODE]
        # One in ten arbitrary numbers has a valid check digit, so other columns need a majority.
        or [column for column in columns if column.calculate_share(resembles_code) > 0.5]
    )
    return max(candidates, key=count_codes).index if candidates else None


def _propose_description_index(columns: Sequence[Column]) -> int | None:
    """Prefer a header about the item, then distinct values: a category or brand name repeats."""

    def rank_column(column: Column) -> tuple[bool, int, bool]:
        header = column.header
        is_named = header.kind is ColumnKind.DESCRIPTION
        return bool(header.words) and _is_about_item(header.text), len(set(column.cells)), is_named

    candidates = [
        column
        for column in columns
        if (column.header.kind is ColumnKind.DESCRIPTION and column.filled_cells)
        or (column.header.words in {"", *AMBIGUOUS_ITEM_HEADERS} and _has_phrases(column))
    ]
    return max(candidates, key=rank_column).index if candidates else None


def _propose_item_number_index(columns: Sequence[Column]) -> int | None:
    candidates = [
        column
        for column in columns
        if column.header.kind is ColumnKind.ITEM_NUMBER
        or (column.header.words in AMBIGUOUS_ITEM_HEADERS and not _has_phrases(column))
    ]
    best_column = max(
        candidates,
        key=lambda column: (bool(column.filled_cells), _is_about_item(column.header.text)),
        default=None,
    )
    return best_column.index if best_column else None


def _has_phrases(column: Column) -> bool:
    return column.calculate_share(PHRASE_PATTERN.search) > 0.5
