"""Each test suspends one request after a statement and runs another on a second connection."""

from concurrent.futures import ThreadPoolExecutor

from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import build_win
from tests.sync.statements import observe_statements


def interleave_requests(app, send_outer_request, sql_fragment, send_inner_request):
    """Run the inner request after the outer one's first statement that has `sql_fragment`."""
    has_started = False
    inner_result = None

    def run_inner_request(statement):
        nonlocal has_started, inner_result
        if sql_fragment in statement and not has_started:
            has_started = True
            inner_result = executor.submit(send_inner_request).result(TIMEOUT_SECONDS)

    with ThreadPoolExecutor(1) as executor, observe_statements(app, run_inner_request):
        outer_result = send_outer_request()
    assert has_started
    return outer_result, inner_result


def list_win_texts(changes):
    return [win["text"] for win in changes["wins"]]


def test_pull_during_uncommitted_write_leaves_write_for_next_pull(app, client):
    _, concurrent_changes = interleave_requests(
        app,
        lambda: client.send_mutation("win.create", **build_win(text="Slow write")),
        "INSERT INTO wins",
        client.pull_changes,
    )

    assert list_win_texts(concurrent_changes) == []
    assert list_win_texts(client.pull_changes(concurrent_changes["cursor"])) == ["Slow write"]


def test_write_committed_after_pull_reads_records_reaches_next_pull(app, client):
    concurrent_changes, _ = interleave_requests(
        app,
        client.pull_changes,
        "FROM wins",
        lambda: client.send_mutation("win.create", **build_win(text="Late write")),
    )

    assert list_win_texts(client.pull_changes(concurrent_changes["cursor"])) == ["Late write"]


def test_write_committed_after_pull_reads_cursor_reaches_next_pull(app, client):
    cursor = client.pull_changes()["cursor"]

    concurrent_changes, _ = interleave_requests(
        app,
        lambda: client.pull_changes(cursor),
        "FROM users",
        lambda: client.send_mutation("win.create", **build_win(text="Late write")),
    )

    assert list_win_texts(client.pull_changes(concurrent_changes["cursor"])) == ["Late write"]
