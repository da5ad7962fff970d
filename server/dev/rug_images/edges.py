"""The selvedge and the outline of a rug."""

import numpy as np
from PIL import Image

from dev.rug_images.model import Floats, PileStyle, Random
from dev.rug_images.noise import create_noise
from dev.rug_images.pixel_grid import PixelGrid, compute_edge_distance

SELVEDGE_WIDTH_PX = 4.5
RIM_WIDTH_PX = 9


def paint_selvedge(planes: list[Floats], grid: PixelGrid, style: PileStyle, random: Random) -> None:
    """Shade the yarn that wraps the sides, and also the ends of a rug without a fringe."""
    depth = compute_edge_distance(grid.x, grid.body_width) if style.fringe_length else grid.depth
    is_rim = depth < RIM_WIDTH_PX
    wraps = 0.97 + 0.08 * np.sin((grid.x[is_rim] * 0.4 + grid.y[is_rim]) * 1.9)
    wraps += random.normal(0, 0.04, len(wraps))
    groove = 1 - 0.16 * np.exp(-((depth[is_rim] - SELVEDGE_WIDTH_PX) ** 2))
    shade = np.where(depth[is_rim] < SELVEDGE_WIDTH_PX, wraps, 1) * groove
    for plane in planes:
        plane[is_rim] *= shade


def cut_outline(
    planes: list[Floats], grid: PixelGrid, roughness_px: float, random: Random
) -> Image.Image:
    """Darken the rim and make the pixels outside it transparent."""
    is_rim = grid.depth < RIM_WIDTH_PX
    depth = grid.depth[is_rim] + create_noise(random, grid.size, 5)[is_rim] * roughness_px
    depth += random.normal(0, 0.25, len(depth))
    for plane in planes:
        plane[is_rim] *= 1 - 0.3 * np.exp(-depth.clip(0) / 1.6)
    alpha = np.full(grid.size, 255, np.float32)
    alpha[is_rim] = (depth / 1.2 + 0.5) * 255
    return Image.fromarray(np.dstack([*planes, alpha]).clip(0, 255).astype(np.uint8))
