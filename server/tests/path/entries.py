from datetime import datetime

JOIN_LESSON_COUNT = 6


def list_weekly_entries(client):
    return client.pull_changes()["pathEntries"][JOIN_LESSON_COUNT:]


def list_weekly_unlock_times(client):
    return [entry["unlockAt"] for entry in list_weekly_entries(client)]


def list_weekly_areas(client):
    areas = {lesson["id"]: lesson["area"] for lesson in client.get_content()["lessons"]}
    return [areas[entry["lessonId"]] for entry in list_weekly_entries(client)]


def list_unlocked_entries(client):
    """Apply the unlock rule to a snapshot, independently of the server's implementation."""
    changes = client.pull_changes()
    end_times = [changes["user"]["trialEndsAt"], changes["user"]["entitlementEndsAt"]]
    access_ends_at = max(datetime.fromisoformat(end_time) for end_time in end_times if end_time)
    now = datetime.fromisoformat(changes["serverTime"])

    def is_unlocked(entry):
        unlock_at = datetime.fromisoformat(entry["unlockAt"])
        return unlock_at <= now and unlock_at < access_ends_at

    return [entry for entry in changes["pathEntries"] if is_unlocked(entry)]
