"""A sweep marks each unreferenced key with an empty file, and deletes it after a grace period."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

from kargha.core.database import get_current_time
from kargha.media.clips import delete_clip, list_clip_keys
from kargha.media.store import PRIVATE_KEY_PREFIX, get_media_store
from kargha.media_cleanup.references import list_referenced_keys

# Cached pages, link previews and database backups still hold a replaced key for some time.
GRACE_PERIOD = timedelta(days=30)


def delete_unreferenced_files() -> int:
    """Delete the public files that have had no reference for GRACE_PERIOD; return their number."""
    unreferenced_keys = _list_public_keys() - list_referenced_keys()
    marker_directory = get_media_store().root_directory / "unreferenced"
    _update_markers(marker_directory, unreferenced_keys)
    expired_keys = [key for key in unreferenced_keys if _is_expired(marker_directory / key)]
    for key in expired_keys:
        get_media_store().delete(key)
        delete_clip(key)
        (marker_directory / key).unlink()
    return len(expired_keys)


def _list_public_keys() -> set[str]:
    """A private file is deleted together with its row, without a grace period."""
    keys = get_media_store().list_keys() + list_clip_keys()
    return {key for key in keys if not key.startswith(PRIVATE_KEY_PREFIX)}


def _update_markers(marker_directory: Path, unreferenced_keys: set[str]) -> None:
    """A marker's modification time is when a sweep first found its key unreferenced."""
    marker_directory.mkdir(parents=True, exist_ok=True)
    marked_keys = {marker.name for marker in marker_directory.iterdir()}
    # A key gains a reference when its upload commits, or when a backup is restored.
    for key in marked_keys - unreferenced_keys:
        (marker_directory / key).unlink()
    for key in unreferenced_keys - marked_keys:
        (marker_directory / key).touch()


def _is_expired(marker: Path) -> bool:
    marked_at = datetime.fromtimestamp(marker.stat().st_mtime, UTC)
    return get_current_time() - marked_at > GRACE_PERIOD
