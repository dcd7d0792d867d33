import alembic.command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dinavani.provisioning import create_alembic_config
from dinavani.tables import Base
from tests.support.helpers import run_command


def test_models_match_the_migrations(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table(engine):
    # The connection rolls back when it closes.
    with engine.connect() as connection:
        connection.begin()

        alembic.command.downgrade(create_alembic_config(connection), "base")

        assert inspect(connection).get_table_names() == ["alembic_version"]


def test_migrate_succeeds_on_a_current_database(engine):
    assert run_command("migrate", "--create-database").exit_code == 0
