from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from kargha.catalog.cards import CARD_COLUMNS, build_rug_card
from kargha.catalog.categories import list_category_tiles
from kargha.catalog.models import Rug
from kargha.catalog.schemas import RugCard
from kargha.core.database import db
from kargha.scenes.pictures import build_cover_photo_url, get_rug_scene_media
from kargha.storefront.schemas import Home, HomeHero

CAROUSEL_RUG_COUNT = 10
# Ranking adds this many reviews of this rating to each rug, so that one 5-star review ranks low.
PRIOR_REVIEW_COUNT = 5
PRIOR_RATING = 4

_CAROUSEL = select(*CARD_COLUMNS).where(Rug.active).limit(CAROUSEL_RUG_COUNT)


def build_home() -> Home:
    rug_count, rating_count, star_count = db.session.execute(
        select(
            func.count().filter(Rug.active),
            func.coalesce(func.sum(Rug.rating_count), 0),
            func.sum(Rug.rating_avg * Rug.rating_count),
        )
    ).one()
    return Home(
        hero=_build_hero(),
        categories=list_category_tiles(),
        new_rugs=list_new_rugs(),
        top_rated_rugs=_list_top_rated_rugs(),
        rug_count=rug_count,
        rating_avg=round(star_count / rating_count, 2) if rating_count else 0,
        rating_count=rating_count,
    )


def _build_hero() -> HomeHero | None:
    rug = db.session.scalar(
        select(Rug)
        .options(selectinload(Rug.variants))
        .where(Rug.active)
        .order_by(Rug.featured_rank, Rug.id)
        .limit(1)
    )
    if rug is None:
        return None
    pictures = [] if rug.photo_keys else get_rug_scene_media(rug).pictures
    return HomeHero(
        rug_id=rug.id,
        rug_name=rug.name,
        image_url=pictures[0].url if pictures else build_cover_photo_url(rug),
        image_placeholder=rug.image_placeholder,
        is_visualization=bool(pictures),
    )


def list_new_rugs() -> list[RugCard]:
    rows = db.session.execute(_CAROUSEL.order_by(Rug.published_at.desc(), Rug.id.desc()))
    return [build_rug_card(row) for row in rows]


def _list_top_rated_rugs() -> list[RugCard]:
    star_count = Rug.rating_avg * Rug.rating_count + PRIOR_RATING * PRIOR_REVIEW_COUNT
    weighted_rating = star_count / (Rug.rating_count + PRIOR_REVIEW_COUNT)
    rows = db.session.execute(
        _CAROUSEL.where(Rug.rating_avg >= PRIOR_RATING).order_by(weighted_rating.desc(), Rug.id)
    )
    return [build_rug_card(row) for row in rows]
