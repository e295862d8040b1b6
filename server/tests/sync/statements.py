from contextlib import contextmanager

from sqlalchemy import event

from footing.database import db


@contextmanager
def observe_statements(app, callback):
    """Call `callback` with the SQL text of each statement, after PostgreSQL has executed it."""
    with app.app_context():
        engine = db.engine

    def handle_statement(connection, cursor, statement, *details):
        callback(statement)

    event.listen(engine, "after_cursor_execute", handle_statement)
    try:
        yield
    finally:
        event.remove(engine, "after_cursor_execute", handle_statement)
