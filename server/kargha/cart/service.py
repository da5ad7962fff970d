"""Changes to a customer's cart. Each is idempotent, so that the app can repeat a lost request."""

from collections.abc import Mapping

from sqlalchemy import delete, select

from kargha.accounts.models import User
from kargha.accounts.users import lock_user
from kargha.cart.models import MAX_CART_LINES, CartItem
from kargha.cart.queries import list_cart_lines, quote_lines
from kargha.cart.schemas import CartLine
from kargha.core.database import db
from kargha.core.errors import ConflictError, NotFoundError


def set_line_qty(user: User, variant_id: int, qty: int) -> CartLine:
    lock_user(user)
    items = _lock_items(user.id)
    if variant_id in items:
        items[variant_id].qty = qty
    else:
        _validate_new_line(variant_id, qty, line_count=len(items))
        db.session.add(CartItem(user_id=user.id, variant_id=variant_id, qty=qty))
    [line] = list_cart_lines(user.id, variant_id)
    db.session.commit()
    return line


def remove_line(user: User, variant_id: int) -> None:
    db.session.execute(delete(CartItem).filter_by(user_id=user.id, variant_id=variant_id))
    db.session.commit()


def merge_guest_lines(user: User, qty_by_variant_id: Mapping[int, int]) -> int:
    """Keep the larger quantity of each variant, and return the number of omitted guest lines."""
    lock_user(user)
    items = _lock_items(user.id)
    for line in quote_lines(qty_by_variant_id):
        if item := items.get(line.variant_id):
            item.qty = max(item.qty, line.qty)
        elif len(items) < MAX_CART_LINES:
            item = CartItem(user_id=user.id, variant_id=line.variant_id, qty=line.qty)
            items[line.variant_id] = item
            db.session.add(item)
    db.session.commit()
    return len(qty_by_variant_id.keys() - items.keys())


def subtract_purchased_quantities(user_id: int, qty_by_variant_id: Mapping[int, int]) -> None:
    """Leave what the customer added after checkout. The caller commits, once per payment."""
    for variant_id, item in _lock_items(user_id).items():
        remaining_qty = item.qty - qty_by_variant_id.get(variant_id, 0)
        if remaining_qty > 0:
            item.qty = remaining_qty
        else:
            db.session.delete(item)


def _lock_items(user_id: int) -> dict[int, CartItem]:
    """Lock and reload the customer's rows, in variant order to prevent deadlocks."""
    items = db.session.scalars(
        select(CartItem)
        .filter_by(user_id=user_id)
        .order_by(CartItem.variant_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {item.variant_id: item for item in items}


def _validate_new_line(variant_id: int, qty: int, line_count: int) -> None:
    lines = quote_lines({variant_id: qty})
    if not lines:
        raise NotFoundError(f"variantId {variant_id} does not exist")
    if lines[0].is_retired:
        raise ConflictError(f"variantId {variant_id} is no longer sold", code="variant_retired")
    if line_count >= MAX_CART_LINES:
        raise ConflictError(
            f"the cart is limited to {MAX_CART_LINES} lines",
            code="cart_full",
            details={"limit": MAX_CART_LINES},
        )
