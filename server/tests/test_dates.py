from datetime import date

import pytest

from footing.dates import get_day_start, get_week_start


@pytest.mark.parametrize(
    ("local_date", "timezone", "expected_instant"),
    [
        pytest.param(date(2027, 3, 3), "Asia/Kathmandu", "2027-03-02T18:15:00+00:00", id="minutes"),
        pytest.param(date(2024, 9, 8), "America/Santiago", "2024-09-08T04:00:00+00:00", id="gap"),
        pytest.param(date(2024, 11, 3), "America/Havana", "2024-11-03T04:00:00+00:00", id="fold"),
    ],
)
def test_day_start_is_first_instant_of_local_date(local_date, timezone, expected_instant):
    assert get_day_start(local_date, timezone).isoformat() == expected_instant


@pytest.mark.parametrize("day", [1, 3, 7])
def test_week_runs_from_monday_to_sunday(day):
    assert get_week_start(date(2027, 3, day)) == date(2027, 3, 1)
