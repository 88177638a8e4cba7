"""Buy lists and their items."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "buy_lists",
        *_build_record_columns(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
    )
    op.create_table(
        "buy_items",
        *_build_record_columns(),
        sa.Column("list_id", sa.Uuid, nullable=False),
        sa.Column("asin", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("image_url", sa.Text),
        sa.Column("sku", sa.Text),
        sa.Column("quantity", sa.Integer, nullable=False),
        sa.Column("buy_cost", sa.Numeric(11, 2), nullable=False),
        sa.Column("list_price", sa.Numeric(11, 2)),
        sa.Column("profit_per_unit", sa.Numeric(11, 2)),
        sa.Column("fee_estimate", JSONB),
        sa.Column("unit_costs", JSONB),
        sa.Column("condition", sa.String(32), nullable=False),
        sa.Column("supplier", sa.Text, nullable=False),
        sa.Column("purchase_date", sa.Date, nullable=False),
        sa.Column("expiration_date", sa.Date),
        sa.Column("notes", sa.Text),
        sa.Column("exported_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(
            ["user_id", "list_id"], ["buy_lists.user_id", "buy_lists.id"], ondelete="CASCADE"
        ),
    )
    op.create_index(None, "buy_lists", ["user_id", "revision"])
    op.create_index(None, "buy_items", ["user_id", "revision"])
    op.create_index(None, "buy_items", ["user_id", "list_id"])


def downgrade() -> None:
    op.drop_table("buy_items")
    op.drop_table("buy_lists")


def _build_record_columns() -> list[SchemaItem]:
    return [
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("field_versions", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
    ]
