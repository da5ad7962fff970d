"""Measure the dominant colors of a rug image and assign the rug to a color family.

Distances and thresholds are in Oklab, whose hue stays constant from navy to pale blue.
"""

import math
from collections import defaultdict
from collections.abc import Sequence
from typing import TypedDict

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

from kargha.catalog.enums import ColorFamily

MAX_COLOR_COUNT = 5
MIN_FAMILY_SHARE = 0.35
SAMPLE_SIDE_PX = 96
MIN_OPAQUE_ALPHA = 128
KMEANS_ITERATION_COUNT = 12
# Without this weight, clusters split by the pile's shading and merge dark red with dark blue.
CLUSTER_WEIGHTS = np.array([1.0, 4.0, 4.0])

MAX_NEUTRAL_CHROMA = 0.018
LINEAR_RGB_TO_LMS = np.array(
    [
        [0.4122214708, 0.5363325363, 0.0514459929],
        [0.2119034982, 0.6806995451, 0.1073969566],
        [0.0883024619, 0.2817188376, 0.6299787005],
    ]
)
LMS_TO_OKLAB = np.array(
    [
        [0.2104542553, 0.7936177850, -0.0040720468],
        [1.9779984951, -2.4285922050, 0.4505937099],
        [0.0259040371, 0.7827717662, -0.8086757660],
    ]
)


class RugColor(TypedDict):
    hex: str
    share: float


def measure_colors(image: Image.Image) -> list[RugColor]:
    """Return up to five colors of the opaque pixels of `image`, largest share first."""
    # Nearest-neighbor sampling keeps the dyes; averaging would invent mixtures of them.
    sample = image.resize((SAMPLE_SIDE_PX, SAMPLE_SIDE_PX), Image.Resampling.NEAREST)
    rgba_pixels = np.asarray(sample.convert("RGBA"), np.float64).reshape(-1, 4)
    pixels = rgba_pixels[rgba_pixels[:, 3] >= MIN_OPAQUE_ALPHA, :3]
    if len(pixels) == 0:
        return []

    labels = _cluster_points(convert_to_oklab(pixels) * CLUSTER_WEIGHTS)
    clusters = sorted((pixels[labels == label] for label in np.unique(labels)), key=len)
    return [
        RugColor(
            hex="#" + cluster.mean(axis=0).round().astype(np.uint8).tobytes().hex(),
            share=round(len(cluster) / len(pixels), 3),
        )
        for cluster in reversed(clusters)
    ]


def get_color_family(colors: Sequence[RugColor]) -> ColorFamily:
    """Return the family with the largest total share, or MULTI when none reaches 35%."""
    shares: dict[ColorFamily, float] = defaultdict(float)
    for color in colors:
        shares[classify_color(color["hex"])] += color["share"]
    if max(shares.values(), default=0) < MIN_FAMILY_SHARE:
        return ColorFamily.MULTI
    return max(shares, key=lambda family: shares[family])


def classify_color(hex_color: str) -> ColorFamily:
    """Return the family of one `#rrggbb` color; never MULTI."""
    lightness, a, b = convert_to_oklab(np.array(ImageColor.getrgb(hex_color), np.float64))
    chroma = math.hypot(a, b)
    hue_degrees = math.degrees(math.atan2(b, a)) % 360

    if chroma < MAX_NEUTRAL_CHROMA or (lightness < 0.36 and chroma < 0.026):
        return _classify_neutral(lightness)
    if hue_degrees < 33 or hue_degrees >= 350:
        return _classify_red_hue(lightness, chroma)
    if hue_degrees < 64:
        return _classify_orange_hue(lightness, chroma, hue_degrees)
    # Pure yellow has the hue of olive green, but is much lighter.
    if hue_degrees < 102 or (hue_degrees < 115 and lightness > 0.85):
        return _classify_yellow_hue(lightness, chroma)
    if hue_degrees < 178:
        return ColorFamily.GREEN
    if hue_degrees < 222:
        return ColorFamily.TEAL
    if hue_degrees < 285:
        return ColorFamily.BLUE
    return ColorFamily.PINK if hue_degrees > 335 and lightness > 0.62 else ColorFamily.PURPLE


def convert_to_oklab(srgb: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert the last axis of `srgb`, with values from 0 to 255."""
    encoded = srgb / 255
    linear = np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)
    oklab: NDArray[np.float64] = np.cbrt(linear @ LINEAR_RGB_TO_LMS.T) @ LMS_TO_OKLAB.T
    return oklab


def _classify_neutral(lightness: float) -> ColorFamily:
    if lightness < 0.43:
        return ColorFamily.BLACK
    return ColorFamily.WHITE if lightness > 0.87 else ColorFamily.GREY


def _classify_red_hue(lightness: float, chroma: float) -> ColorFamily:
    if lightness > 0.7 or (lightness > 0.6 and chroma < 0.19):
        return ColorFamily.PINK
    return ColorFamily.RED if chroma > 0.055 else ColorFamily.BROWN


def _classify_orange_hue(lightness: float, chroma: float, hue_degrees: float) -> ColorFamily:
    if chroma > 0.082 and lightness > 0.5:
        return ColorFamily.ORANGE
    if lightness < 0.66:
        return ColorFamily.BROWN
    return ColorFamily.PINK if hue_degrees < 50 and chroma > 0.03 else ColorFamily.BEIGE


def _classify_yellow_hue(lightness: float, chroma: float) -> ColorFamily:
    if lightness < 0.62:
        return ColorFamily.BROWN
    if chroma > 0.078:
        return ColorFamily.YELLOW
    return ColorFamily.WHITE if lightness > 0.87 and chroma < 0.034 else ColorFamily.BEIGE


def _cluster_points(points: NDArray[np.float64]) -> NDArray[np.intp]:
    """Return a k-means label per point. The seed is fixed, so that results are repeatable."""
    random = np.random.default_rng(0)
    centers = points[[random.integers(len(points))]]
    while len(centers) < MAX_COLOR_COUNT:
        distances = _get_squared_distances(points, centers).min(axis=1)
        if not distances.any():
            break
        centers = np.vstack([centers, random.choice(points, p=distances / distances.sum())])

    for _ in range(KMEANS_ITERATION_COUNT):
        labels: NDArray[np.intp] = _get_squared_distances(points, centers).argmin(axis=1)
        centers = np.array([points[labels == label].mean(axis=0) for label in np.unique(labels)])
    return labels


def _get_squared_distances(
    points: NDArray[np.float64], centers: NDArray[np.float64]
) -> NDArray[np.float64]:
    distances: NDArray[np.float64] = ((points[:, None] - centers) ** 2).sum(axis=2)
    return distances
