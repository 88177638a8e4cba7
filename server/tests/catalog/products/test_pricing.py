import pytest

from tests.amazon.bodies import ASIN, build_offer, build_summary_price

BOOK_OFFERS = [
    build_offer(42, IsBuyBoxWinner=True),
    build_offer(30, subcondition="very_good", IsBuyBoxWinner=True),
    build_offer(28, subcondition="very_good"),
    build_offer(21, subcondition="good"),
    build_offer(15, shipping=3.99, subcondition="good"),
    build_offer(12, subcondition="acceptable"),
]


@pytest.fixture
def get_detail(amazon, client):
    async def get(condition="new", **fields):
        amazon.add_product(**fields)
        return (await client.get(f"/products/{ASIN}", params={"condition": condition})).json()

    return get


async def test_price_is_the_landed_buy_box(get_detail):
    offers = [build_offer(19), build_offer(20, shipping=4.99, IsBuyBoxWinner=True)]

    detail = await get_detail(offers=offers)

    assert (detail["price"], detail["priceSource"]) == ("24.99", "buy_box")


async def test_price_without_a_new_buy_box_is_the_lowest_new_price(get_detail):
    summary = {
        "BuyBoxPrices": [build_summary_price(9, condition="used")],
        "LowestPrices": [
            build_summary_price(8, condition="collectible"),
            build_summary_price(15, shipping=5),
            build_summary_price(18),
        ],
    }

    detail = await get_detail(offers=[], offers_summary=summary)

    assert (detail["price"], detail["priceSource"]) == ("18.00", "lowest")


async def test_product_without_offers_has_no_price_and_no_fees(get_detail):
    detail = await get_detail(offers=[])

    assert (detail["price"], detail["priceSource"], detail["feeEstimate"]) == (None, None, None)


@pytest.mark.parametrize(
    ("condition", "expected"),
    [
        ("used_very_good", ("30.00", "buy_box")),
        ("used_good", ("18.99", "lowest")),
        ("used_acceptable", ("12.00", "lowest")),
    ],
)
async def test_used_grade_is_priced_from_its_own_offers(get_detail, condition, expected):
    detail = await get_detail(condition, offers=BOOK_OFFERS)

    assert (detail["price"], detail["priceSource"]) == expected


async def test_used_grade_without_offers_gets_the_lowest_used_price_and_its_grade(get_detail):
    detail = await get_detail("used_like_new", offers=BOOK_OFFERS)

    assert (detail["price"], detail["priceCondition"]) == ("12.00", "used_acceptable")


async def test_buy_box_without_a_price_takes_that_of_the_winning_offer(get_detail):
    offers = [build_offer(19), build_offer(21.5, IsBuyBoxWinner=True)]

    detail = await get_detail(offers=offers, offers_summary={"BuyBoxPrices": [{"condition": ""}]})

    assert (detail["price"], detail["priceSource"]) == ("21.50", "buy_box")


async def test_used_grade_is_never_priced_as_new(get_detail):
    detail = await get_detail("used_good", offers=[build_offer(42, IsBuyBoxWinner=True)])

    assert detail["price"] is None


async def test_used_grades_share_one_offers_call(amazon, get_detail):
    await get_detail("used_good", offers=BOOK_OFFERS)
    await get_detail("used_very_good", offers=BOOK_OFFERS)

    assert len(amazon.get_requests("getItemOffers")) == 1


async def test_offer_counts_cover_only_the_requested_condition(get_detail):
    counts = [
        {"condition": "new", "fulfillmentChannel": "Amazon", "OfferCount": 5},
        {"condition": "new", "fulfillmentChannel": "Merchant", "OfferCount": 4},
        {"condition": "used", "fulfillmentChannel": "Amazon", "OfferCount": 30},
    ]

    summary = (await get_detail(offers_summary={"NumberOfOffers": counts}))["offerSummary"]

    assert (summary["offerCount"], summary["fbaOfferCount"]) == (9, 5)


async def test_offers_are_sorted_by_landed_price(get_detail):
    detail = await get_detail(offers=[build_offer(18, shipping=5), build_offer(20)])

    assert [offer["price"] for offer in detail["offerSummary"]["offers"]] == ["20.00", "23.00"]


@pytest.mark.parametrize(("seller_id", "expected"), [("ATVPDKIKX0DER", True), ("A1OTHER", False)])
async def test_amazon_is_recognized_by_its_seller_id(get_detail, seller_id, expected):
    detail = await get_detail(offers=[build_offer(20, SellerId=seller_id)])

    assert detail["offerSummary"]["isSoldByAmazon"] is expected


@pytest.mark.parametrize(("count", "rating", "expected"), [(120, 98.0, 98), (0, 0.0, None)])
async def test_positive_percent_needs_feedback(get_detail, count, rating, expected):
    feedback = {"FeedbackCount": count, "SellerPositiveFeedbackRating": rating}

    detail = await get_detail(offers=[build_offer(20, SellerFeedbackRating=feedback)])

    assert detail["offerSummary"]["offers"][0]["positiveFeedbackPercent"] == expected
