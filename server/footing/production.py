"""Assembles the application that the web server, the worker and the scheduler run."""

from collections.abc import Mapping

from flask import Flask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from footing.app import create_app
from footing.config import load_production_config
from footing.integrations.production import create_integrations


def create_production_app(environment: Mapping[str, str]) -> Flask:
    """Return the application with its real integrations, or raise ConfigError."""
    app = create_app(load_production_config(environment), create_integrations(environment))
    Mail(app)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
