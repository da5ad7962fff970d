from collections.abc import Mapping

import bpy
from bpy.types import Material, Node, NodeSocket

Rgba = tuple[float, float, float, float]


class ShaderGraph:
    """Builder for the node tree of one material."""

    def __init__(self, name: str) -> None:
        self.material = bpy.data.materials.new(name)
        self.material.use_nodes = True
        self.tree = self.material.node_tree
        self.tree.nodes.clear()
        self.position = self.add_node("TexCoord", {}).outputs["Object"]

    def add_node(
        self, node_type: str, inputs: Mapping[int, object] | Mapping[str, object], **properties: str
    ) -> Node:
        node = self.tree.nodes.new("ShaderNode" + node_type)
        for name, setting in properties.items():
            setattr(node, name, setting)
        for key, value in inputs.items():
            if isinstance(value, NodeSocket):
                self.tree.links.new(value, node.inputs[key])
            else:
                node.inputs[key].default_value = value
        return node

    def add_math(self, operation: str, *operands: NodeSocket | float) -> NodeSocket:
        return self.add_node("Math", dict(enumerate(operands)), operation=operation).outputs[0]

    def add_noise(
        self,
        vector: NodeSocket,
        scale: tuple[float, float, float],
        detail: float = 2,
        roughness: float = 0.6,
    ) -> NodeSocket:
        scaled = self.add_node("VectorMath", {0: vector, 1: scale}, operation="MULTIPLY").outputs[0]
        return self.add_node(
            "TexNoise", {"Vector": scaled, "Scale": 1, "Detail": detail, "Roughness": roughness}
        ).outputs[0]

    def add_range(
        self, value: NodeSocket, source: tuple[float, float], target: tuple[float, float]
    ) -> NodeSocket:
        return self.add_node("MapRange", dict(enumerate((value, *source, *target)))).outputs[0]

    def add_mix(self, factor: NodeSocket, first: NodeSocket | Rgba, second: Rgba) -> NodeSocket:
        return self.add_node("MixRGB", {0: factor, 1: first, 2: second}).outputs[0]

    def add_gain(self, color: NodeSocket | Rgba, *gains: NodeSocket) -> NodeSocket:
        for gain in gains:
            color = self.add_node(
                "MixRGB", {0: 1, 1: color, 2: gain}, blend_type="MULTIPLY"
            ).outputs[0]
        return color

    def add_bump(self, height: NodeSocket, distance: float) -> NodeSocket:
        return self.add_node("Bump", {"Height": height, "Distance": distance}).outputs[0]

    def build_material(self, shader: Node, bounce_color: Rgba | None = None) -> Material:
        """Connect shader. With bounce_color, indirect rays see only that diffuse color."""
        if bounce_color:
            is_camera_ray = self.add_node("LightPath", {}).outputs["Is Camera Ray"]
            diffuse = self.add_node("BsdfDiffuse", {"Color": bounce_color})
            shader = self.add_node(
                "MixShader", {0: is_camera_ray, 1: diffuse.outputs[0], 2: shader.outputs[0]}
            )
        self.add_node("OutputMaterial", {0: shader.outputs[0]})
        return self.material
