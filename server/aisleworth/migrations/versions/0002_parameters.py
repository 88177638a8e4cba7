"""Each user's sourcing parameters."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "parameters",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("inbound_shipping_per_lb", sa.Numeric(11, 2), nullable=False),
        sa.Column("prep_cost_per_unit", sa.Numeric(11, 2), nullable=False),
        sa.Column("misc_cost_per_unit", sa.Numeric(11, 2), nullable=False),
        sa.Column("max_rank", sa.Integer, nullable=False),
        sa.Column("min_roi_percent", sa.Numeric(6, 2), nullable=False),
        sa.Column("min_profit", sa.Numeric(11, 2), nullable=False),
        sa.Column("default_supplier", sa.Text),
        sa.Column("sales_tax_percent", sa.Numeric(5, 3), nullable=False),
        sa.Column("max_rank_by_category", JSONB, nullable=False),
        sa.Column("field_versions", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("parameters")
