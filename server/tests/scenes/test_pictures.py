import io

import pytest
from PIL import Image

from dev.rooms.seed import seed_scenes
from dev.seed.sample_photos import render_sample_photo
from kargha.catalog.enums import RoomType, Shape
from kargha.core.database import db
from kargha.scenes.cache import get_cache_path
from kargha.scenes.pictures import get_rug_scene_media
from tests.factories.images import create_image
from tests.factories.scenes import create_renderable_rug, create_room_scene
from tests.support.database import record_statements
from tests.support.tasks import run_task

pytestmark = pytest.mark.usefixtures("app")


def create_four_rooms():
    create_room_scene(room_type=RoomType.HALLWAY, floor_width_cm=120, floor_depth_cm=365)
    for room_type in (RoomType.BEDROOM, RoomType.DINING_ROOM, RoomType.LIVING_ROOM):
        create_room_scene(room_type=room_type)


def list_room_pictures(rug):
    return [picture for picture in get_rug_scene_media(rug).pictures if not picture.is_close_up]


def get_first_picture_url(rug):
    return list_room_pictures(rug)[0].url


def list_cached_files():
    return [path for path in get_cache_path().rglob("*") if path.is_file()]


@pytest.mark.parametrize(
    ("shape", "size_cm", "expected_room_types"),
    [
        (Shape.RECTANGLE, (160, 230), ["living_room", "bedroom", "dining_room"]),
        (Shape.RUNNER, (75, 300), ["hallway", "bedroom"]),
        (Shape.ROUND, (240, 240), ["dining_room", "living_room", "bedroom"]),
        (Shape.ROUND, (90, 90), ["living_room", "bedroom"]),
    ],
)
def test_rug_is_shown_in_the_rooms_that_suit_it(shape, size_cm, expected_room_types):
    create_four_rooms()
    rug = create_renderable_rug([size_cm], shape=shape)

    assert [picture.room_type for picture in list_room_pictures(rug)] == expected_room_types


@pytest.mark.parametrize(
    ("sizes_cm", "expected_width_cm"),
    [([(60, 90), (240, 300), (270, 360)], 240), ([(270, 360), (300, 420)], 270)],
    ids=["largest that fits", "smallest when none fits"],
)
def test_picture_shows_the_size_closest_to_the_floor(sizes_cm, expected_width_cm):
    create_room_scene()

    assert list_room_pictures(create_renderable_rug(sizes_cm))[0].width_cm == expected_width_cm


def test_gallery_ends_with_a_close_up_away_from_the_dining_table():
    create_four_rooms()

    close_up = get_rug_scene_media(create_renderable_rug([(240, 240)], shape=Shape.ROUND)).pictures[
        -1
    ]

    assert (close_up.is_close_up, close_up.room_type) == (True, "living_room")


def test_rug_detail_lists_photographs_before_visualizations(client):
    create_room_scene()
    rug = create_renderable_rug(photo_keys=["staff-photo"])

    gallery = client.get(f"/rugs/{rug.id}").json["gallery"]

    assert [(image["kind"], image["isVisualization"]) for image in gallery] == [
        ("top_down", False),
        ("photo", False),
        ("room", True),
        ("close_up", True),
    ]


@pytest.mark.parametrize(
    ("photo_keys", "expected_path", "is_visualization"),
    [([], "/media/scenes/", True), (["staff-photo"], "/staff-photo/", False)],
)
def test_home_hero_is_a_scene_unless_staff_gave_a_photo(
    client, photo_keys, expected_path, is_visualization
):
    create_room_scene()
    create_renderable_rug(photo_keys=photo_keys)

    hero = client.get("/home").json["hero"]

    assert expected_path in hero["imageUrl"]
    assert hero["isVisualization"] is is_visualization


def test_inactive_scene_is_in_no_gallery():
    create_room_scene(active=False)

    assert get_rug_scene_media(create_renderable_rug()).pictures == []


def test_picture_is_an_immutable_jpeg_of_the_rug(client):
    create_room_scene()

    response = client.get(get_first_picture_url(create_renderable_rug()))

    red, _, blue = Image.open(io.BytesIO(response.data), formats=["JPEG"]).getpixel((540, 900))
    assert blue > red + 40
    assert response.cache_control.immutable


def test_cached_picture_is_served_without_sql(client):
    create_room_scene()
    url = get_first_picture_url(create_renderable_rug())
    client.get(url)

    with record_statements() as statements:
        response = client.get(url)

    assert (response.status_code, statements) == (200, [])


def test_url_from_before_an_edit_redirects_to_the_current_picture(client):
    create_room_scene()
    rug = create_renderable_rug()
    previous_url = get_first_picture_url(rug)
    rug.image_key = create_image(color="red")
    db.session.commit()

    assert client.get(previous_url).location == get_first_picture_url(rug)


def test_new_version_of_a_picture_replaces_the_previous_file(client):
    create_room_scene()
    rug = create_renderable_rug()
    client.get(get_first_picture_url(rug))
    rug.image_key = create_image(color="red")
    db.session.commit()

    client.get(get_first_picture_url(rug))

    assert [path.name for path in list_cached_files()] == [
        get_first_picture_url(rug).split("/")[-1]
    ]


def test_altered_urls_add_no_file_to_the_cache(client):
    scene = create_room_scene()
    rug = create_renderable_rug()
    url = get_first_picture_url(rug)
    directory = f"/{scene.id}/{rug.id}/"
    altered_urls = [
        f"{url}?width=17",
        f"{url[:-16]}{'0' * 12}.jpg",
        url.replace("gallery", "poster"),
        url.replace(directory, f"/0{scene.id}/0{rug.id}/0"),
        url.replace(directory, f"/{scene.id + 1}/{rug.id}/"),
        url.replace(directory, f"/{scene.id}/{rug.id + 1}/"),
        url.replace(directory, f"{directory}99999"),
        url.replace(directory, f"{directory}{'9' * 30}"),
    ]

    statuses = {client.get(url, follow_redirects=True).status_code for url in altered_urls}

    assert statuses == {200, 404}
    assert len(list_cached_files()) == 1


def test_sweep_deletes_only_the_pictures_of_rugs_no_longer_sold(client):
    create_room_scene()
    current_rug, retired_rug = create_renderable_rug(), create_renderable_rug()
    client.get(get_first_picture_url(current_rug))
    client.get(get_first_picture_url(retired_rug))
    retired_rug.active = False
    db.session.commit()

    run_task("scenes.delete_stale_files")

    assert [path.parent.name for path in list_cached_files()] == [str(current_rug.id)]


def test_sample_rooms_list_those_that_hold_the_size_first(client):
    create_four_rooms()
    variant = create_renderable_rug([(240, 300)]).variants[0]

    items = client.get(f"/variants/{variant.id}/scenes").json["items"]

    assert [(item["roomType"], item["isFitting"]) for item in items] == [
        ("living_room", True),
        ("bedroom", True),
        ("dining_room", True),
        ("hallway", False),
    ]


def test_sample_rooms_take_two_sql_statements(client):
    create_four_rooms()
    url = f"/variants/{create_renderable_rug().variants[0].id}/scenes"

    with record_statements() as statements:
        client.get(url)

    assert len(statements) == 2


def test_sample_rooms_of_a_retired_rug_are_not_found(client):
    variant = create_renderable_rug(active=False).variants[0]

    assert client.get(f"/variants/{variant.id}/scenes").status_code == 404


@pytest.mark.parametrize(
    ("shape", "size_cm"), [(Shape.RUNNER, (75, 300)), (Shape.ROUND, (240, 240))]
)
def test_demo_rooms_render_a_sample_photo(shape, size_cm):
    seed_scenes()
    rug = create_renderable_rug([size_cm], shape=shape)

    assert render_sample_photo(rug.variants[0], 0).size == (1080, 1350)
