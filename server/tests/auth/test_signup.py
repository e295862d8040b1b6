import pytest

from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.factories import build_signup_request, sign_up


def post_signup(app, **fields):
    return app.test_client().post("/auth/signup", json=build_signup_request(**fields))


def test_signup_starts_fourteen_day_trial(app):
    response = post_signup(app, email="sam@example.com", timezone="Europe/Berlin")

    assert response.status_code == 201
    assert response.json["user"] == {
        "id": response.json["user"]["id"],
        "email": "sam@example.com",
        "hasPassword": True,
        "createdAt": "2027-03-03T09:00:00+00:00",
        "timezone": "Europe/Berlin",
        "trialEndsAt": "2027-03-17T09:00:00+00:00",
        "entitlement": "trial",
        "entitlementEndsAt": None,
        "deletedRequestedAt": None,
    }


def test_email_is_trimmed_and_lowercased(app):
    assert sign_up(app, email=" Sam@Example.COM\u00a0").email == "sam@example.com"


@pytest.mark.parametrize(
    "email", ["sam@example.com\u200e", "\u202asam@example.com\u202c", "sam@\u200bexample.com"]
)
def test_invisible_characters_in_pasted_email_are_removed(app, email):
    assert sign_up(app, email=email).email == "sam@example.com"


def test_password_is_stored_as_argon2id_hash(app, database):
    sign_up(app)

    [password_hash] = database.execute("SELECT password_hash FROM users").fetchone()
    assert password_hash.startswith("$argon2id$")


def test_registered_email_is_refused_in_any_case(app):
    sign_up(app, email="sam@example.com")

    assert get_error(post_signup(app, email="SAM@example.com")) == (409, "email_already_registered")


def test_simultaneous_signups_create_one_account(app):
    responses = run_concurrently(lambda _: post_signup(app, email="sam@example.com"), range(4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("timezone", ["Asia/Calcutta", "US/Pacific"])
def test_backward_compatible_timezone_name_is_valid(app, timezone):
    assert sign_up(app, timezone=timezone).timezone == timezone


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "sam"),
        ("email", "josé@example.com"),
        ("email", "sam\0@example.com"),
        ("email", "s" * 250 + "@example.com"),
        ("password", "7 chars"),
        ("timezone", "+01:00"),
        ("timezone", "Europe"),
        ("timezone", "localtime"),
        ("installationId", "i" * 129),
    ],
)
def test_invalid_field_is_named(app, field_name, value):
    response = post_signup(app, **{field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
