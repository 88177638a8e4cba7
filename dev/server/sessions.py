"""Sign-in without a browser, for tests and benchmarks."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from aisleworth.auth.schemas import SessionTokens
from aisleworth.auth.sign_ins import create_sign_in
from aisleworth.auth.users import upsert_user
from aisleworth.core.context import AppContext, Context
from aisleworth.core.schemas import ApiModel, MarketplaceId, Text
from dev.server.credentials import AMAZON_REFRESH_TOKEN_PREFIX, generate_seller_id

router = APIRouter()


class DevSessionRequest(ApiModel):
    email: Annotated[Text, Field(min_length=1, max_length=254)]
    linked_marketplace_id: MarketplaceId | None = None


@router.post("/sessions")
async def create_dev_session(request: DevSessionRequest, context: Context) -> SessionTokens:
    user_id = await upsert_dev_user(
        context,
        issuer=context.settings.google_issuer_url,
        email=request.email,
        linked_marketplace_id=request.linked_marketplace_id,
    )
    return await create_sign_in(context, user_id=user_id)


async def upsert_dev_user(
    context: AppContext, *, issuer: str, email: str, linked_marketplace_id: MarketplaceId | None
) -> UUID:
    """Return the id of the user whom the fake `issuer` signs in as `email`.

    With `linked_marketplace_id` the user is linked to a new seller, which has its own rate limits.
    """
    async with context.database.begin() as session:
        user = await upsert_user(
            session, issuer=issuer, subject=email, email=email, is_email_verified=True
        )
        if linked_marketplace_id is not None:
            seller_id = generate_seller_id()
            await save_seller_link(
                session,
                context.cipher,
                user_id=user.id,
                seller_id=seller_id,
                marketplace_id=linked_marketplace_id,
                refresh_token=AMAZON_REFRESH_TOKEN_PREFIX + seller_id,
            )
    return user.id
