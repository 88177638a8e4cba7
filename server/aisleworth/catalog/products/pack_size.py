"""How many shelf units make one listing."""

import re

# In order of precedence: in "AA Batteries 8-Pack (Pack of 2)" the shelf unit is the 8-pack.
# Counts and sets ("24 Count", "Set of 4") are left out because they describe one shelf unit.
TITLE_PATTERNS = (
    re.compile(r"\b(?:pack|case) of (\d{1,3})\b(?![.,]\d)", re.IGNORECASE),
    re.compile(r"(?<!\d[.,/])\b(\d{1,3})[ -]{0,3}(?:packs?|pk)\b", re.IGNORECASE),
)


def detect_pack_size(*, title: str, package_quantity: int | None) -> int | None:
    """Return 2 or more, or None. Multipacks often claim a `package_quantity` of 1."""
    if package_quantity and package_quantity > 1:
        return package_quantity
    for pattern in TITLE_PATTERNS:
        if match := pattern.search(title):
            pack_size = int(match[1])
            return pack_size if pack_size > 1 else None
    return None
