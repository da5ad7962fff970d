"""Rules for changing a rug, shared by the back office and the CSV import. Nothing here commits."""

from collections.abc import Sequence

from PIL import Image
from slugify import slugify
from sqlalchemy import select

from kargha.catalog.enums import Shape
from kargha.catalog.images import analyze_rug_image, crop_texture
from kargha.catalog.models import Rug
from kargha.catalog.size_parsing import RugSize
from kargha.catalog.sizes import EQUAL_SIDED_SHAPES, compute_size_band_mask
from kargha.core.database import db, get_current_time
from kargha.core.errors import ConflictError, InvalidInputError
from kargha.media.store import get_media_store
from kargha.media.uploads import save_image

MAX_SLUG_LENGTH = 120
MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 5000
MAX_SKU_LENGTH = 64
MAX_PRICE_CENTS = 100_000_00
MAX_STOCK = 100_000
MAX_LEAD_TIME_WEEKS = 156
MAX_KNOTS_PER_SQ_IN = 5000

WHOLE_IMAGE_BOX = (0.0, 0.0, 1.0, 1.0)
MIN_BODY_SIDE_PX = 16


def build_slug(text: str) -> str:
    """The slug is never empty or all digits, which would read as a rug id."""
    slug = slugify(text, max_length=MAX_SLUG_LENGTH)
    return slug if slug and not slug.isdigit() else f"rug-{slug}".rstrip("-")


def find_unused_slug(name: str) -> str:
    base_slug = build_slug(name)
    used_slugs = set(db.session.scalars(select(Rug.slug).where(Rug.slug.startswith(base_slug))))
    candidates = [base_slug, *(f"{base_slug}-{index + 2}" for index in range(len(used_slugs)))]
    return next(slug for slug in candidates if slug not in used_slugs)


def refresh_variant_summary(rug: Rug) -> None:
    """Call after changing variants. A rug with no size left for sale is retired."""
    variants = [variant for variant in rug.variants if variant.active]
    rug.from_price_cents = min((variant.price_cents for variant in variants), default=0)
    rug.variant_count = len(variants)
    rug.size_band_mask = compute_size_band_mask(
        (variant.width_cm, variant.length_cm) for variant in variants
    )
    if not variants:
        rug.active = False


def find_shape_problem(shape: Shape, size: RugSize) -> str | None:
    """Why a rug of `shape` cannot have `size`, in words for staff."""
    if shape in EQUAL_SIDED_SHAPES and size.width_cm != size.length_cm:
        return f"A {shape} rug needs equal sides, not {size.width_cm} × {size.length_cm} cm."
    if size.shape is Shape.ROUND and shape is not Shape.ROUND:
        return f"The size is round, but the rug is a {shape}."
    return None


def list_missing_requirements(rug: Rug) -> list[str]:
    """What the rug lacks for sale, in words for staff."""
    requirements = {
        "an image": rug.image_key,
        "a size": rug.variant_count,
        "a material": rug.materials,
        "a category": rug.style_category_ids,
    }
    return [name for name, value in requirements.items() if not value]


def publish_rug(rug: Rug) -> None:
    if missing_requirements := list_missing_requirements(rug):
        raise ConflictError(f"{rug.name} still needs {', '.join(missing_requirements)}.")
    rug.active = True
    rug.published_at = rug.published_at or get_current_time()


def set_rug_image(rug: Rug, image: Image.Image) -> None:
    """Store a new top-down image. media_cleanup deletes the earlier files after a grace period."""
    _apply_body_box(rug, image, _find_opaque_box(image))
    rug.image_key = save_image(image)


def set_body_box(rug: Rug, body_box: Sequence[float]) -> None:
    """Crop the texture again and measure its colors. Also call it after changing the shape."""
    with Image.open(get_media_store().get_original_path(str(rug.image_key))) as image:
        _apply_body_box(rug, image, body_box)


def _apply_body_box(rug: Rug, image: Image.Image, body_box: Sequence[float]) -> None:
    left, top, right, bottom = body_box
    if min((right - left) * image.width, (bottom - top) * image.height) < MIN_BODY_SIDE_PX:
        raise InvalidInputError(
            {"image": f"The rug must be at least {MIN_BODY_SIDE_PX} pixels wide."}
        )
    store = get_media_store()
    texture = store.run_in_executor(crop_texture, image, body_box, rug.shape)
    analysis = store.run_in_executor(analyze_rug_image, image, texture)
    if not analysis.colors:
        raise InvalidInputError({"image": "The image is transparent where the rug should be."})
    rug.body_box = list(body_box)
    rug.texture_key = save_image(texture)
    rug.image_placeholder = analysis.placeholder
    rug.image_aspect_ratio = analysis.aspect_ratio
    rug.colors = analysis.colors
    if not rug.is_color_family_overridden:
        rug.color_family = analysis.color_family


def _find_opaque_box(image: Image.Image) -> Sequence[float]:
    if not image.has_transparency_data or (box := image.getbbox()) is None:
        return WHOLE_IMAGE_BOX
    left, top, right, bottom = box
    return (left / image.width, top / image.height, right / image.width, bottom / image.height)
