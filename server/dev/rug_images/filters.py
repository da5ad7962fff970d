"""Filters for fields of floats."""

import numpy as np
from PIL import Image

from dev.rug_images.model import Floats, Size


def resize_field(values: Floats, size: Size, method: Image.Resampling) -> Floats:
    return np.asarray(Image.fromarray(values).resize(size[::-1], method))


def apply_smoothstep(values: Floats, lower: float, upper: float) -> Floats:
    ratio: Floats = np.clip((values - lower) / (upper - lower), 0, 1)
    return ratio * ratio * (3 - 2 * ratio)


def blur_field(values: Floats, neighbor_weight: float) -> Floats:
    """Apply a separable three-tap blur."""
    center_weight = 1 - 2 * neighbor_weight
    vertical = values.copy()
    vertical[1:-1] = values[1:-1] * center_weight + (values[2:] + values[:-2]) * neighbor_weight
    result = vertical.copy()
    result[:, 1:-1] = (
        vertical[:, 1:-1] * center_weight + (vertical[:, 2:] + vertical[:, :-2]) * neighbor_weight
    )
    return result
