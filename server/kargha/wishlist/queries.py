"""Saved rugs with the catalog's current size and price."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sqlalchemy import Row, and_, select

from kargha.catalog.cards import CARD_COLUMNS, build_rug_card
from kargha.catalog.lookup import build_share_url
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.schemas import Variant
from kargha.core.database import db, get_current_time
from kargha.wishlist.models import WishlistItem
from kargha.wishlist.schemas import SavedRug

# A retired rug stays visible in a wishlist; a draft never does.
PUBLISHED_RUGS = select(*CARD_COLUMNS, Rug.active).where(Rug.published_at.is_not(None))


def list_saved_rugs(user_id: int, rug_id: int | None = None) -> list[SavedRug]:
    """The customer's saved rugs, newest first, or only the one with `rug_id`."""
    statement = (
        PUBLISHED_RUGS.add_columns(RugVariant, WishlistItem.added_at)
        .join_from(Rug, WishlistItem)
        .outerjoin(RugVariant, and_(RugVariant.id == WishlistItem.variant_id, RugVariant.active))
        .where(WishlistItem.user_id == user_id)
        .order_by(WishlistItem.added_at.desc(), WishlistItem.id)
    )
    if rug_id is not None:
        statement = statement.where(Rug.id == rug_id)
    return [
        _build_saved_rug(row, row.RugVariant, row.added_at) for row in db.session.execute(statement)
    ]


def quote_rugs(variant_id_by_rug_id: Mapping[int, int | None]) -> list[SavedRug]:
    """The given rugs in their order, without unknown ones. A size that is not sold becomes None."""
    rows = db.session.execute(PUBLISHED_RUGS.where(Rug.id.in_(variant_id_by_rug_id)))
    row_by_rug_id = {row.id: row for row in rows}
    variants = db.session.scalars(
        select(RugVariant).where(
            RugVariant.id.in_(set(variant_id_by_rug_id.values()) - {None}), RugVariant.active
        )
    )
    variant_by_rug_id = {
        variant.rug_id: variant
        for variant in variants
        if variant_id_by_rug_id.get(variant.rug_id) == variant.id
    }
    now = get_current_time()
    return [
        _build_saved_rug(row_by_rug_id[rug_id], variant_by_rug_id.get(rug_id), now)
        for rug_id in variant_id_by_rug_id
        if rug_id in row_by_rug_id
    ]


def _build_saved_rug(
    row: Row[*tuple[Any, ...]], variant: RugVariant | None, added_at: datetime
) -> SavedRug:
    return SavedRug(
        rug=build_rug_card(row),
        variant=Variant.model_validate(variant) if variant else None,
        share_url=build_share_url(row.slug),
        is_retired=not row.active,
        added_at=added_at,
    )
