"""Registers the API's blueprints and builds its OpenAPI document."""

from collections.abc import Iterable
from typing import Any

import flask_smorest
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from marshmallow import fields

from footing.api.blueprint import Blueprint
from footing.api.fields import DiscriminatedUnionField
from footing.api.schemas import ErrorSchema

BEARER_SCHEME_NAME = "bearerAuth"


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def init_api(app: Flask, blueprints: Iterable[Blueprint]) -> None:
    bearer_scheme = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    api = Api(
        app,
        spec_kwargs={
            "title": "Footing API",
            "version": "1",
            "openapi_version": "3.1.0",
            "components": {"securitySchemes": {BEARER_SCHEME_NAME: bearer_scheme}},
        },
    )
    api.ma_plugin.converter.add_attribute_function(_document_union_field)
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    app.extensions["api"] = api


def get_openapi_document(app: Flask) -> dict[str, Any]:
    document: dict[str, Any] = app.extensions["api"].spec.to_dict()
    return document


def _document_union_field(
    converter: OpenAPIConverter, field: fields.Field[Any], **_context: object
) -> dict[str, object]:
    if not isinstance(field, DiscriminatedUnionField):
        return {}
    references = {
        type_name: converter.resolve_nested_schema(schema)
        for type_name, schema in field.schemas.items()
    }
    union = {
        "oneOf": list(references.values()),
        "discriminator": {
            "propertyName": "type",
            "mapping": {name: reference["$ref"] for name, reference in references.items()},
        },
    }
    converter.spec.components.schema(field.component_name, union)
    return {"$ref": f"#/components/schemas/{field.component_name}"}
