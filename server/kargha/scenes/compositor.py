"""Places a top-down rug image in a room at true size, with the room's light and occlusion."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageChops, ImageFilter, ImageStat

from kargha.scenes.framing import RENDITION_SIZES_PX, Box, SceneRendition, get_crop_box
from kargha.scenes.geometry import (
    UNIT_SQUARE,
    FloatArray,
    FloorPlane,
    project_points,
    solve_box_homography,
)
from kargha.scenes.lighting import SRGB_TO_LINEAR, shade_rug

# Room for the shadow and the pile around the flat rug.
MARGIN_PX = 32
OVERSAMPLING = 1.25
PILE_HEIGHT_CM = 1.1
PILE_EDGE_GAIN = 0.55
SHADOW_COLOR = (22, 14, 8)
SHADOW_REDUCTION = 2
# (blur radius in cm, opacity)
CONTACT_SHADOWS = ((0.4, 0.7), (1.6, 0.26))
# A grid bounds the visible part of a rug even when a corner is behind the camera.
UNIT_GRID = np.mgrid[0:9, 0:9].reshape(2, -1).T / 8


@dataclass(frozen=True)
class Room:
    """Three layers of the same view, at any resolution. White in floor_mask is visible floor."""

    photo: Image.Image
    floor_mask: Image.Image
    shading: Image.Image
    plane: FloorPlane


@dataclass(frozen=True)
class RugCutout:
    """An RGBA image whose body_box, the rug without fringe, measures width_cm x length_cm."""

    image: Image.Image
    body_box: Box
    width_cm: int
    length_cm: int


def composite_rug(room: Room, rug: RugCutout, rendition: SceneRendition) -> Image.Image:
    size = RENDITION_SIZES_PX[rendition]
    corners_cm = room.plane.place_rug(rug.width_cm, rug.length_cm)
    crop_box = get_crop_box(rendition, room.photo.size, room.plane, corners_cm)
    photo_to_picture = solve_box_homography(crop_box, UNIT_SQUARE * size)
    rug_to_floor = get_rug_to_floor(rug, corners_cm)

    # Only the region around the rug is computed.
    visible_points = room.plane.project_visible_points(
        project_points(rug_to_floor, UNIT_GRID * rug.image.size)
    )
    region_box = get_region_box(project_points(photo_to_picture, visible_points), size)
    picture_to_region = solve_box_homography(
        region_box, UNIT_SQUARE * np.subtract(region_box[2:], region_box[:2])
    )
    floor_to_region = picture_to_region @ photo_to_picture @ room.plane.floor_to_image
    start, end = project_points(floor_to_region, room.plane.focus_cm + UNIT_SQUARE[:2])
    pixels_per_cm = float(np.linalg.norm(end - start))

    picture = resample_layer(room.photo, crop_box, size)
    region = picture.crop(region_box)
    floor_mask = resample_layer(room.floor_mask, crop_box, size).crop(region_box)
    shading = resample_layer(room.shading, crop_box, size).crop(region_box)

    flat_rug = warp_rug(rug.image, floor_to_region @ rug_to_floor, region.size)
    shadow = build_contact_shadow(flat_rug.getchannel("A"), pixels_per_cm)
    region.paste(SHADOW_COLOR, mask=ImageChops.multiply(shadow, floor_mask))
    pile, pile_alpha = extrude_pile(flat_rug, min(round(PILE_HEIGHT_CM * pixels_per_cm), MARGIN_PX))
    shaded_pile = shade_rug(pile, shading, get_mean_albedo(rug.image))
    region.paste(shaded_pile, mask=ImageChops.multiply(pile_alpha, floor_mask))
    picture.paste(region, region_box)
    return picture


def get_region_box(points: FloatArray, size: tuple[int, int]) -> tuple[int, int, int, int]:
    """Return the box around points. It can pass the picture's bottom, where the pile rises from."""
    width, height = size
    left, top = np.clip(points.min(0) - MARGIN_PX, 0, np.subtract(size, MARGIN_PX))
    lower_bound = (left + MARGIN_PX, top + 2 * MARGIN_PX)
    right, bottom = np.clip(points.max(0) + MARGIN_PX, lower_bound, (width, height + MARGIN_PX))
    return int(left), int(top), int(right), int(bottom)


def get_rug_to_floor(rug: RugCutout, corners_cm: FloatArray) -> FloatArray:
    """Return the matrix from the rug image's pixels to the floor, whichever way the image lies."""
    left, top, right, bottom = np.multiply(rug.body_box, rug.image.size * 2).tolist()
    is_landscape = right - left > bottom - top and rug.length_cm > rug.width_cm
    targets = np.roll(corners_cm, 1, axis=0) if is_landscape else corners_cm
    return solve_box_homography((left, top, right, bottom), targets)


def resample_layer(layer: Image.Image, crop_box: Box, size: tuple[int, int]) -> Image.Image:
    left, top, right, bottom = np.multiply(crop_box, layer.size * 2).tolist()
    pixel_box = (round(left), round(top), round(right), round(bottom))
    if (pixel_box[2] - pixel_box[0], pixel_box[3] - pixel_box[1]) == size:
        return layer.crop(pixel_box)
    return layer.resize(size, Image.Resampling.BILINEAR, (left, top, right, bottom))


def warp_rug(image: Image.Image, rug_to_region: FloatArray, size: tuple[int, int]) -> Image.Image:
    """Return image in perspective. Premultiplied alpha keeps transparent colors out of the edge."""
    # Pillow's transform does not filter when it shrinks, so the image is first reduced to about
    # the resolution that it has at its center in the region.
    center = np.divide(image.size, 2)
    points = project_points(rug_to_region, center + np.array([(0, 0), (1, 0), (0, 1)]))
    scale = np.minimum(np.linalg.norm(points[1:] - points[0], axis=1) * OVERSAMPLING, 1)
    width, height = np.ceil(scale * image.size).astype(int).tolist()
    reduced = image.convert("RGBa").resize((width, height), Image.Resampling.LANCZOS)
    # The transparent border gives an image without a margin a smooth outline.
    padded = reduced.crop((-2, -2, width + 2, height + 2))
    rug_to_padded = np.array(
        [(width / image.width, 0, 2), (0, height / image.height, 2), (0, 0, 1)]
    )
    region_to_padded = rug_to_padded @ np.linalg.inv(rug_to_region)
    coefficients = (region_to_padded / region_to_padded[2, 2]).ravel()[:8].tolist()
    warped = padded.transform(
        size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BICUBIC
    )
    return warped.convert("RGBA")


def build_contact_shadow(rug_alpha: Image.Image, pixels_per_cm: float) -> Image.Image:
    reduced_alpha = rug_alpha.reduce(SHADOW_REDUCTION)
    shadow = Image.new("L", reduced_alpha.size)
    for radius_cm, opacity in CONTACT_SHADOWS:
        blur = ImageFilter.GaussianBlur(radius_cm * pixels_per_cm / SHADOW_REDUCTION)
        layer = reduced_alpha.filter(blur).point([round(level * opacity) for level in range(256)])
        shadow = ImageChops.screen(shadow, layer)
    return shadow.resize(rug_alpha.size, Image.Resampling.BILINEAR)


def extrude_pile(flat_rug: Image.Image, height_px: int) -> tuple[Image.Image, Image.Image]:
    """Return the color and alpha of the rug, raised by height_px above a darker side."""
    pile = flat_rug.convert("RGB").point(
        [round(level * PILE_EDGE_GAIN) for level in range(256)] * 3
    )
    pile.paste(flat_rug, (0, -height_px), flat_rug)
    # Blurring and thresholding removes the fringe, which is too thin to have a side.
    flat_alpha = flat_rug.getchannel("A")
    threshold = [min(255, max(0, (level - 130) * 5)) for level in range(256)]
    pile_alpha = flat_alpha.filter(ImageFilter.BoxBlur(3)).point(threshold)
    pile_alpha.paste(255, (0, -height_px), flat_alpha)
    return pile, pile_alpha


def get_mean_albedo(image: Image.Image) -> float:
    mean_level = ImageStat.Stat(image.convert("L"), image.getchannel("A")).mean[0]
    return float(SRGB_TO_LINEAR[round(mean_level)])
