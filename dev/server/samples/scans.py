"""The barcodes that the /dev page draws and the preview's fake camera lists."""

from dataclasses import dataclass
from typing import Literal

from dev.server.samples.catalog import SAMPLE_PRODUCTS

UPC_A_LENGTH = 12


@dataclass(frozen=True)
class SampleScan:
    code: str
    symbology: Literal["upc-a", "ean-13"]
    title: str
    state: str


def build_sample_scan(code: str, title: str, state: str) -> SampleScan:
    return SampleScan(code, "upc-a" if len(code) == UPC_A_LENGTH else "ean-13", title, state)


SAMPLE_SCANS = [
    *(
        build_sample_scan(product.codes[0], product.title, product.state)
        for product in SAMPLE_PRODUCTS.values()
    ),
    build_sample_scan("071234999996", "Unlisted product", "No listing"),
    build_sample_scan(
        "201234004998", "A store's own label", "No listing: scan the maker's barcode"
    ),
]
