import pytest

from tests.amazon.bodies import ASIN


@pytest.fixture
def get_eligibility(amazon, upstream, client):
    amazon.add_product()

    async def get(**payload):
        upstream.get(
            "https://amazon.test/fba/inbound/v1/eligibility/itemPreview",
            params={"asin": ASIN, "program": "INBOUND"},
        ).respond(json={"payload": payload})
        return (await client.get(f"/products/{ASIN}/eligibility")).json()

    return get


async def test_eligible_product_has_no_reasons(get_eligibility):
    assert await get_eligibility(isEligibleForProgram=True) == {"isEligible": True, "reasons": []}


async def test_codes_with_one_meaning_give_one_reason(get_eligibility):
    codes = ["FBA_INB_0015", "FBA_INB_0097", "FBA_INB_0051"]

    eligibility = await get_eligibility(isEligibleForProgram=False, ineligibilityReasonList=codes)

    assert eligibility["reasons"] == ["Dangerous goods (hazmat)", "Blocked by FBA"]


async def test_unlisted_code_is_still_ineligible(get_eligibility):
    codes = ["FBA_INB_0096"]

    eligibility = await get_eligibility(isEligibleForProgram=False, ineligibilityReasonList=codes)

    assert eligibility == {"isEligible": False, "reasons": []}
