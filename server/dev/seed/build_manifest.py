"""Render and measure every demo image: `python -m dev.seed.build_manifest`."""

from concurrent.futures import ProcessPoolExecutor

from dev.rug_images.render import RugImageSpec, render_rug
from dev.seed.image_plan import plan_images
from dev.seed.manifest import MANIFEST_PATH, ManifestEntry
from kargha.catalog.images import analyze_rug_image, crop_texture


def build_manifest_entry(spec: RugImageSpec) -> ManifestEntry:
    rug = render_rug(spec)
    analysis = analyze_rug_image(rug.image, crop_texture(rug.image, rug.body_box, spec.shape))
    return ManifestEntry(
        spec=spec,
        body_box=rug.body_box,
        aspect_ratio=analysis.aspect_ratio,
        placeholder=analysis.placeholder,
        color_family=analysis.color_family,
        color_shares={color["hex"]: color["share"] for color in analysis.colors},
    )


def write_manifest() -> None:
    with ProcessPoolExecutor() as executor:
        entries = list(executor.map(build_manifest_entry, plan_images(), chunksize=20))
    MANIFEST_PATH.write_text("".join(f"{entry.model_dump_json()}\n" for entry in entries))


if __name__ == "__main__":
    write_manifest()
