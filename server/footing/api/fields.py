"""Request fields that normalize and validate client input."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import Schema, ValidationError, fields

MAX_EMAIL_LENGTH = 254
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
LOCAL_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
# The characters that JavaScript's trim() removes, so that the app measures the same length.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def validate_storable_text(text: str) -> None:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValidationError("Must not contain NUL or an unpaired surrogate.")


class TextField(fields.String):
    """A trimmed string that PostgreSQL can store. Validators receive the trimmed value."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        validate_storable_text(text)
        return text.strip(TRIMMED_CHARACTERS)


class EmailField(fields.Email, TextField):
    """A trimmed, lowercase e-mail address."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        email = _remove_format_characters(text).strip().lower()
        if len(email) > MAX_EMAIL_LENGTH:
            raise ValidationError(f"Longer than maximum length {MAX_EMAIL_LENGTH}.")
        # Flask-Mail cannot send to such an address, so its account could never be recovered.
        if not email.rpartition("@")[0].isascii():
            raise ValidationError("Must have only ASCII characters before the @.")
        return email


class TimezoneField(fields.String):
    """A current or backward-compatible IANA timezone name."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        timezone = super()._deserialize(value, *args, **kwargs)
        if timezone not in _get_timezone_names():
            raise ValidationError("Must be an IANA timezone name.")
        return timezone


class LocalDateField(fields.Date):
    """A date in the form YYYY-MM-DD. The other ISO 8601 forms are invalid."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> date:
        if not (isinstance(value, str) and LOCAL_DATE_PATTERN.fullmatch(value)):
            raise ValidationError("Must be a date in the form YYYY-MM-DD.")
        return super()._deserialize(value, *args, **kwargs)


class DiscriminatedUnionField(fields.Raw):
    """A value that OpenAPI documents as one of `schemas`, selected by its `type` key.

    The value is passed through, so that the caller can validate each item of a list separately.
    """

    def __init__(self, component_name: str, schemas: Mapping[str, Schema]) -> None:
        super().__init__()
        self.component_name = component_name
        self.schemas = schemas

    def deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> Any:  # noqa: ANN401
        return value


def _remove_format_characters(text: str) -> str:
    """Remove the invisible direction marks and zero-width characters that copied text can have."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


@cache
def _get_timezone_names() -> set[str]:
    # Some systems list these two files, which are not the timezone of any location.
    return available_timezones() - {"localtime", "Factory"}
