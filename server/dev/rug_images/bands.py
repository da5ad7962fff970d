"""Border bands. A tile has the outer edge in row 0 and a motif centered on column 0."""

import math
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from dev.rug_images.charts import fit_cell_size, get_size
from dev.rug_images.model import DARK, Chart, Floats, Indexes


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


def paint_bands(quadrant: Chart, bands: list[Band], *, is_round: bool) -> None:
    """Paint `bands` from the outside inwards, with a motif centered on the corner."""
    paint_band = paint_round_band if is_round else paint_straight_band
    inset = 0
    for band in bands:
        paint_band(quadrant, band, inset)
        inset += band.width


def paint_round_band(quadrant: Chart, band: Band, inset: int) -> None:
    rows, columns = np.indices(quadrant.shape)
    radius = quadrant.shape[1]
    tile_rows = np.maximum(radius - np.hypot(rows + 0.5, columns + 0.5), 0).astype(int) - inset
    mask = (tile_rows >= 0) & (tile_rows < band.width)
    length = (radius - inset - (band.width + 1) / 2) * math.pi / 2
    distances = np.arctan2(rows, columns)[mask] / (math.pi / 2) * length
    quadrant[mask] = sample_band(band, length, tile_rows[mask], distances)


def paint_straight_band(quadrant: Chart, band: Band, inset: int) -> None:
    height, width = get_size(quadrant)
    rows, columns = np.indices((height, width))
    tile_rows = np.minimum(height - 1 - rows, width - 1 - columns) - inset
    is_in_band = (tile_rows >= 0) & (tile_rows < band.width)
    is_vertical = width - columns < height - rows
    for is_on_side, positions, extent in (
        (is_vertical, rows, height),
        (~is_vertical, columns, width),
    ):
        mask = is_in_band & is_on_side
        length = extent - inset - (band.width + 1) / 2
        quadrant[mask] = sample_band(band, length, tile_rows[mask], length - positions[mask])


def sample_band(band: Band, length: float, tile_rows: Indexes, distances: Floats) -> Chart:
    """Return the colors at `distances` along a side; half periods fill its `length` exactly."""
    fitted_period = fit_cell_size(2 * length, band.period)
    period = max(2, round(fitted_period))
    tile_columns = np.floor(distances / fitted_period * period + 0.5).astype(int) % period
    colors: Chart = band.create_tile(period)[tile_rows, tile_columns]
    return colors
