"""Checking uploaded images and storing them upright, in sRGB and without metadata."""

import io
import os
from pathlib import Path
from typing import IO

from PIL import Image, ImageCms, ImageOps

from kargha.core.errors import InvalidInputError
from kargha.media.store import get_media_store

MAX_PHOTO_BYTES = 25 * 1024 * 1024
MAX_PHOTO_PIXELS = 64_000_000
# Scaling down a narrower image can round its short side to 0 pixels, which Pillow cannot save.
MAX_ASPECT_RATIO = 50
MAX_STORED_SIDE_PX = 2048
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_JPEG_QUALITY = 92
TOO_MANY_PIXELS_MESSAGE = "The photo is larger than 64 megapixels."


def save_uploaded_image(stream: IO[bytes], field_name: str, *, is_private: bool = False) -> str:
    return save_image(read_uploaded_image(stream, field_name), is_private=is_private)


def read_uploaded_image(stream: IO[bytes], field_name: str) -> Image.Image:
    """Decode an upload to RGB or RGBA, or raise InvalidInputError for `field_name`."""
    if stream.seek(0, os.SEEK_END) > MAX_PHOTO_BYTES:
        raise InvalidInputError({field_name: "The photo is larger than 25 MB."})
    stream.seek(0)
    result = get_media_store().run_in_executor(_decode_image, stream)
    if isinstance(result, str):
        raise InvalidInputError({field_name: result})
    return result


def save_image(image: Image.Image, *, is_private: bool = False) -> str:
    """Store `image` as an original and return its key."""
    return get_media_store().save_original(
        lambda path: write_original(image, path), is_private=is_private
    )


def write_original(image: Image.Image, path: Path) -> None:
    if image.has_transparency_data:
        image.save(path, "PNG", compress_level=1)
    else:
        image.save(path, "JPEG", quality=STORED_JPEG_QUALITY, subsampling=0)


def _decode_image(stream: IO[bytes]) -> Image.Image | str:
    """Return the image, or the reason for refusing it.

    gevent's thread pool prints every exception that leaves it, so a refusal is a return value.
    """
    try:
        image = Image.open(stream, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            return TOO_MANY_PIXELS_MESSAGE
        if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
            return f"The photo is more than {MAX_ASPECT_RATIO} times as long as it is wide."
        # A reducing gap of 1 lets the JPEG decoder scale down, which bounds memory.
        image.thumbnail(
            (MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX), Image.Resampling.LANCZOS, reducing_gap=1.0
        )
        ImageOps.exif_transpose(image, in_place=True)
        upright_image = _convert_to_srgb(image)
    except Image.DecompressionBombError:
        return TOO_MANY_PIXELS_MESSAGE
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError):
        return "The file is not a readable JPEG, PNG or WebP image."
    upright_image.info.clear()
    return upright_image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Phones save Display P3, whose colors would look dull once the profile is dropped."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    if profile and image.mode in ("RGB", "RGBA", "CMYK"):
        srgb_profile = ImageCms.createProfile("sRGB")
        output_mode = "RGB" if image.mode == "CMYK" else image.mode
        image = (
            ImageCms.profileToProfile(
                image, io.BytesIO(profile), srgb_profile, outputMode=output_mode
            )
            or image
        )
    return image.convert(mode)
