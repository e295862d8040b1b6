"""The application factory."""

from collections.abc import Mapping
from typing import Any

from flask import Flask, Response, request
from flask_compress import Compress
from flask_jwt_extended import JWTManager

from footing import health
from footing.accounts import routes as account_routes
from footing.api.error_handlers import init_error_handlers
from footing.api.json_provider import JsonProvider
from footing.api.openapi import init_api
from footing.apple_sign_in import routes as apple_sign_in_routes
from footing.assessments import routes as assessment_routes
from footing.auth import routes as auth_routes
from footing.content import routes as content_routes
from footing.content.commands import content_commands
from footing.database import init_database
from footing.devices import routes as device_routes
from footing.exports import routes as export_routes
from footing.integrations import Integrations
from footing.logs import init_request_logging
from footing.membership import routes as membership_routes
from footing.pages import routes as page_routes
from footing.password_reset import routes as password_reset_routes
from footing.rate_limits import init_rate_limits
from footing.sync import routes as sync_routes
from footing.sync.live_updates import init_live_updates
from footing.task_queue import init_task_queue

API_BLUEPRINTS = (
    auth_routes.blueprint,
    apple_sign_in_routes.blueprint,
    password_reset_routes.blueprint,
    content_routes.blueprint,
    assessment_routes.blueprint,
    sync_routes.blueprint,
    membership_routes.blueprint,
    device_routes.blueprint,
    account_routes.blueprint,
    export_routes.blueprint,
    health.blueprint,
)


def create_app(config: Mapping[str, Any], integrations: Integrations) -> Flask:
    """Build the application from the result of `load_config` and the integrations."""
    app = Flask("footing", static_folder=None)
    app.config.from_mapping(config)
    app.json = JsonProvider(app)
    app.extensions["integrations"] = integrations

    # Flask calls after-request functions in reverse order: commit, compress, then log.
    init_request_logging(app)
    app.after_request(_add_security_headers)
    Compress(app)
    init_database(app)

    JWTManager(app)
    init_api(app, API_BLUEPRINTS)
    app.register_blueprint(page_routes.blueprint)
    init_error_handlers(app)
    init_rate_limits(app)
    init_live_updates(app)
    init_task_queue(app)
    app.cli.add_command(content_commands)
    return app


def _add_security_headers(response: Response) -> Response:
    # Without no-store, a phone's HTTP cache keeps private responses after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
