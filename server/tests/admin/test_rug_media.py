import io
import subprocess

import pytest
from imageio_ffmpeg import get_ffmpeg_exe
from PIL import Image

from kargha.catalog.enums import ColorFamily
from tests.factories.catalog import create_rug
from tests.factories.images import build_image_file, create_image
from tests.support.back_office import get_page_text

MADDER = "#9a2f2a"


@pytest.fixture
def rug(app):
    return create_rug(image_key=create_image((300, 400)))


@pytest.fixture
def clip_file(tmp_path):
    path = tmp_path / "clip.mp4"
    subprocess.run([get_ffmpeg_exe(), "-f", "lavfi", "-i", "color=s=64x64:d=0.2", path], check=True)
    return io.BytesIO(path.read_bytes())


def post_media(staff, rug, action, fields=None):
    return staff.post(f"/admin/rug-media/{rug.id}/{action}", fields)


def test_colors_are_measured_from_a_new_image(staff, rug):
    post_media(staff, rug, "image", {"image": (build_image_file(color=MADDER), "rug.jpg")})

    assert rug.color_family is ColorFamily.RED


def test_new_image_keeps_an_overridden_color_family(staff):
    rug = create_rug(color_family=ColorFamily.PINK, is_color_family_overridden=True)

    post_media(staff, rug, "image", {"image": (build_image_file(color=MADDER), "rug.jpg")})

    assert rug.color_family is ColorFamily.PINK


def test_crop_cuts_the_ar_texture(staff, client, rug):
    post_media(staff, rug, "crop", {"left": 10, "top": 25, "right": 60, "bottom": 75})

    texture = client.get(client.get(f"/rugs/{rug.id}").json["textureUrl"])

    assert Image.open(io.BytesIO(texture.data)).size == (150, 200)


def test_inverted_crop_is_refused(staff, rug):
    response = post_media(staff, rug, "crop", {"left": 90, "top": 0, "right": 10, "bottom": 100})

    assert "at least 16 pixels" in get_page_text(response)


def test_unreadable_photo_is_named_and_the_others_are_kept(staff, rug):
    photos = [(io.BytesIO(b"text"), "notes.txt"), (build_image_file(), "room.jpg")]

    response = post_media(staff, rug, "photos", {"photos": photos})

    assert "notes.txt: The file is not a readable" in get_page_text(response)
    assert len(rug.photo_keys) == 1


def test_many_unreadable_photos_are_counted(staff, rug):
    photos = [(io.BytesIO(b"text"), f"{index}.heic") for index in range(60)]

    response = post_media(staff, rug, "photos", {"photos": photos})

    assert "Other files not added: 55" in get_page_text(response)


@pytest.mark.parametrize(
    ("action", "expected_keys"),
    [("b/earlier", "bac"), ("b/later", "acb"), ("a/earlier", "abc")],
)
def test_photos_can_be_reordered(staff, action, expected_keys):
    rug = create_rug(photo_keys=["a", "b", "c"])

    post_media(staff, rug, action)

    assert rug.photo_keys == list(expected_keys)


def test_photo_can_be_removed(staff):
    rug = create_rug(photo_keys=["a", "b", "c"])

    post_media(staff, rug, "b/remove")

    assert rug.photo_keys == ["a", "c"]


def test_uploaded_clip_is_streamed_with_range_support(staff, client, rug, clip_file):
    post_media(staff, rug, "clips", {"clip": (clip_file, "clip.mp4")})

    clip_url = client.get(f"/rugs/{rug.id}").json["reelVideoUrls"][0]

    assert client.get(clip_url, headers={"Range": "bytes=0-99"}).status_code == 206


def test_file_that_is_not_a_video_is_refused(staff, rug):
    response = post_media(staff, rug, "clips", {"clip": (build_image_file(), "clip.mp4")})

    assert "not a readable MP4 or MOV video" in get_page_text(response)
