"""Creates and migrates the database."""

import alembic.command
from alembic.config import Config
from sqlalchemy import URL, Connection, text

from dinavani.database import create_database_engine
from dinavani.settings import PROJECT_DIRECTORY


def create_database_if_missing(url: URL) -> None:
    engine = create_database_engine(url.set(database="postgres"))
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if not connection.scalar(query, {"name": url.database}):
                quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
                connection.execute(
                    text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
                )
    finally:
        engine.dispose()


def create_alembic_config(connection: Connection) -> Config:
    """Hand Alembic a connection, because its URL option misreads a `%` in a password."""
    return Config(
        toml_file=PROJECT_DIRECTORY / "pyproject.toml", attributes={"connection": connection}
    )


def migrate_database(connection: Connection) -> None:
    alembic.command.upgrade(create_alembic_config(connection), "head")
