from sqlalchemy import any_, bindparam, select

from kargha.catalog.cards import get_card_fields
from kargha.catalog.lookup import build_share_url
from kargha.catalog.models import Category, Rug
from kargha.catalog.schemas import Variant
from kargha.core.database import db
from kargha.media.clips import build_clip_url
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url
from kargha.scenes.pictures import get_rug_scene_media
from kargha.scenes.schemas import ScenePicture
from kargha.storefront.schemas import GalleryImage, RugCategory, RugDetail

_CATEGORY_NAMES = select(Category.id, Category.name).where(Category.id == any_(bindparam("ids")))


def build_rug_detail(rug: Rug) -> RugDetail:
    scene_media = get_rug_scene_media(rug)
    gallery = [*_list_photographs(rug), *map(_describe_scene_picture, scene_media.pictures)]
    return RugDetail(
        **get_card_fields(rug),
        active=rug.active,
        description=rug.description,
        categories=_list_rug_categories(rug),
        colors=rug.colors,
        knots_per_sq_in=rug.knots_per_sq_in,
        origin=rug.origin,
        care_notes=rug.care_notes,
        variants=[
            Variant.model_validate(variant)
            for variant in rug.variants
            if rug.active and variant.active
        ],
        gallery=gallery,
        image_urls=[image.url for image in gallery],
        texture_url=build_image_url(str(rug.texture_key), Rendition.TEXTURE),
        reel_video_urls=[*map(build_clip_url, rug.clip_keys), *scene_media.clip_urls],
        share_url=build_share_url(rug.slug),
    )


def _list_rug_categories(rug: Rug) -> list[RugCategory]:
    rows = db.session.connection().execute(_CATEGORY_NAMES, {"ids": rug.style_category_ids})
    names = dict(rows.all())
    return [
        RugCategory(id=category_id, name=names[category_id])
        for category_id in rug.style_category_ids
        if category_id in names
    ]


def _describe_scene_picture(picture: ScenePicture) -> GalleryImage:
    return GalleryImage(
        kind="close_up" if picture.is_close_up else "room",
        url=picture.url,
        is_visualization=True,
        room_type=picture.room_type,
        variant_id=picture.variant_id,
    )


def _list_photographs(rug: Rug) -> list[GalleryImage]:
    return [
        GalleryImage(kind="top_down", url=build_image_url(str(rug.image_key), Rendition.GALLERY)),
        *(
            GalleryImage(kind="photo", url=build_image_url(key, Rendition.GALLERY))
            for key in rug.photo_keys
        ),
    ]
