"""Medallions and corner pieces, painted on a quadrant with the rug center at (0, 0)."""

import math

import numpy as np

from dev.rug_images.charts import get_size, paint_region
from dev.rug_images.designs.floral_fields import create_vine_field
from dev.rug_images.model import (
    BORDER,
    COOL,
    DARK,
    FIELD,
    GOLD,
    LIGHT,
    WARM,
    Chart,
    DesignContext,
    Mask,
    Size,
)
from dev.rug_images.motifs import Canvas
from dev.rug_images.vines import fill_gaps


def create_lobed_mask(
    size: Size, center: complex, radius: float, stretch: float, lobe_count: int, exponent: float
) -> Mask:
    """Return a superellipse (`exponent` 1 is a lozenge, 2 an ellipse) with cusped lobes."""
    rows, columns = np.indices(size, np.float32)
    x, y = np.abs(columns - center.real), np.abs(rows - center.imag) / stretch
    phase = np.arctan2(y, x) * lobe_count / 2
    lobes = 0.85 + 0.11 * np.abs(np.cos(phase)) ** 0.8 + 0.05 * (1 - np.abs(np.sin(phase))) ** 5
    mask: Mask = (x**exponent + y**exponent) ** (1 / exponent) < radius * lobes
    return mask


def create_radial_field(
    size: Size,
    ground: int,
    radius: float,
    stretch: float,
    palmette_count: int,
    context: DesignContext,
) -> Chart:
    """Draw `palmette_count` palmettes on a ring of `radius`, joined by arched stems."""
    canvas = Canvas(
        (min(size[0], int(radius * stretch * 1.7)), min(size[1], int(radius * 1.7))),
        ground,
        context,
    )
    schemes = [canvas.choose_colors() for _ in range(3)]
    angles = np.linspace(0, math.pi / 2, 80)
    ring = np.cos(angles) + 1j * np.sin(angles) * stretch
    for side in (-1, 1):
        canvas.draw_line(
            ring * radius * (0.95 + side * 0.22 * np.cos(angles * palmette_count)), canvas.stem
        )
    for index in range(palmette_count // 2 + 1):
        angle = index * math.pi / palmette_count
        center = complex(math.cos(angle), math.sin(angle) * stretch) * radius
        if index % 2:
            canvas.draw_rosette(
                center * 1.12, min(6, radius * 1.3 / palmette_count + 1), schemes[2]
            )
        else:
            canvas.draw_palmette(
                center,
                min(radius * 0.27, radius * 2.1 / palmette_count),
                center / abs(center),
                schemes[index // 2 % 2],
            )
    fill_gaps(canvas, (5, 3, 2))
    chart = canvas.get_chart()
    return np.pad(
        chart,
        ((0, size[0] - chart.shape[0]), (0, size[1] - chart.shape[1])),
        constant_values=ground,
    )


def paint_center_rosette(field: Chart, ground: int, radius: float, context: DesignContext) -> None:
    canvas = Canvas(get_size(field), ground, context)
    canvas.draw_rosette(0j, radius, canvas.choose_colors())
    rosette = canvas.get_chart()
    np.copyto(field, rosette, where=rosette != ground)


def choose_medallion_grounds(context: DesignContext) -> list[int]:
    """Return the ground colors of the three nested parts, outermost first."""
    is_border_distinct = context.get_color_distance(BORDER, LIGHT) > 60
    outer, middle, inner = (BORDER, LIGHT, FIELD) if is_border_distinct else (LIGHT, COOL, WARM)
    if context.random.random() < 0.35 and context.get_luminance(FIELD) < 150:
        return [middle, outer, inner]
    return [outer, middle, inner]


def paint_pendants(field: Chart, tip_row: float, ground: int, context: DesignContext) -> None:
    """Paint those of the two pendants that fit beyond the medallion's `tip_row`."""
    size = get_size(field)
    for offset, radius, stretch in ((27, 13, 1.15), (6, 19, 0.85)):
        row = tip_row + offset
        if row + radius >= size[0] - 2:
            continue
        canvas = Canvas(size, ground, context)
        canvas.draw_palmette(row * 1j, radius * 0.52, 1j, canvas.choose_colors())
        mask = create_lobed_mask(size, row * 1j, radius, stretch, 8, 1.5)
        paint_region(field, mask, canvas.get_chart(), [DARK, LIGHT])


def paint_medallion(field: Chart, radius: float, stretch: float, context: DesignContext) -> None:
    size = get_size(field)
    lobe_count, exponent = context.choose_integer(12, 16, 16, 20), context.random.uniform(1.3, 2.0)
    grounds = choose_medallion_grounds(context)
    paint_pendants(field, radius * stretch, grounds[0], context)
    for ground, ratio, count in zip(grounds, (1.0, 0.58, 0.27), (lobe_count, 8, 4), strict=True):
        content = create_radial_field(size, ground, radius * ratio * 0.68, stretch, count, context)
        is_outermost = ratio == 1
        mask = create_lobed_mask(
            size, 0j, radius * ratio, stretch, lobe_count if is_outermost else 8, exponent
        )
        outlines = [DARK, LIGHT, LIGHT, GOLD, DARK] if is_outermost else [DARK, GOLD, DARK]
        paint_region(field, mask, content, outlines)
    paint_center_rosette(field, grounds[2], radius * 0.15, context)


def paint_spandrel(field: Chart, context: DesignContext) -> None:
    height, width = get_size(field)
    radius = width * context.random.uniform(0.7, 0.9)
    stretch = context.random.uniform(1.0, 1.3) if height > width * 1.2 else 1.0
    ground = context.choose_integer(BORDER, LIGHT if context.get_luminance(FIELD) < 170 else COOL)
    corner = field[::-1, ::-1][: int(radius * stretch) + 3]
    content = create_vine_field(get_size(corner), ground, 0.8, context)
    exponent = context.random.uniform(1.05, 1.5)
    mask = create_lobed_mask(get_size(corner), 0j, radius, stretch, 20, exponent)
    paint_region(corner, mask, content, [DARK, GOLD, LIGHT, DARK, DARK])


def paint_heriz_medallion(field: Chart, context: DesignContext) -> None:
    """Paint stepped corner panels and a large rectilinear eight-point medallion."""
    size = get_size(field)
    rows, columns = np.indices(size)
    step = int(context.random.integers(5, 9))
    diagonal = (columns // step / size[1] + rows // step / size[0]) * step
    for threshold, ground in ((1.08, LIGHT), (1.5, COOL)):
        paint_region(
            field,
            diagonal > threshold,
            create_vine_field(size, ground, 1.0, context),
            [DARK, GOLD, GOLD, DARK],
        )
    stretch = min(size[0] / size[1], context.random.uniform(1.15, 1.35))
    x, y = columns // 2 * 2, rows // 2 * 2 / stretch
    for ground, ratio, count in ((BORDER, 0.86, 8), (LIGHT, 0.45, 8), (FIELD, 0.24, 4)):
        radius = size[1] * ratio
        mask = (
            (np.maximum(x, y) < radius * 0.66)
            | (x + y < radius * 1.02)
            | ((np.minimum(x, y) < radius * 0.2) & (x + y < radius * 1.14))
        )
        content = create_radial_field(size, ground, radius * 0.7, stretch, count, context)
        paint_region(field, mask, content, [DARK, LIGHT, LIGHT, WARM, DARK])
    paint_center_rosette(field, FIELD, size[1] * 0.12, context)
