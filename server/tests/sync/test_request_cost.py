from tests.sync.statements import observe_statements


def count_statements(app, send_request):
    statements = []
    with observe_statements(app, statements.append):
        send_request()
    return len(statements)


def test_unchanged_pull_within_an_hour_is_one_statement(app, client, clock):
    cursor = client.pull_changes()["cursor"]
    clock.advance_time(minutes=59)

    assert count_statements(app, lambda: client.pull_changes(cursor)) == 1


def test_unchanged_pull_is_under_one_kilobyte(client):
    cursor = client.pull_changes()["cursor"]

    assert len(client.get("/sync", query_string={"since": cursor}).data) < 1000


def test_full_snapshot_is_two_statements(app, client):
    assert count_statements(app, client.pull_changes) == 2


def test_check_in_push_is_five_statements(app, client):
    assert count_statements(app, lambda: client.send_mutation("checkIn.create", note="Note")) == 5
