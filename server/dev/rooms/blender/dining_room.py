"""A round oak table with four chairs, in front of a fluted sideboard and a clay wall."""

import math

from bpy.types import Material

from dev.rooms.blender import finishes
from dev.rooms.blender.architecture import add_room_walls
from dev.rooms.blender.floors import add_straight_floor
from dev.rooms.blender.furniture import add_books, add_bowl, add_pleated_pendant, add_table_lamp
from dev.rooms.blender.materials import (
    create_plain_material,
    create_plaster_material,
    create_wood_material,
)
from dev.rooms.blender.meshes import ORIGIN, add_box, add_lathe, add_tube, transform_new_objects
from dev.rooms.blender.paintings import FULL_CIRCLE, UPPER_HALF, add_frame, add_painted_shape
from dev.rooms.blender.plants import add_branch_vase, add_potted_tree
from dev.rooms.blender.view import RoomView

TABLE_CENTER = (0, -2.05, 0)
TABLE_HEIGHT = 0.74


def compute_arc_point(radius: float, angle_degrees: float, z: float) -> tuple[float, float, float]:
    """Return a point on a horizontal circle; an angle of 0 is +y."""
    angle = math.radians(angle_degrees)
    return radius * math.sin(angle), radius * math.cos(angle), z


def add_spindle_chair(wood: Material, fabric: Material) -> None:
    """Add a bow-back chair at the origin, facing -y."""
    add_lathe([(0, 0.41), (0.2, 0.41), (0.228, 0.43), (0.228, 0.445), (0, 0.445)], ORIGIN, wood)
    add_lathe(
        [(0, 0.44), (0.2, 0.44), (0.205, 0.47), (0.17, 0.49), (0, 0.497)],
        (0, -0.01, 0),
        fabric,
        subdivision=2,
    )
    for angle in (45, 135, 225, 315):
        add_tube(
            [compute_arc_point(0.28, angle, 0), compute_arc_point(0.17, angle, 0.42)],
            0.011,
            0.019,
            wood,
        )
    for angle in range(-84, 85, 21):
        add_tube(
            [
                compute_arc_point(0.21, angle, 0.44),
                compute_arc_point(0.265, angle, 0.76 - abs(angle) * 0.0007),
            ],
            0.008,
            0.006,
            wood,
        )
    rail = [
        compute_arc_point(0.265, angle, 0.7 + 0.065 * math.cos(math.radians(angle)))
        for angle in range(-100, 101, 4)
    ]
    add_tube(rail, 0.017, 0.017, wood)


def add_pedestal_table(wood: Material) -> None:
    top = TABLE_HEIGHT
    add_lathe(
        [
            (0, top - 0.04),
            (0.52, top - 0.04),
            (0.56, top - 0.015),
            (0.56, top - 0.004),
            (0.556, top),
            (0.55, top),
            (0, top),
        ],
        ORIGIN,
        wood,
    )
    add_lathe([(0.22, 0), (0.13, top - 0.04)], ORIGIN, wood)
    for angle in range(0, 360, 12):
        add_tube(
            [compute_arc_point(0.22, angle, 0), compute_arc_point(0.13, angle, top - 0.04)],
            0.022,
            0.014,
            wood,
        )
    add_branch_vase((-0.13, 0.1, top), "e2d8c6")
    add_fruit_bowl(top)


def add_fruit_bowl(top: float) -> None:
    add_bowl((0.17, -0.12, top), 0.16, finishes.create_black_glaze())
    peel = create_plain_material("c47f35", 0.5)
    sphere = [
        (0.04 * math.sin(step * math.pi / 12), -0.037 * math.cos(step * math.pi / 12))
        for step in range(13)
    ]
    for x, y, z in (
        (0.12, -0.15, 0.066),
        (0.2, -0.16, 0.066),
        (0.17, -0.07, 0.066),
        (0.165, -0.125, 0.12),
    ):
        add_lathe(sphere, (x, y, top + z), peel)


def add_sideboard(wood: Material) -> None:
    """Add a sideboard against the plane y = 0, with its ornaments and the painting above it."""
    add_box((1.7, 0.42, 0.54), (0, -0.25, 0.49), wood, bevel=0.01)
    add_box((1.74, 0.47, 0.028), (0, -0.265, 0.774), wood, bevel=0.008)
    for index in range(55):
        x = -0.81 + index * 0.03
        if index % 18:
            add_tube([(x, -0.46, 0.245), (x, -0.46, 0.745)], 0.013, 0.013, wood)
    for x in (-0.74, 0.74):
        for y in (-0.4, -0.1):
            add_lathe([(0.014, 0), (0.026, 0.23)], (x, y, 0), wood)
    add_table_lamp((0.6, -0.26, 0.788), create_plaster_material("5f6250", 0.25, 18))
    add_books((-0.5, -0.28, 0.788), ["8a573c", "d9d0bf", "38332d"], -6)
    add_bowl((-0.5, -0.28, 0.866), 0.08, finishes.create_cream_glaze())
    add_frame((-0.1, 0, 1.68), 1.1, 0.86, finishes.create_frame_oak())
    add_painted_shape((-0.26, -0.029, 1.4), (0.29, 0.38), UPPER_HALF, "6f6d55")
    add_painted_shape((0.1, -0.030, 1.4), (0.26, 0.22), UPPER_HALF, "ad9373")
    add_painted_shape((0.17, -0.031, 1.87), (0.1, 0.1), FULL_CIRCLE, "a56343")


def build_dining_room() -> RoomView:
    add_straight_floor(create_wood_material("a3846a", "70553f", is_floor=True))
    add_room_walls(
        create_plaster_material("cbb09b", 0.09),
        window_x=-2.3,
        main_span=(-3.1, -0.65),
        narrow_span=(-4.9, -3.9),
        sun_direction=(1, 0.42, -0.58),
    )
    oak, walnut = create_wood_material("9c7b5c", "6f533a"), finishes.create_walnut()
    linen = finishes.create_seat_linen()
    with transform_new_objects(TABLE_CENTER, 0):
        add_pedestal_table(oak)
        add_pleated_pendant((0, 0, 2.62), 0.3, 0.3)
        for angle, distance, turn in (
            (62, 0.66, 4),
            (152, 0.68, -7),
            (242, 0.7, 8),
            (332, 0.66, 0),
        ):
            with transform_new_objects(compute_arc_point(distance, -angle, 0), angle + turn):
                add_spindle_chair(walnut, linen)
    with transform_new_objects((-0.25, 0, 0), 0):
        add_sideboard(walnut)
    add_potted_tree(-1.7, -0.55, "cfc3b0")
    # The table's center projects to the compositor's focus point, so every size lies under it.
    return RoomView(
        camera_location=(1.36, -6.235, 2.52),
        camera_yaw_degrees=18,
        focal_length_ratio=0.82,
        horizon_ratio=0.19,
        rug_area_far_center=(0, -0.85),
        rug_area_size_cm=(300, 240),
    )
