"""The production entry point for `celery --app footing.worker worker` and `beat`."""

from celery import Celery
from celery.signals import setup_logging

from footing import wsgi

app: Celery = wsgi.app.extensions["celery"]


@setup_logging.connect
def keep_json_logging(**_arguments: object) -> None:
    """Celery leaves the logging configuration unchanged when this signal has a receiver."""
