from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import uuid4

from footing.app import create_app
from footing.config import load_config
from footing.database import db
from tests.account_requests import send_login, send_receipt
from tests.api_client import ApiClient, get_success_body

# A Wednesday. The trial of a user created at this instant ends on 17 March at 09:00 UTC.
START_TIME = datetime(2027, 3, 3, 9, 0, tzinfo=UTC)
TRIAL_END_TIME = datetime(2027, 3, 17, 9, 0, tzinfo=UTC)
PASSWORD = "correct horse battery"
# Unlocks on joining and has a habit.
FIRST_LESSON_ID = "the-part-nobody-sees"


def create_config(database_url, **environment):
    config = load_config(
        {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
            **environment,
        }
    )
    return {**config, "TESTING": True, "RATELIMIT_ENABLED": False}


@contextmanager
def open_app(config, integrations):
    """Yield an application, then close its database connections."""
    app = create_app(config, integrations)
    try:
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()


def build_signup_request(**fields):
    email = f"{uuid4().hex}@example.com"
    return {"email": email, "password": PASSWORD, "timezone": "UTC", **fields}


def sign_up(app, **fields):
    response = app.test_client().post("/auth/signup", json=build_signup_request(**fields))
    return ApiClient(app, get_success_body(response))


def log_in(app, email, password=PASSWORD, **fields):
    return ApiClient(app, get_success_body(send_login(app, email, password, **fields)))


def build_habit(**fields):
    """Return the fields of a habit mutation for the week of START_TIME."""
    return {
        "weekStart": "2027-03-01",
        "lessonId": FIRST_LESSON_ID,
        "goal": "Read one balance",
        "weekday": 4,
        "time": "18:30",
        "reminder": True,
        **fields,
    }


def build_win(**fields):
    return {"winId": str(uuid4()), "text": "Opened a savings pot", "date": "2027-03-03", **fields}


def add_paid_period(client, starts_at, ends_at):
    """Give the client's user paid access between two ISO 8601 instants."""
    get_success_body(
        send_receipt(client, starts_at=starts_at, expires_at=ends_at, id=client.user_id)
    )
