"""Categories, colorways and construction that several designs share."""

from dataclasses import dataclass

from dev.rug_images.model import Surface
from dev.rug_images.palettes import JUTE_PALETTES, RICH_PALETTES, SOFT_PALETTES, UNDYED_PALETTES

# Palette names.
RICH_COLORS = tuple(RICH_PALETTES)
SOFT_COLORS = tuple(SOFT_PALETTES)
JUTE_COLORS = tuple(JUTE_PALETTES)
BOLD_COLORS = (
    "crimson",
    "navy",
    "cobalt",
    "peacock",
    "emerald",
    "rust",
    "saffron",
    "plum",
    "walnut",
    "onyx",
)
CLASSICAL_COLORS = RICH_COLORS + SOFT_COLORS
MODERN_COLORS = SOFT_COLORS + BOLD_COLORS
SHAG_COLORS = (
    *UNDYED_PALETTES,
    "pearl",
    "sand",
    "charcoal",
    "blush",
    "sage",
    "honey",
    "navy",
    "terracotta",
    "mocha",
    "mist blue",
    "teal",
    "silver",
)

# A repeated entry is chosen more often, here and among the knot densities.
WOOL_PILES = (Surface.WOOL_PILE,)
MIXED_PILES = (Surface.WOOL_PILE, Surface.WOOL_PILE, Surface.SILK_PILE)


@dataclass(frozen=True)
class DesignGroup:
    category_ids: tuple[str, ...]
    palette_names: tuple[str, ...]
    surfaces: tuple[Surface, ...]
    wool_knot_densities: tuple[int, ...]


ORIENTAL = DesignGroup(("oriental",), CLASSICAL_COLORS, MIXED_PILES, (81, 100, 100, 121))
FLORAL = DesignGroup(("floral",), CLASSICAL_COLORS, MIXED_PILES, (81, 100, 100, 121))
ORIENTAL_FLORAL = DesignGroup(("floral", "oriental"), RICH_COLORS, MIXED_PILES, (81, 100))
TRANSITIONAL = DesignGroup(("transitional",), MODERN_COLORS, MIXED_PILES, (64, 81, 100))
VINTAGE = DesignGroup(("vintage", "transitional"), CLASSICAL_COLORS, WOOL_PILES, (64, 81))
OVERDYED = DesignGroup(("vintage",), MODERN_COLORS, WOOL_PILES, (64, 81))
TRIBAL = DesignGroup(("tribal",), RICH_COLORS, WOOL_PILES, (64, 81))
GABBEH = DesignGroup(("tribal", "contemporary"), MODERN_COLORS, WOOL_PILES, (36, 64))
MOROCCAN = DesignGroup(("moroccan",), SHAG_COLORS, WOOL_PILES, (36,))
ABSTRACT = DesignGroup(("contemporary", "abstract"), MODERN_COLORS, MIXED_PILES, (81, 100))
GEOMETRIC = DesignGroup(("geometric", "contemporary"), MODERN_COLORS, WOOL_PILES, (64, 81))
KILIM = DesignGroup(("geometric", "tribal"), MODERN_COLORS, WOOL_PILES, (36, 64))
SOLID = DesignGroup(("solid",), MODERN_COLORS, WOOL_PILES, (36, 64))
BRAIDED = DesignGroup(("natural",), JUTE_COLORS, (Surface.BRAIDED_JUTE,), ())
WOVEN = DesignGroup(("natural",), JUTE_COLORS, (Surface.WOVEN_JUTE,), ())
