"""Restores, clamped writes, repaired future timestamps, and an item's separate edit version."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

# A version is a 24-character timestamp, a space and a write id. A future one moves to just after
# the record's latest past one. At the present time, it would win over the edits still on phones.
CLAMP_FUTURE_VERSIONS = """
    UPDATE {table_name} SET (updated_at, field_versions) = (
        WITH versions AS (
            SELECT key, value, CAST(left(value, 24) AS timestamptz) AS written_at
            FROM jsonb_each_text(field_versions)
        ), bounds AS (
            SELECT coalesce(max(written_at), 'epoch') + interval '1 millisecond' AS max_time
            FROM versions
            WHERE written_at <= now()
        )
        SELECT max_time, jsonb_object_agg(
            key,
            to_char(
                least(written_at, max_time) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
            ) || substr(value, 25)
        )
        FROM versions, bounds
        GROUP BY max_time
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
