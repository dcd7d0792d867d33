"""Fixtures for a real PostgreSQL database, named after DATABASE_URL's with `_test` appended."""

from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, text
from sqlalchemy.exc import DBAPIError

from dinavani.database import create_database_engine, describe_database_error
from dinavani.provisioning import create_database_if_missing, migrate_database
from dinavani.settings import Settings
from dinavani.tables import Base
from tests.support.helpers import run_command, start_server, wait_for_stored_week


@pytest.fixture(scope="session")
def migrated_engine() -> Iterator[Engine]:
    configured_url = Settings().database_url
    url = configured_url.set(database=f"{configured_url.database}_test")
    try:
        create_database_if_missing(url)
    except DBAPIError as error:
        pytest.exit(
            "Start PostgreSQL, or set DATABASE_URL to a role that may create databases "
            f"({describe_database_error(error)}).",
            returncode=1,
        )
    engine = create_database_engine(url)
    with engine.begin() as connection:
        connection.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
        migrate_database(connection)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine: Engine, monkeypatch: pytest.MonkeyPatch) -> Engine:
    """An engine on empty tables. The server and the commands use the same database."""
    with migrated_engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
    monkeypatch.setenv("DATABASE_URL", migrated_engine.url.render_as_string(hide_password=False))
    monkeypatch.setenv("CATALOG_REFRESH_SECONDS", "0.1")
    return migrated_engine


@pytest.fixture
def seeded_engine(engine: Engine) -> Engine:
    assert run_command("seed").exit_code == 0
    return engine


@pytest.fixture
def client(seeded_engine: Engine) -> Iterator[TestClient]:
    with start_server() as client:
        wait_for_stored_week(seeded_engine)
        yield client
