"""All-over patterns for the field of a classical rug."""

import cmath
import math

import numpy as np

from dev.rug_images.charts import repeat_mirrored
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
    Size,
)
from dev.rug_images.motifs import Canvas
from dev.rug_images.vines import draw_scroll, fill_gaps

PANEL_GROUNDS = (FIELD, LIGHT, BORDER, FIELD, COOL, LIGHT, WARM)


def create_vine_field(size: Size, ground: int, scale: float, context: DesignContext) -> Chart:
    """Return spiral vines, with palmettes on the mirror axes."""
    canvas = Canvas(size, ground, context)
    draw_packed_scrolls(canvas, size, scale)
    for direction, extent in ((1j, size[0]), (1, size[1])):
        for distance in np.arange(50 * scale, extent - 8, 50 * scale):
            radius = context.random.uniform(8, 12) * scale
            canvas.draw_palmette(direction * distance, radius, direction, canvas.choose_colors())
    canvas.draw_rosette(0j, 13 * scale, canvas.choose_colors())
    fill_gaps(canvas, (7, 5, 3, 2))
    return canvas.get_chart()


def draw_packed_scrolls(canvas: Canvas, size: Size, scale: float) -> None:
    """Pack tangent circles from the origin outwards. Each vine starts at the nearest circle."""
    rows, columns = np.mgrid[0 : size[0] : 2, 0 : size[1] : 2]
    points = (columns + 1j * rows).ravel()
    clearance = np.minimum(points.real, points.imag) + 2
    circles: list[tuple[complex, float]] = []
    while clearance.max() > 9 * scale:
        radius = min(clearance.max(), canvas.random.uniform(20, 30) * scale)
        costs = np.where(clearance >= radius, clearance + np.abs(points) * 0.05, np.inf)
        center = points[np.argmin(costs)]
        neighbor, _ = min(
            circles, key=lambda circle: abs(circle[0] - center) - circle[1], default=(0j, 0)
        )
        start = (neighbor - center) / abs(neighbor - center)
        draw_scroll(canvas, center, radius, start, (-1) ** len(circles), scale)
        circles.append((center, radius))
        clearance = np.minimum(clearance, np.abs(points - center) - radius)


def create_herati_field(size: Size, ground: int, context: DesignContext) -> Chart:
    """Repeat a rosette in a lozenge with four curved leaves."""
    width = int(context.random.integers(27, 35))
    height = round(width * 1.2)
    canvas = Canvas((height + 1, width + 1), ground, context)
    corner, colors = complex(width, height), canvas.choose_colors()
    canvas.draw_line(np.array([width * 0.55, height * 0.55j]), canvas.stem)
    canvas.draw_line(corner - np.array([width * 0.4, height * 0.4j]), canvas.stem)
    canvas.draw_leaf(
        complex(width * 0.72, height * 0.2),
        complex(-width * 0.55, height * 0.6),
        -1.3,
        colors,
        0.15,
    )
    canvas.draw_palmette(complex(width * 0.78, 0), 7, 1, canvas.choose_colors())
    canvas.draw_palmette(complex(0, height * 0.78), 7, 1j, canvas.choose_colors())
    canvas.draw_palmette(complex(width, height * 0.45), 6, -1j, canvas.choose_colors())
    canvas.draw_rosette(0j, 7.5, canvas.choose_colors())
    canvas.draw_rosette(corner, 6, canvas.choose_colors())
    fill_gaps(canvas, (5, 3, 2))
    return repeat_mirrored(canvas.get_chart(), size)


def create_ogee_field(size: Size, context: DesignContext) -> Chart:
    """Repeat a Mughal ogee trellis with a flowering plant in each compartment."""
    width = int(context.random.integers(36, 48))
    height = round(width * 1.55)
    canvas = Canvas((height * 2, width + 1), FIELD, context)
    rows = np.arange(height * 2 + 1.0)
    columns = width / 2 * (1 - np.cos(rows / height * math.pi) * 0.94)
    stem = (columns + 1j * rows).astype(np.complex128)
    canvas.draw_line(stem, canvas.stem, 2)
    for leaf_index, row in enumerate(range(3, height * 2 - 2, 6)):
        tangent = stem[row] - stem[row + 1]
        leaf_vector = tangent / abs(tangent) * 9 * cmath.exp(0.7j * (-1) ** leaf_index)
        canvas.draw_leaf(stem[row], leaf_vector, 0.5, canvas.foliage, 0.15)
    axis_colors, edge_colors = canvas.choose_colors(), canvas.choose_colors()
    plants = (
        (0, 1, height, axis_colors),
        (width, -1, 0, edge_colors),
        (width, -1, height * 2, edge_colors),
    )
    for column, side, row, colors in plants:
        center = complex(column, row)
        canvas.draw_line(np.array([center, center + height * 0.55j]), canvas.stem)
        canvas.draw_leaf(
            center + height * 0.5j, width * (side * 0.42 - 0.45j), side * 0.9, canvas.foliage, 0.15
        )
        canvas.draw_rosette(center + width * side * 0.6, 6, colors[1:])
        canvas.draw_palmette(center - height * 0.08j, width * 0.42, -1j, colors)
    joint_colors = canvas.choose_colors()
    for center in (0j, complex(width, height), height * 2j):
        canvas.draw_rosette(center, 7.5, joint_colors)
    fill_gaps(canvas, (4, 3, 2))
    tile = np.pad(canvas.get_chart(), ((0, 0), (0, size[1])), mode="reflect")
    half = np.pad(tile, ((0, size[0]), (0, 0)), mode="wrap")[: size[0], : size[1] // 2]
    return np.hstack([half[:, ::-1], half])


def create_boteh_field(size: Size, context: DesignContext) -> Chart:
    radius = int(context.random.integers(14, 19)) if size[1] > 100 else 12
    canvas = Canvas(size, FIELD, context)
    schemes = [canvas.choose_colors() for _ in range(3)]
    for row_index, row in enumerate(np.arange(radius * 1.2, size[0] + radius, radius * 2.3)):
        for column_index, column in enumerate(
            np.arange(radius * (1 - row_index % 2), size[1] + radius, radius * 2)
        ):
            canvas.draw_boteh(
                complex(column, round(row)),
                radius,
                (-1) ** row_index,
                schemes[(row_index + column_index) % 3],
            )
    fill_gaps(canvas, (4, 3, 2))
    return canvas.get_chart()


def create_panel_field(size: Size, context: DesignContext) -> Chart:
    """Return a garden design: a grid of compartments, each with a plant."""
    column_count = max(1, round(size[1] / 50))
    width = math.ceil(size[1] / column_count)
    row_count = round(size[0] / width / 1.2)
    height = math.ceil(size[0] / row_count)
    panels = [
        create_panel((height, width), ground, context, is_tall=index % 2 == 1)
        for index, ground in enumerate(PANEL_GROUNDS)
    ]
    # Counting columns from the center makes each row symmetric.
    column_offsets = [abs(2 * column - column_count + 1) // 2 for column in range(column_count)]
    grid = np.block(
        [
            [panels[(row * 3 + offset) % len(panels)] for offset in column_offsets]
            for row in range(row_count)
        ]
    )
    # Dropping evenly spaced rows and columns keeps the last compartments complete.
    rows, columns = (
        np.linspace(0, extent - 1, count).round().astype(int)
        for extent, count in zip(grid.shape, size, strict=True)
    )
    field: Chart = grid[rows][:, columns]
    return field


def create_panel(size: Size, ground: int, context: DesignContext, *, is_tall: bool) -> Chart:
    """Return a framed plant: a tall one with three pairs of leaves, or one large palmette."""
    height, width = size
    canvas = Canvas((height, width // 2 + 1), ground, context)
    colors = canvas.choose_colors()
    canvas.draw_line(np.array([height * 0.3j, height * 1j]), canvas.stem)
    for position in (0.9, 0.72, 0.55) if is_tall else (0.9,):
        canvas.draw_leaf(height * position * 1j, width * (0.3 - 0.2j), 0.9, canvas.foliage, 0.15)
        canvas.draw_rosette(width * 0.31 + height * (position - 0.2) * 1j, 4.4, colors[1:])
    if is_tall:
        canvas.draw_palmette(height * 0.28j, width * 0.2, -1j, colors)
    else:
        canvas.draw_palmette(height * 0.42j, width * 0.3, -1j, colors)
    fill_gaps(canvas, (4, 3, 2))
    half = canvas.get_chart()
    interior = np.hstack([half[:, :0:-1], half])[3:-3, 3 : width - 3]
    return np.pad(np.pad(interior, 1, constant_values=DARK), 2, constant_values=GOLD)


def create_sprig_field(size: Size, context: DesignContext) -> Chart:
    """Return half-drop rows of flowering plants on a plain ground."""
    pitch = int(context.random.integers(44, 60))
    canvas = Canvas(size, FIELD, context)
    schemes = [canvas.choose_colors() for _ in range(2)]
    for row_index, row in enumerate(range(pitch // 2, size[0] + pitch, pitch)):
        colors = schemes[row_index % 2]
        first_column = (size[1] // 2 + row_index % 2 * pitch // 2) % pitch - pitch
        for column in range(first_column, size[1] + pitch, pitch):
            base = complex(column, row + pitch * 0.42)
            canvas.draw_line(np.array([base, base - pitch * 0.55j]), canvas.stem)
            for side in (-1, 1):
                canvas.draw_leaf(base, pitch * (side * 0.3 - 0.22j), side, canvas.foliage, 0.15)
                blossom = base + pitch * (side * 0.26 - 0.46j)
                canvas.draw_line(np.array([base - pitch * 0.2j, blossom]), canvas.stem)
                canvas.draw_rosette(blossom, pitch * 0.1, colors[1:])
            canvas.draw_palmette(base - pitch * 0.66j, pitch * 0.19, -1j, colors)
    fill_gaps(canvas, (3,))
    return canvas.get_chart()
