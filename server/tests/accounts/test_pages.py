import pytest

from tests.account_requests import find_latest_code
from tests.api_client import get_error


@pytest.fixture
def deletion_code(anonymous_client, client, mailer):
    anonymous_client.post("/delete-account", data={"email": client.email})
    return find_latest_code(mailer, client.email)


def confirm_deletion(anonymous_client, email, code, confirmation="DELETE"):
    form = {"email": email, "code": code, "confirmation": confirmation}
    return anonymous_client.post("/delete-account/confirm", data=form)


@pytest.mark.parametrize(
    ("path", "expected_heading"),
    [
        ("/privacy", "<h1>Privacy</h1>"),
        ("/terms", "<h1>Terms of use</h1>"),
        ("/delete-account", "<h1>Delete your account</h1>"),
    ],
)
def test_page_is_public(anonymous_client, path, expected_heading):
    assert expected_heading in anonymous_client.get(path).text


def test_page_forbids_scripts_and_framing(anonymous_client):
    policy = anonymous_client.get("/delete-account").content_security_policy

    assert (policy.default_src, policy.frame_ancestors) == ("'none'", "'none'")


def test_code_deletes_account(anonymous_client, client, deletion_code):
    confirm_deletion(anonymous_client, client.email, deletion_code)

    assert get_error(client.get("/sync")) == (401, "account_deleted")


def test_wrong_code_shows_error(anonymous_client, client, deletion_code):
    response = confirm_deletion(anonymous_client, client.email, "wrong")

    assert "That code is wrong or has expired." in response.text


def test_wrong_confirmation_keeps_account(anonymous_client, client, deletion_code):
    confirm_deletion(anonymous_client, client.email, deletion_code, confirmation="keep")

    assert client.get("/sync").status_code == 200


def test_password_reset_code_does_not_delete_account(anonymous_client, client, mailer):
    anonymous_client.post("/auth/password-reset", json={"email": client.email})

    confirm_deletion(anonymous_client, client.email, find_latest_code(mailer, client.email))

    assert client.get("/sync").status_code == 200


def test_page_does_not_reveal_whether_account_exists(anonymous_client, client):
    known_page = anonymous_client.post("/delete-account", data={"email": client.email}).text
    unknown_page = anonymous_client.post("/delete-account", data={"email": "none@example.com"}).text

    assert unknown_page == known_page.replace(client.email, "none@example.com")


def test_invalid_email_shows_error(anonymous_client):
    response = anonymous_client.post("/delete-account", data={"email": "sam"})

    assert "Enter an address like you@example.com." in response.text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_submitted_text_is_escaped(anonymous_client, path):
    response = anonymous_client.post(path, data={"email": '"><script>'})

    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text
    assert "<script>" not in response.text
