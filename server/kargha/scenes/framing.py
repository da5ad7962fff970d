"""The part of a scene's photo that each rendition shows."""

from enum import StrEnum

import numpy as np

from kargha.scenes.geometry import FOCUS_POINT, FloatArray, FloorPlane, project_points

# Left, top, right and bottom, as fractions of an image's width and height.
Box = tuple[float, float, float, float]


class SceneRendition(StrEnum):
    FULL_SCREEN = "full_screen"
    GALLERY = "gallery"
    CLOSE_UP = "close_up"


RENDITION_SIZES_PX = {
    SceneRendition.FULL_SCREEN: (1080, 1920),
    SceneRendition.GALLERY: (1080, 1350),
    SceneRendition.CLOSE_UP: (768, 960),
}
CLOSE_UP_ZOOM = 2.1
# Position of a close-up's center between the rug's center (0) and its nearest corner (1).
CLOSE_UP_CORNER_RATIO = 0.55


def get_crop_box(
    rendition: SceneRendition,
    photo_size: tuple[int, int],
    plane: FloorPlane,
    rug_corners: FloatArray,
) -> Box:
    """Only a close-up's crop depends on the rug, so that sizes can be compared in the others."""
    scale = np.divide(photo_size, RENDITION_SIZES_PX[rendition])
    size = scale.min() / scale
    if rendition is SceneRendition.CLOSE_UP:
        size /= CLOSE_UP_ZOOM
        origin = get_close_up_center(plane, rug_corners) - size / 2
    else:
        origin = project_points(plane.floor_to_image, plane.focus_cm) - size * FOCUS_POINT
    left, top = np.clip(origin, 0, 1 - size).tolist()
    return left, top, min(left + size[0], 1), min(top + size[1], 1)


def get_close_up_center(plane: FloorPlane, rug_corners: FloatArray) -> FloatArray:
    center = rug_corners.mean(0)
    candidates = plane.project_visible_points(
        center + (rug_corners - center) * CLOSE_UP_CORNER_RATIO
    )
    nearest: FloatArray = candidates[candidates[:, 1].argmax()]
    return nearest
