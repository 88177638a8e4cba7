import pytest


@pytest.fixture
def settings_overrides():
    """A user's share is 15 calls, which is two summaries."""
    return {"ebay_daily_call_limit": 100}


@pytest.fixture
async def exhausted_share(get_summary):
    for asin in ("B00FIRST01", "B00SECOND2"):
        (await get_summary(asin=asin)).raise_for_status()


async def test_linked_and_unlinked_users_share_a_cached_summary(
    get_summary, search_route, link_seller, user, other_client
):
    await link_seller(user)
    await get_summary()

    response = await get_summary(client=other_client)

    assert response.json()["lowPrice"] == "20.00"
    assert search_route.call_count == 1


async def test_used_grades_share_a_summary_apart_from_new(get_summary, search_route):
    for condition in ("new", "used_good", "used_like_new"):
        (await get_summary(condition=condition)).raise_for_status()

    assert search_route.call_count == 2


@pytest.mark.usefixtures("exhausted_share")
async def test_user_past_their_share_is_refused_without_a_call(get_summary, search_route):
    response = await get_summary()

    assert response.status_code == 429
    assert search_route.call_count == 2


@pytest.mark.usefixtures("exhausted_share")
async def test_user_past_their_share_still_gets_cached_summaries(get_summary):
    assert (await get_summary(asin="B00FIRST01")).status_code == 200


@pytest.mark.usefixtures("exhausted_share")
async def test_each_user_has_their_own_share(get_summary, other_client):
    assert (await get_summary(client=other_client)).status_code == 200
