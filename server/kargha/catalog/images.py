"""What the catalog derives from a rug's top-down image."""

from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image, ImageChops, ImageDraw

from kargha.catalog.colors import RugColor, get_color_family, measure_colors
from kargha.catalog.enums import ColorFamily, Shape
from kargha.media.placeholders import compute_placeholder


@dataclass(frozen=True)
class RugImageAnalysis:
    colors: list[RugColor]
    color_family: ColorFamily
    placeholder: str
    aspect_ratio: float


def analyze_rug_image(image: Image.Image, texture: Image.Image) -> RugImageAnalysis:
    """Colors come from `texture`, so that neither the backdrop nor the fringe counts."""
    colors = measure_colors(texture)
    return RugImageAnalysis(
        colors=colors,
        color_family=get_color_family(colors),
        placeholder=compute_placeholder(image),
        aspect_ratio=round(image.width / image.height, 3),
    )


def crop_texture(image: Image.Image, body_box: Sequence[float], shape: Shape) -> Image.Image:
    """Cut out the rug's body, which Room Preview stretches to the variant's exact size."""
    left, top, right, bottom = body_box
    texture = image.crop(
        (left * image.width, top * image.height, right * image.width, bottom * image.height)
    )
    # A texture's height is the rug's length, also when the rug was photographed lying across.
    if texture.width > texture.height and shape in (Shape.RECTANGLE, Shape.RUNNER):
        return texture.transpose(Image.Transpose.ROTATE_90)
    if shape is not Shape.ROUND:
        return texture
    texture = texture.convert("RGBA")
    mask = Image.new("L", texture.size)
    ImageDraw.Draw(mask).ellipse((0, 0, texture.width - 1, texture.height - 1), fill=255)
    texture.putalpha(ImageChops.darker(mask, texture.getchannel("A")))
    return texture
