import pytest

CHUNK = b" " * 300_000


async def post_ten_chunks(client, path, headers):
    """Return the status code, and how many chunks of the body the server read."""
    chunk_count = 0

    async def generate_body():
        nonlocal chunk_count
        for _ in range(10):
            chunk_count += 1
            yield CHUNK

    response = await client.post(path, content=generate_body(), headers=headers)
    return response.status_code, chunk_count


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [({"Content-Length": "3000000"}, 0), ({}, 4)],
    ids=["declared length", "chunked"],
)
async def test_reading_stops_as_soon_as_the_excess_is_known(client, headers, expected_chunk_count):
    assert await post_ten_chunks(client, "/lists", headers) == (413, expected_chunk_count)


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/exports/email", "application/json"), ("/price-sheets", "multipart/form-data; boundary=a")],
)
@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [
        ({"Content-Length": "3000000"}, 0),
        ({"Content-Length": "3000000", "Authorization": "Bearer invalid"}, 0),
        ({}, 1),
    ],
    ids=["no token", "invalid token", "chunked"],
)
async def test_large_body_is_not_read_without_a_valid_token(
    anonymous_client, path, content_type, headers, expected_chunk_count
):
    result = await post_ten_chunks(anonymous_client, path, headers | {"Content-Type": content_type})

    assert result == (401, expected_chunk_count)


async def test_refusal_states_the_limit(client):
    response = await client.post("/lists", content=CHUNK * 4)

    assert response.json()["message"] == "The request body exceeds 1 MB"
