"""Describes each column by its header and a sample of its values."""

import math
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

from aisleworth.price_sheets.reader.cells import (
    SINGLE_UNIT_PATTERN,
    is_blank,
    is_case_measure,
    is_measure,
    parse_amounts,
    parse_case_pack,
)
from aisleworth.price_sheets.reader.columns.headers import ColumnKind, Header, parse_header
from aisleworth.price_sheets.reader.currencies import find_currency
from aisleworth.price_sheets.reader.tables import Row

SAMPLE_ROW_COUNT = 300
MIN_AGREEING_ROW_SHARE = 0.6
# Above this median, numbers are identifiers or a workbook's dates.
MAX_MEDIAN_PRICE = 20_000
CURRENCY_SIGN_PATTERN = re.compile(r"[$€£]")
MONEY_FORMAT_PATTERN = re.compile(r"[$€£]|[.,]\d{2}\b")
NEGATIVE_NUMBER_PATTERN = re.compile(r"\$?[-(]\$?[\d.,]+\)?")


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    header: Header
    # One cell for each sample row, so that two columns can be compared row by row.
    cells: list[str]

    @cached_property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if not is_blank(cell)]

    @cached_property
    def amounts(self) -> list[float]:
        """The amount in each cell, or 0. They are only compared, and never become a cost."""
        return [float(min(parse_amounts(cell).values(), default=0)) for cell in self.cells]

    @cached_property
    def case_packs(self) -> list[int]:
        """The case pack in each cell, or 0."""
        return [parse_case_pack(cell) or 0 for cell in self.cells]

    @cached_property
    def currency(self) -> str | None:
        cell_currencies = filter(None, map(find_currency, self.filled_cells))
        return self.header.currency or next(cell_currencies, None)

    @cached_property
    def has_prices(self) -> bool:
        """Whether the values could be prices: mostly amounts, of plausible size, not negative."""
        positive_amounts = [amount for amount in self.amounts if amount]
        return (
            bool(positive_amounts)
            and median(positive_amounts) <= MAX_MEDIAN_PRICE
            and self.calculate_share(parse_amounts) >= 0.5
            and self.calculate_share(NEGATIVE_NUMBER_PATTERN.fullmatch) < 0.1
        )

    @cached_property
    def has_money_format(self) -> bool:
        """Whether the values are prices, of which many have cents or a currency sign."""
        return self.has_prices and self.calculate_share(MONEY_FORMAT_PATTERN.search) >= 0.25

    @cached_property
    def has_currency_signs(self) -> bool:
        return any(map(CURRENCY_SIGN_PATTERN.search, self.filled_cells))

    @cached_property
    def is_unit_of_measure(self) -> bool:
        """Whether most values are units of measure such as "CS" or "BX", and some are "EA"."""
        return (
            self.header.kind is not ColumnKind.CASE_PACK
            and any(map(SINGLE_UNIT_PATTERN.fullmatch, self.filled_cells))
            and self.calculate_share(is_measure) >= 0.5
        )

    @cached_property
    def case_measure_share(self) -> float:
        """The fraction of cells that are a unit of measure such as "CS". 0 for a case pack."""
        is_case_pack = self.header.kind is ColumnKind.CASE_PACK and any(self.case_packs)
        return 0 if is_case_pack else self.calculate_share(is_case_measure)

    @property
    def is_unused(self) -> bool:
        """Whether every cell is blank or zero."""
        return not any(cell.strip("$0., ") for cell in self.filled_cells)

    def calculate_share(self, predicate: Callable[[str], object]) -> float:
        """Return the fraction of non-blank cells that satisfy `predicate`; 0 if all are blank."""
        match_count = sum(1 for cell in self.filled_cells if predicate(cell))
        return match_count / max(1, len(self.filled_cells))


def sample_columns(headers: Sequence[str], rows: Sequence[Row]) -> list[Column]:
    """Sample evenly from all of `rows`, since the first ones can be blank or unrepresentative."""
    aligned_rows = [row for row in rows if not row.has_extra_cells]
    sample_rows = aligned_rows[:: max(1, math.ceil(len(aligned_rows) / SAMPLE_ROW_COUNT))]
    return [
        Column(index, parse_header(text), [row.get_cell(index) for row in sample_rows])
        for index, text in enumerate(headers)
    ]


def is_ratio_within(
    numerators: Sequence[float], denominators: Sequence[float], ratio_range: tuple[float, float]
) -> bool:
    """Return whether the ratio is in `ratio_range` for most rows that have both values."""
    low, high = ratio_range
    ratios = [
        numerator / denominator
        for numerator, denominator in zip(numerators, denominators, strict=True)
        if numerator and denominator
    ]
    return sum(low <= ratio <= high for ratio in ratios) > MIN_AGREEING_ROW_SHARE * len(ratios)
