"""The sizes in which an image is served."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from PIL import Image

from kargha.core.errors import NotFoundError
from kargha.media.store import get_media_store

QUALITY_STEPS = (80, 70, 60, 50, 40, 30, 20)
# The light theme's image background, for formats without transparency.
OPAQUE_BACKGROUND = "#efe6d9"


class Rendition(StrEnum):
    THUMBNAIL = "thumbnail.webp"
    CARD = "card.webp"
    GALLERY = "gallery.webp"
    TEXTURE = "texture.png"
    SHARE = "share.jpg"


@dataclass(frozen=True)
class RenditionSpec:
    max_size_px: tuple[int, int]
    image_format: str
    max_byte_count: int


RENDITION_SPECS = {
    Rendition.THUMBNAIL: RenditionSpec((240, 240), "WEBP", 16_000),
    Rendition.CARD: RenditionSpec((420, 480), "WEBP", 39_000),
    Rendition.GALLERY: RenditionSpec((1600, 1600), "WEBP", 600_000),
    Rendition.TEXTURE: RenditionSpec((1024, 1024), "PNG", 5_000_000),
    Rendition.SHARE: RenditionSpec((1200, 1200), "JPEG", 300_000),
}


def get_rendition_path(key: str, rendition: Rendition) -> Path:
    """Return the rendition's file, rendering it on the first call."""
    store = get_media_store()
    path = store.get_renditions_directory(key) / rendition
    if path.exists():
        return path
    original_path = store.get_original_path(key)
    if not original_path.is_file():
        raise NotFoundError(f"no image has the key {key!r}")
    spec = RENDITION_SPECS[rendition]
    return store.get_or_create(
        path, lambda output_path: _write_rendition(original_path, spec, output_path)
    )


def _write_rendition(original_path: Path, spec: RenditionSpec, output_path: Path) -> None:
    with Image.open(original_path) as original:
        original.thumbnail(spec.max_size_px, Image.Resampling.LANCZOS)
        image = _remove_transparency(original) if spec.image_format == "JPEG" else original
        for quality in QUALITY_STEPS:
            image.save(output_path, spec.image_format, quality=quality, method=3, alpha_quality=80)
            if output_path.stat().st_size <= spec.max_byte_count:
                return


def _remove_transparency(image: Image.Image) -> Image.Image:
    background = Image.new("RGBA", image.size, OPAQUE_BACKGROUND)
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
