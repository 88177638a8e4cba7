"""The hashed ids of deleted accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table("account_deletions", sa.Column("user_id_hash", sa.Text, primary_key=True))


def downgrade() -> None:
    op.drop_table("account_deletions")
