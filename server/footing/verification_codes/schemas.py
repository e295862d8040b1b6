import unicodedata
from typing import Any

from marshmallow import validate

from footing.api.fields import EmailField, TextField
from footing.api.schemas import ApiSchema


class CodeField(TextField):
    """A code with its whitespace removed and the digits of any script converted to ASCII."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        text = "".join(super()._deserialize(value, *args, **kwargs).split())
        return "".join(str(unicodedata.decimal(character, character)) for character in text)


class CodeRequestSchema(ApiSchema):
    email = EmailField(required=True)


class CodeSubmissionSchema(CodeRequestSchema):
    code = CodeField(required=True, validate=validate.Length(1, 32))
