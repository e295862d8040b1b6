import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint

from footing.database import Base, db


def list_schema_differences(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        return compare_metadata(context, Base.metadata)


def test_migrations_match_models(app):
    assert list_schema_differences(app) == []


def test_migrations_create_check_constraints_of_models(database):
    expected_names = {
        constraint.name
        for table in Base.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    rows = database.execute(
        "SELECT conname FROM pg_constraint WHERE contype = 'c' AND conrelid > 0"
    )

    assert {name for (name,) in rows} == expected_names


@pytest.mark.isolated_database
def test_migrations_can_be_reverted_and_applied_again(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()

    assert list_schema_differences(app) == []
