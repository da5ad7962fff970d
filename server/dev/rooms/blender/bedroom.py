"""An oak bed against a sage wall, on herringbone."""

from dataclasses import replace
from functools import partial

from bpy.types import Material

from dev.rooms.blender import finishes
from dev.rooms.blender.architecture import add_room_walls
from dev.rooms.blender.floors import add_herringbone_floor
from dev.rooms.blender.furniture import add_round_table, add_table_lamp
from dev.rooms.blender.materials import (
    create_linen_material,
    create_plain_material,
    create_plaster_material,
    create_wood_material,
)
from dev.rooms.blender.meshes import add_box, add_lathe, create_noise_offset
from dev.rooms.blender.paintings import FULL_CIRCLE, UPPER_HALF, add_frame, add_painted_shape
from dev.rooms.blender.plants import CUT_BRANCH, add_tree
from dev.rooms.blender.textiles import add_cushion, add_drape, add_pillow
from dev.rooms.blender.view import RoomView


def add_bed(wood: Material, sheet: Material) -> None:
    add_cushion(
        (1.8, 0.95, 0.08),
        (0, -0.07, 0.66),
        create_linen_material("c4b39b"),
        radius=0.035,
        crown=0.015,
        crease_depth=0.003,
        rotation=(90, 0, 0),
    )
    add_box((1.68, 2.04, 0.1), (0, -1.12, 0.21), wood, bevel=0.012)
    add_cushion(
        (1.58, 1.98, 0.24), (0, -1.11, 0.38), sheet, radius=0.06, crown=0.005, crease_depth=0.005
    )
    for sign in (-1, 1):
        for y in (-2.06, -0.2):
            add_lathe([(0.022, 0), (0.034, 0.17)], (sign * 0.77, y, 0), wood)
        add_pillow((0.74, 0.54, 0.2), (sign * 0.39, -0.26, 0.75), sheet, rotation=(66, sign * 2, 0))
        add_pillow(
            (0.68, 0.46, 0.19),
            (sign * 0.4, -0.47, 0.69),
            create_linen_material("ddd2c0"),
            rotation=(50, -sign * 2, sign * 3),
        )
    add_pillow(
        (0.62, 0.34, 0.15),
        (0.02, -0.68, 0.7),
        create_linen_material("82553f"),
        rotation=(54, 2, -3),
    )


def add_bed_covers(sheet: Material) -> None:
    """Add the duvet, its folded top and a throw."""
    offset = create_noise_offset()
    add_bed_layer = partial(add_drape, top_size=(1.52, 1.9), offset=offset, crease_depth=0.024)
    add_bed_layer(
        (0, -1.12, 0.57),
        sheet,
        cloth_size=(2.24, 1.72),
        cloth_center=(0, -0.47),
        cloth_yaw_degrees=1,
        radius=0.11,
        thickness=0.03,
        pleat_height=0,
    )
    add_bed_layer(
        (0, -1.12, 0.61),
        sheet,
        cloth_size=(2.22, 0.38),
        cloth_center=(0, 0.22),
        cloth_yaw_degrees=-2,
        radius=0.15,
        thickness=0.04,
        pleat_height=0.008,
    )
    add_bed_layer(
        (0, -1.12, 0.59),
        create_linen_material("927558"),
        cloth_size=(2.46, 0.6),
        cloth_center=(0, -0.6),
        cloth_yaw_degrees=4,
        radius=0.13,
        thickness=0.008,
        pleat_height=0.025,
    )


def add_nightstands(wood: Material) -> None:
    for x in (-1.24, 1.24):
        add_round_table((x, -0.34, 0), 0.26, 0.52, wood)
    add_table_lamp((-1.24, -0.32, 0.52), finishes.create_brown_stoneware())
    add_lathe(
        [(0, 0), (0.05, 0), (0.11, 0.1), (0.09, 0.22), (0.03, 0.27), (0.04, 0.32), (0.025, 0.31)],
        (1.24, -0.34, 0.52),
        create_plaster_material("e2d8c6", 0.1, 18),
        subdivision=2,
    )
    branch = replace(CUT_BRANCH, trunk_length=0.26, branch_length=0.4)
    bark = create_plain_material("54432f")
    add_tree((1.24, -0.34, 0.7), branch, bark, finishes.create_cut_foliage(), seed=7)


def add_paintings(wood: Material) -> None:
    add_frame((-0.36, 0, 1.78), 0.54, 0.72, wood)
    add_painted_shape((-0.36, -0.029, 1.8), (0.16, 0.17), FULL_CIRCLE, "b98f68")
    add_frame((0.36, 0, 1.78), 0.54, 0.72, wood)
    add_painted_shape((0.36, -0.029, 1.64), (0.16, 0.3), UPPER_HALF, "4a463d")


def build_bedroom() -> RoomView:
    add_herringbone_floor(finishes.create_parquet())
    add_room_walls(
        create_plaster_material("c2c1ae", 0.09),
        window_x=1.95,
        main_span=(-3.5, -0.8),
        narrow_span=(-5.6, -4.65),
        sun_direction=(-1, 0.5, -0.58),
    )
    oak, sheet = create_wood_material("a07a52", "6b4b2f"), create_linen_material("d5cec1")
    add_bed(oak, sheet)
    add_bed_covers(sheet)
    add_nightstands(oak)
    add_paintings(oak)
    return RoomView(
        camera_location=(-2.6, -5.85, 2.05),
        camera_yaw_degrees=-29,
        focal_length_ratio=0.85,
        horizon_ratio=0.165,
        rug_area_far_center=(0, -1.75),
        rug_area_size_cm=(300, 240),
    )
