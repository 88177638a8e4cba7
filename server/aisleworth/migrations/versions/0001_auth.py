"""Users, sign-ins and the state of the sign-in flow."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("auth_issuer", sa.Text, nullable=False),
        sa.Column("auth_subject", sa.Text, nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("is_email_verified", sa.Boolean, nullable=False),
        sa.Column("encrypted_apple_refresh_token", sa.Text),
        sa.Column("last_revision", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.UniqueConstraint("auth_issuer", "auth_subject"),
    )
    op.create_table(
        "authorization_requests",
        sa.Column("state_hash", sa.Text, primary_key=True),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("nonce", sa.Text, nullable=False),
        sa.Column("code_verifier", sa.Text, nullable=False),
        sa.Column("app_state", sa.Text, nullable=False),
        sa.Column("app_code_challenge", sa.Text, nullable=False),
        sa.Column("app_redirect_uri", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("code_challenge", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("token_prefix_hash", sa.Text, nullable=False, unique=True),
        sa.Column("last_used_token_hash", sa.Text),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column(
            "sign_in_id",
            sa.Uuid,
            sa.ForeignKey("sign_ins.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("token_hash", sa.Text, primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("refresh_tokens")
    op.drop_table("sign_ins")
    op.drop_table("authorization_codes")
    op.drop_table("authorization_requests")
    op.drop_table("users")
