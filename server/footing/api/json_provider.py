import json

import orjson
from flask import Response
from flask.json.provider import JSONProvider


class JsonProvider(JSONProvider):
    """Serializes with orjson and parses with the standard library.

    orjson refuses a whole document that contains an unpaired surrogate, so one invalid mutation
    would fail the other mutations of its request.
    """

    def dumps(self, obj: object, **_options: object) -> str:
        return orjson.dumps(obj).decode()

    def loads(self, s: str | bytes, **_options: object) -> object:
        try:
            return json.loads(s)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply.") from error


def create_json_response(body: object) -> Response:
    """Like `jsonify`, without converting a large `body` from bytes to text and back."""
    return Response(orjson.dumps(body), mimetype="application/json")
