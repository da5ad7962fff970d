"""Choose the image of each demo rug. No two rugs share both a design and a palette."""

import random

from dev.rug_images.model import Surface
from dev.rug_images.render import RugImageSpec
from dev.seed.design_profiles import DESIGN_PROFILES
from kargha.catalog.enums import Shape

DEMO_RUG_COUNT = 1200
SHAPE_WEIGHTS = {Shape.RECTANGLE: 70, Shape.RUNNER: 11, Shape.ROUND: 20, Shape.SQUARE: 7}
# The design and the palette of a rug differ from those of this many rugs before it.
MIN_REPEAT_DISTANCE = 12

# These open the catalog. Together they cover every category, shape, material and color family.
FEATURED_SPECS = [
    RugImageSpec(2004, "medallion", "madder red", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(2, "brushwork", "French blue", Shape.RECTANGLE, Surface.SILK_PILE),
    RugImageSpec(3, "ogee", "sage", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(4, "open_medallion", "navy", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(5, "shag_lattice", "cream", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(6, "gul_column", "crimson", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(7, "agate", "teal", Shape.RECTANGLE, Surface.SILK_PILE),
    RugImageSpec(8, "distressed_medallion", "terracotta", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(9, "jute_rings", "natural", Shape.ROUND, Surface.BRAIDED_JUTE),
    RugImageSpec(10, "washed_oushak", "mist blue", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(11, "gabbeh_landscape", "saffron", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(2015, "central_gul", "indigo", Shape.RUNNER, Surface.WOOL_PILE),
    RugImageSpec(13, "sprigs", "emerald", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(14, "arches", "rust", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(15, "vines", "dusty pink", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(16, "herati", "cobalt", Shape.ROUND, Surface.SILK_PILE),
    RugImageSpec(17, "shag_registers", "charcoal", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(18, "oushak", "aubergine", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(19, "jute_diamonds", "wheat", Shape.RECTANGLE, Surface.WOVEN_JUTE),
    RugImageSpec(20, "heriz", "brick red", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(21, "contours", "slate grey", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(22, "garden", "denim blue", Shape.SQUARE, Surface.SILK_PILE),
    RugImageSpec(23, "carved", "mocha", Shape.RECTANGLE, Surface.WOOL_PILE),
    RugImageSpec(24, "gabbeh_patchwork", "peacock", Shape.RECTANGLE, Surface.WOOL_PILE),
]


def plan_images() -> list[RugImageSpec]:
    """Return DEMO_RUG_COUNT specs in featured order."""
    generator = random.Random(0)
    specs = list(FEATURED_SPECS)
    featured_pairs = {(spec.design_name, spec.palette_name) for spec in specs}
    pairs = [
        (design_name, palette_name)
        for design_name, profile in DESIGN_PROFILES.items()
        for palette_name in profile.group.palette_names
        if (design_name, palette_name) not in featured_pairs
    ]
    generator.shuffle(pairs)

    while len(specs) < DEMO_RUG_COUNT:
        design_name, palette_name = pairs.pop(find_unrepeated_pair(pairs, specs))
        profile = DESIGN_PROFILES[design_name]
        [shape] = generator.choices(
            profile.shapes, [SHAPE_WEIGHTS[shape] for shape in profile.shapes]
        )
        surface = generator.choice(profile.group.surfaces)
        specs.append(RugImageSpec(len(specs) + 1, design_name, palette_name, shape, surface))
    return specs


def find_unrepeated_pair(pairs: list[tuple[str, str]], specs: list[RugImageSpec]) -> int:
    """Return the index of the first pair that the last `specs` do not repeat, or else 0."""
    recent_specs = specs[-MIN_REPEAT_DISTANCE:]
    design_names = {spec.design_name for spec in recent_specs}
    palette_names = {spec.palette_name for spec in recent_specs}
    for index, (design_name, palette_name) in enumerate(pairs):
        if design_name not in design_names and palette_name not in palette_names:
            return index
    return 0
