"""Configuration from the environment."""

from pathlib import Path
from typing import Annotated

from pydantic import PositiveFloat, field_validator
from pydantic_settings import BaseSettings, NoDecode
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

PROJECT_DIRECTORY = Path(__file__).parents[2]
CATALOGS_DIRECTORY = PROJECT_DIRECTORY / "catalogs"


class Settings(BaseSettings):
    database_url: Annotated[URL, NoDecode]
    catalog_refresh_seconds: PositiveFloat = 5

    @field_validator("database_url", mode="plain")
    @classmethod
    def parse_database_url(cls, value: str | URL) -> URL:
        try:
            url = make_url(value)
        except (ArgumentError, ValueError) as error:
            raise ValueError("expected a URL such as postgresql:///dinavani") from error
        # Several hosting providers hand out the `postgres` scheme.
        if url.get_backend_name() not in ("postgresql", "postgres") or not url.database:
            raise ValueError("expected a postgresql:// URL with a database name")
        return url.set(drivername="postgresql+psycopg")
