"""Walls, glazed doors and lights. The back wall is the plane y = 0; a room extends towards -y."""

import math

import bpy
from bpy.types import Material
from mathutils import Vector, noise

from dev.rooms.blender.materials import create_plain_material, create_translucent_material
from dev.rooms.blender.meshes import Triple, add_box, add_surface, create_noise_offset

CEILING_HEIGHT = 3.55


def add_light(
    light_type: str, location: Triple, direction: Triple, energy: float, color: Triple, size: Triple
) -> None:
    """size is (width, height) for AREA and (angular diameter in degrees,) for SUN."""
    light = bpy.data.lights.new("light", light_type)
    light.energy, light.color = energy, color
    if light_type == "AREA":
        light.shape, light.size, light.size_y = "RECTANGLE", size[0], size[1]
    else:
        light.angle = math.radians(size[0])
    light_object = bpy.data.objects.new("light", light)
    light_object.location = location
    light_object.rotation_euler = Vector(direction).to_track_quat("-Z", "Y").to_euler()
    light_object.visible_camera = False
    bpy.context.collection.objects.link(light_object)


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
    wall: Material,
    window_x: float,
    main_span: tuple[float, float],
    narrow_span: tuple[float, float],
    sun_direction: Triple,
) -> None:
    """Add walls, ceiling and lights. The side wall at window_x has two glazed doors.

    Spans are (near y, far y). The main door lights the furniture. The narrow door is out of frame
    and casts a sun patch on the foreground.
    """
    side, (near, far), head = math.copysign(1, window_x), main_span, 2.9
    wall_x, paint = window_x + side * 0.1, create_plain_material("e4ded2", 0.45)
    add_box((6.4, 0.2, CEILING_HEIGHT), (window_x - side * 3, 0.1, CEILING_HEIGHT / 2), wall)
    add_box((6.4, 0.2, CEILING_HEIGHT), (window_x - side * 3, -7.6, CEILING_HEIGHT / 2), paint)
    add_box(
        (0.2, 8, CEILING_HEIGHT),
        (-side * 3.6, -3.8, CEILING_HEIGHT / 2),
        create_plain_material("b9b0a2"),
    )
    add_box((6.4, 8, 0.2), (window_x - side * 3, -3.8, CEILING_HEIGHT + 0.09), paint)
    add_box((6, 0.03, 0.11), (window_x - side * 3, 0, 0.055), paint)
    add_box((8, 20, 0.04), (window_x + side * 4.1, 0, 0), create_plain_material("c9c6bd"))
    for start, end in ((far, 0.1), (narrow_span[1], near), (-7.6, narrow_span[0])):
        add_box(
            (0.2, end - start, CEILING_HEIGHT),
            (wall_x, (start + end) / 2, CEILING_HEIGHT / 2),
            wall,
        )
        add_box((0.03, end - start, 0.11), (window_x, (start + end) / 2, 0.055), paint)
    for (start, end), column_count in ((main_span, 4), (narrow_span, 2)):
        center, width = (start + end) / 2, end - start
        add_box(
            (0.2, width, CEILING_HEIGHT - head), (wall_x, center, (CEILING_HEIGHT + head) / 2), wall
        )
        for index in range(column_count + 1):
            add_box(
                (0.04, 0.036 if index % 2 else 0.13, head),
                (wall_x, start + width * index / column_count, head / 2),
                paint,
            )
        for index in range(6):
            add_box(
                (0.036, width, 0.04 if index else 0.5), (wall_x, center, head * index / 5), paint
            )
    add_curtain(window_x - side * 0.12, far + 0.2, 0.7, create_translucent_material("f3ede2", 0.45))
    add_light("SUN", (0, 0, 5), sun_direction, 7.8, (1, 0.85, 0.69), (0.5,))
    add_light(
        "AREA",
        (wall_x + side * 0.15, (near + far) / 2, 1.6),
        (-side, 0, 0),
        95,
        (0.88, 0.94, 1),
        (far - near, 2.5),
    )
    add_light(
        "AREA", (window_x * 0.4, -5.6, 2.1), (-side * 0.1, 1, 0.15), 52, (0.95, 0.97, 1), (2, 1.6)
    )
