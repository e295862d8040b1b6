"""The Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from footing.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A migration can take longer than the statement timeout of a request.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
