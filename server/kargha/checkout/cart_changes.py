"""Compares what the shopper saw with the catalog."""

from collections.abc import Mapping

from kargha.catalog.models import RugVariant
from kargha.checkout.schemas import CartChange, CartChangeKind, CheckoutItem
from kargha.core.errors import ConflictError


def reject_changed_items(
    items: list[CheckoutItem],
    variants: Mapping[int, RugVariant],
    own_reserved_quantities: Mapping[int, int],
) -> None:
    changes = [
        change
        for item in items
        for change in _find_changes(
            item, variants.get(item.variant_id), own_reserved_quantities.get(item.variant_id, 0)
        )
    ]
    if changes:
        raise ConflictError(
            "; ".join(f"variant {change.variant_id}: {change.kind}" for change in changes),
            code="cart_changed",
            details={"changes": [change.model_dump(mode="json") for change in changes]},
        )


def _find_changes(
    item: CheckoutItem, variant: RugVariant | None, own_reserved_qty: int
) -> list[CartChange]:
    if variant is None or not variant.active or not variant.rug.active:
        return [CartChange(variant_id=item.variant_id, kind=CartChangeKind.RETIRED)]

    made_to_order_qty = max(0, item.qty - variant.stock - own_reserved_qty)
    kinds = []
    if item.unit_price_cents != variant.price_cents:
        kinds.append(CartChangeKind.PRICE)
    if item.made_to_order_qty not in (None, made_to_order_qty):
        kinds.append(CartChangeKind.AVAILABILITY)
    return [
        CartChange(
            variant_id=item.variant_id,
            kind=kind,
            unit_price_cents=variant.price_cents,
            made_to_order_qty=made_to_order_qty,
        )
        for kind in kinds
    ]
