from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.core.routing import create_blueprint
from kargha.wishlist.queries import list_saved_rugs, quote_rugs
from kargha.wishlist.schemas import (
    GuestWishlist,
    MergedWishlist,
    SavedRug,
    SavedRugPath,
    SavedRugRequest,
    Wishlist,
)
from kargha.wishlist.service import merge_guest_rugs, remove_rug, save_rug

blueprint = create_private_blueprint("wishlist", __name__)
guest_blueprint = create_blueprint("guest_wishlist", __name__, tag="wishlist")


@blueprint.get("/wishlist")
def get_wishlist() -> Wishlist:
    """Get all of the customer's saved rugs, which the app needs to draw every heart."""
    return Wishlist(items=list_saved_rugs(get_current_user().id))


@blueprint.put("/wishlist/items/<rugId>")
def set_saved_rug(path: SavedRugPath, body: SavedRugRequest) -> SavedRug:
    """Save a rug or change its size."""
    return save_rug(get_current_user(), path.rug_id, body.variant_id)


@blueprint.delete("/wishlist/items/<rugId>")
def delete_saved_rug(path: SavedRugPath) -> None:
    """Remove a rug, if it is saved."""
    remove_rug(get_current_user(), path.rug_id)


@blueprint.post("/wishlist/merge")
def merge_wishlist(body: GuestWishlist) -> MergedWishlist:
    """Add a guest's saved rugs to the customer's wishlist."""
    user = get_current_user()
    omitted_count = merge_guest_rugs(user, body.get_variant_ids())
    return MergedWishlist(items=list_saved_rugs(user.id), omitted_count=omitted_count)


@guest_blueprint.post("/wishlist/quote")
def quote_wishlist(body: GuestWishlist) -> Wishlist:
    """Get current sizes and prices for a guest's saved rugs. Nothing is stored."""
    return Wishlist(items=quote_rugs(body.get_variant_ids()))
