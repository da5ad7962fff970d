from sqlalchemy import select

from kargha.core.database import db
from kargha.scenes.models import RoomScene
from tests.factories.catalog import create_rug
from tests.factories.images import build_image_file, create_image
from tests.support.back_office import get_page_text

CORNERS = [(30, 60), (70, 60), (90, 90), (10, 90)]


def build_fields(corners=CORNERS):
    fields = {
        "name": "Loft",
        "room_type": "living_room",
        "photo": (build_image_file((900, 1600), "#c8b8a0"), "loft.jpg"),
        "floor_width_cm": 300,
        "floor_depth_cm": 250,
        "sort_order": 0,
        "active": "y",
    }
    for index, (x, y) in enumerate(corners):
        fields |= {f"corners-{index}-x": x, f"corners-{index}-y": y}
    return fields


def add_scene(staff, corners=CORNERS):
    return staff.post("/admin/room-scenes/add", build_fields(corners))


def get_scene():
    return db.session.scalars(select(RoomScene)).one_or_none()


def test_floor_points_are_stored_as_fractions(staff):
    add_scene(staff)

    assert get_scene().floor_points == [[0.3, 0.6], [0.7, 0.6], [0.9, 0.9], [0.1, 0.9]]


def test_floor_point_has_no_rounding_error(staff):
    add_scene(staff, [*CORNERS[:3], (9.572, 90)])

    assert get_scene().floor_points[3] == [0.09572, 0.9]


def test_crossed_floor_points_are_explained(staff):
    response = add_scene(staff, [CORNERS[index] for index in (0, 1, 3, 2)])

    assert "The sides between the floor points cross" in get_page_text(response)


def test_preview_shows_a_rug_in_the_scene(staff):
    rug = create_rug(image_key=create_image(), texture_key=create_image())
    add_scene(staff)

    response = staff.get(f"/admin/room-scenes/{get_scene().id}/preview/{rug.variants[0].id}")

    assert response.mimetype == "image/jpeg"


def test_stale_form_keeps_a_colleagues_name(staff):
    add_scene(staff)
    path = f"/admin/room-scenes/{get_scene().id}"
    revision = staff.get_revision(path)
    staff.post(path, build_fields() | revision | {"name": "Attic"})

    staff.post(path, build_fields() | revision)

    assert get_scene().name == "Attic"


def test_scene_can_be_deleted(staff):
    add_scene(staff)

    staff.post(f"/admin/room-scenes/{get_scene().id}/delete")

    assert get_scene() is None
