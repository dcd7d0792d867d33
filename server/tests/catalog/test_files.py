import pytest

from dinavani.catalog.definitions import CatalogName
from dinavani.catalog.files import CatalogFileError, read_catalog_file
from tests.support.helpers import build_channel, build_station, write_catalog

EXTERNAL_FIELDS = {"group": "external", "streamUrl": None}


def read_problems(name, path) -> list[str]:
    with pytest.raises(CatalogFileError) as error:
        read_catalog_file(name, path)
    return [line.removeprefix(f"{path}: ") for line in str(error.value).splitlines()]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("streamUrl", "http://radio.example/pune.m3u8"),
        ("streamUrl", "https://"),
        ("streamUrl", "https://radio.example/pune live.m3u8"),
        ("streamUrl", "https://radio.example/pune.m3u8\N{ZERO WIDTH SPACE}"),
        ("streamUrl", "https://user:password@radio.example/pune.m3u8"),
        ("streamUrl", None),
        ("region", "IN-XX"),
        ("language", "Marathi"),
        ("name", "  "),
        ("name", "Pune\0"),
        ("name", "????????? ????"),
        ("streamURL", "https://radio.example/pune.m3u8"),
    ],
)
def test_invalid_station_names_the_entry_and_field(tmp_path, field, value):
    path = write_catalog(tmp_path, [build_station(id="air-1"), build_station(**{field: value})])

    [problem] = read_problems(CatalogName.STATIONS, path)

    assert problem.startswith(f"entry 2 (air-pune), field {field}: ")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"group": "sports"}, "group"),
        ({"order": "first"}, "order"),
        ({"names": {"en": "DD Tamil"}}, "names"),
        ({"streamUrl": None}, "streamUrl"),
        ({"externalUrl": "https://www.youtube.com/@DDUrdu"}, "externalUrl"),
        ({"group": "external", "externalUrl": "https://youtu.be/abc"}, "streamUrl"),
        (EXTERNAL_FIELDS, "externalUrl"),
        ({**EXTERNAL_FIELDS, "externalUrl": "http://www.youtube.com/@DDUrdu"}, "externalUrl"),
        ({**EXTERNAL_FIELDS, "externalUrl": "https://video.example/youtube.com"}, "externalUrl"),
        ({**EXTERNAL_FIELDS, "externalUrl": "https://youtube.com.video.example/"}, "externalUrl"),
    ],
)
def test_invalid_channel_names_the_entry_and_field(tmp_path, overrides, expected_field):
    path = write_catalog(tmp_path, [build_channel(**overrides)])

    [problem] = read_problems(CatalogName.CHANNELS, path)

    assert problem.startswith(f"entry 1 (dd-tamil), field {expected_field}: ")


def test_duplicate_id_names_both_entries(tmp_path):
    path = write_catalog(tmp_path, [build_station(), build_station(id="air-2"), build_station()])

    assert read_problems(CatalogName.STATIONS, path) == [
        "entry 3 (air-pune), field id: duplicates entry 1"
    ]


def test_duplicate_field_is_rejected(tmp_path):
    path = tmp_path / "stations.json"
    path.write_bytes(b'[{"id": "air-1", "name": "New", "name": "Old"}]')

    assert read_problems(CatalogName.STATIONS, path) == [
        "entry 'air-1', field name: appears 2 times"
    ]


def test_every_invalid_entry_is_reported(tmp_path):
    path = write_catalog(tmp_path, [build_station(id="Air 1"), "air-2", build_station(region="")])

    assert len(read_problems(CatalogName.STATIONS, path)) == 3


@pytest.mark.parametrize("document", [[], {"stations": []}])
def test_file_must_be_a_nonempty_array(tmp_path, document):
    assert read_problems(CatalogName.STATIONS, write_catalog(tmp_path, document)) == [
        "must be a JSON array with at least one entry"
    ]


def test_syntax_error_names_the_line(tmp_path):
    path = tmp_path / "stations.json"
    path.write_bytes(b'[\r\n  {"id": "air-1"}\r\n  {"id": "air-2"}\r\n]')

    [problem] = read_problems(CatalogName.STATIONS, path)

    assert problem.startswith("line 3, column 3: invalid JSON")


@pytest.mark.parametrize(
    ("document", "expected_word"),
    [(b'[{"id": "air-1"},\n]', "comma"), (b'[\n// Delhi\n{"id": "air-1"}]', "comment")],
)
def test_common_syntax_error_names_its_cause(tmp_path, document, expected_word):
    path = tmp_path / "stations.json"
    path.write_bytes(document)

    [problem] = read_problems(CatalogName.STATIONS, path)

    assert expected_word in problem


def test_missing_file_is_reported(tmp_path):
    [problem] = read_problems(CatalogName.STATIONS, tmp_path / "missing.json")

    assert "No such file" in problem


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_file_saved_on_windows_reads_the_same(tmp_path, encoding):
    path = write_catalog(tmp_path, [build_channel()])
    expected_entries = read_catalog_file(CatalogName.CHANNELS, path)

    path.write_text(path.read_text(encoding="utf-8"), encoding=encoding, newline="\r\n")

    assert read_catalog_file(CatalogName.CHANNELS, path) == expected_entries


def test_file_in_a_legacy_code_page_is_rejected(tmp_path):
    path = write_catalog(tmp_path, [build_station(name="Pondichéry")])
    path.write_text(path.read_text(encoding="utf-8"), encoding="cp1252")

    [problem] = read_problems(CatalogName.STATIONS, path)

    assert problem.endswith("save the file as UTF-8")


@pytest.mark.parametrize(
    ("field", "pasted_value"),
    [
        ("streamUrl", " https://radio.example/pune.m3u8 "),
        ("language", "mr "),
        ("name", "Akashvani\N{NO-BREAK SPACE}Pune"),
    ],
)
def test_spaces_in_a_pasted_value_are_normalised(tmp_path, field, pasted_value):
    path = write_catalog(tmp_path, [build_station(**{field: pasted_value})])

    [station] = read_catalog_file(CatalogName.STATIONS, path)

    assert station.model_dump(by_alias=True) == build_station()
