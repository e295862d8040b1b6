"""Writes openapi.json from the routes and schemas. It opens no database connection."""

import json
from pathlib import Path

from dev.app import create_app
from footing.api.openapi import get_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = get_openapi_document(create_app())
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8", newline="\n")
