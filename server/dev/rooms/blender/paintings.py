"""Framed abstract paintings on the plane y = 0."""

import math

from bpy.types import Material
from mathutils import Vector, noise

from dev.rooms.blender.materials import create_linen_material, create_plaster_material
from dev.rooms.blender.meshes import Triple, add_box, add_mesh, create_noise_offset

# The angle of each point of an outline, in degrees.
FULL_CIRCLE = range(0, 360, 2)
UPPER_HALF = range(0, 182, 2)
LOWER_HALF = range(180, 362, 2)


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


def add_painted_shape(center: Triple, radii: tuple[float, float], arc: range, color: str) -> None:
    """Add an elliptical segment with an irregular outline."""
    offset = create_noise_offset()
    points = []
    for angle in map(math.radians, arc):
        point = Vector((radii[0] * math.cos(angle), 0, radii[1] * math.sin(angle)))
        jitter = 0.03 * noise.noise_vector(point * 4 + offset) + 0.003 * noise.noise_vector(
            point * 45
        )
        points.append(point + jitter * Vector((1, 0, 1)))
    paint = create_plaster_material(color, 0.22, 9)
    add_mesh(points, [range(len(points))], paint, center, is_smooth=False)
