import json
import time
from collections.abc import Callable
from pathlib import Path

from fastapi.testclient import TestClient
from sqlalchemy import Engine, func, select
from typer.testing import CliRunner, Result

from dinavani import cli
from dinavani.app import create_app
from dinavani.codes import APP_LANGUAGES
from dinavani.tables import Base, HoroscopeRow

WAIT_TIMEOUT_SECONDS = 30
HOROSCOPE_PATH = "/horoscope?lang=ta&date=2025-01-31"


def run_command(*arguments: str | Path) -> Result:
    return CliRunner().invoke(cli.app, [str(item) for item in arguments], catch_exceptions=False)


def start_server() -> TestClient:
    """Return a context manager that runs the application with its background jobs."""
    return TestClient(create_app())


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def count_rows(engine: Engine, row_type: type[Base]) -> int:
    with engine.connect() as connection:
        return connection.execute(select(func.count()).select_from(row_type)).scalar_one()


def wait_for_stored_week(engine: Engine) -> None:
    wait_until(lambda: count_rows(engine, HoroscopeRow) > 0)


def build_station(**overrides: object) -> dict[str, object]:
    return {
        "id": "air-pune",
        "name": "Akashvani Pune",
        "language": "mr",
        "region": "IN-MH",
        "streamUrl": "https://radio.example/pune.m3u8",
        **overrides,
    }


def build_channel(**overrides: object) -> dict[str, object]:
    return {
        "id": "dd-tamil",
        "names": {**dict.fromkeys(APP_LANGUAGES, "DD Tamil"), "ta": "டிடி தமிழ்"},
        "group": "regional",
        "language": "ta",
        "streamUrl": "https://tv.example/tamil.m3u8",
        "externalUrl": None,
        "order": 10,
        **overrides,
    }


def write_catalog(directory: Path, entries: object) -> Path:
    path = directory / "catalog.json"
    path.write_text(json.dumps(entries, ensure_ascii=False, indent=2), encoding="utf-8")
    return path
