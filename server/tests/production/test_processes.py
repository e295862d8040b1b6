"""Runs gunicorn and a Celery worker against Redis, and SMTP and S3 servers on loopback."""

import email
import email.policy
import os
import re
import socket
from io import BytesIO
from queue import Queue
from uuid import uuid4
from zipfile import ZipFile

import boto3
import pytest
import redis
import requests
from aiosmtpd.controller import Controller
from moto.server import ThreadedMotoServer

from footing.production import create_production_app
from footing.task_queue import SCHEDULES_BY_TASK_NAME
from tests.account_requests import NEW_PASSWORD
from tests.factories import build_signup_request
from tests.production.processes import TIMEOUT_SECONDS, run_module, wait_until

pytestmark = [
    pytest.mark.skipif(not os.environ.get("REDIS_URL"), reason="REDIS_URL is not set."),
    pytest.mark.usefixtures("database_url", "worker"),
]


class Mailbox:
    """An aiosmtpd handler that queues each received message."""

    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def wait_for_message(self, recipient):
        while True:
            message = self.messages.get(timeout=TIMEOUT_SECONDS)
            if message["To"] == recipient:
                return message


@pytest.fixture(scope="module")
def environment(base_environment):
    redis_url = os.environ["REDIS_URL"]
    key_prefix = f"footing-test-{uuid4().hex}"
    yield {
        **os.environ,
        **base_environment,
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": key_prefix,
        "MAIL_USE_TLS": "false",
    }
    with redis.from_url(redis_url) as connection:
        for key in connection.scan_iter(f"*{key_prefix}*"):
            connection.delete(key)


@pytest.fixture(scope="module")
def mailbox(environment):
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=int(environment["MAIL_PORT"]))
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture(scope="module")
def bucket(environment):
    endpoint_url = environment["S3_ENDPOINT_URL"]
    server = ThreadedMotoServer("127.0.0.1", int(endpoint_url.split(":")[-1]), verbose=False)
    server.start()
    s3 = boto3.resource(
        "s3",
        endpoint_url=endpoint_url,
        region_name=environment["S3_REGION"],
        aws_access_key_id=environment["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=environment["S3_SECRET_ACCESS_KEY"],
    )
    yield s3.create_bucket(Bucket=environment["S3_BUCKET"])
    server.stop()


@pytest.fixture(scope="module")
def worker(environment, mailbox, bucket):
    arguments = ["celery", "--app=footing.worker", "worker", "--concurrency=1", "--without-mingle"]
    with run_module(arguments, environment):
        yield


@pytest.fixture(scope="module")
def celery(environment):
    return create_production_app(environment).extensions["celery"]


@pytest.fixture(scope="module")
def api_url(environment):
    # gunicorn inherits a listening socket, so a request waits until its worker has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["gunicorn", f"--bind=fd://{listener.fileno()}", "--workers=1"]
        with run_module(arguments, environment, pass_fds=[listener.fileno()]):
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
            yield url


@pytest.fixture
def session(api_url):
    return requests.post(f"{api_url}/auth/signup", json=build_signup_request()).json()


@pytest.fixture
def headers(session):
    return {"Authorization": f"Bearer {session['token']}"}


@pytest.fixture
def download_url(api_url, headers):
    export_id = requests.post(f"{api_url}/account/exports", headers=headers).json()["id"]
    status_url = f"{api_url}/account/exports/{export_id}"
    return wait_until(lambda: requests.get(status_url, headers=headers).json().get("downloadUrl"))


def test_code_delivered_over_smtp_resets_password(api_url, session, mailbox):
    address = session["user"]["email"]
    requests.post(f"{api_url}/auth/password-reset", json={"email": address})
    code = re.search(r"[0-9]{6}", mailbox.wait_for_message(address).get_content()).group()

    response = requests.post(
        f"{api_url}/auth/password-reset/confirm",
        json={"email": address, "code": code, "password": NEW_PASSWORD},
    )

    assert response.status_code == 204


def test_deletion_mail_comes_from_support_address(api_url, session, headers, mailbox):
    requests.post(f"{api_url}/account/delete", headers=headers, json={"confirmation": "DELETE"})

    message = mailbox.wait_for_message(session["user"]["email"])

    assert message["From"] == "Footing <support@example.com>"


def test_export_downloads_from_s3(session, download_url):
    archive = ZipFile(BytesIO(requests.get(download_url).content))

    assert session["user"]["id"] in archive.read("footing.json").decode()


def test_download_url_expires_after_fifteen_minutes(download_url):
    assert "X-Amz-Expires=900&" in download_url


def test_purge_deletes_export_from_s3(celery, database, bucket, download_url):
    [export_file] = [file for file in bucket.objects.all() if file.key in download_url]
    database.execute("UPDATE users SET deleted_requested_at = now() - interval '2 days'")

    celery.send_task("purge_deleted_accounts")

    wait_until(lambda: database.execute("SELECT 1 FROM users").rowcount == 0)
    assert export_file not in list(bucket.objects.all())


def test_worker_registers_every_scheduled_task(celery):
    [task_names] = wait_until(celery.control.inspect(limit=1).registered).values()

    assert set(SCHEDULES_BY_TASK_NAME) <= set(task_names)
