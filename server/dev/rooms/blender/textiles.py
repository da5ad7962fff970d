"""Cushions, pillows and draped cloth, deformed with noise instead of a cloth simulation."""

import math
from functools import partial

import bmesh
from bpy.types import Material
from mathutils import Matrix, Vector, noise

from dev.rooms.blender.meshes import (
    ORIGIN,
    Triple,
    add_mesh,
    add_surface,
    add_tube,
    create_noise_offset,
)


def compute_crease_height(point: Vector, offset: Vector, frequency: Triple) -> float:
    """Return sparse, domain-warped ridge noise in [0, 1]."""
    warped = point + 0.07 * noise.noise_vector(point * 3 + offset)
    ridge = 1 - min(1, math.hypot(noise.noise(warped * Vector(frequency) + offset), 0.04) * 2.2)
    return ridge**2 * max(0, min(1, 0.4 + 1.7 * noise.noise(point * 3.3 - offset)))


def add_cushion(
    size: Triple,
    location: Triple,
    material: Material,
    *,
    radius: float,
    crown: float,
    crease_depth: float,
    rotation: Triple = ORIGIN,
) -> None:
    """Add a rounded box with convex Z faces, creases and piping."""
    half = Vector(size) / 2
    offset = create_noise_offset()

    def deform_point(unit: Vector) -> Vector:
        point = unit * half
        core = Vector(
            [max(radius - half[axis], min(half[axis] - radius, point[axis])) for axis in range(3)]
        )
        normal = (point - core).normalized()
        point = core + normal * radius
        point.z += unit.z * crown * (1 - abs(unit.x) ** 2.6) * (1 - abs(unit.y) ** 2.6)
        creases = compute_crease_height(point, offset, (9, 3, 4))
        creases += 0.5 * compute_crease_height(point, -offset, (22, 6, 6))
        return point + normal * crease_depth * (creases + 1.3 * noise.noise(point * 4 + offset))

    cube = bmesh.new()
    bmesh.ops.create_cube(cube, size=2)
    bmesh.ops.subdivide_edges(cube, edges=cube.edges[:], cuts=59, use_grid_fill=True)
    cube.verts.index_update()
    cushion = add_mesh(
        [deform_point(vertex.co) for vertex in cube.verts],
        [[vertex.index for vertex in face.verts] for face in cube.faces],
        material,
        location,
        rotation,
    )
    steps = [index / 25 - 1 for index in range(50)]
    outline = (
        [(step, -1) for step in steps]
        + [(1, step) for step in steps]
        + [(-step, 1) for step in steps]
        + [(-1, -step) for step in steps]
        + [(-1, -1)]
    )
    for z in (-1, 1):
        points = [deform_point(Vector((x, y, z))) for x, y in outline]
        piping = add_tube(points, 0.004, 0.004, material)
        piping.parent = cushion


def add_pillow(size: Triple, location: Triple, material: Material, *, rotation: Triple) -> None:
    """Add a knife-edge pillow whose seam lies in the local XY plane."""
    offset = create_noise_offset()

    def get_point(side: int, u: float, v: float) -> Vector:
        u, v = math.sin(u * math.pi / 2), math.sin(v * math.pi / 2)
        fullness = max(0, (1 - u * u) * (1 - v * v)) ** 0.4
        x = u * size[0] / 2 * (0.92 + 0.08 * v * v)
        y = v * size[1] / 2 * (0.89 + 0.11 * u * u)
        point = Vector((x, y, 0))
        pucker = abs(u) ** 3 * noise.noise(Vector((u, v * 7, side)) + offset)
        pucker += abs(v) ** 3 * noise.noise(Vector((u * 7, v, side)) - offset)
        crease = compute_crease_height(point, offset, (9, 5, 5))
        point.z = side * fullness * (size[2] / 2 * (1 - 0.18 * v) + 0.034 * pucker + 0.018 * crease)
        point.y -= 0.03 * max(0, v) ** 2 * math.exp(-((u * 2.2) ** 2))
        point.z += 0.035 * max(0, v) ** 2 * u * u
        return point + 0.026 * noise.noise_vector(point * 4 + offset)

    for side in (-1, 1):
        add_surface(partial(get_point, side), 64, 64, material, location, rotation)


def add_drape(
    location: Triple,
    material: Material,
    *,
    top_size: tuple[float, float],
    cloth_size: tuple[float, float],
    cloth_center: tuple[float, float],
    cloth_yaw_degrees: float,
    radius: float,
    thickness: float,
    offset: Vector,
    pleat_height: float,
    crease_depth: float,
) -> None:
    """Drape a cloth over a rectangle of top_size. Layers with equal offset fold in parallel."""
    cloth_rotation = Matrix.Rotation(math.radians(cloth_yaw_degrees), 3, "Z")

    def get_point(u: float, v: float) -> Vector:
        flat = cloth_rotation @ Vector((u * cloth_size[0] / 2, v * cloth_size[1] / 2, 0))
        flat += Vector((*cloth_center, 0))
        flat += 0.03 * noise.noise_vector(flat * 2 + offset) * Vector((1, 1, 0))
        core = Vector(
            [max(-top_size[axis] / 2, min(top_size[axis] / 2, flat[axis])) for axis in range(2)]
            + [0]
        )
        outward, overhang = (flat - core).normalized(), (flat - core).length
        angle = min(overhang / radius, math.pi / 2)
        drop = overhang - angle * radius
        normal = outward * math.sin(angle) + Vector((0, 0, math.cos(angle)))
        height = drop * (0.08 + 0.2 * noise.noise((core + outward * 0.3) * 6 + offset))
        height += 0.022 * noise.noise(flat * 2.6 + offset)
        height += crease_depth * (
            compute_crease_height(flat, offset, (2, 5, 1))
            + 0.6 * compute_crease_height(flat, -offset, (11, 5, 1))
        )
        pleat_coordinate = (
            (u * 0.6, v * 4.5, 0) if cloth_size[0] > cloth_size[1] else (u * 4.5, v * 0.6, 0)
        )
        height += pleat_height * (0.5 + noise.noise(Vector(pleat_coordinate) + offset))
        point = core + normal * (radius + height) - Vector((0, 0, radius + drop))
        point.z = max(point.z, 0.03 - location[2])
        return point

    cloth = add_surface(
        get_point, int(cloth_size[0] * 90), int(cloth_size[1] * 90), material, location
    )
    cloth.modifiers.new("thickness", "SOLIDIFY").thickness = thickness
    cloth.modifiers.new("subdivision", "SUBSURF").render_levels = 1
