"""Seller links and the state of the consent flow."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "seller_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_user_id_column(),
        sa.Column("seller_id", sa.Text, nullable=False),
        sa.Column("marketplace_id", sa.String(32), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expiry_notice_due_at", sa.DateTime(timezone=True), index=True),
        sa.UniqueConstraint("user_id"),
    )
    op.create_table(
        "consent_requests",
        sa.Column("state_hash", sa.Text, primary_key=True),
        _build_user_id_column(),
        sa.Column("marketplace_id", sa.String(32), nullable=False),
        sa.Column("app_redirect_uri", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "consent_grants",
        sa.Column("completion_code_hash", sa.Text, primary_key=True),
        _build_user_id_column(),
        sa.Column("marketplace_id", sa.String(32), nullable=False),
        sa.Column("seller_id", sa.Text, nullable=False),
        sa.Column("encrypted_authorization_code", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("consent_grants")
    op.drop_table("consent_requests")
    op.drop_table("seller_links")


def _build_user_id_column() -> sa.Column[UUID]:
    return sa.Column(
        "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
    )
