"""Every route answers invalid input with a 4xx that names the cause, and never with a 500."""

from random import Random

import pytest

from tests.operations import OPERATIONS

SEED = 1
OVERSIZED_TEXT = "x" * 32 * 1024 * 1024


def list_field_paths(value, prefix=()):
    """Return the path of everything nested in `value`, containers included."""
    match value:
        case dict():
            children = value.items()
        case list():
            children = enumerate(value)
        case _:
            children = []
    paths = []
    for key, child in children:
        paths += [(*prefix, key), *list_field_paths(child, (*prefix, key))]
    return paths


def list_input_paths(operation):
    return [path for path in list_field_paths(operation.build_inputs()) if len(path) > 1]


def build_inputs_with_value(operation, path, value):
    inputs = container = operation.build_inputs()
    for key in path[:-1]:
        container = container[key]
    container[path[-1]] = value
    return inputs


def generate_invalid_values(random, path):
    text_with_nul = "".join(random.sample("text\x00", 5))
    # Only the body limit bounds the content of an exported file.
    overlong_texts = [] if path[-1] == "content" else ["9" * random.randint(10_000, 20_000)]
    if path[0] != "application/json":
        return [text_with_nul, *overlong_texts]
    huge_integer = 10 ** random.randint(20, 400)
    lone_surrogate = f"text{chr(random.randint(0xD800, 0xDFFF))}"
    numbers = [huge_integer, -huge_integer, 1e308, float("inf"), float("nan")]
    return [text_with_nul, lone_surrogate, [[]], *numbers, *overlong_texts]


@pytest.fixture(autouse=True)
def fail_upstream_calls(upstream):
    upstream.route().respond(400)


@pytest.mark.parametrize("operation", list(filter(list_input_paths, OPERATIONS)), ids=str)
async def test_invalid_field_is_a_422_that_names_it(client, operation):
    random = Random(SEED)
    failures = []

    for path in list_input_paths(operation):
        for value in generate_invalid_values(random, path):
            inputs = build_inputs_with_value(operation, path, value)
            response = await operation.send_request(client, inputs)
            field = ".".join(map(str, path[1:]))
            if response.status_code != 422 or not response.json()["message"].startswith(field):
                failures.append(f"{field}={value!a:.30}: {response.text:.200}")

    assert failures == []


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if "requestBody" in item.definition], ids=str
)
class TestRequestBody:
    async def test_oversized_body_is_a_413(self, client, operation):
        body_field_path = list_input_paths(operation)[-1]
        inputs = build_inputs_with_value(operation, body_field_path, OVERSIZED_TEXT)

        response = await operation.send_request(client, inputs)

        assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")

    async def test_malformed_body_is_a_validation_error(self, client, operation):
        [media_type] = operation.definition["requestBody"]["content"]
        url = operation.build_url(operation.build_inputs())

        responses = [
            await client.request(
                operation.method, url, content=content, headers={"Content-Type": media_type}
            )
            for content in (b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000)
        ]

        assert {response.json()["code"] for response in responses} == {"validation_error"}


async def test_valid_input_with_unknown_ids_and_failing_upstreams_is_never_a_500(
    create_client, create_user
):
    failures = []

    for operation in OPERATIONS:
        client = await create_client(await create_user())
        response = await operation.send_request(client, operation.build_inputs())
        if response.status_code == 500:
            failures.append(str(operation))

    assert failures == []
