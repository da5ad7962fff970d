"""The color of each knot: its dye, changed by dye lots, age and light."""

import math

import numpy as np

from dev.rug_images.charts import get_size
from dev.rug_images.filters import apply_smoothstep
from dev.rug_images.model import LIGHT, Chart, Design, Floats, Random
from dev.rug_images.noise import (
    create_fractal_noise,
    create_noise,
    create_streak_noise,
    create_white_noise,
)

DYE_LOT_COUNT = 14


def create_knot_colors(
    design: Design, palette: Floats, random: Random, *, has_sheen: bool
) -> Floats:
    """Return the sRGB color of each knot after fading, abrash, wear, overdye, nap and carving."""
    chart, style = design.chart, design.style
    size = get_size(chart)
    colors: Floats = palette[chart]
    mean_color = colors[::3, ::3].mean(axis=(0, 1))
    colors += (mean_color * 1.08 - colors) * style.fade

    deviation = create_abrash(chart, len(palette), random) * style.abrash
    deviation += create_white_noise(random, size) * style.knot_variation
    # The offset makes dark dyes vary more, in relative terms, than undyed wool.
    colors += deviation[..., None] * (colors * 0.35 + np.array([62, 66, 62], np.float32))

    if style.wear:
        foundation_color = palette[LIGHT] * 0.78 + mean_color * 0.2
        colors += (foundation_color - colors) * create_wear(chart, style.wear, random)[..., None]
    if style.overdye:
        luminance = colors.mean(axis=2, keepdims=True)
        overdyed_colors = palette[style.overdye_color] * (
            0.35 + 0.85 * luminance / luminance.mean()
        )
        colors += (overdyed_colors - colors) * style.overdye

    nap = create_fractal_noise(random, size, size[0] / 3.5, size[0] / 6, 3) * 0.018
    nap += np.linspace(0.035, -0.025, size[0], dtype=np.float32)[:, None]
    if has_sheen:
        nap += create_sheen(chart, len(palette), random)
    colors += nap[..., None] * (colors * 0.2 + 84)

    grooves = np.zeros(size, np.float32)
    grooves[1:] += chart[1:] != chart[:-1]
    grooves[:, 1:] += chart[:, 1:] != chart[:, :-1]
    return colors * (1 - style.carving * grooves)[..., None]


def create_abrash(chart: Chart, color_count: int, random: Random) -> Floats:
    """Return the dye deviation of each knot; each color changes dye lot at its own rows."""
    size = get_size(chart)
    row_count = size[0]
    is_lot_start = random.random((color_count, row_count)) < DYE_LOT_COUNT / row_count
    lot_indexes = np.cumsum(is_lot_start, axis=1, dtype=np.intp)
    lot_deviations = random.normal(0, 0.8, (color_count, row_count + 1)).astype(np.float32)
    row_deviations = np.take_along_axis(lot_deviations, lot_indexes, 1)
    rows = np.arange(row_count)[:, None] + create_noise(random, size, 1, 45) * 2.5
    deviation: Floats = row_deviations[chart, rows.astype(int).clip(0, row_count - 1)]
    deviation += create_noise(random, size, 1, 30) * 0.45
    deviation += create_noise(random, size, 4, 110) * 0.35
    return deviation


def create_wear(chart: Chart, wear: float, random: Random) -> Floats:
    """Return how far each knot is blended towards the foundation."""
    size = get_size(chart)
    # Light wear is spread evenly, because isolated patches look like dust.
    patches = create_fractal_noise(random, size, size[0] / 5, size[0] / 6) * min(0.6, wear * 1.1)
    exposure = patches + create_streak_noise(random, size) * 0.8 + wear * 3.4
    return apply_smoothstep(exposure, 1.5, 3.5) * min(0.88, 0.3 + wear)


def create_sheen(chart: Chart, color_count: int, random: Random) -> Floats:
    """Return silk's broad diagonal highlights; each yarn has its own luster."""
    size = get_size(chart)
    rows, columns = np.indices(size, np.float32) / size[0]
    phase = rows * 7 + columns * 8 + random.uniform(0, math.tau)
    phase += create_noise(random, size, size[0] / 3, size[0] / 6) * 0.6
    highlights = (np.sin(phase) / 2 + 0.5) ** 2 * (1 + create_noise(random, size, 22, 2) * 0.2)
    lusters = random.uniform(0.1, 0.2, color_count).astype(np.float32)
    sheen: Floats = (highlights - 0.18) * lusters[chart]
    return sheen
