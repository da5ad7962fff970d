"""A media store that renders each demo image when it is first read."""

from functools import cache
from pathlib import Path

from PIL import Image

from dev.rug_images.render import render_rug
from dev.seed.manifest import ManifestEntry, load_manifest
from dev.seed.sample_photos import render_photo_for_key
from kargha.catalog.images import crop_texture
from kargha.media.store import MediaStore

DEMO_KEY_PREFIX = "demo-"


class DemoMediaStore(MediaStore):
    def get_original_path(self, key: str) -> Path:
        path = super().get_original_path(key)
        if not key.startswith(DEMO_KEY_PREFIX) or path.exists():
            return path

        entry = get_entries_by_key().get(key)
        if entry and key == entry.image_key:
            self.get_or_create(path, lambda output_path: write_image(entry, output_path))
        elif entry:
            image_path = self.get_original_path(entry.image_key)
            self.get_or_create(
                path, lambda output_path: write_texture(entry, image_path, output_path)
            )
        elif photo := render_photo_for_key(key):
            self.get_or_create(path, lambda output_path: write_webp(photo, output_path))
        return path


@cache
def get_entries_by_key() -> dict[str, ManifestEntry]:
    return {key: entry for entry in load_manifest() for key in (entry.image_key, entry.texture_key)}


def write_image(entry: ManifestEntry, output_path: Path) -> None:
    write_webp(render_rug(entry.spec).image, output_path)


def write_texture(entry: ManifestEntry, image_path: Path, output_path: Path) -> None:
    with Image.open(image_path) as image:
        write_webp(crop_texture(image, entry.body_box, entry.spec.shape), output_path)


def write_webp(image: Image.Image, output_path: Path) -> None:
    # As PNG, the whole catalog would take about 2 GB.
    image.save(output_path, "WEBP", quality=90, method=0)
