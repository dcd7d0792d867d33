import json
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from dinavani.catalog.definitions import CatalogName
from dinavani.catalog.entries import StationEntry
from dinavani.catalog.storage import read_catalog, replace_catalog
from dinavani.settings import CATALOGS_DIRECTORY
from tests.support.helpers import (
    build_channel,
    build_station,
    run_command,
    wait_until,
    write_catalog,
)


def read_ids(engine, name=CatalogName.STATIONS) -> list[str]:
    with Session(engine) as session:
        return [entry.id for entry in read_catalog(session, name)]


def replace_stations(engine, station_ids) -> None:
    entries = [StationEntry(**build_station(id=station_id)) for station_id in station_ids]
    with Session(engine) as session, session.begin():
        replace_catalog(session, CatalogName.STATIONS, entries)


@pytest.mark.parametrize("name", CatalogName)
def test_seeded_catalog_is_served_as_written_in_its_file(client, name):
    expected_entries = json.loads((CATALOGS_DIRECTORY / f"{name}.json").read_bytes())

    assert client.get(f"/{name}").json() == expected_entries


def test_seeded_channels_cover_the_three_groups(client):
    group_counts = Counter(channel["group"] for channel in client.get("/channels").json())

    assert group_counts == {"national": 9, "regional": 28, "external": 25}


def test_running_server_shows_an_import(client, tmp_path):
    etag = client.get("/stations").headers["etag"]

    run_command("import-catalog", "stations", write_catalog(tmp_path, [build_station()]))
    wait_until(lambda: client.get("/stations", headers={"If-None-Match": etag}).status_code == 200)

    assert client.get("/stations").json() == [build_station()]


def test_channels_are_sorted_by_order(engine, tmp_path):
    channels = [build_channel(id="second", order=20), build_channel(id="first", order=10)]

    run_command("import-catalog", "channels", write_catalog(tmp_path, channels))

    assert read_ids(engine, CatalogName.CHANNELS) == ["first", "second"]


def test_invalid_file_changes_nothing(engine, tmp_path):
    replace_stations(engine, ["air-old"])
    stations = [build_station(id="air-valid"), build_station(region="Maharashtra")]

    result = run_command("import-catalog", "stations", write_catalog(tmp_path, stations))

    assert (result.exit_code, read_ids(engine)) == (1, ["air-old"])


def test_dry_run_changes_nothing(engine, tmp_path):
    path = write_catalog(tmp_path, [build_station()])

    result = run_command("import-catalog", "stations", path, "--dry-run")

    assert (result.exit_code, read_ids(engine)) == (0, [])


def test_failed_insert_restores_the_previous_catalog(engine):
    replace_stations(engine, ["air-old"])

    with pytest.raises(IntegrityError):
        replace_stations(engine, ["air-duplicate", "air-duplicate"])

    assert read_ids(engine) == ["air-old"]


def test_concurrent_imports_do_not_mix(engine):
    catalogs = [[f"air-{number}-a", f"air-{number}-b"] for number in range(8)]

    with ThreadPoolExecutor(len(catalogs)) as executor:
        list(executor.map(lambda station_ids: replace_stations(engine, station_ids), catalogs))

    assert read_ids(engine) in catalogs


def test_seed_keeps_an_imported_catalog(seeded_engine, tmp_path):
    run_command("import-catalog", "stations", write_catalog(tmp_path, [build_station()]))

    run_command("seed")

    assert read_ids(seeded_engine) == ["air-pune"]


def test_seed_replaces_an_earlier_seed(engine):
    with Session(engine) as session, session.begin():
        entries = [StationEntry(**build_station())]
        replace_catalog(session, CatalogName.STATIONS, entries, is_seed=True)

    run_command("seed")

    assert "air-pune" not in read_ids(engine)
