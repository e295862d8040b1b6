"""Builds the Flask configuration from environment variables."""

from collections.abc import Iterable, Mapping
from typing import Any

import jwt
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MAX_REQUEST_BYTES = 1024 * 1024
MIN_SECRET_KEY_LENGTH = 32
REQUIRED_VARIABLES = ("DATABASE_URL", "SECRET_KEY")
PRODUCTION_VARIABLES = (
    *REQUIRED_VARIABLES,
    "REDIS_URL",
    "TRUSTED_PROXY_COUNT",
    "SUPPORT_EMAIL",
    "MAIL_SERVER",
    "S3_BUCKET",
    "S3_REGION",
    "S3_ACCESS_KEY_ID",
    "S3_SECRET_ACCESS_KEY",
)
# The statement and lock timeouts are shorter than the app's 15-second request timeout.
POSTGRESQL_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=10s -c lock_timeout=5s"
    " -c idle_in_transaction_session_timeout=60s"
)


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the settings for `create_app`, or raise ConfigError."""
    require_variables(environment, REQUIRED_VARIABLES)
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

    redis_url = environment.get("REDIS_URL")
    redis_key_prefix = environment.get("REDIS_KEY_PREFIX") or "footing"
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SYNC_EPOCH": _parse_integer(environment, "SYNC_EPOCH", default=1),
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SUPPORT_EMAIL": environment.get("SUPPORT_EMAIL"),
        "RATELIMIT_ENABLED": True,
        "RATELIMIT_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        # A stalled Redis delays a sign-in by these timeouts, in seconds.
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 0.2, "socket_timeout": 0.2},
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": _parse_integer(environment, "DATABASE_POOL_SIZE", default=16),
            "max_overflow": 0,
            "pool_timeout": 5,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": 3,
                "client_encoding": "utf8",
                "options": POSTGRESQL_OPTIONS,
            },
        },
        "JWT_SECRET_KEY": jwt.Key.from_secret(environment["SECRET_KEY"], "HS256"),
        # The session row decides when a token expires. The leeway covers clock skew in `iat`.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "JWT_DECODE_LEEWAY": 60,
        "JWT_ENCODE_NBF": False,
        "JWT_COOKIE_CSRF_PROTECT": False,
        "COMPRESS_MIN_SIZE": 1024,
        # Higher levels cost CPU time and barely shrink a snapshot, whose ids are random.
        "COMPRESS_LEVEL": 1,
        "COMPRESS_BR_LEVEL": 1,
    }


def load_production_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Extend `load_config` with the settings of a deployment, or raise ConfigError."""
    require_variables(environment, PRODUCTION_VARIABLES)
    if environment.get("MAIL_USERNAME"):
        require_variables(environment, ["MAIL_PASSWORD"])
    return {
        **load_config(environment),
        "LOG_LEVEL": (environment.get("LOG_LEVEL") or "INFO").upper(),
        "TRUSTED_PROXY_COUNT": _parse_integer(environment, "TRUSTED_PROXY_COUNT", default=0),
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": _parse_integer(environment, "MAIL_PORT", default=587),
        "MAIL_USE_TLS": environment.get("MAIL_USE_TLS", "").lower() != "false",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": ("Footing", environment["SUPPORT_EMAIL"]),
    }


def require_variables(environment: Mapping[str, str], names: Iterable[str]) -> None:
    if missing_names := [name for name in names if not environment.get(name)]:
        raise ConfigError(f"Missing environment variables: {', '.join(missing_names)}.")


def parse_database_url(database_url: str) -> URL:
    """Return the psycopg URL for a postgres:// or postgresql:// address."""
    error_message = "DATABASE_URL must be a postgresql:// or postgres:// URL."
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise ConfigError(error_message) from error
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ConfigError(error_message)
    return url.set(drivername="postgresql+psycopg")


def _parse_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    value = environment.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigError(f"{name} must be a non-negative integer, got {value!r}.")
    return int(value)
