"""Creates users and seller links as the fake sign-in and consent pages would."""

from uuid import UUID

from aisleworth.auth.users import upsert_user
from aisleworth.core.context import AppContext
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.service import save_seller_link
from dev.server.credentials import AMAZON_REFRESH_TOKEN_PREFIX, generate_seller_id


async def upsert_dev_user(context: AppContext, *, issuer: str, email: str) -> UUID:
    async with context.database.begin() as session:
        user = await upsert_user(
            session,
            context.settings.encryption_secret,
            issuer=issuer,
            subject=email,
            email=email,
            is_email_verified=True,
        )
    return user.id


async def link_new_seller(
    context: AppContext,
    *,
    user_id: UUID,
    marketplace_id: MarketplaceId,
    seller_id: str | None = None,
) -> None:
    seller_id = seller_id or generate_seller_id()
    async with context.database.begin() as session:
        await save_seller_link(
            session,
            context.cipher,
            user_id=user_id,
            seller_id=seller_id,
            marketplace_id=marketplace_id,
            refresh_token=AMAZON_REFRESH_TOKEN_PREFIX + seller_id,
        )
