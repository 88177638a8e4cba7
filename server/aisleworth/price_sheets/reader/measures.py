"""Parses the text that counts units: case packs, and units of measure such as "EA" or "per 100"."""

import re
from dataclasses import dataclass

UNIT_WORD = r"(?:each|ea|units?|pcs?|pieces?)\.?"
CASE_WORD = r"(?:case|cs|ca|carton|ctn|box|bx)\.?"
PACK_WORD = rf"(?:{UNIT_WORD}|{CASE_WORD}|(?:packs?|pks?|count|ct)\.?)"

WEIGHT_OR_VOLUME_UNIT = r"(?:fl\.? ?oz|f?o?z|lbs?|#|k?g|gr|gm|mg|[mc]?l|ltr?|qt|pt|gal)"
SIZE_UNIT = rf"(?:{WEIGHT_OR_VOLUME_UNIT}|ct|count|pk|pack)\b\.?"
CASE_PACK_PATTERN = re.compile(
    rf"(?:{PACK_WORD}(?: of | ?[/-] ?| )?){{0,2}}"  # "Case of ", "CS/"
    r"(?P<count>[1-9]\d{0,3})(?:[.,]00?)?"
    rf"(?:(?:(?: per | ?[/-] ?| )?{PACK_WORD}){{1,2}}"  # " ct", " / case", " units/case"
    r"| ?[/x] ?1"  # "/1"
    r"| ?[/x\u00d7] ?[\d.,]+ ?[a-z#][a-z. ]*"  # the size of one unit: "/2 OZ", " x 330ml"
    rf"| ?- ?[\d.,]+ ?{SIZE_UNIT}[a-z. ]*)?",  # "-16 oz", but not a range such as "12-24 pcs"
    re.IGNORECASE,
)
SINGLE_UNIT_PATTERN = re.compile(rf"{UNIT_WORD}|single", re.IGNORECASE)
DOZEN_PATTERN = re.compile(
    rf"(?P<count>[1-9]\d?)? ?(?:dozen|doz|dz)\.?(?:(?: per | ?/ ?){CASE_WORD})?", re.IGNORECASE
)
# "CS", "CS12", "Case of 12", "12/CS". A box or a pack can be the product itself, so it is no case.
CASE_MEASURE_PATTERN = re.compile(
    r"(?:\d+ ?/ ?)?(?:case|cs|ca|carton|ctn)\.?(?:(?: of | ?[/-]? ?)\d+)?", re.IGNORECASE
)
PER_PREFIX_PATTERN = re.compile(r"^(?:priced? )?(?:per |/)", re.IGNORECASE)
# "100", "1,000", "24.00"
COUNT_PATTERN = re.compile(r"(?P<count>[1-9]\d{0,2}(?:[,.' ]?\d{3})?)(?:[.,]00?)?")
COUNTS_BY_NAME = {"c": 100, "hundred": 100, "m": 1000, "thousand": 1000, "gross": 144}


@dataclass(frozen=True)
class Measure:
    """What an amount is the cost of."""

    # None for a case whose size is the row's case pack.
    unit_count: int | None
    is_case: bool = False


UNIT = Measure(1)
CASE = Measure(None, is_case=True)


def parse_case_pack(cell: str) -> int | None:
    """Return the number of units in a case, or None if `cell` does not state it clearly."""
    if match := CASE_PACK_PATTERN.fullmatch(cell):
        return int(match["count"])
    if match := DOZEN_PATTERN.fullmatch(cell):
        return 12 * int(match["count"] or 1)
    return 1 if SINGLE_UNIT_PATTERN.fullmatch(cell) else None


def parse_measure(cell: str) -> Measure | None:
    """Return the unit, case, dozen or count that `cell` names, or None."""
    text = PER_PREFIX_PATTERN.sub("", cell).lower()
    if SINGLE_UNIT_PATTERN.fullmatch(text) or text == "e":
        return UNIT
    if CASE_MEASURE_PATTERN.fullmatch(text) or DOZEN_PATTERN.fullmatch(text):
        return Measure(parse_case_pack(text), is_case=True)
    if match := COUNT_PATTERN.fullmatch(text):
        return Measure(int(re.sub(r"\D", "", match["count"])))
    return Measure(COUNTS_BY_NAME[text]) if text in COUNTS_BY_NAME else None


def is_hundred_or_case(cell: str) -> bool:
    """Return whether `cell` is "C", which means 100 in hardware and a case in groceries."""
    return cell.upper() == "C"


def is_weight_or_volume_unit(cell: str) -> bool:
    return re.fullmatch(WEIGHT_OR_VOLUME_UNIT, cell, re.IGNORECASE) is not None


def is_per_measure(cell: str) -> bool:
    """Return whether `cell` is a phrase such as "per case" or "priced per 100"."""
    return bool(PER_PREFIX_PATTERN.match(cell) and parse_measure(cell))


def is_pricing_measure(cell: str) -> bool:
    """Return whether `cell` can only describe a price. "CS" can also be how a product ships."""
    return is_per_measure(cell) or cell.lower() in COUNTS_BY_NAME


def is_packaging(cell: str) -> bool:
    """Return whether `cell` names a unit, pack, box, case or dozen."""
    measure = parse_measure(cell)
    return bool(re.fullmatch(PACK_WORD, cell, re.IGNORECASE) or (measure and measure.is_case))
