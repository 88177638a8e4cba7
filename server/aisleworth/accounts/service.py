from uuid import UUID

import structlog
from sqlalchemy import delete

from aisleworth.accounts.schemas import Account
from aisleworth.auth.models import AccountDeletionRecord, IdentityProvider, UserRecord
from aisleworth.auth.providers import OidcClientsByProvider
from aisleworth.auth.users import is_user_deleted, lock_user
from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.encryption import hash_token
from aisleworth.integrations.oidc import OidcError
from aisleworth.seller_links.service import get_seller_link

logger = structlog.get_logger()


async def get_account(context: AppContext, *, user: UserRecord) -> Account:
    async with context.autocommit_database() as session:
        seller_link = await get_seller_link(session, user_id=user.id)
    is_apple_user = user.auth_issuer == context.settings.apple_issuer_url
    return Account(
        id=user.id,
        email=user.email,
        identity_provider=IdentityProvider.APPLE if is_apple_user else IdentityProvider.GOOGLE,
        can_email_exports=context.mail_sender is not None and user.is_email_verified,
        seller_link=seller_link,
    )


async def delete_account(context: AppContext, *, user: UserRecord) -> None:
    """Delete all of the user's rows, record the deletion, and notify their connected phones."""
    async with context.database.begin() as session:
        await lock_user(session, user_id=user.id)
        session.add(AccountDeletionRecord(user_id_hash=hash_token(str(user.id))))
        # Foreign keys cascade to every other row of the user's.
        await session.execute(delete(UserRecord).where(UserRecord.id == user.id))
        await publish_change(session, user_id=user.id, topic=Topic.ACCOUNT)


async def is_account_deleted(context: AppContext, *, user_id: UUID) -> bool:
    async with context.autocommit_database() as session:
        return await is_user_deleted(session, user_id=user_id)


async def revoke_apple_token(
    context: AppContext, clients: OidcClientsByProvider, *, user: UserRecord
) -> None:
    """Revoke the Apple sign-in of a deleted `user`, as the App Store requires."""
    apple_client = clients.get(IdentityProvider.APPLE)
    if apple_client and user.encrypted_apple_refresh_token:
        refresh_token = context.cipher.decrypt(user.encrypted_apple_refresh_token)
        try:
            await apple_client.revoke_refresh_token(refresh_token)
        except OidcError as error:
            logger.warning("apple_revocation_failed", reason=error.message)
