"""Describes each column by its header and a sample of its values."""

import math
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

from aisleworth.price_sheets.reader.cells import is_blank, parse_amounts, parse_discount
from aisleworth.price_sheets.reader.columns.headers import (
    DIMENSION_WORDS,
    DISCOUNT_WORDS,
    LIST_PRICE_WORDS,
    MEASURE_WORDS,
    MINIMUM_WORDS,
    NUMBER_WORDS,
    PROMOTION_WORDS,
    QUANTITY_WORDS,
    ColumnKind,
    Header,
    parse_header,
)
from aisleworth.price_sheets.reader.currencies import find_currency
from aisleworth.price_sheets.reader.measures import (
    UNIT,
    Measure,
    is_packaging,
    is_per_measure,
    is_weight_or_volume_unit,
    parse_case_pack,
    parse_measure,
)
from aisleworth.price_sheets.reader.tables import Row

SAMPLE_ROW_COUNT = 300
# Above this median, numbers are identifiers or a workbook's dates.
MAX_MEDIAN_PRICE = 20_000
CURRENCY_SIGN_PATTERN = re.compile(r"[$€£]")
MONEY_FORMAT_PATTERN = re.compile(r"[$€£]|[.,]\d{2}\b")
PERCENT_HEADER_PATTERN = re.compile(r"(?<!\d)%|percent|pct", re.IGNORECASE)
NEGATIVE_NUMBER_PATTERN = re.compile(r"\$?[-(]\$?[\d.,]+\)?")


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    header: Header
    # The sample rows. All columns share them, so that two can be compared row by row.
    rows: Sequence[Row]

    @cached_property
    def cells(self) -> list[str]:
        return [row.get_cell(self.index) for row in self.rows]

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
    def measures(self) -> list[Measure | None]:
        return list(map(parse_measure, self.cells))

    @cached_property
    def unit_counts(self) -> list[int]:
        """The number of units in each cell: 0 for a case of unknown size, and by default 1."""
        return [(measure or UNIT).unit_count or 0 for measure in self.measures]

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
    def has_percentages(self) -> bool:
        """Whether a cell or the header says "percent". "40% Off" heads prices, not percentages."""
        names_percent = PERCENT_HEADER_PATTERN.search(self.header.text) is not None
        return names_percent or any("%" in cell for cell in self.cells)

    @cached_property
    def has_size_units(self) -> bool:
        """Whether the values are the units of product sizes. Among "ML" and "G", "M" is a meter."""
        has_cases = any(measure and measure.is_case for measure in self.measures)
        return not has_cases and self.calculate_share(is_weight_or_volume_unit) >= 0.5

    @cached_property
    def is_unit_of_measure(self) -> bool:
        """Whether the values are units of measure. "C", "M" and counts need a header to say so."""
        header = self.header
        if not any(self.measures) or (header.kind is ColumnKind.CASE_PACK and any(self.case_packs)):
            return False
        if header.has_any(MEASURE_WORDS) and not header.has_any(DIMENSION_WORDS):
            # "Price Unit" holds counts, and "Price/Unit" prices.
            is_unit_price = header.names_price and "/" in header.text and self.has_prices
            return not (is_unit_price or self.has_money_format or self.has_size_units)
        # A lone "CA" is more often Canada or California than a case.
        is_region = set(self.filled_cells) == {"CA"}
        has_packaging = self.calculate_share(is_packaging) >= 0.5 and not is_region
        return has_packaging or any(map(is_per_measure, self.cells))

    @cached_property
    def is_quantity(self) -> bool:
        """Whether it can be the quantity of a line total, unlike "Min Qty"."""
        header = self.header
        is_minimum = header.has_any(MINIMUM_WORDS)
        return header.kind is None and header.has_any(QUANTITY_WORDS) and not is_minimum

    @cached_property
    def is_list_price(self) -> bool:
        is_retail = self.header.kind is ColumnKind.RETAIL_PRICE
        return is_retail and self.header.has_any(LIST_PRICE_WORDS) and self.has_prices

    @cached_property
    def is_discount(self) -> bool:
        """Whether it holds discounts, unlike "Discount Price", "Discount Code" or all zeros."""
        header = self.header
        if self.has_percentages:
            names_discount = header.has_any(DISCOUNT_WORDS, PROMOTION_WORDS)
        else:
            names_other_value = header.names_price or header.has_any(NUMBER_WORDS, QUANTITY_WORDS)
            names_discount = header.has_any(DISCOUNT_WORDS) and not names_other_value
        discounts = filter(None, (parse_discount(cell, None) for cell in self.cells))
        return names_discount and any(discount.value for discount in discounts)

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
    return [Column(index, parse_header(text), sample_rows) for index, text in enumerate(headers)]
