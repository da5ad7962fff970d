"""The catalog index, against which the app matches rugs to a room while offline."""

import hashlib
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Numeric,
    ScalarSelect,
    Select,
    Text,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from kargha.catalog.categories import list_category_tiles
from kargha.catalog.models import Category, Rug, RugVariant
from kargha.core.database import db
from kargha.core.settings import get_settings
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url

# Raise this when the response changes shape, so that stored copies stop validating.
FORMAT_VERSION = 1

# PostgreSQL's id of the transaction that last wrote a row.
_ROW_VERSION = column("xmin", Text)
_VARIANT_COLUMNS = (RugVariant.width_cm, RugVariant.length_cm, RugVariant.price_cents)


def compute_index_etag() -> str:
    """Fingerprint the index without building it. A change of stock leaves the result unchanged."""
    checksums = db.session.execute(
        select(
            _select_checksum(Category.id, _ROW_VERSION),
            _select_checksum(Rug.id, _ROW_VERSION).where(Rug.active),
            _select_checksum(RugVariant.id, *_VARIANT_COLUMNS).where(RugVariant.active),
        )
    ).one()
    fingerprint = f"{FORMAT_VERSION} {get_settings().public_url} {tuple(checksums)}"
    return hashlib.blake2b(fingerprint.encode(), digest_size=12).hexdigest()


def build_index_json() -> bytes:
    """A CatalogIndex. PostgreSQL serializes the rugs, so other requests run in the meantime."""
    rug_rows = _select_index_rugs().subquery("rug")
    rugs_json = db.session.scalar(
        select(func.string_agg(func.row_to_json(rug_rows.table_valued()).cast(Text), ","))
    )
    categories_json = ",".join(tile.model_dump_json() for tile in list_category_tiles())
    return f'{{"categories":[{categories_json}],"rugs":[{rugs_json or ""}]}}'.encode()


def _select_checksum(*columns: object) -> ScalarSelect[Any]:
    return select(func.sum(func.hash_record_extended(func.row(*columns), 0))).scalar_subquery()


def _select_index_rugs() -> Select[*tuple[Any, ...]]:
    url_prefix, url_suffix = build_image_url("{key}", Rendition.CARD).split("{key}")
    return (
        select(
            Rug.id.cast(Text).label("id"),
            Rug.name,
            func.concat(url_prefix, Rug.image_key, url_suffix).label("imageUrl"),
            Rug.image_placeholder.label("imagePlaceholder"),
            Rug.image_aspect_ratio.label("imageAspectRatio"),
            Rug.shape,
            Rug.materials,
            Rug.style_category_ids.label("styleCategoryIds"),
            Rug.rating_avg.label("ratingAvg"),
            Rug.rating_count.label("ratingCount"),
            _select_colors().label("colors"),
            _select_variants().label("variants"),
        )
        .where(Rug.active)
        .order_by(Rug.featured_rank, Rug.id)
    )


def _select_colors() -> ColumnElement[Any]:
    color = func.jsonb_array_elements(Rug.colors).table_valued(column("value", JSONB)).c.value
    share_pct = (color["share"].astext.cast(Numeric) * 100).cast(Integer)
    colors = select(func.json_agg(func.json_build_array(color["hex"].astext, share_pct)))
    return func.coalesce(colors.scalar_subquery(), func.json_build_array())


def _select_variants() -> ScalarSelect[Any]:
    variant = func.json_build_array(RugVariant.id.cast(Text), *_VARIANT_COLUMNS)
    return (
        select(func.json_agg(aggregate_order_by(variant, RugVariant.id)))
        .where(RugVariant.rug_id == Rug.id, RugVariant.active)
        .scalar_subquery()
    )
