"""Phrases offered while a shopper types, most useful first. The parser understands each one."""

from kargha.search.terms import TermKind

_COMPLETIONS = """
    blue, beige, green, grey, red, black, brown, white, pink, orange, yellow, teal, purple, navy,
    ivory, cream, gold, rust, sage, charcoal, terracotta, burgundy, multicolor, wool, silk, jute,
    runner, round, square, rectangle, oriental, contemporary, modern, floral, transitional,
    traditional, geometric, tribal, moroccan, abstract, vintage, solid, natural, boho, persian,
    striped, living room, bedroom, dining room, hallway, entryway, kitchen, office, nursery, small,
    medium, large, oversize, 2x3, 3x5, 4x6, 5x7, 5x8, 6x9, 8x10, 9x12, 10x14, 160x230, under $250,
    under $500, under $1000, ready to ship, pet friendly, high traffic
"""

COMPLETIONS = [phrase.strip() for phrase in _COMPLETIONS.split(",")]

# Appended to a query that has no term of that kind.
REFINEMENTS = [
    (TermKind.MATERIAL, "wool"),
    (TermKind.SIZE, "8x10"),
    (TermKind.ROOM, "for living room"),
    (TermKind.PRICE, "under $500"),
    (TermKind.IN_STOCK, "ready to ship"),
]
