"""Furniture and decoration that several rooms use."""

import math

from bpy.types import Material
from mathutils import Vector, noise

from dev.rooms.blender.materials import (
    create_linen_material,
    create_plain_material,
    create_plaster_material,
    create_translucent_material,
)
from dev.rooms.blender.meshes import (
    Triple,
    add_box,
    add_lathe,
    add_mesh,
    add_surface,
    add_tube,
    create_noise_offset,
)


def add_frame(center: Triple, width: float, height: float, wood: Material) -> None:
    x, _, z = center
    add_box((width, 0.025, height), (x, -0.015, z), create_linen_material("ebe3d3"))
    for sign in (-1, 1):
        add_box((width + 0.04, 0.05, 0.016), (x, -0.025, z + sign * (height / 2 + 0.012)), wood)
        add_box(
            (height + 0.01, 0.05, 0.016),
            (x + sign * (width / 2 + 0.012), -0.025, z),
            wood,
            rotation=(0, 90, 0),
        )


def add_painted_shape(
    center: Triple, radii: tuple[float, float], arc_degrees: tuple[int, int], color: str
) -> None:
    """Add an irregular elliptical segment parallel to the back wall."""
    offset = create_noise_offset()
    points = [
        Vector((radii[0] * math.cos(math.radians(a)), 0, radii[1] * math.sin(math.radians(a))))
        for a in range(*arc_degrees, 2)
    ]
    points = [
        p
        + (0.03 * noise.noise_vector(p * 4 + offset) + 0.003 * noise.noise_vector(p * 45))
        * Vector((1, 0, 1))
        for p in points
    ]
    add_mesh(
        points,
        [range(len(points))],
        create_plaster_material(color, 0.22, 9),
        center,
        is_smooth=False,
    )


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
        2,
    )
    add_lathe([(0.008, 0.3), (0.008, 0.45)], location, create_plain_material("a8874f", 0.3, 1))
    shade = create_translucent_material("eee4d2", 0.4, 0.16)

    def get_point(u: float, v: float) -> Triple:
        radius = 0.17 - 0.06 * v + 0.004 * math.cos(u * math.pi * 48)
        return radius * math.cos(u * math.pi), radius * math.sin(u * math.pi), 0.47 + 0.115 * v

    add_surface(get_point, 288, 1, shade, location)


def add_books(location: Triple, colors: list[str], angle: float) -> None:
    x, y, z = location
    for index, color in enumerate(colors):
        length, width, rotation = (
            0.27 - 0.025 * index,
            0.2 - 0.02 * index,
            (0, 0, angle + 11 * index),
        )
        add_box(
            (length - 0.008, width - 0.008, 0.02),
            (x, y, z + 0.013),
            create_plain_material("e9e1d0"),
            0.001,
            rotation,
        )
        for cover_z in (0.0015, 0.0245):
            add_box(
                (length, width, 0.003),
                (x, y, z + cover_z),
                create_plain_material(color),
                0.001,
                rotation,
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
        direction = Vector(
            (math.cos(index * math.tau / 3 + 0.3), math.sin(index * math.tau / 3 + 0.3), 0)
        )
        add_tube(
            [
                Vector(location) + direction * radius * 0.88,
                Vector(location) + direction * radius * 0.6 + Vector((0, 0, height - 0.03)),
            ],
            0.014,
            0.024,
            wood,
        )


def add_bowl(location: Triple, radius: float, material: Material) -> None:
    profile = [(0, 0), (0.4, 0), (0.85, 0.22), (1, 0.5), (0.92, 0.5), (0.75, 0.24), (0, 0.1)]
    add_lathe([(r * radius, z * radius) for r, z in profile], location, material, 2)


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

    add_surface(get_point, 240, 24, create_translucent_material("eee4d2", 0.4, 0.16), location)
    brass = create_plain_material("a8874f", 0.3, 1)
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
