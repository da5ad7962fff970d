"""Curvilinear motifs, drawn without antialiasing. A point is `column + row * 1j`."""

import cmath
import math
from collections.abc import Sequence
from itertools import product

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from dev.rug_images.model import (
    BORDER,
    COOL,
    DARK,
    FIELD,
    GOLD,
    LEAF,
    LIGHT,
    WARM,
    Chart,
    DesignContext,
    Size,
)

Points = NDArray[np.complex128]
ANGLES = np.linspace(-math.pi, math.pi, 96, endpoint=False)
UNIT_CIRCLE = np.exp(1j * ANGLES)
LEAF_POSITIONS = np.linspace(0, 1, 19)
LEAF_WIDTHS = np.sin(math.pi * LEAF_POSITIONS**0.8).clip(0) ** 0.85
LEAF_SERRATION = np.resize([0.62, 0.95, 1.25], 19)
PETAL = np.array(
    [0, 0.35 + 0.2j, 0.68 + 0.33j, 0.88 + 0.22j, 1, 0.88 - 0.22j, 0.68 - 0.33j, 0.35 - 0.2j]
)
MIN_PETAL_LAYER_RADIUS = 4.5


def convert_to_coordinates(points: Points) -> list[float]:
    """Return the flat x, y list that Pillow takes, with each point at the center of its knot."""
    coordinates: list[float] = (points + (0.5 + 0.5j)).view(np.float64).tolist()
    return coordinates


def get_fan_scales(palmette_radius: float) -> tuple[float, ...]:
    """Return the relative size of each fan of petals, outermost first."""
    if palmette_radius > 13:
        return (0.8, 0.5)
    if palmette_radius > 9:
        return (0.74,)
    return (1.1,)


class Canvas:
    """An indexed image whose stem, outline and flower colors contrast with `ground`."""

    def __init__(self, size: Size, ground: int, context: DesignContext) -> None:
        self.image = Image.new("L", size[::-1], ground)
        self.draw = ImageDraw.Draw(self.image)
        self.ground, self.random = ground, context.random
        self.luminances: list[float] = context.palette.mean(axis=1).tolist()
        luminance = self.luminances[ground]
        self.colors = [
            color
            for color in (WARM, COOL, GOLD, LIGHT, FIELD, BORDER)
            if context.get_color_distance(color, ground) > 32
        ]
        accent = WARM if ground == COOL else COOL
        if luminance > 175:
            self.stem, self.foliage, outline_threshold = LEAF, (LEAF, COOL), 92
        elif luminance > 140:
            self.stem, self.foliage, outline_threshold = LIGHT, (LIGHT, accent), 165
        else:
            self.stem, self.foliage, outline_threshold = GOLD, (GOLD, accent), 135
        self.outlines = [DARK if value > outline_threshold else LIGHT for value in self.luminances]

    def get_chart(self) -> Chart:
        return np.array(self.image)

    def choose_colors(self) -> list[int]:
        """Return four flower colors in random order; the second contrasts most with the first."""
        first, *others = self.random.permutation(self.colors).tolist()
        second = max(others, key=lambda color: abs(self.luminances[color] - self.luminances[first]))
        others.remove(second)
        return ([first, second, *others] * 2)[:4]

    def draw_polygon(self, points: Points, color: int, *, is_outlined: bool = True) -> None:
        outline_color = self.outlines[color] if is_outlined else None
        self.draw.polygon(convert_to_coordinates(points), color, outline_color)

    def draw_line(self, points: Points, color: int, width: int = 1) -> None:
        self.draw.line(convert_to_coordinates(points), color, width)

    def draw_rosette(
        self, center: complex, radius: float, colors: Sequence[int], petal_count: int = 8
    ) -> None:
        """Draw concentric layers of petals, or a four-petal floret if `radius` is too small."""
        center = complex(round(center.real), round(center.imag))
        if radius < MIN_PETAL_LAYER_RADIUS:
            self._draw_floret(center, radius, colors)
            return
        layer_index = 0
        while radius >= MIN_PETAL_LAYER_RADIUS:
            count = petal_count if radius > 6.5 else 6
            petal = PETAL.real + 1j * PETAL.imag * 7.2 / count
            for index in range(count):
                direction = cmath.exp(2j * math.pi * (index + layer_index / 2) / count) * 1j
                points = center + petal * direction * radius
                self.draw_polygon(points, colors[layer_index % 3], is_outlined=radius > 7)
            radius *= 0.6
            layer_index += 1
        disc = center + UNIT_CIRCLE[::8] * radius * 0.66
        self.draw_polygon(disc, colors[layer_index % 3], is_outlined=radius > 3.6)

    def _draw_floret(self, center: complex, radius: float, colors: Sequence[int]) -> None:
        for direction in (1, 1j, -1, -1j):
            petal = center + (direction * 0.58 + UNIT_CIRCLE[::12] * 0.36) * radius
            self.draw_polygon(petal, colors[0], is_outlined=False)
        self.draw_polygon(center + UNIT_CIRCLE[::24] * radius * 0.2, colors[1], is_outlined=False)

    def draw_leaf(
        self, base: complex, vector: complex, bend: float, colors: Sequence[int], width: float = 0.2
    ) -> None:
        """Draw a leaf from `base`; `bend` is the total turn of its midrib in radians."""
        tangents = np.exp(1j * bend * (LEAF_POSITIONS - 0.4)) * vector
        midrib = base + np.cumsum(tangents) / len(tangents)
        offsets = tangents * LEAF_WIDTHS * width
        is_large = abs(vector) > 14
        if is_large:
            offsets = offsets * LEAF_SERRATION
        left, right = midrib + offsets * (0.4 + 1j), midrib + offsets * (0.4 - 1j)
        self.draw_polygon(np.concatenate([left, right[::-1]]), colors[0], is_outlined=is_large)
        if is_large:
            highlight = np.concatenate([midrib[1:-3], ((left + midrib) / 2)[-4:0:-1]])
            self.draw_polygon(highlight, colors[1], is_outlined=False)

    def draw_palmette(
        self, center: complex, radius: float, direction: complex, colors: Sequence[int]
    ) -> None:
        """Draw a lotus palmette: nested fans of pointed petals above a calyx."""
        vector = direction * radius
        base = center - vector * 0.42
        if radius > 9:
            lobes = 0.84 + 0.2 * np.abs(np.cos(ANGLES * 7.5)) + 0.26 * np.exp(-np.abs(ANGLES) * 4)
            taper = 1 - 0.3 * (ANGLES / math.pi) ** 6
            self.draw_polygon(center + UNIT_CIRCLE * lobes * vector * taper, colors[0])
        petal = PETAL.real + 0.72j * PETAL.imag
        for scale, color in zip(get_fan_scales(radius), colors[1:], strict=False):
            petal_angles = (1.65, 1.1, 0.55, 0) if radius * scale > 10 else (1.4, 0.7, 0)
            for angle, side in product(petal_angles, (-1, 1)):
                petal_vector = vector * scale * (1.42 - 0.3 * angle) * cmath.exp(1j * angle * side)
                self.draw_polygon(base + petal * petal_vector, color, is_outlined=radius > 6)
        calyx = base + (PETAL - 1) * -vector * 0.55 - vector * 0.1
        self.draw_polygon(calyx, colors[3], is_outlined=radius > 11)
        for side in (-1, 1):
            leaf_vector = vector * 0.7 * cmath.exp(2j * side)
            self.draw_leaf(base - vector * 0.2, leaf_vector, -1.4 * side, self.foliage[::-1], 0.16)

    def draw_boteh(self, center: complex, radius: float, side: int, colors: Sequence[int]) -> None:
        """Draw a paisley with its tip curled towards `side` (-1 or 1)."""
        positions = np.linspace(0, 1, 30)
        tangents = -1j * np.exp(1j * side * 3.6 * positions**3.2)
        axis = center + 1j * radius + np.cumsum(tangents) * radius * 2.5 / 30
        widths = (
            np.sin(math.pi * positions**0.55).clip(0) ** 0.8
            * (1 - positions**2 * 0.7)
            * radius
            * 0.66
        )
        for scale, color in ((np.resize([1.15, 0.92], 30), colors[0]), (0.6, colors[1])):
            offsets = 1j * tangents * widths * scale
            self.draw_polygon(np.concatenate([axis + offsets, (axis - offsets)[::-1]]), color)
        self.draw_rosette(axis[8], radius * 0.3, [*colors[2:], colors[0]])
