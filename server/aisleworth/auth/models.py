from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base


class IdentityProvider(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"


class UserRecord(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_issuer", "auth_subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_issuer: Mapped[str]
    auth_subject: Mapped[str]
    email: Mapped[str]
    is_email_verified: Mapped[bool]
    # Kept only because Apple requires its revocation when the account is deleted.
    encrypted_apple_refresh_token: Mapped[str | None]
    # The highest revision among the user's synchronized rows.
    last_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccountDeletionRecord(Base):
    """Records that a user deleted their account, so that their phones can erase its data.

    A missing user is no such proof: restoring a backup also removes the users created since.
    """

    __tablename__ = "account_deletions"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


class AuthorizationRequestRecord(Base):
    """A browser that was sent to an identity provider and has not returned yet."""

    __tablename__ = "authorization_requests"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[IdentityProvider]
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    app_state: Mapped[str]
    app_code_challenge: Mapped[str]
    app_redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]


class AuthorizationCodeRecord(Base):
    """A single-use code that the app exchanges for its first tokens."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class SignInRecord(Base):
    """One device's chain of refresh tokens. Deleting the row revokes its access tokens too."""

    __tablename__ = "sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Every refresh token of the sign-in starts with one secret prefix, so a superseded token is
    # recognized without a row of its own.
    token_prefix_hash: Mapped[str] = mapped_column(unique=True)
    last_used_token_hash: Mapped[str | None]
    expires_at: Mapped[datetime]


class RefreshTokenRecord(Base):
    """An unused direct successor of its sign-in's last used token."""

    __tablename__ = "refresh_tokens"

    sign_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_ins.id", ondelete="CASCADE"), primary_key=True
    )
    token_hash: Mapped[str] = mapped_column(primary_key=True)
