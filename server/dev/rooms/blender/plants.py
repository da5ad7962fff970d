"""Trees and cut branches."""

import random
from dataclasses import dataclass

from bpy.types import Material
from mathutils import Vector

from dev.rooms.blender import finishes
from dev.rooms.blender.materials import create_plaster_material, create_translucent_material
from dev.rooms.blender.meshes import Triple, add_lathe, add_mesh, add_tube

UP = Vector((0, 0, 1))
BRANCH_SEGMENT_COUNT = 8
# The points of a branch at which its children start.
FORK_INDEXES = (8, 7, 6, 4)
# Each point's position along and across the leaf, as fractions.
LEAF_OUTLINE = ((0, 0), (0.3, 1), (0.65, 0.9), (1, 0), (0.65, -0.9), (0.3, -1))


@dataclass(frozen=True)
class TreeShape:
    trunk_length: float
    trunk_radius: float
    branch_length: float
    leaf_length: float
    # The trunk is level 0.
    max_level: int


OLIVE_TREE = TreeShape(
    trunk_length=1.1, trunk_radius=0.021, branch_length=0.56, leaf_length=0.07, max_level=3
)
CUT_BRANCH = TreeShape(
    trunk_length=0.22, trunk_radius=0.006, branch_length=0.24, leaf_length=0.06, max_level=2
)


def choose_direction(generator: random.Random) -> Vector:
    return Vector([generator.gauss(0, 1) for _ in range(3)]).normalized()


def create_leaf(
    base: Vector, direction: Vector, length: float, generator: random.Random
) -> list[Vector]:
    """Return the outline of a lanceolate leaf on a branch that grows in `direction`."""
    axis = (direction * 0.7 + choose_direction(generator)).normalized() * length
    axis *= generator.uniform(0.7, 1.2)
    side = axis.cross(UP + choose_direction(generator)).normalized() * length * 0.14
    return [base + axis * along + side * across for along, across in LEAF_OUTLINE]


def add_tree(
    base: Triple, shape: TreeShape, bark: Material, foliage: Material, *, seed: int
) -> None:
    """Add a recursive branch structure with pairs of leaves on its last two levels."""
    generator = random.Random(seed)
    vertices: list[Vector] = []

    def add_branch(
        start: Vector, direction: Vector, length: float, radius: float, level: int
    ) -> None:
        has_leaves = level >= max(1, shape.max_level - 1)
        points = [start]
        for _ in range(BRANCH_SEGMENT_COUNT):
            bend = choose_direction(generator) * (0.2 if level else 0.1)
            direction = (direction + bend + UP * 0.07).normalized()
            points.append(points[-1] + direction * length / BRANCH_SEGMENT_COUNT)
            if has_leaves and generator.random() < 0.8:
                for _ in range(2):
                    vertices.extend(
                        create_leaf(points[-1], direction, shape.leaf_length, generator)
                    )
        add_tube(points, radius, radius * 0.6, bark)
        if level == shape.max_level:
            return
        for index in FORK_INDEXES:
            child_direction = (direction + choose_direction(generator) * 0.95).normalized()
            child_length = shape.branch_length * 0.74**level * generator.uniform(0.7, 1.15)
            add_branch(points[index], child_direction, child_length, radius * 0.48, level + 1)

    add_branch(Vector(base), UP, shape.trunk_length, shape.trunk_radius, 0)
    stride = len(LEAF_OUTLINE)
    faces = [range(start, start + stride) for start in range(0, len(vertices), stride)]
    add_mesh(vertices, faces, foliage)


def add_potted_tree(x: float, y: float, pot_color: str) -> None:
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
        subdivision=2,
    )
    add_lathe([(0.17, 0.43), (0, 0.44)], (x, y, 0), create_plaster_material("3a2e24", 0.5, 60))
    bark = create_plaster_material("6b5c49", 0.3, 40)
    add_tree((x, y, 0.42), OLIVE_TREE, bark, create_translucent_material("737c5c", 0.25), seed=4)


def add_branch_vase(location: Triple, color: str) -> None:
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
    add_lathe(profile, location, create_plaster_material(color, 0.18, 18), subdivision=2)
    bark = create_plaster_material("54432f")
    foliage = finishes.create_cut_foliage()
    add_tree((x, y, z + 0.16), CUT_BRANCH, bark, foliage, seed=7)
