"""Types for the parts of flask-smorest that the server uses. The package has no annotations."""

from collections.abc import Callable, Mapping
from typing import Any, ClassVar, TypeAlias

import flask
from apispec import APISpec
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_Decorator: TypeAlias = Callable[[Callable[..., Any]], Callable[..., Any]]

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def __init__(self, name: str, import_name: str, **options: object) -> None: ...
    def arguments(self, schema: Schema | type[Schema], **options: object) -> _Decorator: ...
    def response(
        self, status_code: int, schema: type[Schema] | None = None, **options: object
    ) -> _Decorator: ...
    def alt_response(self, status_code: int, **options: object) -> _Decorator: ...
    @staticmethod
    def doc(**attributes: object) -> _Decorator: ...

class _MarshmallowPlugin:
    converter: OpenAPIConverter

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    ma_plugin: _MarshmallowPlugin
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: Mapping[str, object]) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
