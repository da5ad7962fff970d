"""Kazak-style designs, charted as one quadrant with the rug center at (0, 0)."""

from collections.abc import Callable
from dataclasses import replace

import numpy as np

from dev.rug_images.bands import paint_bands
from dev.rug_images.charts import get_size, mirror_quadrant, paint_region
from dev.rug_images.designs.geometric_borders import create_geometric_border
from dev.rug_images.designs.guls import (
    GulShape,
    choose_gul_grounds,
    choose_gul_shape,
    create_hooked_mask,
    paint_gul,
)
from dev.rug_images.model import (
    COOL,
    DARK,
    FIELD,
    FIELD_SHADE,
    GOLD,
    LIGHT,
    WARM,
    Chart,
    Design,
    DesignContext,
    PileStyle,
)
from dev.rug_images.stamps import create_stamp, paint_stamp, scatter_stamps
from kargha.catalog.enums import Shape

CHART_ROW_COUNT = 310
RUNNER_CHART_ROW_COUNT = 400
TRIBAL_STYLE = PileStyle(
    fiber_jitter=0.45,
    abrash=0.08,
    knot_variation=0.055,
    wear=0.24,
    fade=0.13,
    edge_warp=1.7,
    fringe_length=22,
    tassel_pitch=8,
)


def paint_gul_column(field: Chart, context: DesignContext) -> None:
    height, width = field.shape
    schemes, first_shape = choose_gul_grounds(context), choose_gul_shape(context)
    gul_count = 2 * round(height / width * 0.62) + 1
    pitch = int(height * 2 / gul_count)
    radius = int(min(width * 0.86, pitch * 0.62))
    stretch = pitch * 0.45 / radius
    for index in range(gul_count // 2 + 1):
        shape = GulShape((first_shape + index) % len(GulShape))
        paint_gul(field, (index * pitch, 0), radius, shape, stretch, schemes[index % 3], context)


def paint_central_gul(field: Chart, context: DesignContext) -> None:
    """Paint one large medallion with pendants and stepped corner pieces."""
    height, width = field.shape
    grounds, corner_grounds, _ = choose_gul_grounds(context)
    corner_ground = corner_grounds[0]
    rows, columns = np.indices(get_size(field))
    corner_mask = (columns // 3 * 3) / width + (rows // 3 * 3) / height > 1.3
    paint_region(field, corner_mask, corner_ground, [DARK, LIGHT, DARK])
    shape = choose_gul_shape(context)
    radius = int(width * context.random.uniform(0.7, 0.86))
    paint_gul(field, (0, 0), radius, shape, min(1.25, height / width), grounds, context)
    if height > width * 1.3:
        pendant_mask = create_hooked_mask(columns, np.abs(rows - height + 24), 13)
        field[pendant_mask] = context.get_contrast_color(FIELD)
        paint_stamp(field, create_stamp("comb", [WARM, COOL, GOLD]), height - 24, 0)
    scatter_stamps(field, corner_mask, corner_ground, context)


def paint_gul_lattice(field: Chart, context: DesignContext) -> None:
    """Paint a half-drop repeat of stepped guls."""
    height, width = field.shape
    schemes, pitch = choose_gul_grounds(context), width // 2 + 1
    for row_index in range(height // pitch + 2):
        for column_index in range(row_index % 2, 4, 2):
            # Equal seeds give the guls of one row the same stamps.
            row_context = replace(context, random=np.random.default_rng(row_index % 2))
            grounds = schemes[(row_index + column_index // 2) % 3]
            center = (row_index * pitch, column_index * pitch)
            paint_gul(field, center, pitch - 12, GulShape.STEPPED, 1, grounds, row_context)


def paint_gul_rows(field: Chart, context: DesignContext) -> None:
    """Paint Bokhara-style rows of small octagonal guls."""
    height, width = field.shape
    grounds = [FIELD_SHADE, context.choose_integer(LIGHT, WARM, GOLD), DARK]
    column_pitch = round(width / (max(1, round(width / 44)) + 0.5))
    row_pitch = round(height / (round(height / column_pitch * 1.15) + 0.5))
    radius = int(column_pitch * 0.38)
    for row in range(0, height, row_pitch):
        for column in range(0, width, column_pitch):
            gul_context = replace(context, random=np.random.default_rng(0))
            paint_gul(field, (row, column), radius, GulShape.OCTAGONAL, 0.8, grounds, gul_context)


def create_tribal_design(
    paint_field: Callable[[Chart, DesignContext], None], context: DesignContext
) -> Design:
    row_count = RUNNER_CHART_ROW_COUNT if context.shape is Shape.RUNNER else CHART_ROW_COUNT
    height, width = context.get_chart_size(row_count)
    bands = create_geometric_border(context)
    inset = sum(band.width for band in bands)
    field = np.full((height // 2 - inset, width // 2 - inset), FIELD, np.uint8)
    paint_field(field, context)
    scatter_stamps(field, np.ones(field.shape, bool), FIELD, context)
    quadrant = np.pad(field, ((0, inset), (0, inset)))
    paint_bands(quadrant, bands, is_round=False)
    # Stamps have a center knot, so the mirror axes must not be doubled.
    chart = np.delete(np.delete(mirror_quadrant(quadrant), height // 2, 0), width // 2, 1)
    return Design(chart, TRIBAL_STYLE)
