"""Long pile, in which individual tufts are visible."""

from functools import cache

import numpy as np

from dev.rug_images.model import Floats, Random, Size
from dev.rug_images.noise import create_noise

TILE_SIDE_PX = 384
TUFT_COUNT = 13_000


@cache
def create_shag_tile() -> tuple[Floats, Floats, Floats]:
    """Return tileable maps of z-buffered tufts: row and column offset to the root, and shading."""
    random = np.random.default_rng(0)
    roots = random.integers(0, TILE_SIDE_PX, (2, TUFT_COUNT))
    angles = (
        1.3
        + create_noise(random, (TILE_SIDE_PX, TILE_SIDE_PX), 13)[roots[0], roots[1]] * 1.1
        + random.normal(0, 0.6, TUFT_COUNT)
    )[:, None]
    row_offsets, column_offsets = np.mgrid[-6:7, -6:7].reshape(2, 1, -1)
    along = column_offsets * np.cos(angles) + row_offsets * np.sin(angles)
    across = row_offsets * np.cos(angles) - column_offsets * np.sin(angles)
    profile = 1 - (along / 5.6) ** 2 - (across / 2.3) ** 2
    tufts, cells = np.nonzero(profile > 0)
    clumps = create_noise(random, (TILE_SIDE_PX, TILE_SIDE_PX), 9)[
        roots[0], roots[1]
    ] * 0.25 + random.random(TUFT_COUNT)
    heights = clumps[tufts] + np.sqrt(profile[tufts, cells]) * 0.7 + along[tufts, cells] * 0.09
    order = np.argsort(heights)
    tufts, cells = tufts[order], cells[order]
    maps = np.zeros((3, TILE_SIDE_PX, TILE_SIDE_PX), np.float32)
    offsets = row_offsets[0, cells], column_offsets[0, cells]
    maps[
        :,
        (roots[0, tufts] + offsets[0]) % TILE_SIDE_PX,
        (roots[1, tufts] + offsets[1]) % TILE_SIDE_PX,
    ] = (
        -offsets[0] - np.sin(angles[tufts, 0]) * 2,
        -offsets[1] - np.cos(angles[tufts, 0]) * 2,
        heights[order],
    )
    height = maps[2] - maps[2].mean()
    # Ambient occlusion is the height relative to the neighborhood; the light is at the top left.
    neighborhood = (
        sum(np.roll(height, (row, column), (0, 1)) for row in (-3, 0, 3) for column in (-3, 0, 3))
        / 9
    )
    shading = (
        height * 0.35
        + (height - neighborhood) * 1.1
        + (height - np.roll(height, (2, 1), (0, 1))) * 0.4
    )
    return maps[0], maps[1], np.tanh(shading * 1.1 + 0.6) - 0.5


def sample_shag(size: Size, scale: float, random: Random) -> list[Floats]:
    """Return the maps of `create_shag_tile`, magnified by `scale` and tiled over `size`."""
    tiles = create_shag_tile()
    rows, columns = (
        ((np.arange(length) / scale).astype(int) + random.integers(TILE_SIDE_PX)) % TILE_SIDE_PX
        for length in size
    )
    return [
        tile[rows][:, columns] * factor
        for tile, factor in zip(tiles, (scale, scale, 1), strict=True)
    ]
