"""A linen sofa, an olive tree and oak planks."""

from bpy.types import Material

from dev.rooms.blender import finishes
from dev.rooms.blender.architecture import add_room_walls
from dev.rooms.blender.floors import add_straight_floor
from dev.rooms.blender.furniture import add_books, add_round_table, add_table_lamp
from dev.rooms.blender.materials import (
    create_linen_material,
    create_plaster_material,
    create_wood_material,
)
from dev.rooms.blender.meshes import add_lathe, create_noise_offset
from dev.rooms.blender.paintings import (
    FULL_CIRCLE,
    LOWER_HALF,
    UPPER_HALF,
    add_frame,
    add_painted_shape,
)
from dev.rooms.blender.plants import add_potted_tree
from dev.rooms.blender.textiles import add_cushion, add_drape, add_pillow
from dev.rooms.blender.view import RoomView


def add_sofa(wood: Material) -> None:
    linen = create_linen_material("c6baa6")
    add_cushion(
        (1.84, 0.9, 0.15), (0, -0.57, 0.215), linen, radius=0.025, crown=0, crease_depth=0.003
    )
    add_cushion(
        (1.84, 0.58, 0.15),
        (0, -0.17, 0.44),
        linen,
        radius=0.04,
        crown=0.005,
        crease_depth=0.004,
        rotation=(90, 0, 0),
    )
    for sign in (-1, 1):
        add_cushion(
            (0.47, 0.95, 0.16),
            (sign * 1.0, -0.56, 0.375),
            linen,
            radius=0.045,
            crown=0.012,
            crease_depth=0.005,
            rotation=(0, 90, 0),
        )
        add_cushion(
            (0.915, 0.78, 0.14),
            (sign * 0.46, -0.66, 0.365),
            linen,
            radius=0.04,
            crown=0.035,
            crease_depth=0.009,
        )
        add_cushion(
            (0.9, 0.44, 0.13),
            (sign * 0.455, -0.35, 0.665),
            linen,
            radius=0.055,
            crown=0.055,
            crease_depth=0.015,
            rotation=(77 + sign * 1.5, sign, 0),
        )
        for y in (-0.96, -0.18):
            add_lathe([(0.016, 0), (0.028, 0.15)], (sign * 0.98, y, 0), wood)


def add_pillows_and_throw() -> None:
    add_pillow(
        (0.56, 0.54, 0.23),
        (-0.66, -0.56, 0.69),
        create_linen_material("8a573c"),
        rotation=(68, 3, 24),
    )
    add_pillow(
        (0.48, 0.38, 0.17),
        (-0.42, -0.73, 0.62),
        finishes.create_striped_linen(),
        rotation=(60, -4, 10),
    )
    add_pillow(
        (0.54, 0.52, 0.23),
        (0.66, -0.57, 0.69),
        create_linen_material("6f6d55"),
        rotation=(66, -3, -20),
    )
    add_drape(
        (0.4, -0.57, 0.485),
        create_linen_material("8f7c68"),
        top_size=(4, 0.9),
        cloth_size=(0.4, 0.95),
        cloth_center=(0, -0.36),
        cloth_yaw_degrees=9,
        radius=0.055,
        thickness=0.008,
        offset=create_noise_offset(),
        pleat_height=0.025,
        crease_depth=0.016,
    )


def add_painting() -> None:
    add_frame((0.05, 0, 1.68), 0.92, 1.12, finishes.create_frame_oak())
    add_painted_shape((0.02, -0.029, 1.3), (0.33, 0.36), UPPER_HALF, "ad9373")
    add_painted_shape((0.1, -0.030, 1.93), (0.29, 0.27), LOWER_HALF, "a56343")
    add_painted_shape((-0.08, -0.031, 2.03), (0.085, 0.085), FULL_CIRCLE, "38332d")


def add_lamp_table(wood: Material) -> None:
    add_lathe(
        [
            (0, 0),
            (0.19, 0),
            (0.19, 0.02),
            (0.11, 0.44),
            (0.25, 0.45),
            (0.25, 0.495),
            (0.245, 0.5),
            (0.24, 0.5),
            (0, 0.5),
        ],
        (1.36, -0.42, 0),
        wood,
    )
    add_table_lamp((1.35, -0.4, 0.5), create_plaster_material("a39078", 0.3, 18))


def add_coffee_table(wood: Material) -> None:
    add_round_table((-0.42, -1.58, 0), 0.29, 0.4, wood)
    add_books((-0.46, -1.62, 0.4), ["d9d0bf", "5f6250"], 20)
    add_lathe(
        [
            (0, 0),
            (0.03, 0),
            (0.07, 0.025),
            (0.08, 0.055),
            (0.072, 0.055),
            (0.06, 0.025),
            (0, 0.012),
        ],
        (-0.46, -1.62, 0.452),
        finishes.create_black_glaze(),
        subdivision=2,
    )


def build_living_room() -> RoomView:
    add_straight_floor(create_wood_material("b59575", "7f6045", is_floor=True))
    add_room_walls(
        finishes.create_ivory_plaster(),
        window_x=-2.1,
        main_span=(-3.0, -0.65),
        narrow_span=(-4.8, -3.8),
        sun_direction=(1, 0.52, -0.58),
    )
    walnut = finishes.create_walnut()
    add_sofa(walnut)
    add_pillows_and_throw()
    add_painting()
    add_lamp_table(walnut)
    add_potted_tree(-1.5, -0.68, "9a806a")
    add_coffee_table(walnut)
    return RoomView(
        camera_location=(2.5, -4.85, 1.95),
        camera_yaw_degrees=29.5,
        focal_length_ratio=0.82,
        horizon_ratio=0.19,
        rug_area_far_center=(0, -0.85),
        rug_area_size_cm=(300, 240),
    )
