"""Persian-style and Mughal-style designs: a floral border around a patterned field."""

from collections.abc import Callable
from dataclasses import replace

import numpy as np

from dev.rug_images.bands import paint_bands
from dev.rug_images.charts import get_size, mirror_quadrant, repeat_mirrored
from dev.rug_images.designs.floral_borders import create_floral_border
from dev.rug_images.designs.floral_fields import create_herati_field, create_vine_field
from dev.rug_images.designs.medallions import paint_heriz_medallion, paint_medallion, paint_spandrel
from dev.rug_images.model import (
    DARK,
    FIELD,
    FIELD_SHADE,
    FIELD_TONE,
    Chart,
    Design,
    DesignContext,
    PileStyle,
    Size,
)
from dev.rug_images.stamps import TRANSPARENT
from kargha.catalog.enums import Shape

FieldFactory = Callable[[Size, DesignContext], Chart]

CHART_ROW_COUNT = 570
NEW_STYLE = PileStyle(fiber_jitter=0.38, wear=0.14, fade=0.08, abrash=0.06, carving=0.02)
WASHED_STYLE = PileStyle(wear=0.34, fade=0.26, abrash=0.04, overdye=0.25, fringe_length=0)
DISTRESSED_STYLE = PileStyle(wear=0.5, fade=0.18, abrash=0.06, row_relief=0.05, fringe_length=11)
OVERDYED_STYLE = replace(DISTRESSED_STYLE, fade=0.05, overdye=0.82, overdye_color=FIELD_SHADE)


def create_classical_design(
    create_field: FieldFactory, style: PileStyle, context: DesignContext
) -> Design:
    height, width = context.get_chart_size(CHART_ROW_COUNT)
    bands = create_floral_border(context)
    inset = sum(band.width for band in bands)
    field = create_field((height - 2 * inset, width - 2 * inset), context)

    # The bands overwrite the border only, so the remaining knots mark the field of any shape.
    quadrant = np.full((height // 2, width // 2), TRANSPARENT, np.uint8)
    paint_bands(quadrant, bands, is_round=context.shape is Shape.ROUND)
    border = mirror_quadrant(quadrant)
    return Design(np.where(border == TRANSPARENT, np.pad(field, inset, mode="edge"), border), style)


def get_quadrant_size(size: Size) -> Size:
    return size[0] // 2, size[1] // 2


def create_vine_quadrant(size: Size, context: DesignContext) -> Chart:
    scale = context.random.uniform(0.85, 1.05)
    return create_vine_field(get_quadrant_size(size), FIELD, scale, context)


def get_medallion_cell(quadrant: Chart, context: DesignContext) -> Chart:
    """Return the part of `quadrant` that holds one medallion; a runner has three."""
    return quadrant[: len(quadrant) // 3 + 1] if context.shape is Shape.RUNNER else quadrant


def add_medallion(quadrant: Chart, context: DesignContext) -> Chart:
    """Return the whole field: `quadrant` mirrored, under a medallion and corner pieces."""
    cell = get_medallion_cell(quadrant, context)
    if context.shape is not Shape.ROUND and context.random.random() < 0.75:
        paint_spandrel(cell, context)
    height, width = quadrant.shape
    stretch = 1.0 if height == width else context.random.uniform(1.05, 1.45)
    width_ratio = 0.95 if context.shape is Shape.RUNNER else context.random.uniform(0.5, 0.8)
    paint_medallion(cell, width * width_ratio, stretch, context)
    return mirror_quadrant(repeat_mirrored(cell, get_size(quadrant)))


def create_medallion_field(size: Size, context: DesignContext) -> Chart:
    return add_medallion(create_vine_quadrant(size, context), context)


def create_open_field(size: Size, context: DesignContext) -> Chart:
    """Return a medallion on tone-on-tone vines."""
    vines = create_vine_quadrant(size, context)
    quadrant = np.where((vines == FIELD) | (vines == DARK), FIELD, FIELD_TONE).astype(np.uint8)
    return add_medallion(quadrant, context)


def create_herati_medallion_field(size: Size, context: DesignContext) -> Chart:
    return add_medallion(create_herati_field(get_quadrant_size(size), FIELD, context), context)


def create_heriz_field(size: Size, context: DesignContext) -> Chart:
    quadrant = create_vine_quadrant(size, context)
    cell = get_medallion_cell(quadrant, context)
    paint_heriz_medallion(cell, context)
    return mirror_quadrant(repeat_mirrored(cell, get_size(quadrant)))


def create_oushak_field(size: Size, context: DesignContext) -> Chart:
    scale = context.random.uniform(1.3, 1.7)
    return mirror_quadrant(create_vine_field(get_quadrant_size(size), FIELD, scale, context))


def create_repeating_vine_field(size: Size, context: DesignContext) -> Chart:
    tile = create_vine_field((size[0] // 4 + 1, size[1] // 4 + 1), FIELD, 0.95, context)
    return mirror_quadrant(repeat_mirrored(tile, get_quadrant_size(size)))
