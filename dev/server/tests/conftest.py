import httpx
import pytest

from dev.server.app import create_dev_app
from dev.server.settings import DevAddresses


@pytest.fixture
async def dev_client(settings):
    app = create_dev_app(settings, DevAddresses(preview_port=8080))
    yield httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=settings.public_url)
    await app.state.context.close()


@pytest.fixture
def sign_in(dev_client):
    async def create_session(email, **fields):
        response = await dev_client.post("/dev/sessions", json={"email": email, **fields})
        dev_client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"

    return create_session
