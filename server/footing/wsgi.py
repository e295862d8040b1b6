"""The production entry point for gunicorn and for `flask --app footing.wsgi`."""

import os

from footing.logs import configure_logging
from footing.production import create_production_app

app = create_production_app(os.environ)
configure_logging(app.config["LOG_LEVEL"])
