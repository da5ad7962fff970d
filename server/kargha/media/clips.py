"""Video clips that staff upload."""

import os
import shutil
import subprocess
import tempfile
from pathlib import Path
from typing import IO

from imageio_ffmpeg import get_ffmpeg_exe

from kargha.core.errors import InvalidInputError
from kargha.core.settings import get_settings
from kargha.media.store import create_file, generate_key, get_media_store, list_complete_files

MAX_CLIP_BYTES = 200 * 1024 * 1024
REMUX_TIMEOUT_SECONDS = 60


def get_clip_path(key: str) -> Path:
    return _get_clips_directory() / f"{key}.mp4"


def list_clip_keys() -> list[str]:
    return [path.stem for path in list_complete_files(_get_clips_directory())]


def build_clip_url(key: str) -> str:
    return f"{get_settings().public_url}/media/clips/{key}.mp4"


def save_uploaded_clip(stream: IO[bytes], field_name: str) -> str:
    """Store an MP4 or MOV file, ready for streaming and without metadata, and return its key."""
    if stream.seek(0, os.SEEK_END) > MAX_CLIP_BYTES:
        raise InvalidInputError({field_name: "The clip is larger than 200 MB."})
    stream.seek(0)
    key = generate_key()
    with tempfile.NamedTemporaryFile() as upload:
        shutil.copyfileobj(stream, upload)
        upload.flush()
        try:
            create_file(get_clip_path(key), lambda path: _remux_clip(Path(upload.name), path))
        except subprocess.SubprocessError as error:
            message = "The file is not a readable MP4 or MOV video. Export it as MP4 (H.264)."
            raise InvalidInputError({field_name: message}) from error
    return key


def delete_clip(key: str) -> None:
    get_clip_path(key).unlink(missing_ok=True)


def _get_clips_directory() -> Path:
    return get_media_store().root_directory / "clips"


def _remux_clip(input_path: Path, output_path: Path) -> None:
    # The input format is fixed, because a playlist would make ffmpeg open other files and URLs.
    input_options = ["-f", "mov", "-i", str(input_path)]
    stream_options = ["-map", "0:v:0", "-map", "0:a:0?", "-c", "copy", "-map_metadata", "-1"]
    subprocess.run(
        [get_ffmpeg_exe(), *input_options, *stream_options, "-movflags", "+faststart", output_path],
        check=True,
        capture_output=True,
        stdin=subprocess.DEVNULL,
        timeout=REMUX_TIMEOUT_SECONDS,
    )
