"""The date of each tracked product's last lookup, by which the daily job orders its work."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "tracked_products",
        sa.Column(
            "last_lookup_date", sa.Date, nullable=False, server_default=sa.func.current_date()
        ),
    )
    op.create_index(
        "ix_tracked_products_priority",
        "tracked_products",
        ["marketplace_id", "last_lookup_date", "next_snapshot_at"],
    )


def downgrade() -> None:
    op.drop_column("tracked_products", "last_lookup_date")
