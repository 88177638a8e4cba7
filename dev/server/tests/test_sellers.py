from datetime import date

import pytest

from dev.server.sellers.sample_year import build_seller_id, create_account

SALE = {"email": "seller@example.com", "asin": "B0DEMO0001", "price": "25.00"}


def test_sample_year_is_the_same_after_a_restart():
    seller_id = build_seller_id(date(2027, 1, 9))

    account = create_account(seller_id)

    assert len(account.events) > 2000
    assert create_account(seller_id) == account


async def test_sale_needs_a_linked_seller(dev_client):
    response = await dev_client.post("/dev/sales", json=SALE)

    assert response.json()["code"] == "seller_link_required"


@pytest.mark.parametrize(
    ("path", "fields"), [("/dev/sales", {"asin": "B0MISSING0"}), ("/dev/refunds", {"orderId": "1"})]
)
async def test_unknown_product_or_order_is_a_404(dev_client, sign_in, path, fields):
    await sign_in("seller@example.com", linkedMarketplaceId="ATVPDKIKX0DER")

    response = await dev_client.post(path, json=SALE | fields)

    assert response.status_code == 404
