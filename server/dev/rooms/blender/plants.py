"""Trees and cut branches."""

import random

from bpy.types import Material
from mathutils import Vector

from dev.rooms.blender.materials import create_plaster_material, create_translucent_material
from dev.rooms.blender.meshes import Triple, add_lathe, add_mesh, add_tube


def add_tree(
    base: Triple,
    trunk_length: float,
    branch_length: float,
    trunk_radius: float,
    depth: int,
    leaf_length: float,
    bark: Material,
    foliage: Material,
    seed: int,
) -> None:
    """Add a recursive branch structure with opposite lanceolate leaves."""
    generator = random.Random(seed)
    vertices: list[Vector] = []

    def get_random_direction() -> Vector:
        return Vector([generator.gauss(0, 1) for _ in range(3)]).normalized()

    def add_branch(
        start: Vector, direction: Vector, length: float, radius: float, level: int
    ) -> None:
        points = [start]
        for _ in range(8):
            direction = (
                direction + get_random_direction() * (0.2 if level else 0.1) + Vector((0, 0, 0.07))
            ).normalized()
            points.append(points[-1] + direction * length / 8)
            for _ in range(2 if level >= max(1, depth - 1) and generator.random() < 0.8 else 0):
                axis = (
                    (direction * 0.7 + get_random_direction()).normalized()
                    * leaf_length
                    * generator.uniform(0.7, 1.2)
                )
                side = (
                    axis.cross(Vector((0, 0, 1)) + get_random_direction()).normalized()
                    * leaf_length
                    * 0.14
                )
                vertices.extend(
                    points[-1] + axis * t + side * s
                    for t, s in ((0, 0), (0.3, 1), (0.65, 0.9), (1, 0), (0.65, -0.9), (0.3, -1))
                )
        add_tube(points, radius, radius * 0.6, bark)
        for index in (8, 7, 6, 4) if level < depth else ():
            child_direction = (direction + get_random_direction() * 0.95).normalized()
            add_branch(
                points[index],
                child_direction,
                branch_length * 0.74**level * generator.uniform(0.7, 1.15),
                radius * 0.48,
                level + 1,
            )

    add_branch(Vector(base), Vector((0, 0, 1)), trunk_length, trunk_radius, 0)
    add_mesh(vertices, [range(index, index + 6) for index in range(0, len(vertices), 6)], foliage)


def add_potted_tree(x: float, y: float, pot_color: str, seed: int) -> None:
    add_lathe(
        [
            (0, 0),
            (0.13, 0),
            (0.14, 0.01),
            (0.235, 0.2),
            (0.24, 0.36),
            (0.18, 0.45),
            (0.205, 0.49),
            (0.17, 0.49),
            (0.16, 0.42),
        ],
        (x, y, 0),
        create_plaster_material(pot_color, 0.25, 9),
        2,
    )
    add_lathe([(0.17, 0.43), (0, 0.44)], (x, y, 0), create_plaster_material("3a2e24", 0.5, 60))
    add_tree(
        (x, y, 0.42),
        1.1,
        0.56,
        0.021,
        3,
        0.07,
        create_plaster_material("6b5c49", 0.3, 40),
        create_translucent_material("737c5c", 0.25),
        seed,
    )


def add_branch_vase(location: Triple, color: str, branch_length: float, seed: int) -> None:
    x, y, z = location
    profile = [
        (0, 0),
        (0.05, 0),
        (0.115, 0.09),
        (0.1, 0.19),
        (0.035, 0.24),
        (0.045, 0.29),
        (0.03, 0.28),
    ]
    add_lathe(profile, location, create_plaster_material(color, 0.18, 18), 2)
    bark = create_plaster_material("54432f")
    foliage = create_translucent_material("666f45", 0.25)
    add_tree((x, y, z + 0.16), 0.22, branch_length, 0.006, 2, 0.06, bark, foliage, seed)
