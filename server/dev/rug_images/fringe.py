"""Draw the knotted warp ends."""

import numpy as np
from PIL import Image, ImageDraw

from dev.rug_images.model import Floats, PileStyle, Random
from dev.rug_images.pixel_grid import MARGIN_PX, PixelGrid

SUPERSAMPLING = 2
PADDING_PX = 24
YARN_COLOR = np.array([236, 225, 204])
# The relative width of a tassel from its root to its tip; it is narrowest at the knot.
TASSEL_PROFILE = np.array([1.1, 0.45, 0.4, 0.6, 0.8, 1.0])


def add_fringe(body: Image.Image, grid: PixelGrid, style: PileStyle, random: Random) -> Image.Image:
    # A fringe image starts 2 × MARGIN_PX inside the body; the warp of that row offsets each root.
    inset = round(style.fringe_length) + 2 * MARGIN_PX
    top_edge_rows = MARGIN_PX + grid.y[inset]
    bottom_edge_rows = MARGIN_PX + grid.body_height - grid.y[-inset - 1]
    top_fringe = render_fringe(top_edge_rows, MARGIN_PX + 2, style, random)
    bottom_fringe = render_fringe(bottom_edge_rows, MARGIN_PX + 2, style, random)

    image = Image.new("RGBA", body.size)
    image.paste(top_fringe.transpose(Image.Transpose.FLIP_TOP_BOTTOM))
    image.paste(bottom_fringe, (0, image.height - bottom_fringe.height))
    image.alpha_composite(body)
    return image


def render_fringe(
    edge_rows: Floats, margin_px: int, style: PileStyle, random: Random
) -> Image.Image:
    """Return tassels that hang from `edge_rows`, which has one entry per image column."""
    width, height = len(edge_rows), int(style.fringe_length + PADDING_PX)
    image = Image.new("RGBA", (width * SUPERSAMPLING, height * SUPERSAMPLING), (200, 188, 165, 0))
    draw = ImageDraw.Draw(image)
    pitch = style.tassel_pitch
    for column in np.arange(margin_px + pitch / 2, width - margin_px - pitch / 4, pitch):
        draw_tassel(draw, float(column), float(edge_rows[int(column)]) - 2, style, random)
    return image.reduce(SUPERSAMPLING)


def draw_tassel(
    draw: ImageDraw.ImageDraw, column: float, row: float, style: PileStyle, random: Random
) -> None:
    positions = np.linspace(0, 1, len(TASSEL_PROFILE))
    lean = random.normal(0, 0.11) + np.sin(column / 37) * 0.07
    length = style.fringe_length * random.uniform(0.8, 1.0)
    widths = TASSEL_PROFILE * min(style.tassel_pitch, style.fringe_length * 0.36)
    for offset in random.uniform(-0.5, 0.5, int(style.tassel_pitch * 1.3)):
        columns = column + widths * offset + (lean + random.normal(0, 0.04)) * length * positions**2
        rows = row + positions * (length + 2) * random.uniform(0.85, 1)
        points = np.column_stack([columns, rows]) * SUPERSAMPLING
        color = (YARN_COLOR * random.uniform(0.83, 1.04)).astype(int).tolist()
        draw.line(points.ravel().tolist(), tuple(color), 3)

    knot_center = (column * SUPERSAMPLING, (row + length * 0.24) * SUPERSAMPLING)
    knot_radius = min(style.tassel_pitch * 0.22, style.fringe_length * 0.09) * SUPERSAMPLING
    draw.circle(knot_center, knot_radius, (224, 213, 190), (208, 195, 171))
