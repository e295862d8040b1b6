from collections.abc import Callable
from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from footing.api.schemas import convert_to_camel_case

View = Callable[..., Any]


class JsonBodyParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:  # noqa: ARG002
        """Parse the body with the application's JSON provider, whatever its Content-Type."""
        # Werkzeug truncates a chunked body at the size limit without raising an error.
        if req.content_length is None and len(req.get_data()) == req.max_content_length:
            raise RequestEntityTooLarge
        return req.get_json(force=True)


class Blueprint(flask_smorest.Blueprint):
    """A flask-smorest blueprint in which each view's name is its operationId."""

    ARGUMENTS_PARSER = JsonBodyParser()

    def route(self, rule: str, **options: object) -> Callable[[View], Any]:
        register_view = super().route(rule, **options)

        def register_operation(view: View) -> object:
            return register_view(self.doc(operationId=convert_to_camel_case(view.__name__))(view))

        return register_operation

    def arguments(self, schema: Schema | type[Schema], **options: object) -> Callable[[View], View]:
        """Validate the request with `schema` and pass its fields as keyword arguments."""
        # Given a class, webargs would construct the schema again for every request.
        instance = schema() if isinstance(schema, type) else schema
        return super().arguments(instance, as_kwargs=True, **options)
