"""Rank snapshots and the daily job's work queue."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "rank_snapshots",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("asin", sa.Text, primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("price", sa.Numeric(11, 2)),
    )
    op.create_table(
        "tracked_products",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("asin", sa.Text, primary_key=True),
        sa.Column("next_snapshot_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "marketplace_id", "next_snapshot_at"),
    )


def downgrade() -> None:
    op.drop_table("tracked_products")
    op.drop_table("rank_snapshots")
