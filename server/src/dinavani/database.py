"""Database access with a deadline, so that an outage cannot stall the server."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from sqlalchemy import URL, Engine, create_engine, func, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

CONNECTION_COUNT = 5
QUERY_TIMEOUT_SECONDS = 2.0

# libpq's defaults wait for many minutes on a host that stops answering.
CONNECT_ARGUMENTS = {
    "connect_timeout": 2,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 2,
}

Result = TypeVar("Result")


class DatabaseUnavailableError(Exception):
    """The database failed, or did not answer within the timeout."""


def create_database_engine(url: URL) -> Engine:
    return create_engine(
        url, pool_size=CONNECTION_COUNT, pool_pre_ping=True, connect_args=CONNECT_ARGUMENTS
    )


def acquire_transaction_lock(session: Session, lock_name: str) -> None:
    """Block until no other transaction holds `lock_name`, and hold it until this one ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))


class Database:
    """Runs transactions on a thread pool of the connection pool's size."""

    def __init__(self, url: URL) -> None:
        self._engine = create_database_engine(url)
        self._executor = ThreadPoolExecutor(CONNECTION_COUNT, thread_name_prefix="database")

    async def run_transaction(
        self,
        operation: Callable[[Session], Result],
        timeout_seconds: float = QUERY_TIMEOUT_SECONDS,
    ) -> Result:
        """Return `operation(session)`, or raise DatabaseUnavailableError.

        The timeout includes the wait for a thread, and cancels an operation that has not started.
        """

        def run_operation() -> Result:
            with Session(self._engine) as session, session.begin():
                return operation(session)

        try:
            async with asyncio.timeout(timeout_seconds):
                return await asyncio.wrap_future(self._executor.submit(run_operation))
        except TimeoutError as error:
            raise DatabaseUnavailableError(f"no answer within {timeout_seconds} s") from error
        except DBAPIError as error:
            raise DatabaseUnavailableError(describe_database_error(error)) from error

    def close(self) -> None:
        """Cancel the queued transactions, and block until the running ones end."""
        self._executor.shutdown(cancel_futures=True)
        self._engine.dispose()


def describe_database_error(error: DBAPIError) -> str:
    """Return the first line of the driver's message, which omits the SQL statement."""
    return str(error.orig).partition("\n")[0]
