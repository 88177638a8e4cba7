"""Requests to POST /products/batch."""


async def post_batch(client, codes, **fields):
    response = await client.post("/products/batch", json={"codes": codes, **fields})
    return response.json()["results"]


async def get_first_products(client, codes, **fields):
    return [result["matches"][0]["product"] for result in await post_batch(client, codes, **fields)]


async def get_first_matches(client, codes):
    return [result["matches"][0] for result in await post_batch(client, codes)]
