"""A FileStorage for S3-compatible services."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from footing.integrations.file_storage import FileStorageError
from footing.integrations.http import REQUEST_TIMEOUT_SECONDS


class S3FileStorage:
    def __init__(
        self,
        *,
        bucket: str,
        region: str,
        access_key_id: str,
        secret_access_key: str,
        endpoint_url: str | None,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            region_name=region,
            endpoint_url=endpoint_url,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=Config(signature_version="s3v4", connect_timeout=REQUEST_TIMEOUT_SECONDS),
        )

    def upload_file(self, key: str, content: bytes, content_type: str) -> None:
        with convert_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def create_download_url(self, key: str, file_name: str, lifetime: timedelta) -> str:
        download_url: str = self._client.generate_presigned_url(
            "get_object",
            Params={
                "Bucket": self._bucket,
                "Key": key,
                "ResponseContentDisposition": f'attachment; filename="{file_name}"',
            },
            ExpiresIn=int(lifetime.total_seconds()),
        )
        return download_url

    def delete_file(self, key: str) -> None:
        with convert_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def convert_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise FileStorageError(str(error)) from error
