"""A gallery hallway: glazed doors on the left, a console on the right and an arch at the end."""

import math

from bpy.types import Material

from dev.rooms.blender import finishes
from dev.rooms.blender.architecture import CEILING_HEIGHT, DoorStyle, add_glazed_door, add_wall
from dev.rooms.blender.floors import add_herringbone_floor
from dev.rooms.blender.furniture import add_books, add_bowl, add_pleated_pendant, add_table_lamp
from dev.rooms.blender.lights import FILL_COLOR, SKY_COLOR, add_area_light, add_sun
from dev.rooms.blender.materials import create_linen_material, create_plaster_material
from dev.rooms.blender.meshes import add_box, add_lathe, add_mesh, add_tube, transform_new_objects
from dev.rooms.blender.paintings import FULL_CIRCLE, UPPER_HALF, add_frame, add_painted_shape
from dev.rooms.blender.plants import add_branch_vase, add_potted_tree
from dev.rooms.blender.textiles import add_cushion, add_pillow
from dev.rooms.blender.view import RoomView

HALF_WIDTH = 1.1
LENGTH = 9.0
ARCH_Y = -1.7
DOOR_STYLE = DoorStyle(
    height=2.7,
    wall_thickness=0.12,
    stile_depth=0.03,
    stile_width=0.1,
    glazing_bar_width=0.03,
    rail_depth=0.026,
    rail_height=0.03,
    bottom_rail_height=0.3,
)
# (near y, far y) of each glazed door in the left wall, from the camera to the back wall.
DOOR_SPANS = ((-6.35, -5.35), (-4.75, -3.75), (-3.15, -2.15), (-1.35, -0.35))


def add_glazed_wall(wall: Material, paint: Material) -> None:
    x = -HALF_WIDTH - 0.06
    edges = [-LENGTH, *(y for span in DOOR_SPANS for y in span), 0.1]
    for start, end in zip(edges[::2], edges[1::2], strict=True):
        add_wall((DOOR_STYLE.wall_thickness, end - start), (x, (start + end) / 2), wall)
        add_box((0.03, end - start + 0.01, 0.14), (-HALF_WIDTH, (start + end) / 2, 0.07), paint)
    for start, end in DOOR_SPANS:
        add_glazed_door(x, (start, end), DOOR_STYLE, wall, column_count=2)
        location = (x - 0.12, (start + end) / 2, 1.5)
        add_area_light(location, (1, 0, 0), SKY_COLOR, energy=17, size=(end - start, 2.4))
    add_box((8, 24, 0.04), (x - 4.06, 0, 0), finishes.create_paving())


def add_arch_wall(wall: Material, paint: Material) -> None:
    radius, spring_height, thickness = 0.68, 2.05, 0.24
    pier_width = HALF_WIDTH - radius
    for sign in (-1, 1):
        x = sign * (radius + pier_width / 2)
        add_box(
            (pier_width, thickness, CEILING_HEIGHT),
            (x, ARCH_Y, CEILING_HEIGHT / 2),
            wall,
            bevel=0.0001,
        )
        add_box((pier_width + 0.03, thickness + 0.03, 0.14), (x, ARCH_Y, 0.07), paint)
    segment_count = 48
    vertices = []
    for index in range(segment_count + 1):
        angle = math.pi * index / segment_count
        x, z = radius * math.cos(angle), spring_height + radius * math.sin(angle)
        near, far = ARCH_Y - thickness / 2, ARCH_Y + thickness / 2
        vertices += [(x, near, CEILING_HEIGHT), (x, near, z), (x, far, z), (x, far, CEILING_HEIGHT)]
    faces = [
        (start, start + 1, start + 5, start + 4)
        for index in range(segment_count)
        for start in range(index * 4, index * 4 + 3)
    ]
    add_mesh(vertices, faces, wall, is_smooth=False)


def add_hallway_walls() -> None:
    wall, paint = finishes.create_ivory_plaster(), finishes.create_trim_paint()
    width = 2 * HALF_WIDTH + 0.24
    add_wall((width, 0.2), (0, 0.1), create_plaster_material("a9765a", 0.12))
    add_box((width, 0.03, 0.14), (0, 0, 0.07), paint)
    add_wall((width, 0.2), (0, -LENGTH), paint)
    add_box((width, LENGTH, 0.2), (0, -LENGTH / 2, CEILING_HEIGHT + 0.09), paint)
    add_wall((0.2, LENGTH), (HALF_WIDTH + 0.1, -LENGTH / 2), wall)
    add_box((0.03, LENGTH, 0.14), (HALF_WIDTH, -LENGTH / 2, 0.07), paint)
    add_glazed_wall(wall, paint)
    add_arch_wall(wall, paint)
    add_sun((1, 0.42, -0.95), energy=5.6)
    add_area_light((0, -8.4, 2.1), (0, 1, 0), FILL_COLOR, energy=16, size=(1.6, 1.6))


def add_console(wood: Material) -> None:
    """Add a console table against the plane y = 0, with its ornaments and two prints above it."""
    add_box((1.4, 0.36, 0.028), (0, -0.2, 0.786), wood, bevel=0.008)
    add_box((1.3, 0.31, 0.1), (0, -0.195, 0.722), wood)
    add_box((1.28, 0.28, 0.02), (0, -0.195, 0.2), wood)
    brass = finishes.create_brass()
    for sign in (-1, 1):
        add_tube([(sign * 0.32, -0.35, 0.722), (sign * 0.32, -0.375, 0.722)], 0.006, 0.013, brass)
        for y in (-0.33, -0.06):
            add_lathe([(0.013, 0), (0.022, 0.77)], (sign * 0.63, y, 0), wood)
    add_table_lamp((-0.44, -0.23, 0.8), finishes.create_brown_stoneware())
    add_branch_vase((0.46, -0.2, 0.8), "38332d")
    add_bowl((0.05, -0.22, 0.8), 0.1, finishes.create_cream_glaze())
    add_books((0.36, -0.2, 0.21), ["5f6250", "d9d0bf", "8a573c"], -8)
    coils = [(0.115 + 0.0012 * step + 0.005 * (step % 2), 0.011 * step) for step in range(22)]
    add_lathe([(0, 0), *coils], (-0.25, -0.2, 0.21), create_linen_material("a88c62"))
    add_frame((-0.36, 0, 1.86), 0.56, 0.76, wood)
    add_painted_shape((-0.36, -0.029, 1.7), (0.17, 0.32), UPPER_HALF, "4a463d")
    add_frame((0.36, 0, 1.86), 0.56, 0.76, wood)
    add_painted_shape((0.36, -0.029, 1.88), (0.17, 0.18), FULL_CIRCLE, "a56343")


def add_bench(wood: Material) -> None:
    """Add an upholstered bench against the plane y = 0, with a print above it."""
    add_box((1.1, 0.38, 0.04), (0, -0.23, 0.38), wood, bevel=0.008)
    add_cushion(
        (1.06, 0.36, 0.06),
        (0, -0.23, 0.435),
        finishes.create_seat_linen(),
        radius=0.025,
        crown=0.015,
        crease_depth=0.004,
    )
    for x in (-0.48, 0.48):
        for y in (-0.37, -0.09):
            add_lathe([(0.014, 0), (0.023, 0.37)], (x, y, 0), wood)
    add_pillow(
        (0.46, 0.44, 0.17),
        (0.22, -0.14, 0.67),
        finishes.create_striped_linen(),
        rotation=(72, 2, -6),
    )
    add_frame((0, 0, 1.6), 0.62, 0.82, wood)
    add_painted_shape((0, -0.029, 1.33), (0.22, 0.24), UPPER_HALF, "6f6d55")
    add_painted_shape((0.04, -0.030, 1.76), (0.1, 0.1), FULL_CIRCLE, "b98f68")


def build_hallway() -> RoomView:
    add_herringbone_floor(finishes.create_parquet())
    add_hallway_walls()
    walnut = finishes.create_walnut()
    with transform_new_objects((HALF_WIDTH, -3.45, 0), -90):
        add_console(walnut)
    with transform_new_objects((0.36, 0, 0), 0):
        add_bench(walnut)
    add_potted_tree(-0.56, -0.6, "cfc3b0")
    add_pleated_pendant((0, -3.1, 2.75), 0.22, 0.36)
    return RoomView(
        camera_location=(-0.42, -7.95, 1.8),
        camera_yaw_degrees=-7.5,
        focal_length_ratio=0.76,
        horizon_ratio=0.27,
        rug_area_far_center=(0, -2.1),
        rug_area_size_cm=(120, 365),
    )
