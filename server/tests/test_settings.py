import pytest

from dinavani.settings import Settings
from tests.support.helpers import run_command


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_socket_url_selects_psycopg(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}:///dinavani")

    assert str(Settings().database_url) == "postgresql+psycopg:///dinavani"


def test_percent_encoded_password_is_decoded(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://user:50%25off@db.example/dinavani")

    assert Settings().database_url.password == "50%off"


def test_database_url_has_no_default(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert run_command("migrate").stderr.startswith("Set DATABASE_URL")


@pytest.mark.parametrize(
    "url",
    ["secret", "mysql://user:secret@db.example/dinavani", "postgresql://user:secret@db.example"],
)
def test_invalid_url_is_reported_without_its_password(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    message = run_command("migrate").stderr

    assert message.startswith("Set DATABASE_URL")
    assert "secret" not in message
