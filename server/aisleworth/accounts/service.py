import structlog
from sqlalchemy import delete

from aisleworth.accounts.schemas import Account
from aisleworth.auth.models import IdentityProvider, UserRecord
from aisleworth.auth.providers import OidcClientsByProvider
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.integrations.oidc import OidcError
from aisleworth.seller_links.service import get_seller_link

logger = structlog.get_logger()


async def get_account(context: AppContext, *, user: UserRecord) -> Account:
    async with context.autocommit_database() as session:
        seller_link = await get_seller_link(session, user_id=user.id)
    return Account(
        id=user.id,
        email=user.email,
        can_email_exports=context.mail_sender is not None and user.is_email_verified,
        seller_link=seller_link,
    )


async def delete_account(context: AppContext, *, user: UserRecord) -> None:
    async with context.database.begin() as session:
        # Foreign keys cascade to every other row of the user's.
        await session.execute(delete(UserRecord).where(UserRecord.id == user.id))
        await publish_change(session, user_id=user.id, topic=Topic.ACCOUNT)


async def revoke_apple_token(
    context: AppContext, clients: OidcClientsByProvider, *, user: UserRecord
) -> None:
    apple_client = clients.get(IdentityProvider.APPLE)
    if apple_client and user.encrypted_apple_refresh_token:
        refresh_token = context.cipher.decrypt(user.encrypted_apple_refresh_token)
        try:
            await apple_client.revoke_refresh_token(refresh_token)
        except OidcError as error:
            logger.warning("apple_revocation_failed", reason=error.message)
