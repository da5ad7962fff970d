"""The demo shop's categories and policy."""

from dataclasses import dataclass

from dev.seed.manifest import load_manifest
from kargha.catalog.models import Category
from kargha.catalog.shop import get_shop_settings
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
        hero = next(
            entry
            for entry in load_manifest()
            if entry.spec.design_name == category.hero_design_name
        )
        db.session.add(
            Category(
                id=category.id,
                name=category.id.title(),
                sort_order=sort_order,
                hero_image_key=hero.texture_key,
                related_category_ids=category.related_ids,
            )
        )


def seed_shop_settings() -> None:
    settings = get_shop_settings()
    settings.support_email = "care@example.com"
    settings.shipping_policy = (
        "Shipping is free. A rug that is in stock leaves our workshop in India within a few days. "
        "A made-to-order rug is knotted for you first, and its size shows how long that takes.\n\n"
        "Every rug travels rolled, wrapped and insured, with a tracking number."
    )
    settings.returns_policy = (
        "Live with your rug for a while. If it is not right for the room, write to us and we will "
        "collect it and refund you in full. Made-to-order rugs can be returned only if they are "
        "faulty.\n\nHand-knotted rugs vary by up to 2% in width and 4% in length, and each dye lot "
        "is a little different."
    )
    settings.privacy_policy = (
        "We keep your email address, delivery addresses, wishlist, orders and reviews in order to "
        "run your account. Payment details go to Shopify and never reach us. Photos that you take "
        "in Room Snap and Room Preview stay on your phone.\n\nYou can ask us to delete your data "
        "from the Account tab. We keep orders, without your name or address, for tax records."
    )
