import pytest

from aisleworth.app import create_scheduler
from tests.operations import OPERATIONS


async def test_only_the_listed_routes_answer_without_a_token(anonymous_client, upstream):
    upstream.route().respond(400)
    public_operations = set()

    for operation in OPERATIONS:
        response = await operation.send_request(anonymous_client, operation.build_inputs())
        if response.headers.get("WWW-Authenticate") != "Bearer":
            public_operations.add(str(operation))

    assert public_operations == {
        "GET /health",
        "GET /live",
        "GET /auth/providers",
        "GET /auth/start",
        "GET /auth/callback",
        "POST /auth/callback",
        "POST /auth/session",
        "POST /auth/refresh",
        "POST /auth/sign-out",
        "GET /seller-link/callback",
        "GET /seller-link/login",
        "POST /account/deletion-status",
    }


def test_operation_ids_are_unique():
    assert len({operation.definition["operationId"] for operation in OPERATIONS}) == len(OPERATIONS)


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev"), ("POST", "/dev/sessions")])
async def test_app_has_no_dev_route(anonymous_client, method, path):
    response = await anonymous_client.request(method, path)

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_unsupported_method_is_an_error_response(anonymous_client):
    response = await anonymous_client.put("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/items", "/missing"])
async def test_response_must_not_be_stored(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_large_response_is_compressed(client, create_item):
    for _ in range(3):
        await create_item(notes="📦" * 1000)

    response = await client.get("/items")

    assert response.headers["Content-Encoding"] == "gzip"


def test_every_job_is_scheduled(app):
    assert create_scheduler(app).get_job_names() == {
        "take_due_snapshots",
        "log_backlog",
        "process_due_price_sheets",
        "request_imports_of_new_links",
        "run_due_imports",
        "send_expiry_notices",
        "purge_expired_sign_ins",
        "purge_expired_consents",
        "purge_full_buckets",
        "purge_stale_caches",
    }
