"""Two-yarn designs for the jute surfaces."""

from dataclasses import replace

import numpy as np

from dev.rug_images.charts import compute_triangle_wave
from dev.rug_images.model import BORDER, FIELD, Design, DesignContext, Floats, Mask, PileStyle

CHART_ROW_COUNT = 280
MAX_RING_COUNT = 40
JUTE_STYLE = PileStyle(edge_warp=1.8, fringe_length=0)
TASSELED_STYLE = replace(JUTE_STYLE, fringe_length=30, tassel_pitch=16)


def create_two_yarn_design(is_second_yarn: Mask, style: PileStyle) -> Design:
    return Design(np.where(is_second_yarn, BORDER, FIELD).astype(np.uint8), style)


def create_centered_coordinates(context: DesignContext) -> tuple[Floats, Floats]:
    size = context.get_chart_size(CHART_ROW_COUNT)
    rows, columns = np.indices(size, np.float32)
    return columns - size[1] / 2, rows - size[0] / 2


def create_ring_design(context: DesignContext) -> Design:
    """Return a chart of one column, with a row per braided ring."""
    group_indexes = np.arange(
        context.choose_integer(1, 2, 4),
        MAX_RING_COUNT - 3,
        context.choose_integer(7, 11, MAX_RING_COUNT),
    )
    is_second_yarn = np.zeros((MAX_RING_COUNT, 1), bool)
    for offset in (0, context.choose_integer(0, 1), 3):
        is_second_yarn[group_indexes + offset] = True
    return create_two_yarn_design(is_second_yarn, JUTE_STYLE)


def create_woven_diamond_design(context: DesignContext) -> Design:
    x, y = create_centered_coordinates(context)
    period = context.random.uniform(44, 100)
    distance = compute_triangle_wave(x, period) + compute_triangle_wave(y, period * 1.2)
    return create_two_yarn_design(compute_triangle_wave(distance, 0.5) > 0.68, JUTE_STYLE)


def create_woven_stripe_design(context: DesignContext) -> Design:
    x, y = create_centered_coordinates(context)
    period = context.random.uniform(30, 64)
    wave = compute_triangle_wave(y, period)
    zigzag = compute_triangle_wave(x, 16) * context.choose_integer(0, 1) * 12 / period
    is_stripe = (wave > 0.86) | (np.abs(wave - 0.64) < 0.04) | (np.abs(wave - zigzag) < 0.07)
    return create_two_yarn_design(is_stripe, TASSELED_STYLE)


def create_woven_check_design(context: DesignContext) -> Design:
    x, y = create_centered_coordinates(context)
    period = context.random.uniform(28, 56)
    in_column, in_row = (
        compute_triangle_wave(x, period) > 0.6,
        compute_triangle_wave(y, period) > 0.6,
    )
    is_hatched = (in_column | in_row) & (y // 2 % 2 == 0)
    return create_two_yarn_design((in_column & in_row) | is_hatched, TASSELED_STYLE)
