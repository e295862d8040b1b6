"""Rate limit decorators. Place one directly below a route decorator.

A limit on an anonymous route is keyed by the client's network, so one client cannot exhaust
another client's quota by sending their e-mail address.
"""

import hashlib
import ipaddress
import math
import time

from flask import Flask, Response, jsonify, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

REDIS_TIMEOUT_SECONDS = 1
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_network_key() -> str:
    """Return the client's IPv4 address, or the IPv6 prefix that one subscriber controls."""
    address = ipaddress.ip_address(get_remote_address())
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_email_key() -> str:
    """Return a digest of the request's `email`, so that Redis stores no address."""
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hashlib.sha256(str(email).strip().lower().encode(errors="replace")).hexdigest()


def get_network_and_email_key() -> str:
    return f"{get_network_key()}/{get_email_key()}"


limiter = Limiter(
    get_network_key,
    # While Redis is unreachable, each worker enforces the same limits from its own memory.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
    storage_options={
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    },
)

limit_signups = limiter.limit("30 per hour")
limit_network_attempts = limiter.limit("60 per minute; 600 per hour")
limit_credential_attempts = limiter.limit(
    "10 per 5 minutes; 100 per day", key_func=get_network_and_email_key
)


def init_rate_limits(app: Flask) -> None:
    """Apply the settings RATELIMIT_ENABLED and RATELIMIT_STORAGE_URI."""
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, create_rate_limit_response)


def create_rate_limit_response(error: RateLimitExceeded) -> Response:
    response = jsonify(code="rate_limited", message=f"Rate limit exceeded: {error.description}.")
    response.status_code = 429
    if breached_limit := limiter.current_limit:
        response.headers["Retry-After"] = max(1, math.ceil(breached_limit.reset_at - time.time()))
    return response
