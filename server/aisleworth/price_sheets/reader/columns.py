"""Decides what each column holds, from its header and its first cells."""

import re
from collections.abc import Sequence
from enum import Enum, auto

from aisleworth.price_sheets.reader.cells import is_code, parse_amounts
from aisleworth.price_sheets.reader.schemas import ColumnMapping
from aisleworth.price_sheets.reader.tables import Row


class ColumnKind(Enum):
    CODE = auto()
    # The code of a case or of a parent listing, which is not the product that is sold.
    OUTER_CODE = auto()
    COST = auto()
    OTHER_AMOUNT = auto()
    CASE_PACK = auto()
    DESCRIPTION = auto()


def _compile_words(alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{alternatives})s?\b")


CODE_WORDS = _compile_words("upc|upca|upccode|ean|gtin|isbn|asin|bar ?code|cup code|code cup")
CASE_WORDS = _compile_words("case|cs|carton|ctn|box|pack|master|inner|outer|caisse")
UNIT_WORDS = _compile_words("unit|each|ea|piece|pc|unitaire")
EXPLICIT_COST_WORDS = _compile_words("cost|wholesale|whsl|whls|dealer|net|your price|co[uû]t|ek")
PRICE_WORDS = _compile_words(r"price|pricing|\w*preis|prix|precio")
RETAIL_WORDS = _compile_words(
    r"retail|msrp|srp|rrp|map|list|suggested|sugg|sell|selling|resale|shelf|consumer|compare|"
    r"regular|reg|rsp|ticket|tag|online|walmart|target|"
    r"advertised|amazon|amz|ebay|buy ?box|market|store|original|uvp|vk|verkaufs\w*|d[eé]tail|pdsf"
)
NON_PRICE_WORDS = _compile_words(
    "total|ext|extended|pallet|shipping|freight|discount|margin|change|date|code|sku|number|id|"
    "weight|wt|lb|kg|oz|content|length|width|height|depth|cube|dimension|order|available|stock"
)
CASE_PACK_PATTERN = re.compile(
    r"(master )?(case|cs|carton|ctn|pack|pk) ?(pack|pk|qty|quantity|count|size)?( qty| size)?"
    r"|(units?|qty|quantity|pcs|pieces|items|ea|each) (per |in )?(case|cs|carton|ctn|box|pack)"
)
DESCRIPTION_WORDS = _compile_words("description|desc|title|(product|item) name|bezeichnung")
GENERIC_DESCRIPTION_HEADERS = {"name", "product", "item"}


def _normalize_header(header: str) -> str:
    """Return lowercase words: "unitCost_USD" and "Unit cost (USD)" give "unit cost usd"."""
    spaced_header = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header.replace(".", "")).replace(
        "#", " number"
    )
    return " ".join(re.findall(r"[^\W\d_]+", spaced_header.lower()))


def classify_header(header: str) -> ColumnKind | None:
    name = _normalize_header(header)
    if CODE_WORDS.search(name):
        is_outer = CASE_WORDS.search(name) or "parent" in name
        return ColumnKind.OUTER_CODE if is_outer else ColumnKind.CODE
    if CASE_PACK_PATTERN.fullmatch(name):
        return ColumnKind.CASE_PACK
    if DESCRIPTION_WORDS.search(name) or name in GENERIC_DESCRIPTION_HEADERS:
        return ColumnKind.DESCRIPTION
    if RETAIL_WORDS.search(name):
        return ColumnKind.OTHER_AMOUNT
    if EXPLICIT_COST_WORDS.search(name) or PRICE_WORDS.search(name):
        return ColumnKind.OTHER_AMOUNT if NON_PRICE_WORDS.search(name) else ColumnKind.COST
    return None


def find_column_indexes(headers: Sequence[str], kind: ColumnKind) -> list[int]:
    return [index for index, header in enumerate(headers) if classify_header(header) is kind]


def find_description_index(headers: Sequence[str]) -> int | None:
    """Prefer "Description" to "Item", which often holds the supplier's item number."""
    return min(
        find_column_indexes(headers, ColumnKind.DESCRIPTION),
        key=lambda index: _normalize_header(headers[index]) in GENERIC_DESCRIPTION_HEADERS,
        default=None,
    )


def propose_column_mapping(headers: Sequence[str], sample_rows: Sequence[Row]) -> ColumnMapping:
    code_index = _propose_code_index(headers, sample_rows)
    cost_index = _propose_cost_index(headers, sample_rows)
    case_pack_index = max(
        find_column_indexes(headers, ColumnKind.CASE_PACK),
        key=lambda index: "case" in headers[index].lower(),
        default=None,
    )
    return ColumnMapping(
        code_index=code_index,
        cost_index=cost_index,
        case_pack_index=case_pack_index,
        is_cost_per_case=cost_index is not None and _is_case_cost(headers[cost_index]),
        decimal_separator=None,
    )


def _propose_code_index(headers: Sequence[str], sample_rows: Sequence[Row]) -> int | None:
    code_counts = [
        sum(is_code(row.get_cell(index), header=header) for row in sample_rows)
        for index, header in enumerate(headers)
    ]
    # One in ten arbitrary numbers has a valid check digit, so an unnamed column needs a majority.
    majority_indexes = [
        index for index, count in enumerate(code_counts) if count > len(sample_rows) / 2
    ]
    candidate_indexes = (
        find_column_indexes(headers, ColumnKind.CODE)
        or find_column_indexes(headers, ColumnKind.OUTER_CODE)
        or majority_indexes
    )
    return max(candidate_indexes, key=lambda index: code_counts[index], default=None)


def _propose_cost_index(headers: Sequence[str], sample_rows: Sequence[Row]) -> int | None:
    """Prefer "Cost" to "Price", which beside it is the retail price, then a unit to a case."""

    def rank_column(index: int) -> tuple[bool, bool, bool]:
        name = _normalize_header(headers[index])
        return (
            EXPLICIT_COST_WORDS.search(name) is not None,
            any(parse_amounts(row.get_cell(index)) for row in sample_rows),
            not _is_case_cost(headers[index]),
        )

    return max(find_column_indexes(headers, ColumnKind.COST), key=rank_column, default=None)


def _is_case_cost(header: str) -> bool:
    name = _normalize_header(header)
    return CASE_WORDS.search(name) is not None and UNIT_WORDS.search(name) is None
