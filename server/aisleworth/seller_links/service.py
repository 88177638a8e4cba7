"""A user's link to an Amazon seller account."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.users import lock_user
from aisleworth.core.database.notifications import Topic, publish_change
from aisleworth.core.encryption import Cipher
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.models import SellerLinkRecord
from aisleworth.seller_links.schemas import SellerLink, SellerLinkStatus

NO_SELLER_LINK = SellerLink(
    status=SellerLinkStatus.UNLINKED,
    marketplace_id=MarketplaceId.US,
    currency=MarketplaceId.US.currency,
    seller_id=None,
    linked_at=None,
)


def build_seller_link(row: SellerLinkRecord | None) -> SellerLink:
    if row is None:
        return NO_SELLER_LINK
    return SellerLink(
        status=SellerLinkStatus.LINKED if row.encrypted_refresh_token else SellerLinkStatus.EXPIRED,
        marketplace_id=row.marketplace_id,
        currency=row.marketplace_id.currency,
        seller_id=row.seller_id,
        linked_at=row.linked_at,
    )


async def find_seller_link_row(session: AsyncSession, *, user_id: UUID) -> SellerLinkRecord | None:
    return await session.scalar(select(SellerLinkRecord).where(SellerLinkRecord.user_id == user_id))


async def get_seller_link(session: AsyncSession, *, user_id: UUID) -> SellerLink:
    return build_seller_link(await find_seller_link_row(session, user_id=user_id))


async def save_seller_link(
    session: AsyncSession,
    cipher: Cipher,
    *,
    user_id: UUID,
    seller_id: str,
    marketplace_id: MarketplaceId,
    refresh_token: str,
) -> SellerLink:
    """Link the user to `seller_id`. Relinking the same seller keeps their imported sales."""
    await lock_user(session, user_id=user_id)
    row = await find_seller_link_row(session, user_id=user_id)
    if row is None or row.seller_id != seller_id:
        await delete_seller_link(session, user_id=user_id)
        row = SellerLinkRecord(user_id=user_id, seller_id=seller_id)
    row.marketplace_id = marketplace_id
    row.encrypted_refresh_token = cipher.encrypt(refresh_token)
    row.linked_at = datetime.now(UTC)
    row.expiry_notice_due_at = None
    session.add(row)
    await publish_change(session, user_id=user_id, topic=Topic.ACCOUNT)
    return build_seller_link(row)


async def delete_seller_link(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(SellerLinkRecord).where(SellerLinkRecord.user_id == user_id))
    await publish_change(session, user_id=user_id, topic=Topic.ACCOUNT)


async def expire_seller_link(
    session: AsyncSession, *, link_id: UUID, encrypted_refresh_token: str
) -> None:
    """Discard a revoked token and queue one notice, unless it was discarded or replaced already."""
    user_id = await session.scalar(
        update(SellerLinkRecord)
        .where(
            SellerLinkRecord.id == link_id,
            SellerLinkRecord.encrypted_refresh_token == encrypted_refresh_token,
        )
        .values(encrypted_refresh_token=None, expiry_notice_due_at=datetime.now(UTC))
        .returning(SellerLinkRecord.user_id)
    )
    if user_id:
        await publish_change(session, user_id=user_id, topic=Topic.ACCOUNT)
