"""Repeating geometric designs."""

import math
from dataclasses import replace

import numpy as np

from dev.rug_images.charts import add_heather, compute_triangle_wave, fit_cell_size, map_levels
from dev.rug_images.model import (
    BORDER,
    COOL,
    DARK,
    FIELD,
    FIELD_SHADE,
    FIELD_TONE,
    GOLD,
    LIGHT,
    WARM,
    Chart,
    Design,
    DesignContext,
    Floats,
    PileStyle,
)
from dev.rug_images.noise import create_irregular_coordinates

CHART_ROW_COUNT = 380
CARVED_STYLE = PileStyle(
    fiber_jitter=0.7,
    tuft_relief=0.06,
    abrash=0.06,
    wear=0.2,
    fade=0.1,
    carving=0.07,
    fringe_length=0,
)
FRINGED_STYLE = replace(CARVED_STYLE, fringe_length=22, tassel_pitch=10, edge_warp=1.7)


def create_centered_coordinates(
    context: DesignContext, cell_width_knots: float
) -> tuple[Floats, Floats]:
    """Return x and y from the rug center, in cells; a whole number of cells spans the width."""
    size = context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(context.random, size, 0.45)
    cell_width = fit_cell_size(size[1] / 2, cell_width_knots)
    return (x - size[1] / 2) / cell_width, (y - size[0] / 2) / cell_width


def create_heathered_design(chart: Chart, style: PileStyle, context: DesignContext) -> Design:
    add_heather(chart, 1.1, context.random)
    return Design(chart, style)


def create_trellis_design(context: DesignContext) -> Design:
    """Return an ogee trellis with a lozenge in each compartment."""
    x, y = create_centered_coordinates(context, context.random.uniform(42, 70))
    stretch = context.random.uniform(1.3, 1.8)
    offset = compute_triangle_wave(x, 1) - 0.5 - np.cos(y / stretch * math.tau) * 0.47
    chart = np.where(offset > 0, FIELD, context.choose_integer(FIELD, FIELD_SHADE)).astype(np.uint8)
    chart[np.abs(np.abs(offset) - 0.22) < 0.025] = FIELD_TONE
    chart[np.abs(offset) < 0.075] = context.get_contrast_color(FIELD)
    chart[np.abs(offset) > 0.9] = context.choose_integer(GOLD, WARM, FIELD_TONE)
    return create_heathered_design(chart, CARVED_STYLE, context)


def create_herringbone_design(context: DesignContext) -> Design:
    random = context.random
    x, y = create_centered_coordinates(context, random.uniform(44, 90))
    levels = (y + compute_triangle_wave(x, 1) * 0.45) * random.uniform(4.5, 7)
    colors = np.array([FIELD, FIELD, FIELD, FIELD_TONE, FIELD_SHADE, LIGHT, COOL], np.uint8)
    chart = random.choice(colors, (64, 32))[
        np.floor(levels).astype(int), np.floor(x * 2).astype(int)
    ]
    chart[levels % 1 < 0.16] = context.get_contrast_color(FIELD)
    return create_heathered_design(chart, CARVED_STYLE, context)


def create_arch_design(context: DesignContext) -> Design:
    """Return square tiles, each with concentric quarter circles around a random corner."""
    random = context.random
    x, y = create_centered_coordinates(context, random.uniform(48, 90))
    cells = np.floor(y).astype(int), np.floor(x).astype(int)
    corner_x, corner_y = random.integers(2, size=(2, 16, 16))
    radius = np.hypot(x % 1 - corner_x[cells], y % 1 - corner_y[cells])
    colors = np.array([LIGHT, LIGHT, FIELD_TONE, FIELD_SHADE, WARM, GOLD, BORDER], np.uint8)
    ring_count = context.choose_integer(1, 5, 7)
    is_ring = (radius < 1) & ((radius * ring_count).astype(int) % 2 == 0)
    is_filled = random.random((16, 16))[cells] < (0.6 if ring_count == 1 else 1)
    chart = np.where(is_ring & is_filled, random.choice(colors, (16, 16))[cells], FIELD)
    return create_heathered_design(chart.astype(np.uint8), CARVED_STYLE, context)


def create_stepped_diamond_design(context: DesignContext) -> Design:
    """Return kilim-style concentric diamonds."""
    random = context.random
    x, y = create_centered_coordinates(context, random.uniform(60, 130))
    step_count, stretch = context.choose_integer(8, 10, 12), random.uniform(1, 1.5)
    steps = np.floor(compute_triangle_wave(x, 1) * step_count)
    steps += np.floor(compute_triangle_wave(y, stretch) * step_count)
    accents: list[int] = random.permutation([WARM, GOLD, COOL, DARK]).tolist()
    contrast = context.get_contrast_color(FIELD)
    colors = [accents[0], contrast, FIELD, FIELD, accents[1]]
    colors += [FIELD, FIELD_SHADE, contrast, FIELD, FIELD]
    return create_heathered_design(map_levels(steps, colors), FRINGED_STYLE, context)


def create_triangle_design(context: DesignContext) -> Design:
    """Return rows of triangles between narrow stripes."""
    random = context.random
    x, y = create_centered_coordinates(context, random.uniform(24, 44))
    rows, position = np.floor(y / 1.3).astype(int), y / 1.3 % 1
    colors = np.array([LIGHT, LIGHT, FIELD_TONE, WARM, GOLD, COOL, DARK], np.uint8)
    is_triangle = (position - 0.25) / 0.75 > compute_triangle_wave(x + rows / 2, 1)
    chart = np.where(is_triangle, random.choice(colors, 16)[np.abs(rows)], FIELD).astype(np.uint8)
    chart[np.abs(position - 0.125) < 0.03] = context.get_contrast_color(FIELD)
    return create_heathered_design(chart, FRINGED_STYLE, context)
