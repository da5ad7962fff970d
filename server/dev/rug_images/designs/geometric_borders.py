"""Borders of tribal rugs."""

import numpy as np

from dev.rug_images.bands import Band, create_bead_band, create_line_band, create_sawtooth_band
from dev.rug_images.model import BORDER, COOL, DARK, FIELD, GOLD, LIGHT, Chart, DesignContext
from dev.rug_images.stamps import LARGE_STAMP_NAMES, choose_stamp_colors, create_stamp, paint_stamp
from kargha.catalog.enums import Shape


def create_geometric_border(context: DesignContext) -> list[Band]:
    """Return the bands from the outside inwards."""
    line = create_line_band(DARK)
    teeth = create_sawtooth_band(DARK, context.choose_integer(LIGHT, GOLD))
    main_ground = context.choose_integer(BORDER, BORDER, FIELD, LIGHT)
    if context.shape is Shape.RUNNER:
        bands = [teeth, line, create_stamp_band(15, main_ground, context), line, teeth]
    else:
        create_main_band = MAIN_BAND_FACTORIES[context.random.integers(len(MAIN_BAND_FACTORIES))]
        main_band = create_main_band(context.choose_integer(17, 19, 21), main_ground, context)
        guard = create_stamp_band(9, context.choose_integer(FIELD, FIELD, COOL), context)
        bands = [guard, line, teeth, line, main_band, line, teeth]
    return [create_line_band(FIELD, 2), line, *bands, line, create_bead_band(DARK, LIGHT, 1)]


def create_stamp_band(width: int, ground: int, context: DesignContext) -> Band:
    """Return two alternating stamps."""
    large_names = context.random.permutation(LARGE_STAMP_NAMES).tolist()
    names = large_names[:2] if width > 12 else ["floret", "floret"]
    stamps = [create_stamp(name, choose_stamp_colors(ground, context)) for name in names]

    def create_tile(period: int) -> Chart:
        tile = np.full((width, period), ground, np.uint8)
        for index in range(3):
            paint_stamp(tile, stamps[index % 2], width // 2, index * period // 2)
        return tile

    return Band(width, 2 * width + 4, create_tile)


def create_hexagon_band(width: int, ground: int, context: DesignContext) -> Band:
    """Return a stamp band with triangles between the stamps."""
    stamp_band = create_stamp_band(width, ground, context)
    colors = choose_stamp_colors(ground, context)

    def create_tile(period: int) -> Chart:
        tile = stamp_band.create_tile(period)
        rows, columns = np.indices(tile.shape)
        x = np.abs((columns + period / 4) % (period / 2) - period / 4)
        excess = x + np.abs(rows - width // 2) - width * 0.62
        for threshold, color in ((0, DARK), (1, colors[0]), (4, colors[1])):
            tile[excess > threshold] = color
        return tile

    return Band(width, stamp_band.period, create_tile)


def create_zigzag_band(width: int, ground: int, context: DesignContext) -> Band:
    colors = choose_stamp_colors(ground, context)
    floret = create_stamp("floret", colors)

    def create_tile(period: int) -> Chart:
        rows, columns = np.indices((width, period))
        distance = np.abs(rows - 2 - np.abs(columns / period - 0.5) * 2 * (width - 5))
        tile = np.select(
            [distance < 1.2, distance < 3, distance < 4], [colors[1], colors[0], DARK], ground
        ).astype(np.uint8)
        for row, column in ((4, 0), (width - 5, period // 2), (4, period)):
            paint_stamp(tile, floret, row, column)
        return tile

    return Band(width, 2 * width - 6, create_tile)


MAIN_BAND_FACTORIES = (create_stamp_band, create_hexagon_band, create_zigzag_band)
