import pytest

from tests.amazon.bodies import ASIN

HAZMAT_CODE = "FBA_INB_0015"
MISSING_TAX_DOCUMENTS_CODE = "FBA_INB_0037"


@pytest.fixture
def get_eligibility(amazon, client):
    async def get(*codes):
        amazon.add_product(ineligibility_codes=list(codes))
        return (await client.get(f"/products/{ASIN}/eligibility")).json()

    return get


async def test_request_is_for_the_inbound_program(amazon, get_eligibility):
    await get_eligibility()

    [request] = amazon.get_requests("getItemEligibilityPreview")
    assert request.url.params["program"] == "INBOUND"


async def test_eligible_product_has_no_reasons(get_eligibility):
    assert await get_eligibility() == {"isEligible": True, "reasons": []}


async def test_codes_with_one_meaning_give_one_reason(get_eligibility):
    eligibility = await get_eligibility(HAZMAT_CODE, "FBA_INB_0097", "FBA_INB_0051")

    assert eligibility["reasons"] == ["Dangerous goods (hazmat)", "Blocked by FBA"]


async def test_unlisted_code_is_still_ineligible(get_eligibility):
    assert await get_eligibility("FBA_INB_0096") == {"isEligible": False, "reasons": []}


async def test_unlinked_user_is_not_told_of_the_operators_account(get_eligibility):
    assert await get_eligibility(MISSING_TAX_DOCUMENTS_CODE) == {"isEligible": True, "reasons": []}


async def test_unlinked_user_is_told_the_codes_about_the_product(get_eligibility):
    eligibility = await get_eligibility(MISSING_TAX_DOCUMENTS_CODE, HAZMAT_CODE)

    assert eligibility == {"isEligible": False, "reasons": ["Dangerous goods (hazmat)"]}


@pytest.mark.usefixtures("linked_client")
async def test_linked_seller_is_told_of_their_own_account(get_eligibility):
    eligibility = await get_eligibility(MISSING_TAX_DOCUMENTS_CODE)

    assert eligibility == {"isEligible": False, "reasons": ["The seller account can't send it in"]}


@pytest.mark.usefixtures("linked_client")
async def test_revoked_seller_is_not_told_of_the_operators_account(amazon, get_eligibility):
    amazon.revoked_refresh_tokens.add("refresh-SELLER1")

    assert await get_eligibility(MISSING_TAX_DOCUMENTS_CODE) == {"isEligible": True, "reasons": []}
