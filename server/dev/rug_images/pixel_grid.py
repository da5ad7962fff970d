"""Where each pixel of the image lies on the rug."""

from dataclasses import dataclass

import numpy as np
from PIL import Image

from dev.rug_images.filters import resize_field
from dev.rug_images.model import ASPECT_RATIOS, Floats, PileStyle, Random, Size
from dev.rug_images.noise import create_noise
from kargha.catalog.enums import Shape

IMAGE_HEIGHT_PX = 1000
MARGIN_PX = 8
CORNER_RADIUS_PX = 6
WARP_ROW_COUNT = 125


@dataclass(frozen=True)
class PixelGrid:
    """Per-pixel positions on the rug body, after the warp that bends pattern and outline."""

    x: Floats
    y: Floats
    depth: Floats  # Distance from the outline; negative outside the body.
    body_width: int
    body_height: int

    @property
    def size(self) -> Size:
        return self.x.shape[0], self.x.shape[1]


def compute_edge_distance(positions: Floats, extent: int) -> Floats:
    """Return the distance from the nearer of 0 and `extent`; negative outside them."""
    distances: Floats = np.minimum(positions, extent - positions)
    return distances


def create_pixel_grid(shape: Shape, style: PileStyle, random: Random) -> PixelGrid:
    top = MARGIN_PX + round(style.fringe_length)
    body_height = IMAGE_HEIGHT_PX - 2 * top
    body_width = round(body_height * ASPECT_RATIOS[shape])
    size = (IMAGE_HEIGHT_PX, body_width + 2 * MARGIN_PX)
    rows, columns = np.indices(size, np.float32)
    x = columns - MARGIN_PX + create_warp(size, style.edge_warp, random)
    y = rows - top + create_warp(size, style.edge_warp, random)

    if shape is Shape.ROUND:
        depth = body_width / 2 - np.hypot(x - body_width / 2, y - body_height / 2)
    else:
        side_depth = compute_edge_distance(x, body_width)
        end_depth = compute_edge_distance(y, body_height)
        depth = np.minimum(side_depth, end_depth)
        is_corner = (side_depth < CORNER_RADIUS_PX) & (end_depth < CORNER_RADIUS_PX)
        depth[is_corner] = CORNER_RADIUS_PX - np.hypot(
            CORNER_RADIUS_PX - side_depth[is_corner], CORNER_RADIUS_PX - end_depth[is_corner]
        )
    return PixelGrid(x, y, depth, body_width, body_height)


def create_warp(size: Size, amplitude: float, random: Random) -> Floats:
    """Return a smooth displacement in pixels."""
    coarse_size = (WARP_ROW_COUNT, round(WARP_ROW_COUNT * size[1] / size[0]))
    noise = (
        create_noise(random, coarse_size, 34) * 0.75 + create_noise(random, coarse_size, 7) * 0.2
    )
    return resize_field(noise.clip(-2, 2) * amplitude, size, Image.Resampling.BILINEAR)
