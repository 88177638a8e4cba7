"""Catalog Items API 2022-04-01."""

from typing import Annotated, Literal

from fastapi import APIRouter, Query
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dev.server.fake_amazon.gateway import (
    MAX_BATCH_SIZE,
    AmazonError,
    InvalidInputError,
    get_marketplace,
    split_identifiers,
)
from dev.server.samples.catalog import (
    find_child_asins,
    find_product_by_asin,
    find_products_by_code,
    search_products,
)
from dev.server.samples.images import IMAGE_SIZE_PX
from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.samples.product import CATEGORIES, SampleProduct
from dev.server.state import DevStateDep
from dev.server.upstream import JsonObject

OUNCES_PER_POUND = 16
# Every listing has this subcategory rank, which the server must never use as the overall rank.
SUBCATEGORY_RANK = 42

router = APIRouter(prefix="/catalog/2022-04-01/items")


class ItemQuery(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    marketplace_ids: str
    included_data: str = "summaries"


class SearchQuery(ItemQuery):
    identifiers: str | None = None
    identifiers_type: Literal["ASIN", "EAN", "GTIN", "ISBN", "UPC"] | None = None
    keywords: str | None = None
    page_size: int = Field(default=10, ge=1, le=MAX_BATCH_SIZE)
    page_token: str = "0"


@router.get("", operation_id="searchCatalogItems")
async def search_items(query: Annotated[SearchQuery, Query()], state: DevStateDep) -> JsonObject:
    products = find_matching_products(query)
    if not query.page_token.isdecimal():
        raise InvalidInputError("Invalid pageToken.")
    start_index = int(query.page_token)
    end_index = start_index + query.page_size
    page = products[start_index:end_index]
    body: JsonObject = {
        "numberOfResults": len(products),
        "items": [serialize_item(product, query, state.public_url) for product in page],
    }
    if end_index < len(products):
        body["pagination"] = {"nextToken": str(end_index)}
    return body


@router.get("/{asin}", operation_id="getCatalogItem")
async def get_item(
    asin: str, query: Annotated[ItemQuery, Query()], state: DevStateDep
) -> JsonObject:
    if child_asins := find_child_asins(asin):
        return serialize_variation_parent(asin, child_asins, query)
    product = find_product_by_asin(asin)
    if product is None:
        message = f"Requested item, {asin}, not found in marketplace(s) {query.marketplace_ids}."
        raise AmazonError(404, "NOT_FOUND", message)
    return serialize_item(product, query, state.public_url)


def find_matching_products(query: SearchQuery) -> list[SampleProduct]:
    if query.keywords and not query.identifiers:
        return search_products(query.keywords)
    if query.keywords or not query.identifiers or not query.identifiers_type:
        raise InvalidInputError("Provide either keywords, or identifiers and identifiersType.")
    identifiers = split_identifiers(query.identifiers)
    if query.identifiers_type == "ASIN":
        return [product for asin in identifiers if (product := find_product_by_asin(asin))]
    products_by_asin = {
        product.asin: product for code in identifiers for product in find_products_by_code(code)
    }
    return list(products_by_asin.values())


def serialize_item(product: SampleProduct, query: ItemQuery, public_url: str) -> JsonObject:
    marketplace = get_marketplace(query.marketplace_ids)
    data_sets = {
        "summaries": serialize_summary(product),
        "salesRanks": serialize_sales_ranks(product, marketplace),
        "images": serialize_images(product, public_url),
        "dimensions": serialize_dimensions(product),
        "identifiers": serialize_identifiers(product),
        "relationships": serialize_relationships(product),
    }
    item: JsonObject = {"asin": product.asin}
    for name in query.included_data.split(","):
        item[name] = [{"marketplaceId": marketplace.id, **data_sets[name]}]
    return item


def serialize_variation_parent(asin: str, child_asins: list[str], query: ItemQuery) -> JsonObject:
    marketplace = {"marketplaceId": get_marketplace(query.marketplace_ids).id}
    relationship = {"type": "VARIATION", "childAsins": child_asins}
    return {
        "asin": asin,
        "summaries": [{**marketplace, "itemClassification": "VARIATION_PARENT"}],
        "relationships": [{**marketplace, "relationships": [relationship]}],
    }


def serialize_summary(product: SampleProduct) -> JsonObject:
    summary: JsonObject = {
        "itemName": product.title,
        "itemClassification": "BASE_PRODUCT",
        "packageQuantity": product.package_quantity,
        "websiteDisplayGroup": CATEGORIES[product.category].display_group,
        "websiteDisplayGroupName": product.category,
    }
    if product.brand is not None:
        summary["brand"] = product.brand
    if product.variation:
        summary |= product.variation.model_dump(exclude={"parent_asin"}, exclude_none=True)
    return summary


def serialize_sales_ranks(product: SampleProduct, marketplace: SampleMarketplace) -> JsonObject:
    display_group_ranks = []
    if product.rank is not None:
        display_group_ranks.append(
            {
                "websiteDisplayGroup": CATEGORIES[product.category].display_group,
                "title": product.category,
                "rank": marketplace.convert_rank(product.rank),
            }
        )
    return {
        "classificationRanks": [
            {"classificationId": "1000", "title": "Gift Ideas", "rank": SUBCATEGORY_RANK}
        ],
        "displayGroupRanks": display_group_ranks,
    }


def serialize_images(product: SampleProduct, public_url: str) -> JsonObject:
    image_url = product.get_image_url(public_url)
    if image_url is None:
        return {"images": []}
    image = {"variant": "MAIN", "link": image_url, "height": IMAGE_SIZE_PX, "width": IMAGE_SIZE_PX}
    return {"images": [image]}


def serialize_dimensions(product: SampleProduct) -> JsonObject:
    if product.weight_lb is None:
        return {}
    weight = {"unit": "ounces", "value": float(product.weight_lb * OUNCES_PER_POUND)}
    sides = {
        name: {"unit": "inches", "value": side}
        for name, side in zip(("length", "width", "height"), product.package_sides_in, strict=True)
    }
    return {"package": {"weight": weight, **sides}}


def serialize_identifiers(product: SampleProduct) -> JsonObject:
    eans = [{"identifierType": "EAN", "identifier": code.zfill(13)} for code in product.codes]
    upcs = [
        {"identifierType": "UPC", "identifier": code} for code in product.codes if len(code) == 12
    ]
    return {"identifiers": eans + upcs}


def serialize_relationships(product: SampleProduct) -> JsonObject:
    if product.variation is None:
        return {"relationships": []}
    relationship = {"type": "VARIATION", "parentAsins": [product.variation.parent_asin]}
    return {"relationships": [relationship]}
