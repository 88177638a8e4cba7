from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.models import UserRecord
from aisleworth.core.errors import UnauthorizedError


async def upsert_user(
    session: AsyncSession, *, issuer: str, subject: str, email: str, is_email_verified: bool
) -> UserRecord:
    """Find or create the user with this `issuer` and `subject`. `email` identifies nobody."""
    profile = {"email": email, "is_email_verified": is_email_verified}
    identity = {"auth_issuer": issuer, "auth_subject": subject}
    users = await session.scalars(
        insert(UserRecord)
        .values(**identity, **profile)
        # Apple can omit the address after the first sign-in, which must not erase it.
        .on_conflict_do_update(index_elements=list(identity), set_=profile if email else identity)
        .returning(UserRecord)
    )
    return users.one()


async def lock_user(session: AsyncSession, *, user_id: UUID) -> UserRecord:
    """Block the user's other writes, and their deletion, until `session` ends."""
    # FOR NO KEY UPDATE, which does not block inserts that reference the user.
    user = await session.get(UserRecord, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError("The user was deleted")
    return user
