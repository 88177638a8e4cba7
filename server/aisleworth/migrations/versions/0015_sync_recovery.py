"""Restores, clamped writes, repaired future timestamps, and an item's separate edit version."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

# A version is a 24-character timestamp, a space and a write id.
CLAMP_FUTURE_VERSIONS = """
    UPDATE {table_name} SET
        updated_at = date_trunc('milliseconds', now()),
        field_versions = (
            SELECT jsonb_object_agg(
                key,
                to_char(
                    least(CAST(left(value, 24) AS timestamptz), now()) AT TIME ZONE 'UTC',
                    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
                ) || substr(value, 25)
            )
            FROM jsonb_each_text(field_versions)
        )
    WHERE updated_at > now()
"""


def upgrade() -> None:
    op.create_table(
        "restores", sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False)
    )
    op.create_table(
        "clamped_writes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("requested_version", sa.Text, primary_key=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=False),
    )
    for table_name in ("buy_lists", "buy_items", "parameters"):
        op.execute(CLAMP_FUTURE_VERSIONS.format(table_name=table_name))
    # Every update used to write deleted = false, so that version is the one of the latest edit.
    op.execute(
        """
        UPDATE buy_items
        SET field_versions = field_versions - 'deleted'
            || jsonb_build_object('edited', field_versions -> 'deleted')
        WHERE NOT deleted AND field_versions ? 'deleted'
        """
    )


def downgrade() -> None:
    op.drop_table("clamped_writes")
    op.drop_table("restores")
