"""Supplier price sheets, with their cells and lookup results."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "price_sheets",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("worksheet_name", sa.Text),
        sa.Column("headers", JSONB, nullable=False),
        sa.Column("column_mapping", JSONB, nullable=False),
        sa.Column("row_count", sa.Integer, nullable=False),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
        sa.Column("status", sa.String(32), nullable=False, index=True),
        sa.Column("marketplace_id", sa.String(32)),
        sa.Column("started_at", timestamp),
        sa.Column("last_processed_row_number", sa.Integer, nullable=False),
        sa.Column("processed_row_count", sa.Integer, nullable=False),
        sa.Column("remaining_seconds", sa.Integer),
        sa.Column("lease_id", sa.Uuid),
        sa.Column("lease_expires_at", timestamp, nullable=False, server_default=sa.func.now()),
        sa.Column("retry_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "price_sheet_rows",
        sa.Column(
            "sheet_id",
            sa.Uuid,
            sa.ForeignKey("price_sheets.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("row_number", sa.Integer, primary_key=True),
        sa.Column("cells", JSONB, nullable=False),
        sa.Column("result", JSONB),
    )


def downgrade() -> None:
    op.drop_table("price_sheet_rows")
    op.drop_table("price_sheets")
