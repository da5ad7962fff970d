"""Render the linear passes of a room. Runs inside Blender; see docs/room-scenes.md."""

import argparse
import json
import math
import random
import sys
from pathlib import Path

import bpy
import numpy as np
from bpy.types import Scene
from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector

from dev.rooms.blender.bedroom import build_bedroom
from dev.rooms.blender.dining_room import build_dining_room
from dev.rooms.blender.floors import FLOOR_OBJECT_NAME
from dev.rooms.blender.hallway import build_hallway
from dev.rooms.blender.living_room import build_living_room
from dev.rooms.blender.materials import create_shading_floor
from dev.rooms.blender.meshes import add_mesh
from dev.rooms.blender.view import RoomView

ROOM_BUILDERS = {
    "living_room": build_living_room,
    "bedroom": build_bedroom,
    "dining_room": build_dining_room,
    "hallway": build_hallway,
}
PASS_SOCKETS = {
    "color": "Image",
    "albedo": "Denoising Albedo",
    "normal": "Denoising Normal",
    "mask": "floor_mask",
}


def add_camera(scene: Scene, view: RoomView) -> None:
    # Zero pitch with a vertical lens shift keeps verticals parallel.
    camera = bpy.data.cameras.new("camera")
    camera.sensor_fit, camera.sensor_height = "VERTICAL", 36
    camera.lens, camera.shift_y = 36 * view.focal_length_ratio, view.horizon_ratio - 0.5
    scene.camera = bpy.data.objects.new("camera", camera)
    scene.camera.location = view.camera_location
    scene.camera.rotation_euler = (math.pi / 2, 0, math.radians(view.camera_yaw_degrees))
    scene.collection.objects.link(scene.camera)


def configure_scene(scene: Scene, view: RoomView, width: int) -> None:
    scene.render.engine = "CYCLES"
    scene.render.resolution_x, scene.render.resolution_y = width, width * 16 // 9
    cycles = scene.cycles
    cycles.use_denoising = cycles.use_adaptive_sampling = False
    cycles.caustics_reflective = cycles.caustics_refractive = False
    cycles.max_bounces, cycles.diffuse_bounces, cycles.glossy_bounces = 5, 4, 2
    cycles.sample_clamp_indirect, cycles.filter_width = 4, 1.3
    scene.world = bpy.data.worlds.new("world")
    scene.world.color = (1.35, 1.45, 1.4)
    scene.world.cycles.sampling_method = "NONE"
    add_camera(scene, view)
    view_layer = scene.view_layers[0]
    view_layer.cycles.denoising_store_passes = True
    aov = view_layer.aovs.add()
    aov.name, aov.type = "floor_mask", "VALUE"
    view_layer.update()


def render_passes(scene: Scene, sample_count: int, pass_directory: Path, prefix: str) -> None:
    """Write PREFIX-PASS.npy (float32 RGB, top row first) for each entry of PASS_SOCKETS."""
    scene.use_nodes = True
    tree = scene.node_tree
    tree.nodes.clear()
    layers = tree.nodes.new("CompositorNodeRLayers")
    output = tree.nodes.new("CompositorNodeOutputFile")
    output.base_path, output.format.file_format = str(pass_directory), "OPEN_EXR"
    for name, socket in PASS_SOCKETS.items():
        tree.links.new(layers.outputs[socket], output.file_slots.new(f"{prefix}-{name}"))
    scene.cycles.samples = sample_count
    bpy.ops.render.render()
    for name in PASS_SOCKETS:
        exr_path = pass_directory / f"{prefix}-{name}0001.exr"
        image = bpy.data.images.load(str(exr_path))
        pixels = np.empty(len(image.pixels), np.float32)
        image.pixels.foreach_get(pixels)
        np.save(
            pass_directory / f"{prefix}-{name}.npy",
            pixels.reshape(image.size[1], image.size[0], 4)[::-1, :, :3],
        )
        exr_path.unlink()


def write_calibration(scene: Scene, view: RoomView, path: Path) -> None:
    """Write the corners of the rug area as image fractions, clockwise from far left."""
    width_cm, depth_cm = view.rug_area_size_cm
    far_x, far_y = view.rug_area_far_center
    floor_points = []
    for side, row in ((-1, 0), (1, 0), (1, 1), (-1, 1)):
        corner = Vector((far_x + side * width_cm / 200, far_y - row * depth_cm / 100, 0))
        projected = world_to_camera_view(scene, scene.camera, corner)
        floor_points.append((round(projected.x, 5), round(1 - projected.y, 5)))
    calibration = {
        "floor_points": floor_points,
        "floor_width_cm": width_cm,
        "floor_depth_cm": depth_cm,
    }
    path.write_text(json.dumps(calibration) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("room", choices=ROOM_BUILDERS)
    parser.add_argument("pass_directory", type=Path)
    parser.add_argument("--width", type=int, default=1080)
    parser.add_argument("--photo-samples", type=int, default=20)
    parser.add_argument("--shading-samples", type=int, default=8)
    arguments = parser.parse_args(sys.argv[sys.argv.index("--") + 1 :])
    pass_directory = arguments.pass_directory.resolve()
    pass_directory.mkdir(parents=True, exist_ok=True)
    bpy.ops.wm.read_factory_settings(use_empty=True)
    random.seed(1)
    scene, view = bpy.context.scene, ROOM_BUILDERS[arguments.room]()
    configure_scene(scene, view, arguments.width)
    write_calibration(scene, view, pass_directory / "calibration.json")
    render_passes(scene, arguments.photo_samples, pass_directory, "photo")
    bpy.data.objects.remove(bpy.data.objects[FLOOR_OBJECT_NAME])
    add_mesh(
        [(-9, -9, 0), (9, -9, 0), (9, 1, 0), (-9, 1, 0)], [(0, 1, 2, 3)], create_shading_floor()
    )
    scene.render.use_border, scene.render.border_max_y = True, 0.66
    render_passes(scene, arguments.shading_samples, pass_directory, "shading")


if __name__ == "__main__":
    main()
