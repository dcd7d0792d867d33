"""Configuration from the environment."""

from pathlib import Path

from pydantic import field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

PROJECT_DIRECTORY = Path(__file__).parents[2]


class Settings(BaseSettings):
    database_url: URL

    @field_validator("database_url", mode="plain")
    @classmethod
    def parse_database_url(cls, value: str | URL) -> URL:
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError("DATABASE_URL is not a URL") from error
        # Several hosting providers hand out the `postgres` scheme.
        if url.get_backend_name() not in ("postgresql", "postgres") or not url.database:
            raise ValueError("DATABASE_URL must name a PostgreSQL database")
        return url.set(drivername="postgresql+psycopg")
