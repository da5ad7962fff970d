"""Search has no table of its own, only indexes, so an edit is searchable when it commits."""

from sqlalchemy import Index, func, text

from kargha.catalog.models import Rug, RugVariant

LOWERCASE_NAME = func.lower(Rug.name)
LOWERCASE_SKU = func.lower(RugVariant.sku)

Index("ix_rugs_search_vector", Rug.search_vector, postgresql_using="gin")
Index("ix_rugs_lowercase_name", LOWERCASE_NAME)
Index(
    "ix_rugs_name_trigrams",
    Rug.name,
    postgresql_using="gin",
    postgresql_ops={"name": "gin_trgm_ops"},
)
Index("ix_rug_variants_lowercase_sku", LOWERCASE_SKU)

# Covering indexes: rug rows are wide, and facets read these columns for most of the catalog.
# Each is in the order of rug ids, so that PostgreSQL joins them without sorting or hashing.
Index(
    "ix_rugs_filters",
    Rug.id,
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
    postgresql_where=text("active"),
)
Index(
    "ix_rug_variants_filters",
    RugVariant.rug_id,
    RugVariant.price_cents,
    RugVariant.id,
    postgresql_include=["width_cm", "length_cm", "stock", "size_band_bit"],
    postgresql_where=text("active"),
)
Index(
    "ix_rug_variants_size",
    RugVariant.length_cm,
    RugVariant.width_cm,
    RugVariant.rug_id,
    postgresql_include=["price_cents", "stock", "size_band_bit"],
    postgresql_where=text("active"),
)
