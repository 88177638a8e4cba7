"""Worksheets, suppliers and the two-pass lookup of price sheets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0014"
down_revision = "0013"

# Each new NOT NULL column, with its value in existing rows.
REQUIRED_COLUMNS = [
    ("price_sheets", "workbook", "jsonb", "{}"),
    ("price_sheets", "worksheet_index", "integer", "0"),
    ("price_sheets", "skipped_rows", "jsonb", '{"count": 0, "first_rows": []}'),
    ("price_sheets", "candidate_row_count", "integer", "0"),
    ("price_sheets", "checked_row_count", "integer", "0"),
    ("price_sheets", "result_revision", "integer", "0"),
    ("price_sheet_rows", "has_extra_cells", "boolean", "false"),
    ("price_sheet_rows", "has_cost", "boolean", "false"),
    ("price_sheet_rows", "check_attempt_count", "integer", "0"),
]


def upgrade() -> None:
    for table_name, name, sql_type, value in REQUIRED_COLUMNS:
        op.execute(f"ALTER TABLE {table_name} ADD {name} {sql_type} NOT NULL DEFAULT '{value}'")
        op.alter_column(table_name, name, server_default=None)
    op.add_column("price_sheets", sa.Column("supplier", sa.Text))
    op.add_column("price_sheets", sa.Column("foreign_currency", sa.Text))
    op.add_column("price_sheets", sa.Column("queued_at", sa.DateTime(timezone=True)))
    op.add_column("price_sheets", sa.Column("due_at", sa.DateTime(timezone=True)))
    op.alter_column("price_sheets", "retry_count", new_column_name="attempt_count")
    op.drop_column("price_sheets", "lease_id")
    op.drop_column("price_sheets", "lease_expires_at")
    op.add_column("price_sheet_rows", sa.Column("result_revision", sa.Integer))
    op.add_column("price_sheet_rows", sa.Column("check_priority", sa.Numeric(11, 2)))
    op.create_index(None, "price_sheet_rows", ["sheet_id", "result_revision"])
    op.create_table(
        "price_sheet_worksheets",
        sa.Column(
            "sheet_id",
            sa.Uuid,
            sa.ForeignKey("price_sheets.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("index", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text),
        sa.Column("headers", JSONB, nullable=False),
        sa.Column("column_mapping", JSONB, nullable=False),
        sa.Column("row_count", sa.Integer, nullable=False),
        sa.Column("rows_json", sa.Text, nullable=False),
        sa.Column("skipped_rows", JSONB, nullable=False),
    )
    op.create_table(
        "price_sheet_upload_locks",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    _convert_existing_price_sheets()


def _convert_existing_price_sheets() -> None:
    op.execute(
        """
        UPDATE price_sheets SET
            workbook = jsonb_build_object(
                'worksheets', jsonb_build_array(
                    jsonb_build_object('name', worksheet_name, 'row_count', row_count)
                ),
                'oversized_worksheet_names', jsonb_build_array()
            ),
            result_revision = last_processed_row_number,
            queued_at = started_at,
            due_at = CASE WHEN status IN ('queued', 'running') THEN now() END
        """
    )
    # A row has extra cells if it ends with a number beyond the last header.
    op.execute(
        """
        UPDATE price_sheet_rows SET
            has_extra_cells = headers ->> 0 <> ''
                AND headers ->> (jsonb_array_length(cells) - 1) = ''
                AND cells ->> -1 ~ '^[0-9.]+$',
            result = result || jsonb_build_object('looked_up_at', started_at),
            result_revision = CASE WHEN result IS NOT NULL THEN row_number END
        FROM price_sheets WHERE price_sheets.id = sheet_id
        """
    )


def downgrade() -> None:
    op.drop_table("price_sheet_upload_locks")
    op.drop_table("price_sheet_worksheets")
    for name in ("result_revision", "check_priority"):
        op.drop_column("price_sheet_rows", name)
    for name in ("supplier", "foreign_currency", "queued_at", "due_at"):
        op.drop_column("price_sheets", name)
    for table_name, name, _, _ in REQUIRED_COLUMNS:
        op.drop_column(table_name, name)
    op.alter_column("price_sheets", "attempt_count", new_column_name="retry_count")
    op.add_column("price_sheets", sa.Column("lease_id", sa.Uuid))
    op.add_column(
        "price_sheets",
        sa.Column(
            "lease_expires_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.now(),
        ),
    )
