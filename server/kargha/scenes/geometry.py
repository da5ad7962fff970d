"""Projective geometry between a photo and the floor that it shows.

Image points are fractions of the photo's width and height, so they survive resizing. Floor
points are centimeters from the far left corner of the marked rectangle: x runs to the right and
y towards the camera.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.floating]

# A rug lies as close to this image point as the marked rectangle allows.
FOCUS_POINT = (0.5, 0.66)
# Clockwise from the top left corner.
UNIT_SQUARE = np.array([(0, 0), (1, 0), (1, 1), (0, 1)], float)


def solve_homography(source_points: ArrayLike, target_points: ArrayLike) -> FloatArray:
    """Return the 3 x 3 matrix that maps four source_points to four target_points."""
    rows, values = [], []
    for (x, y), (u, v) in zip(np.asarray(source_points), np.asarray(target_points), strict=True):
        rows += [(x, y, 1, 0, 0, 0, -u * x, -u * y), (0, 0, 0, x, y, 1, -v * x, -v * y)]
        values += [u, v]
    coefficients = np.linalg.solve(np.array(rows, float), np.array(values, float))
    return np.append(coefficients, 1).reshape(3, 3)


def project_points(homography: FloatArray, points: ArrayLike) -> FloatArray:
    projected = np.asarray(points) @ homography[:, :2].T + homography[:, 2]
    normalized: FloatArray = projected[..., :2] / projected[..., 2:]
    return normalized


@dataclass(frozen=True)
class FloorPlane:
    """A rectangle of width_cm x depth_cm on the floor; corners are clockwise from far left."""

    corners: Sequence[Sequence[float]]
    width_cm: float
    depth_cm: float

    @cached_property
    def floor_to_image(self) -> FloatArray:
        return solve_homography(UNIT_SQUARE * (self.width_cm, self.depth_cm), self.corners)

    @cached_property
    def image_to_floor(self) -> FloatArray:
        return np.linalg.inv(self.floor_to_image)

    @cached_property
    def focus_cm(self) -> FloatArray:
        """The point of the rectangle that is nearest to FOCUS_POINT in the photo."""
        size_cm: FloatArray = np.array((self.width_cm, self.depth_cm), float)
        is_below_horizon = self.image_to_floor[2] @ (*FOCUS_POINT, 1) > 0
        if not is_below_horizon:
            return size_cm / 2
        return project_points(self.image_to_floor, FOCUS_POINT).clip(0, size_cm)

    def place_rug(self, width_cm: float, length_cm: float) -> FloatArray:
        """Return the floor points of a rug's corners, clockwise from its image's top left.

        The rug's length follows the rectangle's longer side. A rug that exceeds the rectangle is
        centered along x and starts at the far edge, where the furniture or the wall is.
        """
        is_length_along_x = self.width_cm >= self.depth_cm
        extent = np.array((length_cm, width_cm) if is_length_along_x else (width_cm, length_cm))
        clearance = (self.width_cm, self.depth_cm) - extent
        lower_bound = (min(clearance[0] / 2, 0), 0)
        origin = np.clip(
            self.focus_cm - extent / 2, lower_bound, np.maximum(clearance, lower_bound)
        )
        corners: FloatArray = origin + UNIT_SQUARE * extent
        return np.roll(corners, 1, axis=0) if is_length_along_x else corners

    def project_visible_points(self, floor_points: FloatArray) -> FloatArray:
        """Return the image points of those floor_points that are in front of the camera."""
        depths = floor_points @ self.floor_to_image[2, :2] + self.floor_to_image[2, 2]
        return project_points(self.floor_to_image, floor_points[depths > 0])


def solve_box_homography(box: Sequence[float], target_points: ArrayLike) -> FloatArray:
    """Return the matrix that maps box (left, top, right, bottom) to four target_points."""
    left, top, right, bottom = box
    return solve_homography(UNIT_SQUARE * (right - left, bottom - top) + (left, top), target_points)
