import io

import pytest
from PIL import ExifTags, Image

from kargha.core.errors import InvalidInputError
from kargha.media.store import get_media_store
from kargha.media.uploads import MAX_PHOTO_BYTES, read_uploaded_image, save_uploaded_image
from tests.factories.images import build_image_file

pytestmark = pytest.mark.usefixtures("app")

ROTATE_90_CLOCKWISE = 6


def save_and_open(stream):
    return Image.open(get_media_store().get_original_path(save_uploaded_image(stream, "photo")))


def test_upload_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    assert save_and_open(build_image_file((200, 300), exif=exif)).size == (300, 200)


def test_upload_loses_its_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Photographer"

    stored_image = save_and_open(build_image_file(exif=exif, comment="Home address"))

    assert not {"exif", "comment"} & stored_image.info.keys()


def test_large_upload_is_scaled_down():
    assert save_and_open(build_image_file((6000, 3000))).size == (2048, 1024)


def test_transparency_is_kept():
    stream = io.BytesIO()
    Image.new("RGBA", (10, 10), (0, 0, 0, 0)).save(stream, "PNG")

    assert save_and_open(stream).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_image_file().getvalue()[:700]],
    ids=["empty", "document", "truncated"],
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(InvalidInputError, match="photo: The file is not a readable"):
        save_uploaded_image(io.BytesIO(content), "photo")


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(InvalidInputError, match="25 MB"):
        save_uploaded_image(io.BytesIO(bytes(MAX_PHOTO_BYTES + 1)), "photo")


def test_image_over_the_pixel_limit_is_refused():
    stream = io.BytesIO()
    Image.new("1", (8001, 8000)).save(stream, "PNG")

    with pytest.raises(InvalidInputError, match="64 megapixels"):
        save_uploaded_image(stream, "photo")


def test_extremely_narrow_image_is_refused():
    with pytest.raises(InvalidInputError, match="times as long as it is wide"):
        read_uploaded_image(build_image_file((9000, 1)), "photo")


def test_16_bit_grey_keeps_its_lightness():
    file = io.BytesIO()
    Image.new("I;16", (8, 8), 100 * 257).save(file, "PNG")

    assert read_uploaded_image(file, "photo").getpixel((0, 0)) == (100, 100, 100)
