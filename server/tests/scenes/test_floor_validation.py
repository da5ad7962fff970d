import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from kargha.scenes.compositor import Room, RugCutout, composite_rug
from kargha.scenes.floor_validation import find_floor_points_problem
from kargha.scenes.framing import RENDITION_SIZES_PX, SceneRendition
from kargha.scenes.geometry import FloorPlane
from kargha.scenes.lighting import estimate_shading

FAR_LEFT, FAR_RIGHT, NEAR_RIGHT, NEAR_LEFT = (0.3, 0.5), (0.7, 0.5), (0.9, 0.9), (0.1, 0.9)


@pytest.mark.parametrize(
    "points",
    [
        [FAR_LEFT, FAR_RIGHT, NEAR_RIGHT, NEAR_LEFT],
        [FAR_LEFT, FAR_RIGHT, (1.4, 1.1), (-0.4, 1.1)],
    ],
    ids=["inside the photo", "near corners outside the photo"],
)
def test_rectangle_in_perspective_is_accepted(points):
    assert find_floor_points_problem(points) is None


@pytest.mark.parametrize(
    ("points", "expected_text"),
    [
        ([FAR_LEFT, FAR_RIGHT, NEAR_RIGHT], "exactly four"),
        ([FAR_LEFT, FAR_RIGHT, NEAR_RIGHT, (0.1,)], "exactly four"),
        ([FAR_LEFT, FAR_RIGHT, NEAR_LEFT, NEAR_RIGHT], "cross"),
        ([FAR_LEFT, (0.5, 0.5), FAR_RIGHT, NEAR_LEFT], "on one line"),
        ([FAR_LEFT, FAR_LEFT, NEAR_RIGHT, NEAR_LEFT], "same place"),
        ([FAR_LEFT, NEAR_LEFT, NEAR_RIGHT, FAR_RIGHT], "anticlockwise"),
        ([NEAR_RIGHT, NEAR_LEFT, FAR_LEFT, FAR_RIGHT], "higher in the photo"),
        ([FAR_LEFT, FAR_RIGHT, (0.4, 0.6), NEAR_LEFT], "inside the other three"),
        ([(0.5, 0.5), (0.55, 0.5), (0.55, 0.55), (0.5, 0.55)], "too close"),
        ([(300, 500), FAR_RIGHT, NEAR_RIGHT, NEAR_LEFT], "outside the photo"),
        ([(math.nan, 0.5), FAR_RIGHT, NEAR_RIGHT, NEAR_LEFT], "outside the photo"),
        ([(1.2, 0.5), (1.6, 0.5), (1.8, 0.9), (1.1, 0.9)], "middle of the marked floor"),
    ],
)
def test_invalid_points_get_a_message_that_names_the_defect(points, expected_text):
    assert expected_text in find_floor_points_problem(points)


def create_point_strategy(x, y):
    return st.tuples(st.floats(x - 0.5, x + 0.5), st.floats(y - 0.25, y + 0.25))


@settings(max_examples=15)
@given(
    points=st.tuples(
        *(create_point_strategy(*point) for point in (FAR_LEFT, FAR_RIGHT, NEAR_RIGHT, NEAR_LEFT))
    ).filter(lambda points: find_floor_points_problem(points) is None),
    floor_size_cm=st.tuples(st.integers(50, 1500), st.integers(50, 1500)),
    rendition=st.sampled_from(SceneRendition),
)
def test_every_accepted_floor_can_be_rendered(points, floor_size_cm, rendition):
    plane = FloorPlane(points, *floor_size_cm)
    photo = Image.new("RGB", (600, 800), "grey")
    room = Room(photo, Image.new("L", photo.size, "white"), estimate_shading(photo, plane), plane)
    rug = RugCutout(Image.new("RGBA", (40, 60), "blue"), (0, 0, 1, 1), 360, 450)

    assert composite_rug(room, rug, rendition).size == RENDITION_SIZES_PX[rendition]
