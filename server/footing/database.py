"""The SQLAlchemy extension, the model base class and transaction hooks."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from pathlib import Path

from flask import Flask, Response
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, registry

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.after_request(_end_request_transaction)


def create_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return a PostgreSQL enum type that stores the values of `enum_class`."""
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` when the current transaction commits. A rollback discards it.

    `callback` cannot use the committing session. An exception in it is logged and does not fail
    the request, whose writes are already durable.
    """
    db.session.info.setdefault("after_commit_callbacks", []).append(callback)


def _end_request_transaction(response: Response) -> Response:
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.get("after_commit_callbacks", ()):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed.")


@event.listens_for(db.session, "after_transaction_end")
def _clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    """Limit the lifetime of `session.info` to one transaction."""
    if transaction.parent is None:
        session.info.clear()
