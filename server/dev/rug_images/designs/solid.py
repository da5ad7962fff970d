"""Designs in shades of one dye."""

from dataclasses import replace

import numpy as np

from dev.rug_images.charts import add_heather, map_levels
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
        depth = np.minimum(np.minimum(x, size[1] - x), np.minimum(y, size[0] - y))
    band_width = random.uniform(8, 22)
    chart = np.where(depth < band_width, FIELD_SHADE, FIELD).astype(np.uint8)
    add_heather(chart, 1.0, random)
    for line_index in range(context.pick_integer(1, 2)):
        chart[np.abs(depth - band_width - line_index * 6) < 1] = context.get_contrast_color(FIELD)
    return Design(chart, SOLID_STYLE)


def create_ombre_design(context: DesignContext) -> Design:
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    colors = [LIGHT, FIELD_TONE, FIELD_TONE, FIELD, FIELD, FIELD_SHADE]
    levels = np.indices(size, np.float32)[0] / size[0] * len(colors)
    levels += create_noise(random, size, 22, 1) * 0.4 + create_white_noise(random, size) * 0.3
    chart = map_levels(levels.clip(0, len(colors) - 1), colors)
    return Design(chart, replace(SOLID_STYLE, abrash=0.025, fringe_length=18))


def create_carved_design(context: DesignContext) -> Design:
    """Return blocks of ribs, cut alternately along the warp and the weft."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(random, size, 0.4)
    block_width = size[1] / max(2, round(size[1] / random.uniform(40, 80)))
    rib_pitch = block_width / round(block_width / 9)
    is_vertical = (x // block_width + y // block_width) % 2 == 0
    ribs = np.where(is_vertical, x, y) / rib_pitch * 4
    return Design(map_levels(ribs, [FIELD_SHADE, FIELD_TONE, FIELD, FIELD]), SOLID_STYLE)
