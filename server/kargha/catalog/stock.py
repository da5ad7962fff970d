"""Stock changes. Each is relative to the stored value, so concurrent changes add up."""

from collections.abc import Iterable

from sqlalchemy import select

from kargha.catalog.models import RugVariant
from kargha.core.database import db


def lock_variants(variant_ids: Iterable[int]) -> dict[int, RugVariant]:
    """Lock and reload variants until the transaction ends, in id order to prevent deadlocks."""
    variants = db.session.scalars(
        select(RugVariant)
        .where(RugVariant.id.in_(list(variant_ids)))
        .order_by(RugVariant.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {variant.id: variant for variant in variants}


def reserve_stock(locked_variant: RugVariant, qty: int) -> int:
    """Take up to `qty` units and return how many were taken. The rest is made to order."""
    reserved_qty = min(qty, locked_variant.stock)
    locked_variant.stock -= reserved_qty
    return reserved_qty


def release_stock(locked_variant: RugVariant, reserved_qty: int) -> None:
    locked_variant.stock += reserved_qty
