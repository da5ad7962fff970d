"""Encodes one picture as a looping H.264 clip of a slow camera move."""

import subprocess
from pathlib import Path

from imageio_ffmpeg import get_ffmpeg_exe

from kargha.scenes.geometry import FOCUS_POINT

CLIP_SIZE_PX = (720, 1280)
FRAME_RATE = 30
FRAME_COUNT = 6 * FRAME_RATE
MAX_ZOOM = 1.2
# The point that the camera approaches drifts sideways by this fraction of the width.
SWAY = 0.3
# The bit rate bounds a clip at (6 s x 1,600 kbit/s + 1,600 kbit) / 8 = 1.4 MB.
MAX_BIT_RATE = "1600k"
ENCODING_TIMEOUT_SECONDS = 480


def build_motion_filter() -> str:
    """Return a filter chain that zooms in and back out, so that the clip loops without a cut."""
    phase = f"2*PI*in/{FRAME_COUNT}"
    margin = f"(1-pow({MAX_ZOOM},(cos({phase})-1)/2))"
    anchor_x = f"({FOCUS_POINT[0]}+{SWAY}*sin({phase}))"
    anchor_y = FOCUS_POINT[1]
    left, right = f"W*{anchor_x}*{margin}", f"W*(1-(1-{anchor_x})*{margin})"
    top, bottom = f"H*{anchor_y}*{margin}", f"H*(1-(1-{anchor_y})*{margin})"
    corners = ":".join(
        f"'{value}'" for value in (left, top, right, top, left, bottom, right, bottom)
    )
    width, height = CLIP_SIZE_PX
    source_size = f"{round(width * MAX_ZOOM)}:{round(height * MAX_ZOOM)}"
    return ",".join(
        [
            f"scale={source_size}:flags=lanczos:out_color_matrix=bt709:out_range=tv",
            "format=yuv420p",
            f"loop={FRAME_COUNT - 1}:1",
            f"setpts=N/{FRAME_RATE}/TB",
            # perspective samples between pixels; zoompan rounds to whole pixels and shakes.
            f"perspective={corners}:interpolation=cubic:eval=frame",
            f"scale={width}:{height}:flags=bicubic",
            "setsar=1",
        ]
    )


def encode_clip(picture_path: Path, output_path: Path) -> None:
    """Encode the 9:16 picture at picture_path on one core, below the API's CPU priority."""
    command = [
        *("nice", "-n", "5"),
        *(get_ffmpeg_exe(), "-y", "-v", "error", "-filter_threads", "1"),
        *("-framerate", str(FRAME_RATE), "-i", str(picture_path), "-vf", build_motion_filter()),
        *("-r", str(FRAME_RATE), "-c:v", "libx264", "-threads", "1", "-preset", "veryfast"),
        *("-crf", "23", "-maxrate", MAX_BIT_RATE, "-bufsize", MAX_BIT_RATE),
        *("-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "iec61966-2-1"),
        *("-movflags", "+faststart", "-f", "mp4", str(output_path)),
    ]
    subprocess.run(command, check=True, timeout=ENCODING_TIMEOUT_SECONDS)
