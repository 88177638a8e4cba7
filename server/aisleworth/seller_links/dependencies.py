from typing import Annotated

from fastapi import Depends, Request

from aisleworth.auth.dependencies import Claims
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.seller_links.access import AmazonAccess, authenticate_access


async def get_amazon_client(request: Request) -> AmazonClient:
    client: AmazonClient = request.app.state.amazon_client
    return client


AmazonClientDep = Annotated[AmazonClient, Depends(get_amazon_client)]


async def get_amazon_access(client: AmazonClientDep, claims: Claims) -> AmazonAccess:
    async with client.context.autocommit_database() as session:
        return await authenticate_access(session, client, claims=claims)


AmazonAccessDep = Annotated[AmazonAccess, Depends(get_amazon_access)]
