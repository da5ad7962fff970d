"""Designs in shades of one dye."""

from dataclasses import replace

import numpy as np

from dev.rug_images.charts import add_heather, create_row_levels, fit_cell_size, map_levels
from dev.rug_images.model import (
    FIELD,
    FIELD_SHADE,
    FIELD_TONE,
    LIGHT,
    Design,
    DesignContext,
    PileStyle,
)
from dev.rug_images.noise import create_irregular_coordinates, create_noise, create_white_noise
from dev.rug_images.pixel_grid import compute_edge_distance
from kargha.catalog.enums import Shape

CHART_ROW_COUNT = 320
SOLID_STYLE = PileStyle(
    fiber_jitter=0.8,
    tuft_size=2,
    tuft_relief=0.065,
    row_relief=0.05,
    abrash=0.06,
    wear=0,
    fade=0,
    carving=0.05,
    fringe_length=0,
)


def create_framed_design(context: DesignContext) -> Design:
    """Return a heathered field inside a darker band and one or two fine lines."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(random, size, 0.3)
    if context.shape is Shape.ROUND:
        depth = size[0] / 2 - np.hypot(x - size[1] / 2, y - size[0] / 2)
    else:
        depth = np.minimum(compute_edge_distance(x, size[1]), compute_edge_distance(y, size[0]))
    band_width = random.uniform(8, 22)
    chart = np.where(depth < band_width, FIELD_SHADE, FIELD).astype(np.uint8)
    add_heather(chart, 1.0, random)
    for line_index in range(context.choose_integer(1, 2)):
        chart[np.abs(depth - band_width - line_index * 6) < 1] = context.get_contrast_color(FIELD)
    return Design(chart, SOLID_STYLE)


def create_ombre_design(context: DesignContext) -> Design:
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    colors = [LIGHT, FIELD_TONE, FIELD_TONE, FIELD, FIELD, FIELD_SHADE]
    levels = create_row_levels(size, len(colors))
    levels += create_noise(random, size, 22, 1) * 0.4 + create_white_noise(random, size) * 0.3
    chart = map_levels(levels.clip(0, len(colors) - 1), colors)
    return Design(chart, replace(SOLID_STYLE, abrash=0.025, fringe_length=18))


def create_carved_design(context: DesignContext) -> Design:
    """Return blocks of ribs, cut alternately along the warp and the weft."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(random, size, 0.4)
    block_width = fit_cell_size(size[1], random.uniform(40, 80), min_count=2)
    rib_pitch = fit_cell_size(block_width, 9)
    is_vertical = (x // block_width + y // block_width) % 2 == 0
    ribs = np.where(is_vertical, x, y) / rib_pitch * 4
    return Design(map_levels(ribs, [FIELD_SHADE, FIELD_TONE, FIELD, FIELD]), SOLID_STYLE)
