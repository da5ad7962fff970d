"""Borders of classical rugs."""

import math
from collections.abc import Callable
from dataclasses import replace

import numpy as np

from dev.rug_images.bands import (
    Band,
    add_separators,
    create_bead_band,
    create_line_band,
    create_sawtooth_band,
)
from dev.rug_images.model import BORDER, COOL, DARK, FIELD, GOLD, LIGHT, WARM, Chart, DesignContext
from dev.rug_images.motifs import UNIT_CIRCLE, Canvas
from dev.rug_images.vines import fill_gaps
from kargha.catalog.enums import Shape

# Draws half a period. The arguments are the canvas, the band width and the half period in knots.
MotifPainter = Callable[[Canvas, int, float], None]


def create_floral_border(context: DesignContext) -> list[Band]:
    """Return the bands from the outside inwards: a main band between two guards."""
    is_runner = context.shape is Shape.RUNNER
    main_width = int(
        context.random.integers(17, 22) if is_runner else context.random.integers(24, 43)
    )
    main_ground = context.choose_integer(BORDER, BORDER, BORDER, FIELD)
    draw_motifs = MAIN_MOTIF_PAINTERS[context.random.integers(len(MAIN_MOTIF_PAINTERS))]
    main_band = create_motif_band(main_width, main_ground, draw_motifs, context)

    guard_ground = context.choose_integer(
        LIGHT, GOLD, COOL, FIELD, FIELD if main_ground == BORDER else BORDER
    )
    if context.random.random() < 0.25:
        guard = create_sawtooth_band(guard_ground, DARK, 5)
    else:
        guard_width = 7 if is_runner else context.choose_integer(7, 9, 11)
        guard = create_motif_band(guard_width, guard_ground, draw_guard_meander, context)

    bands = add_separators([guard, main_band, guard], context.choose_integer(LIGHT, WARM, GOLD))
    return [
        create_line_band(FIELD, 3),
        create_line_band(DARK),
        *bands,
        create_bead_band(FIELD, LIGHT),
    ]


def create_motif_band(
    width: int, ground: int, draw_motifs: MotifPainter, context: DesignContext
) -> Band:
    # The sides and the ends have different periods; one seed gives their tiles the same colors.
    seed = context.random.integers(1 << 30)

    def create_tile(period: int) -> Chart:
        tile_context = replace(context, random=np.random.default_rng(seed))
        canvas = Canvas((width, period // 2 + 1), ground, tile_context)
        draw_motifs(canvas, width, period / 2)
        fill_gaps(canvas, (4, 3, 2))
        columns = np.arange(period)
        return canvas.get_chart()[:, np.minimum(columns, period - columns)]

    return Band(width, round(width * 3.3), create_tile)


def get_midline(width: int) -> complex:
    return (width - 1) / 2 * 1j


def draw_wavy_stem(canvas: Canvas, width: int, end: float, half_wave_count: int) -> None:
    columns = np.arange(end + 2)
    wave = np.cos(columns / end * half_wave_count * math.pi) * width * 0.34j
    canvas.draw_line(columns + get_midline(width) + wave, canvas.stem)


def draw_guard_meander(canvas: Canvas, width: int, end: float) -> None:
    midline, colors = get_midline(width), canvas.choose_colors()
    draw_wavy_stem(canvas, width, end, 1)
    canvas.draw_rosette(midline, width * 0.38, colors)
    canvas.draw_rosette(end + midline, width * 0.38, colors[1:])
    canvas.draw_leaf(end / 2 - 2 + midline, width * (0.55 + 0.3j), 0.5, canvas.foliage, 0.1)


def draw_palmette_meander(canvas: Canvas, width: int, end: float) -> None:
    midline, leaf_colors = get_midline(width), canvas.choose_colors()
    draw_wavy_stem(canvas, width, end, 3)
    for side, position in ((1, 0.27), (-1, 0.73)):
        base = end * position + midline + side * width * 0.32j
        canvas.draw_leaf(base, side * width * (0.14 - 0.62j), side * 1.5, leaf_colors, 0.17)
    canvas.draw_palmette(end / 2 + midline, width * 0.25, -1j, canvas.choose_colors())
    canvas.draw_palmette(end + midline, width * 0.35, 1j, canvas.choose_colors())
    canvas.draw_rosette(midline, width * 0.35, canvas.choose_colors(), 12 if width > 30 else 8)


def draw_cartouches(canvas: Canvas, width: int, end: float) -> None:
    midline = get_midline(width)
    frame_colors, leaf_colors = canvas.choose_colors(), canvas.choose_colors()
    lobes = 0.9 + 0.14 * np.abs(np.cos(np.angle(UNIT_CIRCLE) * 6))
    heights = np.sign(UNIT_CIRCLE.imag) * np.abs(UNIT_CIRCLE.imag) ** 0.8 * width * 0.4
    outline = (UNIT_CIRCLE.real * end * 0.62 + heights * 1j) * lobes
    canvas.draw_polygon(end + midline + outline, frame_colors[0])
    canvas.draw_polygon(end + midline + outline * 0.86, canvas.ground)
    canvas.draw_line(np.array([0, end]) + midline, canvas.stem)
    for side in (-1, 1):
        canvas.draw_leaf(
            end * 0.9 + midline, width * (-0.25 + side * 0.25j), side, canvas.foliage, 0.14
        )
        canvas.draw_leaf(
            end * 0.3 + midline + side * 2j, width * (0.12 + side * 0.36j), -side, leaf_colors, 0.16
        )
    canvas.draw_palmette(end * 0.63 + midline, width * 0.17, -1, leaf_colors)
    canvas.draw_rosette(end + midline, width * 0.22, frame_colors[1:])
    canvas.draw_rosette(midline, width * 0.35, canvas.choose_colors())


def draw_serrated_leaves(canvas: Canvas, width: int, end: float) -> None:
    midline, rosette_colors = get_midline(width), canvas.choose_colors()
    draw_wavy_stem(canvas, width, end, 3)
    canvas.draw_leaf(
        end * 0.26 + midline + width * 0.33j,
        end * 0.48 - width * 0.62j,
        1.5,
        canvas.choose_colors(),
        0.17,
    )
    canvas.draw_rosette(end * 0.6 + midline + width * 0.22j, width * 0.17, rosette_colors)
    canvas.draw_palmette(end + midline, width * 0.35, -1j, canvas.choose_colors())
    canvas.draw_rosette(midline, width * 0.35, rosette_colors, 12 if width > 30 else 8)


def draw_paisleys(canvas: Canvas, width: int, end: float) -> None:
    midline = get_midline(width)
    for position in (0.38, 0.8):
        canvas.draw_boteh(end * position + midline, width * 0.4, 1, canvas.choose_colors())
    canvas.draw_rosette(midline, width * 0.28, canvas.choose_colors())


def draw_arcade(canvas: Canvas, width: int, end: float) -> None:
    """Draw pointed arches with a palmette under each."""
    arch_colors, plant_colors = canvas.choose_colors(), canvas.choose_colors()
    outline = np.array([-0.5, -0.5 + 0.5j, -0.3 + 0.75j, 1j, 0.3 + 0.75j, 0.5 + 0.5j, 0.5])
    arch = outline.real * end * 0.62 + outline.imag * (width - 1) * 1j
    for column in (0, end * 2 / 3):
        canvas.draw_polygon(column + arch, arch_colors[0])
        canvas.draw_polygon(column + arch * 0.84, canvas.ground)
        canvas.draw_palmette(column + width * 0.36j, width * 0.26, 1j, plant_colors)


def draw_rosette_chain(canvas: Canvas, width: int, end: float) -> None:
    midline = get_midline(width)
    lozenge = np.array([-0.4, -0.46j, 0.4, 0.46j]) * width
    lozenge_colors = canvas.choose_colors()
    canvas.draw_line(np.array([0, end]) + midline, canvas.stem)
    canvas.draw_polygon(end / 2 + midline + lozenge, lozenge_colors[0])
    canvas.draw_rosette(end / 2 + midline, width * 0.18, lozenge_colors[1:])
    for column in (0, end):
        canvas.draw_rosette(column + midline, width * 0.42, canvas.choose_colors(), 10)


MAIN_MOTIF_PAINTERS = (
    draw_palmette_meander,
    draw_cartouches,
    draw_serrated_leaves,
    draw_paisleys,
    draw_arcade,
    draw_rosette_chain,
)
