"""Sentences from which the sample reviews are composed."""

import random

from kargha.catalog.enums import Material, Shape
from kargha.catalog.models import Rug

OPENINGS_BY_STARS = {
    5: [
        "The colours are deeper than in the photos.",
        "Even better in person.",
        "It changed the whole room.",
        "We looked for a year, and this was the one.",
        "You can tell at once that it was made by hand.",
        "Our second rug from Kargha, and as good as the first.",
        "Everyone who visits asks about it.",
        "I was nervous about buying a rug online. No need.",
        "Beautiful work, right down to the edges.",
        "Half what our local showroom asked for something similar.",
        "Three months in and I still stop to look at it.",
        "Exactly the shade I hoped for.",
        "The back is almost as lovely as the front.",
        "It looks as if it has always been here.",
    ],
    4: [
        "A lovely rug, a touch darker than on my screen.",
        "Very well made, though it took a week to lie flat.",
        "Happy with it, but do buy a rug pad.",
        "Good quality for the price; I wish I had gone a size up.",
        "It arrived a few days late but was worth the wait.",
        "The colours are a little quieter than I expected, and have grown on me.",
    ],
    3: [
        "Well made, but the colour is warmer than it looked online.",
        "A nice rug, although thinner than I had pictured.",
        "The pattern is busier in a small room than I expected.",
    ],
    2: [
        "The shade did not suit our floor at all, and one end still curls.",
        "Delivery took longer than the estimate, and we had to chase it.",
    ],
    1: ["It came up a few centimetres short for our space, which mattered to us."],
}
MATERIAL_SENTENCES = {
    Material.WOOL: [
        "The pile is dense and springy underfoot.",
        "It shed a little for two weeks, then stopped.",
        "A spilled cup of tea blotted straight out.",
        "It stands up to two children and a dog.",
        "The room is noticeably quieter and warmer.",
        "The wool has no smell and feels wonderfully soft.",
        "The small shifts in the dye give it real depth.",
    ],
    Material.SILK: [
        "The silk catches the evening light beautifully.",
        "It looks lighter from one end than from the other.",
        "The detail is astonishingly fine up close.",
        "It is smooth and cool under bare feet.",
    ],
    Material.JUTE: [
        "The jute is softer than I expected.",
        "It is heavy enough to stay put.",
        "The texture hides every crumb.",
        "It had a faint smell of hay for a day or two.",
    ],
}
SHAPE_SENTENCES = {
    Shape.RECTANGLE: [
        "The front legs of the sofa sit on it nicely.",
        "It is the first thing we step on each morning.",
    ],
    Shape.RUNNER: ["Our hallway finally feels finished.", "The front door clears it easily."],
    Shape.ROUND: [
        "It is just right under our round table.",
        "It made a corner into a reading nook.",
    ],
    Shape.SQUARE: ["Square rugs this good are hard to find.", "It frames our table perfectly."],
}
CLOSINGS = [
    "It fits just as the preview showed.",
    "It came tightly rolled and very well wrapped.",
    "Seeing it on our own floor first settled the size.",
    "I expect to hand it down.",
    "The tracking was accurate to the day.",
    "We are already choosing one for the next room.",
]
MIN_SATISFIED_STARS = 4


def compose_review_body(rug: Rug, stars: int, generator: random.Random) -> str:
    opening = generator.choice(OPENINGS_BY_STARS[stars])
    if stars < MIN_SATISFIED_STARS:
        return opening
    material_sentence = generator.choice(MATERIAL_SENTENCES[generator.choice(rug.materials)])
    closing = generator.choice(["", *SHAPE_SENTENCES[rug.shape], *CLOSINGS])
    return f"{opening} {material_sentence} {closing}".strip()
