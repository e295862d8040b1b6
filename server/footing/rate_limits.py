"""Rate limit decorators. Place one below the route and session decorators.

One client can exhaust only its own quota, so it cannot lock another client out by sending that
client's e-mail address.
"""

import hashlib
import ipaddress
import math
import time

from flask import Flask, Response, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address
from marshmallow import ValidationError
from werkzeug.exceptions import HTTPException

from footing.api.blueprint import View
from footing.api.error_handlers import create_error_response
from footing.api.fields import EmailField
from footing.auth.decorators import get_current_session
from footing.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_network_key() -> str:
    """Return the client's IPv4 address, or the IPv6 prefix that one subscriber controls."""
    try:
        address = ipaddress.IPv6Address(get_remote_address())
    except ValueError:
        return get_remote_address()
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_email_key() -> str:
    """Return a digest of the `email` that the view will receive. Redis stores no address."""
    try:
        body = request.form if request.blueprint == "pages" else request.get_json(force=True)
        email = EmailField().deserialize(body["email"])
    except (HTTPException, KeyError, TypeError, ValidationError):
        return "invalid"
    return hashlib.sha256(email.encode()).hexdigest()


def get_network_and_email_key() -> str:
    return f"{get_network_key()}/{get_email_key()}"


def get_session_key() -> str:
    return str(get_current_session().id)


limiter = Limiter(
    get_network_key,
    # While Redis is unreachable, each worker enforces the same limits from its own memory.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)

limit_signups = limiter.limit("30 per hour")
limit_network_attempts = limiter.limit("60 per minute; 600 per hour")
limit_credential_attempts = limiter.limit(
    "10 per 5 minutes; 100 per day", key_func=get_network_and_email_key
)
limit_account_requests = limiter.limit("10 per hour", key_func=get_session_key)
limit_store_lookups = limiter.limit("20 per minute", key_func=get_session_key)


def limit_code_requests(view: View) -> View:
    """Limit e-mailed codes by network, by network and recipient, and by recipient.

    The recipient limit bounds guessing from many networks. One network cannot reach it, and it
    counts only accepted requests, so whenever it applies the recipient has just been sent a code.
    """
    limit_network = limiter.limit("30 per hour")
    limit_network_and_recipient = limiter.limit(
        "3 per 10 minutes; 10 per day", key_func=get_network_and_email_key
    )
    limit_recipient = limiter.limit(
        "8 per 10 minutes",
        key_func=get_email_key,
        deduct_when=lambda response: response.status_code < 400,
    )
    return limit_network(limit_network_and_recipient(limit_recipient(view)))


def init_rate_limits(app: Flask) -> None:
    """Apply the RATELIMIT_* settings."""
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit_error)


def get_retry_headers() -> dict[str, str]:
    """Return the Retry-After header for the limit that the current request exceeded."""
    reset_time = limiter.current_limit.reset_at if limiter.current_limit else 0
    return {"Retry-After": str(max(1, math.ceil(reset_time - time.time())))}


def _handle_rate_limit_error(error: RateLimitExceeded) -> tuple[Response, dict[str, str]]:
    api_error = ApiError(ErrorCode.RATE_LIMITED, f"Rate limit exceeded: {error.description}.")
    return create_error_response(api_error), get_retry_headers()
