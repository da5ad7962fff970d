"""Render a knot chart as cut pile."""

import math

import numpy as np

from dev.rug_images.filters import blur_field
from dev.rug_images.knot_colors import create_knot_colors
from dev.rug_images.model import Design, Floats, PileStyle, Random
from dev.rug_images.noise import create_noise, create_white_noise
from dev.rug_images.pixel_grid import PixelGrid
from dev.rug_images.shag import sample_shag

# Ribs narrower than this alias.
MIN_RIB_PITCH_PX = 3.3
# Blue responds most to relief, so that shadows in the pile are warm instead of gray.
CHANNEL_RELIEF_RESPONSES = (58, 64, 71)


def render_pile(
    design: Design, palette: Floats, grid: PixelGrid, random: Random, *, has_sheen: bool
) -> list[Floats]:
    """Return the red, green and blue planes."""
    style = design.style
    row_count, column_count = design.chart.shape
    knot_colors = create_knot_colors(design, palette, random, has_sheen=has_sheen)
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
