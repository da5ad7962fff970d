"""Render a whole rug: the surface, then its outline, selvedge and fringe."""

from dataclasses import dataclass, replace

import numpy as np
from PIL import Image

from dev.rug_images.designs import DESIGN_FACTORIES
from dev.rug_images.edges import cut_outline, paint_selvedge
from dev.rug_images.fringe import add_fringe
from dev.rug_images.jute import render_braided_jute, render_woven_jute
from dev.rug_images.model import Design, DesignContext, Floats, Random, Surface
from dev.rug_images.palettes import create_palette
from dev.rug_images.pile import render_pile
from dev.rug_images.pixel_grid import PixelGrid, create_pixel_grid
from kargha.catalog.enums import Shape


@dataclass(frozen=True)
class RugImageSpec:
    """The complete input of one image."""

    seed: int
    design_name: str
    palette_name: str
    shape: Shape
    surface: Surface


@dataclass(frozen=True)
class RenderedRug:
    image: Image.Image
    # Left, top, right and bottom of the rug without margin and fringe, as fractions of the image.
    body_box: list[float]


def render_rug(spec: RugImageSpec) -> RenderedRug:
    """Return an RGBA image with a transparent background; equal specs give equal images."""
    random = np.random.default_rng(spec.seed)
    palette = create_palette(spec.palette_name)
    design = DESIGN_FACTORIES[spec.design_name](DesignContext(spec.shape, palette, random))
    style = replace(design.style, fringe_length=0) if spec.shape is Shape.ROUND else design.style
    grid = create_pixel_grid(spec.shape, style, random)
    planes = render_surface(spec, design, palette, grid, random)

    is_pile = spec.surface in (Surface.WOOL_PILE, Surface.SILK_PILE)
    if is_pile and not style.shag_scale:
        paint_selvedge(planes, grid, style, random)
        roughness_px = 0.0
    else:
        roughness_px = max(0.5, style.shag_scale * 1.2)
    body = cut_outline(planes, grid, roughness_px, random)
    image = add_fringe(body, grid, style, random) if style.fringe_length else body
    return RenderedRug(image, compute_body_box(image, grid))


def render_surface(
    spec: RugImageSpec, design: Design, palette: Floats, grid: PixelGrid, random: Random
) -> list[Floats]:
    """Return the red, green and blue planes."""
    if spec.surface is Surface.WOVEN_JUTE:
        return render_woven_jute(design.chart, palette, grid, random)
    if spec.surface is Surface.BRAIDED_JUTE:
        is_round = spec.shape is Shape.ROUND
        return render_braided_jute(design.chart, palette, grid, random, is_round=is_round)
    return render_pile(design, palette, grid, random, has_sheen=spec.surface is Surface.SILK_PILE)


def compute_body_box(image: Image.Image, grid: PixelGrid) -> list[float]:
    left = round((1 - grid.body_width / image.width) / 2, 4)
    top = round((1 - grid.body_height / image.height) / 2, 4)
    return [left, top, round(1 - left, 4), round(1 - top, 4)]
