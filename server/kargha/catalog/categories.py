from slugify import slugify
from sqlalchemy import Text, any_, cast, func, literal, select, update

from kargha.catalog.models import Category, Rug
from kargha.catalog.schemas import CategoryTile
from kargha.core.database import db
from kargha.core.errors import ConflictError, InvalidInputError
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url

MAX_CATEGORY_NAME_LENGTH = 40


def list_all_categories() -> list[Category]:
    return list(db.session.scalars(select(Category).order_by(Category.sort_order, Category.id)))


def list_category_tiles() -> list[CategoryTile]:
    """Categories that have rugs for sale. One without a hero image shows its first rug."""
    memberships = (
        select(func.unnest(Rug.style_category_ids).label("category_id"), Rug.id)
        .where(Rug.active)
        .subquery()
    )
    summaries = (
        select(
            memberships.c.category_id,
            func.count().label("rug_count"),
            func.min(memberships.c.id).label("first_rug_id"),
        )
        .group_by(memberships.c.category_id)
        .subquery()
    )
    tile_image_key = cast(func.coalesce(Category.hero_image_key, Rug.texture_key), Text)
    rows = db.session.execute(
        select(Category, summaries.c.rug_count, tile_image_key)
        .join(summaries, summaries.c.category_id == Category.id)
        .join(Rug, Rug.id == summaries.c.first_rug_id)
        .order_by(Category.sort_order, Category.id)
    )
    return [
        CategoryTile(
            id=category.id,
            name=category.name,
            sort_order=category.sort_order,
            hero_image_url=build_image_url(image_key, Rendition.CARD),
            related_category_ids=category.related_category_ids,
            rug_count=rug_count,
        )
        for category, rug_count, image_key in rows
    ]


def name_category(category: Category, name: str) -> None:
    """Set the name, and the id of a new category. An id never changes."""
    category_id = category.id or slugify(name)
    if not category_id:
        raise InvalidInputError({"name": "The name needs a letter or a digit."})
    other_categories = [other for other in list_all_categories() if other is not category]
    if any(
        other.id == category_id or other.name.lower() == name.lower() for other in other_categories
    ):
        raise InvalidInputError({"name": "Another category has this name."})
    category.id, category.name = category_id, name


def delete_category(category: Category) -> None:
    """Delete an unused category and the references to it. Does not commit."""
    rug_count = db.session.scalar(
        select(func.count()).where(literal(category.id) == any_(Rug.style_category_ids))
    )
    if rug_count:
        raise ConflictError(
            f"{category.name} still has rugs ({rug_count}). Move them to another category first."
        )
    remaining_ids = func.array_remove(Category.related_category_ids, category.id)
    db.session.execute(update(Category).values(related_category_ids=remaining_ids))
    db.session.delete(category)
