from uuid import uuid4

from aisleworth.core.gtin import parse_gtin
from dev.server.samples.catalog import find_products_by_code
from dev.server.samples.generated_products import generate_product
from dev.server.samples.scans import SAMPLE_SCANS
from dev.server.seed import seed_database


def test_sample_codes_have_valid_check_digits():
    assert [scan.code for scan in SAMPLE_SCANS if parse_gtin(scan.code) is None] == []


def test_generated_code_has_one_listing():
    assert [product.asin for product in find_products_by_code("099900000036")] == ["B0G0000003"]


def test_fifteen_percent_of_generated_products_have_no_buy_box():
    assert sum(not generate_product(index).has_buy_box for index in range(100)) == 15


async def test_repeated_seed_keeps_the_users_lists(settings, dev_client, sign_in):
    await seed_database(settings)
    await sign_in("linked@example.com")
    seeded_lists = (await dev_client.get("/lists")).json()["lists"]

    await seed_database(settings)

    assert len(seeded_lists) == 17
    assert (await dev_client.get("/lists")).json()["lists"] == seeded_lists


async def test_seed_adds_the_sample_year_to_a_user_who_has_lists(settings, dev_client, sign_in):
    await sign_in("linked@example.com")
    await dev_client.post("/lists", json={"id": str(uuid4()), "name": "Saturday"})

    await seed_database(settings)

    assert len((await dev_client.get("/lists")).json()["lists"]) == 13
    assert (await dev_client.get("/account")).json()["sellerLink"]["sellerId"].startswith("ASAMPLE")


async def test_product_image_can_be_cached(dev_client):
    response = await dev_client.get("/dev/images/box/2563EB.png")

    assert response.headers["Cache-Control"] == "max-age=86400"
