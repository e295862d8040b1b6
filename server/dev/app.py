"""The application with fake integrations. Also usable as `flask --app dev.app`."""

import os

from flask import Flask
from flask_cors import CORS

from dev.demo.routes import demo_blueprint
from dev.fakes import create_fake_integrations
from dev.fakes.routes import fakes_blueprint
from footing import app as footing_app
from footing.config import load_config

DEFAULT_DATABASE_URL = "postgresql:///footing_dev"
DEV_SECRET_KEY = "footing-development-secret-key-not-for-production"
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_app() -> Flask:
    config = load_config(
        {
            "DATABASE_URL": os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL,
            "SECRET_KEY": DEV_SECRET_KEY,
            "SUPPORT_EMAIL": "support@example.com",
            "SYNC_EPOCH": os.environ.get("SYNC_EPOCH", ""),
        }
    )
    app = footing_app.create_app({**config, "RATELIMIT_ENABLED": False}, create_fake_integrations())
    app.register_blueprint(demo_blueprint)
    app.register_blueprint(fakes_blueprint)
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["Retry-After"], max_age=600)
    return app
