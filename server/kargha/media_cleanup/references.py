"""Every column that can hold the key of a public image or clip."""

from sqlalchemy import func, select, union

from kargha.catalog.models import Category, Rug
from kargha.core.database import db
from kargha.orders.models import OrderEvent
from kargha.reviews.models import Review
from kargha.scenes.models import RoomScene

KEY_COLUMNS = (
    Category.hero_image_key,
    OrderEvent.photo_key,
    RoomScene.photo_key,
    RoomScene.floor_mask_key,
    RoomScene.shading_key,
    Rug.image_key,
    Rug.texture_key,
)
KEY_ARRAY_COLUMNS = (Review.photo_keys, Rug.photo_keys, Rug.clip_keys)


def list_referenced_keys() -> set[str]:
    """Drafts and retired rugs count: an order line shows the current image of its rug."""
    statement = union(
        *(select(column).where(column.is_not(None)) for column in KEY_COLUMNS),
        *(select(func.unnest(column)) for column in KEY_ARRAY_COLUMNS),
    )
    return set(db.session.scalars(statement))
