"""Natural-dye palettes, keyed by the name that shoppers see for the field color."""

import numpy as np

from dev.rug_images.model import LEAF, LIGHT, WARM, Floats

# Order of the dyes: FIELD, BORDER, DARK, LIGHT, WARM, COOL, GOLD, LEAF.
RICH_PALETTES = {
    "madder red": "7e332d 20283b 211e28 dccbac b3705c 647988 b69260 757a62",
    "crimson": "8c2a2b 6b2024 26191f e0cfb0 bd6f58 3f4f6b bf9a60 6d7358",
    "garnet": "66232a d8c7a6 24191e dfcfb2 a4574b 55687c b69462 6f7560",
    "brick red": "963a2e 2d4450 2a2422 e2d2b2 c1805f 6c8580 c4a067 6f7c5c",
    "indigo": "232f4f 823a31 1c2036 d9cbaf a05a48 5f7896 b8986a 687a78",
    "navy": "1f2d4d 34496e 171e33 dcd2bb a86a55 6f8bab b89d6c 6b8088",
    "cobalt": "2c4a80 e0d6c0 1b2747 e6ddc9 b8765c 7b9bc2 c4a873 6f8c95",
    "denim blue": "47638a 26354f 20293d ddd5c2 ad7a62 8ca3bb bfa878 7d8f8e",
    "teal": "24535a d6c8ac 1b3238 dfd4bc aa6c54 729c9c bb9c66 688272",
    "peacock": "1a5a62 164048 12292e dfd4b8 b5714f 6aa0a0 c5a25e 5f8a78",
    "emerald": "2a4c3c 6e302b 1b2a21 ded1b0 b06d52 6c9080 bd9c5e 708a62",
    "forest green": "32472e 506441 1e281d dcd2b3 a9694c 7d9382 b99d62 7b8a5e",
    "terracotta": "b05f42 3a4655 35302f e2d2b6 cc8f6e 7a8b91 c29f6b 7f8068",
    "rust": "a8502a d6c4a2 33292a dfcfb1 c67c4c 384d63 bd955a 5a6b5f",
    "amber": "bf6c2f 9a4c26 38261e e6d5b2 d99c62 55707a d8b56e 77784f",
    "saffron": "c8983c b07f2c 46331f ebdfbd a2533a 667f86 e0c482 7b7a4c",
    "aubergine": "4a294f 2f1f3b 201728 dccfba a8687a 837aa5 b99a68 73806f",
    "plum": "683a62 d9ccb8 301f33 e2d6c2 b07a8e 8a82ab bfa172 7c8672",
    "rose": "c06f7a 8c4252 45272f ebddcd d9a09c 7f939c cdb083 848c72",
    "walnut": "5e412e 3b291e 241b16 dbcaa9 a06c48 70807f b2925f 7a7854",
    "onyx": "26262a 323235 18181b d8ccb2 9f5f4a 6f7d86 b2955f 6e7462",
    "camel": "bb9f78 5c3a2a 30261f e5d7ba 9c5a40 66787e d6bd90 7c7b58",
    "ivory": "e9e0cf 8e4639 3c4352 efe8d8 a96250 7b8e9c c2a575 94977e",
    "parchment": "e4d7bc 2b3a58 2c3346 ece2cc a85c48 66829f c0a06a 87917a",
}
SOFT_PALETTES = {
    "mist blue": "8aa0b7 ded6c6 45546e e8e1d2 b58f7c 627c9a c3b190 8e9aa0",
    "sky blue": "a6bfd8 7f9dbf 4d668a ece8de c4a08e 6f8fb4 d0c2a2 93a7b0",
    "French blue": "6885ad 4f6b94 33456a e3dfd3 bb9683 9fb4cd c6b694 8499a3",
    "seafoam": "7fadae 5f9095 37585d e6e2d3 c4977f a9c7c5 ccba92 6f958a",
    "sage": "8f9e82 ddd2ba 55624e e6ddc8 b98d78 7b908c c4ad82 6b7b5f",
    "olive": "737c4a 8f9663 414729 e2dabf b0805a 8b9d90 c2ac72 5c6a41",
    "blush": "d6a59b e6d3c5 86645f f0e4d7 b5726a 8f9ba1 d4ba99 9a9a86",
    "dusty pink": "c88f93 b47880 6f4a52 eddfd6 e0b7ae 949fae d2b99c 969a88",
    "lavender": "a192b8 85749f 544669 e9e2dc c39ba4 c2b9d2 ccbb9c 8f9a92",
    "apricot": "dc9662 e6d6bc 7a5039 efe3cd bb6c44 8c9d9c e3bf8c 94936c",
    "honey": "d6ae5e e6dabd 70582f efe6cd b57c4a 8a9896 e6cd94 93905e",
    "oatmeal": "ddd0b8 9aa5a6 6f716e ece5d6 bc917b 82929c c0a880 9a9c88",
    "sand": "cdb998 b49d7b 6f5f4b ebe2cf b0876a 8f9792 dfcfae 989377",
    "mocha": "86684f a58a6e 46362a e3d7c2 b4896a 8a918d c4aa84 79765c",
    "pearl": "ece7dc dcd6ca 85817a f4f1ea c3a794 9aa4ab cdbd9f a5a898",
    "silver": "b5b7b8 97999c 595c61 e8e7e3 a8988c 7f868d cbc3b3 8b908c",
    "slate grey": "74777b 56595e 333539 dddbd5 a59486 9da2a7 b8ad98 848983",
    "charcoal": "39393c 58585a 232326 d6d1c7 94786a 7c8185 a89a7e 6c7068",
}
UNDYED_PALETTES = {
    "cream": "ebe4d6 cfc3ad 3a3531 f0eadd b06f50 6d7f8a c69d58 928b78",
    "chalk white": "eeeae1 d9d3c6 3d5273 f4f1ea b58d78 6f88a6 c9b48c 8d9a94",
    "ecru": "e9e0d0 d2bfa2 9c5a3c f1eadb c08a64 8a9690 c9a662 8f8c6c",
}
# In these, BORDER is the dye of the second yarn.
JUTE_PALETTES = {
    "natural": "b59d79 d9cdb5 4d4c4d d9cdb5 a46a48 55667a c7ab7c 8b8463",
    "wheat": "c4a877 38383a 38383a ded2b8 a46a48 55667a c7ab7c 8b8463",
    "flax": "d3c6ab a88c62 5a5044 e2d9c5 a46a48 55667a c7ab7c 8b8463",
    "straw": "bfa67c 3f5577 35435c dcd1ba a46a48 55667a c7ab7c 8b8463",
    "hazel": "8f7350 cdbb99 463a2d d6c9b0 a46a48 55667a c7ab7c 8b8463",
    "ink blue": "3c5072 bba47e 283349 d6c9b0 a46a48 55667a c7ab7c 8b8463",
    "moss green": "6b7950 c6b38e 3c452f d6c9b0 a46a48 55667a c7ab7c 8b8463",
    "clay": "b0623e c9b590 5a3526 d6c9b0 a46a48 55667a c7ab7c 8b8463",
    "soot black": "353537 b59d79 232325 d6c9b0 a46a48 55667a c7ab7c 8b8463",
}
PALETTES = RICH_PALETTES | SOFT_PALETTES | UNDYED_PALETTES | JUTE_PALETTES

MIN_PALE_LUMINANCE = 175


def create_palette(name: str) -> Floats:
    """Return a (24, 3) array of sRGB values from 0 to 255: the dyes, their tones, their shades."""
    dyes = np.array([list(bytes.fromhex(code)) for code in PALETTES[name].split()], np.float32)
    is_pale = dyes.mean(axis=1, keepdims=True) > MIN_PALE_LUMINANCE
    tone_targets = np.where(is_pale, dyes[LEAF] * 0.7 + dyes[WARM] * 0.3, dyes[LIGHT])
    return np.vstack([dyes, dyes * 0.75 + tone_targets * 0.25, dyes * 0.8], dtype=np.float32)


def get_field_color(name: str) -> str:
    return f"#{PALETTES[name].split()[0]}"
