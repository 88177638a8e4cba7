import asyncio
import json

from tests.fixtures.servers import start_server_process


async def test_sigterm_during_a_job_logs_no_error(database_url, user, link_seller):
    """Linking starts a sales import, whose first call this Amazon never answers."""
    await link_seller(user)
    connections = asyncio.Queue()
    amazon = await asyncio.start_server(
        lambda *streams: connections.put_nowait(streams), "127.0.0.1"
    )
    amazon_port = amazon.sockets[0].getsockname()[1]
    process = await start_server_process(database_url, amazon_port, stderr=asyncio.subprocess.PIPE)

    try:
        _reader, writer = await asyncio.wait_for(connections.get(), 120)
    finally:
        process.terminate()
        _, log = await process.communicate()
        amazon.close()

    writer.close()
    assert {json.loads(line)["level"] for line in log.splitlines()} == {"info"}
