"""Archived lists; an item's channel, weight, cost basis and export snapshot; cost parameters."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("buy_lists", sa.Column("archived", sa.Boolean))
    op.execute("UPDATE buy_lists SET archived = false")
    op.alter_column("buy_lists", "archived", nullable=False)

    op.add_column("buy_items", sa.Column("fulfillment_channel", sa.String(32)))
    op.add_column("buy_items", sa.Column("weight_lb", sa.Numeric))
    op.add_column("buy_items", sa.Column("cost_basis", JSONB))
    op.add_column("buy_items", sa.Column("export_snapshot", JSONB))
    op.execute(
        """
        UPDATE buy_items SET
            fulfillment_channel = 'amazon',
            field_versions = field_versions || jsonb_strip_nulls(jsonb_build_object(
                'fulfillment_channel', field_versions -> 'created_at',
                'weight_lb', field_versions -> 'created_at',
                'cost_basis', field_versions -> 'buy_cost',
                'export_snapshot', field_versions -> 'exported_at'
            ))
        """
    )
    op.alter_column("buy_items", "fulfillment_channel", nullable=False)
    # The exported values are known only for an item in which none was written after the export.
    op.execute(
        """
        UPDATE buy_items SET export_snapshot = jsonb_build_object(
            'list_id', list_id,
            'quantity', quantity,
            'buy_cost', CAST(buy_cost AS text),
            'fulfillment_channel', fulfillment_channel
        )
        WHERE (field_versions ->> 'exported_at') COLLATE "C" >= ALL (ARRAY[
            field_versions ->> 'list_id',
            field_versions ->> 'quantity',
            field_versions ->> 'buy_cost'
        ])
        """
    )

    op.add_column("parameters", sa.Column("storage_months", sa.Integer))
    op.add_column("parameters", sa.Column("pays_placement_fee", sa.Boolean))
    op.add_column("parameters", sa.Column("postage_first_lb", sa.Numeric(11, 2)))
    op.add_column("parameters", sa.Column("postage_per_additional_lb", sa.Numeric(11, 2)))
    op.execute("UPDATE parameters SET storage_months = 0, pays_placement_fee = false")
    op.alter_column("parameters", "storage_months", nullable=False)
    op.alter_column("parameters", "pays_placement_fee", nullable=False)


def downgrade() -> None:
    op.drop_column("buy_lists", "archived")
    for column_name in ("fulfillment_channel", "weight_lb", "cost_basis", "export_snapshot"):
        op.drop_column("buy_items", column_name)
    for column_name in (
        "storage_months",
        "pays_placement_fee",
        "postage_first_lb",
        "postage_per_additional_lb",
    ):
        op.drop_column("parameters", column_name)
