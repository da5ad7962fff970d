"""The committed measurements of every demo image, so that seeding renders nothing."""

import zlib
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from dev.rug_images.render import RugImageSpec
from kargha.catalog.colors import RugColor
from kargha.catalog.enums import ColorFamily

MANIFEST_PATH = Path(__file__).with_name("manifest.jsonl")


class ManifestEntry(BaseModel):
    spec: RugImageSpec
    body_box: list[float]
    aspect_ratio: float
    placeholder: str
    color_family: ColorFamily
    # Each hex color with its share, largest first.
    color_shares: dict[str, float]

    @property
    def colors(self) -> list[RugColor]:
        return [RugColor(hex=color, share=share) for color, share in self.color_shares.items()]

    @property
    def image_key(self) -> str:
        # The checksum changes with the image, because a key's files are cached forever.
        return f"demo-{self.spec.seed}-{zlib.crc32(self.placeholder.encode()):08x}"

    @property
    def texture_key(self) -> str:
        return f"{self.image_key}-texture"


@cache
def load_manifest() -> list[ManifestEntry]:
    """Return the entries in featured order."""
    return [
        ManifestEntry.model_validate_json(line) for line in MANIFEST_PATH.read_text().splitlines()
    ]
