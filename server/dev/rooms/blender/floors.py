"""Plank and herringbone floors."""

import math
import random
from collections.abc import Iterable
from itertools import product
from typing import NamedTuple

from bpy.types import Material
from mathutils import Matrix, Vector

from dev.rooms.blender.meshes import add_mesh, create_noise_offset

FLOOR_OBJECT_NAME = "floor"
QUARTER_TURN = Matrix.Rotation(math.pi / 2, 4, "Z")


class Plank(NamedTuple):
    transform: Matrix
    length: float
    width: float


def add_herringbone_floor(material: Material) -> None:
    add_planks(list_herringbone_planks(), material)


def add_straight_floor(material: Material) -> None:
    add_planks(list_straight_planks(), material)


def list_herringbone_planks() -> list[Plank]:
    width, length = 0.115, 0.69
    planks = []
    for step, band in product(range(-55, 55), range(-7, 7)):
        position = (step * width + band * length, step * width - band * length, 0)
        corner = Matrix.Rotation(math.pi / 4, 4, "Z") @ Matrix.Translation(position)
        next_corner = corner @ Matrix.Translation((length + width, width - length, 0))
        planks += [Plank(corner, length, width), Plank(next_corner @ QUARTER_TURN, length, width)]
    return planks


def list_straight_planks() -> list[Plank]:
    width = 0.19
    planks = []
    for column in range(-22, 24):
        y = -9 - random.random() * 2
        while y < 0.5:
            length = random.uniform(1.4, 2.4)
            corner = Matrix.Translation((column * width, y, 0))
            planks.append(Plank(corner @ QUARTER_TURN, length, width))
            y += length
    return planks


def add_planks(planks: Iterable[Plank], material: Material) -> None:
    """Add bevelled planks with a random UV offset each, top faces at z = 0."""
    vertices: list[Vector] = []
    faces, uvs = [], []
    for transform, length, width in planks:
        top, bottom = len(vertices), len(vertices) + 4
        uv_offset = create_noise_offset()
        for inset, z in ((0.0018, 0), (0, -0.003)):
            far_x, far_y = length - inset, width - inset
            for x, y in ((inset, inset), (far_x, inset), (far_x, far_y), (inset, far_y)):
                vertices.append(transform @ Vector((x, y, z)))
                uvs.append((x + uv_offset.x, y + uv_offset.y))
        faces.append([top, top + 1, top + 2, top + 3])
        for start, end in ((0, 1), (1, 2), (2, 3), (3, 0)):
            faces.append([top + start, bottom + start, bottom + end, top + end])
    floor = add_mesh(vertices, faces, material, is_smooth=False)
    floor.name = FLOOR_OBJECT_NAME
    uv_layer = floor.data.uv_layers.new()
    for loop in floor.data.loops:
        uv_layer.data[loop.index].uv = uvs[loop.vertex_index]
