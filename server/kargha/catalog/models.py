from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    Double,
    ForeignKey,
    Index,
    UniqueConstraint,
    case,
    column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.catalog.colors import RugColor
from kargha.catalog.enums import ColorFamily, Material, Shape, SizeBand
from kargha.catalog.materials import BIT_BY_MATERIAL
from kargha.catalog.sizes import BIT_BY_SIZE_BAND, MAX_AREA_CM2_BY_SIZE_BAND
from kargha.core.database import Base, CreatedAt, PrimaryKey, create_enum_type

UNRANKED = 1_000_000

_MATERIAL_MASK = " + ".join(
    f"('{material}' = ANY (materials))::integer * {bit}"
    for material, bit in BIT_BY_MATERIAL.items()
)
_SIZE_BAND_BIT = case(
    *(
        (column("width_cm") * column("length_cm") <= max_area_cm2, BIT_BY_SIZE_BAND[size_band])
        for size_band, max_area_cm2 in MAX_AREA_CM2_BY_SIZE_BAND.items()
    ),
    else_=BIT_BY_SIZE_BAND[SizeBand.OVERSIZE],
)


class Category(Base):
    __tablename__ = "categories"

    # A slug such as "oriental".
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    sort_order: Mapped[int] = mapped_column(default=0)
    hero_image_key: Mapped[str | None]
    related_category_ids: Mapped[list[str]] = mapped_column(default=list)


class Rug(Base):
    """A design. It is a draft until `published_at` is set, and retired when inactive after that."""

    __tablename__ = "rugs"
    __table_args__ = (
        CheckConstraint("NOT active OR published_at IS NOT NULL", name="active_is_published"),
        CheckConstraint(
            "published_at IS NULL OR (image_key IS NOT NULL AND texture_key IS NOT NULL)",
            name="published_has_image",
        ),
        CheckConstraint("NOT active OR variant_count > 0", name="active_has_variant"),
        CheckConstraint("knots_per_sq_in > 0", name="positive_knot_density"),
        Index("ix_rugs_featured", "featured_rank", "id", postgresql_where=text("active")),
        Index("ix_rugs_newest", "published_at", "id", postgresql_where=text("active")),
        Index("ix_rugs_price", "from_price_cents", "id", postgresql_where=text("active")),
    )

    id: Mapped[PrimaryKey]
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    materials: Mapped[list[Material]] = mapped_column(
        ARRAY(create_enum_type(Material, has_constraint=False)), default=list
    )
    material_mask: Mapped[int] = mapped_column(
        Computed(_MATERIAL_MASK, persisted=True), deferred=True
    )
    shape: Mapped[Shape] = mapped_column(default=Shape.RECTANGLE)
    style_category_ids: Mapped[list[str]] = mapped_column(default=list)
    knots_per_sq_in: Mapped[int | None]
    origin: Mapped[str] = mapped_column(default="")
    care_notes: Mapped[str] = mapped_column(default="")

    # The whole rug from above. The columns down to `color_family` are derived from it.
    image_key: Mapped[str | None]
    image_placeholder: Mapped[str] = mapped_column(default="")
    image_aspect_ratio: Mapped[float] = mapped_column(default=1.0)
    # Left, top, right and bottom of the rug without margin and fringe, as fractions of the image.
    body_box: Mapped[list[float]] = mapped_column(ARRAY(Double), default=lambda: [0, 0, 1, 1])
    texture_key: Mapped[str | None]
    colors: Mapped[list[RugColor]] = mapped_column(JSONB, default=list)
    color_family: Mapped[ColorFamily] = mapped_column(default=ColorFamily.MULTI)
    is_color_family_overridden: Mapped[bool] = mapped_column(default=False)
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    clip_keys: Mapped[list[str]] = mapped_column(default=list)

    # Summaries of the active variants and the published reviews, so that a card needs no join.
    from_price_cents: Mapped[int] = mapped_column(default=0)
    variant_count: Mapped[int] = mapped_column(default=0)
    size_band_mask: Mapped[int] = mapped_column(default=0)
    rating_avg: Mapped[float] = mapped_column(default=0.0)
    rating_count: Mapped[int] = mapped_column(default=0)

    # Lower ranks come first in an unfiltered list.
    featured_rank: Mapped[int] = mapped_column(default=UNRANKED)
    active: Mapped[bool] = mapped_column(default=False)
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            "setweight(to_tsvector('english', name), 'A')"
            " || to_tsvector('english', description || ' ' || origin)",
            persisted=True,
        ),
        deferred=True,
    )

    variants: Mapped[list["RugVariant"]] = relationship(
        back_populates="rug",
        cascade="all, delete-orphan",
        order_by=lambda: (RugVariant.width_cm * RugVariant.length_cm, RugVariant.id),
    )


class RugVariant(Base):
    """One size of a rug. It is for sale while both it and its rug are active."""

    __tablename__ = "rug_variants"
    __table_args__ = (
        # Deferred, so that one save can swap the sizes or SKUs of two variants.
        UniqueConstraint("rug_id", "width_cm", "length_cm", deferrable=True, initially="DEFERRED"),
        UniqueConstraint("sku", deferrable=True, initially="DEFERRED"),
        CheckConstraint("width_cm > 0 AND length_cm >= width_cm", name="valid_size"),
        CheckConstraint("price_cents > 0", name="positive_price"),
        CheckConstraint("stock >= 0", name="non_negative_stock"),
        CheckConstraint("lead_time_weeks > 0", name="positive_lead_time"),
    )

    id: Mapped[PrimaryKey]
    rug_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("rugs.id", ondelete="CASCADE"))
    sku: Mapped[str]
    width_cm: Mapped[int]
    length_cm: Mapped[int]
    price_cents: Mapped[int]
    # Units that are ready to ship and not reserved by an order.
    stock: Mapped[int] = mapped_column(default=0)
    # Weeks until dispatch when the unit is made to order.
    lead_time_weeks: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    size_band_bit: Mapped[int] = mapped_column(
        Computed(_SIZE_BAND_BIT, persisted=True), deferred=True
    )

    rug: Mapped[Rug] = relationship(back_populates="variants")


class ShopSettings(Base):
    """Policy that staff edit. The table has one row, which a migration inserts."""

    __tablename__ = "shop_settings"
    __table_args__ = (
        CheckConstraint("id = 1", name="single_row"),
        CheckConstraint("dispatch_min_days BETWEEN 0 AND dispatch_max_days", name="dispatch_range"),
        CheckConstraint("transit_min_days BETWEEN 0 AND transit_max_days", name="transit_range"),
        CheckConstraint("shipping_cents >= 0", name="non_negative_shipping"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, server_default="1")
    support_email: Mapped[str] = mapped_column(server_default="")
    shipping_cents: Mapped[int] = mapped_column(server_default="0")
    dispatch_min_days: Mapped[int] = mapped_column(server_default="3")
    dispatch_max_days: Mapped[int] = mapped_column(server_default="5")
    transit_min_days: Mapped[int] = mapped_column(server_default="5")
    transit_max_days: Mapped[int] = mapped_column(server_default="10")
    # The lead time of a new variant for which staff give none.
    default_lead_time_weeks: Mapped[int] = mapped_column(server_default="12")
    return_window_days: Mapped[int] = mapped_column(server_default="30")
    shipping_policy: Mapped[str] = mapped_column(server_default="")
    returns_policy: Mapped[str] = mapped_column(server_default="")
    privacy_policy: Mapped[str] = mapped_column(server_default="")
