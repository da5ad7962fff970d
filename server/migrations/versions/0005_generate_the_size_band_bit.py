"""Generate each variant's size band bit, and cover it in the indexes of variants."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SIZE_BAND_BIT = sa.Computed(
    "CASE WHEN width_cm * length_cm <= 21600 THEN 1"
    " WHEN width_cm * length_cm <= 48600 THEN 2"
    " WHEN width_cm * length_cm <= 97200 THEN 4 ELSE 8 END",
    persisted=True,
)


def upgrade() -> None:
    op.drop_index("ix_rug_variants_filters")
    op.drop_index("ix_rug_variants_size")
    op.add_column(
        "rug_variants", sa.Column("size_band_bit", sa.Integer(), SIZE_BAND_BIT, nullable=False)
    )
    op.create_index(
        "ix_rug_variants_filters",
        "rug_variants",
        ["rug_id", "price_cents", "id"],
        postgresql_include=["width_cm", "length_cm", "stock", "size_band_bit"],
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        "ix_rug_variants_size",
        "rug_variants",
        ["length_cm", "width_cm", "rug_id"],
        postgresql_include=["price_cents", "stock", "size_band_bit"],
        postgresql_where=sa.text("active"),
    )


def downgrade() -> None:
    op.drop_index("ix_rug_variants_filters")
    op.drop_index("ix_rug_variants_size")
    op.drop_column("rug_variants", "size_band_bit")
    op.create_index(
        "ix_rug_variants_filters",
        "rug_variants",
        ["rug_id", "price_cents", "id"],
        postgresql_include=["width_cm", "length_cm", "stock"],
        postgresql_where=sa.text("active"),
    )
    op.create_index("ix_rug_variants_size", "rug_variants", ["length_cm", "width_cm"])
