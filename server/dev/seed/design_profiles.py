"""How the shop sells each design of `dev.rug_images`."""

from dataclasses import dataclass

from dev.seed import design_groups as groups
from kargha.catalog.enums import Shape

ALL_SHAPES = tuple(Shape)
STRAIGHT_SHAPES = (Shape.RECTANGLE, Shape.RUNNER, Shape.SQUARE)


@dataclass(frozen=True)
class DesignProfile:
    group: groups.DesignGroup
    shapes: tuple[Shape, ...]
    # The second word of a rug's name.
    name_suffix: str
    # The first sentence of a rug's description; `{color}` is the palette name.
    summary: str


DESIGN_PROFILES = {
    "medallion": DesignProfile(
        groups.ORIENTAL,
        ALL_SHAPES,
        "Medallion",
        "A lobed Persian-style medallion on a field of {color} filled with scrolling vines.",
    ),
    "open_medallion": DesignProfile(
        groups.ORIENTAL,
        ALL_SHAPES,
        "Court",
        "A traditional medallion set against tone-on-tone vines in {color}.",
    ),
    "herati": DesignProfile(
        groups.ORIENTAL,
        ALL_SHAPES,
        "Herati",
        "A medallion over the fine Herati repeat of rosettes and leaves, in {color}.",
    ),
    "heriz": DesignProfile(
        groups.ORIENTAL,
        STRAIGHT_SHAPES,
        "Heriz",
        "A bold, angular Heriz-style medallion with stepped corners and a ground of {color}.",
    ),
    "oushak": DesignProfile(
        groups.FLORAL,
        ALL_SHAPES,
        "Bloom",
        "Large Oushak-style flowers and curling vines wander over a field of {color}.",
    ),
    "vines": DesignProfile(
        groups.FLORAL,
        ALL_SHAPES,
        "Vine",
        "An all-over pattern of small blossoms and spiral stems on a ground of {color}.",
    ),
    "ogee": DesignProfile(
        groups.FLORAL,
        STRAIGHT_SHAPES,
        "Arbour",
        "A Mughal-style trellis in {color}, with a lotus flower in every compartment.",
    ),
    "paisley": DesignProfile(
        groups.FLORAL,
        STRAIGHT_SHAPES,
        "Paisley",
        "Rows of paisleys, the old boteh motif, turn this way and that across {color}.",
    ),
    "garden": DesignProfile(
        groups.ORIENTAL_FLORAL,
        STRAIGHT_SHAPES,
        "Garden",
        "A walled garden seen from above: panels of flowering plants, led by {color}.",
    ),
    "sprigs": DesignProfile(
        groups.FLORAL,
        STRAIGHT_SHAPES,
        "Meadow",
        "Botanical sprigs from Mughal miniatures stand in rows on a field of {color}.",
    ),
    "washed_oushak": DesignProfile(
        groups.TRANSITIONAL,
        ALL_SHAPES,
        "Haze",
        "An Oushak-style floral, washed until its pattern settles into muted {color}.",
    ),
    "washed_medallion": DesignProfile(
        groups.TRANSITIONAL,
        ALL_SHAPES,
        "Veil",
        "A classic medallion, softened by a gentle wash to quiet shades of {color}.",
    ),
    "washed_ogee": DesignProfile(
        groups.TRANSITIONAL,
        STRAIGHT_SHAPES,
        "Damask",
        "A faded damask trellis in {color} that suits old and new furniture alike.",
    ),
    "distressed_medallion": DesignProfile(
        groups.VINTAGE,
        ALL_SHAPES,
        "Heirloom",
        "A distressed medallion in {color}, sheared low by hand for an antique look.",
    ),
    "distressed_heriz": DesignProfile(
        groups.VINTAGE,
        STRAIGHT_SHAPES,
        "Patina",
        "A Heriz-style design in faded {color}, with the patina of an old family rug.",
    ),
    "overdyed": DesignProfile(
        groups.OVERDYED,
        ALL_SHAPES,
        "Echo",
        "A distressed Persian-style pattern, overdyed in a single bath of {color}.",
    ),
    "gul_column": DesignProfile(
        groups.TRIBAL,
        STRAIGHT_SHAPES,
        "Kazak",
        "A column of hooked Kazak-style medallions on a ground of {color}.",
    ),
    "central_gul": DesignProfile(
        groups.TRIBAL,
        STRAIGHT_SHAPES,
        "Caravan",
        "One large stepped medallion among stars and ram's horns, on {color}.",
    ),
    "gul_lattice": DesignProfile(
        groups.TRIBAL,
        (Shape.RECTANGLE, Shape.SQUARE),
        "Nomad",
        "Stepped tribal diamonds lock together across a field of {color}.",
    ),
    "gul_rows": DesignProfile(
        groups.TRIBAL,
        STRAIGHT_SHAPES,
        "Bokhara",
        "Orderly rows of small Bokhara-style octagons on a ground of {color}.",
    ),
    "gabbeh_stripes": DesignProfile(
        groups.GABBEH,
        STRAIGHT_SHAPES,
        "Stripe",
        "Freehand stripes in {color}, each as wide as the weaver chose that day.",
    ),
    "gabbeh_landscape": DesignProfile(
        groups.GABBEH,
        STRAIGHT_SHAPES,
        "Gabbeh",
        "A Gabbeh-style landscape in {color}, dotted with tiny goats and trees.",
    ),
    "gabbeh_patchwork": DesignProfile(
        groups.GABBEH,
        STRAIGHT_SHAPES,
        "Patchwork",
        "A colourful patchwork of hand-dyed blocks, gathered around {color}.",
    ),
    "shag_lattice": DesignProfile(
        groups.MOROCCAN,
        ALL_SHAPES,
        "Lattice",
        "A Berber-style diamond lattice wanders across a plush, high-pile shag in {color}.",
    ),
    "shag_double_lattice": DesignProfile(
        groups.MOROCCAN,
        STRAIGHT_SHAPES,
        "Souk",
        "A boho double lattice with flecks of colour, in a fluffy high-pile shag of {color}.",
    ),
    "shag_registers": DesignProfile(
        groups.MOROCCAN,
        STRAIGHT_SHAPES,
        "Atlas",
        "Bands of zigzags, dashes and diamonds in a thick high-pile shag of {color}.",
    ),
    "shag_checker": DesignProfile(
        groups.MOROCCAN,
        STRAIGHT_SHAPES,
        "Checker",
        "A hand-drawn checkerboard in {color}, in a soft, high-pile shag.",
    ),
    "brushwork": DesignProfile(
        groups.ABSTRACT,
        ALL_SHAPES,
        "Monsoon",
        "Modern dry-brush strokes of {color}, layered like paint on an old wall.",
    ),
    "agate": DesignProfile(
        groups.ABSTRACT,
        ALL_SHAPES,
        "Agate",
        "Marbled bands of {color} flow like cut agate, crossed by a fine golden vein.",
    ),
    "hatched_blocks": DesignProfile(
        groups.ABSTRACT,
        STRAIGHT_SHAPES,
        "Canvas",
        "Soft-edged blocks overlap on {color}, like a modern painting for the floor.",
    ),
    "contours": DesignProfile(
        groups.ABSTRACT,
        ALL_SHAPES,
        "Ripple",
        "Hand-carved wavy lines ripple through shades of {color}.",
    ),
    "horizon": DesignProfile(
        groups.ABSTRACT,
        (Shape.RECTANGLE, Shape.SQUARE),
        "Horizon",
        "Ranges of hills in {color} fall away beneath a low sun.",
    ),
    "trellis": DesignProfile(
        groups.GEOMETRIC,
        ALL_SHAPES,
        "Jali",
        "A curved trellis in {color}, drawn from the carved screens of Rajasthan.",
    ),
    "herringbone": DesignProfile(
        groups.GEOMETRIC,
        STRAIGHT_SHAPES,
        "Chevron",
        "A modern herringbone of chevrons in heathered {color}.",
    ),
    "arches": DesignProfile(
        groups.GEOMETRIC,
        STRAIGHT_SHAPES,
        "Arch",
        "Mid-century arches and circles turn from tile to tile on {color}.",
    ),
    "stepped_diamonds": DesignProfile(
        groups.KILIM,
        STRAIGHT_SHAPES,
        "Diamond",
        "Kilim-style stepped diamonds radiate through {color}.",
    ),
    "triangles": DesignProfile(
        groups.KILIM,
        STRAIGHT_SHAPES,
        "Peak",
        "Boho rows of triangles, like festival bunting, strung across {color}.",
    ),
    "framed": DesignProfile(
        groups.SOLID,
        ALL_SHAPES,
        "Frame",
        "A plain field of heathered {color} inside a simple, darker border.",
    ),
    "ombre": DesignProfile(
        groups.SOLID,
        STRAIGHT_SHAPES,
        "Ombre",
        "One dye, {color}, deepens from end to end in a calm ombre.",
    ),
    "carved": DesignProfile(
        groups.SOLID,
        STRAIGHT_SHAPES,
        "Rib",
        "A minimalist solid in {color}, textured with blocks of hand-carved ribs.",
    ),
    "jute_rings": DesignProfile(
        groups.BRAIDED,
        (Shape.ROUND, Shape.RUNNER),
        "Braid",
        "Thick plaits of {color} jute, coiled and stitched by hand.",
    ),
    "jute_diamonds": DesignProfile(
        groups.WOVEN,
        STRAIGHT_SHAPES,
        "Harvest",
        "Diamonds in two yarns stand out of a sturdy ground of {color} jute.",
    ),
    "jute_stripes": DesignProfile(
        groups.WOVEN,
        STRAIGHT_SHAPES,
        "Reed",
        "Relaxed stripes cross {color} jute, finished with knotted tassels.",
    ),
    "jute_checks": DesignProfile(
        groups.WOVEN,
        STRAIGHT_SHAPES,
        "Plaid",
        "A farmhouse check in {color} jute, finished with knotted tassels.",
    ),
}
