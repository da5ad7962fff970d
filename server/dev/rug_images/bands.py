"""Border bands. A tile has the outer edge in row 0 and a motif centered on column 0."""

import math
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from dev.rug_images.model import DARK, Chart


@dataclass(frozen=True)
class Band:
    width: int
    period: int
    create_tile: Callable[[int], Chart]  # The argument is the fitted period in knots.


def create_line_band(color: int, width: int = 1) -> Band:
    return Band(width, 4, lambda period: np.full((width, period), color, np.uint8))


def create_bead_band(ground: int, color: int, width: int = 2) -> Band:
    def create_tile(period: int) -> Chart:
        return np.tile(
            np.where(np.arange(period) < period / 2, color, ground).astype(np.uint8), (width, 1)
        )

    return Band(width, 4, create_tile)


def create_sawtooth_band(outer_color: int, inner_color: int, width: int = 4) -> Band:
    def create_tile(period: int) -> Chart:
        rows, columns = np.indices((width, period))
        return np.where(np.abs(columns - period / 2) > rows, outer_color, inner_color).astype(
            np.uint8
        )

    return Band(width, width * 2 - 2, create_tile)


def add_separators(bands: list[Band], color: int) -> list[Band]:
    """Put a three-knot DARK, `color`, DARK separator after each band."""
    return [
        part
        for band in bands
        for part in (band, create_line_band(DARK), create_line_band(color), create_line_band(DARK))
    ]


def paint_bands(quadrant: Chart, bands: list[Band], is_round: bool) -> None:
    """Paint `bands` from the outside inwards, with a motif centered on the corner."""
    height, width = quadrant.shape
    rows, columns = np.indices(quadrant.shape)
    if is_round:
        depth = np.maximum(width - np.hypot(rows + 0.5, columns + 0.5), 0).astype(int)
        sides = [(np.ones_like(depth, bool), np.arctan2(rows, columns) / (math.pi / 2), 0)]
    else:
        depth = np.minimum(height - 1 - rows, width - 1 - columns)
        is_vertical = width - columns < height - rows
        sides = [(is_vertical, rows, height), (~is_vertical, columns, width)]
    offset = 0
    for band in bands:
        in_band = (depth >= offset) & (depth < offset + band.width)
        center = offset + (band.width + 1) / 2
        for on_side, positions, extent in sides:
            mask = in_band & on_side
            length = (width - center) * math.pi / 2 if is_round else extent - center
            distance = positions[mask] * length if is_round else length - positions[mask]
            half_count = max(1, round(2 * length / band.period))
            fitted = length / half_count * 2
            period = max(2, round(fitted))
            tile_columns = np.floor(distance / fitted * period + 0.5).astype(int) % period
            quadrant[mask] = band.create_tile(period)[depth[mask] - offset, tile_columns]
        offset += band.width
