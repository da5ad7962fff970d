"""Generate each rug's material mask, and order the covering index of rugs by id."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

MATERIAL_MASK = sa.Computed(
    "('wool' = ANY (materials))::integer * 1"
    " + ('silk' = ANY (materials))::integer * 2"
    " + ('jute' = ANY (materials))::integer * 4",
    persisted=True,
)


def upgrade() -> None:
    op.drop_index("ix_rugs_filters")
    op.add_column("rugs", sa.Column("material_mask", sa.Integer(), MATERIAL_MASK, nullable=False))
    op.create_index(
        "ix_rugs_filters",
        "rugs",
        ["id"],
        postgresql_include=[
            "from_price_cents",
            "size_band_mask",
            "material_mask",
            "featured_rank",
            "published_at",
            "color_family",
            "shape",
            "style_category_ids",
        ],
        postgresql_where=sa.text("active"),
    )


def downgrade() -> None:
    op.drop_index("ix_rugs_filters")
    op.drop_column("rugs", "material_mask")
    op.create_index(
        "ix_rugs_filters",
        "rugs",
        ["color_family"],
        postgresql_include=[
            "id",
            "shape",
            "materials",
            "style_category_ids",
            "size_band_mask",
            "from_price_cents",
            "featured_rank",
            "published_at",
        ],
        postgresql_where=sa.text("active"),
    )
