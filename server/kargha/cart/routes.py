from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.cart.queries import list_cart_lines, quote_lines
from kargha.cart.schemas import Cart, CartLine, CartLinePath, CartLineRequest, GuestCart, MergedCart
from kargha.cart.service import merge_guest_lines, remove_line, set_line_qty
from kargha.core.routing import create_blueprint

blueprint = create_private_blueprint("cart", __name__)
guest_blueprint = create_blueprint("guest_cart", __name__, tag="cart")


@blueprint.get("/cart")
def get_cart() -> Cart:
    """Get the customer's cart with current prices and availability."""
    return Cart(items=list_cart_lines(get_current_user().id))


@blueprint.put("/cart/items/<variantId>")
def set_cart_line(path: CartLinePath, body: CartLineRequest) -> CartLine:
    """Add a line or set its quantity."""
    return set_line_qty(get_current_user(), path.variant_id, body.qty)


@blueprint.delete("/cart/items/<variantId>")
def delete_cart_line(path: CartLinePath) -> None:
    """Remove a line, if it is in the cart."""
    remove_line(get_current_user(), path.variant_id)


@blueprint.post("/cart/merge")
def merge_cart(body: GuestCart) -> MergedCart:
    """Merge a guest's lines into the customer's cart, keeping the larger quantity of each."""
    user = get_current_user()
    omitted_count = merge_guest_lines(user, body.get_quantities())
    return MergedCart(items=list_cart_lines(user.id), omitted_count=omitted_count)


@guest_blueprint.post("/cart/quote")
def quote_cart(body: GuestCart) -> Cart:
    """Get current prices and availability for a guest's lines. Nothing is stored."""
    return Cart(items=quote_lines(body.get_quantities()))
