"""The sync cursor: `<SYNC_EPOCH>.<sync_version>`. It is opaque to clients."""

import re

from flask import current_app

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9]+)\.(?P<sync_version>[0-9]{1,18})")


def encode_cursor(sync_version: int) -> str:
    return f"{current_app.config['SYNC_EPOCH']}.{sync_version}"


def decode_cursor(cursor: str | None, current_sync_version: int) -> int | None:
    """Return the sync_version in `cursor`, or None if the client needs a full snapshot."""
    match = CURSOR_PATTERN.fullmatch(cursor or "")
    if match is None or match["epoch"] != str(current_app.config["SYNC_EPOCH"]):
        return None
    sync_version = int(match["sync_version"])
    return sync_version if sync_version <= current_sync_version else None
