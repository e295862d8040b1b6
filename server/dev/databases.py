"""Creates and prepares databases for the dev server and the tests."""

import flask_migrate
import psycopg
from flask import Flask
from psycopg import sql
from sqlalchemy import URL

from footing.content.loader import load_content
from footing.database import db

MAINTENANCE_DATABASE_NAME = "postgres"


def connect_to_database(url: URL) -> psycopg.Connection:
    """Open an autocommit connection outside the application's pool."""
    parameters = {**url.translate_connect_args(username="user", database="dbname"), **url.query}
    return psycopg.connect(autocommit=True, **{"connect_timeout": 3, **parameters})


def create_database_if_missing(url: URL, template_name: str = "template0") -> None:
    with connect_to_database(url.set(database=MAINTENANCE_DATABASE_NAME)) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'").format(
                    sql.Identifier(str(url.database)), sql.Identifier(template_name)
                )
            )


def drop_database(url: URL) -> None:
    with connect_to_database(url.set(database=MAINTENANCE_DATABASE_NAME)) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def migrate_and_seed_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        load_content()
        db.session.commit()
