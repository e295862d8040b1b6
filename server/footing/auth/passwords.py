"""Password hashing and the policy for new passwords."""

import secrets
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from gevent import monkey
from gevent.threadpool import ThreadPool
from marshmallow import ValidationError, fields, validate
from zxcvbn.frequency_lists import FREQUENCY_LISTS

from footing.api.fields import validate_storable_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
# Each running hash allocates 19 MiB, so the thread count bounds a worker's memory.
HASHING_THREAD_COUNT = 1
COMMON_PASSWORDS = frozenset(
    password for password in FREQUENCY_LISTS["passwords"] if len(password) >= MIN_PASSWORD_LENGTH
)

# OWASP's Argon2id parameters: 19 MiB of memory, two iterations, one lane.
_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
_DUMMY_HASH = _hasher.hash(secrets.token_urlsafe())

Result = TypeVar("Result")


def hash_password(password: str) -> str:
    return _run_off_event_loop(lambda: _hasher.hash(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Return whether `password` matches `password_hash`.

    Pass None for an unknown user or a user without a password. The result is then False after
    the same amount of work, so the response time does not reveal which accounts exist.
    """

    def compare_hash() -> bool:
        try:
            return _hasher.verify(password_hash or _DUMMY_HASH, password)
        except (VerificationError, UnicodeEncodeError):
            return False

    return _run_off_event_loop(compare_hash)


def _run_off_event_loop(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` in a native thread when the process is a gevent worker."""
    if not monkey.is_module_patched("socket"):
        return function()
    result: Result = _get_thread_pool().apply(function)
    return result


@cache
def _get_thread_pool() -> ThreadPool:
    return ThreadPool(HASHING_THREAD_COUNT)


def _reject_common_password(password: str) -> None:
    if password.lower() in COMMON_PASSWORDS:
        raise ValidationError("Must not be a common password.")


class NewPasswordField(fields.String):
    """A required password that is about to be stored. It is not trimmed or normalized."""

    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=[
                validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
                validate_storable_text,
                _reject_common_password,
            ],
        )
