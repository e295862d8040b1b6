from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import urlencode

from flask import request


@dataclass
class FakeFileStorage:
    """Keeps files in memory. The route GET /dev/files/<key> serves its download URLs."""

    files: dict[str, bytes] = field(default_factory=dict)

    def upload_file(self, key: str, content: bytes, content_type: str) -> None:
        self.files[key] = content

    def create_download_url(self, key: str, file_name: str, lifetime: timedelta) -> str:
        return f"{request.host_url}dev/files/{key}?{urlencode({'fileName': file_name})}"

    def delete_file(self, key: str) -> None:
        self.files.pop(key, None)
