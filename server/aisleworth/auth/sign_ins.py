"""Issues, rotates, verifies and revokes the tokens of a sign-in."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.access_tokens import AccessTokenClaims, encode_access_token
from aisleworth.auth.models import RefreshTokenRecord, SignInRecord, UserRecord
from aisleworth.auth.schemas import SessionTokens
from aisleworth.core.context import AppContext
from aisleworth.core.encryption import generate_token, hash_token
from aisleworth.core.errors import UnauthorizedError

SIGN_IN_IDLE_LIFETIME = timedelta(days=90)
PREFIX_SEPARATOR = "."


async def create_sign_in(context: AppContext, *, user_id: UUID) -> SessionTokens:
    """Start a sign-in for one device, and return its first tokens."""
    token_prefix = generate_token()
    sign_in = SignInRecord(
        user_id=user_id,
        token_prefix_hash=hash_token(token_prefix),
        expires_at=datetime.now(UTC) + SIGN_IN_IDLE_LIFETIME,
    )
    async with context.database.begin() as session:
        session.add(sign_in)
        await session.flush()
        return _issue_tokens(context, session, sign_in, token_prefix)


async def refresh_sign_in(context: AppContext, *, refresh_token: str) -> SessionTokens:
    """Rotate `refresh_token`. A superseded token, a sign of theft, revokes the sign-in."""
    token_prefix = _get_token_prefix(refresh_token)
    now = datetime.now(UTC)
    async with context.database.begin() as session:
        sign_in = await session.scalar(
            select(SignInRecord)
            .where(
                SignInRecord.token_prefix_hash == hash_token(token_prefix),
                SignInRecord.expires_at > now,
            )
            .with_for_update()
        )
        if sign_in and await _accept_token(session, sign_in, hash_token(refresh_token)):
            sign_in.expires_at = now + SIGN_IN_IDLE_LIFETIME
            return _issue_tokens(context, session, sign_in, token_prefix)
    await revoke_sign_in(context, refresh_token=refresh_token)
    raise UnauthorizedError("refreshToken is invalid, expired or revoked")


async def revoke_sign_in(context: AppContext, *, refresh_token: str) -> None:
    token_prefix_hash = hash_token(_get_token_prefix(refresh_token))
    async with context.database.begin() as session:
        await session.execute(
            delete(SignInRecord).where(SignInRecord.token_prefix_hash == token_prefix_hash)
        )


async def get_signed_in_user(context: AppContext, *, claims: AccessTokenClaims) -> UserRecord:
    """Return the user of `claims`, or raise UnauthorizedError if the sign-in was revoked."""
    async with context.autocommit_database() as session:
        user = await session.scalar(
            select(UserRecord).join(SignInRecord).where(SignInRecord.id == claims.sign_in_id)
        )
    if user is None:
        raise UnauthorizedError("The access token's sign-in was revoked")
    return user


async def _accept_token(session: AsyncSession, sign_in: SignInRecord, token_hash: str) -> bool:
    """Accept the last used token, whose response may have been lost, or a direct successor."""
    if token_hash == sign_in.last_used_token_hash:
        return True
    if await session.get(RefreshTokenRecord, (sign_in.id, token_hash)) is None:
        return False
    sign_in.last_used_token_hash = token_hash
    await session.execute(
        delete(RefreshTokenRecord).where(RefreshTokenRecord.sign_in_id == sign_in.id)
    )
    return True


def _issue_tokens(
    context: AppContext, session: AsyncSession, sign_in: SignInRecord, token_prefix: str
) -> SessionTokens:
    refresh_token = f"{token_prefix}{PREFIX_SEPARATOR}{generate_token()}"
    session.add(RefreshTokenRecord(sign_in_id=sign_in.id, token_hash=hash_token(refresh_token)))
    return SessionTokens(
        access_token=encode_access_token(sign_in, context.settings.jwt_secret),
        refresh_token=refresh_token,
    )


def _get_token_prefix(refresh_token: str) -> str:
    return refresh_token.partition(PREFIX_SEPARATOR)[0]
