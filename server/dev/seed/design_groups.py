"""Categories, colorways and construction that several designs share."""

from dataclasses import dataclass

from dev.rug_images.model import Surface
from dev.rug_images.palettes import JUTE_PALETTES, RICH_PALETTES, SOFT_PALETTES, UNDYED_PALETTES

RICH = tuple(RICH_PALETTES)
SOFT = tuple(SOFT_PALETTES)
JUTE = tuple(JUTE_PALETTES)
BOLD = (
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
CLASSICAL = RICH + SOFT
MODERN = SOFT + BOLD
SHAG = (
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

WOOL = (Surface.WOOL_PILE,)
WOOL_OR_SILK = (Surface.WOOL_PILE, Surface.WOOL_PILE, Surface.SILK_PILE)


@dataclass(frozen=True)
class DesignGroup:
    category_ids: tuple[str, ...]
    palette_names: tuple[str, ...]
    surfaces: tuple[Surface, ...]
    wool_knot_densities: tuple[int, ...]


ORIENTAL = DesignGroup(("oriental",), CLASSICAL, WOOL_OR_SILK, (81, 100, 100, 121))
FLORAL = DesignGroup(("floral",), CLASSICAL, WOOL_OR_SILK, (81, 100, 100, 121))
ORIENTAL_FLORAL = DesignGroup(("floral", "oriental"), RICH, WOOL_OR_SILK, (81, 100))
TRANSITIONAL = DesignGroup(("transitional",), MODERN, WOOL_OR_SILK, (64, 81, 100))
VINTAGE = DesignGroup(("vintage", "transitional"), CLASSICAL, WOOL, (64, 81))
OVERDYED = DesignGroup(("vintage",), MODERN, WOOL, (64, 81))
TRIBAL = DesignGroup(("tribal",), RICH, WOOL, (64, 81))
GABBEH = DesignGroup(("tribal", "contemporary"), MODERN, WOOL, (36, 64))
MOROCCAN = DesignGroup(("moroccan",), SHAG, WOOL, (36,))
ABSTRACT = DesignGroup(("contemporary", "abstract"), MODERN, WOOL_OR_SILK, (81, 100))
GEOMETRIC = DesignGroup(("geometric", "contemporary"), MODERN, WOOL, (64, 81))
KILIM = DesignGroup(("geometric", "tribal"), MODERN, WOOL, (36, 64))
SOLID = DesignGroup(("solid",), MODERN, WOOL, (36, 64))
BRAIDED = DesignGroup(("natural",), JUTE, (Surface.BRAIDED_JUTE,), ())
WOVEN = DesignGroup(("natural",), JUTE, (Surface.WOVEN_JUTE,), ())
