import secrets
from datetime import UTC, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.demo.assessments import add_assessments
from dev.demo.history import HistoryGenerator
from dev.demo.profiles import PROFILES
from dev.demo.texts import FIRST_NAMES, LAST_NAMES
from footing.auth.passwords import hash_password
from footing.users.models import User
from footing.users.service import create_user, find_user_by_email

DEMO_PASSWORD = "footing-demo-password"
REMAINING_SUBSCRIPTION_DURATION = timedelta(days=200)


def create_demo_user(profile_name: str, timezone: str, now: datetime) -> User:
    """Create a user with the history of `PROFILES[profile_name]`, ending at `now`."""
    profile = PROFILES[profile_name]
    # Subtracting in local time keeps the number of calendar days across a daylight saving change.
    created_at = now.astimezone(ZoneInfo(timezone)) - timedelta(days=profile.age_in_days)
    email = _generate_unused_email()
    user = create_user(email, hash_password(DEMO_PASSWORD), timezone, created_at.astimezone(UTC))
    if profile.is_subscribed:
        user.entitlement_ends_at = now + REMAINING_SUBSCRIPTION_DURATION
    if not profile.assessment_totals:
        return user

    random = Random(profile_name)
    add_assessments(user, profile.assessment_totals, now, random)
    history = HistoryGenerator(user, now, random)
    history.add_check_ins(profile.check_in_count, profile.streak_length)
    history.finish_lessons()
    history.add_habits()
    history.add_manual_wins(profile.win_count)
    return user


def _generate_unused_email() -> str:
    while True:
        name = f"{secrets.choice(FIRST_NAMES)}.{secrets.choice(LAST_NAMES)}"
        email = f"{name}{secrets.choice(range(10, 100))}@example.com"
        if find_user_by_email(email) is None:
            return email
