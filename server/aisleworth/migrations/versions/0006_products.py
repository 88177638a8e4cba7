"""The product caches, and the sales curves and fee price bands of Amazon US."""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"

US_MARKETPLACE_ID = "ATVPDKIKX0DER"
CURVES_PATH = Path(__file__).parents[1] / "data" / "category_curves.csv"
FEE_PRICE_BANDS = (
    ("6.10", "9.99"),
    ("10.00", "10.00"),
    ("10.01", "15.00"),
    ("15.01", "20.00"),
    ("20.01", "50.00"),
    ("50.01", "100.00"),
)


def upgrade() -> None:
    _create_cache_tables()
    _create_category_curves()
    _create_fee_price_bands()


def downgrade() -> None:
    op.drop_table("fee_price_bands")
    op.drop_table("category_curves")
    op.drop_table("cached_responses")
    op.drop_table("code_matches")
    op.drop_table("products")


def _create_cache_tables() -> None:
    op.create_table(
        "products",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("asin", sa.Text, primary_key=True),
        sa.Column("gtins", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("brand", sa.Text),
        sa.Column("display_group", sa.Text),
        sa.Column("display_group_title", sa.Text),
        sa.Column("image_url", sa.Text),
        sa.Column("weight_lb", sa.Numeric),
        sa.Column("rank", sa.Integer),
        sa.Column("package_quantity", sa.Integer),
        sa.Column("is_variation", sa.Boolean, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "code_matches",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column("asins", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "cached_responses",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column(
            "seller_link_id",
            sa.Uuid,
            sa.ForeignKey("seller_links.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("value", JSONB, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )


def _create_category_curves() -> None:
    table = op.create_table(
        "category_curves",
        sa.Column("website_display_group", sa.Text, primary_key=True),
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("min_rank", sa.Integer, primary_key=True),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("a", sa.Double, nullable=False),
        sa.Column("b", sa.Double, nullable=False),
        sa.Column("observation_count", sa.Integer),
        sa.CheckConstraint("min_rank > 0 AND a > 0 AND b >= 0", name="parameters"),
    )
    with CURVES_PATH.open(encoding="utf-8", newline="") as curves_file:
        curves = csv.DictReader(curves_file)
        op.bulk_insert(table, [{"marketplace_id": US_MARKETPLACE_ID, **curve} for curve in curves])


def _create_fee_price_bands() -> None:
    table = op.create_table(
        "fee_price_bands",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("min_price", sa.Numeric(11, 2), primary_key=True),
        sa.Column("max_price", sa.Numeric(11, 2), nullable=False),
        sa.CheckConstraint("min_price <= max_price", name="price_order"),
    )
    bands = [
        {"marketplace_id": US_MARKETPLACE_ID, "min_price": min_price, "max_price": max_price}
        for min_price, max_price in FEE_PRICE_BANDS
    ]
    op.bulk_insert(table, bands)
