"""An oak bed against a sage wall, on herringbone."""

from dev.rooms.blender.architecture import add_room_walls
from dev.rooms.blender.floors import add_plank_floor
from dev.rooms.blender.furniture import (
    add_frame,
    add_painted_shape,
    add_round_table,
    add_table_lamp,
)
from dev.rooms.blender.materials import (
    create_linen_material,
    create_plain_material,
    create_plaster_material,
    create_translucent_material,
    create_wood_material,
)
from dev.rooms.blender.meshes import add_box, add_lathe, create_noise_offset
from dev.rooms.blender.plants import add_tree
from dev.rooms.blender.textiles import add_cushion, add_drape, add_pillow
from dev.rooms.blender.view import RoomView


def build_bedroom() -> RoomView:
    add_plank_floor(create_wood_material("ad8d6b", "775a3f", is_floor=True), is_herringbone=True)
    add_room_walls(
        create_plaster_material("c2c1ae", 0.09), 1.95, (-3.5, -0.8), (-5.6, -4.65), (-1, 0.5, -0.58)
    )
    oak, sheet = create_wood_material("a07a52", "6b4b2f"), create_linen_material("d5cec1")
    add_cushion(
        (1.8, 0.95, 0.08),
        (0, -0.07, 0.66),
        create_linen_material("c4b39b"),
        0.035,
        0.015,
        0.003,
        (90, 0, 0),
    )
    add_box((1.68, 2.04, 0.1), (0, -1.12, 0.21), oak, 0.012)
    add_cushion((1.58, 1.98, 0.24), (0, -1.11, 0.38), sheet, 0.06, 0.005, 0.005)
    for sign in (-1, 1):
        for y in (-2.06, -0.2):
            add_lathe([(0.022, 0), (0.034, 0.17)], (sign * 0.77, y, 0), oak)
        add_pillow((0.74, 0.54, 0.2), (sign * 0.39, -0.26, 0.75), sheet, (66, sign * 2, 0))
        add_pillow(
            (0.68, 0.46, 0.19),
            (sign * 0.4, -0.47, 0.69),
            create_linen_material("ddd2c0"),
            (50, -sign * 2, sign * 3),
        )
        add_round_table((sign * 1.24, -0.34, 0), 0.26, 0.52, oak)
    add_pillow((0.62, 0.34, 0.15), (0.02, -0.68, 0.7), create_linen_material("82553f"), (54, 2, -3))
    offset = create_noise_offset()
    add_drape(
        (1.52, 1.9),
        (2.24, 1.72),
        (0, -0.47),
        1,
        (0, -1.12, 0.57),
        sheet,
        0.11,
        0.03,
        offset,
        0,
        0.024,
    )
    add_drape(
        (1.52, 1.9),
        (2.22, 0.38),
        (0, 0.22),
        -2,
        (0, -1.12, 0.61),
        sheet,
        0.15,
        0.04,
        offset,
        0.008,
        0.024,
    )
    add_drape(
        (1.52, 1.9),
        (2.46, 0.6),
        (0, -0.6),
        4,
        (0, -1.12, 0.59),
        create_linen_material("927558"),
        0.13,
        0.008,
        offset,
        0.025,
        0.024,
    )
    add_table_lamp((-1.24, -0.32, 0.52), create_plaster_material("80644f", 0.2, 18))
    add_lathe(
        [(0, 0), (0.05, 0), (0.11, 0.1), (0.09, 0.22), (0.03, 0.27), (0.04, 0.32), (0.025, 0.31)],
        (1.24, -0.34, 0.52),
        create_plaster_material("e2d8c6", 0.1, 18),
        2,
    )
    add_tree(
        (1.24, -0.34, 0.7),
        0.26,
        0.4,
        0.006,
        2,
        0.06,
        create_plain_material("54432f"),
        create_translucent_material("666f45", 0.25),
        7,
    )
    for x, color, arc in ((-0.36, "b98f68", (0, 360)), (0.36, "4a463d", (0, 182))):
        add_frame((x, 0, 1.78), 0.54, 0.72, oak)
        add_painted_shape(
            (x, -0.029, 1.8 if x < 0 else 1.64), (0.16, 0.17 if x < 0 else 0.3), arc, color
        )
    return RoomView(
        camera_location=(-2.6, -5.85, 2.05),
        camera_yaw_degrees=-29,
        focal_length_ratio=0.85,
        horizon_ratio=0.165,
        rug_area_far_center=(0, -1.75),
        rug_area_size_cm=(300, 240),
    )
