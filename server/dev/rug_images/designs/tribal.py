"""Kazak-style designs, charted as one quadrant with the rug center at (0, 0)."""

from collections.abc import Callable
from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from dev.rug_images.bands import paint_bands
from dev.rug_images.charts import get_size, mirror_quadrant, paint_region
from dev.rug_images.designs.geometric_borders import create_geometric_border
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
    Mask,
    PileStyle,
)
from dev.rug_images.stamps import create_stamp, paint_stamp, pick_stamp_colors, scatter_stamps
from kargha.catalog.enums import Shape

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


def create_hooked_mask(x: NDArray[np.int64], y: NDArray[np.int64], radius: int) -> Mask:
    """Return a lozenge of `radius` with latch hooks; `x` and `y` are absolute knot offsets."""
    excess = x + y - radius
    major, minor = np.maximum(x, y), np.minimum(x, y)
    step = minor % 5
    height = excess - step
    stem = (step == 0) & (height <= 4)
    hook = ((height == 4) & (step <= 2)) | ((step == 2) & (height >= 2) & (height <= 4))
    mask: Mask = (excess <= 0) | ((stem | hook) & (major > minor + 1))
    return mask


def paint_gul(
    chart: Chart,
    center: tuple[int, int],
    radius: int,
    outline_index: int,
    stretch: float,
    grounds: list[int],
    context: DesignContext,
) -> None:
    """Paint a stepped, octagonal or cruciform medallion with a hooked lozenge inside."""
    row, column = center
    rows, columns = np.indices(chart.shape)
    x, y = np.abs(columns - column), np.abs(rows - row)
    scaled = y / stretch
    if outline_index == 0:
        mask = x // 4 * 4 + scaled // 4 * 4 < radius
    elif outline_index == 1:
        mask = (np.maximum(x, scaled) < radius) & (x + scaled < radius * 1.42)
    else:
        mask = (np.maximum(x, scaled) < radius * 0.74) | (x + scaled < radius * 1.06)
    paint_region(
        chart,
        mask,
        grounds[0],
        [DARK, LIGHT, LIGHT, DARK, grounds[1], DARK] if radius > 24 else [DARK, LIGHT],
    )
    interior = mask & (chart == grounds[0])
    inner_radius = int(radius * min(1, stretch) * (0.58 if outline_index == 1 else 0.52))
    hook_color = DARK if context.get_luminance(grounds[0]) > 135 else LIGHT
    chart[create_hooked_mask(x, y, inner_radius) & interior] = hook_color
    chart[x + y < inner_radius] = grounds[1]
    if radius > 30:
        paint_region(chart, x + y <= inner_radius - 4, grounds[2], [DARK])
    paint_stamp(
        chart,
        create_stamp(
            ("star", "horns", "flower")[outline_index],
            pick_stamp_colors(grounds[2 if radius > 30 else 1], context),
            2 if inner_radius > 27 else 1,
        ),
        row,
        column,
    )
    scatter_stamps(chart, mask, grounds[0], context)


def pick_gul_grounds(context: DesignContext) -> list[list[int]]:
    """Return three sets of nested ground colors, in random order."""
    dark_ground = DARK if context.get_luminance(FIELD) > 70 else WARM
    schemes = [[dark_ground, GOLD, FIELD], [LIGHT, FIELD, COOL], [COOL, LIGHT, WARM]]
    return [schemes[index] for index in context.random.permutation(3)]


def paint_gul_column(field: Chart, context: DesignContext) -> None:
    height, width = field.shape
    schemes, first_outline = pick_gul_grounds(context), context.pick_integer(0, 1, 2)
    gul_count = 2 * round(height / width * 0.62) + 1
    pitch = int(height * 2 / gul_count)
    radius = int(min(width * 0.86, pitch * 0.62))
    for index in range(gul_count // 2 + 1):
        outline_index, stretch = (first_outline + index) % 3, pitch * 0.45 / radius
        paint_gul(
            field, (index * pitch, 0), radius, outline_index, stretch, schemes[index % 3], context
        )


def paint_central_gul(field: Chart, context: DesignContext) -> None:
    """Paint one large medallion with pendants and stepped corner pieces."""
    height, width = field.shape
    grounds, (corner_ground, *_), _ = pick_gul_grounds(context)
    rows, columns = np.indices(get_size(field), np.int64)
    corner_mask = (columns // 3 * 3) / width + (rows // 3 * 3) / height > 1.3
    paint_region(field, corner_mask, corner_ground, [DARK, LIGHT, DARK])
    outline_index, stretch = context.pick_integer(0, 1, 2), min(1.25, height / width)
    paint_gul(
        field,
        (0, 0),
        int(width * context.random.uniform(0.7, 0.86)),
        outline_index,
        stretch,
        grounds,
        context,
    )
    if height > width * 1.3:
        pendant_mask = create_hooked_mask(columns, np.abs(rows - height + 24), 13)
        field[pendant_mask] = context.get_contrast_color(FIELD)
        paint_stamp(field, create_stamp("comb", [WARM, COOL, GOLD]), height - 24, 0)
    scatter_stamps(field, corner_mask, corner_ground, context)


def paint_gul_lattice(field: Chart, context: DesignContext) -> None:
    """Paint a half-drop repeat of stepped guls."""
    height, width = field.shape
    schemes, pitch = pick_gul_grounds(context), width // 2 + 1
    for row_index in range(height // pitch + 2):
        for column_index in range(row_index % 2, 4, 2):
            # Equal seeds give the guls of one row the same stamps.
            row_context = replace(context, random=np.random.default_rng(row_index % 2))
            grounds = schemes[(row_index + column_index // 2) % 3]
            paint_gul(
                field,
                (row_index * pitch, column_index * pitch),
                pitch - 12,
                0,
                1,
                grounds,
                row_context,
            )


def paint_gul_rows(field: Chart, context: DesignContext) -> None:
    """Paint Bokhara-style rows of small octagonal guls."""
    height, width = field.shape
    grounds = [FIELD_SHADE, context.pick_integer(LIGHT, WARM, GOLD), DARK]
    column_pitch = round(width / (max(1, round(width / 44)) + 0.5))
    row_pitch = round(height / (round(height / column_pitch * 1.15) + 0.5))
    for row in range(0, height, row_pitch):
        for column in range(0, width, column_pitch):
            gul_context = replace(context, random=np.random.default_rng(0))
            paint_gul(field, (row, column), int(column_pitch * 0.38), 1, 0.8, grounds, gul_context)


def create_tribal_design(
    paint_field: Callable[[Chart, DesignContext], None], context: DesignContext
) -> Design:
    height, width = context.get_chart_size(400 if context.shape is Shape.RUNNER else 310)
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
