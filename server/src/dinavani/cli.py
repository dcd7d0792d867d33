"""The `dinavani` command."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
import uvicorn
from psycopg.errors import InsufficientPrivilege, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session
from tqdm import tqdm
from uvicorn.config import LOGGING_CONFIG

from dinavani.app import create_app
from dinavani.catalog.definitions import CatalogName
from dinavani.catalog.entries import CatalogEntry
from dinavani.catalog.files import CatalogFileError, read_catalog_file
from dinavani.catalog.storage import read_stream_urls, replace_catalog, seed_catalog
from dinavani.catalog.stream_check import find_dead_streams
from dinavani.database import create_database_engine, describe_database_error
from dinavani.provisioning import create_database_if_missing, migrate_database
from dinavani.settings import CATALOGS_DIRECTORY, Settings

app = typer.Typer(
    help="Operate the Dinavani server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The input is left out, because DATABASE_URL may contain a password.
        problem = error.errors()[0]
        message = problem["msg"].removeprefix("Value error, ")
        exit_with_error(f"Set {str(problem['loc'][0]).upper()} to a valid value: {message}.")


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            remedy = "Run `dinavani migrate` first"
        elif isinstance(error.orig, InsufficientPrivilege):
            remedy = "Set DATABASE_URL to a role with the missing privilege, or grant it"
        else:
            remedy = "Start PostgreSQL, or set DATABASE_URL to a database that your role can open"
        exit_with_error(f"{remedy} ({describe_database_error(error)}).")


@contextmanager
def open_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings().database_url)
    try:
        with report_database_errors(), Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


def read_entries(name: CatalogName, path: Path) -> list[CatalogEntry]:
    try:
        return read_catalog_file(name, path)
    except CatalogFileError as error:
        exit_with_error(f"{error}\nNothing was imported.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API. There is no access log, because it would record readers' IP addresses."""
    load_settings()
    loggers = {**LOGGING_CONFIG["loggers"], "dinavani": {"handlers": ["default"], "level": "INFO"}}
    uvicorn.run(
        "dinavani.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The default of 5 s kills a worker that is still importing on a busy host.
        timeout_worker_healthcheck=30,
        access_log=False,
        log_config={**LOGGING_CONFIG, "loggers": loggers},
        # A WebSocket handshake is logged with the client's address even without an access log.
        ws="none",
    )


@app.command("migrate")
def apply_migrations(
    create_database: Annotated[
        bool, typer.Option("--create-database", help="Create the database if it is missing.")
    ] = False,
) -> None:
    """Bring the database schema up to date."""
    if create_database:
        with report_database_errors():
            create_database_if_missing(load_settings().database_url)
    with open_transaction() as session:
        migrate_database(session.connection())


@app.command("seed")
def seed_catalogs() -> None:
    """Load the project's catalog files, except where an operator has imported a catalog."""
    catalogs = {
        name: read_entries(name, CATALOGS_DIRECTORY / f"{name}.json") for name in CatalogName
    }
    with open_transaction() as session:
        seeded_names = [name for name in catalogs if seed_catalog(session, name, catalogs[name])]
    for name, entries in catalogs.items():
        if name in seeded_names:
            typer.echo(f"Seeded {len(entries)} {name}.")
        else:
            typer.echo(f"Kept the imported {name}; use `dinavani import-catalog` to replace them.")


@app.command("import-catalog")
def import_catalog(
    name: CatalogName,
    path: Path,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only validate the file.")] = False,
) -> None:
    """Validate a catalog file, and replace the whole catalog with it in one transaction."""
    entries = read_entries(name, path)
    if dry_run:
        typer.echo(f"{path} is valid: {len(entries)} {name}.")
        return
    with open_transaction() as session:
        replace_catalog(session, name, entries)
    typer.echo(f"Imported {len(entries)} {name}.")


@app.command("check-streams")
def check_streams(
    concurrency: Annotated[int, typer.Option(min=1, help="Requests in flight.")] = 8,
    timeout: Annotated[float, typer.Option(min=0.1, help="Seconds for each stream.")] = 15,
) -> None:
    """Request every stream URL in the database, list the dead ones, and fail if there are any."""
    with open_transaction() as session:
        streams = read_stream_urls(session)
    if not streams:
        exit_with_error("The catalogs are empty: run `dinavani seed` first.")
    urls = [url for _, url in streams]
    with tqdm(total=len(urls), unit="stream") as progress_bar:
        failures = asyncio.run(find_dead_streams(urls, concurrency, timeout, progress_bar.update))
    dead_streams = [(entry_id, url) for entry_id, url in streams if url in failures]
    for entry_id, url in dead_streams:
        typer.echo(f"{entry_id}\t{failures[url]}\t{url}")
    typer.echo(f"{len(dead_streams)} of {len(streams)} streams are dead.", err=True)
    if dead_streams:
        raise typer.Exit(1)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
