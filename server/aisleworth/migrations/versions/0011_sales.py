"""A seller's imported transactions and stock, the ledger built from them, and entered costs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0011"
down_revision = "0010"

MONEY = sa.Numeric(11, 2)
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "sales_imports",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("seller_links.user_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("time_zone", sa.Text),
        sa.Column("history_start", TIMESTAMP, nullable=False),
        sa.Column("requested_at", TIMESTAMP, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("claim_id", sa.Uuid),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("window_start", TIMESTAMP, nullable=False),
        sa.Column("window_day_count", sa.Integer, nullable=False),
        sa.Column("window_end", TIMESTAMP),
        sa.Column("next_token", sa.Text),
        sa.Column("transaction_count", sa.Integer, nullable=False),
        sa.Column("imported_at", TIMESTAMP),
        sa.Column("inventory_imported_at", TIMESTAMP),
        sa.Column("matched_revision", sa.BigInteger, nullable=False),
        sa.Column("matched_time_zone", sa.Text),
    )
    op.create_table(
        "seller_skus",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("sales_imports.user_id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("sku", sa.Text, nullable=False),
        sa.Column("asin", sa.Text, nullable=False),
        sa.Column("title", sa.Text),
        sa.Column("fnsku", sa.Text),
        sa.Column("is_used", sa.Boolean),
        sa.Column("in_stock_count", sa.Integer, nullable=False),
        sa.Column("inbound_count", sa.Integer, nullable=False),
        sa.Column("costed_stock_count", sa.Integer, nullable=False),
        sa.Column("stock_cost", MONEY, nullable=False),
        sa.Column("needs_matching", sa.Boolean, nullable=False),
        sa.UniqueConstraint("user_id", "currency", "sku", "asin"),
        sa.Index(None, "user_id", postgresql_where="needs_matching"),
    )
    op.create_table(
        "transaction_lines",
        *_build_amount_columns(),
        sa.Column("transaction_key", sa.Text, nullable=False),
        sa.Column("posted_at", TIMESTAMP, nullable=False),
        sa.Index(None, "user_id", "transaction_key"),
    )
    op.create_table(
        "ledger_entries",
        *_build_amount_columns(),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("item_id", sa.Uuid, index=True),
        sa.Column("buy_cost", MONEY),
        sa.Column("own_costs", MONEY, nullable=False),
        sa.Column("profit", MONEY, nullable=False),
        sa.Index(None, "user_id", "currency", "date"),
    )
    op.create_table(
        "sku_costs",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("currency", sa.String(32), primary_key=True),
        sa.Column("sku", sa.Text, primary_key=True),
        sa.Column("unit_cost", MONEY, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("sku_costs")
    op.drop_table("ledger_entries")
    op.drop_table("transaction_lines")
    op.drop_table("seller_skus")
    op.drop_table("sales_imports")


def _build_amount_columns() -> list[SchemaItem]:
    return [
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column(
            "seller_sku_id",
            sa.BigInteger,
            sa.ForeignKey("seller_skus.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("order_id", sa.Text),
        sa.Column("unit_count", sa.Integer, nullable=False),
        sa.Column("revenue", MONEY, nullable=False),
        sa.Column("net_proceeds", MONEY, nullable=False),
    ]
