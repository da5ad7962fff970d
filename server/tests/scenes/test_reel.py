from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from imageio_ffmpeg import read_frames
from sqlalchemy import select, update

from dev.rooms.seed import SCENES_DIRECTORY
from kargha.catalog.enums import RoomType
from kargha.core.database import db, get_current_time
from kargha.core.task_queue import Queue, get_celery_app
from kargha.scenes import reel
from kargha.scenes.clip_encoder import encode_clip
from kargha.scenes.models import ClipRequest
from kargha.scenes.pictures import get_rug_scene_media
from tests.factories.scenes import create_renderable_rug, create_room_scene
from tests.support.database import record_statements
from tests.support.tasks import run_queued_tasks, run_task, take_queued_tasks

pytestmark = pytest.mark.usefixtures("app")

CLIP_BYTES = bytes(range(200))


@pytest.fixture
def encoded_pictures(monkeypatch):
    """Replaces ffmpeg, which takes seconds, and records each picture that it is given."""
    picture_paths = []

    def write_clip(picture_path: Path, output_path: Path):
        picture_paths.append(picture_path)
        output_path.write_bytes(CLIP_BYTES)

    monkeypatch.setattr(reel, "encode_clip", write_clip)
    return picture_paths


@pytest.fixture
def scene():
    return create_room_scene()


@pytest.fixture
def rug(scene):
    return create_renderable_rug()


def get_reel_items(client, rug):
    return client.get(f"/rugs/{rug.id}/reel").json["items"]


def test_item_has_a_picture_before_its_clip_exists(client, rug):
    (item,) = get_reel_items(client, rug)

    assert item["videoUrl"] is None
    assert client.get(item["pictureUrl"]).mimetype == "image/jpeg"


def test_staff_clips_come_first_and_are_not_visualizations(client, scene):
    items = get_reel_items(client, create_renderable_rug(clip_keys=["filmed"]))

    assert items[0]["videoUrl"].endswith("/media/clips/filmed.mp4")
    assert [item["isVisualization"] for item in items] == [False, True]


def test_retired_rug_has_an_empty_reel(client, scene):
    assert get_reel_items(client, create_renderable_rug(active=False)) == []


def test_clip_is_enqueued_on_the_rendering_queue(client, rug):
    get_reel_items(client, rug)

    with get_celery_app().connection_for_read() as connection:
        message = connection.default_channel.basic_get(Queue.RENDERING.value, no_ack=True)

    assert message.headers["task"] == reel.RENDER_CLIP_TASK


def test_concurrent_shoppers_enqueue_each_clip_once(app, rug):
    create_room_scene(room_type=RoomType.BEDROOM)
    url = f"/rugs/{rug.id}/reel"

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: app.test_client().get(url), range(16)))

    assert {response.status_code for response in responses} == {200}
    assert len(take_queued_tasks()) == 2


def test_lost_task_is_enqueued_again_after_the_timeout(client, rug):
    get_reel_items(client, rug)
    take_queued_tasks()
    db.session.execute(
        update(ClipRequest).values(requested_at=get_current_time() - reel.CLIP_REQUEST_TIMEOUT)
    )
    db.session.commit()

    get_reel_items(client, rug)

    assert len(take_queued_tasks()) == 1


def test_repeated_task_encodes_once(client, rug, scene, encoded_pictures):
    get_reel_items(client, rug)

    run_task(reel.RENDER_CLIP_TASK, rug.id, scene.id)
    run_task(reel.RENDER_CLIP_TASK, rug.id, scene.id)

    assert len(encoded_pictures) == 1


def test_task_skips_a_clip_that_another_worker_is_encoding(client, rug, encoded_pictures):
    get_reel_items(client, rug)

    with db.engine.begin() as other_worker:
        other_worker.execute(select(ClipRequest).with_for_update())
        run_queued_tasks()

    assert encoded_pictures == []


def test_task_skips_a_rug_that_was_retired_meanwhile(client, rug, encoded_pictures):
    get_reel_items(client, rug)
    rug.active = False
    db.session.commit()

    run_queued_tasks()

    assert encoded_pictures == []


@pytest.mark.usefixtures("encoded_pictures")
def test_rendered_clip_is_streamed_by_range(client, rug):
    get_reel_items(client, rug)
    run_queued_tasks()

    response = client.get(
        get_reel_items(client, rug)[0]["videoUrl"], headers={"Range": "bytes=10-19"}
    )

    assert (response.status_code, response.mimetype) == (206, "video/mp4")
    assert response.data == CLIP_BYTES[10:20]


@pytest.mark.usefixtures("encoded_pictures")
def test_rug_lists_a_clip_only_once_it_is_rendered(client, rug):
    get_reel_items(client, rug)
    urls_before = get_rug_scene_media(rug).clip_urls

    run_queued_tasks()

    assert urls_before == []
    assert get_rug_scene_media(rug).clip_urls == [get_reel_items(client, rug)[0]["videoUrl"]]


def test_reel_takes_four_sql_statements_for_any_number_of_scenes(client, rug):
    create_room_scene(room_type=RoomType.BEDROOM)
    url = f"/rugs/{rug.id}/reel"

    with record_statements() as statements:
        client.get(url)

    assert len(statements) == 4


def test_encoder_writes_six_seconds_of_h264_under_1_5_mb(tmp_path):
    clip_path = tmp_path / "clip.mp4"

    encode_clip(SCENES_DIRECTORY / "living_room" / "photo.jpg", clip_path)

    metadata = next(read_frames(clip_path))
    assert (metadata["codec"], metadata["size"], metadata["duration"]) == ("h264", (720, 1280), 6)
    assert clip_path.stat().st_size < 1_500_000
