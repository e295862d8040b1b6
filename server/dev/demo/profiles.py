from dataclasses import dataclass


@dataclass(frozen=True)
class DemoProfile:
    age_in_days: int
    # The approximate total of each assessment, oldest first.
    assessment_totals: tuple[int, ...] = ()
    check_in_count: int = 0
    # The length of the streak that ends on the last active day.
    streak_length: int = 0
    # Manual wins make up the difference between the system wins and this count.
    win_count: int = 0
    is_subscribed: bool = False


PROFILES = {
    "new": DemoProfile(age_in_days=0),
    "day8": DemoProfile(
        age_in_days=8, assessment_totals=(41,), check_in_count=7, streak_length=5, win_count=12
    ),
    "day91": DemoProfile(
        age_in_days=91,
        assessment_totals=(29,),
        check_in_count=74,
        streak_length=12,
        win_count=42,
        is_subscribed=True,
    ),
    "lapsed": DemoProfile(
        age_in_days=24, assessment_totals=(38,), check_in_count=11, streak_length=4, win_count=14
    ),
    "oneMonth": DemoProfile(
        age_in_days=31,
        assessment_totals=(35,),
        check_in_count=28,
        streak_length=9,
        win_count=16,
        is_subscribed=True,
    ),
    "threeYears": DemoProfile(
        age_in_days=1096,
        assessment_totals=(24, 31, 38, 44, 41, 49, 55, 58, 63, 61, 69, 72),
        check_in_count=1010,
        streak_length=23,
        win_count=330,
        is_subscribed=True,
    ),
    "tenYears": DemoProfile(
        age_in_days=3760,
        assessment_totals=tuple(range(18, 90, 2)),
        check_in_count=3650,
        streak_length=128,
        win_count=2000,
        is_subscribed=True,
    ),
}
