"""Operations on knot charts."""

import numpy as np

from dev.rug_images.model import TONE_OFFSET, Chart, Floats, Mask, Random, Size
from dev.rug_images.noise import create_noise, create_white_noise


def get_size(chart: Chart) -> Size:
    return chart.shape[0], chart.shape[1]


def erode_mask(mask: Mask) -> Mask:
    """Erode by one knot (4-neighborhood); the array boundary does not erode."""
    padded = np.pad(mask, 1, mode="edge")
    return mask & padded[2:, 1:-1] & padded[:-2, 1:-1] & padded[1:-1, 2:] & padded[1:-1, :-2]


def paint_region(chart: Chart, mask: Mask, content: Chart | int, outlines: list[int]) -> None:
    """Paint `content` inside `mask`, with one one-knot outline per entry of `outlines`."""
    for color in outlines:
        chart[mask] = color
        mask = erode_mask(mask)
    np.copyto(chart, content, where=mask, casting="unsafe")


def mirror_quadrant(quadrant: Chart) -> Chart:
    """Mirror the bottom-right quadrant about its first row and first column."""
    half = np.hstack([quadrant[:, ::-1], quadrant])
    return np.vstack([half[::-1], half])


def repeat_mirrored(tile: Chart, size: Size) -> Chart:
    return np.pad(tile, ((0, size[0]), (0, size[1])), mode="reflect")[: size[0], : size[1]]


def fit_cell_size(extent: float, target_size: float, min_count: int = 1) -> float:
    """Return a size near `target_size` that divides `extent` into a whole number of cells."""
    return extent / max(min_count, round(extent / target_size))


def create_row_levels(size: Size, level_count: int) -> Floats:
    """Return levels that rise from 0 in the first row towards `level_count` in the last."""
    levels: Floats = np.indices(size, np.float32)[0] / size[0] * level_count
    return levels


def map_levels(levels: Floats, colors: list[int]) -> Chart:
    """Return `colors[floor(level)]` for each knot; `colors` repeats in both directions."""
    return np.array(colors, np.uint8)[np.floor(levels).astype(np.intp) % len(colors)]


def compute_triangle_wave(values: Floats, period: float) -> Floats:
    """Return 1 at each multiple of `period` and 0 halfway between."""
    wave: Floats = np.abs(values / period % 1 - 0.5) * 2
    return wave


def add_heather(chart: Chart, threshold: float, random: Random) -> None:
    """Replace dyes with their tones in short streaks; a higher `threshold` gives fewer."""
    size = get_size(chart)
    streaks = create_noise(random, size, 1, 18) + create_white_noise(random, size) * 0.45
    chart[(streaks > threshold) & (chart < TONE_OFFSET)] += TONE_OFFSET
