"""Spiral vines and the sprigs that fill the ground between them."""

import cmath
from collections.abc import Sequence

import numpy as np

from dev.rug_images.model import TONE_OFFSET, Mask
from dev.rug_images.motifs import Canvas


def draw_scroll(
    canvas: Canvas, center: complex, radius: float, start: complex, side: int, scale: float
) -> None:
    """Draw a spiral vine from `center + start * radius`, ending in a flower."""
    positions = np.linspace(0, 1, 48)
    rotations = np.exp(1j * side * (positions * 8.6 - 0.3))
    points = center + start * radius * (1.02 - 0.7 * positions**1.7) * rotations
    canvas.draw_line(points, canvas.stem, 2 if scale > 1.2 else 1)
    colors = canvas.choose_colors()
    step = max(3, round(82 * scale / radius))
    for node_index, point_index in enumerate(range(3, 36, step)):
        point = points[point_index]
        tangent = points[point_index + 1] - point
        tangent /= abs(tangent)
        if node_index % 4 == 1:
            canvas.draw_rosette(point, canvas.random.uniform(3, 5) * scale, canvas.choose_colors())
        elif node_index == 3 and radius > 18 * scale:
            canvas.draw_leaf(point, tangent * radius * 0.85, side * 1.3, colors[::-1], 0.14)
        else:
            turn = cmath.exp(0.75j if node_index % 4 else -0.75j)
            foliage = canvas.foliage if node_index % 3 else canvas.foliage[::-1]
            canvas.draw_leaf(point, tangent * turn * 7.5 * scale, side * 0.8, foliage, 0.15)
    if canvas.random.random() < 0.7:
        canvas.draw_palmette(center, radius * 0.43, start * 1j * side, colors)
    else:
        canvas.draw_rosette(center, radius * 0.36, colors, int(canvas.random.choice([8, 10])))


def fill_gaps(canvas: Canvas, radii: Sequence[int]) -> None:
    """Draw a sprig in each empty square whose half-width is one of `radii`, in that order."""
    for radius in radii:
        is_free = find_empty_squares(canvas.get_chart() != canvas.ground, radius)
        span = 2 * radius + 1
        for row, column in canvas.random.permutation(np.argwhere(is_free)[::2]).tolist():
            if not is_free[row, column]:
                continue
            top, left = max(0, row - span), max(0, column - span)
            is_free[top : row + span + 1, left : column + span + 1] = False
            draw_sprig(canvas, complex(column, row), radius)


def find_empty_squares(is_occupied: Mask, radius: int) -> Mask:
    """Return the centers of the empty squares of half-width `radius`, from a summed-area table."""
    sums = np.pad(np.pad(is_occupied, radius).cumsum(0).cumsum(1), ((1, 0), (1, 0)))
    span = 2 * radius + 1
    counts = sums[span:, span:] - sums[:-span, span:] - sums[span:, :-span] + sums[:-span, :-span]
    is_empty: Mask = counts == 0
    return is_empty


def draw_sprig(canvas: Canvas, center: complex, radius: int) -> None:
    """Draw a filler motif. Below `radius` 4 it is tone-on-tone, so that it hides no vine."""
    direction = cmath.exp(1j * canvas.random.uniform(0, 6.28))
    tone = canvas.ground + TONE_OFFSET
    if radius >= 4:
        base = center - direction * radius * 0.5
        canvas.draw_line(
            np.array([center - direction * radius * (1.6 + 0.5j), base, center]), canvas.stem
        )
        for side in (-1, 1):
            leaf_vector = direction * radius * 1.1 * cmath.exp(1.15j * side)
            canvas.draw_leaf(base, leaf_vector, -side, canvas.foliage, 0.13)
        canvas.draw_rosette(
            center + direction * radius * 0.45, radius * 0.6, canvas.choose_colors()
        )
    elif radius == 3:
        canvas.draw_rosette(center, 2.9, (tone, canvas.colors[0]))
    else:
        canvas.draw_line(center + direction * np.array([-2, 0.9j, 2]), tone, 2)
