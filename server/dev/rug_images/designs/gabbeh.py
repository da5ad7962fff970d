"""Gabbeh-style designs: coarse knots, strong abrash and broad areas of color."""

from dataclasses import replace

import numpy as np

from dev.rug_images.charts import add_heather, create_row_levels, map_levels
from dev.rug_images.model import (
    BORDER,
    COOL,
    FIELD,
    FIELD_SHADE,
    FIELD_TONE,
    GOLD,
    LEAF,
    LIGHT,
    WARM,
    Chart,
    Design,
    DesignContext,
    PileStyle,
)
from dev.rug_images.noise import create_irregular_coordinates, create_noise
from dev.rug_images.stamps import TRANSPARENT, paint_stamp

CHART_ROW_COUNT = 270
GABBEH_STYLE = PileStyle(
    fiber_jitter=0.8,
    tuft_size=2,
    tuft_relief=0.06,
    row_relief=0.05,
    knot_variation=0.055,
    abrash=0.08,
    wear=0.06,
    fade=0.14,
    edge_warp=1.9,
)
GOAT_FIGURE = (
    "..##...... .#........ ###......# .##......# .######### "
    ".########. .########. .#.#..#.#. .#.#..#.#. .#.#..#.#."
)
TREE_FIGURE = (
    "....#.... ...###... ..#.#.#.. .#..#..#. ...###... ..#.#.#.. .#..#..#. "
    "#..###..# ..#.#.#.. .#..#..#. #...#...# ....#.... ...###..."
)


def create_stripe_design(context: DesignContext) -> Design:
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    _, y = create_irregular_coordinates(random, size, 0.6)
    boundaries = np.cumsum(random.choice([1, 2, 2, 3, 4, 6, 11], 140))
    colors = random.choice([FIELD_TONE, FIELD_SHADE, WARM, GOLD, LIGHT, COOL, BORDER], 141)
    colors[::2], colors[1::8] = FIELD, LIGHT
    chart = colors.astype(np.uint8)[np.searchsorted(boundaries, y)]
    add_heather(chart, 0.75, random)
    return Design(chart, GABBEH_STYLE)


def create_landscape_design(context: DesignContext) -> Design:
    """Return graded bands with small trees and goats."""
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    colors = [LIGHT, GOLD, WARM, FIELD_TONE, FIELD, FIELD, FIELD, FIELD, FIELD_SHADE, COOL, LEAF]
    colors = colors[random.integers(3) : random.integers(9, 12)]
    if context.choose_integer(-1, 1) < 0:
        colors.reverse()
    levels = create_row_levels(size, len(colors))
    levels += create_noise(random, size, 1, 26) * 0.42 + create_noise(random, size, 6, 110) * 0.4
    chart = map_levels(levels.clip(0, len(colors) - 1), colors)
    add_heather(chart, 0.75, random)
    scatter_figures(chart, context)
    return Design(chart, GABBEH_STYLE)


def create_patchwork_design(context: DesignContext) -> Design:
    random, size = context.random, context.get_chart_size(CHART_ROW_COUNT)
    x, y = create_irregular_coordinates(random, size, 0.7)
    rows = (y / size[0] * random.integers(7, 13)).astype(int)
    columns = (x / random.uniform(26, 46) + random.random(16)[rows]).astype(int)
    colors = np.array(
        [FIELD, FIELD_TONE, FIELD_SHADE, WARM, GOLD, LIGHT, COOL, BORDER, LEAF], np.uint8
    )
    chart = random.choice(colors, (16, 16))[rows, columns]
    add_heather(chart, 0.75, random)
    return Design(chart, replace(GABBEH_STYLE, fringe_length=0))


def scatter_figures(chart: Chart, context: DesignContext) -> None:
    random = context.random
    for row in range(34, chart.shape[0] - 24, 40):
        for column in range(int(random.integers(22, 50)), chart.shape[1] - 20, 44):
            if random.random() > 0.4:
                continue
            figure = GOAT_FIGURE if random.random() < 0.5 else TREE_FIGURE
            is_knotted = np.array([list(line) for line in figure.split()]) == "#"
            stamp = np.where(
                is_knotted, context.get_contrast_color(chart[row, column]), TRANSPARENT
            )
            paint_stamp(chart, stamp.astype(np.uint8), row + int(random.integers(-7, 8)), column)
