"""Descriptions and care notes of demo rugs."""

import random

from dev.rug_images.render import RugImageSpec
from dev.seed.construction import Construction
from dev.seed.design_profiles import DESIGN_PROFILES
from kargha.catalog.enums import Material, Shape

WOOL, SILK, JUTE = Material.WOOL, Material.SILK, Material.JUTE

# `{town}` is the first part of the rug's origin.
CONSTRUCTION_SENTENCES: dict[tuple[Material, ...], list[str]] = {
    (WOOL,): [
        "A weaving family in {town} knots it from hand-spun wool, then dries it in the sun.",
        (
            "It is knotted in {town} from wool dyed in small lots, so the shade shifts gently "
            "along its length."
        ),
        "The wool is carded and spun by hand, and every knot is tied on an upright loom in {town}.",
        "Weavers in {town} tie it row by row in springy, hard-wearing wool on a cotton warp.",
        "After months on the loom in {town}, its wool is washed, stretched and clipped by hand.",
    ],
    (WOOL, SILK): [
        "Weavers in {town} pick out the pattern in silk, so that it shines against the matt wool.",
        "It is knotted in {town} from fine wool and silk, then clipped to a smooth, low pile.",
    ],
    (SILK,): [
        (
            "Knotted in pure silk in {town}, its low pile turns lighter or darker as you walk "
            "around it."
        ),
        "Master weavers in {town} knot it in pure silk, fine enough to draw the thinnest line.",
    ],
    (JUTE,): [
        "A family workshop in {town} makes it from sun-dried, hand-twisted fibre.",
        "It is made in {town} from natural fibre that softens with use.",
    ],
    (JUTE, WOOL): ["Weavers in {town} twist wool into the yarn, which makes it softer underfoot."],
}

ROOM_SENTENCES_BY_SHAPE = {
    Shape.RUNNER: [
        "It draws the eye down a hallway.",
        "Lay it along a kitchen counter or beside a bed.",
        "It warms a hallway or a narrow entryway.",
    ],
    Shape.ROUND: [
        "It sits well under a round dining table.",
        "It softens a nursery or a reading corner.",
        "It makes a welcoming entryway.",
    ],
    Shape.SQUARE: ["It anchors a square living room.", "It frames a dining table or a desk."],
    Shape.RECTANGLE: [
        "It gathers a living room together.",
        "It is lovely to step onto in a bedroom.",
        "It is at home in a dining room or a study.",
        "It suits a living room as well as a bedroom.",
    ],
}
SILK_ROOM_SENTENCE = "Give it a quiet spot, such as a bedroom or a formal sitting room."

GENERAL_CARE = (
    "Vacuum without a beater bar and keep clear of the edges. Use a rug pad, and turn the rug "
    "every six to twelve months."
)
MATERIAL_CARE = {
    WOOL: (
        "Blot spills with lukewarm water and never rub. Some shedding is normal at first. "
        "Have it washed professionally every three to five years."
    ),
    SILK: (
        "Keep it out of direct sun and busy walkways. Blot spills with a dry cloth, and leave "
        "all cleaning to a specialist."
    ),
    JUTE: (
        "Never soak jute: blot spills and dry the spot quickly. It is not for bathrooms or "
        "outdoors."
    ),
}


def build_description(
    spec: RugImageSpec, construction: Construction, generator: random.Random
) -> str:
    summary = DESIGN_PROFILES[spec.design_name].summary.format(color=spec.palette_name)
    town = construction.origin.partition(",")[0]
    construction_sentence = generator.choice(CONSTRUCTION_SENTENCES[construction.materials])
    room_sentence = choose_room_sentence(spec.shape, construction.materials, generator)
    return f"{summary} {construction_sentence.format(town=town)} {room_sentence}"


def choose_room_sentence(
    shape: Shape, materials: tuple[Material, ...], generator: random.Random
) -> str:
    if materials == (SILK,):
        return SILK_ROOM_SENTENCE
    return generator.choice(ROOM_SENTENCES_BY_SHAPE[shape])


def build_care_notes(materials: tuple[Material, ...]) -> str:
    """A blend is cared for like its most delicate material."""
    material = next(material for material in (SILK, JUTE, WOOL) if material in materials)
    return f"{GENERAL_CARE} {MATERIAL_CARE[material]}"
