from tests.amazon.bodies import ASIN


async def test_product_route_rejects_a_deleted_user(linked_client):
    await linked_client.delete("/account")

    assert (await linked_client.get(f"/products/{ASIN}")).status_code == 401
