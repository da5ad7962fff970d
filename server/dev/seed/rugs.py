"""Insert the demo rugs and their variants."""

import random
from dataclasses import asdict
from datetime import timedelta

from slugify import slugify
from sqlalchemy import insert

from dev.rug_images.palettes import get_field_color
from dev.seed.construction import choose_construction
from dev.seed.descriptions import build_care_notes, build_description
from dev.seed.design_profiles import DESIGN_PROFILES
from dev.seed.manifest import ManifestEntry, load_manifest
from dev.seed.names import generate_names
from dev.seed.variants import DemoVariant, plan_variants
from kargha.catalog.colors import classify_color
from kargha.catalog.enums import ColorFamily
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.sizes import compute_size_band_mask
from kargha.core.database import db, get_current_time

Row = dict[str, object]

# Publication dates run backwards from this rug, so that "newest" and "featured" differ.
NEWEST_RUG_INDEX = 12
PUBLICATION_PERIOD = timedelta(days=900)
MIN_OVERRIDE_SHARE = 0.17


def seed_rugs(rug_count: int) -> None:
    """Rugs beyond the manifest's length repeat its images as numbered editions."""
    manifest = load_manifest()
    names = list(generate_names(entry.spec.design_name for entry in manifest))
    current_time = get_current_time()
    rug_rows, variant_lists = [], []
    for index in range(rug_count):
        edition_index, entry_index = divmod(index, len(manifest))
        name = names[entry_index] + (f" No. {edition_index + 1}" if edition_index else "")
        row, variants = build_rug_row(manifest[entry_index], name, random.Random(index))
        age = PUBLICATION_PERIOD * ((index - NEWEST_RUG_INDEX) % rug_count / rug_count)
        rug_rows.append(row | {"featured_rank": index, "published_at": current_time - age})
        variant_lists.append(variants)

    rug_ids = db.session.scalars(
        insert(Rug).returning(Rug.id, sort_by_parameter_order=True), rug_rows
    )
    variant_rows = [
        asdict(variant)
        | {"rug_id": rug_id, "sku": f"KG-{rug_id:04}-{variant.width_cm}X{variant.length_cm}"}
        for rug_id, variants in zip(rug_ids, variant_lists, strict=True)
        for variant in variants
    ]
    db.session.execute(insert(RugVariant), variant_rows)


def build_rug_row(
    entry: ManifestEntry, name: str, generator: random.Random
) -> tuple[Row, list[DemoVariant]]:
    spec = entry.spec
    group = DESIGN_PROFILES[spec.design_name].group
    construction = choose_construction(spec.surface, group, generator)
    variants = plan_variants(spec.shape, construction, generator)
    color_family = choose_color_family(entry)
    row: Row = {
        "slug": slugify(name),
        "name": name,
        "description": build_description(spec, construction, generator),
        "materials": list(construction.materials),
        "shape": spec.shape,
        "style_category_ids": list(group.category_ids),
        "knots_per_sq_in": construction.knots_per_sq_in,
        "origin": construction.origin,
        "care_notes": build_care_notes(construction.materials),
        "image_key": entry.image_key,
        "image_placeholder": entry.placeholder,
        "image_aspect_ratio": entry.aspect_ratio,
        "body_box": entry.body_box,
        "texture_key": entry.texture_key,
        "colors": entry.colors,
        "color_family": color_family,
        "is_color_family_overridden": color_family is not entry.color_family,
        "from_price_cents": variants[0].price_cents,
        "variant_count": len(variants),
        "size_band_mask": compute_size_band_mask(
            (variant.width_cm, variant.length_cm) for variant in variants
        ),
        "active": True,
    }
    return row, variants


def choose_color_family(entry: ManifestEntry) -> ColorFamily:
    """Override as staff would where ornament and border outweigh the field that shoppers see."""
    field_family = classify_color(get_field_color(entry.spec.palette_name))
    if entry.color_family in (field_family, ColorFamily.MULTI):
        return entry.color_family
    field_share = sum(
        share
        for color, share in entry.color_shares.items()
        if classify_color(color) is field_family
    )
    return field_family if field_share >= MIN_OVERRIDE_SHARE else entry.color_family
