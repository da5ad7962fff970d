import base64

from fast_thumbhash import rgba_to_thumb_hash
from PIL import Image, ImageOps

# ThumbHash accepts at most 100 × 100 pixels.
SAMPLE_SIZE_PX = (100, 100)


def compute_placeholder(image: Image.Image) -> str:
    """Return the base64 ThumbHash that the app shows while the image loads."""
    sample = ImageOps.contain(image.convert("RGBA"), SAMPLE_SIZE_PX)
    thumb_hash = rgba_to_thumb_hash(sample.width, sample.height, sample.tobytes())
    return base64.b64encode(bytes(thumb_hash)).decode()
