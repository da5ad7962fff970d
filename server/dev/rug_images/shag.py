"""Long pile, in which individual tufts are visible."""

from functools import cache
from itertools import product

import numpy as np

from dev.rug_images.model import Floats, Indexes, Random, Size
from dev.rug_images.noise import create_noise

TILE_SIDE_PX = 384
TUFT_COUNT = 13_000


@cache
def create_shag_tile() -> tuple[Floats, Floats, Floats]:
    """Return tileable maps of z-buffered tufts: row and column offset to the root, and shading."""
    random = np.random.default_rng(0)
    tile_size = (TILE_SIDE_PX, TILE_SIDE_PX)
    root_rows, root_columns = random.integers(0, TILE_SIDE_PX, (2, TUFT_COUNT))
    leans = create_noise(random, tile_size, 13)[root_rows, root_columns]
    angles = 1.3 + leans * 1.1 + random.normal(0, 0.6, TUFT_COUNT)
    clumps = create_noise(random, tile_size, 9)[root_rows, root_columns]
    root_heights = clumps * 0.25 + random.random(TUFT_COUNT)
    tufts, row_offsets, column_offsets, heights = rasterize_tufts(angles, root_heights)

    rows = (root_rows[tufts] + row_offsets) % TILE_SIDE_PX
    columns = (root_columns[tufts] + column_offsets) % TILE_SIDE_PX
    row_map, column_map, height_map = np.zeros((3, *tile_size), np.float32)
    # The last assignment to a pixel wins, and that is its highest tuft.
    row_map[rows, columns] = -row_offsets - np.sin(angles[tufts]) * 2
    column_map[rows, columns] = -column_offsets - np.cos(angles[tufts]) * 2
    height_map[rows, columns] = heights
    return row_map, column_map, shade_tufts(height_map)


def rasterize_tufts(
    angles: Floats, root_heights: Floats
) -> tuple[Indexes, Indexes, Indexes, Floats]:
    """Return the tuft index, row offset, column offset and height of each pixel, lowest first."""
    row_offsets, column_offsets = np.mgrid[-6:7, -6:7].reshape(2, -1)
    sines, cosines = np.sin(angles)[:, None], np.cos(angles)[:, None]
    along = column_offsets * cosines + row_offsets * sines
    across = row_offsets * cosines - column_offsets * sines
    profile = 1 - (along / 5.6) ** 2 - (across / 2.3) ** 2
    tufts, cells = np.nonzero(profile > 0)
    heights = (
        root_heights[tufts] + np.sqrt(profile[tufts, cells]) * 0.7 + along[tufts, cells] * 0.09
    )
    order = np.argsort(heights)
    return tufts[order], row_offsets[cells[order]], column_offsets[cells[order]], heights[order]


def shade_tufts(height_map: Floats) -> Floats:
    """Occlusion is the height relative to the neighborhood; the light is at the top left."""
    height = height_map - height_map.mean()
    neighborhood = (
        sum(np.roll(height, shift, (0, 1)) for shift in product((-3, 0, 3), repeat=2)) / 9
    )
    slope = height - np.roll(height, (2, 1), (0, 1))
    shading = height * 0.35 + (height - neighborhood) * 1.1 + slope * 0.4
    compressed_shading: Floats = np.tanh(shading * 1.1 + 0.6) - 0.5
    return compressed_shading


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
