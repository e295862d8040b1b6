"""Requests to the membership and account routes that several test modules send."""

import json
import re
from io import BytesIO
from zipfile import ZipFile

from tests.api_client import ApiClient, get_success_body

NEW_PASSWORD = "a different passphrase"


def run_task(app, task_name):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    celery.tasks[task_name].apply(throw=True)


def find_latest_code(mailer, email):
    return re.search(r"\b[0-9]{6}\b", mailer.find_messages(email)[-1].body).group()


def build_receipt(starts_at="2027-03-03T09:00:00Z", expires_at="2027-04-03T09:00:00Z", id="1000"):
    return json.dumps(
        {
            "originalTransactionId": id,
            "productId": "footing.monthly",
            "purchasedAt": starts_at,
            "expiresAt": expires_at,
        }
    )


def send_receipt(client, platform="ios", **receipt_fields):
    body = {"platform": platform, "receipt": build_receipt(**receipt_fields)}
    return client.post("/entitlement/verify", json=body)


def send_login(app, email, password, **fields):
    body = {"email": email, "password": password, **fields}
    return app.test_client().post("/auth/login", json=body)


def send_apple_credentials(app, subject="subject-1", email=None, **fields):
    body = {
        "identityToken": json.dumps({"sub": subject, "email": email}),
        "nonce": "nonce-1",
        "authorizationCode": "code-1",
        "timezone": "UTC",
        **fields,
    }
    return app.test_client().post("/auth/apple", json=body)


def sign_in_with_apple(app, **fields):
    return ApiClient(app, get_success_body(send_apple_credentials(app, **fields)))


def delete_account(client):
    return client.post("/account/delete", json={"confirmation": "DELETE"})


def create_export(client):
    """Request an export and return the path of its status."""
    return f"/account/exports/{get_success_body(client.post('/account/exports'))['id']}"


def download_export(client):
    download_url = get_success_body(client.get(create_export(client)))["downloadUrl"]
    return ZipFile(BytesIO(client.app.test_client().get(download_url).data))
