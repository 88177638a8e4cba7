import pytest

from aisleworth.catalog.rank_history.models import TrackedProductRecord
from tests.amazon.bodies import (
    ASIN,
    BOOKS_GROUP,
    UPC,
    build_asin,
    build_item,
    build_offer,
    build_reason,
)
from tests.assertions import assert_field_error
from tests.catalog.lookups.batches import get_first_products, post_batch
from tests.queries import count_rows


async def test_match_has_its_price_fees_and_restriction(amazon, linked_client):
    amazon.add_product(reasons=[build_reason("NOT_ELIGIBLE")])

    [result] = await post_batch(linked_client, [UPC])

    [match] = result["matches"]
    assert match["product"]["price"] == "25.00"
    assert match["product"]["feeEstimate"]["total"] == "6.00"
    assert match["restriction"]["status"] == "restricted"


async def test_results_follow_the_request_for_mixed_codes(amazon, client):
    amazon.add_product(build_item("B0SINGLE00", rank=10))
    amazon.add_product(build_item("B0PACK0000", rank=20))
    amazon.add_product(build_item("B0EAN00000", barcode="5901234123457"))
    expected = [
        ("5901234123457", ["B0EAN00000"]),
        ("050000463916", []),
        ("036000291452", ["B0SINGLE00", "B0PACK0000"]),
        ("B0PACK0000", ["B0PACK0000"]),
        ("0036000291452", ["B0SINGLE00", "B0PACK0000"]),
    ]

    results = await post_batch(client, [code for code, _ in expected])

    assert expected == [
        (result["code"], [match["product"]["asin"] for match in result["matches"]])
        for result in results
    ]


async def test_failed_offers_entry_leaves_only_its_price_unknown(amazon, client):
    codes = amazon.add_products(2, offers=[build_offer(18)])
    bodies = [{"errors": [{"code": "InvalidInput"}]}, {"payload": {"Offers": [build_offer(18)]}}]
    responses = [
        {"request": {"Asin": build_asin(index), "ItemCondition": "New"}, "body": body}
        for index, body in enumerate(bodies)
    ]
    amazon.override_response("getItemOffersBatch", 200, {"responses": responses})

    products = await get_first_products(client, codes)

    assert [product["price"] for product in products] == [None, "18.00"]


async def test_fee_results_are_matched_by_identifier(amazon, client):
    codes = amazon.add_products(3)
    for product, price in zip(amazon.products.values(), (10, 20, 30), strict=True):
        product.offers = [build_offer(price, IsBuyBoxWinner=True)]

    products = await get_first_products(client, codes)

    assert [product["feeEstimate"]["total"] for product in products] == ["3.75", "5.25", "6.75"]


async def test_fee_entry_is_retried_once_after_a_server_error(amazon, client):
    codes = amazon.add_products(3)
    statuses_by_product = (["ServerError"], ["ServerError", "ServerError"], ["ClientError"])
    for product, statuses in zip(amazon.products.values(), statuses_by_product, strict=True):
        product.fees_results = [{"Status": status} for status in statuses]

    products = await get_first_products(client, codes)

    assert [product["feeEstimate"] is not None for product in products] == [True, False, False]


@pytest.mark.parametrize(
    ("condition", "expected_price"), [("used_very_good", "30.00"), ("used_good", "21.00")]
)
async def test_book_condition_applies_only_to_books(amazon, client, condition, expected_price):
    offers = [
        build_offer(42, IsBuyBoxWinner=True),
        build_offer(30, subcondition="VeryGood", IsBuyBoxWinner=True),
        build_offer(21, subcondition="Good"),
    ]
    amazon.add_product(build_item("0007269706", group=BOOKS_GROUP), offers=offers)
    amazon.add_product(offers=offers)

    book, toy = await get_first_products(client, ["0007269706", ASIN], bookCondition=condition)

    assert (book["condition"], book["price"]) == (condition, expected_price)
    assert (toy["condition"], toy["price"]) == ("new", "42.00")


async def test_condition_applies_to_every_product(amazon, client):
    amazon.add_product(build_item("0007269706", group=BOOKS_GROUP))
    amazon.add_product()

    products = await get_first_products(
        client, ["0007269706", ASIN], condition="used_good", bookCondition="used_like_new"
    )

    assert [product["condition"] for product in products] == ["used_good", "used_good"]


async def test_buy_box_price_comes_with_the_offer_count_but_no_offers(amazon, client):
    codes = amazon.add_products(2, offers=[build_offer(25, IsBuyBoxWinner=True), build_offer(26)])

    product, _ = await get_first_products(client, codes)

    assert product["offerCount"] == 2
    assert product["offersStatus"] == {"fetchedAt": None, "failure": None}


@pytest.mark.parametrize(("track", "expected_count"), [(True, 2), (False, 0)])
async def test_products_are_tracked_on_request(amazon, client, context, track, expected_count):
    await post_batch(client, amazon.add_products(2), track=track)

    assert await count_rows(context, TrackedProductRecord) == expected_count


@pytest.mark.parametrize("operation", ["getMyFeesEstimates", "getListingsRestrictions"])
async def test_partial_outage_keeps_the_prices(amazon, linked_client, operation):
    amazon.override_response(operation, 500)

    products = await get_first_products(linked_client, amazon.add_products(3))

    assert [product["price"] for product in products] == ["25.00"] * 3


@pytest.mark.parametrize("codes", [[], [UPC] * 21, ["036000291453"], ["B0TEST000\0"], [12], UPC])
async def test_invalid_codes_are_rejected(client, codes):
    assert_field_error(await client.post("/products/batch", json={"codes": codes}), "codes")
