"""Detects how many shelf units make one listing."""

import re

# In order of precedence: in "AA Batteries 8-Pack (Pack of 2)" the shelf unit is the 8-pack.
PACK_PATTERNS = (
    re.compile(r"\b(?:pack|case) of (\d{1,3})\b(?![.,]\d)", re.IGNORECASE),
    re.compile(r"(?<!\d[.,/])\b(\d{1,3})[ -]{0,3}(?:packs?|pk)\b", re.IGNORECASE),
)
# What one shelf unit contains: "120 Capsules", "24ct", "Set of 4".
CONTENT_COUNT_PATTERN = re.compile(
    r"\b(\d+)[ -]?(?:count|ct|piece|pc|capsule|caplet|softgel|tablet|gummie|chew|serving|sheet"
    r"|wipe|pod|packet|tea bag|card)s?\b|\b(?:set|box|bag|bottle) of (\d+)\b",
    re.IGNORECASE,
)
# Unless the title confirms it, a larger `package_quantity` is taken to count contents.
MAX_PACKAGE_QUANTITY = 48


def detect_pack_size(*, title: str, package_quantity: int | None) -> int | None:
    """Return the number of shelf units in a multipack, or None for a single unit.

    Sellers fill in `package_quantity` loosely: multipacks often claim 1, and single units often
    claim the count of their contents. In both cases the title decides.
    """
    content_counts = {int(match[1] or match[2]) for match in CONTENT_COUNT_PATTERN.finditer(title)}
    is_plausible = package_quantity is not None and 1 < package_quantity <= MAX_PACKAGE_QUANTITY
    if is_plausible and package_quantity not in content_counts:
        return package_quantity
    for pattern in PACK_PATTERNS:
        if match := pattern.search(title):
            pack_size = int(match[1])
            return pack_size if pack_size > 1 else None
    return None
