"""The wire format of a catalog item. Only its `asin` is always present."""

from dataclasses import dataclass
from decimal import Decimal

from pydantic import Field

from aisleworth.core.gtin import convert_isbn10, parse_gtin
from aisleworth.integrations.amazon.wire import CamelCaseModel

PREFERRED_IMAGE_WIDTH_PX = 500
WEIGHT_PRECISION_LB = Decimal("0.0001")
UNITS_PER_POUND = {
    "pounds": Decimal(1),
    "hundredths_pounds": Decimal(100),
    "ounces": Decimal(16),
    "kilograms": Decimal("0.45359237"),
    "grams": Decimal("453.59237"),
    "milligrams": Decimal("453592.37"),
}
LENGTH_PRECISION_IN = Decimal("0.001")
UNITS_PER_INCH = {
    "inches": Decimal(1),
    "hundredths_inches": Decimal(100),
    "feet": 1 / Decimal(12),
    "millimeters": Decimal("25.4"),
    "centimeters": Decimal("2.54"),
    "meters": Decimal("0.0254"),
}


@dataclass(frozen=True)
class CatalogItem:
    asin: str
    gtins: list[str]
    title: str
    brand: str | None
    display_group: str | None
    display_group_title: str | None
    image_url: str | None
    weight_lb: Decimal | None
    rank: int | None
    package_quantity: int | None
    # The three sides of the package, longest first.
    package_sides_in: list[Decimal] | None
    parent_asin: str | None
    color: str | None
    size: str | None
    style: str | None


class _Summary(CamelCaseModel):
    item_name: str | None = None
    brand: str | None = None
    color: str | None = None
    size: str | None = None
    style: str | None = None
    item_classification: str | None = None
    package_quantity: int | None = None
    website_display_group: str | None = None
    website_display_group_name: str | None = None


class _DisplayGroupRank(CamelCaseModel):
    website_display_group: str
    title: str
    rank: int


class _SalesRanks(CamelCaseModel):
    # classificationRanks is not a fallback: a subcategory's rank can be 40 times smaller.
    display_group_ranks: list[_DisplayGroupRank] = Field(default_factory=list)


class _Image(CamelCaseModel):
    variant: str
    link: str
    width: int


class _Images(CamelCaseModel):
    images: list[_Image]


class _Measurement(CamelCaseModel):
    unit: str = ""
    value: Decimal | None = None

    def convert_value(self, divisors: dict[str, Decimal], precision: Decimal) -> Decimal | None:
        """Divide `value` by the divisor of its unit. A zero or an unlisted unit is unknown."""
        divisor = divisors.get(self.unit.lower())
        return (self.value / divisor).quantize(precision) if self.value and divisor else None


class _Measurements(CamelCaseModel):
    weight: _Measurement = _Measurement()
    length: _Measurement = _Measurement()
    width: _Measurement = _Measurement()
    height: _Measurement = _Measurement()

    @property
    def weight_lb(self) -> Decimal | None:
        return self.weight.convert_value(UNITS_PER_POUND, WEIGHT_PRECISION_LB)

    @property
    def sides_in(self) -> list[Decimal] | None:
        """Return the three sides, longest first, or None if one is unknown."""
        sides = [
            side.convert_value(UNITS_PER_INCH, LENGTH_PRECISION_IN)
            for side in (self.length, self.width, self.height)
        ]
        return sorted((side for side in sides if side), reverse=True) if all(sides) else None


class _Dimensions(CamelCaseModel):
    item: _Measurements = _Measurements()
    package: _Measurements = _Measurements()


class _Identifier(CamelCaseModel):
    identifier: str


class _Identifiers(CamelCaseModel):
    identifiers: list[_Identifier]


class _Relationship(CamelCaseModel):
    type: str
    parent_asins: list[str] | None = None
    child_asins: list[str] | None = None


class _Relationships(CamelCaseModel):
    relationships: list[_Relationship]


class ItemResponse(CamelCaseModel):
    """A catalog item. Each list has an entry per requested marketplace, so at most one."""

    asin: str
    summaries: list[_Summary] = Field(default_factory=list)
    sales_ranks: list[_SalesRanks] = Field(default_factory=list)
    images: list[_Images] = Field(default_factory=list)
    dimensions: list[_Dimensions] = Field(default_factory=list)
    identifiers: list[_Identifiers] = Field(default_factory=list)
    relationships: list[_Relationships] = Field(default_factory=list)

    @property
    def summary(self) -> _Summary:
        return next(iter(self.summaries), _Summary())

    @property
    def variations(self) -> list[_Relationship]:
        return [
            relationship
            for entry in self.relationships
            for relationship in entry.relationships
            if relationship.type == "VARIATION"
        ]

    @property
    def parent_asin(self) -> str | None:
        asins = (asin for variation in self.variations for asin in variation.parent_asins or [])
        return next(asins, None)

    @property
    def child_asins(self) -> list[str]:
        return [asin for variation in self.variations for asin in variation.child_asins or []]

    @property
    def is_variation_parent(self) -> bool:
        return bool(self.child_asins) or self.summary.item_classification == "VARIATION_PARENT"


def read_catalog_item(item: ItemResponse) -> CatalogItem:
    """Convert `item` from the wire format, with its sizes in inches and pounds."""
    summary = item.summary
    dimensions = next(iter(item.dimensions), _Dimensions())
    rank = _find_overall_rank(item)
    return CatalogItem(
        asin=item.asin,
        gtins=_read_gtins(item),
        title=summary.item_name or item.asin,
        brand=summary.brand,
        # A rank means something only in its own display group, which can differ from the item's.
        display_group=rank.website_display_group if rank else summary.website_display_group,
        display_group_title=rank.title if rank else summary.website_display_group_name,
        image_url=_select_image_url(item),
        weight_lb=dimensions.package.weight_lb or dimensions.item.weight_lb,
        rank=rank.rank if rank else None,
        package_quantity=summary.package_quantity,
        package_sides_in=dimensions.package.sides_in,
        parent_asin=item.parent_asin,
        color=summary.color,
        size=summary.size,
        style=summary.style,
    )


def _find_overall_rank(item: ItemResponse) -> _DisplayGroupRank | None:
    ranks = [rank for entry in item.sales_ranks for rank in entry.display_group_ranks]
    return next((rank for rank in ranks if rank.rank > 0), None)


def _read_gtins(item: ItemResponse) -> list[str]:
    codes = [code.identifier for entry in item.identifiers for code in entry.identifiers]
    # A book's ASIN is its ISBN-10.
    gtins = {parse_gtin(code) or convert_isbn10(code) for code in [*codes, item.asin]}
    return sorted(gtin for gtin in gtins if gtin)


def _select_image_url(item: ItemResponse) -> str | None:
    images = [image for entry in item.images for image in entry.images if image.variant == "MAIN"]
    if not images:
        return None
    return min(images, key=lambda image: abs(image.width - PREFERRED_IMAGE_WIDTH_PX)).link
