import hmac
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.models import AccountDeletionRecord, UserRecord
from aisleworth.core.encryption import hash_token
from aisleworth.core.errors import UnauthorizedError

UUID_BYTE_COUNT = 16


async def upsert_user(
    session: AsyncSession,
    secret: SecretStr,
    *,
    issuer: str,
    subject: str,
    email: str,
    is_email_verified: bool,
) -> UserRecord:
    """Find or create the user with this `issuer` and `subject`. `email` identifies nobody."""
    profile = {"email": email, "is_email_verified": is_email_verified}
    identity = {"auth_issuer": issuer, "auth_subject": subject}
    placeholder_id = uuid4()
    users = await session.scalars(
        insert(UserRecord)
        .values(id=placeholder_id, **identity, **profile)
        # Apple can omit the address after the first sign-in, which must not erase it.
        .on_conflict_do_update(index_elements=list(identity), set_=profile if email else identity)
        .returning(UserRecord)
    )
    user = users.one()
    if user.id == placeholder_id:
        # Derived after the insert, which waits for a concurrent deletion of the same user.
        user.id = await _derive_user_id(session, secret, issuer=issuer, subject=subject)
        await session.flush()
    return user


async def _derive_user_id(
    session: AsyncSession, secret: SecretStr, *, issuer: str, subject: str
) -> UUID:
    """Return the id of a new account: a keyed hash of its identity and its number of deletions.

    Phones store an account's data under its id. An account that a restored backup lacks thus
    gets the same id at its next sign-in, and its phones upload that data again.
    """
    deletion_count = 0
    while True:
        message = f"{issuer} {subject} {deletion_count}"
        digest = hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")
        user_id = UUID(bytes=digest[:UUID_BYTE_COUNT], version=4)
        if not await is_user_deleted(session, user_id=user_id):
            return user_id
        deletion_count += 1


async def is_user_deleted(session: AsyncSession, *, user_id: UUID) -> bool:
    """Return whether `user_id` deleted their account. It is False for an unknown id."""
    return await session.get(AccountDeletionRecord, hash_token(str(user_id))) is not None


async def lock_user(session: AsyncSession, *, user_id: UUID) -> UserRecord:
    """Block the user's other writes, and their deletion, until `session` ends."""
    # FOR NO KEY UPDATE, which does not block inserts that reference the user.
    user = await session.get(UserRecord, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError("The user was deleted")
    return user
