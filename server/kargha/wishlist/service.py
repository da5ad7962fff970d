"""Changes to a wishlist. Each is idempotent, so that the app can repeat a lost request."""

from collections.abc import Mapping

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from kargha.accounts.models import User
from kargha.accounts.users import lock_user
from kargha.core.database import db
from kargha.core.errors import ConflictError, InvalidInputError, NotFoundError
from kargha.wishlist.models import MAX_WISHLIST_RUGS, WishlistItem
from kargha.wishlist.queries import list_saved_rugs, quote_rugs
from kargha.wishlist.schemas import SavedRug


def save_rug(user: User, rug_id: int, variant_id: int | None) -> SavedRug:
    """Save a rug or change its size. A `variant_id` of None keeps an earlier choice."""
    quoted_rugs = quote_rugs({rug_id: variant_id})
    if not quoted_rugs:
        raise NotFoundError(f"rugId {rug_id} does not exist")
    if variant_id is not None and quoted_rugs[0].variant is None:
        raise InvalidInputError({"variantId": f"is not a size on sale for rugId {rug_id}"})
    if _store_within_limit(user, quoted_rugs) == 0:
        raise ConflictError(
            f"the wishlist is limited to {MAX_WISHLIST_RUGS} rugs",
            code="wishlist_full",
            details={"limit": MAX_WISHLIST_RUGS},
        )
    [saved_rug] = list_saved_rugs(user.id, rug_id)
    db.session.commit()
    return saved_rug


def remove_rug(user: User, rug_id: int) -> None:
    db.session.execute(delete(WishlistItem).filter_by(user_id=user.id, rug_id=rug_id))
    db.session.commit()


def merge_guest_rugs(user: User, variant_id_by_rug_id: Mapping[int, int | None]) -> int:
    """Save a guest's rugs in order until the limit, and return the number of omitted ones."""
    stored_count = _store_within_limit(user, quote_rugs(variant_id_by_rug_id))
    db.session.commit()
    return len(variant_id_by_rug_id) - stored_count


def _store_within_limit(user: User, saved_rugs: list[SavedRug]) -> int:
    """Insert or update the rugs that fit, and return their number."""
    lock_user(user)
    rug_ids = set(db.session.scalars(select(WishlistItem.rug_id).filter_by(user_id=user.id)))
    rows = []
    for saved_rug in saved_rugs:
        if saved_rug.rug.id in rug_ids or len(rug_ids) < MAX_WISHLIST_RUGS:
            rug_ids.add(saved_rug.rug.id)
            variant_id = saved_rug.variant.id if saved_rug.variant else None
            rows.append({"user_id": user.id, "rug_id": saved_rug.rug.id, "variant_id": variant_id})
    if rows:
        statement = insert(WishlistItem).values(rows)
        chosen_variant_id = func.coalesce(statement.excluded.variant_id, WishlistItem.variant_id)
        db.session.execute(
            statement.on_conflict_do_update(
                index_elements=["user_id", "rug_id"], set_={"variant_id": chosen_variant_id}
            )
        )
    return len(rows)
