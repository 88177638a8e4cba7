from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base
from aisleworth.marketplaces import MarketplaceId


class SellerLinkRecord(Base):
    """Deleting the row deletes whatever was cached or imported for its seller."""

    __tablename__ = "seller_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    seller_id: Mapped[str]
    marketplace_id: Mapped[MarketplaceId]
    # Null once the link has expired.
    encrypted_refresh_token: Mapped[str | None]
    linked_at: Mapped[datetime]
    # Set from the expiry until its email is sent.
    expiry_notice_due_at: Mapped[datetime | None] = mapped_column(index=True)


class ConsentRequestRecord(Base):
    """A browser that was sent to Amazon's consent page and has not returned yet."""

    __tablename__ = "consent_requests"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    marketplace_id: Mapped[MarketplaceId]
    app_redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]


class ConsentGrantRecord(Base):
    """A seller's consent, waiting for the user who requested it to complete the link."""

    __tablename__ = "consent_grants"

    completion_code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    marketplace_id: Mapped[MarketplaceId]
    seller_id: Mapped[str]
    encrypted_authorization_code: Mapped[str]
    expires_at: Mapped[datetime]
