from unittest.mock import patch

import pytest
from argon2 import PasswordHasher
from marshmallow import ValidationError

from footing.auth.passwords import NewPasswordField, hash_password, verify_password


def test_hash_uses_owasp_argon2id_parameters():
    assert hash_password("a long passphrase").startswith("$argon2id$v=19$m=19456,t=2,p=1$")


@pytest.mark.parametrize(
    ("password", "expected_result"),
    [
        ("a long passphrase", True),
        ("A long passphrase", False),
        ("a long passphrase ", False),
        ("a long passphrase\ud800", False),
    ],
    ids=ascii,
)
def test_only_exact_password_matches(password, expected_result):
    assert verify_password(hash_password("a long passphrase"), password) is expected_result


def test_missing_hash_still_runs_one_verification():
    with patch.object(
        PasswordHasher, "verify", autospec=True, side_effect=PasswordHasher.verify
    ) as verify_spy:
        is_match = verify_password(None, "a long passphrase")

    assert (is_match, verify_spy.call_count) == (False, 1)


@pytest.mark.parametrize("password", ["k7#qpz2v", "  spaces  ", "🌱" * 128], ids=len)
def test_valid_password_is_kept_as_typed(password):
    assert NewPasswordField().deserialize(password) == password


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        pytest.param("k7#qpz2", "Length", id="too_short"),
        pytest.param("🌱" * 129, "Length", id="too_long"),
        pytest.param("passphrase\0", "NUL", id="nul"),
        pytest.param("passphrase\ud800", "surrogate", id="unpaired_surrogate"),
        pytest.param("12345678", "common", id="common"),
        pytest.param("Password123", "common", id="common_with_capital"),
    ],
)
def test_invalid_password_is_rejected(password, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        NewPasswordField().deserialize(password)
