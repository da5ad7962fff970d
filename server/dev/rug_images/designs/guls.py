"""Guls: the angular medallions of tribal rugs."""

from enum import IntEnum

import numpy as np

from dev.rug_images.charts import paint_region
from dev.rug_images.model import (
    COOL,
    DARK,
    FIELD,
    GOLD,
    LIGHT,
    WARM,
    Chart,
    DesignContext,
    Floats,
    Indexes,
    Mask,
)
from dev.rug_images.stamps import choose_stamp_colors, create_stamp, paint_stamp, scatter_stamps


class GulShape(IntEnum):
    STEPPED = 0
    OCTAGONAL = 1
    CRUCIFORM = 2


CENTER_STAMP_NAMES = {
    GulShape.STEPPED: "star",
    GulShape.OCTAGONAL: "horns",
    GulShape.CRUCIFORM: "flower",
}


def choose_gul_shape(context: DesignContext) -> GulShape:
    return GulShape(context.choose_integer(*GulShape))


def choose_gul_grounds(context: DesignContext) -> list[list[int]]:
    """Return three sets of nested ground colors, in random order."""
    dark_ground = DARK if context.get_luminance(FIELD) > 70 else WARM
    schemes = [[dark_ground, GOLD, FIELD], [LIGHT, FIELD, COOL], [COOL, LIGHT, WARM]]
    return [schemes[index] for index in context.random.permutation(3)]


def create_hooked_mask(x: Indexes, y: Indexes, radius: int) -> Mask:
    """Return a lozenge of `radius` with latch hooks; `x` and `y` are absolute knot offsets."""
    excess = x + y - radius
    major, minor = np.maximum(x, y), np.minimum(x, y)
    step = minor % 5
    height = excess - step
    stem = (step == 0) & (height <= 4)
    hook = ((height == 4) & (step <= 2)) | ((step == 2) & (height >= 2) & (height <= 4))
    mask: Mask = (excess <= 0) | ((stem | hook) & (major > minor + 1))
    return mask


def create_gul_mask(x: Indexes, y: Floats, radius: int, shape: GulShape) -> Mask:
    """`x` and `y` are absolute knot offsets from the center."""
    mask: Mask
    if shape is GulShape.STEPPED:
        mask = x // 4 * 4 + y // 4 * 4 < radius
    elif shape is GulShape.OCTAGONAL:
        mask = (np.maximum(x, y) < radius) & (x + y < radius * 1.42)
    else:
        mask = (np.maximum(x, y) < radius * 0.74) | (x + y < radius * 1.06)
    return mask


def paint_gul(
    chart: Chart,
    center: tuple[int, int],
    radius: int,
    shape: GulShape,
    stretch: float,
    grounds: list[int],
    context: DesignContext,
) -> None:
    """Paint a medallion with a hooked lozenge inside; `grounds` is ordered outermost first."""
    row, column = center
    outer_ground, lozenge_ground, core_ground = grounds
    rows, columns = np.indices(chart.shape)
    x, y = np.abs(columns - column), np.abs(rows - row)
    mask = create_gul_mask(x, y / stretch, radius, shape)
    outlines = [DARK, LIGHT, LIGHT, DARK, lozenge_ground, DARK] if radius > 24 else [DARK, LIGHT]
    paint_region(chart, mask, outer_ground, outlines)

    interior = mask & (chart == outer_ground)
    inner_radius = int(radius * min(1, stretch) * (0.58 if shape is GulShape.OCTAGONAL else 0.52))
    hook_color = DARK if context.get_luminance(outer_ground) > 135 else LIGHT
    chart[create_hooked_mask(x, y, inner_radius) & interior] = hook_color
    chart[x + y < inner_radius] = lozenge_ground
    has_core = radius > 30
    if has_core:
        paint_region(chart, x + y <= inner_radius - 4, core_ground, [DARK])

    stamp_colors = choose_stamp_colors(core_ground if has_core else lozenge_ground, context)
    stamp = create_stamp(CENTER_STAMP_NAMES[shape], stamp_colors, 2 if inner_radius > 27 else 1)
    paint_stamp(chart, stamp, row, column)
    scatter_stamps(chart, mask, outer_ground, context)
