from kargha.media.store import get_media_store


def list_media_files():
    return sorted(path for path in get_media_store().root_directory.rglob("*") if path.is_file())
