"""Decides what the amounts of a cost column are for: a unit, a case, or another quantity."""

from collections.abc import Sequence
from dataclasses import dataclass

from aisleworth.price_sheets.reader.cells import parse_cost_suffix
from aisleworth.price_sheets.reader.columns.case_packs import (
    find_case_pack,
    is_case_cost_of,
    list_container_counts,
)
from aisleworth.price_sheets.reader.columns.cost_candidates import is_named_cost
from aisleworth.price_sheets.reader.columns.divisions import (
    Likelihood,
    assess_division,
    has_case_amounts,
    has_line_totals,
    has_total_column,
    list_divided_amounts,
)
from aisleworth.price_sheets.reader.columns.headers import BASIS_WORDS, UNIT_WORDS
from aisleworth.price_sheets.reader.columns.ratios import SIMILAR, is_ratio_within
from aisleworth.price_sheets.reader.columns.samples import Column
from aisleworth.price_sheets.reader.measures import (
    UNIT,
    is_hundred_or_case,
    is_pricing_measure,
    parse_measure,
)
from aisleworth.price_sheets.reader.schemas import CostOptions


@dataclass(frozen=True)
class CostBasis:
    options: CostOptions
    # The number of units that each sample row's amount is for. 0 for a case of unknown size.
    unit_counts: list[int]
    likelihood: Likelihood = Likelihood.POSSIBLE


def list_cost_bases(cost: Column, columns: Sequence[Column]) -> list[CostBasis]:
    """Return the bases that the table allows for `cost`, likeliest first. There is at least one."""
    case_pack = find_case_pack(columns, cost)
    case_cost = next((column for column in columns if is_case_cost_of(column, cost, columns)), None)
    options = CostOptions(
        is_cost_per_case=False,
        case_pack_index=case_pack.index if case_pack else None,
        case_cost_index=case_cost.index if case_cost else None,
    )
    per_unit = CostBasis(options, [1] * len(cost.cells))
    if case_cost or not any(cost.amounts):
        return [per_unit]
    finders = (_find_header_basis, _find_measure_basis, _find_case_basis, _find_line_total_basis)
    bases = [basis for find_basis in finders if (basis := find_basis(cost, columns, options))]
    certain_bases = [basis for basis in bases if basis.likelihood is Likelihood.CERTAIN]
    possible_bases = [basis for basis in bases if basis.likelihood is Likelihood.POSSIBLE]
    return (certain_bases or [per_unit]) + possible_bases


def _find_header_basis(
    cost: Column, columns: Sequence[Column], options: CostOptions
) -> CostBasis | None:
    """Return the basis of a header such as "Price per 100"."""
    measure_text = cost.header.measure_text
    unit_count = (parse_measure(measure_text) or UNIT).unit_count
    if unit_count is None or unit_count == 1:
        return None
    unit_counts = [unit_count] * len(cost.cells)
    # "Price/6" can be the price of one unit when six are bought.
    is_stated = unit_count in (100, 1000) or not measure_text.isdecimal()
    likelihood = assess_division(cost, columns, unit_counts, is_stated=is_stated)
    # Beside a similar "Piece Price", "Dozen Price" can be the price of one unit too.
    other_columns = [column for column in columns if column.header.measure_text != measure_text]
    if _has_similar_unit_cost(cost.amounts, other_columns):
        likelihood = Likelihood.POSSIBLE
    options = options.model_copy(update={"units_per_cost": unit_count})
    return CostBasis(options, unit_counts, likelihood)


def _find_measure_basis(
    cost: Column, columns: Sequence[Column], options: CostOptions
) -> CostBasis | None:
    """Return the basis in which each amount is for its row's unit of measure."""
    unit_of_measure = _find_unit_of_measure(cost, columns)
    if unit_of_measure is None:
        return None
    rows = zip(unit_of_measure.unit_counts, _list_case_packs(cost, columns), strict=True)
    unit_counts = [unit_count or case_pack for unit_count, case_pack in rows]
    multi_unit_cells = [
        cell for cell in unit_of_measure.cells if parse_measure(cell) not in (None, UNIT)
    ]
    is_stated = _names_basis(unit_of_measure) or all(map(is_pricing_measure, multi_unit_cells))
    likelihood = Likelihood.CERTAIN
    if any(list_divided_amounts(cost, unit_counts)):
        likelihood = assess_division(cost, columns, unit_counts, is_stated=is_stated)
    options = options.model_copy(update={"unit_of_measure_index": unit_of_measure.index})
    return CostBasis(options, unit_counts, likelihood)


def _find_case_basis(
    cost: Column, columns: Sequence[Column], options: CostOptions
) -> CostBasis | None:
    """Return the basis in which each amount is for a case, unless its row has its own measure."""
    options = options.model_copy(update={"is_cost_per_case": True})
    measures = list(map(parse_cost_suffix, cost.cells))
    if unit_of_measure := _find_unit_of_measure(cost, columns):
        options.unit_of_measure_index = unit_of_measure.index
        cells = unit_of_measure.cells
        measures = [None if is_hundred_or_case(cell) else parse_measure(cell) for cell in cells]
    unit_counts = [
        1 if measure else case_pack
        for measure, case_pack in zip(measures, _list_case_packs(cost, columns), strict=True)
    ]
    amounts = list_divided_amounts(cost, unit_counts)
    likelihood = assess_division(cost, columns, unit_counts, is_stated=cost.header.names_case)
    if cost.header.names_case:
        # Beside a similar unit cost, "Case Price" is the price of a unit when a case is bought.
        is_plausible = not _has_similar_unit_cost(amounts, columns)
    elif unit_of_measure and any(map(is_hundred_or_case, unit_of_measure.cells)):
        is_plausible = max(unit_counts) > 1
    elif cost.header.has_any(UNIT_WORDS) or cost.header.measure_text or max(unit_counts) <= 1:
        is_plausible = False
    else:
        is_plausible = likelihood is Likelihood.CERTAIN or has_case_amounts(cost, unit_counts)
    return CostBasis(options, unit_counts, likelihood) if is_plausible else None


def _find_line_total_basis(
    cost: Column, columns: Sequence[Column], options: CostOptions
) -> CostBasis | None:
    """Return the basis in which each amount is for its row's quantity."""
    if cost.header.has_any(UNIT_WORDS) or cost.header.names_case:
        return None
    quantities = (column for column in columns if column.is_quantity)
    quantity = next(
        (column for column in quantities if has_line_totals(cost, column.unit_counts)), None
    )
    if quantity is None or has_total_column(cost, columns, quantity.unit_counts):
        return None
    likelihood = assess_division(cost, columns, quantity.unit_counts)
    # The total for a few units can be below the retail price of one.
    if likelihood is Likelihood.UNLIKELY:
        likelihood = Likelihood.POSSIBLE
    options = options.model_copy(update={"unit_of_measure_index": quantity.index})
    return CostBasis(options, quantity.unit_counts, likelihood)


def _find_unit_of_measure(cost: Column, columns: Sequence[Column]) -> Column | None:
    """Return the column whose "EA" or "CS" may say what each amount of `cost` is for."""
    # "Unit Price" can be per unit of measure, unlike "Price Each".
    is_per_piece = UNIT_WORDS.search(cost.header.words.replace("unit", ""))
    if is_per_piece or cost.header.names_case or cost.header.measure_text:
        return None
    candidates = [column for column in columns if column.is_unit_of_measure and column is not cost]
    # "Price UOM" comes before "Order UOM".
    return max(candidates, key=_names_basis, default=None)


def _names_basis(column: Column) -> bool:
    return column.header.names_price or column.header.has_any(BASIS_WORDS)


def _list_case_packs(cost: Column, columns: Sequence[Column]) -> list[int]:
    """Return each sample row's case pack, or 0. If the column is uncertain, use any candidate."""
    case_pack = find_case_pack(columns, cost) or next(iter(list_container_counts(columns)), None)
    return case_pack.case_packs if case_pack else [0] * len(cost.cells)


def _has_similar_unit_cost(amounts: Sequence[float], columns: Sequence[Column]) -> bool:
    unit_costs = filter(_may_be_unit_cost, columns)
    return any(is_ratio_within(amounts, column.amounts, SIMILAR) for column in unit_costs)


def _may_be_unit_cost(column: Column) -> bool:
    """Return whether `column` is a named cost, or money under a header such as "Each"."""
    header = column.header
    is_money = header.has_only(UNIT_WORDS) or column.has_currency_signs
    is_unnamed_cost = header.kind is None and is_money and column.has_money_format
    return not header.names_case and (is_named_cost(column) or is_unnamed_cost)
