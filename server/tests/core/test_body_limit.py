import pytest

CHUNK = b" " * 300_000


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [({"Content-Length": "3000000"}, 0), ({}, 4)],
    ids=["declared length", "chunked"],
)
async def test_reading_stops_as_soon_as_the_excess_is_known(client, headers, expected_chunk_count):
    chunk_count = 0

    async def generate_body():
        nonlocal chunk_count
        for _ in range(10):
            chunk_count += 1
            yield CHUNK

    await client.post("/lists", content=generate_body(), headers=headers)

    assert chunk_count == expected_chunk_count


async def test_refusal_states_the_limit(client):
    response = await client.post("/lists", content=CHUNK * 4)

    assert response.json()["message"] == "The request body exceeds 1 MB"
