import io

from PIL import Image

from kargha.media.uploads import save_image

INDIGO = "#2b4a80"


def build_image_file(size=(300, 400), color=INDIGO, image_format="JPEG", **save_options):
    stream = io.BytesIO()
    Image.new("RGB", size, color).save(stream, image_format, **save_options)
    stream.seek(0)
    return stream


def create_image(size=(300, 400), color=INDIGO, is_private=False):
    """Store a plain image and return its key."""
    return save_image(Image.new("RGB", size, color), is_private=is_private)
