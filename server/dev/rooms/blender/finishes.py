"""The materials that appear in more than one place."""

from bpy.types import Material

from dev.rooms.blender.materials import (
    create_linen_material,
    create_plain_material,
    create_plaster_material,
    create_translucent_material,
    create_wood_material,
)


def create_black_glaze() -> Material:
    return create_plain_material("2f2a26", 0.45)


def create_brass() -> Material:
    return create_plain_material("a8874f", 0.3, 1)


def create_brown_stoneware() -> Material:
    return create_plaster_material("80644f", 0.2, 18)


def create_cream_glaze() -> Material:
    return create_plain_material("e2d8c6", 0.45)


def create_cut_foliage() -> Material:
    return create_translucent_material("666f45", 0.25)


def create_frame_oak() -> Material:
    return create_wood_material("b8946a", "8a6844")


def create_ivory_plaster() -> Material:
    return create_plaster_material("e6ddce")


def create_lampshade() -> Material:
    return create_translucent_material("eee4d2", 0.4, 0.16)


def create_parquet() -> Material:
    return create_wood_material("ad8d6b", "775a3f", is_floor=True)


def create_paving() -> Material:
    return create_plain_material("c9c6bd")


def create_seat_linen() -> Material:
    return create_linen_material("d5cbb8")


def create_striped_linen() -> Material:
    return create_linen_material("e6dece", "6a6052")


def create_trim_paint() -> Material:
    return create_plain_material("e4ded2", 0.45)


def create_walnut() -> Material:
    return create_wood_material("7a5436", "422a19")
