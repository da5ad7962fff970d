"""The media directory: uploaded originals, and files derived from them on first request."""

import secrets
import shutil
from collections.abc import Callable
from concurrent.futures import Executor
from pathlib import Path
from typing import ParamSpec, TypeVar, cast

from flask import current_app

# Keys with this prefix are served only through a signed URL or a route that checks access.
PRIVATE_KEY_PREFIX = "private-"
KEY_PATTERN = r"[a-z0-9][a-z0-9-]{0,79}"

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
WriteFile = Callable[[Path], object]


class MediaStore:
    """A key names one immutable original, so every URL that contains it can be cached forever."""

    def __init__(self, root_directory: Path, executor: Executor) -> None:
        self.root_directory = root_directory.resolve()
        self._originals_directory = self.root_directory / "originals"
        self._executor = executor

    def get_original_path(self, key: str) -> Path:
        return self._originals_directory / key

    def list_keys(self) -> list[str]:
        return [path.name for path in list_complete_files(self._originals_directory)]

    def get_renditions_directory(self, key: str) -> Path:
        return self.root_directory / "renditions" / key

    def save_original(self, write_file: WriteFile, *, is_private: bool = False) -> str:
        key = generate_key(is_private=is_private)
        self.get_or_create(self._originals_directory / key, write_file)
        return key

    def get_or_create(self, path: Path, write_file: WriteFile) -> Path:
        """Return `path`, first calling `write_file` in the executor if the file is missing.

        `write_file` has no application context and must not use the executor itself.
        """
        if not path.exists():
            self.run_in_executor(create_file, path, write_file)
        return path

    def run_in_executor(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Run image work on a native thread, so that the process keeps answering requests."""
        return self._executor.submit(function, *args, **kwargs).result()

    def delete(self, key: str) -> None:
        """Remove an original and its renditions. Deleting a missing key does nothing."""
        (self._originals_directory / key).unlink(missing_ok=True)
        shutil.rmtree(self.get_renditions_directory(key), ignore_errors=True)


def generate_key(*, is_private: bool = False) -> str:
    return (PRIVATE_KEY_PREFIX if is_private else "") + secrets.token_hex(10)


def create_file(path: Path, write_file: WriteFile) -> None:
    """Create `path` atomically, unless it exists: a reader never sees a partial file."""
    if path.exists():
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{secrets.token_hex(8)}{path.suffix}")
    try:
        write_file(temporary_path)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def list_complete_files(directory: Path) -> list[Path]:
    """Leave out the temporary files of `create_file`, whose names start with a dot."""
    return list(directory.glob("[!.]*"))


def get_media_store() -> MediaStore:
    return cast(MediaStore, current_app.extensions["media_store"])
