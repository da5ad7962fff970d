"""Berber-style designs in long pile."""

import numpy as np

from dev.rug_images.charts import compute_triangle_wave, fit_cell_size
from dev.rug_images.model import (
    BORDER,
    COOL,
    FIELD,
    GOLD,
    WARM,
    Design,
    DesignContext,
    Floats,
    Mask,
    PileStyle,
)
from dev.rug_images.noise import create_irregular_coordinates

CHART_ROW_COUNT = 250
SHAG_STYLE = PileStyle(
    shag_scale=0.9,
    tuft_relief=0.21,
    knot_variation=0.018,
    abrash=0.016,
    wear=0,
    fade=0.12,
    carving=0,
    edge_warp=2.2,
    fringe_length=34,
    tassel_pitch=17,
)
LINE_WIDTH_KNOTS = 2.7


def create_cell_coordinates(context: DesignContext) -> tuple[Floats, Floats, float]:
    """Return x and y in lattice cells, and the line width in cells."""
    size = context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(context.random, size, 1.5)
    cell_width = fit_cell_size(size[1], context.random.uniform(30, 62))
    cell_height = cell_width * context.random.uniform(1.2, 1.8)
    return x / cell_width, y / cell_height, LINE_WIDTH_KNOTS / cell_width


def create_line_design(lines: Mask, context: DesignContext) -> Design:
    chart = np.full(lines.shape, FIELD, np.uint8)
    chart[lines & (context.random.random(lines.shape) > 0.05)] = context.get_contrast_color(FIELD)
    return Design(chart, SHAG_STYLE)


def create_lattice_design(context: DesignContext) -> Design:
    x, y, line_width = create_cell_coordinates(context)
    distance = compute_triangle_wave(x, 1) + compute_triangle_wave(y, 1)
    return create_line_design(np.abs(distance - 1) < line_width, context)


def create_double_lattice_design(context: DesignContext) -> Design:
    """Return a doubled lattice with a colored lozenge in each cell."""
    x, y, line_width = create_cell_coordinates(context)
    distance = compute_triangle_wave(x, 1) + compute_triangle_wave(y, 1)
    lattice = np.abs(np.abs(distance - 1) - 0.14) < line_width * 0.65
    design = create_line_design(lattice | (np.abs(distance - 0.36) < line_width * 0.7), context)
    design.chart[distance < 0.22] = context.choose_integer(WARM, GOLD)
    design.chart[distance > 1.8] = context.choose_integer(COOL, BORDER)
    return design


def create_register_design(context: DesignContext) -> Design:
    """Return horizontal registers of lozenges, chevrons and dashes."""
    x, y, line_width = create_cell_coordinates(context)
    coarse_wave, fine_wave = compute_triangle_wave(x, 1), compute_triangle_wave(x, 1 / 3)
    position = y * 2 % 1
    patterns = [
        np.abs(fine_wave + np.abs(position - 0.5) * 2.6 - 1) < line_width * 2.4,
        np.abs((position * 3 + fine_wave * 0.9) % 1 - 0.5) < 0.1,
        np.abs(coarse_wave + np.abs(position - 0.5) * 2 - 1) < line_width,
        (fine_wave < 0.22) & (position * 4 % 1 > 0.55),
    ]
    pattern_indexes = context.random.permutation(len(patterns))[(y * 2).astype(int) % len(patterns)]
    return create_line_design(np.choose(pattern_indexes, patterns) | (position < 0.04), context)


def create_checker_design(context: DesignContext) -> Design:
    size = context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(context.random, size, 1.1)
    cell_width = fit_cell_size(size[1], context.random.uniform(16, 34), min_count=3)
    cell_height = fit_cell_size(size[0], cell_width)
    columns, rows = x.clip(0, size[1] - 1) // cell_width, y.clip(0, size[0] - 1) // cell_height
    # A narrow light square keeps the field dye dominant.
    is_light = ((columns + rows) % 2 == 1) & (compute_triangle_wave(x, cell_width) < 0.92)
    return create_line_design(is_light, context)
