import pytest

from tests.support.helpers import HOROSCOPE_PATH, start_server

with_each_path = pytest.mark.parametrize("path", ["/channels", "/stations", HOROSCOPE_PATH])


@with_each_path
def test_current_etag_gets_304(client, path):
    etag = client.get(path).headers["etag"]

    response = client.get(path, headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content, response.headers["etag"]) == (304, b"", etag)


def test_other_etag_gets_the_body(client):
    assert client.get("/stations", headers={"If-None-Match": '"other"'}).status_code == 200


def test_workers_agree_on_the_etag(client):
    with start_server() as second_client:
        second_etag = second_client.get("/stations").headers["etag"]

    assert client.get("/stations").headers["etag"] == second_etag


@with_each_path
def test_gzip_body_decodes_to_the_identity_body(client, path):
    compressed = client.get(path, headers={"Accept-Encoding": "gzip"})
    uncompressed = client.get(path, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["content-encoding"] == "gzip"
    assert compressed.content == uncompressed.content


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("br, GZIP;q=0.5", "gzip"),
        ("gzip;q=0", None),
        ("gzip; q=0.0, br", None),
        ("br", None),
        ("", None),
    ],
)
def test_gzip_follows_accept_encoding(client, accept_encoding, expected_encoding):
    response = client.get("/stations", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("content-encoding") == expected_encoding


@with_each_path
def test_shared_cache_may_store_each_encoding(client, path):
    headers = client.get(path).headers

    assert headers["cache-control"].startswith("public, max-age=")
    assert "Accept-Encoding" in headers["vary"]


@with_each_path
def test_head_returns_the_etag_of_get(client, path):
    assert client.head(path).headers["etag"] == client.get(path).headers["etag"]


def test_copy_cached_for_a_phone_also_allows_any_origin(client):
    assert client.get("/stations").headers["access-control-allow-origin"] == "*"


def test_browser_can_read_an_error(client):
    response = client.get("/horoscope", headers={"Origin": "http://localhost:8081"})

    assert response.headers["access-control-allow-origin"] == "*"


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/channels", "/stations", "/health"])
def test_unseeded_database_gets_503_instead_of_an_empty_list(engine, path):
    with start_server() as client:
        assert client.get(path).status_code == 503
