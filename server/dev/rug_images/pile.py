"""Render a knot chart as cut pile."""

import math

import numpy as np

from dev.rug_images.charts import get_size
from dev.rug_images.model import LIGHT, Chart, Design, Floats, PileStyle, PixelGrid, Random
from dev.rug_images.noise import (
    apply_smoothstep,
    blur_field,
    create_fractal_noise,
    create_noise,
    create_streak_noise,
    create_white_noise,
)
from dev.rug_images.shag import sample_shag

DYE_LOT_COUNT = 14
# Ribs narrower than this alias.
MIN_RIB_PITCH_PX = 3.3
# Blue responds most to relief, so that shadows in the pile are warm instead of gray.
CHANNEL_RELIEF_RESPONSES = (58, 64, 71)


def render_pile(
    design: Design, palette: Floats, has_sheen: bool, grid: PixelGrid, random: Random
) -> list[Floats]:
    """Return the red, green and blue planes."""
    style = design.style
    row_count, column_count = design.chart.shape
    knot_colors = create_knot_colors(design, palette, has_sheen, random)
    if style.shag_scale:
        row_offsets, column_offsets, relief = create_shag_texture(style, grid, random)
    else:
        row_offsets, column_offsets, relief = create_short_texture(style, grid, row_count, random)

    rows = ((grid.y + row_offsets) * (row_count / grid.body_height)).astype(np.intp)
    columns = ((grid.x + column_offsets) * (column_count / grid.body_width)).astype(np.intp)
    knot_indexes = rows.clip(0, row_count - 1) * column_count + columns.clip(0, column_count - 1)

    planes: list[Floats] = []
    for channel, response in enumerate(CHANNEL_RELIEF_RESPONSES):
        samples = np.ascontiguousarray(knot_colors[..., channel]).take(knot_indexes)
        plane = blur_field(samples, 0.28 if style.shag_scale else 0.14)
        planes.append(plane + relief * (plane * 0.3 + response))
    return planes


def create_short_texture(
    style: PileStyle, grid: PixelGrid, row_count: int, random: Random
) -> tuple[Floats, Floats, Floats]:
    """Return the row offset and column offset of the chart lookup, and the relief."""
    fibers = create_white_noise(random, grid.size)
    tufts = create_noise(random, grid.size, style.tuft_size * 1.25, style.tuft_size)
    offsets = (tufts * 0.75 + np.roll(fibers, 5, 0) * 0.55) * style.fiber_jitter
    relief = (tufts * 0.9 - np.roll(tufts, (1, 1), (0, 1)) * 0.35) * style.tuft_relief
    frequency = 2 * math.pi / max(MIN_RIB_PITCH_PX, grid.body_height / row_count)
    ribs = np.cos(grid.y * frequency + tufts * 0.6) + np.cos(grid.x * frequency + fibers / 2) * 0.55
    relief += fibers * 0.026 + ribs * style.row_relief
    return np.roll(offsets, 37, 0), np.roll(offsets, 53, 1), relief


def create_shag_texture(
    style: PileStyle, grid: PixelGrid, random: Random
) -> tuple[Floats, Floats, Floats]:
    """Return the row offset and column offset of the chart lookup, and the relief."""
    fibers = create_white_noise(random, grid.size)
    row_offsets, column_offsets, shading = sample_shag(grid.size, style.shag_scale, random)
    clumps = create_noise(random, grid.size, 11 * style.shag_scale)
    return (
        row_offsets + np.roll(fibers, 5, 0) * style.shag_scale,
        column_offsets + np.roll(fibers, 9, 1) * style.shag_scale,
        (blur_field(shading, 0.12) + clumps * 0.09) * style.tuft_relief + fibers * 0.03,
    )


def create_knot_colors(design: Design, palette: Floats, has_sheen: bool, random: Random) -> Floats:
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
    starts_lot = random.random((color_count, row_count)) < DYE_LOT_COUNT / row_count
    lot_indexes = np.cumsum(starts_lot, axis=1, dtype=np.intp)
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
