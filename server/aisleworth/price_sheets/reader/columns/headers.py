"""Interprets the words of a column's header. The column's values are judged separately."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property, lru_cache

from aisleworth.price_sheets.reader.currencies import NAMED_CURRENCY_PATTERN, find_currency


def _compile_words(alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{alternatives})s?\b")


CODE_WORDS = _compile_words("(?:upc|ean)(?:a|code)?|gtin|isbn|asin|bar ?code|cup code|code cup")
CODE_SUBSTRINGS = ("upc", "ean", "gtin", "isbn", "asin", "barcode", "bar code", "bar_code", "cup")
DESCRIPTION_WORDS = _compile_words(
    "description|descr?|title|name|bezeichnung|omschrijving|d[eé]signation|descripci[oó]n"
)
ITEM_WORDS = _compile_words("item|product|prod|part|article|artikel|style|model|catalog|stock")
NUMBER_WORDS = _compile_words("number|num|nbr|no|nr|code|id")
SKU_WORDS = _compile_words("sku|mpn|ref|reference|artikelnummer|itemno")

# Words that say whose price an amount is: the buyer's, the shopper's, or neither.
TRADE_WORDS = _compile_words(
    r"cost|wholesale|whsle?|whls|ws|wsp|dealer|reseller|distributor|dist|jobber|trade|nett?|"
    r"fob(?: \w+)*|exw|your|purchase|buy|buying|co[uû]t|costo|ek|einkauf\w*|inkoop\w*"
)
RETAIL_WORDS = _compile_words(
    r"retail|rtl|m?srp|rrp|rsp|mapp?|list|suggested|sugg|sell|selling|resale|shelf|consumer|"
    r"compare|ticket|tag|online|advertised|market|store|original|walmart|target|amazon|amz|ebay|"
    r"buy ?box|competitive|uvp|vk|verkauf\w*|d[eé]tail|pdsf"
)
# The retail prices that a manufacturer sets, and from which a supplier quotes discounts.
LIST_PRICE_WORDS = _compile_words("retail|rtl|m?srp|rrp|rsp|list|suggested|sugg|uvp|pdsf")
PRICE_WORDS = _compile_words(r"price|pricing|base|\w*preis|prix|precio|prijs")
NON_PRICE_WORDS = _compile_words(
    "total|ext|extended|pallet|shipping|freight|margin|profit|fee|percent|"
    "change|date|code|sku|number|id|weight|wt|lb|kg|oz|content|length|width|height|depth|cube|"
    "dimension|order|avail|available|stock|hand|qty|quantity|rank|rating"
)
DISCOUNT_WORDS = _compile_words("discount(?:ed)?|disc|dsc|off|allowance|rabatt|remise")
# These name a discount only over percentages, and otherwise a price.
PROMOTION_WORDS = _compile_words("promo|promotion|deal|sale|saving|markdown")

# "Price Per", "Basis"
BASIS_WORDS = _compile_words("per|basis")
MEASURE_WORDS = _compile_words(
    "uom|um|u m|unit of measure|basis|sold by|^(?:priced? |pricing |cost )?(?:per|unit)$"
)
DIMENSION_WORDS = _compile_words("size|weight|wt|length|width|height|dim|dimension|volume")
QUANTITY_WORDS = _compile_words("qty|quantity|ordered|shipped|units|pcs|pieces")
MINIMUM_WORDS = _compile_words("min|minimum")
UNIT_WORDS = _compile_words("unit|each|eaches|ea|piece|pc|item|single|bottle|unitaire")
COUNT_WORDS = _compile_words("qty|quantity|count|ct|pack|pk|size")
CONTAINER_WORDS = {
    "master": _compile_words("master|mstr|outer"),
    "inner": _compile_words("inner"),
    "case": _compile_words("case|cs|carton|ctn|caisse"),
    "box": _compile_words("box|bx"),
    "pack": _compile_words("pack|pk"),
}
CURRENT_WORDS = _compile_words("current|curr")
NON_CURRENT_WORDS = _compile_words("old|previous|prev|prior|last|was|future|next|avg|average")
REGULAR_WORDS = _compile_words("regular|reg")
FILLER_WORDS = _compile_words(
    "per|of|in|a|new|our|standard|std|vendor|supplier|product|goods|effective|us|usa|canada"
)
# Words that modify "cost" or "price" and leave it a price of the product.
QUALIFIER_PATTERNS = [
    TRADE_WORDS,
    PRICE_WORDS,
    UNIT_WORDS,
    *CONTAINER_WORDS.values(),
    CURRENT_WORDS,
    NON_CURRENT_WORDS,
    REGULAR_WORDS,
    FILLER_WORDS,
]
# Words that modify "discount" and add no condition to it.
DISCOUNT_QUALIFIER_PATTERNS = [
    _compile_words("percent|percentage|pct|rate|customer|item|line"),
    TRADE_WORDS,
    LIST_PRICE_WORDS,
    PRICE_WORDS,
    FILLER_WORDS,
]
# The end of "Price per 100 pcs" or "Cost/C", or the word "Dozen".
HEADER_MEASURE_PATTERN = re.compile(
    r"(?:\bper ?|(?<=[a-z]{2}) ?/ ?)(\d[\d,]*|(?-i:[CM])|hundred|thousand|gross)"
    r"(?: ?(?:pcs?|pieces|units|ea))?[^\w+]*$|\b(dozen|doz|dz)\b",
    re.IGNORECASE,
)
PER_NUMBER_PATTERN = re.compile(r"(\bper|[a-z] ?/) ?\d", re.IGNORECASE)
# Splits "unitCost", "UPCCode" and "CASEPACK".
WORD_BOUNDARY_PATTERN = re.compile(
    r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z]{2})(?=[A-Z][a-z]{2})"
    r"|(?i:(?<=[a-z]{3})(?=(?:cost|price|pack|qty)\b))"
)


class ColumnKind(Enum):
    CODE = auto()
    # The code of a case or of a parent listing, which is not the product that is sold.
    OUTER_CODE = auto()
    COST = auto()
    RETAIL_PRICE = auto()
    CASE_PACK = auto()
    DESCRIPTION = auto()
    ITEM_NUMBER = auto()


@dataclass(frozen=True)
class Header:
    text: str
    # The lowercase words without digits, currency and measure: "unitCost_USD" gives "unit cost".
    words: str
    currency: str | None
    # "100" for "Price per 100". Empty if the header names no number of units.
    measure_text: str

    def has_any(self, *patterns: re.Pattern[str]) -> bool:
        return any(pattern.search(self.words) for pattern in patterns)

    def has_only(self, *patterns: re.Pattern[str]) -> bool:
        """Return whether `patterns` account for every word."""
        remaining_words = self.words
        for pattern in patterns:
            remaining_words = pattern.sub("", remaining_words)
        return not remaining_words.strip()

    @cached_property
    def container(self) -> str | None:
        """The first key of CONTAINER_WORDS that the header names."""
        return next((name for name, words in CONTAINER_WORDS.items() if self.has_any(words)), None)

    @cached_property
    def kind(self) -> ColumnKind | None:
        return _classify_header(self)

    @cached_property
    def is_clear_cost(self) -> bool:
        """Whether it names a cost or price, with no word that could change its meaning."""
        is_cost = self.kind is ColumnKind.COST
        return is_cost and self.has_only(*QUALIFIER_PATTERNS) and not self.has_unknown_measure

    @cached_property
    def is_clear_discount(self) -> bool:
        """Whether it names a discount with no condition, unlike "Volume Discount" or "Disc 12+"."""
        has_number = re.search(r"\d", self.text) is not None
        return self.has_only(DISCOUNT_WORDS, *DISCOUNT_QUALIFIER_PATTERNS) and not has_number

    @cached_property
    def has_unknown_measure(self) -> bool:
        """Whether it is per a quantity that is no number of units, as "Price per 100 g" is."""
        return not self.measure_text and PER_NUMBER_PATTERN.search(self.text) is not None

    @cached_property
    def names_price(self) -> bool:
        return "cost" in self.words or self.has_any(PRICE_WORDS)

    @cached_property
    def names_case(self) -> bool:
        return self.container is not None and not self.has_any(UNIT_WORDS)


def mentions_code(text: str) -> bool:
    """Return whether `text` may name a code column. It is fast enough to run on every row."""
    lowercase_text = text.lower().replace(".", "")
    return any(substring in lowercase_text for substring in CODE_SUBSTRINGS)


@lru_cache(maxsize=1024)
def parse_header(text: str) -> Header:
    spaced_text = WORD_BOUNDARY_PATTERN.sub(" ", text.replace(".", "").replace("_", " "))
    spelled_text = spaced_text.replace("#", " number ").replace("%", " percent ")
    label = NAMED_CURRENCY_PATTERN.sub(" ", spelled_text)
    words = re.findall(r"[^\W\d]+", HEADER_MEASURE_PATTERN.sub(" ", label).lower())
    measure_match = HEADER_MEASURE_PATTERN.search(label)
    measure_text = (measure_match[1] or measure_match[2]) if measure_match else ""
    return Header(text, " ".join(words), find_currency(spaced_text), measure_text)


def _classify_header(header: Header) -> ColumnKind | None:
    if header.has_any(CODE_WORDS):
        is_outer = header.container or "parent" in header.words
        return ColumnKind.OUTER_CODE if is_outer else ColumnKind.CODE
    names_money = header.currency is not None or "$" in header.text
    count_patterns = [*CONTAINER_WORDS.values(), COUNT_WORDS, UNIT_WORDS, NUMBER_WORDS]
    if header.container and header.has_only(*count_patterns, FILLER_WORDS) and not names_money:
        return ColumnKind.CASE_PACK
    if header.has_any(DESCRIPTION_WORDS):
        return ColumnKind.DESCRIPTION
    if header.has_any(SKU_WORDS) or (header.has_any(ITEM_WORDS) and header.has_any(NUMBER_WORDS)):
        return ColumnKind.ITEM_NUMBER
    if header.has_any(NON_PRICE_WORDS):
        return None
    return _classify_price_header(header, names_money=names_money)


def _classify_price_header(header: Header, *, names_money: bool) -> ColumnKind | None:
    if TRADE_WORDS.search(RETAIL_WORDS.sub("", header.words)):
        return ColumnKind.COST
    if header.has_any(RETAIL_WORDS, REGULAR_WORDS):
        return ColumnKind.RETAIL_PRICE
    return ColumnKind.COST if header.has_any(PRICE_WORDS) or names_money else None
