from datetime import timedelta
from typing import Protocol


class FileStorageError(Exception):
    """The storage service rejected a request or was unreachable."""


class FileStorage(Protocol):
    def upload_file(self, key: str, content: bytes, content_type: str) -> None:
        """Store `content` under `key`, or raise FileStorageError."""

    def create_download_url(self, key: str, file_name: str, lifetime: timedelta) -> str:
        """Return a URL that serves `key` as the attachment `file_name`, without a session."""

    def delete_file(self, key: str) -> None:
        """Delete `key` if it exists, or raise FileStorageError."""
