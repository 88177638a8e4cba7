from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.models import User
from aisleworth.core.errors import UnauthorizedError


async def upsert_user(
    session: AsyncSession, *, issuer: str, subject: str, email: str, is_email_verified: bool
) -> User:
    """Find or create the user with this `issuer` and `subject`. `email` identifies nobody."""
    profile = {"email": email, "is_email_verified": is_email_verified}
    users = await session.scalars(
        insert(User)
        .values(auth_issuer=issuer, auth_subject=subject, **profile)
        .on_conflict_do_update(index_elements=[User.auth_issuer, User.auth_subject], set_=profile)
        .returning(User)
    )
    return users.one()


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Serialize the user's writes until `session` ends, so that revisions commit in order."""
    # FOR NO KEY UPDATE, which does not block inserts that reference the user.
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError("The user was deleted")
    return user
