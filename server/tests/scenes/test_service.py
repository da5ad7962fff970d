import io

import pytest
from PIL import Image

from kargha.core.errors import InvalidInputError
from kargha.scenes.pictures import get_rug_scene_media
from kargha.scenes.service import (
    SceneImages,
    create_scene,
    delete_scene,
    render_scene_preview,
    update_scene,
)
from tests.factories.scenes import (
    PHOTO_SIZE,
    build_room_photo,
    build_scene_fields,
    create_renderable_rug,
    create_room_scene,
)
from tests.support.media import list_media_files

pytestmark = pytest.mark.usefixtures("app")

CROSSED_POINTS = [[0.25, 0.5], [0.75, 0.5], [0.05, 0.9], [0.95, 0.9]]


def create_masked_scene():
    images = SceneImages(photo=build_room_photo(), floor_mask=Image.new("L", PHOTO_SIZE, "white"))
    return create_scene(build_scene_fields(), images)


@pytest.mark.parametrize(
    ("fields", "images", "expected_field"),
    [
        ({"name": " "}, {}, "name"),
        ({"floor_points": CROSSED_POINTS}, {}, "floorPoints"),
        ({"floor_width_cm": 3}, {}, "floorWidthCm"),
        ({"floor_depth_cm": 2400}, {}, "floorDepthCm"),
        ({"sort_order": 2**40}, {}, "sortOrder"),
        ({}, {"photo": None}, "photo"),
        ({}, {"photo": build_room_photo((300, 400))}, "photo"),
        ({}, {"floor_mask": Image.new("L", (800, 600))}, "floorMask"),
        ({}, {"shading": Image.new("RGB", (800, 600))}, "shading"),
    ],
)
def test_invalid_scene_is_refused_by_field_before_any_file_is_stored(
    fields, images, expected_field
):
    with pytest.raises(InvalidInputError) as error:
        create_scene(
            build_scene_fields(**fields), SceneImages(**{"photo": build_room_photo(), **images})
        )

    assert list(error.value.fields) == [expected_field]
    assert list_media_files() == []


def test_refused_update_leaves_the_scene_unchanged():
    scene = create_room_scene()

    with pytest.raises(InvalidInputError):
        update_scene(
            scene, build_scene_fields(name="Den", floor_points=CROSSED_POINTS), SceneImages()
        )

    assert scene.name == "Living room"


def test_renaming_keeps_the_rendered_pictures(client):
    scene = create_room_scene()
    client.get(get_rug_scene_media(create_renderable_rug()).pictures[0].url)
    files = list_media_files()

    update_scene(scene, build_scene_fields(name="Den"), SceneImages())

    assert list_media_files() == files


def test_new_floor_size_changes_the_picture_urls():
    scene, rug = create_room_scene(), create_renderable_rug()
    previous_url = get_rug_scene_media(rug).pictures[0].url

    update_scene(scene, build_scene_fields(floor_width_cm=320), SceneImages())

    assert get_rug_scene_media(rug).pictures[0].url != previous_url


def test_new_photo_replaces_the_previous_photo_and_its_mask():
    scene = create_masked_scene()

    update_scene(scene, build_scene_fields(), SceneImages(photo=build_room_photo()))

    assert scene.floor_mask_key is None
    assert [path.name for path in list_media_files()] == [scene.photo_key]


def test_mask_can_be_removed_without_a_new_photo():
    scene = create_masked_scene()

    update_scene(scene, build_scene_fields(), SceneImages(should_remove_floor_mask=True))

    assert scene.floor_mask_key is None


def test_deleting_a_scene_removes_its_images_and_pictures(client):
    rug = create_renderable_rug()
    rug_files = list_media_files()
    scene = create_masked_scene()
    client.get(get_rug_scene_media(rug).pictures[0].url)

    delete_scene(scene)

    assert list_media_files() == rug_files


def test_inactive_scene_can_be_previewed():
    preview = render_scene_preview(
        create_room_scene(active=False), create_renderable_rug().variants[0]
    )

    assert Image.open(io.BytesIO(preview), formats=["JPEG"]).size == (1080, 1920)
