"""The order in which the demo shop is seeded."""

from sqlalchemy import select, text
from sqlalchemy.orm import selectinload

from dev.rooms.seed import seed_scenes
from dev.seed.categories import seed_categories
from dev.seed.customer_history import seed_customer_history
from dev.seed.image_plan import DEMO_RUG_COUNT
from dev.seed.logins import seed_customer_login, seed_staff_login
from dev.seed.reviews import seed_sample_reviews
from dev.seed.rugs import seed_rugs
from dev.seed.shop_settings import seed_shop_settings
from kargha.catalog.models import Rug
from kargha.core.database import db


def seed_shop(rug_count: int) -> None:
    """Fill an empty database. A `rug_count` of 0 adds only the staff login."""
    if rug_count:
        # This commits, so it goes first: an interrupted seed must not leave a partial catalog.
        seed_scenes()
        seed_demo_catalog(rug_count)
    seed_staff_login()
    # Without statistics the planner treats the new tables as empty until autovacuum runs.
    db.session.execute(text("ANALYZE"))
    db.session.commit()


def seed_demo_catalog(rug_count: int) -> None:
    seed_shop_settings()
    seed_categories()
    seed_rugs(rug_count)
    rugs = db.session.scalars(
        select(Rug)
        .options(selectinload(Rug.variants))
        .order_by(Rug.featured_rank)
        .limit(DEMO_RUG_COUNT)
    ).all()
    seed_sample_reviews(rugs)
    seed_customer_history(seed_customer_login(), rugs)
