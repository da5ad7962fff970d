"""The materials, knot density, price rate and origin of a demo rug."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from dev.rug_images.model import Surface
from dev.seed.design_groups import DesignGroup
from kargha.catalog.enums import Material


class Grade(NamedTuple):
    knots_per_sq_in: int
    dollars_per_sq_ft: int


JUTE_GRADES = (Grade(16, 10), Grade(25, 12), Grade(36, 14))
WOOL_JUTE_GRADES = (Grade(36, 14), Grade(49, 15))
WOOL_SILK_GRADES = (Grade(100, 40), Grade(121, 46), Grade(196, 62))
SILK_GRADES = (Grade(324, 90), Grade(400, 110), Grade(576, 150))
WOOL_RATES_BY_DENSITY = {36: 15, 64: 15, 81: 16, 100: 17, 121: 20}

JUTE_ORIGINS = ("Mirzapur, Uttar Pradesh", "Bhadohi, Uttar Pradesh")
COARSE_WOOL_ORIGINS = (*JUTE_ORIGINS, "Bikaner, Rajasthan", "Amritsar, Punjab")
FINE_WOOL_ORIGINS = ("Bhadohi, Uttar Pradesh", "Agra, Uttar Pradesh", "Jaipur, Rajasthan")
WOOL_SILK_ORIGINS = ("Jaipur, Rajasthan", "Agra, Uttar Pradesh")
SILK_ORIGINS = ("Srinagar, Kashmir", "Varanasi, Uttar Pradesh")
MIN_FINE_KNOT_DENSITY = 81

PURE_SILK_PROBABILITY = 0.4
JUTE_BLEND_PROBABILITY = 0.4


@dataclass(frozen=True)
class Construction:
    materials: tuple[Material, ...]
    knots_per_sq_in: int
    dollars_per_sq_ft: int
    origin: str


def choose_construction(
    surface: Surface, group: DesignGroup, generator: random.Random
) -> Construction:
    if surface is Surface.WOOL_PILE:
        return choose_wool_construction(group, generator)
    if surface is Surface.SILK_PILE and generator.random() < PURE_SILK_PROBABILITY:
        return choose_graded_construction((Material.SILK,), SILK_GRADES, SILK_ORIGINS, generator)
    if surface is Surface.SILK_PILE:
        materials = (Material.WOOL, Material.SILK)
        return choose_graded_construction(materials, WOOL_SILK_GRADES, WOOL_SILK_ORIGINS, generator)
    if surface is Surface.WOVEN_JUTE and generator.random() < JUTE_BLEND_PROBABILITY:
        materials = (Material.JUTE, Material.WOOL)
        return choose_graded_construction(materials, WOOL_JUTE_GRADES, JUTE_ORIGINS, generator)
    return choose_graded_construction((Material.JUTE,), JUTE_GRADES, JUTE_ORIGINS, generator)


def choose_wool_construction(group: DesignGroup, generator: random.Random) -> Construction:
    density = generator.choice(group.wool_knot_densities)
    origins = FINE_WOOL_ORIGINS if density >= MIN_FINE_KNOT_DENSITY else COARSE_WOOL_ORIGINS
    return Construction(
        (Material.WOOL,), density, WOOL_RATES_BY_DENSITY[density], generator.choice(origins)
    )


def choose_graded_construction(
    materials: tuple[Material, ...],
    grades: Sequence[Grade],
    origins: Sequence[str],
    generator: random.Random,
) -> Construction:
    grade = generator.choice(grades)
    return Construction(
        materials, grade.knots_per_sq_in, grade.dollars_per_sq_ft, generator.choice(origins)
    )
