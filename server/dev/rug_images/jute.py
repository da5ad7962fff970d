"""Render braided and woven jute as a shaded height field of cords, each made of strands."""

import math

import numpy as np

from dev.rug_images.model import Chart, Floats, Random
from dev.rug_images.noise import create_noise, create_white_noise
from dev.rug_images.pixel_grid import PixelGrid, compute_edge_distance

MAX_CORD_COUNT = 256
MAX_STRAND_COUNT = 512


def render_woven_jute(
    chart: Chart, palette: Floats, grid: PixelGrid, random: Random
) -> list[Floats]:
    """Return the red, green and blue planes; a strand has the color of `chart` at its center."""
    pitch = random.uniform(6.3, 7.5)
    wobble = create_noise(random, grid.size, 12)
    cords = grid.y / pitch + wobble * 0.05 + create_noise(random, grid.size, pitch, 30) * 0.13
    cord_indexes = np.floor(cords)
    cord_offsets = cords - cord_indexes - 0.5
    strands = grid.x / (pitch * 1.2) + cord_indexes % 2 / 2 + cord_offsets * 0.3 + wobble * 0.1

    row_count, column_count = chart.shape
    center_x = (np.floor(strands) + 0.5 - cord_indexes % 2 / 2) * pitch * 1.2
    rows = ((cord_indexes + 0.5) * pitch / grid.body_height * row_count).astype(np.intp)
    columns = (center_x / grid.body_width * column_count).astype(np.intp)
    colors = chart[rows.clip(0, row_count - 1), columns.clip(0, column_count - 1)]
    profile = np.sqrt(np.cos(cord_offsets * math.pi).clip(0))
    return shade_cords(palette[colors], cords, strands, profile, random)


def render_braided_jute(
    chart: Chart, palette: Floats, grid: PixelGrid, random: Random, *, is_round: bool
) -> list[Floats]:
    """Return the red, green and blue planes; `chart` has one row per ring, outermost first."""
    pitch = random.uniform(13, 16)
    wobble = create_noise(random, grid.size, 12)
    cords = grid.depth / pitch + wobble * 0.045
    cord_indexes = np.floor(cords).astype(np.intp)
    cord_offsets = cords % 1 - 0.5
    # Each ring has a random phase; a shared phase shows as a radial seam.
    phases = random.random(MAX_CORD_COUNT, dtype=np.float32)[cord_indexes]
    if is_round:
        radius = grid.body_width / 2
        angles = (np.arctan2(grid.y - radius, grid.x - radius) + phases * math.tau) % math.tau
        distances = angles * (radius - (np.floor(cords) + 0.5) * pitch)
    else:
        side_depth = compute_edge_distance(grid.x, grid.body_width)
        end_depth = compute_edge_distance(grid.y, grid.body_height)
        distances = np.where(side_depth < end_depth, grid.y, grid.x)
    strands = distances / (pitch * 0.85) + wobble * 0.1 + phases
    strands += np.abs(cord_offsets) * 1.7 + (cord_offsets > 0) * np.float32(0.5)

    colors = chart[cord_indexes.clip(0, len(chart) - 1), 0]
    plaits = np.sqrt(np.abs(np.sin(cord_offsets * math.tau)))
    profile = plaits * 0.45 + np.cos(cord_offsets * math.pi) * 0.55
    return shade_cords(palette[colors], cords, strands, profile, random)


def shade_cords(
    colors: Floats, cords: Floats, strands: Floats, profile: Floats, random: Random
) -> list[Floats]:
    """Light `colors` from the top left; `profile` is the height across a cord."""
    size, table_size = (cords.shape[0], cords.shape[1]), (MAX_CORD_COUNT, MAX_STRAND_COUNT)
    strand_tones = (
        create_noise(random, table_size, 1, 14) * 0.6
        + create_white_noise(random, table_size) * 0.6
        + create_noise(random, table_size, 2, 300) * 0.35
    )
    tones = strand_tones[
        np.floor(cords).astype(np.intp), np.floor(strands).astype(np.intp) % MAX_STRAND_COUNT
    ]
    height = profile * (0.3 + 0.7 * np.sqrt(np.abs(np.sin(strands * math.pi))))
    fibers = (
        np.sin((cords * 5 + strands * 2) * math.tau) * 0.04
        + create_white_noise(random, size) * 0.05
        + create_noise(random, size, 1.2, 5) * 0.04
    )
    shade = 0.6 + height * 0.56 + (height - np.roll(height, (1, 1), (0, 1))) * 0.16 + fibers
    return [(colors[..., channel] * (1 + tones * 0.05) + tones * 6) * shade for channel in range(3)]
