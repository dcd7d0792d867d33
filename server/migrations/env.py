from alembic import context
from sqlalchemy import Connection

from dinavani.database import create_database_engine
from dinavani.settings import Settings
from dinavani.tables import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


# `dinavani migrate` and the tests supply a connection. The `alembic` command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).connect() as connection:
        run_migrations(connection)
