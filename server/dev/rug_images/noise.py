"""Noise fields."""

import numpy as np
from PIL import Image

from dev.rug_images.filters import resize_field
from dev.rug_images.model import Floats, Random, Size

MAX_NOISE_SHIFT = 400


def create_white_noise(random: Random, size: Size) -> Floats:
    """Return uniform noise with zero mean and unit variance."""
    return (random.random(size, dtype=np.float32) - 0.5) * 3.464


def create_noise(random: Random, size: Size, cell_height: float, cell_width: float = 0) -> Floats:
    """Return smooth noise with a variance near 1; `cell_width` defaults to `cell_height`."""
    grid_size = (int(size[0] / cell_height) + 2, int(size[1] / (cell_width or cell_height)) + 2)
    return resize_field(create_white_noise(random, grid_size) * 1.2, size, Image.Resampling.BICUBIC)


def create_fractal_noise(
    random: Random, size: Size, cell_height: float, cell_width: float, octave_count: int = 4
) -> Floats:
    """Sum `octave_count` octaves with lacunarity 2.3 and gain 0.62."""
    total = np.zeros(size, np.float32)
    for octave in range(octave_count):
        divisor = 2.3**octave
        noise = create_noise(
            random, size, max(1, cell_height / divisor), max(1, cell_width / divisor)
        )
        total += 0.62**octave * noise
    return total * 0.78


def create_streak_noise(random: Random, size: Size) -> Floats:
    """Return noise that runs along the warp and the weft."""
    streaks: Floats = (
        create_noise(random, size, 15, 1) * 0.58
        + create_noise(random, size, 1, 10) * 0.48
        + create_white_noise(random, size) * 0.52
    )
    return streaks


def shift_noise(noise: Floats, random: Random) -> Floats:
    """Return `noise` at a random diagonal offset, which is cheaper than new noise."""
    return np.roll(noise, int(random.integers(MAX_NOISE_SHIFT)), (0, 1))


def create_irregular_coordinates(
    random: Random, size: Size, amplitude: float
) -> tuple[Floats, Floats]:
    """Return the x and y of each knot, displaced as on a hand loom by about `amplitude` knots."""
    rows, columns = np.indices(size, np.float32)
    x_offsets = create_noise(random, size, 30, 50) + create_noise(random, size, 2, 12) * 0.35
    y_offsets = create_noise(random, size, 50, 70) + create_noise(random, size, 1, 14) * 0.25
    return columns + x_offsets * amplitude, rows + y_offsets * amplitude
