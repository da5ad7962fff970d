"""Types shared by the designs and the renderer."""

from dataclasses import dataclass
from enum import StrEnum, auto

import numpy as np
from numpy.typing import NDArray

from kargha.catalog.enums import Shape

Random = np.random.Generator
Chart = NDArray[np.uint8]  # One palette index per knot.
Floats = NDArray[np.floating]
Indexes = NDArray[np.intp]
Mask = NDArray[np.bool_]
Size = tuple[int, int]  # Row count, column count.

# Palette indexes of the eight dyes. Each dye also has a low-contrast tone and a darker shade.
FIELD, BORDER, DARK, LIGHT, WARM, COOL, GOLD, LEAF = range(8)
TONE_OFFSET = 8
SHADE_OFFSET = 16
FIELD_TONE = FIELD + TONE_OFFSET
FIELD_SHADE = FIELD + SHADE_OFFSET

MIN_LIGHT_GROUND_LUMINANCE = 170

ASPECT_RATIOS = {
    Shape.RECTANGLE: 160 / 230,
    Shape.RUNNER: 75 / 240,
    Shape.ROUND: 1.0,
    Shape.SQUARE: 1.0,
}


class Surface(StrEnum):
    WOOL_PILE = auto()
    SILK_PILE = auto()
    WOVEN_JUTE = auto()
    BRAIDED_JUTE = auto()


@dataclass(frozen=True)
class DesignContext:
    """The input of a design function; `palette` holds one sRGB row per palette index."""

    shape: Shape
    palette: Floats
    random: Random

    def get_chart_size(self, row_count: int) -> Size:
        """Return an even size with the aspect ratio of `shape`."""
        return row_count // 2 * 2, round(row_count * ASPECT_RATIOS[self.shape] / 2) * 2

    def get_luminance(self, color: int) -> float:
        return float(self.palette[color].mean())

    def get_color_distance(self, first_color: int, second_color: int) -> float:
        return float(np.linalg.norm(self.palette[first_color] - self.palette[second_color]))

    def get_contrast_color(self, ground: int) -> int:
        return DARK if self.get_luminance(ground) > MIN_LIGHT_GROUND_LUMINANCE else LIGHT

    def choose_integer(self, *values: int) -> int:
        return int(self.random.choice(values))


@dataclass(frozen=True)
class PileStyle:
    """Rendering parameters. Lengths are in pixels."""

    fiber_jitter: float = 0.55  # Standard deviation of the chart lookup offset.
    tuft_size: float = 1.7  # Cell size of the tuft height noise.
    tuft_relief: float = 0.05  # Luminance deviation caused by tufts.
    knot_variation: float = 0.04  # Luminance deviation between knots.
    row_relief: float = 0.035  # Luminance amplitude of the knot rows.
    abrash: float = 0.05  # Luminance deviation between dye lots.
    wear: float = 0.12  # 0 is new; 1 exposes most of the foundation.
    fade: float = 0.06  # Blend factor towards the mean color.
    overdye: float = 0.0  # Blend factor towards shades of `overdye_color`.
    overdye_color: int = FIELD
    carving: float = 0.03  # Groove depth at color boundaries.
    shag_scale: float = 0.0  # Size multiplier of individual tufts; 0 selects short pile.
    edge_warp: float = 1.3  # Standard deviation of the outline displacement.
    fringe_length: float = 16.0  # 0 disables the fringe.
    tassel_pitch: float = 6.0


@dataclass(frozen=True)
class Design:
    chart: Chart
    style: PileStyle
