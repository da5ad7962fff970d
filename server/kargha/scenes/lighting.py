"""Conversions between sRGB and linear light, and the room's light on a rug."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageFilter

from kargha.scenes.geometry import FloatArray, FloorPlane, project_points

# A shading map stores sqrt(irradiance / MAX_IRRADIANCE) per channel.
MAX_IRRADIANCE = 6.0
SHOULDER_START = 0.5
# Noise on the shading map, in 8-bit levels, stands for the tufts of the pile.
PILE_GRAIN_LEVELS = 4

# An estimated map is coarse and has a narrow range, so that planks do not show through a rug.
ESTIMATE_SIZE_PX = 240
ESTIMATE_MEDIAN_IRRADIANCE = 1.05
ESTIMATE_IRRADIANCE_RANGE = (0.55, 2.1)


def decode_srgb(encoded: FloatArray) -> FloatArray:
    return np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)


def apply_tone_curve(linear: FloatArray) -> FloatArray:
    """Map linear light to sRGB: linear below SHOULDER_START, with a Reinhard shoulder above."""
    excess = np.maximum(linear - SHOULDER_START, 0)
    mapped = np.clip(linear, 0, SHOULDER_START) + excess / (1 + excess / (1.04 - SHOULDER_START))
    encoded: FloatArray = np.where(
        mapped <= 0.0031308, mapped * 12.92, 1.055 * mapped ** (1 / 2.4) - 0.055
    )
    return encoded.clip(max=1)


def quantize_pixels(values: FloatArray) -> NDArray[np.uint8]:
    return (np.clip(values, 0, 1) * 255 + 0.5).astype(np.uint8)


LEVELS = np.arange(256, dtype=np.float32) / 255
SRGB_TO_LINEAR = decode_srgb(LEVELS)
SHADING_TO_IRRADIANCE = LEVELS**2 * MAX_IRRADIANCE


def shade_rug(rug: Image.Image, shading: Image.Image, mean_albedo: float) -> Image.Image:
    """Multiply rug by the irradiance in shading, in linear light. Both are RGB, of one size."""
    # Full sunlight would clip a pale rug to white and hide its pattern.
    sun_gain = np.interp(mean_albedo, (0.2, 0.7), (1, 0.4))
    irradiance = np.minimum(SHADING_TO_IRRADIANCE, 1 + (SHADING_TO_IRRADIANCE - 1) * sun_gain)
    # A 256 x 256 table holds the result for every pair of rug level and shading level.
    display_levels = quantize_pixels(apply_tone_curve(np.outer(SRGB_TO_LINEAR, irradiance)))
    random = np.random.default_rng(0)
    noise = random.integers(0, 2 * PILE_GRAIN_LEVELS + 1, (rug.height, rug.width), np.uint8)
    grainy_shading = ImageChops.add(
        shading, Image.fromarray(noise).convert("RGB"), offset=-PILE_GRAIN_LEVELS
    )
    level_pairs = np.asarray(rug).astype(np.uint16) << 8 | np.asarray(grainy_shading)
    return Image.fromarray(display_levels.ravel()[level_pairs])


def estimate_shading(photo: Image.Image, plane: FloorPlane) -> Image.Image:
    """Return a shading map from the photo's luminance, assuming a floor of one color."""
    thumbnail = photo.convert("L")
    thumbnail.thumbnail((ESTIMATE_SIZE_PX, ESTIMATE_SIZE_PX))
    smoothed = thumbnail.filter(ImageFilter.MedianFilter(5)).filter(ImageFilter.GaussianBlur(1.2))
    luminance = SRGB_TO_LINEAR[np.asarray(smoothed)] + 0.01
    rows, columns = np.indices(luminance.shape)
    image_points = np.stack([columns + 0.5, rows + 0.5], -1) / smoothed.size
    floor_points = project_points(plane.image_to_floor, image_points)
    is_in_area = ((floor_points > 0) & (floor_points < (plane.width_cm, plane.depth_cm))).all(-1)
    irradiance = luminance / np.median(luminance[is_in_area]) * ESTIMATE_MEDIAN_IRRADIANCE
    encoded = np.sqrt(np.clip(irradiance, *ESTIMATE_IRRADIANCE_RANGE) / MAX_IRRADIANCE)
    return Image.fromarray(quantize_pixels(encoded)).convert("RGB")
