"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "categories",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("hero_image_key", sa.Text(), nullable=True),
        sa.Column("related_category_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("name", name=op.f("uq_categories_name")),
    )
    op.create_table(
        "rugs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "materials",
            postgresql.ARRAY(
                sa.Enum("wool", "silk", "jute", name="material", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column(
            "shape",
            sa.Enum(
                "rectangle",
                "round",
                "runner",
                "square",
                name="shape",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("style_category_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("knots_per_sq_in", sa.Integer(), nullable=True),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("care_notes", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("image_placeholder", sa.Text(), nullable=False),
        sa.Column("image_aspect_ratio", sa.Double(), nullable=False),
        sa.Column("body_box", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("texture_key", sa.Text(), nullable=True),
        sa.Column("colors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "color_family",
            sa.Enum(
                "blue",
                "teal",
                "green",
                "red",
                "orange",
                "yellow",
                "pink",
                "purple",
                "brown",
                "beige",
                "white",
                "grey",
                "black",
                "multi",
                name="colorfamily",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_color_family_overridden", sa.Boolean(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("clip_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("from_price_cents", sa.Integer(), nullable=False),
        sa.Column("variant_count", sa.Integer(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("featured_rank", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('english', name || ' ' || description || ' ' || origin)",
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "NOT active OR published_at IS NOT NULL", name=op.f("ck_rugs_active_is_published")
        ),
        sa.CheckConstraint(
            "NOT active OR variant_count > 0", name=op.f("ck_rugs_active_has_variant")
        ),
        sa.CheckConstraint("knots_per_sq_in > 0", name=op.f("ck_rugs_positive_knot_density")),
        sa.CheckConstraint(
            "published_at IS NULL OR (image_key IS NOT NULL AND texture_key IS NOT NULL)",
            name=op.f("ck_rugs_published_has_image"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rugs")),
        sa.UniqueConstraint("slug", name=op.f("uq_rugs_slug")),
    )
    op.create_index(
        "ix_rugs_featured",
        "rugs",
        ["featured_rank", "id"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        "ix_rugs_newest",
        "rugs",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        "ix_rugs_price",
        "rugs",
        ["from_price_cents", "id"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "shop_settings",
        sa.Column("id", sa.Integer(), server_default="1", autoincrement=False, nullable=False),
        sa.Column("support_email", sa.Text(), server_default="", nullable=False),
        sa.Column("shipping_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column("dispatch_min_days", sa.Integer(), server_default="3", nullable=False),
        sa.Column("dispatch_max_days", sa.Integer(), server_default="5", nullable=False),
        sa.Column("transit_min_days", sa.Integer(), server_default="5", nullable=False),
        sa.Column("transit_max_days", sa.Integer(), server_default="10", nullable=False),
        sa.Column("default_lead_time_weeks", sa.Integer(), server_default="12", nullable=False),
        sa.Column("return_window_days", sa.Integer(), server_default="30", nullable=False),
        sa.Column("shipping_policy", sa.Text(), server_default="", nullable=False),
        sa.Column("returns_policy", sa.Text(), server_default="", nullable=False),
        sa.Column("privacy_policy", sa.Text(), server_default="", nullable=False),
        sa.CheckConstraint(
            "dispatch_min_days BETWEEN 0 AND dispatch_max_days",
            name=op.f("ck_shop_settings_dispatch_range"),
        ),
        sa.CheckConstraint("id = 1", name=op.f("ck_shop_settings_single_row")),
        sa.CheckConstraint(
            "shipping_cents >= 0", name=op.f("ck_shop_settings_non_negative_shipping")
        ),
        sa.CheckConstraint(
            "transit_min_days BETWEEN 0 AND transit_max_days",
            name=op.f("ck_shop_settings_transit_range"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_settings")),
    )
    op.create_table(
        "rug_variants",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("width_cm", sa.Integer(), nullable=False),
        sa.Column("length_cm", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("lead_time_weeks", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("lead_time_weeks > 0", name=op.f("ck_rug_variants_positive_lead_time")),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_rug_variants_positive_price")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_rug_variants_non_negative_stock")),
        sa.CheckConstraint(
            "width_cm > 0 AND length_cm >= width_cm", name=op.f("ck_rug_variants_valid_size")
        ),
        sa.ForeignKeyConstraint(
            ["rug_id"], ["rugs.id"], name=op.f("fk_rug_variants_rug_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rug_variants")),
        sa.UniqueConstraint(
            "rug_id",
            "width_cm",
            "length_cm",
            name=op.f("uq_rug_variants_rug_id_width_cm_length_cm"),
        ),
        sa.UniqueConstraint("sku", name=op.f("uq_rug_variants_sku")),
    )
    op.execute("INSERT INTO shop_settings DEFAULT VALUES")


def downgrade() -> None:
    op.drop_table("rug_variants")
    op.drop_table("shop_settings")
    op.drop_index("ix_rugs_price", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_index("ix_rugs_newest", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_index("ix_rugs_featured", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_table("rugs")
    op.drop_table("categories")
