"""Walls and glazed doors. The back wall is the plane y = 0; a room extends towards -y."""

import math
from dataclasses import dataclass

from bpy.types import Material
from mathutils import Vector, noise

from dev.rooms.blender import finishes
from dev.rooms.blender.lights import FILL_COLOR, SKY_COLOR, add_area_light, add_sun
from dev.rooms.blender.materials import create_plain_material, create_translucent_material
from dev.rooms.blender.meshes import Triple, add_box, add_surface, create_noise_offset

# The near y and the far y of a part of a side wall.
Span = tuple[float, float]

CEILING_HEIGHT = 3.55
FRONT_WALL_Y = -7.6
PANE_ROW_COUNT = 5


@dataclass(frozen=True)
class DoorStyle:
    height: float
    wall_thickness: float
    # A stile is an upright member of a door leaf, and a rail a horizontal one.
    stile_depth: float
    stile_width: float
    glazing_bar_width: float
    rail_depth: float
    rail_height: float
    bottom_rail_height: float


ROOM_DOOR_STYLE = DoorStyle(
    height=2.9,
    wall_thickness=0.2,
    stile_depth=0.04,
    stile_width=0.13,
    glazing_bar_width=0.036,
    rail_depth=0.036,
    rail_height=0.04,
    bottom_rail_height=0.5,
)


def add_wall(size: tuple[float, float], center: tuple[float, float], material: Material) -> None:
    """Add a wall from floor to ceiling; `size` and `center` are along x and y."""
    add_box((*size, CEILING_HEIGHT), (*center, CEILING_HEIGHT / 2), material)


def add_glazed_door(
    x: float, span: Span, style: DoorStyle, wall: Material, *, column_count: int
) -> None:
    """Fill `span` of the side wall at `x` with a door and the wall above it."""
    paint = finishes.create_trim_paint()
    start, end = span
    center, width = (start + end) / 2, end - start
    lintel_size = (style.wall_thickness, width, CEILING_HEIGHT - style.height)
    add_box(lintel_size, (x, center, (CEILING_HEIGHT + style.height) / 2), wall)
    for index in range(column_count + 1):
        member_width = style.glazing_bar_width if index % 2 else style.stile_width
        y = start + width * index / column_count
        add_box((style.stile_depth, member_width, style.height), (x, y, style.height / 2), paint)
    for index in range(PANE_ROW_COUNT + 1):
        rail_height = style.rail_height if index else style.bottom_rail_height
        z = style.height * index / PANE_ROW_COUNT
        add_box((style.rail_depth, width, rail_height), (x, center, z), paint)


def add_curtain(x: float, y: float, width: float, material: Material) -> None:
    offset = create_noise_offset()

    def get_point(u: float, v: float) -> Triple:
        phase = u * width * 24 + (3.4 - 1.5 * v) * noise.noise(
            Vector((u * 2.5, v * 0.6, 0)) + offset
        )
        return (
            x + (0.045 - 0.012 * v) * math.sin(phase),
            y + u * width / 2 * (1 - 0.06 * v) + 0.012 * math.cos(phase),
            0.015 + (v + 1) / 2 * (CEILING_HEIGHT - 0.03),
        )

    add_surface(get_point, 140, 40, material)


def add_room_walls(
    wall: Material, *, window_x: float, main_span: Span, narrow_span: Span, sun_direction: Triple
) -> None:
    """Add walls, ceiling and lights. The side wall at `window_x` has two glazed doors.

    The main door lights the furniture. The narrow door is out of frame and casts a sun patch on
    the foreground.
    """
    side, (near, far) = math.copysign(1, window_x), main_span
    wall_x, center_x = window_x + side * 0.1, window_x - side * 3
    paint = finishes.create_trim_paint()
    add_wall((6.4, 0.2), (center_x, 0.1), wall)
    add_wall((6.4, 0.2), (center_x, FRONT_WALL_Y), paint)
    add_wall((0.2, 8), (-side * 3.6, -3.8), create_plain_material("b9b0a2"))
    add_box((6.4, 8, 0.2), (center_x, -3.8, CEILING_HEIGHT + 0.09), paint)
    add_box((6, 0.03, 0.11), (center_x, 0, 0.055), paint)
    add_box((8, 20, 0.04), (window_x + side * 4.1, 0, 0), finishes.create_paving())

    for start, end in ((far, 0.1), (narrow_span[1], near), (FRONT_WALL_Y, narrow_span[0])):
        add_wall((0.2, end - start), (wall_x, (start + end) / 2), wall)
        add_box((0.03, end - start, 0.11), (window_x, (start + end) / 2, 0.055), paint)
    add_glazed_door(wall_x, main_span, ROOM_DOOR_STYLE, wall, column_count=4)
    add_glazed_door(wall_x, narrow_span, ROOM_DOOR_STYLE, wall, column_count=2)
    add_curtain(window_x - side * 0.12, far + 0.2, 0.7, create_translucent_material("f3ede2", 0.45))

    add_sun(sun_direction, energy=7.8)
    sky_location = (wall_x + side * 0.15, (near + far) / 2, 1.6)
    add_area_light(sky_location, (-side, 0, 0), SKY_COLOR, energy=95, size=(far - near, 2.5))
    fill_location = (window_x * 0.4, -5.6, 2.1)
    add_area_light(fill_location, (-side * 0.1, 1, 0.15), FILL_COLOR, energy=52, size=(2, 1.6))
