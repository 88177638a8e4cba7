import pytest

from tests.fixtures.buy_lists import EARLIER, LATER, request_json

COST_EDIT = {"buyCost": "7.00", "profitPerUnit": "10.00", "updatedAt": EARLIER}
PRICE_EDIT = {"listPrice": "40.00", "profitPerUnit": "19.75", "updatedAt": LATER}


@pytest.fixture
def save_estimate(client):
    async def save(item, **overrides):
        body = {"estimates": [item | overrides]}
        return (await request_json(client, "POST", "/items/estimates", body))["items"][0]

    return save


@pytest.mark.parametrize("edits", [(COST_EDIT, PRICE_EDIT), (PRICE_EDIT, COST_EDIT)])
class TestEditsFromTwoPhones:
    async def test_buy_cost_and_list_price_both_survive(self, update_item, edits):
        for edit in edits:
            item = await update_item(**edit)

        assert (item["buyCost"], item["listPrice"]) == ("7.00", "40.00")

    async def test_neither_profit_is_kept(self, update_item, edits):
        for edit in edits:
            item = await update_item(**edit)

        assert item["profitPerUnit"] is None


async def test_profit_written_with_every_changed_input_is_kept(update_item):
    assert (await update_item(**COST_EDIT))["profitPerUnit"] == "10.00"


async def test_changing_the_channel_clears_the_profit(update_item):
    assert (await update_item(fulfillmentChannel="merchant"))["profitPerUnit"] is None


async def test_weight_without_unit_costs_clears_the_stored_ones(update_item):
    assert (await update_item(weightLb="3"))["unitCosts"] is None


async def test_estimate_sets_the_profit(update_item, save_estimate):
    item = await update_item(buyCost="7.00")

    assert (await save_estimate(item, profitPerUnit="10.00"))["profitPerUnit"] == "10.00"


async def test_estimated_profit_survives_an_edit_of_another_field(update_item, save_estimate):
    await save_estimate(await update_item(buyCost="7.00"), profitPerUnit="10.00")

    assert (await update_item(notes="Dented box"))["profitPerUnit"] == "10.00"


async def test_estimate_for_an_earlier_revision_is_ignored(item, update_item, save_estimate):
    edited_item = await update_item(buyCost="7.00")

    assert await save_estimate(item) == edited_item


async def test_offline_edit_made_before_an_estimate_wins(item, update_item, save_estimate):
    await save_estimate(item, weightLb="2")

    assert (await update_item(weightLb="3", updatedAt=EARLIER))["weightLb"] == "3"


async def test_estimate_sets_a_list_price_that_was_never_entered(create_item, save_estimate):
    item = await create_item(listPrice=None)

    assert (await save_estimate(item, listPrice="25.00"))["listPrice"] == "25.00"


async def test_estimate_does_not_set_a_list_price_that_the_user_cleared(update_item, save_estimate):
    item = await update_item(listPrice=None)

    assert (await save_estimate(item, listPrice="25.00"))["listPrice"] is None
