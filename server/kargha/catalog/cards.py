"""Rug cards, built from a few columns because loading whole rows costs several times more."""

from typing import Any

from sqlalchemy import Row

from kargha.catalog.models import Rug
from kargha.catalog.schemas import RugCard
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url

CARD_COLUMNS = (
    Rug.id,
    Rug.slug,
    Rug.name,
    Rug.image_key,
    Rug.image_placeholder,
    Rug.image_aspect_ratio,
    Rug.from_price_cents,
    Rug.variant_count,
    Rug.color_family,
    Rug.materials,
    Rug.shape,
    Rug.rating_avg,
    Rug.rating_count,
)


def get_card_fields(rug: Rug | Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """RugCard's fields for a published rug, or for a row that includes CARD_COLUMNS."""
    if isinstance(rug, Row):
        fields = rug._asdict()
    else:
        fields = {column.key: getattr(rug, column.key) for column in CARD_COLUMNS}
    fields["image_url"] = build_image_url(fields["image_key"], Rendition.CARD)
    return fields


def build_rug_card(rug: Rug | Row[*tuple[Any, ...]]) -> RugCard:
    return RugCard.model_validate(get_card_fields(rug))
