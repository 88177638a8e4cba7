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
    is_variation: bool


class _Summary(CamelCaseModel):
    item_name: str | None = None
    brand: str | None = None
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


class _Weight(CamelCaseModel):
    unit: str = ""
    value: Decimal | None = None


class _Measurements(CamelCaseModel):
    weight: _Weight = _Weight()

    @property
    def weight_lb(self) -> Decimal | None:
        units_per_pound = UNITS_PER_POUND.get(self.weight.unit.lower())
        if not self.weight.value or not units_per_pound:
            return None
        return (self.weight.value / units_per_pound).quantize(WEIGHT_PRECISION_LB)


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
    """Each list has one entry per marketplace, and every request names a single marketplace."""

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
    def is_variation_parent(self) -> bool:
        has_children = any(variation.child_asins for variation in self.variations)
        return has_children or self.summary.item_classification == "VARIATION_PARENT"


def read_catalog_item(item: ItemResponse) -> CatalogItem:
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
        is_variation=any(variation.parent_asins for variation in item.variations),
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
