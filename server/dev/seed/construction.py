"""The materials, knot density, price rate and origin of a demo rug."""

import random
from dataclasses import dataclass

from dev.rug_images.model import Surface
from dev.seed.design_groups import DesignGroup
from kargha.catalog.enums import Material

# Each pair is knots per square inch and dollars per square foot.
JUTE_GRADES = ((16, 10), (25, 12), (36, 14))
WOOL_JUTE_GRADES = ((36, 14), (49, 15))
WOOL_SILK_GRADES = ((100, 40), (121, 46), (196, 62))
SILK_GRADES = ((324, 90), (400, 110), (576, 150))
WOOL_RATES_BY_DENSITY = {36: 15, 64: 15, 81: 16, 100: 17, 121: 20}

JUTE_ORIGINS = ("Mirzapur, Uttar Pradesh", "Bhadohi, Uttar Pradesh")
COARSE_WOOL_ORIGINS = (*JUTE_ORIGINS, "Bikaner, Rajasthan", "Amritsar, Punjab")
FINE_WOOL_ORIGINS = ("Bhadohi, Uttar Pradesh", "Agra, Uttar Pradesh", "Jaipur, Rajasthan")
WOOL_SILK_ORIGINS = ("Jaipur, Rajasthan", "Agra, Uttar Pradesh")
SILK_ORIGINS = ("Srinagar, Kashmir", "Varanasi, Uttar Pradesh")
MIN_FINE_KNOT_DENSITY = 81


@dataclass(frozen=True)
class Construction:
    materials: tuple[Material, ...]
    knots_per_sq_in: int
    dollars_per_sq_ft: int
    origin: str


def choose_construction(
    surface: Surface, group: DesignGroup, generator: random.Random
) -> Construction:
    def build_construction(
        materials: tuple[Material, ...],
        grades: tuple[tuple[int, int], ...],
        origins: tuple[str, ...],
    ) -> Construction:
        return Construction(materials, *generator.choice(grades), generator.choice(origins))

    if surface is Surface.WOOL_PILE:
        density = generator.choice(group.wool_knot_densities)
        origins = FINE_WOOL_ORIGINS if density >= MIN_FINE_KNOT_DENSITY else COARSE_WOOL_ORIGINS
        return Construction(
            (Material.WOOL,), density, WOOL_RATES_BY_DENSITY[density], generator.choice(origins)
        )
    if surface is Surface.SILK_PILE and generator.random() < 0.4:
        return build_construction((Material.SILK,), SILK_GRADES, SILK_ORIGINS)
    if surface is Surface.SILK_PILE:
        return build_construction(
            (Material.WOOL, Material.SILK), WOOL_SILK_GRADES, WOOL_SILK_ORIGINS
        )
    if surface is Surface.WOVEN_JUTE and generator.random() < 0.4:
        return build_construction((Material.JUTE, Material.WOOL), WOOL_JUTE_GRADES, JUTE_ORIGINS)
    return build_construction((Material.JUTE,), JUTE_GRADES, JUTE_ORIGINS)
