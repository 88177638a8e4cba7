import asyncio
import json
import os
import sys
from pathlib import Path

import aisleworth
from tests.fixtures.app import REQUIRED_SETTINGS


async def test_sigterm_during_a_job_logs_no_error(database_url, user, link_seller):
    """Linking starts a sales import, whose first call this Amazon never answers."""
    await link_seller(user)
    connections = asyncio.Queue()
    amazon = await asyncio.start_server(
        lambda *streams: connections.put_nowait(streams), "127.0.0.1"
    )
    amazon_url = f"http://127.0.0.1:{amazon.sockets[0].getsockname()[1]}"
    settings = REQUIRED_SETTINGS | {
        "database_url": database_url,
        "amazon_api_url": amazon_url,
        "amazon_token_url": amazon_url,
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "aisleworth", "serve", "--port", "0"),
        cwd=Path(aisleworth.__file__).parents[1],
        env=os.environ | {name.upper(): value for name, value in settings.items()},
        stderr=asyncio.subprocess.PIPE,
    )

    try:
        _reader, writer = await asyncio.wait_for(connections.get(), 120)
    finally:
        process.terminate()
        _, log = await process.communicate()
        amazon.close()

    writer.close()
    assert {json.loads(line)["level"] for line in log.splitlines()} == {"info"}
