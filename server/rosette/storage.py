"""Image files at an fsspec URL."""

from contextlib import suppress

from flask import current_app
from fsspec import url_to_fs
from fsspec.implementations.local import LocalFileSystem

LAYOUT_VERSION = "v1"


class ImageStorage:
    def __init__(self, url: str) -> None:
        filesystem, self._root = url_to_fs(url)
        is_local = isinstance(filesystem, LocalFileSystem)
        self._filesystem = LocalFileSystem(auto_mkdir=True) if is_local else filesystem

    def write(self, key: str, data: bytes) -> None:
        self._filesystem.pipe_file(self._get_path(key), data)

    def read(self, key: str) -> bytes:
        data: bytes = self._filesystem.cat_file(self._get_path(key))
        return data

    def delete(self, key: str) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(key))

    def _get_path(self, key: str) -> str:
        return f"{self._root}/{LAYOUT_VERSION}/{key[:2]}/{key}.jpg"


def get_storage() -> ImageStorage:
    storage: ImageStorage = current_app.extensions["storage"]
    return storage
