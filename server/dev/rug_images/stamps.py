"""Small knot-aligned motifs."""

import numpy as np

from dev.rug_images.charts import erode_mask
from dev.rug_images.model import TONE_OFFSET, Chart, DesignContext, Mask

TRANSPARENT = 255
# Bottom-right quadrants of symmetric motifs; digits select one of three colors.
STAMP_QUADRANTS = {
    "cross": "21. 11. ...",
    "floret": "321. 2111 111. .1..",
    "star": "32211. 222111 221111 111... 111... .11...",
    "horns": "321111. 21...1. 1..1.1. 1.1111. 1..1... 1111... .......",
    "comb": "32211.1 2211.1. 211.1.. 11.1... 1.1.... .1..... 1......",
    "flower": "32.111 22.121 ..3.11 11.3.. 121... 111...",
}
LARGE_STAMP_NAMES = ("star", "horns", "comb", "flower")
# The free radius that each group of stamps needs, in knots.
STAMP_RADII = {LARGE_STAMP_NAMES: 8, ("floret",): 5, ("cross",): 3}


def create_stamp(name: str, colors: list[int], scale: int = 1) -> Chart:
    lookup = {".": TRANSPARENT, "1": colors[0], "2": colors[1], "3": colors[2]}
    quadrant = np.array(
        [[lookup[cell] for cell in row] for row in STAMP_QUADRANTS[name].split()], np.uint8
    )
    stamp = np.pad(quadrant, ((len(quadrant) - 1, 0),) * 2, mode="reflect")
    return stamp.repeat(scale, 0).repeat(scale, 1)


def paint_stamp(chart: Chart, stamp: Chart, row: int, column: int) -> None:
    """Paint `stamp` centered on (`row`, `column`), clipped to `chart`."""
    rows, columns = np.nonzero(stamp != TRANSPARENT)
    colors = stamp[rows, columns]
    rows, columns = rows + row - stamp.shape[0] // 2, columns + column - stamp.shape[1] // 2
    inside = (rows >= 0) & (rows < chart.shape[0]) & (columns >= 0) & (columns < chart.shape[1])
    chart[rows[inside], columns[inside]] = colors[inside]


def choose_stamp_colors(ground: int, context: DesignContext) -> list[int]:
    """Return three dyes that differ from `ground`; the first differs in luminance too."""
    dyes: list[int] = context.random.permutation(TONE_OFFSET).tolist()
    ground_luminance = context.get_luminance(ground)
    dyes.sort(
        key=lambda color: (
            context.get_color_distance(color, ground) <= 48,
            abs(context.get_luminance(color) - ground_luminance) < 38,
        )
    )
    return dyes[:3]


def scatter_stamps(chart: Chart, mask: Mask, ground: int, context: DesignContext) -> None:
    """Fill empty `ground` areas inside `mask` with stamps, largest first."""
    for names, radius in STAMP_RADII.items():
        is_free = np.pad(mask & (chart == ground), ((0, 1), (0, 1)))
        for _ in range(radius + radius // 4):
            is_free = erode_mask(is_free)
        span = 2 * radius + 2
        for row, column in np.argwhere(is_free).tolist():
            # A stamp beside a mirror axis would overlap its own reflection.
            if not is_free[row, column] or 0 < row <= radius or 0 < column <= radius:
                continue
            name = str(context.random.choice(names))
            paint_stamp(
                chart, create_stamp(name, choose_stamp_colors(ground, context)), row, column
            )
            is_free[max(0, row - span) : row + span, max(0, column - span) : column + span] = False
