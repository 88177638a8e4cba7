"""Size tiers with their storage and placement rates, and Canada's curves and fee price bands."""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

CANADA_MARKETPLACE_ID = "A2EUQ1WTGCTBG2"
CANADA_FEE_PRICE_BANDS = (
    ("5.10", "13.99"),
    ("14.01", "15.00"),
    ("15.01", "19.99"),
    ("20.01", "100.00"),
)
DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def upgrade() -> None:
    _create_tables()
    _insert_rows("size_tiers", _read_csv("size_tiers.csv"))
    _insert_rows("placement_fees", _read_csv("placement_fees.csv"))
    # An operator who has entered Canadian rates keeps them.
    if not _has_canadian_rows("category_curves"):
        _insert_rows("category_curves", _read_csv("canada_curves.csv"))
    if not _has_canadian_rows("fee_price_bands"):
        bands = [
            {
                "marketplace_id": CANADA_MARKETPLACE_ID,
                "min_price": min_price,
                "max_price": max_price,
            }
            for min_price, max_price in CANADA_FEE_PRICE_BANDS
        ]
        _insert_rows("fee_price_bands", bands)


def downgrade() -> None:
    op.drop_table("placement_fees")
    op.drop_table("size_tiers")


def _create_tables() -> None:
    op.create_table(
        "size_tiers",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("is_metric", sa.Boolean, nullable=False),
        sa.Column("max_longest_side", sa.Numeric),
        sa.Column("max_median_side", sa.Numeric),
        sa.Column("max_shortest_side", sa.Numeric),
        sa.Column("max_length_plus_girth", sa.Numeric),
        sa.Column("max_weight", sa.Numeric),
        sa.Column("dimensional_weight_divisor", sa.Numeric),
        sa.Column("min_billable_side", sa.Numeric, nullable=False),
        sa.Column("storage_rate", sa.Numeric, nullable=False),
        sa.Column("peak_storage_rate", sa.Numeric, nullable=False),
        sa.CheckConstraint("dimensional_weight_divisor > 0", name="divisor"),
    )
    op.create_table(
        "placement_fees",
        sa.Column("marketplace_id", sa.String(32), primary_key=True),
        sa.Column("size_tier", sa.Text, primary_key=True),
        sa.Column("max_weight", sa.Numeric, primary_key=True),
        sa.Column("min_fee", sa.Numeric(11, 2), nullable=False),
        sa.Column("max_fee", sa.Numeric(11, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["marketplace_id", "size_tier"],
            ["size_tiers.marketplace_id", "size_tiers.name"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
    )


def _read_csv(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as csv_file:
        return list(csv.DictReader(csv_file))


def _insert_rows(table_name: str, rows: list[dict[str, str]]) -> None:
    """Insert `rows`, with NULL for empty text. PostgreSQL converts text to the column's type."""
    table = sa.table(table_name, *map(sa.column, rows[0]))
    op.bulk_insert(table, [{name: text or None for name, text in row.items()} for row in rows])


def _has_canadian_rows(table_name: str) -> bool:
    table = sa.table(table_name, sa.column("marketplace_id"))
    has_rows = sa.exists().where(table.c.marketplace_id == CANADA_MARKETPLACE_ID)
    return bool(op.get_bind().scalar(sa.select(has_rows)))
