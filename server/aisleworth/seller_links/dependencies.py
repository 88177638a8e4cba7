from typing import Annotated

from fastapi import Depends, Request

from aisleworth.auth.dependencies import Claims
from aisleworth.core.context import Context
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.callers import Caller, authenticate_caller
from aisleworth.seller_links.throttling import Priority


async def get_amazon_client(request: Request) -> AmazonClient:
    client: AmazonClient = request.app.state.amazon_client
    return client


AmazonClientDep = Annotated[AmazonClient, Depends(get_amazon_client)]


async def get_caller(context: Context, claims: Claims) -> Caller:
    return await authenticate_caller(context, claims=claims)


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_amazon_access(client: AmazonClientDep, caller: CallerDep) -> AmazonAccess:
    return AmazonAccess(client, caller, Priority.INTERACTIVE)


AmazonAccessDep = Annotated[AmazonAccess, Depends(get_amazon_access)]
