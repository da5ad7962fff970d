"""A linen sofa, an olive tree and oak planks."""

from dev.rooms.blender.architecture import add_room_walls
from dev.rooms.blender.floors import add_plank_floor
from dev.rooms.blender.furniture import (
    add_books,
    add_frame,
    add_painted_shape,
    add_round_table,
    add_table_lamp,
)
from dev.rooms.blender.materials import (
    create_linen_material,
    create_plain_material,
    create_plaster_material,
    create_wood_material,
)
from dev.rooms.blender.meshes import add_lathe, create_noise_offset
from dev.rooms.blender.plants import add_potted_tree
from dev.rooms.blender.textiles import add_cushion, add_drape, add_pillow
from dev.rooms.blender.view import RoomView


def build_living_room() -> RoomView:
    add_plank_floor(create_wood_material("b59575", "7f6045", is_floor=True), is_herringbone=False)
    add_room_walls(
        create_plaster_material("e6ddce"), -2.1, (-3.0, -0.65), (-4.8, -3.8), (1, 0.52, -0.58)
    )
    linen, walnut = create_linen_material("c6baa6"), create_wood_material("7a5436", "422a19")
    add_cushion((1.84, 0.9, 0.15), (0, -0.57, 0.215), linen, 0.025, 0, 0.003)
    add_cushion((1.84, 0.58, 0.15), (0, -0.17, 0.44), linen, 0.04, 0.005, 0.004, (90, 0, 0))
    for sign in (-1, 1):
        add_cushion(
            (0.47, 0.95, 0.16), (sign * 1.0, -0.56, 0.375), linen, 0.045, 0.012, 0.005, (0, 90, 0)
        )
        add_cushion((0.915, 0.78, 0.14), (sign * 0.46, -0.66, 0.365), linen, 0.04, 0.035, 0.009)
        add_cushion(
            (0.9, 0.44, 0.13),
            (sign * 0.455, -0.35, 0.665),
            linen,
            0.055,
            0.055,
            0.015,
            (77 + sign * 1.5, sign, 0),
        )
        for y in (-0.96, -0.18):
            add_lathe([(0.016, 0), (0.028, 0.15)], (sign * 0.98, y, 0), walnut)
    add_pillow(
        (0.56, 0.54, 0.23), (-0.66, -0.56, 0.69), create_linen_material("8a573c"), (68, 3, 24)
    )
    add_pillow(
        (0.48, 0.38, 0.17),
        (-0.42, -0.73, 0.62),
        create_linen_material("e6dece", "6a6052"),
        (60, -4, 10),
    )
    add_pillow(
        (0.54, 0.52, 0.23), (0.66, -0.57, 0.69), create_linen_material("6f6d55"), (66, -3, -20)
    )
    add_drape(
        (4, 0.9),
        (0.4, 0.95),
        (0, -0.36),
        9,
        (0.4, -0.57, 0.485),
        create_linen_material("8f7c68"),
        0.055,
        0.008,
        create_noise_offset(),
        0.025,
    )
    add_frame((0.05, 0, 1.68), 0.92, 1.12, create_wood_material("b8946a", "8a6844"))
    add_painted_shape((0.02, -0.029, 1.3), (0.33, 0.36), (0, 182), "ad9373")
    add_painted_shape((0.1, -0.030, 1.93), (0.29, 0.27), (180, 362), "a56343")
    add_painted_shape((-0.08, -0.031, 2.03), (0.085, 0.085), (0, 360), "38332d")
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
        walnut,
    )
    add_table_lamp((1.35, -0.4, 0.5), create_plaster_material("a39078", 0.3, 18))
    add_potted_tree(-1.5, -0.68, "9a806a", 4)
    add_round_table((-0.42, -1.58, 0), 0.29, 0.4, walnut)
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
        create_plain_material("2f2a26", 0.45),
        2,
    )
    return RoomView(
        camera_location=(2.5, -4.85, 1.95),
        camera_yaw_degrees=29.5,
        focal_length_ratio=0.82,
        horizon_ratio=0.19,
        rug_area_far_center=(0, -0.85),
        rug_area_size_cm=(300, 240),
    )
