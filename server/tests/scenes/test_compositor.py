"""The compositor against an independent pinhole camera."""

import math

import numpy as np
import pytest
from PIL import Image, ImageDraw

from kargha.scenes.compositor import Room, RugCutout, composite_rug
from kargha.scenes.framing import RENDITION_SIZES_PX, SceneRendition
from kargha.scenes.geometry import FloorPlane, project_points
from kargha.scenes.lighting import MAX_IRRADIANCE, estimate_shading

SIZE_PX = RENDITION_SIZES_PX[SceneRendition.FULL_SCREEN]
FOCAL_LENGTH_PX = 1200
HORIZON_PX = 400
CAMERA_HEIGHT_CM = 330
CAMERA_POSITION_CM = np.array((190, 610))
YAW = math.radians(6)
RIGHT = np.array((math.cos(YAW), -math.sin(YAW)))
FORWARD = np.array((-math.sin(YAW), -math.cos(YAW)))


def project_with_camera(floor_point_cm):
    offset = np.array(floor_point_cm) - CAMERA_POSITION_CM
    scale = FOCAL_LENGTH_PX / (offset @ FORWARD)
    return np.array(
        (SIZE_PX[0] / 2 + offset @ RIGHT * scale, HORIZON_PX + CAMERA_HEIGHT_CM * scale)
    )


def unproject_with_camera(columns, rows):
    depths = FOCAL_LENGTH_PX * CAMERA_HEIGHT_CM / (rows - HORIZON_PX)
    offsets = (columns - SIZE_PX[0] / 2) * depths / FOCAL_LENGTH_PX
    return CAMERA_POSITION_CM + np.outer(offsets, RIGHT) + np.outer(depths, FORWARD)


def build_plane(width_cm=300, depth_cm=240):
    corners_cm = [(0, 0), (width_cm, 0), (width_cm, depth_cm), (0, depth_cm)]
    return FloorPlane(
        [project_with_camera(point) / SIZE_PX for point in corners_cm], width_cm, depth_cm
    )


def build_shading(irradiance=1.0):
    return Image.new("RGB", SIZE_PX, (round(255 * math.sqrt(irradiance / MAX_IRRADIANCE)),) * 3)


def build_room(**layers):
    defaults = {
        "photo": Image.new("RGB", SIZE_PX, "grey"),
        "floor_mask": Image.new("L", SIZE_PX, "white"),
        "shading": build_shading(),
        "plane": build_plane(),
    }
    return Room(**{**defaults, **layers})


def build_rug(width_cm=160, length_cm=230):
    return RugCutout(Image.new("RGBA", (400, 600), "blue"), (0, 0, 1, 1), width_cm, length_cm)


def render_pixels(room, rug):
    return np.asarray(composite_rug(room, rug, SceneRendition.FULL_SCREEN)).astype(int)


def find_blue_pixels(pixels):
    return pixels[..., 2] - pixels[..., 0] > 150


def measure_blue_extent_cm(pixels):
    rows, columns = np.nonzero(find_blue_pixels(pixels))
    return np.ptp(unproject_with_camera(columns + 0.5, rows + 0.5), axis=0)


def test_floor_plane_recovers_a_projected_rectangle():
    image_points = [project_with_camera(point) / SIZE_PX for point in [(40, 30), (270, 190)]]

    far_left, near_right = project_points(build_plane().image_to_floor, image_points)

    assert near_right - far_left == pytest.approx((230, 160), rel=0.001)


@pytest.mark.parametrize(
    ("width_cm", "length_cm"), [(160, 230), (120, 180), (240, 300), (200, 200)]
)
def test_composited_rug_measures_its_size_within_one_percent(width_cm, length_cm):
    pixels = render_pixels(build_room(), build_rug(width_cm, length_cm))

    assert measure_blue_extent_cm(pixels) == pytest.approx((length_cm, width_cm), rel=0.01)


def test_fringe_and_margin_do_not_count_towards_the_size():
    image = Image.new("RGBA", (500, 800))
    ImageDraw.Draw(image).rectangle((50, 40, 449, 759), "white")
    ImageDraw.Draw(image).rectangle((50, 100, 449, 699), "blue")
    rug = RugCutout(image, (0.1, 0.125, 0.9, 0.875), 160, 230)

    assert measure_blue_extent_cm(render_pixels(build_room(), rug)) == pytest.approx(
        (230, 160), rel=0.01
    )


def test_rug_length_follows_the_longer_side_of_the_floor():
    pixels = render_pixels(build_room(plane=build_plane(200, 300)), build_rug(120, 240))

    assert measure_blue_extent_cm(pixels) == pytest.approx((120, 240), rel=0.01)


def test_landscape_image_is_turned_instead_of_stretched():
    image = Image.new("RGBA", (600, 400), "red")
    ImageDraw.Draw(image).rectangle((0, 0, 299, 399), "blue")

    pixels = render_pixels(build_room(), RugCutout(image, (0, 0, 1, 1), 160, 230))

    assert measure_blue_extent_cm(pixels) == pytest.approx((115, 160), rel=0.02)


def test_furniture_outside_the_floor_mask_hides_the_rug():
    floor_mask = Image.new("L", SIZE_PX, "white")
    ImageDraw.Draw(floor_mask).rectangle((0, 0, 539, SIZE_PX[1]), "black")

    pixels = render_pixels(build_room(floor_mask=floor_mask), build_rug())

    assert (pixels[:, :540] == 128).all()
    assert find_blue_pixels(pixels[:, 540:]).any()


def test_rug_is_darker_where_the_shading_map_has_shadow():
    lit_pixels = render_pixels(build_room(), build_rug())
    shaded_pixels = render_pixels(build_room(shading=build_shading(0.25)), build_rug())

    is_rug = find_blue_pixels(lit_pixels)
    assert shaded_pixels[is_rug, 2].mean() < 0.7 * lit_pixels[is_rug, 2].mean()


def test_estimated_shading_follows_a_sun_patch_in_the_photo():
    photo = Image.new("RGB", SIZE_PX, "grey")
    ImageDraw.Draw(photo).rectangle((500, 1150, 700, 1300), "silver")

    shading = estimate_shading(photo, build_plane()).resize(SIZE_PX)

    assert shading.getpixel((600, 1225))[0] > 1.3 * shading.getpixel((300, 1225))[0]


def test_rug_that_reaches_behind_the_camera_stays_below_the_horizon():
    pixels = render_pixels(build_room(), build_rug(900, 1200))

    assert find_blue_pixels(pixels)[-1].all()
    assert (pixels[:HORIZON_PX] == 128).all()


@pytest.mark.parametrize("rendition", SceneRendition)
def test_landscape_photo_is_cropped_to_each_rendition(rendition):
    plane = FloorPlane([(0.05, 0.6), (0.35, 0.6), (0.4, 0.9), (0, 0.9)], 300, 240)
    room = build_room(photo=Image.new("RGB", (1600, 1067), "grey"), plane=plane)

    picture = composite_rug(room, build_rug(), rendition)

    assert picture.size == RENDITION_SIZES_PX[rendition]
    assert find_blue_pixels(np.asarray(picture).astype(int)).mean() > 0.03
