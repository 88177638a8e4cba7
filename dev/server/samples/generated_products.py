"""Deterministic listings for tests and benchmarks. dev/server/README.md gives their codes."""

import re
from decimal import Decimal
from random import Random

from aisleworth.core.gtin import calculate_check_digit, parse_gtin
from dev.server.samples.product import ImageShape, RestrictionCode, SampleImage, SampleProduct

UPC_PREFIX = "0999"
ASIN_PREFIX = "B0G"
BUY_BOX_MODULUS = 20
NO_BUY_BOX_REMAINDERS = {3, 10, 16}
RESTRICTION_MODULUS = 25
RESTRICTION_CODES_BY_REMAINDER: dict[int, RestrictionCode] = {
    7: "NOT_ELIGIBLE",
    18: "APPROVAL_REQUIRED",
}
PRODUCT_TYPES: list[tuple[str, str, ImageShape]] = [
    ("Building Set", "Toys & Games", "box"),
    ("Storage Bin", "Home & Kitchen", "bin"),
    ("Sports Bottle", "Sports & Outdoors", "bottle"),
    ("Dog Treats", "Pet Supplies", "bag"),
    ("Ceramic Mug", "Kitchen & Dining", "mug"),
    ("Body Butter", "Beauty & Personal Care", "jar"),
]
COLORS = ["2563EB", "059669", "DC2626", "7C3AED", "EA580C", "0E7490", "DB2777"]


def generate_product(index: int) -> SampleProduct:
    random = Random(index)
    name, category, shape = PRODUCT_TYPES[index % len(PRODUCT_TYPES)]
    upc_payload = f"{UPC_PREFIX}{index:07}"
    offer_count = random.randint(2, 12)
    return SampleProduct(
        asin=f"{ASIN_PREFIX}{index:07}",
        state="Generated",
        codes=[upc_payload + calculate_check_digit(upc_payload)],
        title=f"Everyday {name}, Model {index}",
        brand="Everyday",
        category=category,
        image=SampleImage(shape=shape, color=COLORS[index % len(COLORS)]),
        rank=random.randint(500, 300_000),
        weight_lb=Decimal(random.randint(2, 40)) / 10,
        price=Decimal(random.randint(1200, 6000)) / 100,
        has_buy_box=index % BUY_BOX_MODULUS not in NO_BUY_BOX_REMAINDERS,
        offer_count=offer_count,
        fba_offer_count=random.randint(1, offer_count),
        restriction_code=RESTRICTION_CODES_BY_REMAINDER.get(index % RESTRICTION_MODULUS),
    )


def find_generated_product(identifier: str) -> SampleProduct | None:
    """Return the listing for `identifier`, which is an ASIN or a GTIN-14."""
    if match := re.fullmatch(rf"{ASIN_PREFIX}(\d{{7}})", identifier):
        return generate_product(int(match[1]))
    match = re.fullmatch(rf"00{UPC_PREFIX}(\d{{7}})\d", identifier)
    if match and parse_gtin(identifier):
        return generate_product(int(match[1]))
    return None
