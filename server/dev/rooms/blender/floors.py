"""Plank and herringbone floors."""

import math
import random

from bpy.types import Material, Object
from mathutils import Matrix, Vector

from dev.rooms.blender.meshes import add_mesh, create_noise_offset


def add_plank_floor(material: Material, is_herringbone: bool) -> Object:
    """Add bevelled planks with a random UV offset each, top faces at z = 0."""
    planks: list[tuple[Matrix, float, float]] = []
    if is_herringbone:
        width, length = 0.115, 0.69
        for step in range(-55, 55):
            for band in range(-7, 7):
                corner = Matrix.Rotation(math.pi / 4, 4, "Z") @ Matrix.Translation(
                    (step * width + band * length, step * width - band * length, 0)
                )
                planks.append((corner, length, width))
                planks.append(
                    (
                        corner
                        @ Matrix.Translation((length + width, width - length, 0))
                        @ Matrix.Rotation(math.pi / 2, 4, "Z"),
                        length,
                        width,
                    )
                )
    else:
        for column in range(-22, 24):
            y = -9 - random.random() * 2
            while y < 0.5:
                length = random.uniform(1.4, 2.4)
                planks.append(
                    (
                        Matrix.Translation((column * 0.19, y, 0))
                        @ Matrix.Rotation(math.pi / 2, 4, "Z"),
                        length,
                        0.19,
                    )
                )
                y += length
    vertices: list[Vector] = []
    faces, uvs = [], []
    for transform, length, width in planks:
        start, uv_offset = len(vertices), create_noise_offset()
        for inset, z in ((0.0018, 0), (0, -0.003)):
            for x, y in (
                (inset, inset),
                (length - inset, inset),
                (length - inset, width - inset),
                (inset, width - inset),
            ):
                vertices.append(transform @ Vector((x, y, z)))
                uvs.append((x + uv_offset.x, y + uv_offset.y))
        faces.append([start, start + 1, start + 2, start + 3])
        faces += [
            [start + i, start + 4 + i, start + 4 + (i + 1) % 4, start + (i + 1) % 4]
            for i in range(4)
        ]
    floor = add_mesh(vertices, faces, material, is_smooth=False)
    floor.name = "floor"
    uv_layer = floor.data.uv_layers.new()
    for loop in floor.data.loops:
        uv_layer.data[loop.index].uv = uvs[loop.vertex_index]
    return floor
