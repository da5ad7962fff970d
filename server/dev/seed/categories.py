"""The demo shop's categories."""

from dataclasses import dataclass

from dev.seed.manifest import load_manifest
from kargha.catalog.models import Category
from kargha.core.database import db


@dataclass(frozen=True)
class DemoCategory:
    id: str
    # The featured design whose texture fills the category's tile.
    hero_design_name: str
    related_ids: list[str]


DEMO_CATEGORIES = [
    DemoCategory("oriental", "medallion", ["floral", "vintage", "transitional"]),
    DemoCategory("contemporary", "agate", ["abstract", "geometric", "solid"]),
    DemoCategory("floral", "ogee", ["oriental", "transitional", "vintage"]),
    DemoCategory("transitional", "washed_oushak", ["vintage", "floral", "oriental"]),
    DemoCategory("geometric", "arches", ["contemporary", "tribal", "moroccan"]),
    DemoCategory("tribal", "gul_column", ["moroccan", "geometric", "oriental"]),
    DemoCategory("moroccan", "shag_registers", ["tribal", "geometric", "natural"]),
    DemoCategory("abstract", "brushwork", ["contemporary", "solid", "geometric"]),
    DemoCategory("vintage", "distressed_medallion", ["transitional", "oriental", "floral"]),
    DemoCategory("solid", "carved", ["natural", "contemporary", "abstract"]),
    DemoCategory("natural", "jute_diamonds", ["solid", "moroccan", "geometric"]),
]


def seed_categories() -> None:
    for sort_order, category in enumerate(DEMO_CATEGORIES):
        hero_entry = next(
            entry
            for entry in load_manifest()
            if entry.spec.design_name == category.hero_design_name
        )
        db.session.add(
            Category(
                id=category.id,
                name=category.id.title(),
                sort_order=sort_order,
                hero_image_key=hero_entry.texture_key,
                related_category_ids=category.related_ids,
            )
        )
