"""Painterly designs. Dyes meet in dithered streaks, because knots cannot form a gradient."""

import numpy as np

from dev.rug_images.charts import add_heather, map_levels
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
    Design,
    DesignContext,
    PileStyle,
)
from dev.rug_images.noise import (
    create_fractal_noise,
    create_noise,
    create_streak_noise,
    shift_noise,
)

CHART_ROW_COUNT = 460
MODERN_STYLE = PileStyle(
    fiber_jitter=0.6, abrash=0.03, wear=0.1, fade=0.1, carving=0.05, edge_warp=1, fringe_length=0
)


def create_brushwork_design(context: DesignContext) -> Design:
    """Return layers of dry-brush patches."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    streaks = create_streak_noise(random, size)
    chart = np.full(size, LIGHT, np.uint8)
    layers = (
        (COOL, 0.2),
        (FIELD, -0.3),
        (FIELD_TONE, 0.4),
        (FIELD_SHADE, 0.8),
        (LIGHT, 0.9),
        (DARK, 1.45),
        (GOLD, 1.35),
    )
    for color, threshold in layers:
        density = create_fractal_noise(
            random, size, random.uniform(90, 220), random.uniform(60, 140), 5
        )
        chart[density + shift_noise(streaks, random) / 2 > threshold] = color
    return Design(chart, MODERN_STYLE)


def create_agate_design(context: DesignContext) -> Design:
    """Return diagonal strata with a gold vein."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    streaks = create_streak_noise(random, size)
    rows, columns = np.indices(size, np.float32) / size[0]
    height = rows * 2.2 + columns * random.uniform(0.8, 2.2) * context.choose_integer(-1, 1)
    height += create_noise(random, size, 190, 150) * 0.22 + random.uniform(0, 1)
    height += create_fractal_noise(random, size, 50, 50) * 0.045
    strata = np.interp(height, np.linspace(-3, 6, 330), random.normal(0, 0.85, 330))
    colors = [
        LIGHT,
        LIGHT,
        COOL,
        FIELD_TONE,
        FIELD,
        FIELD,
        FIELD_SHADE,
        DARK,
        FIELD,
        FIELD,
        FIELD_TONE,
        LIGHT,
    ]
    chart = map_levels(height * 5.5 + strata + streaks * 0.55, colors)
    chart[np.abs(height * 1.3 % 1 - 0.5) < 0.012 + streaks * 0.008] = GOLD
    return Design(chart, MODERN_STYLE)


def create_hatched_block_design(context: DesignContext) -> Design:
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    streaks = create_streak_noise(random, size)
    rows, columns = np.indices(size, np.float32)
    chart = np.full(size, FIELD, np.uint8)
    for color in (
        LIGHT,
        FIELD_SHADE,
        COOL,
        LIGHT,
        GOLD,
        FIELD_TONE,
        WARM,
        LIGHT,
        FIELD,
        DARK,
        FIELD_TONE,
    ):
        row, column = random.random(2) * size
        distance = np.maximum(
            np.abs(rows - row) / random.uniform(30, 120),
            np.abs(columns - column) / random.uniform(30, 95),
        )
        distance += shift_noise(streaks, random) * 0.16
        chart[distance + create_noise(random, size, 40) * 0.1 < 0.9] = color
    return Design(chart, MODERN_STYLE)


def create_contour_design(context: DesignContext) -> Design:
    """Return carved contour lines, as on a map."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    rows, columns = np.indices(size, np.float32) / size[0]
    height = create_noise(random, size, 230, 190) * 0.5 + create_noise(random, size, 90) * 0.08
    height += rows * random.uniform(1, 2.5) + columns * random.uniform(-2, 2)
    levels = height * random.uniform(7, 11)
    chart = map_levels(levels / 3, [FIELD, FIELD_TONE, FIELD, FIELD_SHADE])
    chart[levels % 1 < 0.17] = context.get_contrast_color(FIELD)
    add_heather(chart, 1.5, random)
    return Design(chart, MODERN_STYLE)


def create_horizon_design(context: DesignContext) -> Design:
    """Return overlapping ranges of hills that darken towards the lower edge."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    streaks = create_streak_noise(random, size)
    rows, columns = np.indices(size, np.float32) / size[0]
    chart = np.full(size, LIGHT, np.uint8)
    sun_column = random.uniform(0.3, 0.7) * size[1] / size[0]
    sun_distance = np.hypot(rows - random.uniform(0.15, 0.22), columns - sun_column)
    chart[sun_distance + streaks * 0.002 < random.uniform(0.05, 0.1)] = GOLD
    colors = (
        COOL,
        FIELD_TONE,
        FIELD,
        context.choose_integer(WARM, BORDER),
        FIELD_TONE,
        FIELD,
        FIELD_SHADE,
    )
    for index, color in enumerate(colors):
        ridge = 0.26 + index * 0.1 + create_noise(random, (1, size[1]), 1, 150) * 0.04
        depth = rows - ridge + streaks * 0.004
        chart[depth > 0] = color
        chart[(depth > 0) & (depth < 0.005)] = LIGHT
    add_heather(chart, 1.1, random)
    return Design(chart, MODERN_STYLE)
