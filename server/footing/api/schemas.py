from collections.abc import Iterator, Mapping
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, validate

from footing.errors import HTTP_STATUS_BY_CODE


def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def flatten_field_errors(
    messages: Mapping[Any, Any], prefix: str = ""
) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested `messages` under dotted paths such as `answers.0.value`."""
    for key, value in messages.items():
        if isinstance(value, Mapping):
            yield from flatten_field_errors(value, f"{prefix}{key}.")
        else:
            yield f"{prefix}{key}", value


class ApiSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys and ignores unknown keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ErrorSchema(ApiSchema):
    code = fields.String(
        required=True, validate=validate.OneOf([code.value for code in HTTP_STATUS_BY_CODE])
    )
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), required=True, allow_none=True
    )
