"""Reads where an a.co or amzn.to link redirects to."""

import re

from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.integrations.transport import send_http_request

SHORT_LINK_PATTERN = r"(?i)^https?://(a\.co|amzn\.to)(/[a-z0-9/_-]{1,100})$"
# An amzn.to link can redirect to an a.co link.
MAX_REDIRECT_COUNT = 3


async def fetch_link_target(context: AppContext, url: str) -> str | None:
    """Return the first URL in the redirects of `url` that is no short link, without requesting it.

    Returns None if the link is unknown.
    """
    settings = context.settings
    base_urls = {"a.co": settings.amazon_a_co_url, "amzn.to": settings.amazon_amzn_to_url}
    for _ in range(MAX_REDIRECT_COUNT):
        match = re.fullmatch(SHORT_LINK_PATTERN, url)
        if match is None:
            return url
        host, path = match.groups()
        request = context.http_client.build_request("GET", base_urls[host.lower()] + path)
        response = await send_http_request(context, request)
        if response.is_server_error:
            raise UpstreamUnavailableError(f"{host} answered HTTP {response.status_code}")
        if not response.has_redirect_location:
            return None
        url = response.headers["Location"]
    return None
