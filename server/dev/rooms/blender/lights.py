"""Sun and area lights. The camera sees neither."""

import math

import bpy
from bpy.types import Light
from mathutils import Vector

from dev.rooms.blender.meshes import Triple

SUN_COLOR = (1, 0.85, 0.69)
SUN_DIAMETER_DEGREES = 0.5
SKY_COLOR = (0.88, 0.94, 1)
FILL_COLOR = (0.95, 0.97, 1)


def add_sun(direction: Triple, *, energy: float) -> None:
    light = bpy.data.lights.new("sun", "SUN")
    light.energy, light.color = energy, SUN_COLOR
    light.angle = math.radians(SUN_DIAMETER_DEGREES)
    link_light(light, (0, 0, 5), direction)


def add_area_light(
    location: Triple, direction: Triple, color: Triple, *, energy: float, size: tuple[float, float]
) -> None:
    light = bpy.data.lights.new("area", "AREA")
    light.energy, light.color = energy, color
    light.shape = "RECTANGLE"
    light.size, light.size_y = size
    link_light(light, location, direction)


def link_light(light: Light, location: Triple, direction: Triple) -> None:
    light_object = bpy.data.objects.new("light", light)
    light_object.location = location
    light_object.rotation_euler = Vector(direction).to_track_quat("-Z", "Y").to_euler()
    light_object.visible_camera = False
    bpy.context.collection.objects.link(light_object)
