"""Phrases that contain a vocabulary word without its meaning. They stay keywords."""

_IMITATION_MATERIALS = """
    faux silk, art silk, artificial silk, bamboo silk, cactus silk, silk like, silk look, silk feel,
    silk touch, faux wool, synthetic wool, wool like, wool look, wool feel, faux jute, jute like,
    jute look, faux sisal, sisal look
"""

_BRANDS_AND_CHARACTERS = """
    red barrel, sand stable, sand and stable, amber lewis, amber interiors,
    blue nile, bungalow rose, copper grove, silver orchid, gray barn, grey barn, mint pantry,
    olive garden, silk road, blade runner, road runner, black panther, black widow,
    black clover, pink floyd, pink panther, charlie brown, blues clues, green lantern,
    princess peach, navy seal, us navy
"""

_TEAMS = """
    red sox, white sox, red wings, blue jays, green bay, golden state, golden knights,
    cleveland browns, crimson tide
"""

_MOTIFS = """
    black bear, brown bear, golden retriever, black lab, chocolate lab, ice cream, coral reef,
    wine bottle, wine glass, wine theme, wine themed, olive branch, olive tree, sand dollar,
    sea coral, coral motif, coral print, orange tree, orange blossom, plum blossom, peach blossom
"""

_OTHER_PHRASES = """
    half round, half circle, semi circle, semi circular, year round, all round, circle time,
    square feet, square foot, square ft, square inch, square meter, square metre, black friday,
    black light, steel wool, coral fleece, coral velvet, multi purpose, multi use, multi pack,
    multi size, gender neutral, medium pile
"""

LITERAL_PHRASES = ",".join(
    (_IMITATION_MATERIALS, _BRANDS_AND_CHARACTERS, _TEAMS, _MOTIFS, _OTHER_PHRASES)
)
