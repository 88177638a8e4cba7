"""Recognizes the currency that a header or a cell names."""

import re

# A bare dollar sign names no currency: it is the account's own in the US and in Canada.
MARKS_BY_CURRENCY = {
    "USD": r"USD ?\$?|US ?/? ?\$|\$ ?US",
    "CAD": r"(?:CAD|CDN) ?\$?|(?:CAN|CA|C) ?/? ?\$|\$ ?CA",
    "AUD": r"AUD ?\$?|(?:AUS|AU) ?/? ?\$|A\$",
    "NZD": r"NZD ?\$?|NZ ?/? ?\$",
    "HKD": r"HKD ?\$?|HK\$",
    "MXN": r"MXN ?\$?|MX\$",
    "EUR": r"EURO?|€",
    "GBP": r"GBP|(?:UK ?/? ?)?£",
    "CNY": r"CNY|RMB",
    "JPY": r"JPY|¥",
    "INR": r"INR|₹",
    **{code: code for code in ("CHF", "SEK", "DKK", "NOK", "PLN", "AED", "SGD", "ZAR")},
}
CURRENCY_MARK = "|".join([*MARKS_BY_CURRENCY.values(), r"\$"])
NAMED_MARKS = "|".join(f"(?P<{code}>{mark})" for code, mark in MARKS_BY_CURRENCY.items())
NAMED_CURRENCY_PATTERN = re.compile(
    rf"(?:(?<![a-z])|(?=[€£¥₹]))(?:{NAMED_MARKS})(?![a-z])", re.IGNORECASE
)


def find_currency(text: str) -> str | None:
    """Return the ISO code of the first currency that `text` names."""
    match = NAMED_CURRENCY_PATTERN.search(text)
    return match.lastgroup if match else None
