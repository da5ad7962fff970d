"""Words for materials, shapes, sizes, rooms, needs, price and availability."""

from kargha.catalog.enums import Material, RoomType, Shape, SizeBand
from kargha.search.terms import Need

MATERIAL_PHRASES = {
    Material.WOOL: "wool, woolen, woollen, wooly, woolly, merino, lambswool, lana",
    Material.SILK: "silk, silken, mulberry silk, seda",
    # Jute is the closest fiber that the shop sells to the other plant fibers.
    Material.JUTE: "jute, burlap, hessian, sisal, seagrass, sea grass, hemp, yute",
}

SHAPE_PHRASES = {
    Shape.RECTANGLE: "rectangle, rectangular, oblong",
    Shape.ROUND: "round, circle, circular, diameter, redonda, redondo",
    Shape.RUNNER: "runner, long narrow, long and narrow, long thin, long skinny",
    Shape.SQUARE: "square, cuadrada",
}

SIZE_BAND_PHRASES = {
    SizeBand.SMALL: "small, little, mini, tiny, compact, petite, scatter",
    SizeBand.MEDIUM: "medium, mid size, midsize, mid sized",
    SizeBand.LARGE: "large, big, room size, room sized",
    SizeBand.OVERSIZE: """
        oversize, oversized, over sized, extra large, x large, very large, xl, xxl, huge, giant,
        jumbo, massive, enormous, palace size
    """,
}

ROOM_PHRASES = {
    RoomType.LIVING_ROOM: """
        living room, livingroom, living, lounge, family room, sitting room, great room, front room,
        tv room, den, sofa, couch, sectional, coffee table, sala
    """,
    RoomType.BEDROOM: """
        bedroom, bed room, bed, bedside, guest room, dorm, dorm room, king bed, queen bed
    """,
    RoomType.DINING_ROOM: """
        dining room, diningroom, dining, dining table, dinner table, kitchen table, breakfast nook
    """,
    RoomType.HALLWAY: "hallway, hall way, hall, corridor, passage, landing, stair, staircase",
    RoomType.ENTRYWAY: """
        entryway, entry way, entry, entrance, entrance way, foyer, mudroom, mud room, front door,
        doorway, door
    """,
    RoomType.KITCHEN: "kitchen, galley, pantry, cocina",
    RoomType.OFFICE: "office, study, library, desk, workspace, desk chair, office chair",
    RoomType.NURSERY: """
        nursery, playroom, play room, baby, babies, toddler, kid, child, children, kids room,
        baby room, girl, boy, childrens room, daycare, classroom, preschool
    """,
}

NEED_PHRASES = {
    Need.DURABLE: """
        durable, hard wearing, hardwearing, heavy duty, sturdy, tough, long lasting, high traffic,
        heavy traffic, traffic, pet, pet friendly, pet proof, dog, dog friendly, cat, cat friendly,
        puppy, kid friendly, child friendly, family friendly, easy clean, easy to clean, easy care,
        stain resistant, low maintenance
    """,
    Need.SOFT: """
        soft, plush, shag, shaggy, fluffy, fuzzy, furry, cozy, cosy, comfy, comfortable, thick,
        high pile, deep pile, thick pile
    """,
}

LOW_PRICE_PHRASES = """
    cheap, cheaper, cheapest, affordable, inexpensive, budget, bargain, low price, low priced,
    lowest price, low cost, economical, clearance, sale, discount, deal, not expensive
"""

IN_STOCK_PHRASES = """
    in stock, instock, ready to ship, quick ship, fast shipping, fast delivery, ships fast,
    ships now, available now, next day, asap
"""
