"""Generate the material mask and the size band bit, and order the search indexes by rug."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

MATERIAL_MASK = (
    "('wool' = ANY (materials))::integer * 1"
    " + ('silk' = ANY (materials))::integer * 2"
    " + ('jute' = ANY (materials))::integer * 4"
)
SIZE_BAND_BIT = (
    "CASE WHEN width_cm * length_cm <= 21600 THEN 1"
    " WHEN width_cm * length_cm <= 48600 THEN 2"
    " WHEN width_cm * length_cm <= 97200 THEN 4 ELSE 8 END"
)


def upgrade() -> None:
    drop_search_indexes()
    add_generated_column("rugs", "material_mask", MATERIAL_MASK)
    add_generated_column("rug_variants", "size_band_bit", SIZE_BAND_BIT)
    create_covering_index(
        "ix_rugs_filters",
        "rugs",
        ["id"],
        [
            "from_price_cents",
            "size_band_mask",
            "material_mask",
            "featured_rank",
            "published_at",
            "color_family",
            "shape",
            "style_category_ids",
        ],
    )
    create_covering_index(
        "ix_rug_variants_filters",
        "rug_variants",
        ["rug_id", "price_cents", "id"],
        ["width_cm", "length_cm", "stock", "size_band_bit"],
    )
    create_covering_index(
        "ix_rug_variants_size",
        "rug_variants",
        ["length_cm", "width_cm", "rug_id"],
        ["price_cents", "stock", "size_band_bit"],
    )


def downgrade() -> None:
    drop_search_indexes()
    op.drop_column("rugs", "material_mask")
    op.drop_column("rug_variants", "size_band_bit")
    create_covering_index(
        "ix_rugs_filters",
        "rugs",
        ["color_family"],
        [
            "id",
            "shape",
            "materials",
            "style_category_ids",
            "size_band_mask",
            "from_price_cents",
            "featured_rank",
            "published_at",
        ],
    )
    create_covering_index(
        "ix_rug_variants_filters",
        "rug_variants",
        ["rug_id", "price_cents", "id"],
        ["width_cm", "length_cm", "stock"],
    )
    op.create_index("ix_rug_variants_size", "rug_variants", ["length_cm", "width_cm"])


def drop_search_indexes() -> None:
    for index_name in ("ix_rugs_filters", "ix_rug_variants_filters", "ix_rug_variants_size"):
        op.drop_index(index_name)


def add_generated_column(table_name: str, column_name: str, expression: str) -> None:
    computed = sa.Computed(expression, persisted=True)
    op.add_column(table_name, sa.Column(column_name, sa.Integer(), computed, nullable=False))


def create_covering_index(
    index_name: str, table_name: str, key_columns: list[str], included_columns: list[str]
) -> None:
    op.create_index(
        index_name,
        table_name,
        key_columns,
        postgresql_include=included_columns,
        postgresql_where=sa.text("active"),
    )
