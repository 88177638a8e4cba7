"""Package sizes and variations in the catalog cache, and claims in the response cache.

The caches are emptied, because their rows lack the new data. Stored price sheet results gain the
fields that a product's detail now has.
"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

VARIATION_COLUMNS = ("parent_asin", "color", "size", "style")
# A null price or fee could have been a failure, so it becomes "not requested".
ADD_FIELDS_TO_PRICE_SHEET_RESULTS = """
    UPDATE price_sheet_rows SET result = jsonb_set(result, '{matches}', (
        SELECT jsonb_agg(jsonb_set(match, '{product}', product || jsonb_build_object(
            'is_book', product->>'category' IS NOT DISTINCT FROM 'Books',
            'storage_rates', NULL,
            'placement_fee', NULL,
            'variation', NULL,
            'channel', 'amazon',
            'price_condition', CASE WHEN has_price THEN product->'condition' END,
            'price_status', CASE WHEN has_price THEN fetched_status ELSE '{}' END,
            'fee_status', CASE WHEN has_fees THEN fetched_status ELSE '{}' END,
            'offer_count', NULL,
            'offers_status', jsonb_build_object(),
            'history', jsonb_build_object()
        )) ORDER BY position)
        FROM jsonb_array_elements(result->'matches') WITH ORDINALITY AS matches (match, position),
        LATERAL (SELECT
            match->'product' AS product,
            match->'product'->>'price' IS NOT NULL AS has_price,
            match->'product'->>'fee_estimate' IS NOT NULL AS has_fees,
            jsonb_build_object('fetched_at', match->'product'->'fetched_at') AS fetched_status
        ) AS fields
    ))
    WHERE jsonb_array_length(result->'matches') > 0
"""


def upgrade() -> None:
    _empty_caches()
    op.drop_column("products", "is_variation")
    op.add_column("products", sa.Column("package_sides_in", sa.ARRAY(sa.Numeric)))
    for column_name in VARIATION_COLUMNS:
        op.add_column("products", sa.Column(column_name, sa.Text))
    op.add_column(
        "cached_responses", sa.Column("claimed_until", sa.DateTime(timezone=True), nullable=False)
    )
    op.add_column("cached_responses", sa.Column("retention", sa.Interval, nullable=False))
    op.drop_table("leases")
    op.add_column("tracked_products", sa.Column("last_price", sa.Numeric(11, 2)))
    op.execute(ADD_FIELDS_TO_PRICE_SHEET_RESULTS)


def downgrade() -> None:
    _empty_caches()
    op.drop_column("tracked_products", "last_price")
    op.create_table(
        "leases",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.drop_column("cached_responses", "retention")
    op.drop_column("cached_responses", "claimed_until")
    for column_name in (*VARIATION_COLUMNS, "package_sides_in"):
        op.drop_column("products", column_name)
    op.add_column("products", sa.Column("is_variation", sa.Boolean, nullable=False))


def _empty_caches() -> None:
    op.execute("TRUNCATE products, code_matches, cached_responses")
