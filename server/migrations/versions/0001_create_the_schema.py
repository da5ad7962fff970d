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
        "payment_sync_cursor",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("synced_until", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_payment_sync_cursor_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_sync_cursor")),
    )
    op.create_table(
        "payment_webhooks",
        sa.Column("delivery_id", sa.Text(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("delivery_id", name=op.f("pk_payment_webhooks")),
    )
    op.create_index(
        op.f("ix_payment_webhooks_processed_at"), "payment_webhooks", ["processed_at"], unique=False
    )
    op.create_index(
        "ix_payment_webhooks_unprocessed",
        "payment_webhooks",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("processed_at IS NULL"),
    )
    op.create_table(
        "room_scenes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "room_type",
            sa.Enum(
                "living_room",
                "bedroom",
                "dining_room",
                "hallway",
                "entryway",
                "kitchen",
                "office",
                "nursery",
                name="roomtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_key", sa.Text(), nullable=False),
        sa.Column("floor_mask_key", sa.Text(), nullable=True),
        sa.Column("shading_key", sa.Text(), nullable=True),
        sa.Column("floor_points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("floor_width_cm", sa.Integer(), nullable=False),
        sa.Column("floor_depth_cm", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "content_hash",
            sa.Text(),
            sa.Computed(
                "md5(photo_key || coalesce(floor_mask_key, '') || coalesce(shading_key, '') || floor_points::text || floor_width_cm::text || 'x' || floor_depth_cm::text)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "floor_width_cm > 0 AND floor_depth_cm > 0",
            name=op.f("ck_room_scenes_positive_floor_size"),
        ),
        sa.CheckConstraint(
            "jsonb_array_length(floor_points) = 4", name=op.f("ck_room_scenes_four_floor_points")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_scenes")),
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
        sa.Column("size_band_mask", sa.Integer(), nullable=False),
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
                "setweight(to_tsvector('english', name), 'A') || to_tsvector('english', description || ' ' || origin)",
                persisted=True,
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
        "ix_rugs_filters",
        "rugs",
        ["color_family"],
        unique=False,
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
    op.create_index(
        "ix_rugs_lowercase_name", "rugs", [sa.literal_column("lower(name)")], unique=False
    )
    op.create_index(
        "ix_rugs_name_trigrams",
        "rugs",
        ["name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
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
    op.create_index(
        "ix_rugs_search_vector", "rugs", ["search_vector"], unique=False, postgresql_using="gin"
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
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("remaining_attempts", sa.Integer(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_index(
        "ix_sign_in_codes_unsent",
        "sign_in_codes",
        ["send_at"],
        unique=False,
        postgresql_where=sa.text("send_at IS NOT NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), server_default="", nullable=False),
        sa.Column("is_staff", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "order_push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column(
            "order_email_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_lower_case_email")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_deletion_requested_at",
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("line1", sa.Text(), nullable=False),
        sa.Column("line2", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_index(
        "uq_addresses_default",
        "addresses",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_id", sa.BigInteger(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_type", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_subject_type_subject_id"),
        "audit_entries",
        ["subject_type", "subject_id"],
        unique=False,
    )
    op.create_index(
        "ix_audit_entries_trigrams",
        "audit_entries",
        ["action", "subject_type", "subject_id"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "action": "gin_trgm_ops",
            "subject_type": "gin_trgm_ops",
            "subject_id": "gin_trgm_ops",
        },
    )
    op.create_table(
        "catalog_imports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("should_update_stock", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "checking",
                "ready",
                "applying",
                "applied",
                "failed",
                name="importstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column("report_json", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_catalog_imports_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_imports")),
    )
    op.create_index(
        op.f("ix_catalog_imports_user_id"), "catalog_imports", ["user_id"], unique=False
    )
    op.create_table(
        "clip_requests",
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("scene_id", sa.BigInteger(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rug_id"], ["rugs.id"], name=op.f("fk_clip_requests_rug_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["scene_id"],
            ["room_scenes.id"],
            name=op.f("fk_clip_requests_scene_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("rug_id", "scene_id", name=op.f("pk_clip_requests")),
    )
    op.create_table(
        "imported_rugs",
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("image_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_keys", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("should_publish", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["rug_id"], ["rugs.id"], name=op.f("fk_imported_rugs_rug_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("rug_id", name=op.f("pk_imported_rugs")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "order_number",
            sa.Text(),
            sa.Computed("'K-' || (10000 + id)::text", persisted=True),
            nullable=False,
        ),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "weaving",
                "finishing",
                "shipped",
                "delivered",
                "cancelled",
                "refunded",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "expired",
                "replaced",
                "address_rejected",
                "account_deleted",
                "staff",
                name="cancellationreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "flag",
            sa.Enum(
                "wrong_amount",
                "test_payment",
                "duplicate_payment",
                "refund_unconfirmed",
                name="orderflag",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("subtotal_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_pct", sa.Integer(), nullable=False),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("shipping_cents", sa.BigInteger(), nullable=False),
        sa.Column("tax_cents", sa.BigInteger(), nullable=False),
        sa.Column("received_cents", sa.BigInteger(), nullable=False),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "reference", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("checkout_session_id", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("payment_customer_id", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_note", sa.Text(), nullable=True),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("estimated_delivery_from", sa.Date(), nullable=False),
        sa.Column("estimated_delivery_to", sa.Date(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status <> 'shipped' OR user_id IS NULL OR (carrier IS NOT NULL AND tracking_number IS NOT NULL)",
            name=op.f("ck_orders_shipped_has_tracking"),
        ),
        sa.CheckConstraint(
            "status IN ('pending_payment', 'cancelled') OR (paid_at IS NOT NULL AND payment_ref IS NOT NULL)",
            name=op.f("ck_orders_paid_has_payment"),
        ),
        sa.CheckConstraint(
            "discount_cents BETWEEN 0 AND subtotal_cents", name=op.f("ck_orders_discount_range")
        ),
        sa.CheckConstraint(
            "estimated_delivery_from <= estimated_delivery_to",
            name=op.f("ck_orders_estimate_range"),
        ),
        sa.CheckConstraint(
            "refunded_cents BETWEEN 0 AND received_cents", name=op.f("ck_orders_refund_range")
        ),
        sa.CheckConstraint(
            "total_cents = subtotal_cents - discount_cents", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("order_number", name=op.f("uq_orders_order_number")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_orders_payment_ref")),
        sa.UniqueConstraint("reference", name=op.f("uq_orders_reference")),
    )
    op.create_index(
        "ix_orders_flag",
        "orders",
        ["flag"],
        unique=False,
        postgresql_where=sa.text("flag IS NOT NULL"),
    )
    op.create_index("ix_orders_paid_at", "orders", ["paid_at"], unique=False)
    op.create_index(
        "ix_orders_payment_customer_id", "orders", ["payment_customer_id"], unique=False
    )
    op.create_index("ix_orders_status", "orders", ["status", "estimated_delivery_to"], unique=False)
    op.create_index(op.f("ix_orders_tracking_number"), "orders", ["tracking_number"], unique=False)
    op.create_index("ix_orders_user_id", "orders", ["user_id", "id"], unique=False)
    op.create_index(
        "uq_orders_pending_user_id",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_table(
        "review_photo_uploads",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_photo_uploads_user_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_review_photo_uploads")),
    )
    op.create_index(
        op.f("ix_review_photo_uploads_user_id"), "review_photo_uploads", ["user_id"], unique=False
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
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_rug_variants_rug_id_width_cm_length_cm"),
        ),
        sa.UniqueConstraint(
            "sku", deferrable=True, initially="DEFERRED", name=op.f("uq_rug_variants_sku")
        ),
    )
    op.create_index(
        "ix_rug_variants_filters",
        "rug_variants",
        ["rug_id", "price_cents", "id"],
        unique=False,
        postgresql_include=["width_cm", "length_cm", "stock"],
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        "ix_rug_variants_lowercase_sku",
        "rug_variants",
        [sa.literal_column("lower(sku)")],
        unique=False,
    )
    op.create_index("ix_rug_variants_size", "rug_variants", ["length_cm", "width_cm"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "cart_items",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("variant_id", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 10", name=op.f("ck_cart_items_valid_qty")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cart_items_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"],
            ["rug_variants.id"],
            name=op.f("fk_cart_items_variant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "variant_id", name=op.f("pk_cart_items")),
    )
    op.create_index(op.f("ix_cart_items_variant_id"), "cart_items", ["variant_id"], unique=False)
    op.create_table(
        "checkout_attempts",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_checkout_attempts_order_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checkout_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_checkout_attempts")),
    )
    op.create_index(
        op.f("ix_checkout_attempts_order_id"), "checkout_attempts", ["order_id"], unique=False
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "status_change",
                "estimate_revision",
                "partial_refund",
                name="ordereventkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "weaving",
                "finishing",
                "shipped",
                "delivered",
                "cancelled",
                "refunded",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("refund_cents", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_index(
        "uq_order_events_status_change",
        "order_events",
        ["order_id", "status"],
        unique=True,
        postgresql_where=sa.text("kind = 'status_change' AND status <> 'cancelled'"),
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("variant_id", sa.BigInteger(), nullable=False),
        sa.Column("rug_name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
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
        sa.Column("width_cm", sa.Integer(), nullable=False),
        sa.Column("length_cm", sa.Integer(), nullable=False),
        sa.Column("lead_time_weeks", sa.Integer(), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("reserved_qty", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "qty > 0 AND unit_price_cents > 0", name=op.f("ck_order_lines_positive_amounts")
        ),
        sa.CheckConstraint(
            "reserved_qty BETWEEN 0 AND qty", name=op.f("ck_order_lines_reservation_range")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["rug_id"], ["rugs.id"], name=op.f("fk_order_lines_rug_id")),
        sa.ForeignKeyConstraint(
            ["variant_id"], ["rug_variants.id"], name=op.f("fk_order_lines_variant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint(
            "order_id", "variant_id", name=op.f("uq_order_lines_order_id_variant_id")
        ),
    )
    op.create_index(op.f("ix_order_lines_rug_id"), "order_lines", ["rug_id"], unique=False)
    op.create_index(op.f("ix_order_lines_variant_id"), "order_lines", ["variant_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_tokens_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "wishlist_items",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("variant_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["rug_id"], ["rugs.id"], name=op.f("fk_wishlist_items_rug_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wishlist_items_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"],
            ["rug_variants.id"],
            name=op.f("fk_wishlist_items_variant_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wishlist_items")),
        sa.UniqueConstraint("user_id", "rug_id", name=op.f("uq_wishlist_items_user_id_rug_id")),
    )
    op.create_index(op.f("ix_wishlist_items_rug_id"), "wishlist_items", ["rug_id"], unique=False)
    op.create_index(
        op.f("ix_wishlist_items_variant_id"), "wishlist_items", ["variant_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "email",
                "push",
                "socket",
                name="notificationchannel",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("push_token_id", sa.BigInteger(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "awaiting_receipt",
                "sent",
                "failed",
                name="notificationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("ticket_id", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(channel = 'email') = (email IS NOT NULL)",
            name=op.f("ck_notifications_email_destination"),
        ),
        sa.CheckConstraint(
            "(channel = 'push') = (push_token_id IS NOT NULL)",
            name=op.f("ck_notifications_push_destination"),
        ),
        sa.ForeignKeyConstraint(
            ["push_token_id"],
            ["push_tokens.id"],
            name=op.f("fk_notifications_push_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_push_token_id"), "notifications", ["push_token_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unfinished",
        "notifications",
        ["status", "due_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'sent'"),
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("rug_id", sa.BigInteger(), nullable=False),
        sa.Column("order_line_id", sa.BigInteger(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "published",
                "rejected",
                name="reviewstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("moderated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("cardinality(photo_keys) <= 4", name=op.f("ck_reviews_photo_count")),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 20 AND 2000", name=op.f("ck_reviews_body_length")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(
            ["order_line_id"], ["order_lines.id"], name=op.f("fk_reviews_order_line_id")
        ),
        sa.ForeignKeyConstraint(["rug_id"], ["rugs.id"], name=op.f("fk_reviews_rug_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reviews_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_line_id", name=op.f("uq_reviews_order_line_id")),
    )
    op.create_index(
        "ix_reviews_published",
        "reviews",
        ["rug_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(op.f("ix_reviews_status_id"), "reviews", ["status", "id"], unique=False)
    op.create_index(op.f("ix_reviews_user_id"), "reviews", ["user_id"], unique=False)
    op.execute("INSERT INTO shop_settings DEFAULT VALUES")


def downgrade() -> None:
    op.drop_index(op.f("ix_reviews_user_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_status_id"), table_name="reviews")
    op.drop_index(
        "ix_reviews_published",
        table_name="reviews",
        postgresql_where=sa.text("status = 'published'"),
    )
    op.drop_table("reviews")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unfinished",
        table_name="notifications",
        postgresql_where=sa.text("status <> 'sent'"),
    )
    op.drop_index(op.f("ix_notifications_push_token_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_wishlist_items_variant_id"), table_name="wishlist_items")
    op.drop_index(op.f("ix_wishlist_items_rug_id"), table_name="wishlist_items")
    op.drop_table("wishlist_items")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_order_lines_variant_id"), table_name="order_lines")
    op.drop_index(op.f("ix_order_lines_rug_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(
        "uq_order_events_status_change",
        table_name="order_events",
        postgresql_where=sa.text("kind = 'status_change' AND status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_checkout_attempts_order_id"), table_name="checkout_attempts")
    op.drop_table("checkout_attempts")
    op.drop_index(op.f("ix_cart_items_variant_id"), table_name="cart_items")
    op.drop_table("cart_items")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index("ix_rug_variants_size", table_name="rug_variants")
    op.drop_index("ix_rug_variants_lowercase_sku", table_name="rug_variants")
    op.drop_index(
        "ix_rug_variants_filters",
        table_name="rug_variants",
        postgresql_include=["width_cm", "length_cm", "stock"],
        postgresql_where=sa.text("active"),
    )
    op.drop_table("rug_variants")
    op.drop_index(op.f("ix_review_photo_uploads_user_id"), table_name="review_photo_uploads")
    op.drop_table("review_photo_uploads")
    op.drop_index(
        "uq_orders_pending_user_id",
        table_name="orders",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_index("ix_orders_user_id", table_name="orders")
    op.drop_index(op.f("ix_orders_tracking_number"), table_name="orders")
    op.drop_index("ix_orders_status", table_name="orders")
    op.drop_index("ix_orders_payment_customer_id", table_name="orders")
    op.drop_index("ix_orders_paid_at", table_name="orders")
    op.drop_index(
        "ix_orders_flag", table_name="orders", postgresql_where=sa.text("flag IS NOT NULL")
    )
    op.drop_table("orders")
    op.drop_table("imported_rugs")
    op.drop_table("clip_requests")
    op.drop_index(op.f("ix_catalog_imports_user_id"), table_name="catalog_imports")
    op.drop_table("catalog_imports")
    op.drop_index(
        "ix_audit_entries_trigrams",
        table_name="audit_entries",
        postgresql_using="gin",
        postgresql_ops={
            "action": "gin_trgm_ops",
            "subject_type": "gin_trgm_ops",
            "subject_id": "gin_trgm_ops",
        },
    )
    op.drop_index(op.f("ix_audit_entries_subject_type_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_actor_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        "uq_addresses_default", table_name="addresses", postgresql_where=sa.text("is_default")
    )
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(
        "ix_users_deletion_requested_at",
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_index(
        "ix_sign_in_codes_unsent",
        table_name="sign_in_codes",
        postgresql_where=sa.text("send_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("shop_settings")
    op.drop_index("ix_rugs_search_vector", table_name="rugs", postgresql_using="gin")
    op.drop_index("ix_rugs_price", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_index("ix_rugs_newest", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_index(
        "ix_rugs_name_trigrams",
        table_name="rugs",
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.drop_index("ix_rugs_lowercase_name", table_name="rugs")
    op.drop_index(
        "ix_rugs_filters",
        table_name="rugs",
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
    op.drop_index("ix_rugs_featured", table_name="rugs", postgresql_where=sa.text("active"))
    op.drop_table("rugs")
    op.drop_table("room_scenes")
    op.drop_index(
        "ix_payment_webhooks_unprocessed",
        table_name="payment_webhooks",
        postgresql_where=sa.text("processed_at IS NULL"),
    )
    op.drop_index(op.f("ix_payment_webhooks_processed_at"), table_name="payment_webhooks")
    op.drop_table("payment_webhooks")
    op.drop_table("payment_sync_cursor")
    op.drop_table("categories")
