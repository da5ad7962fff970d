"""Furniture and decoration that several rooms use."""

import math

from bpy.types import Material
from mathutils import Vector

from dev.rooms.blender import finishes
from dev.rooms.blender.materials import create_plain_material
from dev.rooms.blender.meshes import Triple, add_box, add_lathe, add_surface, add_tube


def add_table_lamp(location: Triple, ceramic: Material) -> None:
    add_lathe(
        [
            (0, 0),
            (0.07, 0),
            (0.08, 0.01),
            (0.145, 0.11),
            (0.135, 0.22),
            (0.04, 0.29),
            (0.035, 0.34),
            (0, 0.34),
        ],
        location,
        ceramic,
        subdivision=2,
    )
    add_lathe([(0.008, 0.3), (0.008, 0.45)], location, finishes.create_brass())
    shade = finishes.create_lampshade()

    def get_point(u: float, v: float) -> Triple:
        radius = 0.17 - 0.06 * v + 0.004 * math.cos(u * math.pi * 48)
        return radius * math.cos(u * math.pi), radius * math.sin(u * math.pi), 0.47 + 0.115 * v

    add_surface(get_point, 288, 1, shade, location)


def add_books(location: Triple, colors: list[str], yaw_degrees: float) -> None:
    x, y, z = location
    for index, color in enumerate(colors):
        length, width = 0.27 - 0.025 * index, 0.2 - 0.02 * index
        rotation = (0, 0, yaw_degrees + 11 * index)
        add_box(
            (length - 0.008, width - 0.008, 0.02),
            (x, y, z + 0.013),
            create_plain_material("e9e1d0"),
            bevel=0.001,
            rotation=rotation,
        )
        for cover_z in (0.0015, 0.0245):
            add_box(
                (length, width, 0.003),
                (x, y, z + cover_z),
                create_plain_material(color),
                bevel=0.001,
                rotation=rotation,
            )
        z += 0.026


def add_round_table(location: Triple, radius: float, height: float, wood: Material) -> None:
    add_lathe(
        [
            (0, height - 0.035),
            (radius - 0.025, height - 0.035),
            (radius, height - 0.012),
            (radius, height - 0.004),
            (radius - 0.004, height),
            (radius - 0.01, height),
            (0, height),
        ],
        location,
        wood,
    )
    for index in range(3):
        angle = index * math.tau / 3 + 0.3
        direction = Vector((math.cos(angle), math.sin(angle), 0))
        foot = Vector(location) + direction * radius * 0.88
        top = Vector(location) + direction * radius * 0.6 + Vector((0, 0, height - 0.03))
        add_tube([foot, top], 0.014, 0.024, wood)


def add_bowl(location: Triple, radius: float, material: Material) -> None:
    profile = [(0, 0), (0.4, 0), (0.85, 0.22), (1, 0.5), (0.92, 0.5), (0.75, 0.24), (0, 0.1)]
    add_lathe([(x * radius, z * radius) for x, z in profile], location, material, subdivision=2)


def add_pleated_pendant(location: Triple, radius: float, height: float) -> None:
    """Add a paper lantern centered on location, with a cord that runs through the ceiling."""

    def get_point(u: float, v: float) -> Triple:
        latitude = v * 1.35
        ring_radius = radius * math.cos(latitude) ** 0.8 * (1 + 0.016 * math.cos(u * math.pi * 40))
        return (
            ring_radius * math.cos(u * math.pi),
            ring_radius * math.sin(u * math.pi),
            height / 2 * math.sin(latitude),
        )

    add_surface(get_point, 240, 24, finishes.create_lampshade(), location)
    brass = finishes.create_brass()
    top = height / 2
    add_lathe(
        [
            (radius * 0.31, top - 0.012),
            (radius * 0.3, top),
            (0.012, top + 0.012),
            (0.01, top + 0.06),
            (0.003, top + 0.06),
            (0.003, 3),
        ],
        location,
        brass,
    )
