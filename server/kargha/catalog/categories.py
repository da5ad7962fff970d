from sqlalchemy import func, select

from kargha.catalog.models import Category, Rug
from kargha.catalog.schemas import CategoryTile
from kargha.core.database import db
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url


def list_category_tiles() -> list[CategoryTile]:
    """Categories that have rugs for sale. One without a hero image shows one of its rugs."""
    memberships = (
        select(func.unnest(Rug.style_category_ids).label("category_id"), Rug.texture_key)
        .where(Rug.active)
        .subquery()
    )
    rows = db.session.execute(
        select(Category, func.count(), func.min(memberships.c.texture_key.collate("C")))
        .join(memberships, memberships.c.category_id == Category.id)
        .group_by(Category.id)
        .order_by(Category.sort_order, Category.id)
    )
    return [
        CategoryTile(
            id=category.id,
            name=category.name,
            sort_order=category.sort_order,
            hero_image_url=build_image_url(category.hero_image_key or texture_key, Rendition.CARD),
            related_category_ids=category.related_category_ids,
            rug_count=rug_count,
        )
        for category, rug_count, texture_key in rows
    ]
