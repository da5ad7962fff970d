"""Cart lines with the catalog's current price and availability."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sqlalchemy import Row, select

from kargha.cart.models import CartItem
from kargha.cart.reservations import get_own_reservations
from kargha.cart.schemas import CartLine
from kargha.catalog.cards import CARD_COLUMNS, build_rug_card
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db, get_current_time

# A retired rug stays visible in a cart; a draft never does.
PUBLISHED_VARIANTS = (
    select(*CARD_COLUMNS, Rug.active, RugVariant)
    .join_from(RugVariant, Rug)
    .where(Rug.published_at.is_not(None))
)


def list_cart_lines(user_id: int, variant_id: int | None = None) -> list[CartLine]:
    """The customer's lines, newest first, or only the line of `variant_id`."""
    statement = (
        PUBLISHED_VARIANTS.add_columns(CartItem.qty, CartItem.added_at)
        .join(CartItem, CartItem.variant_id == RugVariant.id)
        .where(CartItem.user_id == user_id)
        .order_by(CartItem.added_at.desc(), CartItem.variant_id)
    )
    if variant_id is not None:
        statement = statement.where(CartItem.variant_id == variant_id)
    reservations = get_own_reservations(user_id)
    return [
        _build_line(row, row.qty, row.added_at, reservations.get(row.RugVariant.id, 0))
        for row in db.session.execute(statement)
    ]


def quote_lines(qty_by_variant_id: Mapping[int, int]) -> list[CartLine]:
    """Lines for the given quantities, without those whose variant is unknown."""
    rows = db.session.execute(
        PUBLISHED_VARIANTS.where(RugVariant.id.in_(qty_by_variant_id)).order_by(RugVariant.id)
    )
    now = get_current_time()
    return [
        _build_line(row, qty_by_variant_id[row.RugVariant.id], now, reserved_qty=0) for row in rows
    ]


def _build_line(
    row: Row[*tuple[Any, ...]], qty: int, added_at: datetime, reserved_qty: int
) -> CartLine:
    variant: RugVariant = row.RugVariant
    return CartLine(
        variant_id=variant.id,
        qty=qty,
        rug=build_rug_card(row),
        width_cm=variant.width_cm,
        length_cm=variant.length_cm,
        unit_price_cents=variant.price_cents,
        available_qty=variant.stock + reserved_qty,
        lead_time_weeks=variant.lead_time_weeks,
        is_retired=not (row.active and variant.active),
        added_at=added_at,
    )
