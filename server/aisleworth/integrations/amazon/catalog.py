"""searchCatalogItems and getCatalogItem. Variation parents cannot be sold and are left out."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from pydantic import OnErrorOmit

from aisleworth.core.gtin import GTIN14_LENGTH, remove_gtin_padding
from aisleworth.integrations.amazon.catalog_items import (
    CatalogItem,
    ItemResponse,
    read_catalog_item,
)
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.operations import (
    GET_CATALOG_ITEM,
    MAX_BATCH_SIZE,
    SEARCH_CATALOG_ITEMS,
    AmazonApi,
    ApiRequest,
    split_into_batches,
)
from aisleworth.integrations.amazon.wire import CamelCaseModel
from aisleworth.integrations.transport import parse_response

ITEMS_PATH = "/catalog/2022-04-01/items"
INCLUDED_DATA = "summaries,salesRanks,images,dimensions,identifiers,relationships"
IDENTIFIERS_TYPES_BY_LENGTH = {8: "EAN", 12: "UPC", 13: "EAN", 14: "GTIN"}
ISBN_GTIN14_PREFIXES = ("0978", "0979")


@dataclass(frozen=True)
class CatalogPage:
    items: list[CatalogItem]
    next_page_token: str | None


class _Pagination(CamelCaseModel):
    next_token: str | None = None


class _SearchResponse(CamelCaseModel):
    # One malformed item must not fail the rest of its batch.
    items: list[OnErrorOmit[ItemResponse]]
    pagination: _Pagination = _Pagination()


async def search_by_keywords(api: AmazonApi, keywords: str, page_token: str | None) -> CatalogPage:
    # Amazon would read commas as separators in a list of at most 20 keywords.
    return await _fetch_page(api, {"keywords": keywords.replace(",", " ")}, page_token)


async def fetch_items(api: AmazonApi, codes: Sequence[str]) -> list[CatalogItem]:
    """Return the items that match any of `codes` (GTIN-14s or ASINs), in no particular order."""
    identifiers_by_type = defaultdict(list)
    for code in codes:
        identifiers_type, identifier = _convert_to_identifier(code)
        identifiers_by_type[identifiers_type].append(identifier)

    items: list[CatalogItem] = []
    for identifiers_type, identifiers in identifiers_by_type.items():
        for batch in split_into_batches(identifiers):
            if identifiers_type == "ASIN" and len(batch) == 1:
                items += await _fetch_by_asin(api, batch[0])
            else:
                items += await _search_by_identifiers(api, identifiers_type, batch)
    return list({item.asin: item for item in items}.values())


def _convert_to_identifier(code: str) -> tuple[str, str]:
    if len(code) != GTIN14_LENGTH:
        return "ASIN", code
    barcode = remove_gtin_padding(code)
    if code.startswith(ISBN_GTIN14_PREFIXES):
        return "ISBN", barcode
    return IDENTIFIERS_TYPES_BY_LENGTH[len(barcode)], barcode


async def _fetch_by_asin(api: AmazonApi, asin: str) -> list[CatalogItem]:
    request = ApiRequest(GET_CATALOG_ITEM, f"{ITEMS_PATH}/{asin}", _build_base_query(api))
    try:
        body = await api.send_request(request)
    except RequestRejectedError:
        return []
    return _read_sellable_items([parse_response(ItemResponse, body)])


async def _search_by_identifiers(
    api: AmazonApi, identifiers_type: str, identifiers: Sequence[str]
) -> list[CatalogItem]:
    criteria = {"identifiersType": identifiers_type, "identifiers": ",".join(identifiers)}
    page = await _fetch_page(api, criteria, page_token=None)
    items = list(page.items)
    while page.next_page_token:
        page = await _fetch_page(api, criteria, page.next_page_token)
        items += page.items
    return items


async def _fetch_page(
    api: AmazonApi, criteria: dict[str, str], page_token: str | None
) -> CatalogPage:
    query = _build_base_query(api) | criteria | {"pageSize": str(MAX_BATCH_SIZE)}
    if page_token:
        query["pageToken"] = page_token
    body = await api.send_request(ApiRequest(SEARCH_CATALOG_ITEMS, ITEMS_PATH, query))
    response = parse_response(_SearchResponse, body)
    return CatalogPage(_read_sellable_items(response.items), response.pagination.next_token)


def _build_base_query(api: AmazonApi) -> dict[str, str]:
    return {"marketplaceIds": api.marketplace_id, "includedData": INCLUDED_DATA}


def _read_sellable_items(items: Iterable[ItemResponse]) -> list[CatalogItem]:
    return [read_catalog_item(item) for item in items if not item.is_variation_parent]
