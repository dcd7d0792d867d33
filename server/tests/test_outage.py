import pytest

from tests.support.database_proxy import DatabaseProxy
from tests.support.helpers import (
    HOROSCOPE_PATH,
    run_command,
    start_server,
    wait_for_stored_week,
    wait_until,
)
from tests.support.servers import serve_in_background

with_each_outage = pytest.mark.parametrize(
    "begin_outage", [DatabaseProxy.drop_connections, DatabaseProxy.stall_connections]
)


@pytest.fixture
def proxy(seeded_engine, monkeypatch):
    proxy = DatabaseProxy(seeded_engine)
    monkeypatch.setenv("DATABASE_URL", proxy.url.render_as_string(hide_password=False))
    with serve_in_background(proxy):
        yield proxy


@pytest.fixture
def client(proxy, seeded_engine):
    with start_server() as client:
        wait_for_stored_week(seeded_engine)
        yield client
        # The server waits for its stalled transactions when it stops.
        proxy.restore_service()


@with_each_outage
@pytest.mark.parametrize("path", ["/channels", "/stations"])
def test_catalog_is_served_after_a_failed_refresh(client, proxy, caplog, begin_outage, path):
    expected_entries = client.get(path).json()

    begin_outage(proxy)
    wait_until(lambda: "Catalog refresh failed" in caplog.text)

    assert client.get(path).json() == expected_entries


@with_each_outage
@pytest.mark.parametrize("path", [HOROSCOPE_PATH, "/health"])
def test_other_endpoints_answer_an_uncacheable_503(client, proxy, begin_outage, path):
    begin_outage(proxy)

    response = client.get(path)

    assert (response.status_code, response.headers["cache-control"]) == (503, "no-store")


@with_each_outage
def test_server_recovers_without_a_restart(client, proxy, begin_outage):
    begin_outage(proxy)
    assert client.get(HOROSCOPE_PATH).status_code == 503

    proxy.restore_service()

    assert client.get(HOROSCOPE_PATH).status_code == 200


def test_server_that_starts_during_an_outage_loads_the_catalogs_later(proxy):
    proxy.drop_connections()
    with start_server() as client:
        assert client.get("/stations").status_code == 503

        proxy.restore_service()
        wait_until(lambda: client.get("/health").is_success)

        assert client.get("/stations").status_code == 200


def test_command_says_to_start_postgresql(proxy):
    proxy.drop_connections()

    result = run_command("migrate", "--create-database")

    assert result.exit_code == 1
    assert result.stderr.startswith("Start PostgreSQL, or set DATABASE_URL")
