import json

import orjson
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
