"""Primitive meshes. Lengths are meters, rotations are XYZ Euler degrees, Z is up."""

import math
import random
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from itertools import product

import bpy
from bpy.types import Material, Object
from mathutils import Vector

Triple = Sequence[float]
Profile = Sequence[tuple[float, float]]
ORIGIN = (0, 0, 0)
LATHE_SEGMENT_COUNT = 48


def add_mesh(
    vertices: Sequence[Triple],
    faces: Sequence[Sequence[int]],
    material: Material,
    location: Triple = ORIGIN,
    rotation: Triple = ORIGIN,
    *,
    is_smooth: bool = True,
) -> Object:
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata([tuple(vertex) for vertex in vertices], [], faces)
    mesh.polygons.foreach_set("use_smooth", [is_smooth] * len(faces))
    mesh.materials.append(material)
    mesh_object = bpy.data.objects.new("mesh", mesh)
    mesh_object.location = location
    mesh_object.rotation_euler = [math.radians(angle) for angle in rotation]
    bpy.context.collection.objects.link(mesh_object)
    return mesh_object


def add_surface(
    get_point: Callable[[float, float], Triple],
    u_count: int,
    v_count: int,
    material: Material,
    location: Triple = ORIGIN,
    rotation: Triple = ORIGIN,
) -> Object:
    """Tessellate get_point(u, v) for u and v in [-1, 1]."""
    vertices = [
        get_point(2 * row / u_count - 1, 2 * column / v_count - 1)
        for row, column in product(range(u_count + 1), range(v_count + 1))
    ]
    stride = v_count + 1
    corners = (row * stride + column for row, column in product(range(u_count), range(v_count)))
    faces = [(corner, corner + stride, corner + stride + 1, corner + 1) for corner in corners]
    return add_mesh(vertices, faces, material, location, rotation)


def add_box(
    size: Triple,
    location: Triple,
    material: Material,
    *,
    bevel: float = 0.003,
    rotation: Triple = ORIGIN,
) -> Object:
    vertices = [
        (x * size[0] / 2, y * size[1] / 2, z * size[2] / 2)
        for x in (-1, 1)
        for y in (-1, 1)
        for z in (-1, 1)
    ]
    faces = [(0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3)]
    box = add_mesh(vertices, faces, material, location, rotation, is_smooth=False)
    modifier = box.modifiers.new("bevel", "BEVEL")
    modifier.width, modifier.segments = bevel, 3
    return box


def add_lathe(
    profile: Profile, location: Triple, material: Material, *, subdivision: int = 0
) -> Object:
    """Revolve profile, a list of (radius, z), around Z."""
    count = LATHE_SEGMENT_COUNT
    angles = [math.tau * index / count for index in range(count)]
    vertices = [
        (radius * math.cos(angle), radius * math.sin(angle), z)
        for (radius, z), angle in product(profile, angles)
    ]
    faces = []
    for row, column in product(range(len(profile) - 1), range(count)):
        start, end = row * count + column, row * count + (column + 1) % count
        faces.append((start, end, end + count, start + count))
    lathe = add_mesh(vertices, faces, material, location)
    lathe.data.use_auto_smooth = True
    if subdivision:
        lathe.modifiers.new("subdivision", "SUBSURF").render_levels = subdivision
    return lathe


def add_tube(
    points: Sequence[Triple], start_radius: float, end_radius: float, material: Material
) -> Object:
    curve = bpy.data.curves.new("tube", "CURVE")
    curve.dimensions = "3D"
    curve.bevel_depth, curve.bevel_resolution = 1, 2
    curve.use_fill_caps = True
    spline = curve.splines.new("POLY")
    last_index = len(points) - 1
    spline.points.add(last_index)
    for index, point in enumerate(points):
        spline.points[index].co = (*point, 1)
        spline.points[index].radius = (
            start_radius + (end_radius - start_radius) * index / last_index
        )
    curve.materials.append(material)
    tube = bpy.data.objects.new("tube", curve)
    bpy.context.collection.objects.link(tube)
    return tube


def create_noise_offset() -> Vector:
    return Vector([random.uniform(0, 50) for _ in range(3)])


@contextmanager
def transform_new_objects(location: Triple, yaw_degrees: float) -> Iterator[None]:
    """Rotate the objects added inside the block around Z, then move them to location."""
    existing_objects = set(bpy.data.objects)
    yield
    new_objects = set(bpy.data.objects) - existing_objects
    parent = bpy.data.objects.new("group", None)
    parent.location = location
    parent.rotation_euler = (0, 0, math.radians(yaw_degrees))
    bpy.context.collection.objects.link(parent)
    for new_object in new_objects:
        if new_object.parent is None:
            new_object.parent = parent
