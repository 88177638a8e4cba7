import pytest

from tests.fixtures.database import build_database_url


async def test_health_is_ok_without_a_token(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize(
    "settings_overrides", [{"database_url": build_database_url("aisleworth_test_missing")}]
)
async def test_health_is_503_when_the_database_is_unreachable(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
