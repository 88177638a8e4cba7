"""Lookups over the sample and generated listings."""

import re
import tomllib
from pathlib import Path

from aisleworth.core.gtin import GTIN14_LENGTH
from dev.server.samples.generated_products import find_generated_product, generate_product
from dev.server.samples.product import SampleProduct

# Enough for three pages of results for the keyword "everyday".
SEARCHABLE_GENERATED_PRODUCT_COUNT = 50


def load_sample_products() -> dict[str, SampleProduct]:
    tables = tomllib.loads(Path(__file__).with_name("products.toml").read_text(encoding="utf-8"))
    return {asin: SampleProduct(asin=asin, **fields) for asin, fields in tables.items()}


SAMPLE_PRODUCTS = load_sample_products()
SEARCHABLE_PRODUCTS = [
    *SAMPLE_PRODUCTS.values(),
    *(generate_product(index) for index in range(SEARCHABLE_GENERATED_PRODUCT_COUNT)),
]


def find_product_by_asin(asin: str) -> SampleProduct | None:
    return SAMPLE_PRODUCTS.get(asin) or find_generated_product(asin)


def find_child_asins(parent_asin: str) -> list[str]:
    return [
        asin
        for asin, product in SAMPLE_PRODUCTS.items()
        if product.variation and product.variation.parent_asin == parent_asin
    ]


def find_products_by_code(code: str) -> list[SampleProduct]:
    gtin = code.zfill(GTIN14_LENGTH)
    if generated_product := find_generated_product(gtin):
        return [generated_product]
    return [
        product
        for product in SAMPLE_PRODUCTS.values()
        if any(product_code.zfill(GTIN14_LENGTH) == gtin for product_code in product.codes)
    ]


def search_products(query: str) -> list[SampleProduct]:
    """Return the listings whose title contains every word of `query`."""
    words = re.findall(r"\w+", query.casefold())
    return [
        product
        for product in SEARCHABLE_PRODUCTS
        if words and all(word in product.title.casefold() for word in words)
    ]
