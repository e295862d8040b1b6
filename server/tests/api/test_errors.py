import pytest

from tests.api_client import get_error
from tests.factories import build_signup_request


def test_validation_error_lists_each_invalid_field(anonymous_client):
    body = build_signup_request(email="not an address", timezone="Mars/Olympus")

    response = anonymous_client.post("/auth/signup", json=body)

    assert response.json == {
        "code": "validation_failed",
        "message": "Invalid fields: email, timezone.",
        "fieldErrors": {
            "email": ["Not a valid email address."],
            "timezone": ["Must be an IANA timezone name."],
        },
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xff\xff", b"[" * 100_000],
    ids=["empty", "truncated", "binary", "nested"],
)
def test_unparsable_body_is_invalid_json(anonymous_client, body):
    response = anonymous_client.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_json")


@pytest.mark.parametrize("body", ["null", "[]", '"text"', "1"])
def test_body_that_is_not_an_object_fails_validation(anonymous_client, body):
    response = anonymous_client.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1_048_576, 200), (1_048_577, 413)])
def test_request_body_is_limited_to_one_mebibyte(client, byte_count, expected_status):
    body = '{"mutations": []}'.ljust(byte_count)

    assert client.post("/sync", data=body).status_code == expected_status


def test_oversized_chunked_body_is_payload_too_large(client):
    response = client.post(
        "/sync",
        data=" " * 2_000_000,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_path_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_lists_allowed_methods(anonymous_client):
    response = anonymous_client.delete("/auth/login")

    assert get_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"OPTIONS", "POST"}


def test_unexpected_exception_hides_its_message(app):
    app.config["PROPAGATE_EXCEPTIONS"] = False

    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = app.test_client().get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "private detail" not in response.text
