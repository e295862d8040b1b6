from uuid import uuid4

import pytest

from tests.ports import find_unused_port


@pytest.fixture(scope="module")
def base_environment(shared_database_url):
    """The required production settings. Nothing listens on the Redis, SMTP and S3 ports."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield {
            "DATABASE_URL": shared_database_url.render_as_string(hide_password=False),
            "SECRET_KEY": uuid4().hex,
            "REDIS_URL": f"redis://127.0.0.1:{find_unused_port()}",
            "TRUSTED_PROXY_COUNT": "0",
            "SUPPORT_EMAIL": "support@example.com",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(find_unused_port()),
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{find_unused_port()}",
            "S3_BUCKET": "footing-test",
            "S3_REGION": "us-east-1",
            "S3_ACCESS_KEY_ID": "test",
            "S3_SECRET_ACCESS_KEY": "test",
        }
