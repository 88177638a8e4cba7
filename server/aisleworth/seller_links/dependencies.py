from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import bindparam, select

from aisleworth.auth.dependencies import Claims
from aisleworth.auth.models import SignIn
from aisleworth.core.errors import UnauthorizedError
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.seller_links.access import AmazonAccess, build_amazon_access
from aisleworth.seller_links.models import SellerLinkRow
from aisleworth.seller_links.throttling import Priority

# Authenticates and finds the link in one query, because every product route needs both.
_SIGN_IN_WITH_LINK = (
    select(SignIn.user_id, SellerLinkRow)
    .outerjoin(SellerLinkRow, SellerLinkRow.user_id == SignIn.user_id)
    .where(SignIn.id == bindparam("sign_in_id"))
)


async def get_amazon_client(request: Request) -> AmazonClient:
    client: AmazonClient = request.app.state.amazon_client
    return client


AmazonClientDep = Annotated[AmazonClient, Depends(get_amazon_client)]


async def get_amazon_access(client: AmazonClientDep, claims: Claims) -> AmazonAccess:
    async with client.context.autocommit_database() as session:
        result = await session.execute(_SIGN_IN_WITH_LINK, {"sign_in_id": claims.sign_in_id})
        sign_in = result.first()
    if sign_in is None:
        raise UnauthorizedError("The access token's sign-in was revoked")
    user_id, row = sign_in
    return build_amazon_access(client, user_id=user_id, row=row, priority=Priority.INTERACTIVE)


AmazonAccessDep = Annotated[AmazonAccess, Depends(get_amazon_access)]
