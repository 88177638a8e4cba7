"""searchCatalogItems and getCatalogItem. Variation parents cannot be sold and are left out."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum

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
)
from aisleworth.integrations.amazon.wire import CamelCaseModel
from aisleworth.integrations.transport import parse_response

ITEMS_PATH = "/catalog/2022-04-01/items"
INCLUDED_DATA = "summaries,salesRanks,images,dimensions,identifiers,relationships"
ISBN_GTIN14_PREFIXES = ("0978", "0979")


class IdentifierType(StrEnum):
    ASIN = "ASIN"
    EAN = "EAN"
    GTIN = "GTIN"
    ISBN = "ISBN"
    UPC = "UPC"


IDENTIFIER_TYPES_BY_LENGTH = {
    8: IdentifierType.EAN,
    12: IdentifierType.UPC,
    13: IdentifierType.EAN,
    14: IdentifierType.GTIN,
}


@dataclass(frozen=True)
class CatalogPage:
    items: list[CatalogItem]
    next_page_token: str | None


class _Pagination(CamelCaseModel):
    next_token: str | None = None


class _SearchResponse(CamelCaseModel):
    # One malformed item must not fail the rest of its batch.
    items: list[OnErrorOmit[ItemResponse]]
    number_of_results: int = 0
    pagination: _Pagination = _Pagination()


def get_identifier_type(code: str) -> IdentifierType:
    """Return the type under which Amazon finds `code`, a GTIN-14 or an ASIN."""
    if len(code) != GTIN14_LENGTH:
        return IdentifierType.ASIN
    if code.startswith(ISBN_GTIN14_PREFIXES):
        return IdentifierType.ISBN
    return IDENTIFIER_TYPES_BY_LENGTH[len(remove_gtin_padding(code))]


async def search_by_keywords(api: AmazonApi, keywords: str, page_token: str | None) -> CatalogPage:
    # Amazon would read commas as separators in a list of at most 20 keywords.
    page = await _fetch_page(api, {"keywords": keywords.replace(",", " ")}, page_token)
    return CatalogPage(_read_sellable_items(page.items), page.pagination.next_token)


async def fetch_items(api: AmazonApi, codes: Sequence[str]) -> dict[str, list[CatalogItem]]:
    """Return the items that each of `codes` matches: up to 20 codes of one `IdentifierType`."""
    items = {item.asin: item for item in _read_sellable_items(await _search_by_codes(api, codes))}
    # Amazon does not say which requested code an item matched.
    return {
        code: [item for item in items.values() if code == item.asin or code in item.gtins]
        for code in codes
    }


async def fetch_items_by_asin(api: AmazonApi, asin: str) -> list[CatalogItem]:
    """Return the item of `asin`, or an empty list if there is no sellable one."""
    item = await _fetch_item(api, asin)
    return _read_sellable_items([item] if item else [])


async def fetch_child_asins(api: AmazonApi, parent_asin: str) -> list[str]:
    """Return the ASINs of the variations of `parent_asin`."""
    parent = await _fetch_item(api, parent_asin)
    return parent.child_asins if parent else []


async def _fetch_item(api: AmazonApi, asin: str) -> ItemResponse | None:
    request = ApiRequest(GET_CATALOG_ITEM, f"{ITEMS_PATH}/{asin}", _build_base_query(api))
    try:
        return parse_response(ItemResponse, await api.send_request(request))
    except RequestRejectedError:
        return None


async def _search_by_codes(api: AmazonApi, codes: Sequence[str]) -> list[ItemResponse]:
    identifier_type = get_identifier_type(codes[0])
    is_asin = identifier_type is IdentifierType.ASIN
    identifiers = codes if is_asin else [remove_gtin_padding(code) for code in codes]
    criteria = {"identifiersType": identifier_type, "identifiers": ",".join(identifiers)}
    page = await _fetch_page(api, criteria, page_token=None)
    items = list(page.items)
    while page.pagination.next_token:
        page = await _fetch_page(api, criteria, page.pagination.next_token)
        items += page.items

    # Amazon can truncate the results without a page token. Request each half separately then.
    if len(items) < page.number_of_results and len(codes) > 1:
        middle_index = len(codes) // 2
        items = await _search_by_codes(api, codes[:middle_index])
        items += await _search_by_codes(api, codes[middle_index:])
    return items


async def _fetch_page(
    api: AmazonApi, criteria: dict[str, str], page_token: str | None
) -> _SearchResponse:
    query = _build_base_query(api) | criteria | {"pageSize": str(MAX_BATCH_SIZE)}
    if page_token:
        query["pageToken"] = page_token
    body = await api.send_request(ApiRequest(SEARCH_CATALOG_ITEMS, ITEMS_PATH, query))
    return parse_response(_SearchResponse, body)


def _build_base_query(api: AmazonApi) -> dict[str, str]:
    return {"marketplaceIds": api.marketplace_id, "includedData": INCLUDED_DATA}


def _read_sellable_items(items: Iterable[ItemResponse]) -> list[CatalogItem]:
    return [read_catalog_item(item) for item in items if not item.is_variation_parent]
